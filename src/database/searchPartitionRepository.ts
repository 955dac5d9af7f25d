import type { Database } from '../types/database';

/**
 * An archive's index is a sequence of small FTS5 tables, each holding consecutive items in list
 * order. A search reads them in turn, so it stops when its page is full and can yield in between.
 * Their size also bounds a segment merge and a `DROP TABLE`, and dropping leaves no token behind,
 * whereas deleting rows from one contentless table only adds tombstones.
 */
export interface SearchPartition {
  id: number;
  lastItemId: number;
  itemCount: number;
  textLength: number;
}

/** Partition `n` owns the rowids from `n * MAX_PARTITION_ITEMS`. Stored data depends on it. */
const MAX_PARTITION_ITEMS = 4096;
const MAX_PARTITION_TEXT_LENGTH = 4_000_000;

/** The most documents that one call of `appendDocuments` takes. */
export const MAX_APPENDED_DOCUMENTS = 64;

const MERGE_STEP_PAGES = 64;

export function getPartitionTable(partitionId: number): string {
  return `search_text_${partitionId}`;
}

export function getLastPartition(database: Database, archiveId: number): SearchPartition | null {
  return database.getFirstRow<SearchPartition>(
    `SELECT id, last_item_id AS lastItemId, item_count AS itemCount, text_length AS textLength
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
  const lastDocument = documents.at(-1);
  if (!firstDocument || !lastDocument) {
    return;
  }
  const lastPartition = getLastPartition(database, archiveId);
  const partition =
    lastPartition && !isPartitionFull(lastPartition)
      ? lastPartition
      : createPartition(database, archiveId, firstDocument.itemId);
  const firstRowId = partition.id * MAX_PARTITION_ITEMS + partition.itemCount;

  database.runStatement(
    `INSERT INTO search_entries
     SELECT ? + item_ids.key, items.id, sort_key, folder_id, kind, date_utc, is_read, is_flagged,
       has_attachments
     FROM json_each(?) AS item_ids CROSS JOIN items ON items.id = item_ids.value`,
    [firstRowId, JSON.stringify(documents.map(({ itemId }) => itemId))],
  );
  // FTS5 writes a segment whenever another statement opens a savepoint, so none runs in between.
  const insertSql = `INSERT INTO ${getPartitionTable(partition.id)} (rowid, text) VALUES (?, ?)`;
  documents.forEach(({ text }, index) => {
    database.runStatement(insertSql, [firstRowId + index, text]);
  });
  database.runStatement(
    `UPDATE search_partitions
     SET last_item_id = ?, item_count = item_count + ?, text_length = text_length + ?
     WHERE id = ?`,
    [
      lastDocument.itemId,
      documents.length,
      documents.reduce((length, { text }) => length + text.length, 0),
      partition.id,
    ],
  );
}

export function isPartitionFull({ itemCount, textLength }: SearchPartition): boolean {
  return (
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

function createPartition(database: Database, archiveId: number, itemId: number): SearchPartition {
  const id = database.runStatement(
    'INSERT INTO search_partitions (archive_id, first_item_id, last_item_id) VALUES (?, ?, ?)',
    [archiveId, itemId, itemId],
  ).lastInsertRowId;
  const table = getPartitionTable(id);
  // The ascii tokenizer only splits at ASCII punctuation and spaces: the caller does the folding.
  // One merge of the full partition writes each token twice; automatic merges would do so often.
  database.executeScript(`
    CREATE VIRTUAL TABLE ${table}
      USING fts5(text, content = '', columnsize = 0, tokenize = 'ascii', prefix = '1 2');
    INSERT INTO ${table} (${table}, rank) VALUES ('automerge', 0), ('crisismerge', 1000);
  `);
  return { id, lastItemId: itemId, itemCount: 0, textLength: 0 };
}

export function deletePartition(database: Database, partitionId: number): void {
  const firstRowId = partitionId * MAX_PARTITION_ITEMS;
  database.executeScript(`DROP TABLE ${getPartitionTable(partitionId)}`);
  database.runStatement('DELETE FROM search_entries WHERE id >= ? AND id < ?', [
    firstRowId,
    firstRowId + MAX_PARTITION_ITEMS,
  ]);
  database.runStatement('DELETE FROM search_partitions WHERE id = ?', [partitionId]);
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
