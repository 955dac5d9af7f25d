import type { Database } from '../types/database';
import { ITEM_KINDS, type Item } from '../types/model';
import { READY_ARCHIVE_CONDITION } from './archiveRepository';

export interface SystemSearchCursor {
  archiveId: number;
  lastItemId: number;
}

export type SystemSearchItem = Pick<
  Item,
  'id' | 'subject' | 'sender' | 'bodyTextSnippet' | 'dateUtc'
>;

const READY_ARCHIVE_IDS = `SELECT id FROM archives WHERE ${READY_ARCHIVE_CONDITION}`;
const LISTED_KINDS = ITEM_KINDS.map((kind) => `'${kind}'`).join(', ');

/** Returns the position in the oldest ready archive that is not fully indexed. */
export function getNextSystemSearchCursor(database: Database): SystemSearchCursor | null {
  return database.getFirstRow(
    `SELECT ready.id AS archiveId, COALESCE(last_item_id, 0) AS lastItemId
     FROM (${READY_ARCHIVE_IDS}) AS ready
     LEFT JOIN system_search_progress ON archive_id = ready.id
     WHERE is_complete IS NOT 1 ORDER BY ready.id LIMIT 1`,
  );
}

export function listSystemSearchItems(
  database: Database,
  cursor: SystemSearchCursor,
  limit: number,
): SystemSearchItem[] {
  return database.getAllRows(
    `SELECT id, subject, sender, body_text_snippet AS bodyTextSnippet, date_utc AS dateUtc
     FROM items INDEXED BY items_by_archive
     WHERE archive_id = ? AND id > ? AND kind IN (${LISTED_KINDS}) ORDER BY id LIMIT ?`,
    [cursor.archiveId, cursor.lastItemId, limit],
  );
}

export function saveSystemSearchCursor(
  database: Database,
  cursor: SystemSearchCursor,
  isComplete: boolean,
): void {
  database.runStatement('INSERT OR REPLACE INTO system_search_progress VALUES (?, ?, ?)', [
    cursor.archiveId,
    cursor.lastItemId,
    Number(isComplete),
  ]);
}

/** Lists the archives that may have entries in the system index. */
export function listIndexedArchiveIds(database: Database): number[] {
  return database
    .getAllRows<{ id: number }>('SELECT archive_id AS id FROM system_search_progress')
    .map(({ id }) => id);
}

/** Lists the deleted archives that may still have entries in the system index. */
export function listOrphanedArchiveIds(database: Database): number[] {
  return database
    .getAllRows<{ id: number }>(
      `SELECT archive_id AS id FROM system_search_progress
       WHERE archive_id NOT IN (${READY_ARCHIVE_IDS})`,
    )
    .map(({ id }) => id);
}

export function deleteSystemSearchCursor(database: Database, archiveId: number): void {
  database.runStatement('DELETE FROM system_search_progress WHERE archive_id = ?', [archiveId]);
}
