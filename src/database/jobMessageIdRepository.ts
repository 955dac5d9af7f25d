import type { Database } from '../types/database';

/**
 * Message-IDs arrive in random order, in which nearly every insert would rewrite a database page.
 * This table, which expo-sqlite keeps in memory, sorts them on their way to `job_message_ids`.
 */
function createBufferTable(database: Database): void {
  database.runStatement(
    `CREATE TEMP TABLE IF NOT EXISTS message_id_buffer (
       job_id INTEGER NOT NULL,
       message_id NOT NULL,
       PRIMARY KEY (job_id, message_id)
     ) WITHOUT ROWID`,
    [],
  );
}

/**
 * Adds the Message-IDs of up to `limit` work list items after `afterItemId` to the buffer; a mail
 * without one adds its item ID. Returns the page's last item ID, or null when the page is empty.
 */
export function bufferMessageIds(
  database: Database,
  jobId: number,
  folderId: number,
  afterItemId: number,
  limit: number,
): number | null {
  createBufferTable(database);
  const page = `(SELECT job_id, item_id FROM job_items
    WHERE job_id = ? AND folder_id = ? AND item_id > ? ORDER BY item_id LIMIT ?)`;
  const parameters = [jobId, folderId, afterItemId, limit];
  database.runStatement(
    `INSERT OR IGNORE INTO message_id_buffer (job_id, message_id)
     SELECT job_id, coalesce(nullif(message_id, ''), id) FROM ${page} JOIN items ON id = item_id`,
    parameters,
  );
  return database.getFirstRow<{ id: number | null }>(
    `SELECT max(item_id) AS id FROM ${page}`,
    parameters,
  )!.id;
}

function deleteFirstRows(database: Database, table: string, jobId: number, limit: number): number {
  return database.runStatement(
    `DELETE FROM ${table} WHERE job_id = ? AND message_id IN
       (SELECT message_id FROM ${table} WHERE job_id = ? ORDER BY message_id LIMIT ?)`,
    [jobId, jobId, limit],
  ).changeCount;
}

/** Moves the first `limit` buffered IDs to the job's set, and returns their number. */
export function storeBufferedMessageIds(database: Database, jobId: number, limit: number): number {
  database.runStatement(
    `INSERT OR IGNORE INTO job_message_ids (job_id, message_id)
     SELECT job_id, message_id FROM message_id_buffer WHERE job_id = ? ORDER BY message_id LIMIT ?`,
    [jobId, limit],
  );
  return deleteFirstRows(database, 'message_id_buffer', jobId, limit);
}

/** Deletes up to `limit` buffered IDs and returns their number. */
export function deleteBufferedMessageIds(database: Database, jobId: number, limit: number): number {
  createBufferTable(database);
  return deleteFirstRows(database, 'message_id_buffer', jobId, limit);
}

/** Deletes up to `limit` IDs of the job's set and returns their number. */
export function deleteMessageIds(database: Database, jobId: number, limit: number): number {
  return deleteFirstRows(database, 'job_message_ids', jobId, limit);
}
