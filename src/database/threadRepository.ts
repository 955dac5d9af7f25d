import type { Database } from '../types/database';

const THREAD_OF_ITEM = `thread_members AS origin
  JOIN thread_members AS member USING (archive_id, thread_id) WHERE origin.item_id = ?`;

/**
 * Puts the mail in the thread that shares one of `keys`, merging the threads if there are several.
 * A new thread takes the ID of its first mail.
 */
export function addMailToThread(
  database: Database,
  archiveId: number,
  itemId: number,
  keys: string[],
): void {
  const keysJson = JSON.stringify(keys);
  const [threadId = itemId, ...mergedThreadIds] = database
    .getAllRows<{ thread_id: number }>(
      `SELECT DISTINCT thread_id FROM json_each(?) AS mail_keys
       CROSS JOIN thread_keys ON archive_id = ? AND thread_keys.key = mail_keys.value
       ORDER BY thread_id`,
      [keysJson, archiveId],
    )
    .map((row) => row.thread_id);

  for (const mergedThreadId of mergedThreadIds) {
    database.runStatement('UPDATE thread_keys SET thread_id = ? WHERE thread_id = ?', [
      threadId,
      mergedThreadId,
    ]);
    database.runStatement(
      'UPDATE thread_members SET thread_id = ? WHERE archive_id = ? AND thread_id = ?',
      [threadId, archiveId, mergedThreadId],
    );
  }
  database.runStatement('INSERT OR IGNORE INTO thread_keys SELECT ?, value, ? FROM json_each(?)', [
    archiveId,
    threadId,
    keysJson,
  ]);
  database.runStatement('INSERT INTO thread_members VALUES (?, ?, ?)', [
    itemId,
    archiveId,
    threadId,
  ]);
}

/** Returns the mails in the thread of `itemId`, itself included; none before it is indexed. */
export function listThreadItemIds(database: Database, itemId: number): number[] {
  return database
    .getAllRows<{ item_id: number }>(`SELECT member.item_id FROM ${THREAD_OF_ITEM}`, [itemId])
    .map((row) => row.item_id);
}

export function countThreadMembers(database: Database, itemId: number): number {
  const sql = `SELECT count(*) AS count FROM ${THREAD_OF_ITEM}`;
  return database.getFirstRow<{ count: number }>(sql, [itemId])?.count ?? 0;
}
