import type { FileSystem } from '../../types/fileSystem';
import type { Task } from '../../types/task';

export interface OutputFileInfo {
  /** Relative to the walked directory. */
  relativePath: string;
  size: number;
}

/** Yields the files below `directory` in a stable order, without hidden ones such as `.DS_Store`. */
export async function* walkFiles(
  fileSystem: FileSystem,
  directory: string,
  task: Task,
  prefix: string = '',
): AsyncGenerator<OutputFileInfo> {
  const names = await fileSystem.listDirectory(directory);
  for (const name of names.filter((name) => !name.startsWith('.')).sort()) {
    await task.yieldIfDue();
    const info = fileSystem.getInfo(`${directory}/${name}`);
    if (info?.isDirectory) {
      yield* walkFiles(fileSystem, `${directory}/${name}`, task, `${prefix}${name}/`);
    } else if (info) {
      yield { relativePath: prefix + name, size: info.size };
    }
  }
}
