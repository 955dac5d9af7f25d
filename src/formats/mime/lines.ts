import { encodeUtf8 } from '../../utils/bytes';

/** RFC 5322 allows 998 octets; one is kept for the `>` of MBOX quoting. */
const MAX_LINE_BYTES = 997;
/** A UTF-16 code unit takes at most three bytes in UTF-8. */
const ALWAYS_SHORT_LENGTH = Math.floor(MAX_LINE_BYTES / 3);

/** True when a line of `text`, which has LF line endings, is too long to send unencoded. */
export function hasLongLine(text: string): boolean {
  let lineStart = 0;
  while (text.length - lineStart > ALWAYS_SHORT_LENGTH) {
    // Jumps over all the short lines in the next stretch at once.
    const lastBreak = text.lastIndexOf('\n', lineStart + ALWAYS_SHORT_LENGTH);
    if (lastBreak >= lineStart) {
      lineStart = lastBreak + 1;
      continue;
    }
    const nextBreak = text.indexOf('\n', lineStart);
    const line = text.slice(lineStart, nextBreak < 0 ? text.length : nextBreak);
    if (line.length > MAX_LINE_BYTES || encodeUtf8(line).length > MAX_LINE_BYTES) {
      return true;
    }
    lineStart += line.length + 1;
  }
  return false;
}
