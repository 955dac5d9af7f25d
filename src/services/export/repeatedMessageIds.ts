import { deleteMessageIds, insertMessageIds, START_CURSOR } from '../../database/jobItemRepository';
import type { Database } from '../../types/database';
import type { ItemCursor, JobFolder } from '../../types/job';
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
  let cursor: ItemCursor | null = START_CURSOR;
  while (cursor) {
    cursor = insertMessageIds(database, jobId, folder.folderId, cursor, PAGE_SIZE);
    await task.yieldIfDue();
  }
  const distinctCount = await deleteInBatches(task, (limit) =>
    deleteMessageIds(database, jobId, limit),
  );
  return folder.selectedCount - distinctCount;
}
