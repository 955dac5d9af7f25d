import type { OutputFile } from '../../types/exporter';
import type { FileSystem } from '../../types/fileSystem';
import type { Task } from '../../types/task';
import { readFileChunks } from '../../utils/fileChunks';

const CHUNK_BYTES = 1024 * 1024;

/** Appends the first `length` bytes of the file at `sourcePath` to `destination`. */
export async function copyBytes(
  fileSystem: FileSystem,
  sourcePath: string,
  length: number,
  destination: OutputFile,
  task: Task,
): Promise<void> {
  for (const bytes of readFileChunks(fileSystem, sourcePath, length, CHUNK_BYTES)) {
    destination.writeBytes(bytes);
    await task.yieldIfDue();
  }
}
