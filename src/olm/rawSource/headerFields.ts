import { fromByteArray } from 'base64-js';
import { addressParser } from 'postal-mime';
import type { Mailbox } from '../../types/recordParts';
import type { Timestamp } from '../../types/time';
import { concatenateBytes, encodeUtf8 } from '../../utils/bytes';
import { parseTimestamp } from '../values';
import { decodeCharset } from './charsets';
import { decodeEncodedWords } from './encodedWords';
import { decodePercentEscapes } from './transferEncodings';

const PARAMETER_PATTERN =
  /;\s*([\w.-]+)(\*\d+)?(\*?)\s*=\s*(?:"((?:\\.|[^"\\]){0,2000})"|([^;]*))/g;

const DATE_PATTERN =
  /(\d\d?) +([a-z]{3})[a-z]* +(\d{2,4}) +(\d\d?):(\d\d)(?::(\d\d))? *(?:([+-]\d\d):?(\d\d)|([a-z]+))?/i;
const MAX_DATE_LENGTH = 100;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** RFC 5322, section 4.3. Any other zone name counts as UTC. */
const ZONE_OFFSETS = new Map([
  ['EDT', '-04:00'],
  ['EST', '-05:00'],
  ['CDT', '-05:00'],
  ['CST', '-06:00'],
  ['MDT', '-06:00'],
  ['MST', '-07:00'],
  ['PDT', '-07:00'],
  ['PST', '-08:00'],
]);

interface ParameterSection {
  index: number;
  isEncoded: boolean;
  text: string;
}

/** Joins the sections of an RFC 2231 value. The first encoded one starts with `charset'language'`. */
function decodeExtendedParameter(sections: ParameterSection[]): string {
  const [first] = sections.sort((left, right) => left.index - right.index);
  const prefix = first!.isEncoded ? /^([^']*)'[^']*'/.exec(first!.text) : null;
  const chunks = sections.map(({ isEncoded, text }, index) => {
    const value = index === 0 && prefix ? text.slice(prefix[0].length) : text;
    return isEncoded ? decodePercentEscapes(value) : encodeUtf8(value);
  });
  return decodeCharset(concatenateBytes(chunks), prefix?.[1] ?? '');
}

/** Returns a parameter of `Content-Type` or `Content-Disposition`; empty when it is absent. */
export function getParameter(fieldValue: string, name: string): string {
  let plainValue = '';
  const sections: ParameterSection[] = [];
  for (const [, key, index, star, quoted, token] of fieldValue.matchAll(PARAMETER_PATTERN)) {
    if (key!.toLowerCase() !== name) {
      continue;
    }
    const text = quoted?.replace(/\\(["\\])/g, '$1') ?? token!.trim();
    if (index || star) {
      sections.push({ index: Number(index?.slice(1) ?? 0), isEncoded: star === '*', text });
    } else {
      plainValue = text;
    }
  }
  return sections.length > 0 ? decodeExtendedParameter(sections) : plainValue;
}

/** Returns the mailboxes of an address field, with the members of its groups. */
export function parseAddressField(fieldValue: string): Mailbox[] {
  // postal-mime decodes names with the global TextDecoder, so it gets only UTF-8 words.
  const utf8Value = decodeEncodedWords(
    fieldValue,
    (text) => `=?UTF-8?B?${fromByteArray(encodeUtf8(text))}?=`,
  );
  return addressParser(utf8Value, { flatten: true })
    .map(({ name, address = '' }) => ({ name, address }))
    .filter((mailbox) => mailbox.name !== '' || mailbox.address !== '');
}

/** `Date.parse` is not used on the field, because engines disagree on everything but ISO 8601. */
export function parseDateField(fieldValue: string): Timestamp | null {
  const match = DATE_PATTERN.exec(fieldValue.slice(0, MAX_DATE_LENGTH));
  if (match === null) {
    return null;
  }
  const [, day, monthName, yearText, hour, minute, second = '00', zoneHour, zoneMinute, zone] =
    match;
  const shortYear = Number(yearText);
  const year = shortYear >= 1000 ? shortYear : shortYear + (shortYear < 50 ? 2000 : 1900);
  const month = String(MONTH_NAMES.indexOf(monthName!.toLowerCase()) + 1);
  const offset = zoneHour ? `${zoneHour}:${zoneMinute}` : ZONE_OFFSETS.get(zone ?? '');
  const date = `${year}-${month.padStart(2, '0')}-${day!.padStart(2, '0')}`;
  return parseTimestamp(`${date}T${hour!.padStart(2, '0')}:${minute}:${second}${offset ?? 'Z'}`);
}

/** Returns the IDs of `In-Reply-To` or `References` without their angle brackets. */
export function parseMessageIds(fieldValue: string): string[] {
  if (!fieldValue.includes('<')) {
    return fieldValue.match(/[^\s,]+/g) ?? [];
  }
  return (fieldValue.match(/<[^<>]+>/g) ?? []).map((id) => id.slice(1, -1));
}
