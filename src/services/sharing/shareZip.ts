import { AppError } from '../../types/errors';
import type { Job } from '../../types/job';
import type { ShareAnchor } from '../../types/platform';
import { throttleProgress } from '../../utils/throttle';
import { getJobZipDirectory, getZipRootDirectory } from '../export/jobOutput';
import type { ServiceContext } from '../serviceContext';
import { walkFiles } from './outputFiles';
import { getExistingOutputPath } from './shareOutput';
import {
  planZipParts,
  selectPartFiles,
  ZIP_LIMITS,
  type ZipLimits,
  type ZipPart,
} from './zipParts';
import { writeZipFile } from './zipWriter';

export interface NamedZipPart extends ZipPart {
  fileName: string;
}

interface ZipShareOptions {
  anchor?: ShareAnchor;
  onProgress?: (fraction: number) => void;
}

export async function listZipParts(
  context: ServiceContext,
  job: Job,
  limits: ZipLimits = ZIP_LIMITS,
): Promise<NamedZipPart[]> {
  const directory = getExistingOutputPath(context, job);
  const parts = await context.tasks.runTask({ kind: 'share', jobId: job.id }, (task) =>
    planZipParts(walkFiles(context.fileSystem, directory, task), limits),
  );
  if (parts.length === 0) {
    throw new AppError('outputMissing', `The directory of job ${job.id} has no file`);
  }
  return parts.map((part, index) => {
    const suffix = parts.length === 1 ? '' : ` (${index + 1} of ${parts.length})`;
    return { ...part, fileName: `${job.outputPath}${suffix}.zip` };
  });
}

/** Earlier ZIPs stay while there is space, because the receiving app may still be reading them. */
async function prepareZipDirectory(
  context: ServiceContext,
  jobId: number,
  byteCount: number,
): Promise<string> {
  const { fileSystem } = context;
  const { temporary } = fileSystem.directories;
  if (fileSystem.getAvailableBytes(temporary) < byteCount) {
    await fileSystem.deleteDirectory(getZipRootDirectory(context));
  }
  if (fileSystem.getAvailableBytes(temporary) < byteCount) {
    throw new AppError('insufficientSpace', `The ZIP needs ${byteCount} bytes`);
  }
  const directory = getJobZipDirectory(context, jobId);
  fileSystem.createDirectory(directory);
  return directory;
}

/** Writes one part as a temporary ZIP and opens the share sheet for it. */
export async function shareZipPart(
  context: ServiceContext,
  job: Job,
  part: NamedZipPart,
  { anchor, onProgress }: ZipShareOptions = {},
): Promise<void> {
  const sourceDirectory = getExistingOutputPath(context, job);
  const path = await context.tasks.runTask({ kind: 'share', jobId: job.id }, async (task) => {
    const files = selectPartFiles(walkFiles(context.fileSystem, sourceDirectory, task), part);
    if (part.byteCount > ZIP_LIMITS.maxBytes) {
      // The part is one file that no ZIP without Zip64 can hold, so it is shared as it is.
      for await (const { relativePath } of files) {
        return `${sourceDirectory}/${relativePath}`;
      }
    }
    const zipDirectory = await prepareZipDirectory(context, job.id, part.byteCount);
    const zipPath = `${zipDirectory}/${part.fileName}`;
    let writtenBytes = 0;
    const reportProgress = throttleProgress(() => onProgress?.(writtenBytes / part.byteCount));
    await writeZipFile(context, task, {
      sourceDirectory,
      files,
      zipPath,
      onBytesWritten(byteCount) {
        writtenBytes = byteCount;
        reportProgress();
      },
    });
    return zipPath;
  });
  await context.sharing.sharePath(path, { anchor });
}

export function cancelSharing(context: ServiceContext, jobId: number): Promise<void> {
  return context.tasks.cancelTasks({ kind: 'share', jobId });
}
