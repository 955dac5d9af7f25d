import { AppError } from '../../types/errors';
import type { Job } from '../../types/job';
import type { OutputLocation } from '../../types/platform';
import type { ServiceContext } from '../serviceContext';

/** Returns the directory of `location`, or null when it is unavailable. */
export function findLocationPath(
  context: ServiceContext,
  location: OutputLocation | null,
): string | null {
  return location
    ? context.outputLocations.resolveLocation(location)
    : context.fileSystem.directories.exports;
}

export function getLocationPath(context: ServiceContext, location: OutputLocation | null): string {
  const path = findLocationPath(context, location);
  if (path === null) {
    throw new AppError('outputLocationMissing', `${location?.displayName} cannot be resolved`);
  }
  return path;
}

/** Returns the free bytes on the volume of `location`, or null when it is unavailable. */
export function getLocationFreeBytes(
  context: ServiceContext,
  location: OutputLocation | null,
): number | null {
  // The user can delete the exports directory in Files; the data directory is on the same volume.
  const path = location ? findLocationPath(context, location) : context.fileSystem.directories.data;
  return path === null ? null : context.fileSystem.getAvailableBytes(path);
}

/** Returns the directory of the temporary ZIPs of every job. */
export function getZipRootDirectory({ fileSystem }: ServiceContext): string {
  return `${fileSystem.directories.temporary}/zip`;
}

export function getJobZipDirectory(context: ServiceContext, jobId: number): string {
  return `${getZipRootDirectory(context)}/${jobId}`;
}

/** Returns the absolute path of the job's directory, which the user may have removed since. */
export function getJobOutputPath(context: ServiceContext, job: Job): string {
  return `${getLocationPath(context, job.outputLocation)}/${job.outputPath}`;
}
