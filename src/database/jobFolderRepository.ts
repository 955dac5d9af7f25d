import type { Database } from '../types/database';
import type { JobFolder } from '../types/job';

type NewJobFolder = Omit<JobFolder, 'processed' | 'skipped' | 'repeatedMessageIdCount'>;

export function insertJobFolder(
  database: Database,
  jobId: number,
  folderIndex: number,
  folder: NewJobFolder,
): void {
  database.runStatement(
    `INSERT INTO job_folders
       (job_id, folder_id, folder_index, kind, display_path, archive_count, selected_count)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      jobId,
      folder.folderId,
      folderIndex,
      folder.kind,
      folder.displayPath,
      folder.archiveCount,
      folder.selectedCount,
    ],
  );
}

/** Returns the folders in the order of processing. */
export function listJobFolders(database: Database, jobId: number): JobFolder[] {
  return database.getAllRows<JobFolder>(
    `SELECT folder_id AS folderId, kind, display_path AS displayPath, archive_count AS archiveCount,
       selected_count AS selectedCount, processed, skipped,
       repeated_message_id_count AS repeatedMessageIdCount
     FROM job_folders WHERE job_id = ? ORDER BY folder_index`,
    [jobId],
  );
}

export function updateJobFolderCounts(database: Database, jobId: number, folder: JobFolder): void {
  database.runStatement(
    `UPDATE job_folders SET processed = ?, skipped = ?, repeated_message_id_count = ?
     WHERE job_id = ? AND folder_id = ?`,
    [folder.processed, folder.skipped, folder.repeatedMessageIdCount, jobId, folder.folderId],
  );
}
