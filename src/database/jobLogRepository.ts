import type { Database } from '../types/database';
import type { JobLogEntry, OutputFormat, StoredJobLogEntry } from '../types/job';

export function insertLogEntry(database: Database, jobId: number, entry: JobLogEntry): void {
  database.runStatement(
    'INSERT INTO job_log (job_id, severity, item_id, folder_id, entry) VALUES (?, ?, ?, ?, ?)',
    [jobId, entry.severity, entry.itemId, entry.folderId, JSON.stringify(entry)],
  );
}

/** Returns the entries after the one with the ID `afterId`, oldest first. */
export function listLogEntries(
  database: Database,
  jobId: number,
  severity: JobLogEntry['severity'],
  afterId: number,
  limit: number,
): StoredJobLogEntry[] {
  return database
    .getAllRows<{ id: number; display_path: string; entry: string }>(
      `SELECT id, display_path, entry FROM job_log JOIN job_folders USING (job_id, folder_id)
       WHERE job_id = ? AND severity = ? AND id > ? ORDER BY id LIMIT ?`,
      [jobId, severity, afterId, limit],
    )
    .map((row) => ({
      id: row.id,
      folderPath: row.display_path,
      entry: JSON.parse(row.entry) as JobLogEntry,
    }));
}

/** Returns the outputs that lack an item. Null denotes an item that is absent from all. */
export function listFailedOutputs(database: Database, jobId: number): (OutputFormat | null)[] {
  return database
    .getAllRows<{ output: OutputFormat | null }>(
      `SELECT DISTINCT entry ->> '$.output' AS output FROM job_log
       WHERE job_id = ? AND severity = 'skipped'`,
      [jobId],
    )
    .map((row) => row.output);
}

/** Deletes up to `limit` rows and returns their number. */
export function deleteLogEntries(database: Database, jobId: number, limit: number): number {
  return database.runStatement(
    'DELETE FROM job_log WHERE id IN (SELECT id FROM job_log WHERE job_id = ? LIMIT ?)',
    [jobId, limit],
  ).changeCount;
}
