import type { ByteCodecs } from '../../types/byteCodecs';
import { AppError } from '../../types/errors';
import { assertRecordSize } from './limits';

const DECLARED_ENCODING_PATTERN = /^<\?xml\s[^>]{0,100}?encoding\s*=\s*["']([^"']{1,40})/;

/** `start` is the beginning of an XML document, decoded as UTF-8 or as a binary string. */
export function assertUtf8Document(start: string): void {
  // UTF-16 and UTF-32 put a zero byte next to the first `<`, with or without a BOM.
  const encoding = /^[^<]{0,4}(?:<\0|\0<)/.test(start)
    ? 'UTF-16'
    : DECLARED_ENCODING_PATTERN.exec(start)?.[1];
  if (encoding !== undefined && !/^(?:utf-?8|us-ascii)$/i.test(encoding)) {
    throw new AppError('unsupportedEncoding', `XML encoding is ${encoding}; expected UTF-8`);
  }
}

/** Decodes one record, or one message entry, after checking its size and encoding. */
export function decodeXmlBytes(bytes: Uint8Array, codecs: ByteCodecs): string {
  assertRecordSize(bytes.length);
  const xml = codecs.decodeUtf8(bytes);
  assertUtf8Document(xml);
  return xml;
}
