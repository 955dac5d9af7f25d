import { isAscii } from '../utils/bytes';

// The line syntax that iCalendar (RFC 5545, section 3.1) and vCard (RFC 2425) share.

const MAX_LINE_OCTETS = 75;
const MAX_OCTETS_PER_CODE_UNIT = 3;

/** Controls are not allowed in a value, and only TEXT can escape a line break. */
const CONTROL_CHARACTERS = /[\0-\x08\x0a-\x1f\x7f]/g;
const SPECIAL_CHARACTERS = /[\\;,\0-\x08\x0a-\x1f\x7f]/g;
const TEXT_ESCAPES: Record<string, string> = { '\\': '\\\\', ';': '\\;', ',': '\\,', '\n': '\\n' };

/** Returns an upper bound of the UTF-8 length of `text`. */
export function getMaxOctetCount(text: string): number {
  return text.length * MAX_OCTETS_PER_CODE_UNIT;
}

/** Returns the end of the longest run of whole code points from `start` that fits `maxOctets`. */
function findFoldIndex(line: string, start: number, maxOctets: number): number {
  const window = line.slice(start, start + maxOctets);
  if (isAscii(window)) {
    return start + window.length;
  }
  let index = start;
  let octetCount = 0;
  while (index < line.length) {
    const codePoint = line.codePointAt(index)!;
    octetCount += codePoint < 0x80 ? 1 : codePoint < 0x800 ? 2 : codePoint < 0x10000 ? 3 : 4;
    if (octetCount > maxOctets) {
      break;
    }
    index += codePoint < 0x10000 ? 1 : 2;
  }
  return index;
}

function foldLine(line: string): string {
  if (getMaxOctetCount(line) <= MAX_LINE_OCTETS) {
    return line;
  }
  const parts: string[] = [];
  for (let start = 0; start < line.length;) {
    // The space that starts a continuation line counts towards its length.
    const end = findFoldIndex(line, start, start === 0 ? MAX_LINE_OCTETS : MAX_LINE_OCTETS - 1);
    parts.push(line.slice(start, end));
    start = end;
  }
  return parts.join('\r\n ');
}

/** Folds each line and ends it with CRLF. */
export function formatContentLines(lines: readonly string[]): string {
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}

/** For a value type without escapes, such as a URI. */
export function replaceControlCharacters(value: string): string {
  return value.replace(CONTROL_CHARACTERS, ' ');
}

export function escapeText(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, (character) => TEXT_ESCAPES[character] ?? ' ');
}

/** A quoted value cannot hold a double quote, and few importers read the escapes of RFC 6868. */
export function quoteParameter(value: string): string {
  return `"${replaceControlCharacters(value).replaceAll('"', "'")}"`;
}

/** Returns one property, or none when `text` is empty. */
export function buildTextProperty(name: string, text: string): string[] {
  return text === '' ? [] : [`${name}:${escapeText(text)}`];
}

export function buildCategoriesProperty(categories: readonly string[]): string[] {
  return categories.length === 0 ? [] : [`CATEGORIES:${categories.map(escapeText).join(',')}`];
}
