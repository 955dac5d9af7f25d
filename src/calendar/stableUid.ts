import { str as computeCrc32 } from 'crc-32';

const HASH_SEEDS = [1, 2, 3];

function formatHex(value: number): string {
  return (value >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns an ID in UUID form for an item that has no usable one. `ordinal` makes it unique within
 * the archive, and `content` distinguishes it from the IDs of other archives.
 */
export function buildStableUid(ordinal: number, ...content: (string | number | null)[]): string {
  const text = content.join('\n');
  const digits = [ordinal, ...HASH_SEEDS.map((seed) => computeCrc32(text, seed))]
    .map(formatHex)
    .join('');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
