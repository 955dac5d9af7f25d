import { listFailedOutputs } from '../../database/jobLogRepository';
import { insertJob, listJobs, markJobDeleted, updateJobState } from '../../database/jobRepository';
import { AppError } from '../../types/errors';
import {
  FREE_OUTPUTS,
  UNLOCKED_OUTPUTS,
  type Job,
  type JobRequest,
  type OutputFormat,
} from '../../types/job';
import { getArchive } from '../archives/archiveQueries';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';
import { purgeDeletedJobs } from './deleteJobs';
import { executeJob } from './executeJob';
import { getExportOptions } from './exportContext';
import { getJobOutputPath } from './jobOutput';
import { canResumeJob, getJob } from './jobQueries';
import { isSelectionScope } from './jobScope';
import { planJob } from './planJob';

const ALL_OUTPUTS: readonly OutputFormat[] = [...FREE_OUTPUTS, ...UNLOCKED_OUTPUTS];

export function needsUnlock(outputs: readonly OutputFormat[]): boolean {
  return UNLOCKED_OUTPUTS.some((output) => outputs.includes(output));
}

function assertArchiveIdle(context: ServiceContext, archiveId: number): void {
  if (context.tasks.hasTask({ kind: 'job', archiveId })) {
    throw new AppError('jobAlreadyRunning', `A job is running on archiveId ${archiveId}`);
  }
}

function queueJob(context: ServiceContext, request: JobRequest): Job {
  const outputs = ALL_OUTPUTS.filter((output) => request.outputs.includes(output));
  if (needsUnlock(outputs) || request.selection) {
    assertUnlocked(context);
  }
  if (outputs.length === 0) {
    throw new AppError('nothingToExport', 'request.outputs is empty');
  }
  if (request.options?.combinesPdf && outputs.some((output) => output !== 'pdf')) {
    throw new AppError('unexpected', `combinesPdf excludes the other outputs of ${outputs.join()}`);
  }
  const archive = getArchive(context, request.archiveId);
  assertArchiveIdle(context, archive.id);
  const definition = {
    archiveName: archive.displayName,
    isArchiveIncomplete: archive.isIncomplete,
    outputs,
    options: getExportOptions(context, request.options),
    dateRange: request.dateRange ?? null,
    isSelection: isSelectionScope(request),
    outputLocation: request.outputLocation ?? null,
  };
  return getJob(context, insertJob(context.database, archive.id, definition, Date.now()));
}

/**
 * Resolves once the job is running; its end is then in its state. A request that fails a check,
 * such as the one for free space, rejects and leaves no job.
 */
export async function startJob(context: ServiceContext, request: JobRequest): Promise<Job> {
  const queuedJob = queueJob(context, request);
  const { id: jobId, archiveId } = queuedJob;
  try {
    return await new Promise<Job>((resolve, reject) => {
      context.tasks
        .runTask({ kind: 'job', archiveId, jobId }, async (task) => {
          await planJob(context, task, queuedJob, request);
          updateJobState(context.database, jobId, 'running');
          const job = getJob(context, jobId);
          resolve(job);
          await executeJob(context, task, job);
        })
        .catch(reject);
    });
  } catch (error) {
    markJobDeleted(context.database, jobId);
    await purgeDeletedJobs(context);
    throw error;
  }
}

/** Resolves with the job once it is no longer running. */
export async function waitForJob(context: ServiceContext, jobId: number): Promise<Job> {
  await context.tasks.waitForTasks({ kind: 'job', jobId });
  return getJob(context, jobId);
}

/** Resolves when the job has ended, whether it is done, failed or cancelled. */
export async function runJob(context: ServiceContext, request: JobRequest): Promise<Job> {
  return waitForJob(context, (await startJob(context, request)).id);
}

/** Stops the job and keeps its checkpoint, so that it can be resumed. */
export function cancelJob(context: ServiceContext, jobId: number): Promise<void> {
  return context.tasks.cancelTasks({ kind: 'job', jobId });
}

/** Stops the archive's job if it is still being planned, which makes its `startJob` reject. */
export async function cancelQueuedJob(context: ServiceContext, archiveId: number): Promise<void> {
  const queuedJob = listJobs(context.database).find(
    (job) => job.archiveId === archiveId && job.state === 'queued',
  );
  if (queuedJob) {
    await cancelJob(context, queuedJob.id);
  }
}

/** Continues a failed or cancelled job from its last checkpoint. */
export function resumeJob(context: ServiceContext, jobId: number): void {
  const job = getJob(context, jobId);
  if (needsUnlock(job.outputs)) {
    assertUnlocked(context);
  }
  const { id: archiveId } = getArchive(context, job.archiveId);
  assertArchiveIdle(context, archiveId);
  if (!canResumeJob(job)) {
    throw new AppError('outputMissing', `The ${job.state} job ${jobId} cannot be resumed`);
  }
  // Reports a missing location now, and leaves the job as it is.
  getJobOutputPath(context, job);
  updateJobState(context.database, jobId, 'running');
  // executeJob stores its own failure, and `getJob` covers one that could not be stored.
  void Promise.allSettled([
    context.tasks.runTask({ kind: 'job', archiveId, jobId }, (task) =>
      executeJob(context, task, job),
    ),
  ]);
}

/** Starts a job over the items that `jobId` skipped, for the outputs that lack them. */
export async function retrySkippedItems(context: ServiceContext, jobId: number): Promise<Job> {
  const { archiveId, outputs, options, dateRange, outputLocation } = getJob(context, jobId);
  const failedOutputs = listFailedOutputs(context.database, jobId);
  return startJob(context, {
    archiveId,
    outputs: outputs.filter((output) => [null, output].some((key) => failedOutputs.includes(key))),
    options,
    dateRange: dateRange ?? undefined,
    outputLocation,
    retriedJobId: jobId,
  });
}
