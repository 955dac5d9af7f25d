import { deleteAddressCounts } from '../../database/addressCountRepository';
import { deleteJobItems } from '../../database/jobItemRepository';
import { deleteLogEntries } from '../../database/jobLogRepository';
import { deleteBufferedMessageIds, deleteMessageIds } from '../../database/jobMessageIdRepository';
import { deleteJobRow } from '../../database/jobRepository';
import type { Job } from '../../types/job';
import type { Task } from '../../types/task';
import { deleteInBatches } from '../../utils/batches';
import type { ServiceContext } from '../serviceContext';
import { findLocationPath, getJobZipDirectory } from './jobOutput';
import { getStagingDirectory } from './stagedOutput';

/** Deletes the rows that only an unfinished job needs. */
export async function deleteWorkList(
  context: ServiceContext,
  task: Task,
  jobId: number,
): Promise<void> {
  const { database } = context;
  await deleteInBatches(task, (limit) => deleteJobItems(database, jobId, limit));
  await deleteInBatches(task, (limit) => deleteBufferedMessageIds(database, jobId, limit));
  await deleteInBatches(task, (limit) => deleteMessageIds(database, jobId, limit));
  await deleteInBatches(task, (limit) => deleteAddressCounts(database, jobId, limit));
}

function findOutputDirectory(context: ServiceContext, job: Job): string | null {
  const locationPath = job.outputPath && findLocationPath(context, job.outputLocation);
  return locationPath ? `${locationPath}/${job.outputPath}` : null;
}

export async function deleteUnfinishedFiles(context: ServiceContext, job: Job): Promise<void> {
  const outputDirectory = findOutputDirectory(context, job);
  if (outputDirectory) {
    await context.fileSystem.deleteDirectory(getStagingDirectory(outputDirectory));
  }
}

/** Deletes a job's rows and files. Finished files outside the app are the user's, and stay. */
export async function purgeJob(context: ServiceContext, task: Task, job: Job): Promise<void> {
  const outputDirectory = findOutputDirectory(context, job);
  if (outputDirectory && (job.outputLocation === null || job.state === 'queued')) {
    await context.fileSystem.deleteDirectory(outputDirectory);
  } else {
    await deleteUnfinishedFiles(context, job);
  }
  await context.fileSystem.deleteDirectory(getJobZipDirectory(context, job.id));
  await deleteWorkList(context, task, job.id);
  await deleteInBatches(task, (limit) => deleteLogEntries(context.database, job.id, limit));
  deleteJobRow(context.database, job.id);
}
