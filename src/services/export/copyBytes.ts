import type { OutputFile } from '../../types/exporter';
import type { FileSystem } from '../../types/fileSystem';
import type { Task } from '../../types/task';

const CHUNK_BYTES = 1024 * 1024;

/** Appends the first `length` bytes of the file at `sourcePath` to `destination`. */
export async function copyBytes(
  fileSystem: FileSystem,
  sourcePath: string,
  length: number,
  destination: OutputFile,
  task: Task,
): Promise<void> {
  const source = fileSystem.openFile(sourcePath, 'read');
  try {
    for (let offset = 0; offset < length; offset += CHUNK_BYTES) {
      destination.writeBytes(source.readBytes(offset, Math.min(CHUNK_BYTES, length - offset)));
      await task.yieldIfDue();
    }
  } finally {
    source.close();
  }
}
