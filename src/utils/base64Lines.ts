import type { LineEnding } from '../types/byteCodecs';

/** RFC 2045, section 6.8. */
const LINE_LENGTH = 76;
const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;

/** Returns the buffer length that `byteCount` bytes need as base64 lines. */
export function getBase64LinesLength(byteCount: number, lineEnding: LineEnding): number {
  const characterCount = Math.ceil(byteCount / 3) * 4;
  return characterCount + Math.ceil(characterCount / LINE_LENGTH) * lineEnding.length;
}

/**
 * Spreads the `characterCount` base64 characters at the start of `buffer` into lines that fill it.
 * It works in place, last line first, with `copyWithin`, which is native on Hermes.
 */
export function wrapBase64InPlace(
  buffer: Uint8Array,
  characterCount: number,
  lineEnding: LineEnding,
): void {
  const hasCarriageReturn = lineEnding === '\r\n';
  let sourceEnd = characterCount;
  let sourceStart = Math.floor((characterCount - 1) / LINE_LENGTH) * LINE_LENGTH;
  let target = buffer.length;
  while (sourceStart >= 0) {
    buffer[--target] = LINE_FEED;
    if (hasCarriageReturn) {
      buffer[--target] = CARRIAGE_RETURN;
    }
    target -= sourceEnd - sourceStart;
    buffer.copyWithin(target, sourceStart, sourceEnd);
    sourceEnd = sourceStart;
    sourceStart -= LINE_LENGTH;
  }
}
