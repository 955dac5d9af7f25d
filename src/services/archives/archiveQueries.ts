import * as archiveRepository from '../../database/archiveRepository';
import * as folderRepository from '../../database/folderRepository';
import { AppError } from '../../types/errors';
import type { Archive, ArchiveOverview, Folder } from '../../types/model';
import type { ServiceContext } from '../serviceContext';

/** Returns the ready archives, newest first. */
export function listArchives(context: ServiceContext): Archive[] {
  return archiveRepository.listArchives(context.database);
}

/** Returns the imports that ended because the app was killed. They hold no data. */
export function listInterruptedImports(context: ServiceContext): Archive[] {
  return archiveRepository.listInterruptedArchives(context.database);
}

export function getArchive(context: ServiceContext, archiveId: number): Archive {
  const archive = archiveRepository.getArchive(context.database, archiveId);
  if (!archive) {
    throw new AppError('archiveNotFound', `No ready archive has archiveId ${archiveId}`);
  }
  return archive;
}

export function listFolders(context: ServiceContext, archiveId: number): Folder[] {
  return folderRepository.listFolders(context.database, archiveId);
}

export interface ArchiveDetails {
  archive: Archive;
  overview: ArchiveOverview;
  folders: Folder[];
}

/** Returns null for an archive that has been deleted. */
export function findArchiveDetails(
  context: ServiceContext,
  archiveId: number,
): ArchiveDetails | null {
  const archive = archiveRepository.getArchive(context.database, archiveId);
  const overview = archiveRepository.getArchiveOverview(context.database, archiveId);
  return archive && overview && { archive, overview, folders: listFolders(context, archiveId) };
}
