import type { ByteRange } from '../types/fileSystem';
import { encodeUtf8 } from '../utils/bytes';
import type { XmlElement } from './xml/xmlElement';

const LESS_THAN_SIGN = 0x3c;
const START_TAG = '<OPFMessageCopyBody xml:space="preserve">';

/**
 * Outlook writes a message's body twice. Returns the range of the first copy in `bytes`, which a
 * reader can leave out, or null if there is none. `bytes`, `xml` and `message` are the same record.
 */
export function findRepeatedBody(
  bytes: Uint8Array,
  xml: string,
  message: XmlElement,
): ByteRange | null {
  const body = message.findChild('OPFMessageCopyBody')?.rawText;
  if (!body || body !== message.findChild('OPFMessageCopyHTMLBody')?.rawText) {
    return null;
  }
  const head = xml.slice(0, xml.indexOf(START_TAG) + START_TAG.length);
  // A BOM or invalid UTF-8 would make the encoded head differ from the bytes that it came from.
  const isHeadExact = bytes[0] === LESS_THAN_SIGN && !head.includes('\ufffd');
  if (!isHeadExact || !head.endsWith(START_TAG) || body.includes('<')) {
    return null;
  }
  const offset = encodeUtf8(head).length;
  // The body has at least as many bytes as characters, so only the excess is searched.
  return { offset, length: bytes.indexOf(LESS_THAN_SIGN, offset + body.length) - offset };
}

/** Returns `bytes` without `range`. It moves the bytes before the range, so `bytes` is changed. */
export function removeRepeatedBody(bytes: Uint8Array, range: ByteRange | null): Uint8Array {
  return range === null
    ? bytes
    : bytes.copyWithin(range.length, 0, range.offset).subarray(range.length);
}
