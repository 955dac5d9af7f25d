import type { Task } from '../types/task';

const DELETION_BATCH_SIZE = 1000;

/** Calls `runBatch` until it returns false, and lets the UI run between the calls. */
export async function repeatBatch(task: Task, runBatch: () => boolean): Promise<void> {
  while (runBatch()) {
    await task.yieldIfDue();
  }
}

/** Calls `deleteRows` until it deletes fewer than `limit` rows. Returns the total. */
export async function deleteInBatches(
  task: Task,
  deleteRows: (limit: number) => number,
): Promise<number> {
  let totalCount = 0;
  await repeatBatch(task, () => {
    const deletedCount = deleteRows(DELETION_BATCH_SIZE);
    totalCount += deletedCount;
    return deletedCount === DELETION_BATCH_SIZE;
  });
  return totalCount;
}
