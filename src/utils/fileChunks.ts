import type { FileSystem } from '../types/fileSystem';

/** Yields the first `length` bytes of the file at `path`, and closes it when the iteration ends. */
export function* readFileChunks(
  fileSystem: FileSystem,
  path: string,
  length: number,
  chunkLength: number,
): Iterable<Uint8Array> {
  const file = fileSystem.openFile(path, 'read');
  try {
    for (let offset = 0; offset < length; offset += chunkLength) {
      yield file.readBytes(offset, Math.min(chunkLength, length - offset));
    }
  } finally {
    file.close();
  }
}
