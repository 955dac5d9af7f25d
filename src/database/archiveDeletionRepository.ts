import type { Database } from '../types/database';
import { runInTransaction } from './transaction';

// Each batch is a few milliseconds of work, since secure_delete overwrites what it removes.
const ITEM_BATCH_SIZE = 100;
const ROW_BATCH_SIZE = 1000;
const PAGE_BATCH_SIZE = 256;

const ITEM_DETAIL_TABLES = ['attachments', 'event_details', 'contact_details'];

/** The columns that identify a row in each table that has an `archive_id`. */
const KEY_COLUMNS = {
  folders: 'id',
  staged_entries: 'id',
  unrecognized_entries: 'id',
  people: 'id',
  thread_keys: 'archive_id, key',
  thread_members: 'item_id',
  search_interruptions: 'item_id',
};

type ArchiveTable = keyof typeof KEY_COLUMNS;

/** Deletes some of the archive's items with their details. Returns false when none was left. */
export function deleteItemBatch(database: Database, archiveId: number): boolean {
  const batch = `SELECT id FROM items WHERE archive_id = ? ORDER BY id LIMIT ${ITEM_BATCH_SIZE}`;
  return runInTransaction(database, () => {
    for (const table of ITEM_DETAIL_TABLES) {
      database.runStatement(`DELETE FROM ${table} WHERE item_id IN (${batch})`, [archiveId]);
    }
    const sql = `DELETE FROM items WHERE id IN (${batch})`;
    return database.runStatement(sql, [archiveId]).changeCount > 0;
  });
}

/** Deletes some of the archive's rows in `table`. Returns false when none was left. */
export function deleteRowBatch(
  database: Database,
  table: ArchiveTable,
  archiveId: number,
): boolean {
  const key = KEY_COLUMNS[table];
  const sql = `DELETE FROM ${table}
    WHERE (${key}) IN (SELECT ${key} FROM ${table} WHERE archive_id = ? LIMIT ${ROW_BATCH_SIZE})`;
  return database.runStatement(sql, [archiveId]).changeCount > 0;
}

function getFreePageCount(database: Database): number {
  return database.getFirstRow<{ freelist_count: number }>('PRAGMA freelist_count')!.freelist_count;
}

/** Returns some unused pages to the file system. Returns false when there were none to return. */
export function releaseFreePageBatch(database: Database): boolean {
  const freePageCount = getFreePageCount(database);
  database.executeScript(`PRAGMA incremental_vacuum(${PAGE_BATCH_SIZE})`);
  return getFreePageCount(database) < freePageCount;
}

/** Empties the write-ahead log, which still holds earlier versions of deleted rows. */
export function truncateWriteAheadLog(database: Database): void {
  database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
}

export function getDatabaseBytes(database: Database): number {
  const sql = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
  return database.getFirstRow<{ bytes: number }>(sql)!.bytes;
}
