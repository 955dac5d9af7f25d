import { listJobs, updateRestartHistory } from '../../database/jobRepository';
import type { ServiceContext } from '../serviceContext';
import { recordAppActivity } from './appActivity';
import { requestCheckpoints } from './executeJob';
import { listRecentJobs } from './jobQueries';
import { resumeJob } from './startJob';

/** Subscribes to the app's moves to and from the background. Returns the unsubscribe function. */
export type BackgroundSubscriber = (listener: (isInBackground: boolean) => void) => () => void;

const PROTECTED_TASKS = [{ kind: 'job' }, { kind: 'import' }] as const;

/**
 * Work that the system suspends continues automatically when the app returns. A job that failed in the
 * meantime, as it can while the device is locked, is resumed once.
 */
export function startBackgroundHandling(
  context: ServiceContext,
  addBackgroundListener: BackgroundSubscriber,
): () => void {
  let backgroundJobIds: number[] = [];
  return addBackgroundListener((isInBackground) => {
    recordAppActivity(context, isInBackground);
    if (isInBackground) {
      requestBackgroundTime(context);
      requestCheckpoints();
      backgroundJobIds = listActiveJobIds(context);
      // A failed write must not reach the system's callback; the job reports a full disk itself.
      void Promise.allSettled(backgroundJobIds.map((id) => resetRestartHistory(context, id)));
    } else {
      void Promise.allSettled(backgroundJobIds.splice(0).map((id) => resumeIfFailed(context, id)));
    }
  });
}

function requestBackgroundTime({ tasks, backgroundTime }: ServiceContext): void {
  if (PROTECTED_TASKS.some((filter) => tasks.hasTask(filter))) {
    const endRequest = backgroundTime.beginRequest();
    void Promise.all(PROTECTED_TASKS.map((filter) => tasks.waitForTasks(filter))).then(endRequest);
  }
}

function listActiveJobIds({ database, tasks }: ServiceContext): number[] {
  return listJobs(database)
    .map((job) => job.id)
    .filter((jobId) => tasks.hasTask({ kind: 'job', jobId }));
}

/** The system can kill a suspended app at any time, so that is no crash of the current item. */
async function resetRestartHistory(context: ServiceContext, jobId: number): Promise<void> {
  updateRestartHistory(context.database, jobId, { restartCount: 0, interruptedItemId: null });
}

async function resumeIfFailed(context: ServiceContext, jobId: number): Promise<void> {
  if (listRecentJobs(context).some((job) => job.id === jobId && job.state === 'failed')) {
    resumeJob(context, jobId);
  }
}
