import type { Database } from '../types/database';
import type { ListEntry } from '../types/query';
import {
  buildFilterCondition,
  buildKeysetCondition,
  DIRECTION_SQL,
  joinConditions,
  type ItemFilter,
  type ItemKey,
  type ItemWindow,
  type SqlCondition,
} from './itemQueryConditions';
import { ITEM_COLUMNS, mapItemRow, type ItemRow } from './itemRepository';

interface ListEntryRow extends ItemRow {
  end_utc: number | null;
  all_day: number;
  is_recurring: number;
  location: string;
}

/** Returns the text after FROM that selects the filtered items through a list index. */
function buildListSource(archiveId: number, filter: ItemFilter): SqlCondition {
  const onlyFolderId = filter.folderIds?.length === 1 ? filter.folderIds[0] : undefined;
  const index = onlyFolderId === undefined ? 'items_in_archive_order' : 'items_in_folder_order';
  const { sql, parameters } = joinConditions([
    { sql: 'archive_id = ?', parameters: [archiveId] },
    onlyFolderId === undefined ? undefined : { sql: 'folder_id = ?', parameters: [onlyFolderId] },
    buildFilterCondition(
      onlyFolderId === undefined ? filter : { ...filter, folderIds: undefined },
      'items.id',
    ),
  ]);
  return { sql: `items INDEXED BY ${index} WHERE ${sql}`, parameters };
}

export function listItemKeys(
  database: Database,
  archiveId: number,
  filter: ItemFilter,
  window: ItemWindow,
): ItemKey[] {
  const { order } = DIRECTION_SQL[window.direction];
  const { sql, parameters } = joinConditions([
    buildListSource(archiveId, filter),
    buildKeysetCondition(window, 'items.id'),
  ]);
  return database.getAllRows<ItemKey>(
    `SELECT sort_key AS sortKey, id AS itemId FROM ${sql}
     ORDER BY sort_key ${order}, id ${order} LIMIT ?`,
    [...parameters, window.limit],
  );
}

export function countFilteredItems(
  database: Database,
  archiveId: number,
  filter: ItemFilter,
): number {
  const { sql, parameters } = buildListSource(archiveId, filter);
  const countSql = `SELECT count(*) AS count FROM ${sql}`;
  return database.getFirstRow<{ count: number }>(countSql, parameters)?.count ?? 0;
}

export function getItemKey(database: Database, itemId: number): ItemKey | null {
  return database.getFirstRow<ItemKey>(
    'SELECT sort_key AS sortKey, id AS itemId FROM items WHERE id = ?',
    [itemId],
  );
}

/** Returns `itemIds` in list order. */
export function sortItemIds(database: Database, itemIds: number[]): number[] {
  return database
    .getAllRows<{ id: number }>(
      'SELECT id FROM items WHERE id IN (SELECT value FROM json_each(?)) ORDER BY sort_key, id',
      [JSON.stringify(itemIds)],
    )
    .map((row) => row.id);
}

/** Returns the entries of `itemIds` in list order. */
export function listEntries(database: Database, itemIds: number[]): ListEntry[] {
  return database
    .getAllRows<ListEntryRow>(
      `SELECT ${ITEM_COLUMNS}, end_utc, all_day, location, rrule IS NOT NULL AS is_recurring
       FROM items
       LEFT JOIN event_details ON event_details.item_id = items.id
       WHERE items.id IN (SELECT value FROM json_each(?))
       ORDER BY sort_key, items.id`,
      [JSON.stringify(itemIds)],
    )
    .map(mapListEntryRow);
}

function mapListEntryRow(row: ListEntryRow): ListEntry {
  return {
    item: mapItemRow(row),
    snippet: row.body_text_snippet,
    event:
      row.end_utc === null
        ? null
        : {
            endUtc: row.end_utc,
            isAllDay: row.all_day === 1,
            isRecurring: row.is_recurring === 1,
            location: row.location,
          },
  };
}
