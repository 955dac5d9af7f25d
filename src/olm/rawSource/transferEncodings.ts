import { toByteArray } from 'base64-js';
import { encodeUtf8, fromBinaryString, isAscii, toBinaryString } from '../../utils/bytes';

/** RFC 2045, section 6.8: characters outside the alphabet are ignored. */
export function decodeBase64(text: string): Uint8Array {
  const digits = text.replaceAll('\n', '').replace(/[^A-Za-z\d+/]+/g, '');
  // One leftover digit holds less than a byte.
  const usableDigits = digits.length % 4 === 1 ? digits.slice(0, -1) : digits;
  return toByteArray(usableDigits.padEnd(Math.ceil(usableDigits.length / 4) * 4, '='));
}

/** Decodes `=XX` or `%XX`. `pattern` is global and captures the two hexadecimal digits. */
function decodeHexEscapes(text: string, pattern: RegExp): Uint8Array {
  const binaryText = isAscii(text) ? text : toBinaryString(encodeUtf8(text));
  return fromBinaryString(
    binaryText.replace(pattern, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16))),
  );
}

/** RFC 2045, section 6.7. `text` has LF line endings. */
export function decodeQuotedPrintable(text: string): Uint8Array {
  return decodeHexEscapes(text.replace(/=[ \t]{0,76}(?:\n|$)/g, ''), /=([\da-f]{2})/gi);
}

/** RFC 2231, section 4. */
export function decodePercentEscapes(text: string): Uint8Array {
  return decodeHexEscapes(text, /%([\da-f]{2})/gi);
}
