import type { ServiceContext } from './serviceContext';

let directoryCount = 0;

function getArchiveTemporaryDirectory({ fileSystem }: ServiceContext, archiveId: number): string {
  return `${fileSystem.directories.temporary}/archive-${archiveId}`;
}

/**
 * Creates an empty directory for files that are passed to another app. It lasts until the next
 * launch, or until the archive that the files come from is deleted.
 */
export function createTemporaryDirectory(context: ServiceContext, archiveId: number): string {
  const path = `${getArchiveTemporaryDirectory(context, archiveId)}/${Date.now()}-${directoryCount++}`;
  context.fileSystem.createDirectory(path);
  return path;
}

export function deleteArchiveTemporaryFiles(
  context: ServiceContext,
  archiveId: number,
): Promise<void> {
  return context.fileSystem.deleteDirectory(getArchiveTemporaryDirectory(context, archiveId));
}

export async function deleteAllTemporaryFiles({ fileSystem }: ServiceContext): Promise<void> {
  await fileSystem.deleteDirectory(fileSystem.directories.temporary);
  fileSystem.createDirectory(fileSystem.directories.temporary);
}
