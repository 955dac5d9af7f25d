import { isInArchiveTree } from '../entries/entryNames';
import { LOCAL_HEADER_SIGNATURE, readLocalHeader } from './localHeaders';
import { createView, getUint64, readExactly, UINT32_RANGE, type ZipSource } from './zipStructure';

const DESCRIPTOR_SIGNATURE = 0x08074b50;
const DESCRIPTOR_LENGTH = 16;
const ZIP64_DESCRIPTOR_LENGTH = 24;

/** Every ZIP structure starts with "PK". */
const SIGNATURE_PREFIX = 0x4b50;
const SIGNATURE_FIRST_BYTE = 0x50;
const SEARCH_CHUNK_LENGTH = 64 * 1024;
const ZERO_BLOCK_LENGTH = 4096;

export interface EntryBoundary {
  type: 'descriptor' | 'header' | 'endOfSource';
  offset: number;
}

export interface DataDescriptor {
  crc: number;
  size: number;
  length: number;
}

/**
 * Searches for what ends the data that starts at `dataOffset`, and yields null after each chunk. An
 * attached ZIP file, such as a .docx, has the same signatures, but its descriptors state another
 * compressed size and its headers have names outside the archive's tree.
 */
export function* findBoundary(
  source: ZipSource,
  dataOffset: number,
): Generator<null, EntryBoundary> {
  for (let start = dataOffset; start < source.size; start += SEARCH_CHUNK_LENGTH) {
    const length = Math.min(SEARCH_CHUNK_LENGTH + DESCRIPTOR_LENGTH, source.size - start);
    const bytes = readExactly(source, start, length);
    const view = createView(bytes);
    let index = bytes.indexOf(SIGNATURE_FIRST_BYTE);
    while (index >= 0 && index + DESCRIPTOR_LENGTH <= length) {
      const offset = start + index;
      const signature = view.getUint32(index, true);
      if (
        signature === DESCRIPTOR_SIGNATURE &&
        view.getUint32(index + 8, true) === (offset - dataOffset) % UINT32_RANGE
      ) {
        return { type: 'descriptor', offset };
      }
      if (signature === LOCAL_HEADER_SIGNATURE) {
        if (isInArchiveTree(readLocalHeader(source, offset)?.entry.name ?? '')) {
          return { type: 'header', offset };
        }
        yield null;
      }
      index = bytes.indexOf(SIGNATURE_FIRST_BYTE, index + 1);
    }
    yield null;
  }
  return { type: 'endOfSource', offset: source.size };
}

/**
 * Returns the offset of the first block of zeros from `start` to `end`, if any, and yields null after
 * each block. An interrupted download leaves zeros, which can inflate to gigabytes of nonsense.
 */
export function* findZeroBlock(
  source: ZipSource,
  start: number,
  end: number,
): Generator<null, number | null> {
  for (let offset = start; offset + ZERO_BLOCK_LENGTH <= end; offset += ZERO_BLOCK_LENGTH) {
    if (readExactly(source, offset, ZERO_BLOCK_LENGTH).every((byte) => byte === 0)) {
      return offset;
    }
    yield null;
  }
  return null;
}

export function readDescriptor(source: ZipSource, offset: number): DataDescriptor {
  const length = Math.min(ZIP64_DESCRIPTOR_LENGTH + 4, source.size - offset);
  const view = createView(readExactly(source, offset, length));
  // Only the structure that follows tells the two widths apart.
  const isZip64 =
    length >= ZIP64_DESCRIPTOR_LENGTH &&
    view.getUint32(12, true) === 0 &&
    view.getUint16(DESCRIPTOR_LENGTH, true) !== SIGNATURE_PREFIX;
  return {
    crc: view.getUint32(4, true),
    size: isZip64 ? getUint64(view, 16) : view.getUint32(12, true),
    length: isZip64 ? ZIP64_DESCRIPTOR_LENGTH : DESCRIPTOR_LENGTH,
  };
}
