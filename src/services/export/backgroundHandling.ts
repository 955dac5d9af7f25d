import type { ServiceContext } from '../serviceContext';
import { requestCheckpoints } from './executeJob';

/**
 * When the app goes to the background, stores a checkpoint and asks for time until the running jobs
 * and imports end. Work that the system suspends goes on when the app returns.
 */
export function startBackgroundHandling(
  context: ServiceContext,
  addBackgroundListener: (listener: () => void) => () => void,
): () => void {
  const { tasks, backgroundTime } = context;
  return addBackgroundListener(() => {
    const filters = [{ kind: 'job' }, { kind: 'import' }] as const;
    if (filters.some((filter) => tasks.hasTask(filter))) {
      const endRequest = backgroundTime.beginRequest();
      requestCheckpoints();
      void Promise.all(filters.map((filter) => tasks.waitForTasks(filter))).then(endRequest);
    }
  });
}
