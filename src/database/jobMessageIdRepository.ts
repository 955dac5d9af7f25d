import type { Database } from '../types/database';

/**
 * The set of a folder's Message-IDs is a temporary table, because its inserts are in random order.
 * In the main database they would fill the write-ahead log, whose checkpoints block the thread.
 */
function createMessageIdTable(database: Database): void {
  database.runStatement(
    `CREATE TEMP TABLE IF NOT EXISTS job_message_ids (
       job_id INTEGER NOT NULL,
       message_id NOT NULL,
       PRIMARY KEY (job_id, message_id)
     ) WITHOUT ROWID`,
    [],
  );
}

/**
 * Adds the Message-IDs of up to `limit` work list items after `afterItemId` to the job's set; a mail
 * without one adds its item ID. Returns the page's last item ID, or null when the page is empty.
 */
export function insertMessageIds(
  database: Database,
  jobId: number,
  folderId: number,
  afterItemId: number,
  limit: number,
): number | null {
  createMessageIdTable(database);
  const page = `(SELECT job_id, item_id FROM job_items
    WHERE job_id = ? AND folder_id = ? AND item_id > ? ORDER BY item_id LIMIT ?)`;
  const parameters = [jobId, folderId, afterItemId, limit];
  database.runStatement(
    `INSERT OR IGNORE INTO job_message_ids (job_id, message_id)
     SELECT job_id, coalesce(nullif(message_id, ''), id) FROM ${page} JOIN items ON id = item_id`,
    parameters,
  );
  return database.getFirstRow<{ id: number | null }>(
    `SELECT max(item_id) AS id FROM ${page}`,
    parameters,
  )!.id;
}

/** Deletes up to `limit` rows and returns their number. */
export function deleteMessageIds(database: Database, jobId: number, limit: number): number {
  createMessageIdTable(database);
  return database.runStatement(
    `DELETE FROM job_message_ids WHERE job_id = ? AND message_id IN
       (SELECT message_id FROM job_message_ids WHERE job_id = ? LIMIT ?)`,
    [jobId, jobId, limit],
  ).changeCount;
}
