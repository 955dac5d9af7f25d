import {
  deleteArchiveRow,
  listAllArchives,
  markArchiveDeleted,
} from '../../database/archiveRepository';
import { deleteAllJobs, detachArchiveJobs } from '../export/deleteJobs';
import { deleteSearchIndex } from '../search/indexing';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { removeArchiveFromSystemSearch } from '../systemSearch/systemSearchSync';
import { compactDatabase, deleteArchiveContent } from './discardArchive';

/** The tasks that use an archive's file or rows. Sharing a finished export needs neither. */
const DEPENDENT_TASK_KINDS = ['import', 'job', 'index', 'read'] as const;

/**
 * Removes the app's copy of an archive and all that was derived from it, except finished exports.
 * The archive leaves every list at once, and a deletion that is cut short goes on at the next launch.
 */
export async function deleteArchive(context: ServiceContext, archiveId: number): Promise<void> {
  const { database, store, tasks } = context;
  const label = { kind: 'deletion', archiveId } as const;
  if (tasks.hasTask(label)) {
    return tasks.waitForTasks(label);
  }
  markArchiveDeleted(database, archiveId);
  const cancellations = DEPENDENT_TASK_KINDS.map((kind) => tasks.cancelTasks({ kind, archiveId }));
  const deletion = tasks.runTask(label, async (task) => {
    await Promise.all(cancellations);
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
  const { database, fileSystem, store, tasks } = context;
  const archiveIds = listAllArchives(database).map((archive) => archive.id);
  archiveIds.forEach((archiveId) => markArchiveDeleted(database, archiveId));
  const cancellations = [...DEPENDENT_TASK_KINDS, 'share' as const].map((kind) =>
    tasks.cancelTasks({ kind }),
  );
  notifyChange(store, 'archives');
  await Promise.all(cancellations);
  await deleteAllJobs(context);
  for (const archiveId of archiveIds) {
    await deleteArchive(context, archiveId);
  }
  await fileSystem.deleteDirectory(fileSystem.directories.temporary);
  fileSystem.createDirectory(fileSystem.directories.temporary);
  await tasks.runTask({ kind: 'deletion' }, (task) => compactDatabase(context, task));
}
