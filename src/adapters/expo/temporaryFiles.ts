import type { FileSystem } from '../../types/fileSystem';

let fileCount = 0;

/**
 * Moves a file that the system created for the app into the temporary directory, where the next
 * launch removes it even if this process is killed. Returns its new path.
 */
export function moveToTemporaryDirectory(fileSystem: FileSystem, path: string): string {
  const temporaryPath = `${fileSystem.directories.temporary}/system-${Date.now()}-${fileCount++}`;
  fileSystem.createDirectory(fileSystem.directories.temporary);
  fileSystem.movePath(path, temporaryPath);
  return temporaryPath;
}
