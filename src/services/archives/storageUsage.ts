import { getDatabaseBytes } from '../../database/archiveDeletionRepository';
import { listRecentJobs } from '../export/jobQueries';
import type { ServiceContext } from '../serviceContext';
import { resolveStoragePath } from './archivePaths';
import { listArchives } from './archiveQueries';

interface StorageUsage {
  archiveBytes: number;
  /** Item lists, search indexes and reports. */
  databaseBytes: number;
  /** The output that jobs wrote into the app's own exports directory. */
  exportBytes: number;
  totalBytes: number;
}

/** Adds up recorded sizes instead of walking directories, which can hold 100,000 files. */
export function getStorageUsage(context: ServiceContext): StorageUsage {
  const archiveBytes = listArchives(context)
    .map(({ storagePath }) => context.fileSystem.getInfo(resolveStoragePath(context, storagePath)))
    .reduce((sum, info) => sum + (info?.size ?? 0), 0);
  const exportBytes = listRecentJobs(context)
    .filter((job) => job.outputLocation === null)
    .reduce((sum, job) => sum + job.outputBytes, 0);
  const databaseBytes = getDatabaseBytes(context.database);
  const totalBytes = archiveBytes + databaseBytes + exportBytes;
  return { archiveBytes, databaseBytes, exportBytes, totalBytes };
}
