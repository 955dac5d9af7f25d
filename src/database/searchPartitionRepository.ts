import type { Database } from '../types/database';
import { runInTransaction } from './transaction';

/**
 * An archive's index is a sequence of small FTS5 tables, each holding consecutive items in list
 * order. A search reads them in turn, so it stops when its page is full and can yield in between.
 * Their size also bounds a segment merge and a `DROP TABLE`, and dropping leaves no token behind,
 * whereas deleting rows from one contentless table only adds tombstones.
 *
 * An item that is too long for one transaction has a partition of its own, with a row per passage.
 */
export interface SearchPartition {
  id: number;
  lastItemId: number;
  itemCount: number;
  textLength: number;
  hasPassages: 0 | 1;
}

/** Partition `n` owns the rowids from `n * MAX_PARTITION_ITEMS`. Stored data depends on it. */
export const MAX_PARTITION_ITEMS = 4096;
const MAX_PARTITION_TEXT_LENGTH = 4_000_000;

/** The most documents that one call of `appendDocuments` takes. */
export const MAX_APPENDED_DOCUMENTS = 64;

const MERGE_STEP_PAGES = 64;

export function getPartitionTable(partitionId: number): string {
  return `search_text_${partitionId}`;
}

export function getLastPartition(database: Database, archiveId: number): SearchPartition | null {
  return database.getFirstRow<SearchPartition>(
    `SELECT id, last_item_id AS lastItemId, item_count AS itemCount, text_length AS textLength,
       has_passages AS hasPassages
     FROM search_partitions WHERE archive_id = ? ORDER BY id DESC LIMIT 1`,
    [archiveId],
  );
}

/**
 * Appends `documents`, which must follow the indexed items in list order. Each `text` is a
 * sequence of folded tokens.
 */
export function appendDocuments(
  database: Database,
  archiveId: number,
  documents: { itemId: number; text: string }[],
): void {
  const [firstDocument] = documents;
  if (!firstDocument) {
    return;
  }
  const lastPartition = getLastPartition(database, archiveId);
  const partition =
    lastPartition && !isPartitionFull(lastPartition)
      ? lastPartition
      : createPartition(database, archiveId, firstDocument.itemId, 0);
  const itemIds = documents.map(({ itemId }) => itemId);
  const textLength = documents.reduce((length, { text }) => length + text.length, 0);
  addEntries(database, partition, itemIds, textLength);
  // FTS5 writes a segment whenever another statement opens a savepoint, so none runs in between.
  documents.forEach(({ text }, index) => {
    insertText(database, partition.id, partition.itemCount + index, text);
  });
}

/** `text` is a sequence of folded tokens. */
export function insertText(
  database: Database,
  partitionId: number,
  rowIndex: number,
  text: string,
): void {
  const sql = `INSERT INTO ${getPartitionTable(partitionId)} (rowid, text) VALUES (?, ?)`;
  database.runStatement(sql, [partitionId * MAX_PARTITION_ITEMS + rowIndex, text]);
}

/** Makes `itemIds` the partition's next items. Their text matches no search before this. */
export function addEntries(
  database: Database,
  partition: SearchPartition,
  itemIds: number[],
  textLength: number,
): void {
  database.runStatement(
    `INSERT INTO search_entries
     SELECT ? + item_ids.key, items.id, sort_key, folder_id, kind, date_utc, is_read, is_flagged,
       has_attachments
     FROM json_each(?) AS item_ids CROSS JOIN items ON items.id = item_ids.value`,
    [partition.id * MAX_PARTITION_ITEMS + partition.itemCount, JSON.stringify(itemIds)],
  );
  database.runStatement(
    `UPDATE search_partitions
     SET last_item_id = ?, item_count = item_count + ?, text_length = text_length + ?
     WHERE id = ?`,
    [itemIds.at(-1) ?? partition.lastItemId, itemIds.length, textLength, partition.id],
  );
}

export function isPartitionFull({ itemCount, textLength, hasPassages }: SearchPartition): boolean {
  return (
    hasPassages === 1 ||
    itemCount + MAX_APPENDED_DOCUMENTS > MAX_PARTITION_ITEMS ||
    textLength >= MAX_PARTITION_TEXT_LENGTH
  );
}

/** Does one step of merging the partition's segments into one. Returns false when none is left. */
export function mergePartitionSegments(database: Database, partitionId: number): boolean {
  const table = getPartitionTable(partitionId);
  const countChanges = (): number =>
    database.getFirstRow<{ count: number }>('SELECT total_changes() AS count')?.count ?? 0;
  const changeCount = countChanges();
  database.runStatement(
    `INSERT INTO ${table} (${table}, rank) VALUES ('merge', -${MERGE_STEP_PAGES})`,
  );
  // The test for finished work that the FTS5 documentation gives for the merge command.
  return countChanges() - changeCount >= 2;
}

export function createPartition(
  database: Database,
  archiveId: number,
  itemId: number,
  hasPassages: 0 | 1,
): SearchPartition {
  const id = database.runStatement(
    `INSERT INTO search_partitions (archive_id, first_item_id, last_item_id, has_passages)
     VALUES (?, ?, ?, ?)`,
    [archiveId, itemId, itemId, hasPassages],
  ).lastInsertRowId;
  const table = getPartitionTable(id);
  // The ascii tokenizer only splits at ASCII punctuation and spaces: the caller does the folding.
  // One merge of the full partition writes each token twice; automatic merges would do so often.
  database.executeScript(`
    CREATE VIRTUAL TABLE ${table}
      USING fts5(text, content = '', columnsize = 0, tokenize = 'ascii', prefix = '1 2');
    INSERT INTO ${table} (${table}, rank) VALUES ('automerge', 0), ('crisismerge', 1000);
  `);
  return { id, lastItemId: itemId, itemCount: 0, textLength: 0, hasPassages };
}

export function deletePartition(database: Database, partitionId: number): void {
  const firstRowId = partitionId * MAX_PARTITION_ITEMS;
  runInTransaction(database, () => {
    database.executeScript(`DROP TABLE ${getPartitionTable(partitionId)}`);
    database.runStatement('DELETE FROM search_entries WHERE id >= ? AND id < ?', [
      firstRowId,
      firstRowId + MAX_PARTITION_ITEMS,
    ]);
    database.runStatement('DELETE FROM search_partitions WHERE id = ?', [partitionId]);
  });
}

export function countIndexedItems(database: Database, archiveId: number): number {
  const sql = 'SELECT sum(item_count) AS count FROM search_partitions WHERE archive_id = ?';
  return database.getFirstRow<{ count: number | null }>(sql, [archiveId])?.count ?? 0;
}

export function isIndexComplete(database: Database, archiveId: number): boolean {
  const sql = 'SELECT 1 FROM completed_search_indexes WHERE archive_id = ?';
  return database.getFirstRow(sql, [archiveId]) !== null;
}

export function markIndexComplete(database: Database, archiveId: number): void {
  database.runStatement('INSERT INTO completed_search_indexes VALUES (?)', [archiveId]);
}

export function markIndexIncomplete(database: Database, archiveId: number): void {
  database.runStatement('DELETE FROM completed_search_indexes WHERE archive_id = ?', [archiveId]);
}
