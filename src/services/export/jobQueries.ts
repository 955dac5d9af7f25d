import { listUnrecognizedEntries } from '../../database/archiveRepository';
import { listJobFolders } from '../../database/jobFolderRepository';
import { listLogEntries } from '../../database/jobLogRepository';
import { findJob, listJobs } from '../../database/jobRepository';
import { AppError } from '../../types/errors';
import type { Job, JobCounters, JobFolder, JobLogEntry, StoredJobLogEntry } from '../../types/job';
import type { ServiceContext } from '../serviceContext';

const SKIPPED_WARNING_RATIO = 0.05;
const MAX_UNRECOGNIZED_ENTRIES = 100;

/** A job without a task is not running, even if a full disk kept its row from saying so. */
function correctState(context: ServiceContext, job: Job): Job {
  return job.state === 'running' && !context.tasks.hasTask({ kind: 'job', jobId: job.id })
    ? { ...job, state: 'failed', errorCode: 'ioError' }
    : job;
}

export function getJob(context: ServiceContext, jobId: number): Job {
  const job = findJob(context.database, jobId);
  if (!job) {
    throw new AppError('outputMissing', `No job has jobId ${jobId}`);
  }
  return correctState(context, job);
}

/** Returns the jobs that have started, newest first. */
export function listRecentJobs(context: ServiceContext): Job[] {
  return listJobs(context.database)
    .filter((job) => job.state !== 'queued')
    .map((job) => correctState(context, job));
}

export function listReportFolders(context: ServiceContext, jobId: number): JobFolder[] {
  return listJobFolders(context.database, jobId);
}

/** Returns up to `limit` log entries after the one with the ID `afterId`, oldest first. */
export function listJobLog(
  context: ServiceContext,
  jobId: number,
  severity: JobLogEntry['severity'],
  limit: number,
  afterId: number = 0,
): StoredJobLogEntry[] {
  return listLogEntries(context.database, jobId, severity, afterId, limit);
}

/** Returns the first files of the job's archive that belong to no item and were not converted. */
export function listUnconvertedEntries(context: ServiceContext, job: Job): string[] {
  return job.isSelection
    ? []
    : listUnrecognizedEntries(context.database, job.archiveId, MAX_UNRECOGNIZED_ENTRIES);
}

export function hasSkippedWarning(job: Pick<JobCounters, 'processed' | 'skipped'>): boolean {
  return job.skipped > job.processed * SKIPPED_WARNING_RATIO;
}

export function canResumeJob(job: Job): boolean {
  const isStopped = job.state === 'failed' || job.state === 'cancelled';
  return isStopped && !job.isArchiveDeleted && job.errorCode !== 'outputMissing';
}
