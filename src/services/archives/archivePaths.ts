import type { ServiceContext } from '../serviceContext';

/** Below the data directory. It holds one directory per archive, named by the archive's ID. */
const ARCHIVES_DIRECTORY = 'archives';

/** `source` is the file that the user picked; `extracted` holds the data of its entries. */
type ArchiveFileRole = 'source' | 'extracted';

export function getStoragePath(archiveId: number, role: ArchiveFileRole): string {
  return `${ARCHIVES_DIRECTORY}/${archiveId}/${role}`;
}

export function resolveStoragePath(context: ServiceContext, storagePath: string): string {
  return `${context.fileSystem.directories.data}/${storagePath}`;
}

export function getArchivesDirectory(context: ServiceContext): string {
  return resolveStoragePath(context, ARCHIVES_DIRECTORY);
}

export function getArchiveDirectory(context: ServiceContext, archiveId: number): string {
  return `${getArchivesDirectory(context)}/${archiveId}`;
}
