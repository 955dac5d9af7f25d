import type { ZipEntry } from '../../types/zipEntry';
import {
  createView,
  getUint64,
  parseHeader,
  readExactly,
  readView,
  type ZipSource,
} from './zipStructure';

const HEADER_SIGNATURE = 0x04034b50;
const HEADER_LENGTH = 30;
const FLAGS_OFFSET = 6;
const FLAG_DATA_DESCRIPTOR = 0x0008;

const DESCRIPTOR_SIGNATURE = 0x08074b50;
const DESCRIPTOR_LENGTH = 16;
const ZIP64_DESCRIPTOR_LENGTH = 24;
const SEARCH_CHUNK_LENGTH = 64 * 1024;

/** Returns the offset of the data after the local header, or null when no header is there. */
export function findDataOffset(source: ZipSource, headerOffset: number): number | null {
  const header = readView(source, headerOffset, HEADER_LENGTH);
  if (header?.getUint32(0, true) !== HEADER_SIGNATURE) {
    return null;
  }
  return headerOffset + HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
}

/**
 * Returns the offset of the data descriptor that ends the data at `dataOffset`, and yields null
 * after each chunk. The descriptors of an attached ZIP file state another compressed size.
 */
function* findDescriptor(source: ZipSource, dataOffset: number): Generator<null, number | null> {
  for (let start = dataOffset; start < source.size; start += SEARCH_CHUNK_LENGTH) {
    const length = Math.min(SEARCH_CHUNK_LENGTH + DESCRIPTOR_LENGTH, source.size - start);
    const bytes = readExactly(source, start, length);
    const view = createView(bytes);
    const firstByte = DESCRIPTOR_SIGNATURE & 0xff;
    let index = bytes.indexOf(firstByte);
    while (index >= 0 && index + DESCRIPTOR_LENGTH <= length) {
      if (
        view.getUint32(index, true) === DESCRIPTOR_SIGNATURE &&
        view.getUint32(index + 8, true) === start + index - dataOffset
      ) {
        return start + index;
      }
      index = bytes.indexOf(firstByte, index + 1);
    }
    yield null;
  }
  return null;
}

/** Copies the descriptor's CRC-32 and size to `entry`, and returns the descriptor's length. */
function applyDescriptor(source: ZipSource, entry: ZipEntry, offset: number): number {
  const length = Math.min(ZIP64_DESCRIPTOR_LENGTH + 4, source.size - offset);
  const view = createView(readExactly(source, offset, length));
  // Only what follows tells the two widths apart: every ZIP structure starts with "PK".
  const isZip64 =
    length >= ZIP64_DESCRIPTOR_LENGTH &&
    view.getUint32(12, true) === 0 &&
    view.getUint16(DESCRIPTOR_LENGTH, true) !== (HEADER_SIGNATURE & 0xffff);
  entry.crc = view.getUint32(4, true);
  entry.size = isZip64 ? getUint64(view, 16) : view.getUint32(12, true);
  return isZip64 ? ZIP64_DESCRIPTOR_LENGTH : DESCRIPTOR_LENGTH;
}

/**
 * Recovers the entries of a source without a usable central directory, from its start to its first
 * damaged header. The last entry's data can be cut short. A null marks a pause in a long search.
 */
export function* walkLocalHeaders(source: ZipSource): Generator<ZipEntry | null, void> {
  for (let headerOffset = 0; ;) {
    const dataOffset = findDataOffset(source, headerOffset);
    const header = dataOffset && readView(source, headerOffset, dataOffset - headerOffset);
    if (!header) {
      return;
    }
    const layout = { flagsOffset: FLAGS_OFFSET, nameOffset: HEADER_LENGTH, headerOffset };
    const entry = parseHeader(source.codecs, header, layout);
    let descriptorLength = 0;
    if (header.getUint16(FLAGS_OFFSET, true) & FLAG_DATA_DESCRIPTOR) {
      const descriptorOffset = yield* findDescriptor(source, dataOffset);
      if (descriptorOffset === null) {
        return;
      }
      entry.compressedSize = descriptorOffset - dataOffset;
      descriptorLength = applyDescriptor(source, entry, descriptorOffset);
    }
    yield entry;
    headerOffset = dataOffset + entry.compressedSize + descriptorLength;
  }
}
