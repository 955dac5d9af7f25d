import { UnzipInflate, UnzipPassThrough } from 'fflate';
import type { ZipEntry } from '../../types/zipEntry';
import { METHOD_STORED, readExactly, type ZipSource } from './zipStructure';

/** `truncated`: the source ends inside the entry. `damaged`: the data is not what was written. */
export type EntryCondition = 'intact' | 'damaged' | 'truncated';

// Each length is a few milliseconds of work without a JIT.
const STORED_CHUNK_LENGTH = 256 * 1024;
const INFLATED_CHUNK_LENGTH = 64 * 1024;
const MIN_INPUT_LENGTH = 256;

/** Returns how much input decodes to about one chunk. */
function getInputLength(entry: ZipEntry): number {
  if (entry.method === METHOD_STORED) {
    return STORED_CHUNK_LENGTH;
  }
  const compressionRatio = Math.max(1, entry.size / Math.max(1, entry.compressedSize));
  return Math.max(MIN_INPUT_LENGTH, Math.ceil(INFLATED_CHUNK_LENGTH / compressionRatio));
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
  const inputLength = getInputLength(entry);
  let crc = 0;
  let decodedLength = 0;
  for (let offset = dataOffset; offset < readEnd && !hasFailed; offset += inputLength) {
    const length = Math.min(inputLength, readEnd - offset);
    decoder.push(readExactly(source, offset, length), offset + length === dataEnd);
    for (const chunk of chunks.splice(0)) {
      decodedLength += chunk.length;
      if (decodedLength > entry.size) {
        return 'damaged';
      }
      crc = source.codecs.updateCrc32(crc, chunk);
      yield chunk;
    }
  }
  if (readEnd < dataEnd) {
    return 'truncated';
  }
  return !hasFailed && decodedLength === entry.size && crc === entry.crc ? 'intact' : 'damaged';
}
