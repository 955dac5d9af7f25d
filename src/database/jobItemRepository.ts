import type { Database } from '../types/database';
import type { ItemCursor } from '../types/job';
import type { Item } from '../types/model';
import { ITEM_COLUMNS, mapItemRow, type ItemRow } from './itemRepository';

/** Precedes every item of a folder. */
export const START_CURSOR: ItemCursor = { sortKey: Number.MIN_SAFE_INTEGER, itemId: 0 };

export interface JobItem {
  item: Item;
  sortKey: number;
}

/** Adds items to the job's work list. Mail is ordered by date, and other kinds as in the archive. */
export function insertJobItems(database: Database, jobId: number, itemIds: number[]): void {
  database.runStatement(
    `INSERT OR IGNORE INTO job_items (job_id, folder_id, order_key, item_id)
     SELECT ?, folder_id, iif(kind = 'mail', coalesce(date_utc, 0), 0), id
     FROM items WHERE id IN (SELECT value FROM json_each(?))`,
    [jobId, JSON.stringify(itemIds)],
  );
}

export function countJobItems(database: Database, jobId: number, folderId: number): number {
  return database.getFirstRow<{ count: number }>(
    'SELECT count(*) AS count FROM job_items WHERE job_id = ? AND folder_id = ?',
    [jobId, folderId],
  )!.count;
}

const PAGE_AFTER_CURSOR = `
  FROM job_items JOIN items ON items.id = job_items.item_id
  WHERE job_items.job_id = ? AND job_items.folder_id = ? AND (order_key, item_id) > (?, ?)
  ORDER BY order_key, item_id LIMIT ?`;

export function listJobItems(
  database: Database,
  jobId: number,
  folderId: number,
  cursor: ItemCursor,
  limit: number,
): JobItem[] {
  return database
    .getAllRows<ItemRow & { order_key: number }>(
      `SELECT ${ITEM_COLUMNS}, order_key ${PAGE_AFTER_CURSOR}`,
      [jobId, folderId, cursor.sortKey, cursor.itemId, limit],
    )
    .map((row) => ({ item: mapItemRow(row), sortKey: row.order_key }));
}

/**
 * Adds the Message-IDs of a page of the work list to the job's set; a mail without one adds its
 * item ID. Returns the cursor of the next page, or null after the last page.
 */
export function insertMessageIds(
  database: Database,
  jobId: number,
  folderId: number,
  cursor: ItemCursor,
  limit: number,
): ItemCursor | null {
  const parameters = [jobId, folderId, cursor.sortKey, cursor.itemId];
  database.runStatement(
    `INSERT OR IGNORE INTO job_message_ids (job_id, message_id)
     SELECT job_id, coalesce(nullif(message_id, ''), item_id) ${PAGE_AFTER_CURSOR}`,
    [...parameters, limit],
  );
  return database.getFirstRow<ItemCursor>(
    `SELECT order_key AS sortKey, item_id AS itemId FROM job_items
     WHERE job_id = ? AND folder_id = ? AND (order_key, item_id) > (?, ?)
     ORDER BY order_key, item_id LIMIT 1 OFFSET ?`,
    [...parameters, limit - 1],
  );
}

/** Deletes up to `limit` rows and returns their number. */
export function deleteMessageIds(database: Database, jobId: number, limit: number): number {
  return database.runStatement(
    `DELETE FROM job_message_ids WHERE job_id = ? AND message_id IN
       (SELECT message_id FROM job_message_ids WHERE job_id = ? LIMIT ?)`,
    [jobId, jobId, limit],
  ).changeCount;
}

/** Deletes up to `limit` rows and returns their number. */
export function deleteJobItems(database: Database, jobId: number, limit: number): number {
  return database.runStatement(
    `DELETE FROM job_items WHERE (job_id, folder_id, order_key, item_id) IN
       (SELECT job_id, folder_id, order_key, item_id FROM job_items WHERE job_id = ? LIMIT ?)`,
    [jobId, limit],
  ).changeCount;
}

export function insertCrashedItem(database: Database, jobId: number, itemId: number): void {
  database.runStatement('INSERT OR IGNORE INTO job_crashed_items (job_id, item_id) VALUES (?, ?)', [
    jobId,
    itemId,
  ]);
}

export function listCrashedItemIds(database: Database, jobId: number): number[] {
  return database
    .getAllRows<{ id: number }>('SELECT item_id AS id FROM job_crashed_items WHERE job_id = ?', [
      jobId,
    ])
    .map((row) => row.id);
}
