import type { Job, JobProgress } from '../../types/job';
import type { ServiceStore } from '../serviceState';

/** Returns the progress at the job's last checkpoint. */
export function getStoredProgress(job: Job): JobProgress {
  const { id, archiveId, processed, total, skipped, elapsedMs } = job;
  return { jobId: id, archiveId, processed, total, skipped, elapsedMs, folderPath: '' };
}

export function setJobProgress(store: ServiceStore, progress: JobProgress): void {
  store.setState(({ jobProgress }) => ({
    jobProgress: { ...jobProgress, [progress.jobId]: progress },
  }));
}

export function removeJobProgress(store: ServiceStore, jobId: number): void {
  store.setState(({ jobProgress: { [jobId]: _removed, ...jobProgress } }) => ({ jobProgress }));
}
