import type { Database, SqlValue } from '../types/database';
import type { ItemCursor, JobFolder } from '../types/job';
import type { Item } from '../types/model';
import { ITEM_COLUMNS, mapItemRow, type ItemRow } from './itemRepository';

/** Precedes every item of a folder. */
export const START_CURSOR: ItemCursor = { sortKey: Number.MAX_SAFE_INTEGER, itemId: 0 };

interface JobItem {
  item: Item;
  sortKey: number;
}

export function insertJobItems(database: Database, jobId: number, itemIds: number[]): void {
  database.runStatement(
    `INSERT OR IGNORE INTO job_items (job_id, folder_id, item_id)
     SELECT ?, folder_id, id FROM items WHERE id IN (SELECT value FROM json_each(?))`,
    [jobId, JSON.stringify(itemIds)],
  );
}

export function countJobItems(database: Database, jobId: number, folderId: number): number {
  return database.getFirstRow<{ count: number }>(
    'SELECT count(*) AS count FROM job_items WHERE job_id = ? AND folder_id = ?',
    [jobId, folderId],
  )!.count;
}

// CROSS JOIN makes its left table the outer loop, whose index then gives the order.
const ITEMS_BY_ID = `
  SELECT ${ITEM_COLUMNS}, 0 AS sort_key FROM job_items CROSS JOIN items ON items.id = item_id
  WHERE job_id = ? AND job_items.folder_id = ?`;
const ITEMS_BY_SORT_KEY = `
  SELECT ${ITEM_COLUMNS}, sort_key FROM items CROSS JOIN job_items
    ON item_id = items.id AND job_items.folder_id = items.folder_id
  WHERE job_id = ? AND items.folder_id = ?`;

/**
 * Returns up to `limit` items after `cursor`, and none at the end of the folder. Mail is ordered by
 * date, oldest first, and everything else as in the archive.
 */
export function listJobItems(
  database: Database,
  jobId: number,
  { folderId, kind }: JobFolder,
  { sortKey, itemId }: ItemCursor,
  limit: number,
): JobItem[] {
  const selectPage = (sql: string, bounds: SqlValue[]): JobItem[] =>
    database
      .getAllRows<ItemRow & { sort_key: number }>(`${sql} LIMIT ?`, [
        jobId,
        folderId,
        ...bounds,
        limit,
      ])
      .map((row) => ({ item: mapItemRow(row), sortKey: row.sort_key }));

  if (kind !== 'mail') {
    return selectPage(`${ITEMS_BY_ID} AND item_id > ? ORDER BY item_id`, [itemId]);
  }
  // sort_key is the negated date. One index range cannot descend by it and ascend by ID.
  const sameDateItems = selectPage(
    `${ITEMS_BY_SORT_KEY} AND sort_key = ? AND items.id > ? ORDER BY items.id`,
    [sortKey, itemId],
  );
  return sameDateItems.length > 0
    ? sameDateItems
    : selectPage(`${ITEMS_BY_SORT_KEY} AND sort_key < ? ORDER BY sort_key DESC, items.id`, [
        sortKey,
      ]);
}

/** Deletes up to `limit` rows and returns their number. */
export function deleteJobItems(database: Database, jobId: number, limit: number): number {
  return database.runStatement(
    `DELETE FROM job_items WHERE (job_id, folder_id, item_id) IN
       (SELECT job_id, folder_id, item_id FROM job_items WHERE job_id = ? LIMIT ?)`,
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
