import type { ByteCodecs, LineEnding } from '../types/byteCodecs';
import { getBase64LinesLength, wrapBase64InPlace } from '../utils/base64Lines';
import { updateCrc32 } from './portableCrc32';

/** Keeps `String.fromCharCode` below the argument limit. A multiple of 3 needs no base64 padding. */
const CHUNK_LENGTH = 3 * 4096;
const BYTE_ORDER_MARK = '\uFEFF';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** Converts `bytes` in chunks, each passed to `convert` as a string of one character per byte. */
function convertBinaryChunks(bytes: Uint8Array, convert: (binary: string) => string): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
    chunks.push(convert(Reflect.apply(String.fromCharCode, null, chunk)));
  }
  return chunks.join('');
}

function encodeBase64Lines(bytes: Uint8Array, lineEnding: LineEnding): Uint8Array {
  const base64 = convertBinaryChunks(bytes, btoa);
  const lines = new Uint8Array(getBase64LinesLength(bytes.length, lineEnding));
  textEncoder.encodeInto(base64, lines);
  wrapBase64InPlace(lines, base64.length, lineEnding);
  return lines;
}

/**
 * Expo's `TextDecoder` is a JavaScript loop, whereas `decodeURIComponent` is a native UTF-8 decoder.
 * It rejects invalid sequences, which only `TextDecoder` can replace.
 */
function decodeUtf8(bytes: Uint8Array): string {
  try {
    const text = decodeURIComponent(convertBinaryChunks(bytes, escape));
    return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
  } catch {
    return textDecoder.decode(bytes);
  }
}

/** The codecs for Android and Expo Go, where the native module is absent. */
export const portableByteCodecs: ByteCodecs = { updateCrc32, encodeBase64Lines, decodeUtf8 };
