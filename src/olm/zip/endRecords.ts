import type { ByteRange } from '../../types/fileSystem';
import {
  createView,
  getUint64,
  readExactly,
  readView,
  UINT32_RANGE,
  type ZipSource,
} from './zipStructure';

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const LOCATOR_SIGNATURE = 0x07064b50;
const LOCATOR_LENGTH = 20;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_END_LENGTH = 56;

/** Returns the offset of the classic end record, whose comment ends the source. */
function findClassicEnd(source: ZipSource): number | null {
  const tailLength = Math.min(source.size, END_LENGTH + MAX_COMMENT_LENGTH);
  const tailOffset = source.size - tailLength;
  const tail = createView(readExactly(source, tailOffset, tailLength));
  for (let index = tailLength - END_LENGTH; index >= 0; index -= 1) {
    if (
      tail.getUint32(index, true) === END_SIGNATURE &&
      index + END_LENGTH + tail.getUint16(index + 20, true) === tailLength
    ) {
      return tailOffset + index;
    }
  }
  return null;
}

function readClassicDirectory(source: ZipSource, endOffset: number): ByteRange | null {
  const end = createView(readExactly(source, endOffset, END_LENGTH));
  const length = end.getUint32(12, true);
  const offset = endOffset - length;
  // macOS Archive Utility states the offset modulo 4 GiB. Any other disagreement means damage, or
  // that a truncated source ends with an attached ZIP file, whose end record this is.
  return offset >= 0 && offset % UINT32_RANGE === end.getUint32(16, true)
    ? { offset, length }
    : null;
}

function readZip64Directory(source: ZipSource, locator: DataView): ByteRange | null {
  const endOffset = getUint64(locator, 8);
  const end = readView(source, endOffset, ZIP64_END_LENGTH);
  if (end?.getUint32(0, true) !== ZIP64_END_SIGNATURE) {
    return null;
  }
  const directory = { offset: getUint64(end, 48), length: getUint64(end, 40) };
  return directory.offset + directory.length === endOffset ? directory : null;
}

/**
 * Returns the range of the central directory, or null when the end records are missing or damaged.
 * Disk numbers are ignored, because Outlook fills them with 0xFF.
 */
export function findCentralDirectory(source: ZipSource): ByteRange | null {
  const endOffset = findClassicEnd(source);
  if (endOffset === null) {
    return null;
  }
  const locator = readView(source, endOffset - LOCATOR_LENGTH, LOCATOR_LENGTH);
  return locator?.getUint32(0, true) === LOCATOR_SIGNATURE
    ? readZip64Directory(source, locator)
    : readClassicDirectory(source, endOffset);
}
