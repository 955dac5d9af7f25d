import type { Task } from '../../types/task';
import { repeatBatch } from '../../utils/batches';

const BATCH_SIZE = 1000;

/** Calls `deleteRows` until it deletes fewer than `limit` rows. Returns the total. */
export async function deleteInBatches(
  task: Task,
  deleteRows: (limit: number) => number,
): Promise<number> {
  let totalCount = 0;
  await repeatBatch(task, () => {
    const deletedCount = deleteRows(BATCH_SIZE);
    totalCount += deletedCount;
    return deletedCount === BATCH_SIZE;
  });
  return totalCount;
}
