import type { ContactPhoto } from '../types/contactRecords';
import { detectImageType } from '../utils/imageType';

/** Outlook's own type code is not reliable, so the type comes from the first bytes. */
export function parseContactPhoto(text: string): ContactPhoto | null {
  const digits = text.replace(/[^A-Za-z\d+/]+/g, '');
  if (digits.length < 4) {
    return null;
  }
  // A single digit after the last full group holds no complete byte.
  const wholeDigits = digits.length % 4 === 1 ? digits.slice(0, -1) : digits;
  return {
    mimeType: detectImageType(digits) ?? 'application/octet-stream',
    base64: wholeDigits.padEnd(Math.ceil(wholeDigits.length / 4) * 4, '='),
  };
}
