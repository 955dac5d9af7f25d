import {
  listDeletedJobs,
  listJobs,
  markJobArchiveDeleted,
  markJobDeleted,
} from '../../database/jobRepository';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { deleteUnfinishedFiles, deleteWorkList, purgeJob } from './jobCleanup';

/** Deletes the job, and its files if they are kept in the app. */
export async function deleteJob(context: ServiceContext, jobId: number): Promise<void> {
  await context.tasks.cancelTasks({ jobId });
  markJobDeleted(context.database, jobId);
  notifyChange(context.store, 'jobs');
  await purgeDeletedJobs(context);
}

export async function deleteAllJobs(context: ServiceContext): Promise<void> {
  await context.tasks.cancelTasks({ kind: 'job' });
  await context.tasks.cancelTasks({ kind: 'share' });
  listJobs(context.database).forEach((job) => markJobDeleted(context.database, job.id));
  notifyChange(context.store, 'jobs');
  await purgeDeletedJobs(context);
}

export function purgeDeletedJobs(context: ServiceContext): Promise<void> {
  return context.tasks.runTask({ kind: 'deletion' }, async (task) => {
    for (const job of listDeletedJobs(context.database)) {
      await purgeJob(context, task, job);
    }
  });
}

/** Keeps the finished files and reports of an archive that is being deleted, and nothing else. */
export async function detachArchiveJobs(context: ServiceContext, archiveId: number): Promise<void> {
  await context.tasks.cancelTasks({ kind: 'job', archiveId });
  await context.tasks.runTask({ kind: 'deletion' }, async (task) => {
    for (const job of listJobs(context.database)) {
      if (job.archiveId === archiveId) {
        markJobArchiveDeleted(context.database, job.id);
        await deleteWorkList(context, task, job.id);
        await deleteUnfinishedFiles(context, job);
      }
    }
  });
  notifyChange(context.store, 'jobs');
}
