import { insertArchive, markArchiveReady } from '../../database/archiveRepository';
import { AppError, getErrorCode } from '../../types/errors';
import type { Archive } from '../../types/model';
import type { SourceFile } from '../../types/platform';
import { getArchive } from '../archives/archiveQueries';
import { discardArchive, endImport } from '../archives/discardArchive';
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
  await endImport(context, archiveId, getErrorCode(cause));
  await discardArchive(context, archiveId);
}

async function importWithProgress(context: ServiceContext, source: SourceFile): Promise<Archive> {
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
 * a temporary copy either way, and only reads any other source. Imports run one at a time, in the
 * order of the calls. A repeated call for a file that is queued or being imported is refused.
 */
export async function importArchive(context: ServiceContext, source: SourceFile): Promise<Archive> {
  const { fileSystem, tasks } = context;
  const sourceLocation = source.access === 'uri' ? source.uri : source.path;
  const label = { kind: 'importRequest', sourceLocation } as const;
  if (tasks.hasTask(label)) {
    throw new AppError('importInProgress', 'An earlier import request has the same source');
  }
  const earlierRequests = tasks.waitForTasks({ kind: 'importRequest' });
  return tasks.runTask(label, async (task) => {
    try {
      await earlierRequests;
      await task.yieldIfDue();
      return await importWithProgress(context, source);
    } catch (error) {
      if (source.access === 'temporaryCopy') {
        fileSystem.deleteFile(source.path);
      }
      if (getErrorCode(error) === 'fileNotFound') {
        throw new AppError('sourceMissing', 'The source file does not exist', { cause: error });
      }
      throw error;
    }
  });
}

/** Resolves when the running import has stopped. Its own promise rejects with `cancelled`. */
export function cancelImport(context: ServiceContext): Promise<void> {
  return context.tasks.cancelTasks({ kind: 'import' });
}
