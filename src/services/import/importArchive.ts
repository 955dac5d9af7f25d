import { insertArchive, markArchiveReady, markImportEnded } from '../../database/archiveRepository';
import { AppError, getErrorCode } from '../../types/errors';
import type { Archive } from '../../types/model';
import type { SourceFile } from '../../types/platform';
import { getArchiveDirectory } from '../archives/archivePaths';
import { getArchive } from '../archives/archiveQueries';
import { discardArchive } from '../archives/discardArchive';
import { normalizeArchiveName } from '../archives/renameArchive';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { checkSource } from './importSource';
import { unpackSource } from './unpackSource';

function getDisplayName(fileName: string): string {
  return normalizeArchiveName(fileName.replace(/(\.olm)?(\.zip)?$/i, '')) || 'Archive';
}

async function createArchive(context: ServiceContext, source: SourceFile): Promise<Archive> {
  const { database } = context;
  checkSource(context, source);
  const archiveId = insertArchive(database, {
    displayName: getDisplayName(source.name),
    sourceSize: source.size,
    importedAt: Date.now(),
  });
  try {
    return await context.tasks.runTask({ kind: 'import', archiveId }, async (task) => {
      const { storagePath, scanResult } = await unpackSource(context, source, archiveId, task);
      await task.yieldIfDue();
      markArchiveReady(database, archiveId, storagePath, scanResult);
      return getArchive(context, archiveId);
    });
  } catch (error) {
    // The user is told the cause. What this cleanup leaves behind goes at the next launch.
    await Promise.allSettled([discardImport(context, archiveId, error)]);
    throw error;
  }
}

async function discardImport(
  context: ServiceContext,
  archiveId: number,
  cause: unknown,
): Promise<void> {
  // The file goes first: on a full disk, the database cannot record anything until it has gone.
  await context.fileSystem.deleteDirectory(getArchiveDirectory(context, archiveId));
  markImportEnded(context.database, archiveId, getErrorCode(cause));
  await discardArchive(context, archiveId);
}

async function importExclusively(context: ServiceContext, source: SourceFile): Promise<Archive> {
  if (context.store.getState().importProgress !== null) {
    throw new AppError('importInProgress', 'importProgress is not null');
  }
  context.store.setState({
    importProgress: {
      fileName: source.name,
      processedBytes: 0,
      totalBytes: source.size,
      remainingMs: null,
      counts: { mail: 0, event: 0, contact: 0, note: 0 },
    },
  });
  try {
    return await createArchive(context, source);
  } finally {
    context.store.setState({ importProgress: null });
    notifyChange(context.store, 'archives');
  }
}

/**
 * Adds `source` as a ready archive, or rejects and leaves no archive and no file behind. It consumes
 * a temporary copy either way, and only reads any other source. One import runs at a time.
 */
export async function importArchive(context: ServiceContext, source: SourceFile): Promise<Archive> {
  try {
    return await importExclusively(context, source);
  } catch (error) {
    if (source.access === 'temporaryCopy') {
      context.fileSystem.deleteFile(source.path);
    }
    if (getErrorCode(error) === 'fileNotFound') {
      throw new AppError('sourceMissing', 'The source file does not exist', { cause: error });
    }
    throw error;
  }
}

/** Resolves when the running import has stopped. Its own promise rejects with `cancelled`. */
export function cancelImport(context: ServiceContext): Promise<void> {
  return context.tasks.cancelTasks({ kind: 'import' });
}
