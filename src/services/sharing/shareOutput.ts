import { AppError } from '../../types/errors';
import type { Job } from '../../types/job';
import type { ShareAnchor } from '../../types/platform';
import { getJobOutputPath } from '../export/jobOutput';
import type { ServiceContext } from '../serviceContext';
import { walkFiles } from './outputFiles';

/** Returns the job's directory, which the user can move or delete in Files at any time. */
export function getExistingOutputPath(context: ServiceContext, job: Job): string {
  const path = getJobOutputPath(context, job);
  if (!context.fileSystem.getInfo(path)) {
    throw new AppError('outputMissing', `The output of job ${job.id} is not at its outputPath`);
  }
  return path;
}

/** Returns the job's only file, or else its directory. */
async function getShareTarget(context: ServiceContext, job: Job): Promise<string> {
  const directory = getExistingOutputPath(context, job);
  if (job.fileCount !== 1) {
    return directory;
  }
  return context.tasks.runTask({ kind: 'share', jobId: job.id }, async (task) => {
    for await (const { relativePath } of walkFiles(context.fileSystem, directory, task)) {
      return `${directory}/${relativePath}`;
    }
    throw new AppError('outputMissing', `The directory of job ${job.id} has no file`);
  });
}

/** False when the output has several files and the system shares only single ones. */
export function canShareWithoutZip(context: ServiceContext, job: Job): boolean {
  return job.fileCount === 1 || context.sharing.canShareDirectory;
}

/** Deletes nothing afterwards, because iOS reports a cancelled share as a success. */
export async function shareJobOutput(
  context: ServiceContext,
  job: Job,
  anchor?: ShareAnchor,
): Promise<void> {
  await context.sharing.sharePath(await getShareTarget(context, job), { anchor });
}

/** Resolves to false when the user picks no directory. */
export async function saveJobOutputCopy(context: ServiceContext, job: Job): Promise<boolean> {
  return context.sharing.copyToPickedDirectory(await getShareTarget(context, job));
}
