import {
  getJobSnapshot,
  markJobStopped,
  updateJobSnapshot,
  updateJobState,
  type JobSnapshot,
} from '../../database/jobRepository';
import { runInTransaction } from '../../database/transaction';
import { AppError } from '../../types/errors';
import type { Job } from '../../types/job';
import type { Task } from '../../types/task';
import { openArchiveReader } from '../archives/archiveReader';
import { openItemMarker } from '../itemMarker';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { withResources } from '../withResources';
import { deleteWorkList } from './jobCleanup';
import { getJobOutputPath } from './jobOutput';
import { getStoredProgress, removeJobProgress, setJobProgress } from './jobProgress';
import { JobRun } from './jobRun';
import { getItemMarkerPath, getStagingDirectory, StagedOutput } from './stagedOutput';

const activeRuns = new Set<JobRun>();

/** Makes every running job store a checkpoint after its current item. */
export function requestCheckpoints(): void {
  activeRuns.forEach((run) => run.requestCheckpoint());
}

/** Runs a job in the state `running` from its checkpoint, and stores how it ended. */
export async function executeJob(context: ServiceContext, task: Task, job: Job): Promise<void> {
  const { database, store } = context;
  setJobProgress(store, getStoredProgress(job));
  notifyChange(store, 'jobs');
  try {
    const snapshot = await writeJobOutput(context, task, job);
    runInTransaction(database, () => {
      updateJobSnapshot(database, job.id, snapshot);
      updateJobState(database, job.id, 'done');
    });
  } catch (error) {
    markJobStopped(database, job.id, error);
    return;
  } finally {
    removeJobProgress(store, job.id);
    notifyChange(store, 'jobs');
  }
  await deleteWorkList(context, task, job.id);
}

async function writeJobOutput(context: ServiceContext, task: Task, job: Job): Promise<JobSnapshot> {
  const { fileSystem } = context;
  const outputDirectory = getJobOutputPath(context, job);
  if (!fileSystem.getInfo(outputDirectory)) {
    throw new AppError('outputMissing', `${outputDirectory} does not exist`);
  }
  const startSnapshot = getJobSnapshot(context.database, job.id);
  const finalSnapshot = await withResources(async (addResource) => {
    const reader = addResource(openArchiveReader(context, job.archiveId, task));
    const output = addResource(new StagedOutput(fileSystem, outputDirectory));
    await output.open(startSnapshot.checkpoint.output);
    const marker = addResource(openItemMarker(fileSystem, getItemMarkerPath(outputDirectory)));
    const run = new JobRun(context, task, job, { reader, output, marker }, startSnapshot);
    activeRuns.add(run);
    return run.writeOutput().finally(() => activeRuns.delete(run));
  });
  await fileSystem.deleteDirectory(getStagingDirectory(outputDirectory));
  return finalSnapshot;
}
