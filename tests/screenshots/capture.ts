import path from 'node:path';
import { TRANSITION_TIMEOUT_MS } from '../browser/accessibility';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const CONTACT_SHEET_HEIGHT = 844;

/** Ends with the default viewport, so that a test continues at the size it started with. */
const DEVICES = [
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: 'tablet', viewport: { width: 1024, height: 1366 }, insets: { top: 24, bottom: 20 } },
  { name: 'phone', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

/** `VARIANTS` is a pattern for variant names, such as `phone-light` or `small|dark`. */
const VARIANTS = DEVICES.flatMap((device) =>
  ['dark', 'light'].map((colorScheme) => ({
    ...device,
    colorScheme,
    name: `${device.name}-${colorScheme}`,
  })),
).filter(({ name }) => new RegExp(process.env.VARIANTS ?? '').test(name));

async function writeContactSheet(browser, images, sheetPath) {
  const imageElements = images.map(
    (image) =>
      `<img src="data:image/png;base64,${image.toString('base64')}" style="max-height:${CONTACT_SHEET_HEIGHT}px">`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display:flex;align-items:start;gap:12px;width:max-content;padding:12px;background:#8b919a">${imageElements.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: sheetPath });
  await page.close();
}

/**
 * Writes the current screen as `screenshots/<screenName>/<variant>.png`, and all variants side by
 * side as `screenshots/<screenName>.png`. The page is resized in place, so it keeps its state.
 */
export async function captureScreen(page, screenName) {
  const session = await page.context().newCDPSession(page);
  const images = [];
  await page.mouse.move(0, 0);
  for (const { name, viewport, insets, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    images.unshift(
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${screenName}/${name}.png` }),
    );
  }
  await writeContactSheet(
    page.context().browser(),
    images,
    `${OUTPUT_DIRECTORY}/${screenName}.png`,
  );
}
