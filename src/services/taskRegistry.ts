import { AppError } from '../types/errors';
import type { Task } from '../types/task';

/** The longest that work blocks the JS thread before it yields. */
const TIME_BUDGET_MS = 12;

interface TaskLabel {
  /** An `importRequest` includes the wait for earlier imports; an `import` is the running one. */
  kind:
    'importRequest' | 'import' | 'job' | 'index' | 'systemSearch' | 'deletion' | 'share' | 'read';
  archiveId?: number;
  jobId?: number;
  /** The path or URI of the file to import. */
  sourceLocation?: string;
}

interface RunningTask {
  label: TaskLabel;
  cancel(): void;
  settled: Promise<unknown>;
}

/** Tracks long-running work, so that it can be found, cancelled and awaited. */
export class TaskRegistry {
  private readonly runningTasks = new Set<RunningTask>();

  /** Registers `work` synchronously and starts it in a microtask. */
  runTask<Result>(label: TaskLabel, work: (task: Task) => Promise<Result>): Promise<Result> {
    let isCancelled = false;
    let deadline = Date.now() + TIME_BUDGET_MS;
    const task: Task = {
      async yieldIfDue() {
        if (Date.now() >= deadline) {
          await new Promise((resolve) => setTimeout(resolve, 0));
          deadline = Date.now() + TIME_BUDGET_MS;
        }
        if (isCancelled) {
          throw new AppError('cancelled', `The ${label.kind} task was cancelled`);
        }
      },
    };
    const result = Promise.resolve(task)
      .then(work)
      .finally(() => this.runningTasks.delete(runningTask));
    const runningTask: RunningTask = {
      label,
      cancel: () => {
        isCancelled = true;
      },
      settled: Promise.allSettled([result]),
    };
    this.runningTasks.add(runningTask);
    return result;
  }

  hasTask(filter: Partial<TaskLabel>): boolean {
    return this.findTasks(filter).length > 0;
  }

  /** Resolves when every matching task has stopped. An empty `filter` matches all tasks. */
  async cancelTasks(filter: Partial<TaskLabel>): Promise<void> {
    this.findTasks(filter).forEach((task) => task.cancel());
    await this.waitForTasks(filter);
  }

  /** Resolves when the tasks that match now have stopped, whether or not they failed. */
  async waitForTasks(filter: Partial<TaskLabel>): Promise<void> {
    await Promise.all(this.findTasks(filter).map((task) => task.settled));
  }

  private findTasks(filter: Partial<TaskLabel>): RunningTask[] {
    const keys = Object.keys(filter) as (keyof TaskLabel)[];
    return [...this.runningTasks].filter(({ label }) =>
      keys.every((key) => label[key] === filter[key]),
    );
  }
}
