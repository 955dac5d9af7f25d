import type { ByteCodecs } from '../../types/byteCodecs';
import { AppError } from '../../types/errors';
import type { FileHandle } from '../../types/fileSystem';
import type { Timestamp } from '../../types/time';
import type { ZipEntry } from '../../types/zipEntry';

// The structures are those of PKWARE's APPNOTE.TXT, sections 4.3 to 4.5.

export interface ZipSource {
  file: Pick<FileHandle, 'readBytes'>;
  size: number;
  codecs: ByteCodecs;
}

export interface ZipHeader extends ZipEntry {
  isEncrypted: boolean;
}

export const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;

/** A 32-bit field with this value is in the Zip64 extra field instead. */
export const ZIP64_MARKER = 0xffffffff;
export const UINT32_RANGE = 2 ** 32;

const ZIP64_EXTRA_ID = 0x0001;
const FLAG_ENCRYPTED = 0x0001;

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns null unless all `length` bytes at `offset` are inside the source. */
export function readView(source: ZipSource, offset: number, length: number): DataView | null {
  if (offset < 0 || offset + length > source.size) {
    return null;
  }
  return createView(readExactly(source, offset, length));
}

/** Reads a range that was inside the source when it was opened. */
export function readExactly(source: ZipSource, offset: number, length: number): Uint8Array {
  const bytes = source.file.readBytes(offset, length);
  if (bytes.length < length) {
    throw new AppError('sourceMissing', `The source now ends before offset ${offset + length}`);
  }
  return bytes;
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * UINT32_RANGE;
}

/** Converts an MS-DOS date and time. It has no zone, and is read as UTC. */
function convertDosTime(date: number, time: number): Timestamp {
  const [year, month, day] = [1980 + (date >> 9), (date >> 5) & 0xf, date & 0x1f];
  return Date.UTC(year, month - 1, day, time >> 11, (time >> 5) & 0x3f, (time & 0x1f) * 2);
}

/** Replaces the fields of `entry` that hold the Zip64 marker with their 64-bit values. */
function applyZip64Extra(entry: ZipEntry, view: DataView, start: number, end: number): void {
  let offset = start;
  while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[field] === ZIP64_MARKER && offset + 8 <= end) {
      entry[field] = getUint64(view, offset);
      offset += 8;
    }
  }
}

/**
 * Parses the fields that local and central headers share. In `view`, `flagsOffset` is the position
 * of the general purpose flags and `nameOffset` that of the name, which the extra field follows.
 */
export function parseHeader(
  codecs: ByteCodecs,
  view: DataView,
  layout: { flagsOffset: number; nameOffset: number; headerOffset: number },
): ZipHeader {
  const { flagsOffset, nameOffset, headerOffset } = layout;
  const nameLength = view.getUint16(flagsOffset + 20, true);
  const extraLength = view.getUint16(flagsOffset + 22, true);
  const entry: ZipHeader = {
    name: codecs.decodeUtf8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength)),
    method: view.getUint16(flagsOffset + 2, true),
    modifiedAt: convertDosTime(
      view.getUint16(flagsOffset + 6, true),
      view.getUint16(flagsOffset + 4, true),
    ),
    crc: view.getUint32(flagsOffset + 8, true),
    compressedSize: view.getUint32(flagsOffset + 12, true),
    size: view.getUint32(flagsOffset + 16, true),
    headerOffset,
    isEncrypted: (view.getUint16(flagsOffset, true) & FLAG_ENCRYPTED) !== 0,
  };
  const extraOffset = nameOffset + nameLength;
  applyZip64Extra(entry, view, extraOffset, extraOffset + extraLength);
  return entry;
}

/** Returns the reason why an entry's data cannot be decoded, if there is one. */
export function findDecodingError({
  isEncrypted,
  method,
  headerOffset,
}: ZipHeader): AppError | null {
  if (isEncrypted) {
    return new AppError('encryptedZip', `The entry at headerOffset ${headerOffset} is encrypted`);
  }
  if (method !== METHOD_STORED && method !== METHOD_DEFLATE) {
    return new AppError('unsupportedCompression', `An entry has the method ${method}`);
  }
  return null;
}
