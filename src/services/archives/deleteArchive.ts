import {
  deleteArchiveRow,
  listAllArchives,
  markArchiveDeleted,
} from '../../database/archiveRepository';
import { getErrorCode } from '../../types/errors';
import { deleteAllJobs, detachArchiveJobs } from '../export/deleteJobs';
import { deleteSearchIndex } from '../search/indexing';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { removeArchiveFromSystemSearch } from '../systemSearch/systemSearchSync';
import { deleteAllTemporaryFiles, deleteArchiveTemporaryFiles } from '../temporaryDirectory';
import { getArchiveDirectory } from './archivePaths';
import { compactDatabase, deleteArchiveContent } from './discardArchive';

/** The tasks that use an archive's file or rows. Sharing a finished export needs neither. */
const DEPENDENT_TASK_KINDS = ['import', 'job', 'index', 'read'] as const;

async function cancelDependentTasks({ tasks }: ServiceContext, archiveId: number): Promise<void> {
  await Promise.all(DEPENDENT_TASK_KINDS.map((kind) => tasks.cancelTasks({ kind, archiveId })));
}

/** On a full disk, the database cannot record the deletion until the archive's file is deleted. */
async function hideArchive(context: ServiceContext, archiveId: number): Promise<void> {
  try {
    markArchiveDeleted(context.database, archiveId);
  } catch (error) {
    if (getErrorCode(error) !== 'diskFull') {
      throw error;
    }
    await cancelDependentTasks(context, archiveId);
    await context.fileSystem.deleteDirectory(getArchiveDirectory(context, archiveId));
    markArchiveDeleted(context.database, archiveId);
  }
}

/**
 * Removes the app's copy of an archive and all that was derived from it, except finished exports.
 * The archive leaves every list at once, and an interrupted deletion resumes at the next launch.
 */
export async function deleteArchive(context: ServiceContext, archiveId: number): Promise<void> {
  const { database, store, tasks } = context;
  const label = { kind: 'deletion', archiveId } as const;
  if (tasks.hasTask(label)) {
    return tasks.waitForTasks(label);
  }
  const preparations = Promise.all([
    hideArchive(context, archiveId),
    cancelDependentTasks(context, archiveId),
  ]);
  const deletion = tasks.runTask(label, async (task) => {
    await preparations;
    await deleteArchiveTemporaryFiles(context, archiveId);
    await removeArchiveFromSystemSearch(context, archiveId);
    await detachArchiveJobs(context, archiveId);
    await deleteArchiveContent(context, archiveId, task);
    await deleteSearchIndex(context, archiveId, task);
    deleteArchiveRow(database, archiveId);
    await compactDatabase(context, task);
  });
  notifyChange(store, 'archives');
  try {
    await deletion;
  } finally {
    notifyChange(store, 'archives');
  }
}

/** Removes every archive, export and temporary file. The purchase and the settings stay. */
export async function clearAllData(context: ServiceContext): Promise<void> {
  const { database, store, tasks } = context;
  const archiveIds = listAllArchives(database).map((archive) => archive.id);
  const cancelledKinds = [...DEPENDENT_TASK_KINDS, 'importRequest', 'share'] as const;
  const preparations = Promise.all([
    ...archiveIds.map((archiveId) => hideArchive(context, archiveId)),
    ...cancelledKinds.map((kind) => tasks.cancelTasks({ kind })),
  ]);
  notifyChange(store, 'archives');
  await preparations;
  await deleteAllTemporaryFiles(context);
  await deleteAllJobs(context);
  for (const archiveId of archiveIds) {
    await deleteArchive(context, archiveId);
  }
  await tasks.runTask({ kind: 'deletion' }, (task) => compactDatabase(context, task));
}
