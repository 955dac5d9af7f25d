import * as archiveRepository from '../../database/archiveRepository';
import * as folderRepository from '../../database/folderRepository';
import { AppError } from '../../types/errors';
import type { Archive, ArchiveOverview, Folder } from '../../types/model';
import type { ServiceContext } from '../serviceContext';

function throwArchiveNotFound(archiveId: number): never {
  throw new AppError('archiveNotFound', `No ready archive has archiveId ${archiveId}`);
}

/** Returns the ready archives, newest first. */
export function listArchives(context: ServiceContext): Archive[] {
  return archiveRepository.listArchives(context.database);
}

/** Returns the imports that ended because the app was killed. They hold no data. */
export function listInterruptedImports(context: ServiceContext): Archive[] {
  return archiveRepository.listInterruptedArchives(context.database);
}

export function getArchive(context: ServiceContext, archiveId: number): Archive {
  return (
    archiveRepository.getArchive(context.database, archiveId) ?? throwArchiveNotFound(archiveId)
  );
}

export function getArchiveOverview(context: ServiceContext, archiveId: number): ArchiveOverview {
  return (
    archiveRepository.getArchiveOverview(context.database, archiveId) ??
    throwArchiveNotFound(archiveId)
  );
}

export function listFolders(context: ServiceContext, archiveId: number): Folder[] {
  return folderRepository.listFolders(context.database, archiveId);
}
