import type { ContactPhoto } from '../types/contactRecords';

/** Each pattern is the format's signature as it reads in base64. */
const IMAGE_SIGNATURES: [pattern: RegExp, mimeType: string][] = [
  [/^\/9j\//, 'image/jpeg'],
  [/^iVBORw0KGg/, 'image/png'],
  [/^R0lGOD/, 'image/gif'],
  [/^(TU0AK|SUkqA)/, 'image/tiff'],
  [/^Qk/, 'image/bmp'],
  [/^UklGR/, 'image/webp'],
  [/^.{6}Z0eXBoZW/, 'image/heic'],
];

/** Outlook's own type code is not reliable, so the type comes from the first bytes. */
export function parseContactPhoto(text: string): ContactPhoto | null {
  const digits = text.replace(/[^A-Za-z\d+/]+/g, '');
  if (digits.length < 4) {
    return null;
  }
  // A single digit after the last full group holds no complete byte.
  const wholeDigits = digits.length % 4 === 1 ? digits.slice(0, -1) : digits;
  return {
    mimeType:
      IMAGE_SIGNATURES.find(([pattern]) => pattern.test(digits))?.[1] ?? 'application/octet-stream',
    base64: wholeDigits.padEnd(Math.ceil(wholeDigits.length / 4) * 4, '='),
  };
}
