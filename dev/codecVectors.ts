// The test vectors that define `ByteCodecs`. They are plain data, so that a device can run them.
import type { LineEnding } from '../src/types/byteCodecs';

const DIGITS = [0x31, 0x32, 0x33, 0x34, 0x35, 0x36, 0x37, 0x38, 0x39];

export const CRC32_VECTORS = [
  { name: 'no bytes', crc: 0, bytes: [], expected: 0 },
  { name: 'no bytes after an earlier chunk', crc: 0xcbf43926, bytes: [], expected: 0xcbf43926 },
  { name: 'the check value, which exceeds 2^31', crc: 0, bytes: DIGITS, expected: 0xcbf43926 },
  { name: 'a second chunk', crc: 0x9be3e0a3, bytes: DIGITS.slice(4), expected: 0xcbf43926 },
  { name: '32 zero bytes', crc: 0, bytes: Array<number>(32).fill(0), expected: 0x190a55ad },
  { name: '32 high bytes', crc: 0, bytes: Array<number>(32).fill(0xff), expected: 0xff6cab0b },
];

export const BASE64_VECTORS: {
  name: string;
  bytes: number[];
  lineEnding: LineEnding;
  expected: string;
}[] = [
  { name: 'no bytes', bytes: [], lineEnding: '\r\n', expected: '' },
  { name: 'two padding characters', bytes: [0x66], lineEnding: '\n', expected: 'Zg==\n' },
  { name: 'one padding character', bytes: [0x66, 0x6f], lineEnding: '\r\n', expected: 'Zm8=\r\n' },
  { name: 'the last two digits', bytes: [0xfb, 0xef, 0xff], lineEnding: '\n', expected: '++//\n' },
  {
    name: 'exactly one line',
    bytes: Array<number>(57).fill(0),
    lineEnding: '\r\n',
    expected: `${'A'.repeat(76)}\r\n`,
  },
  {
    name: 'one byte more than a line',
    bytes: Array<number>(58).fill(0),
    lineEnding: '\n',
    expected: `${'A'.repeat(76)}\nAA==\n`,
  },
];

export const UTF8_VECTORS = [
  { name: 'no bytes', bytes: [], expected: '' },
  {
    name: 'two, three and four bytes',
    bytes: [0xc3, 0xa9, 0xe4, 0xbc, 0x9a, 0xf0, 0x9f, 0x98, 0x80],
    expected: 'é会😀',
  },
  { name: 'a NUL', bytes: [0x61, 0, 0x62], expected: 'a\0b' },
  { name: 'a percent sequence', bytes: [0x25, 0x34, 0x31], expected: '%41' },
  { name: 'a leading BOM', bytes: [0xef, 0xbb, 0xbf, 0x61], expected: 'a' },
  { name: 'a second BOM', bytes: [0xef, 0xbb, 0xbf, 0xef, 0xbb, 0xbf], expected: '\uFEFF' },
  { name: 'a BOM before invalid bytes', bytes: [0xef, 0xbb, 0xbf, 0xff], expected: '\uFFFD' },
  { name: 'a lone continuation byte', bytes: [0x61, 0x80, 0x62], expected: 'a\uFFFDb' },
  { name: 'a truncated sequence', bytes: [0x61, 0xe4, 0xbc], expected: 'a\uFFFD' },
  { name: 'an overlong encoding', bytes: [0xc0, 0xaf], expected: '\uFFFD\uFFFD' },
  { name: 'an encoded surrogate', bytes: [0xed, 0xa0, 0x80], expected: '\uFFFD\uFFFD\uFFFD' },
];

/** The engine passes views into larger buffers, so a codec that ignores the offset must fail. */
export function createView(bytes: number[]): Uint8Array {
  return Uint8Array.from([0xaa, ...bytes, 0xbb]).subarray(1, -1);
}
