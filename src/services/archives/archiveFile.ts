import { AppError } from '../../types/errors';
import type { ByteRange, FileHandle } from '../../types/fileSystem';

type ReadableFile = Pick<FileHandle, 'readBytes'>;

/** Reads a range that the import recorded, which the archive file must therefore hold. */
export function readRange(file: ReadableFile, { offset, length }: ByteRange): Uint8Array {
  const bytes = file.readBytes(offset, length);
  if (bytes.length < length) {
    throw new AppError('ioError', `The archive file ends before offset ${offset + length}`);
  }
  return bytes;
}

export function* readRangeChunks(
  file: ReadableFile,
  range: ByteRange,
  chunkLength: number,
): Iterable<Uint8Array> {
  for (let start = 0; start < range.length; start += chunkLength) {
    const length = Math.min(chunkLength, range.length - start);
    yield readRange(file, { offset: range.offset + start, length });
  }
}
