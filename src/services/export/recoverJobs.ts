import { insertCrashedItem } from '../../database/jobItemRepository';
import {
  getRestartHistory,
  listJobs,
  markJobDeleted,
  markJobStopped,
  updateRestartHistory,
} from '../../database/jobRepository';
import { AppError } from '../../types/errors';
import type { Job } from '../../types/job';
import { readItemMarker } from '../itemMarker';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { purgeDeletedJobs } from './deleteJobs';
import { deleteWorkList } from './jobCleanup';
import { getJobOutputPath } from './jobOutput';
import { getItemMarkerPath } from './stagedOutput';
import { resumeJob } from './startJob';

/** A job that keeps killing the app without progress must not start at every launch. */
export const MAX_RESTART_COUNT = 4;

/** Resumes the jobs that were running when the app was killed, and finishes interrupted cleanup. */
export function recoverJobs(context: ServiceContext): void {
  const jobs = listJobs(context.database);
  for (const job of jobs) {
    if (job.state === 'queued') {
      markJobDeleted(context.database, job.id);
    } else if (job.state === 'running') {
      restartJob(context, job);
    }
  }
  notifyChange(context.store, 'jobs');

  // Neither delays the launch, and the next launch repeats one that fails.
  void Promise.allSettled([
    purgeDeletedJobs(context),
    context.tasks.runTask({ kind: 'deletion' }, async (task) => {
      for (const job of jobs.filter(({ state }) => state === 'done')) {
        await deleteWorkList(context, task, job.id);
        await task.yieldIfDue();
      }
    }),
  ]);
}

function restartJob(context: ServiceContext, job: Job): void {
  try {
    recordInterruption(context, job);
    resumeJob(context, job.id);
  } catch (error) {
    markJobStopped(context.database, job.id, error);
  }
}

/** Skips an item that was in progress at two consecutive kills. */
function recordInterruption(context: ServiceContext, job: Job): void {
  const { database } = context;
  const history = getRestartHistory(database, job.id);
  const markerPath = getItemMarkerPath(getJobOutputPath(context, job));
  const itemId = readItemMarker(context.fileSystem, markerPath);
  if (itemId !== null && itemId === history.interruptedItemId) {
    insertCrashedItem(database, job.id, itemId);
    updateRestartHistory(database, job.id, { restartCount: 0, interruptedItemId: null });
  } else if (history.restartCount < MAX_RESTART_COUNT) {
    const restartCount = history.restartCount + 1;
    updateRestartHistory(database, job.id, { restartCount, interruptedItemId: itemId });
  } else {
    throw new AppError(
      'unexpected',
      `jobId ${job.id} reached MAX_RESTART_COUNT without a checkpoint`,
    );
  }
}
