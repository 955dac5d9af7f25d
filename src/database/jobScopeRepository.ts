import type { Database, SqlValue } from '../types/database';
import type { ScopeSize } from '../types/exporter';
import type { RecordKind } from '../types/model';
import type { DateRange, Timestamp } from '../types/time';

const ID_LIST = '(SELECT value FROM json_each(?))';

/** Returns the column `id` of `sql` as one JSON value, which costs far less than a row per ID. */
function selectIds(database: Database, sql: string, parameters: SqlValue[]): number[] {
  const row = database.getFirstRow<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row!.ids) as number[];
}

export function listArchiveItemIds(
  database: Database,
  archiveId: number,
  afterId: number,
  limit: number,
): number[] {
  const sql = 'SELECT id FROM items WHERE archive_id = ? AND id > ? ORDER BY id LIMIT ?';
  return selectIds(database, sql, [archiveId, afterId, limit]);
}

/** Keeps the items of `itemIds` that have one of `kinds` and are in one of `folderIds`. */
export function filterItemIds(
  database: Database,
  itemIds: number[],
  kinds: readonly RecordKind[],
  folderIds: readonly number[],
): number[] {
  // The unary plus keeps SQLite from scanning a folder's index instead of looking up the IDs.
  return selectIds(
    database,
    `SELECT id FROM items WHERE id IN ${ID_LIST} AND +kind IN ${ID_LIST} AND +folder_id IN ${ID_LIST}`,
    [JSON.stringify(itemIds), JSON.stringify(kinds), JSON.stringify(folderIds)],
  );
}

/**
 * Keeps the items that are in `range`, and those that no date excludes: contacts, groups and
 * undated items. A series is a candidate, in `seriesIds`, when its whole span overlaps the range.
 */
export function filterItemIdsByDate(
  database: Database,
  itemIds: number[],
  range: DateRange,
): { matchingIds: number[]; seriesIds: number[] } {
  const start = range.start ?? Number.MIN_SAFE_INTEGER;
  const end = range.end ?? Number.MAX_SAFE_INTEGER;
  const idList = JSON.stringify(itemIds);
  const matchingIds = selectIds(
    database,
    `SELECT id FROM items LEFT JOIN event_details ON item_id = id
     WHERE id IN ${ID_LIST} AND CASE
       WHEN item_id IS NOT NULL THEN rrule IS NULL AND max(end_utc - 1, start_utc) >= ? AND start_utc < ?
       ELSE kind IN ('contact', 'group') OR date_utc IS NULL OR (date_utc >= ? AND date_utc < ?)
     END`,
    [idList, start, end, start, end],
  );
  const seriesIds = selectIds(
    database,
    `SELECT item_id AS id FROM event_details
     WHERE item_id IN ${ID_LIST} AND rrule IS NOT NULL
       AND (series_end_utc IS NULL OR series_end_utc >= ?) AND start_utc < ?`,
    [idList, start, end],
  );
  return { matchingIds, seriesIds };
}

/** Returns the series and modified occurrences that belong with the events among `itemIds`. */
export function listSeriesRelativeIds(database: Database, itemIds: number[]): number[] {
  return selectIds(
    database,
    `WITH masters AS (
       SELECT DISTINCT coalesce(master_item_id, item_id) AS id FROM event_details
       WHERE item_id IN ${ID_LIST} AND (master_item_id IS NOT NULL OR rrule IS NOT NULL))
     SELECT id FROM masters
     UNION SELECT item_id FROM event_details WHERE master_item_id IN masters`,
    [JSON.stringify(itemIds)],
  );
}

export function measureItems(
  database: Database,
  itemIds: number[],
): (ScopeSize & { kind: RecordKind })[] {
  return database.getAllRows(
    `SELECT kind, count(*) AS itemCount, sum(source_length) AS recordBytes,
       sum(attachment_bytes) AS attachmentBytes
     FROM items WHERE id IN ${ID_LIST} GROUP BY +kind`,
    [JSON.stringify(itemIds)],
  );
}

export function getLatestEventStart(database: Database, archiveId: number): Timestamp | null {
  return database.getFirstRow<{ start: number | null }>(
    `SELECT max(start_utc) AS start FROM event_details
     WHERE folder_id IN (SELECT id FROM folders WHERE archive_id = ?)`,
    [archiveId],
  )!.start;
}
