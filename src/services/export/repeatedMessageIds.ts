import { deleteMessageIds, insertMessageIds } from '../../database/jobMessageIdRepository';
import type { Database } from '../../types/database';
import type { JobFolder } from '../../types/job';
import type { Task } from '../../types/task';
import { deleteInBatches } from './deleteInBatches';

const PAGE_SIZE = 200;

/** Counts the folder's mails that repeat a Message-ID, in the database so that memory stays flat. */
export async function countRepeatedMessageIds(
  database: Database,
  task: Task,
  jobId: number,
  folder: JobFolder,
): Promise<number> {
  let lastItemId: number | null = 0;
  while (lastItemId !== null) {
    lastItemId = insertMessageIds(database, jobId, folder.folderId, lastItemId, PAGE_SIZE);
    await task.yieldIfDue();
  }
  const distinctCount = await deleteInBatches(task, (limit) =>
    deleteMessageIds(database, jobId, limit),
  );
  return folder.selectedCount - distinctCount;
}
