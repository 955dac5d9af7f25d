// SVG illustrations that stand in for photographs.

export const PALETTES = {
  dawn: ['#ffd9b8', '#f6a192', '#b5739d', '#6b5b95', '#33335c'],
  forest: ['#eef3d8', '#b9d4aa', '#76a58a', '#3f7068', '#1f3d3f'],
  coast: ['#e3f4f8', '#a5d8e6', '#5ba8c9', '#2f6f9f', '#173a5e'],
  clay: ['#f8ecdc', '#e9c8a3', '#cf8f62', '#9c5238', '#4a2a22'],
  dusk: ['#fde9a8', '#f4a259', '#bc4b51', '#5b3758', '#241b35'],
} as const;

type Palette = (typeof PALETTES)[keyof typeof PALETTES];

export function wrapSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="Inter, sans-serif">${content}</svg>`;
}

function drawSky([light, tint]: Palette): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${tint}"/>
    <stop offset=".6" stop-color="${light}"/></linearGradient>
    <rect width="960" height="640" fill="url(#sky)"/>`;
}

function drawRidge(baseY: number, phase: number, color: string): string {
  const points = Array.from({ length: 97 }, (_, step) => {
    const height = 44 * Math.sin(step / 11 + phase) + 16 * Math.sin(step / 4.3 + phase * 3);
    return `${step * 10},${Math.round(baseY + height)}`;
  });
  return `<polygon points="0,640 ${points.join(' ')} 960,640" fill="${color}"/>`;
}

export function drawLandscape(palette: Palette, variant: number): string {
  const [, ...ridgeColors] = palette;
  const ridges = ridgeColors.map((color, index) =>
    drawRidge(290 + index * 85, variant + index * 1.7, color),
  );
  const trees = [0, 1, 2, 3].map((index) => {
    const x = ((variant * 190) % 620) + 60 + index * 52;
    const top = 400 + ((index * 37) % 70);
    return `<path d="M${x} ${top}l38 240h-76z" fill="${palette[4]}"/>`;
  });
  const sun = `<circle cx="${240 + ((variant * 170) % 500)}" cy="190" r="68" fill="#fffaf0"/>`;
  return wrapSvg(960, 640, drawSky(palette) + sun + ridges.join('') + trees.join(''));
}

export function drawInterior(palette: Palette, variant: number): string {
  const [wall, trim, accent, wood, dark] = palette;
  const windows = [110, 370].map(
    (x) => `<path d="M${x} 400V190a95 95 0 0 1 190 0v210z" fill="url(#sky)" stroke="${dark}"
      stroke-width="7"/><path d="M${x + 95} 95v305M${x} 240h190" stroke="${dark}" stroke-width="4"/>
      <path d="M${x} 480h190l120 160h-240z" fill="#fff" opacity=".22"/>`,
  );
  const lamps = [660, 750, 840].map((x, index) => {
    const y = 130 + (((index + variant) * 45) % 110);
    return `<path d="M${x} 0v${y}" stroke="${dark}" stroke-width="3"/>
      <circle cx="${x}" cy="${y + 36}" r="13" fill="#ffe9a8"/>
      <path d="M${x - 36} ${y + 36}a36 36 0 0 1 72 0z" fill="${accent}"/>`;
  });
  const leaves = [-50, -25, 0, 25, 50].map(
    (angle) => `<ellipse cx="70" cy="410" rx="15" ry="72" fill="#4d7c5a"
      transform="rotate(${angle} 70 490)"/>`,
  );
  const furniture = `<rect x="600" y="400" width="300" height="16" rx="6" fill="${wood}"/>
    <path d="M630 416l-16 140M870 416l16 140" stroke="${dark}" stroke-width="10"/>
    <path d="M730 400q-22-50 8-70h16q30 20 8 70z" fill="${dark}"/>
    <rect x="200" y="420" width="300" height="90" rx="30" fill="${accent}"/>
    <rect x="180" y="475" width="340" height="70" rx="24" fill="${wood}"/>
    <path d="M215 545v26M485 545v26" stroke="${dark}" stroke-width="10"/>
    <path d="M36 480h68l-10 80h-48z" fill="${dark}"/>`;
  const room = `${drawSky(PALETTES.coast)}<rect width="960" height="640" fill="${wall}"/>
    <rect y="480" width="960" height="160" fill="${trim}"/>`;
  const content = room + [...windows, ...lamps, ...leaves].join('') + furniture;
  const mirror = variant % 2 === 0 ? '' : 'translate(960) scale(-1 1)';
  return wrapSvg(960, 640, `<g transform="${mirror}">${content}</g>`);
}

export function drawTiles(palette: Palette): string {
  const tiles = Array.from({ length: 24 }, (_, index) => {
    const position = `translate(${(index % 6) * 160} ${Math.floor(index / 6) * 160})`;
    return `<g transform="${position} rotate(${((index * 7) % 4) * 90} 80 80)">
      <rect x="3" y="3" width="154" height="154" fill="${palette[(index * 3) % 5]}"/>
      <path d="M3 3h154A154 154 0 0 1 3 157z" fill="${palette[(index * 3 + 2) % 5]}"/></g>`;
  });
  return wrapSvg(960, 640, tiles.join(''));
}

const SKIN_COLORS = ['#f3cfb3', '#e8b98f', '#8d5a3b', '#f7dcc6', '#b97d52'];
const HAIR_COLORS = ['#2b211c', '#6b4226', '#1b1b22', '#b9814a'];
const BACKGROUND_COLORS = ['#bfdbfe', '#fde68a', '#bbf7d0', '#fecdd3', '#ddd6fe', '#fed7aa'];

export function drawPortrait(variant: number, hasLongHair: boolean): string {
  const skin = SKIN_COLORS[variant % SKIN_COLORS.length];
  const hair = HAIR_COLORS[variant % HAIR_COLORS.length];
  const shirt = Object.values(PALETTES)[variant % 5]?.[3];
  return wrapSvg(
    240,
    240,
    `<rect width="240" height="240" fill="${BACKGROUND_COLORS[variant % BACKGROUND_COLORS.length]}"/>
    <rect x="66" y="42" width="108" height="${hasLongHair ? 150 : 88}" rx="52" fill="${hair}"/>
    <ellipse cx="120" cy="250" rx="92" ry="70" fill="${shirt}"/>
    <rect x="103" y="140" width="34" height="56" rx="17" fill="${skin}"/>
    <ellipse cx="120" cy="112" rx="44" ry="51" fill="${skin}"/>
    <path d="M73 104q-2-56 47-54t47 54q-22-10-34-30q-22 24-60 30z" fill="${hair}"/>
    <g fill="#2b211c"><circle cx="103" cy="115" r="4"/><circle cx="137" cy="115" r="4"/></g>
    <path d="M106 136q14 12 28 0" fill="none" stroke="#7a3b2e" stroke-width="4"
      stroke-linecap="round"/>`,
  );
}
