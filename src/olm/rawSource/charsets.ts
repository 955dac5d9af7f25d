import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { dropControlCharacters } from '../xml/xmlText';

/** Labels that mail programs write and the Encoding Standard does not list. */
const LABEL_ALIASES = new Map([
  ['cp932', 'shift_jis'],
  ['cp936', 'gbk'],
  ['cp949', 'euc-kr'],
  ['cp950', 'big5'],
]);

/** Returns null for an unknown label, and for one that the standard refuses to decode. */
export function findEncoding(label: string): string | null {
  const encoding = normalizeEncoding(LABEL_ALIASES.get(label.toLowerCase()) ?? label);
  return encoding === 'replacement' ? null : encoding;
}

/**
 * Decodes any charset of the Encoding Standard; the phone's own `TextDecoder` reads only UTF-8.
 * Text with an unknown or empty label is UTF-8 if that is valid, and Windows-1252 otherwise.
 * Control characters are dropped, as they are from XML text.
 */
export function decodeCharset(bytes: Uint8Array, label: string): string {
  const encoding = findEncoding(label);
  if (encoding !== null) {
    return dropControlCharacters(new TextDecoder(encoding).decode(bytes));
  }
  const text = new TextDecoder().decode(bytes);
  return text.includes('\ufffd')
    ? decodeCharset(bytes, 'windows-1252')
    : dropControlCharacters(text);
}
