import {
  bufferMessageIds,
  deleteMessageIds,
  storeBufferedMessageIds,
} from '../../database/jobMessageIdRepository';
import type { Database } from '../../types/database';
import type { JobFolder } from '../../types/job';
import type { Task } from '../../types/task';
import { deleteInBatches, repeatBatch } from '../../utils/batches';

const PAGE_SIZE = 500;

/** About 2 MB of Message-IDs. */
const BUFFERED_PAGE_COUNT = 40;

/** Counts the folder's mails that repeat a Message-ID, in the database so that memory use is constant. */
export async function countRepeatedMessageIds(
  database: Database,
  task: Task,
  jobId: number,
  folder: JobFolder,
): Promise<number> {
  let lastItemId: number | null = 0;
  for (let pageNumber = 1; lastItemId !== null; pageNumber++) {
    lastItemId = bufferMessageIds(database, jobId, folder.folderId, lastItemId, PAGE_SIZE);
    if (lastItemId === null || pageNumber % BUFFERED_PAGE_COUNT === 0) {
      await repeatBatch(task, () => storeBufferedMessageIds(database, jobId, PAGE_SIZE) > 0);
    }
    await task.yieldIfDue();
  }
  const distinctCount = await deleteInBatches(task, (limit) =>
    deleteMessageIds(database, jobId, limit),
  );
  return folder.selectedCount - distinctCount;
}
