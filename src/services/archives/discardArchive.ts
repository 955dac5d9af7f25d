import {
  deleteItemBatch,
  deleteRowBatch,
  releaseFreePageBatch,
  truncateWriteAheadLog,
} from '../../database/archiveDeletionRepository';
import {
  deleteArchiveRow,
  markArchiveDeleted,
  markImportEnded,
} from '../../database/archiveRepository';
import type { ErrorCode } from '../../types/errors';
import type { Task } from '../../types/task';
import { repeatBatch } from '../../utils/batches';
import type { ServiceContext } from '../serviceContext';
import { getArchiveDirectory } from './archivePaths';

/** Removes the file and the rows that an import wrote, except the archive's own row. */
export async function deleteArchiveContent(
  context: ServiceContext,
  archiveId: number,
  task: Task,
): Promise<void> {
  const { database } = context;
  await context.fileSystem.deleteDirectory(getArchiveDirectory(context, archiveId));
  await repeatBatch(task, () => deleteItemBatch(database, archiveId));
  for (const table of ['folders', 'staged_entries', 'unrecognized_entries'] as const) {
    await repeatBatch(task, () => deleteRowBatch(database, table, archiveId));
  }
}

/** Shrinks the database file, and drops the copies of deleted rows that its log holds. */
export async function compactDatabase({ database }: ServiceContext, task: Task): Promise<void> {
  await repeatBatch(task, () => releaseFreePageBatch(database));
  truncateWriteAheadLog(database);
}

/** Deletes the file first, because the database cannot be written on a full disk. */
export async function endImport(
  context: ServiceContext,
  archiveId: number,
  errorCode: ErrorCode,
): Promise<void> {
  await context.fileSystem.deleteDirectory(getArchiveDirectory(context, archiveId));
  markImportEnded(context.database, archiveId, errorCode);
}

/** Removes an archive that never became ready, and so has no jobs and no search index. */
export function discardArchive(context: ServiceContext, archiveId: number): Promise<void> {
  markArchiveDeleted(context.database, archiveId);
  return context.tasks.runTask({ kind: 'deletion', archiveId }, async (task) => {
    await deleteArchiveContent(context, archiveId, task);
    deleteArchiveRow(context.database, archiveId);
    await compactDatabase(context, task);
  });
}
