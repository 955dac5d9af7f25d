import type { ServiceContext } from './serviceContext';

let directoryCount = 0;

/** Creates an empty directory for files that are handed to another app. The next launch deletes it. */
export function createTemporaryDirectory({ fileSystem }: ServiceContext): string {
  const path = `${fileSystem.directories.temporary}/${Date.now()}-${directoryCount++}`;
  fileSystem.createDirectory(path);
  return path;
}
