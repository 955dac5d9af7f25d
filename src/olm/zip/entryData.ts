import { UnzipInflate, UnzipPassThrough } from 'fflate';
import type { ZipEntry } from '../../types/zipEntry';
import { METHOD_STORED, readExactly, type ZipSource } from './zipStructure';

/** `truncated`: the source ends inside the entry. `damaged`: the data is not what was written. */
export type EntryCondition = 'intact' | 'damaged' | 'truncated';

// Each length is a few milliseconds of work without a JIT.
const STORED_CHUNK_LENGTH = 256 * 1024;
const INFLATED_CHUNK_LENGTH = 64 * 1024;
const MIN_INPUT_LENGTH = 256;
const UNKNOWN_RATIO_INPUT_LENGTH = 2048;

/** Far above the longest deflate block without output. fflate buffers input past a stream's end. */
const MAX_UNPRODUCTIVE_INPUT_LENGTH = 256 * 1024;

/** Returns how much input decodes to about one chunk. */
function getInputLength(entry: ZipEntry): number {
  if (entry.method === METHOD_STORED) {
    return STORED_CHUNK_LENGTH;
  }
  const compressionRatio = Math.max(1, entry.size / Math.max(1, entry.compressedSize));
  return Math.max(MIN_INPUT_LENGTH, Math.ceil(INFLATED_CHUNK_LENGTH / compressionRatio));
}

/** Yields a chunk, which can be empty, for each `inputLength` bytes. Stops at invalid data. */
function* decodeChunks(
  source: ZipSource,
  entry: ZipEntry,
  dataOffset: number,
  inputLength: number,
): Generator<Uint8Array, void> {
  const decoder = entry.method === METHOD_STORED ? new UnzipPassThrough() : new UnzipInflate();
  const chunks: Uint8Array[] = [];
  let hasFailed = false;
  decoder.ondata = (error, chunk) => {
    if (error) {
      hasFailed = true;
    } else {
      chunks.push(chunk);
    }
  };
  const dataEnd = dataOffset + entry.compressedSize;
  const readEnd = Math.min(dataEnd, source.size);
  let lastOutputOffset = dataOffset;
  for (let offset = dataOffset; offset < readEnd && !hasFailed; offset += inputLength) {
    const length = Math.min(inputLength, readEnd - offset);
    decoder.push(readExactly(source, offset, length), offset + length === dataEnd);
    if (chunks.some((chunk) => chunk.length > 0)) {
      lastOutputOffset = offset;
    } else if (offset - lastOutputOffset > MAX_UNPRODUCTIVE_INPUT_LENGTH) {
      return;
    }
    yield* chunks.splice(0);
  }
}

/**
 * Yields the decoded data of `entry` in chunks, and returns its condition. It never yields more
 * than `entry.size` bytes, whatever the data expands to.
 */
export function* decodeEntry(
  source: ZipSource,
  entry: ZipEntry,
  dataOffset: number,
): Generator<Uint8Array, EntryCondition> {
  let crc = 0;
  let decodedLength = 0;
  for (const chunk of decodeChunks(source, entry, dataOffset, getInputLength(entry))) {
    decodedLength += chunk.length;
    if (decodedLength > entry.size) {
      return 'damaged';
    }
    crc = source.codecs.updateCrc32(crc, chunk);
    yield chunk;
  }
  if (dataOffset + entry.compressedSize > source.size) {
    return 'truncated';
  }
  return decodedLength === entry.size && crc === entry.crc ? 'intact' : 'damaged';
}

/**
 * Returns the decoded length of `entry`, or the first length above `maxSize`. It ignores
 * `entry.size`, and yields null after each chunk.
 */
export function* measureEntry(
  source: ZipSource,
  entry: ZipEntry,
  dataOffset: number,
  maxSize: number,
): Generator<null, number> {
  let size = 0;
  for (const chunk of decodeChunks(source, entry, dataOffset, UNKNOWN_RATIO_INPUT_LENGTH)) {
    size += chunk.length;
    if (size > maxSize) {
      break;
    }
    yield null;
  }
  return size;
}
