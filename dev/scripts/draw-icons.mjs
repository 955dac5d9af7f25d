// Draws the app icons and the splash image into assets/. CHROMIUM_PATH names the browser.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../assets', import.meta.url));

const BLUE_GRADIENT = ['#4a90ff', '#1a45c9'];
const FULL_COLOR = { body: ['#ffffff', '#dbe7ff'], clasp: '#fbbf24' };

/** A travel trunk whose front is an envelope, on a 1024 grid. The mask cuts the seams out. */
function drawTrunk({ body, clasp }, scale = 1) {
  return `
    ${defineGradient('body', body)}
    <mask id="seams" maskUnits="userSpaceOnUse" x="0" y="0" width="1024" height="1024">
      <rect width="1024" height="1024" fill="#fff"/>
      <g fill="none" stroke="#000" stroke-width="26" stroke-linejoin="round">
        <path d="M150 452H874"/>
        <path d="M186 452 512 668 838 452"/>
        <path d="M330 290V452M694 290V452"/>
      </g>
      <circle cx="512" cy="640" r="82" fill="#000"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <path d="M424 306V268a40 40 0 0 1 40-40h96a40 40 0 0 1 40 40v38"
        fill="none" stroke="${body[0]}" stroke-width="36"/>
      <path d="M182 436a136 136 0 0 1 136-136h388a136 136 0 0 1 136 136v306a60 60 0 0 1-60 60H242a60 60 0 0 1-60-60z"
        fill="url(#body)" mask="url(#seams)"/>
      <path fill="${clasp}" fill-rule="evenodd"
        d="M512 582a58 58 0 1 1 0 116 58 58 0 0 1 0-116zm-9 60-5 30h28l-5-30a18 18 0 1 0-18 0z"/>
    </g>`;
}

function defineGradient(id, [topColor, bottomColor]) {
  return `<linearGradient id="${id}" x1="0" y1="0" x2="0.35" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;
}

function drawBackground(colors, radius = 0) {
  return `${defineGradient('background', colors)}
    <rect width="1024" height="1024" rx="${radius}" fill="url(#background)"/>`;
}

/** Android masks an adaptive icon to the central two thirds. */
const ADAPTIVE_SCALE = 0.66;
const ROUNDED_ICON = drawBackground(BLUE_GRADIENT, 230) + drawTrunk(FULL_COLOR);

/** The App Store rejects a light icon with transparency; iOS draws the dark icon's background. */
const IMAGES = [
  {
    name: 'icon-light',
    isOpaque: true,
    svg: drawBackground(BLUE_GRADIENT) + drawTrunk(FULL_COLOR),
  },
  { name: 'icon-dark', svg: drawTrunk({ ...FULL_COLOR, body: ['#6ea8fa', '#2563eb'] }) },
  {
    name: 'icon-tinted',
    isOpaque: true,
    svg: drawBackground(['#000', '#000']) + drawTrunk({ body: ['#fff', '#999'], clasp: '#fff' }),
  },
  { name: 'adaptive-icon', svg: drawTrunk(FULL_COLOR, ADAPTIVE_SCALE) },
  {
    name: 'adaptive-icon-monochrome',
    svg: drawTrunk({ body: ['#fff', '#fff'], clasp: '#fff' }, ADAPTIVE_SCALE),
  },
  // Android masks the splash image to a circle, so the tile has a margin.
  { name: 'splash-icon', svg: `<g transform="translate(128 128) scale(0.75)">${ROUNDED_ICON}</g>` },
  { name: 'about-icon', size: 264, svg: ROUNDED_ICON },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, svg, size = 1024, isOpaque = false } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${svg}</svg>`,
  );
  await page.screenshot({ path: `${ASSETS_DIRECTORY}/${name}.png`, omitBackground: !isOpaque });
}
await browser.close();
