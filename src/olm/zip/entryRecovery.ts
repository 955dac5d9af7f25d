import type { AppError } from '../../types/errors';
import type { ZipEntry } from '../../types/zipEntry';
import { findBoundary, findZeroBlock, readDescriptor } from './entryBoundaries';
import { measureEntry } from './entryData';
import { findDataOffset, readLocalHeader, type LocalHeader } from './localHeaders';
import { findDecodingError, METHOD_STORED, type ZipSource } from './zipStructure';

interface DelimitedEntry {
  entry: ZipEntry;
  nextOffset: number;
}

/** Trusts the header's sizes unless the next intact header lies inside the data that they state. */
function* delimitBySize(
  source: ZipSource,
  { entry, dataOffset }: LocalHeader,
): Generator<null, DelimitedEntry> {
  const statedEnd = dataOffset + entry.compressedSize;
  if (findDataOffset(source, statedEnd) !== null) {
    return { entry, nextOffset: statedEnd };
  }
  const { type, offset } = yield* findBoundary(source, dataOffset);
  if (type !== 'header' || offset >= statedEnd) {
    return { entry, nextOffset: offset };
  }
  const compressedSize = offset - dataOffset;
  const size = entry.method === METHOD_STORED ? compressedSize : entry.size;
  return { entry: { ...entry, compressedSize, size }, nextOffset: offset };
}

/** An entry whose descriptor is damaged or cut off has the size that its data decodes to. */
function* delimitByDescriptor(
  source: ZipSource,
  { entry, dataOffset }: LocalHeader,
  maxEntrySize: number,
): Generator<null, DelimitedEntry> {
  const { type, offset } = yield* findBoundary(source, dataOffset);
  if (type === 'descriptor') {
    const { crc, size, length } = readDescriptor(source, offset);
    const compressedSize = offset - dataOffset;
    return { entry: { ...entry, crc, size, compressedSize }, nextOffset: offset + length };
  }
  // An entry that ends past the source is decoded as truncated, and not as damaged.
  const dataEnd = type === 'endOfSource' ? offset + 1 : offset;
  const zeroOffset =
    entry.method === METHOD_STORED ? null : yield* findZeroBlock(source, dataOffset, offset);
  const compressedSize = (zeroOffset ?? dataEnd) - dataOffset;
  const size = yield* measureEntry(source, { ...entry, compressedSize }, dataOffset, maxEntrySize);
  return { entry: { ...entry, size, compressedSize }, nextOffset: offset };
}

/**
 * Yields the entries of a source without a usable central directory, by walking its local headers.
 * After a damaged header, it resumes at the next intact one. A null marks a pause in a long search.
 * An entry of unknown size is measured only until it exceeds `maxEntrySize`.
 */
export function* recoverEntries(
  source: ZipSource,
  maxEntrySize: number,
): Generator<ZipEntry | null, void> {
  let firstDecodingError: AppError | null = null;
  let hasDecodableData = false;
  for (let offset = 0; offset < source.size;) {
    const header = readLocalHeader(source, offset);
    const decodingError = header && findDecodingError(header.entry);
    if (!header || decodingError) {
      firstDecodingError ??= decodingError;
      offset = (yield* findBoundary(source, offset + 1)).offset;
      yield null;
      continue;
    }
    const { entry, nextOffset } = yield* header.hasDescriptor
      ? delimitByDescriptor(source, header, maxEntrySize)
      : delimitBySize(source, header);
    hasDecodableData ||= entry.size > 0;
    offset = nextOffset;
    yield entry;
  }
  // Among decodable entries, a header with an unknown method or the encryption flag is damaged.
  if (firstDecodingError && !hasDecodableData) {
    throw firstDecodingError;
  }
}
