import { Buffer } from 'node:buffer';
import { TextDecoder } from 'node:util';
import { crc32 } from 'node:zlib';
import type { ByteCodecs } from '../../src/types/byteCodecs';
import { getBase64LinesLength, wrapBase64InPlace } from '../../src/utils/base64Lines';

const utf8Decoder = new TextDecoder();

export const nodeByteCodecs: ByteCodecs = {
  updateCrc32: (crc, bytes) => (bytes.length === 0 ? crc : crc32(bytes, crc)),
  encodeBase64Lines(bytes, lineEnding) {
    const base64 = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64');
    const lines = Buffer.allocUnsafe(getBase64LinesLength(bytes.length, lineEnding));
    wrapBase64InPlace(lines, lines.write(base64, 'latin1'), lineEnding);
    return new Uint8Array(lines.buffer, lines.byteOffset, lines.length);
  },
  decodeUtf8: (bytes) => utf8Decoder.decode(bytes),
};
