import type { ByteRange } from '../../types/fileSystem';
import type { ZipEntry } from '../../types/zipEntry';
import { findCentralDirectory } from './endRecords';
import {
  createView,
  findDecodingError,
  parseHeader,
  readExactly,
  UINT32_RANGE,
  ZIP64_MARKER,
  type ZipSource,
} from './zipStructure';

const HEADER_SIGNATURE = 0x02014b50;
const HEADER_LENGTH = 46;

/** Larger than the longest header, whose name, extra field and comment have 65,535 bytes each. */
const CHUNK_LENGTH = 256 * 1024;

/** Returns the length of the header at `offset`, or null when `view` holds no complete one there. */
function getHeaderLength(view: DataView, offset: number): number | null {
  if (
    offset + HEADER_LENGTH > view.byteLength ||
    view.getUint32(offset, true) !== HEADER_SIGNATURE
  ) {
    return null;
  }
  const length =
    HEADER_LENGTH +
    view.getUint16(offset + 28, true) +
    view.getUint16(offset + 30, true) +
    view.getUint16(offset + 32, true);
  return offset + length <= view.byteLength ? length : null;
}

/** Undoes the wraparound of a 32-bit offset that a writer without Zip64 stored past 4 GiB. */
function unwrapOffset(offset: number, previousOffset: number, directory: ByteRange): number {
  let unwrapped = offset;
  while (unwrapped < previousOffset && unwrapped + UINT32_RANGE < directory.offset) {
    unwrapped += UINT32_RANGE;
  }
  return unwrapped;
}

/**
 * Yields the entries of the central directory, which it reads in chunks. Returns false when the
 * directory is missing or damaged, and the entries yielded are then not to be trusted.
 */
export function* readCentralDirectory(source: ZipSource): Generator<ZipEntry, boolean> {
  const directory = findCentralDirectory(source);
  if (!directory) {
    return false;
  }
  const directoryEnd = directory.offset + directory.length;
  let previousOffset = 0;
  for (let chunkOffset = directory.offset; chunkOffset < directoryEnd;) {
    const chunkLength = Math.min(CHUNK_LENGTH, directoryEnd - chunkOffset);
    const view = createView(readExactly(source, chunkOffset, chunkLength));
    let offset = 0;
    for (let length = getHeaderLength(view, 0); length; length = getHeaderLength(view, offset)) {
      const statedOffset = view.getUint32(offset + 42, true);
      const entry = parseHeader(source.codecs, view, {
        flagsOffset: offset + 8,
        nameOffset: offset + HEADER_LENGTH,
        headerOffset:
          statedOffset === ZIP64_MARKER
            ? statedOffset
            : unwrapOffset(statedOffset, previousOffset, directory),
      });
      const decodingError = findDecodingError(entry);
      if (decodingError) {
        throw decodingError;
      }
      if (Math.max(entry.headerOffset, entry.compressedSize) > directory.offset) {
        return false;
      }
      previousOffset = entry.headerOffset;
      offset += length;
      yield entry;
    }
    if (offset === 0) {
      return false;
    }
    chunkOffset += offset;
  }
  return true;
}
