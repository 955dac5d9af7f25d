import { fromByteArray } from 'base64-js';
import type { Timestamp } from '../../types/time';
import { encodeUtf8 } from '../../utils/bytes';

const FOLD_LENGTH = 78;
/** With the longest field name, a line of one encoded word stays within 76 characters. */
const ENCODED_WORD_BYTES = 36;
/** Longer text is checked for runs that folding cannot break. */
const MAX_UNBROKEN_LENGTH = 200;
const PARAMETER_SECTION_LENGTH = 54;

const ATOM_PHRASE = /^[\w!#$%&'*+/=?^`{|}~ -]+$/;

/** Anything but printable ASCII, and text that a reader would take for an encoded word. */
function needsEncoding(text: string): boolean {
  return (
    /[^ -~]|=\?/.test(text) || (text.length > MAX_UNBROKEN_LENGTH && /[^ ]{200}| {50}/.test(text))
  );
}

/** A line break in a value would end the field and let the rest pose as another one. */
function toSingleLine(text: string): string {
  return text.replace(/[\0-\x1f\x7f\x85\u2028\u2029]/g, ' ').trim();
}

/** RFC 2047, section 5: each word holds whole characters. */
function encodeWords(text: string): string {
  const bytes = encodeUtf8(text);
  const words: string[] = [];
  for (let start = 0, end; start < bytes.length; start = end) {
    end = Math.min(start + ENCODED_WORD_BYTES, bytes.length);
    while (end < bytes.length && (bytes[end]! & 0xc0) === 0x80) {
      end--;
    }
    words.push(`=?UTF-8?B?${fromByteArray(bytes.subarray(start, end))}?=`);
  }
  return words.join(' ');
}

function quoteString(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&')}"`;
}

/** Encodes the value of a field such as `Subject`. */
export function encodeUnstructured(text: string): string {
  const line = toSingleLine(text);
  return needsEncoding(line) ? encodeWords(line) : line;
}

/** Encodes a display name or a keyword. */
export function encodePhrase(text: string): string {
  const line = toSingleLine(text);
  if (needsEncoding(line)) {
    return encodeWords(line);
  }
  return ATOM_PHRASE.test(line) ? line : quoteString(line);
}

/**
 * Returns the field's lines, folded at spaces and ended by LF, or nothing for an empty value. The
 * value always starts on the first line, because some importers miss a field that does not.
 */
export function formatField(name: string, value: string): string {
  if (name.length + 2 + value.length <= FOLD_LENGTH) {
    return value === '' ? '' : `${name}: ${value}\n`;
  }
  const [firstToken, ...tokens] = value.split(' ');
  let lines = '';
  let line = `${name}: ${firstToken}`;
  for (const token of tokens) {
    if (token !== '' && line.length + 1 + token.length > FOLD_LENGTH) {
      lines += `${line}\n`;
      line = '';
    }
    line += ` ${token}`;
  }
  return `${lines}${line}\n`;
}

/** Returns a date such as `Mon, 02 Jan 2012 15:04:05 +0000`. */
export function formatDate(instant: Timestamp): string {
  return `${new Date(instant).toUTCString().slice(0, -3)}+0000`;
}

/** Returns `<id>` without the characters that would break the field. */
export function formatId(id: string): string {
  return `<${id.replace(/[^!-;=?-~]/g, '').slice(0, 900)}>`;
}

/** The `name` of `Content-Type`. An encoded word there is not standard, but Outlook needs it. */
export function formatNameParameter(fileName: string): string {
  return `name=${quoteString(encodeUnstructured(fileName))}`;
}

/** The `filename` of `Content-Disposition`, in RFC 2231 form unless it is plain ASCII. */
export function formatFileNameParameter(fileName: string): string {
  const line = toSingleLine(fileName);
  if (!needsEncoding(line)) {
    return `filename=${quoteString(line)}`;
  }
  const sections = [''];
  for (const character of line) {
    if (sections.at(-1)!.length >= PARAMETER_SECTION_LENGTH) {
      sections.push('');
    }
    sections[sections.length - 1] += /[\w.-]/.test(character)
      ? character
      : percentEncode(character);
  }
  return sections.length === 1
    ? `filename*=UTF-8''${sections[0]}`
    : sections
        .map((section, index) => `filename*${index}*=${index === 0 ? "UTF-8''" : ''}${section}`)
        .join('; ');
}

function percentEncode(character: string): string {
  return Array.from(encodeUtf8(character), (byte) => `%${byte.toString(16).toUpperCase()}`).join(
    '',
  );
}
