import { wrapSvg } from './scenes';

const ROOM_RECTANGLES = [
  [60, 100, 460, 300],
  [520, 100, 380, 190],
  [520, 290, 380, 290],
  [60, 400, 220, 180],
  [280, 400, 240, 180],
] as const;
const ROOM_COLORS = ['#eff6ff', '#fef9e7', '#ecfdf3', '#f5f3ff', '#fff1ee'];
const POINTS_PER_METRE = 50;

export function drawFloorPlan(title: string, roomNames: string[]): string {
  const rooms = ROOM_RECTANGLES.map(([x, y, width, height], index) => {
    const area = ((width * height) / POINTS_PER_METRE ** 2).toFixed(1);
    return `<g transform="translate(${x} ${y})" text-anchor="middle">
      <rect width="${width}" height="${height}" fill="${ROOM_COLORS[index]}" stroke="#1f2937"
        stroke-width="7"/>
      <path d="M20 0h50" stroke="#fff" stroke-width="9"/>
      <path d="M20 0v50a50 50 0 0 0 50-50" fill="none" stroke="#6b7280" stroke-width="2"/>
      <text x="${width / 2}" y="${height / 2 + 6}" font-size="24">${roomNames[index]}</text>
      <text x="${width / 2}" y="${height / 2 + 34}" font-size="17" fill="#6b7280">${area} m²</text>
    </g>`;
  });
  return wrapSvg(
    960,
    640,
    `<rect width="960" height="640" fill="#fff"/>
    <text x="58" y="62" font-size="28" font-weight="600">${title}</text>${rooms.join('')}`,
  );
}

export function drawBarChart(title: string, values: Record<string, number>): string {
  const largestValue = Math.max(...Object.values(values));
  const bars = Object.entries(values).map(([label, value], index) => {
    const y = 96 + index * 58;
    const width = (value / largestValue) * 520;
    return `<text x="32" y="${y + 27}" font-size="24" fill="#374151">${label}</text>
      <rect x="200" y="${y}" width="${width}" height="38" rx="6" fill="#2f6f9f"/>
      <text x="${212 + width}" y="${y + 27}" font-size="24" font-weight="600">${value}</text>`;
  });
  return wrapSvg(
    820,
    120 + bars.length * 58,
    `<rect width="100%" height="100%" fill="#f3f6f9"/>
    <text x="32" y="56" font-size="28" font-weight="600">${title}</text>${bars.join('')}`,
  );
}
