import { parseHeader, readView, type ZipHeader, type ZipSource } from './zipStructure';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const HEADER_LENGTH = 30;
const FLAGS_OFFSET = 6;
const FLAG_DATA_DESCRIPTOR = 0x0008;

export interface LocalHeader {
  entry: ZipHeader;
  dataOffset: number;
  /** True when the CRC-32 and sizes of `entry` are unset, and follow the data instead. */
  hasDescriptor: boolean;
}

/** Returns the offset of the data after the local header, or null when no header is there. */
export function findDataOffset(source: ZipSource, headerOffset: number): number | null {
  const header = readView(source, headerOffset, HEADER_LENGTH);
  if (header?.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    return null;
  }
  return headerOffset + HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
}

/** Returns null when no complete header is at `headerOffset`. */
export function readLocalHeader(source: ZipSource, headerOffset: number): LocalHeader | null {
  const dataOffset = findDataOffset(source, headerOffset);
  const view = dataOffset && readView(source, headerOffset, dataOffset - headerOffset);
  if (!view) {
    return null;
  }
  const layout = { flagsOffset: FLAGS_OFFSET, nameOffset: HEADER_LENGTH, headerOffset };
  return {
    entry: parseHeader(source.codecs, view, layout),
    dataOffset,
    hasDescriptor: (view.getUint16(FLAGS_OFFSET, true) & FLAG_DATA_DESCRIPTOR) !== 0,
  };
}
