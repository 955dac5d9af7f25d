import type { Mailbox } from '../types/recordParts';
import type { Timestamp } from '../types/time';
import type { XmlElement } from './xml/xmlElement';

/** The code point of zero in the numbering systems that macOS offers, from Arabic to full width. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];

/** Outlook writes years up to 1601 and from 4500 to mean "none". */
const MIN_TIMESTAMP = Date.UTC(1602, 0, 1);
const MAX_TIMESTAMP = Date.UTC(4500, 0, 1);

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

function convertToAsciiNumeral(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Outlook formats numbers with the Mac's locale, such as `9,4E1` in Polish. */
function normalizeNumerals(text: string): string {
  return text
    .replace(/[,\u066b]/g, '.')
    .replaceAll('\u2212', '-')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/[^\0-\x7f]/g, convertToAsciiNumeral);
}

/** Reads plain and scientific notation. Returns null for empty or unparsable text. */
export function parseNumber(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  const asciiValue = Number(text);
  const value = Number.isNaN(asciiValue) ? Number(normalizeNumerals(text)) : asciiValue;
  return Number.isFinite(value) ? value : null;
}

/** True for `true` and for positive numbers; `-1` means unset. */
export function parseBoolean(text: string): boolean {
  return (parseNumber(text) ?? 0) > 0 || text.trim() === 'true';
}

/** A value without a zone is UTC. Returns null for empty or invalid text and for sentinel years. */
export function parseTimestamp(text: string): Timestamp | null {
  const match = text === '' ? null : TIMESTAMP_PATTERN.exec(text.trim());
  if (match === null) {
    return null;
  }
  const timestamp = Date.parse(match[1] ? match[0] : `${match[0]}Z`);
  return timestamp >= MIN_TIMESTAMP && timestamp < MAX_TIMESTAMP ? timestamp : null;
}

/** Priority 3 is normal, and lower numbers are more urgent. */
export function parsePriority(text: string): 'high' | 'normal' | 'low' {
  const priority = parseNumber(text) ?? 0;
  if (priority <= 0 || priority === 3) {
    return 'normal';
  }
  return priority < 3 ? 'high' : 'low';
}

/** Returns the distinct category names. `prefix` is the record's prefix, such as `OPFMessage`. */
export function readCategories(record: XmlElement, prefix: string): string[] {
  const names = record
    .getListItems(`${prefix}CopyCategoryList`)
    .map((category) => category.getAttribute('OPFCategoryCopyName'));
  const primary =
    record.findChild(`${prefix}CopyPrimaryCategory`) ??
    record.findChild(`${prefix}CopyGetPrimaryCategory`);
  if (primary !== null) {
    names.unshift(primary.getChildText('OPFCategoryCopyName'));
  }
  return names.length === 0 ? names : [...new Set(names.filter((name) => name.trim() !== ''))];
}

/** Reads the `emailAddress` elements in the child `listName`, without those that are empty. */
export function readMailboxes(record: XmlElement, listName: string): Mailbox[] {
  return record
    .getListItems(listName)
    .map((element) => ({
      name: element.getAttribute('OPFContactEmailAddressName').trim(),
      address: element.getAttribute('OPFContactEmailAddressAddress').trim(),
    }))
    .filter((mailbox) => mailbox.name !== '' || mailbox.address !== '');
}
