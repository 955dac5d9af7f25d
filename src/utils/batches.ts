import type { Task } from '../types/task';

/** Calls `runBatch` until it returns false, and lets the UI run between the calls. */
export async function repeatBatch(task: Task, runBatch: () => boolean): Promise<void> {
  while (runBatch()) {
    await task.yieldIfDue();
  }
}
