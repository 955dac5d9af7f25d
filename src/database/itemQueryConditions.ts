import type { SqlValue } from '../types/database';
import { ITEM_KINDS } from '../types/model';
import type { ItemFlag, ItemQuery } from '../types/query';
import type { DateRange } from '../types/time';

/** The part of a query that needs no search index. */
export type ItemFilter = Pick<ItemQuery, 'folderIds' | 'kinds' | 'flag' | 'dateRange'>;

/** An item's position in list order. */
export interface ItemKey {
  sortKey: number | string;
  itemId: number;
}

/** Up to `limit` items that follow `after` in `direction`. A null `after` starts at the edge. */
export interface ItemWindow {
  after: ItemKey | null;
  direction: 'forward' | 'backward';
  limit: number;
}

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export const DIRECTION_SQL = {
  forward: { operator: '>', order: 'ASC' },
  backward: { operator: '<', order: 'DESC' },
} as const;

const FLAG_CONDITIONS: Record<ItemFlag, string> = {
  unread: "kind = 'mail' AND is_read = 0",
  flagged: 'is_flagged = 1',
  attachments: 'has_attachments = 1',
};

export function joinConditions(conditions: (SqlCondition | undefined)[]): SqlCondition {
  const present = conditions.filter((condition) => condition !== undefined);
  return {
    sql: present.map(({ sql }) => sql).join(' AND ') || '1',
    parameters: present.flatMap(({ parameters }) => parameters),
  };
}

/** Returns a condition on `items` or `search_entries`, whose item ID is `idColumn`. */
export function buildFilterCondition(filter: ItemFilter, idColumn: string): SqlCondition {
  const { folderIds, kinds = ITEM_KINDS, flag, dateRange } = filter;
  return joinConditions([
    folderIds && buildMembershipCondition('folder_id', folderIds),
    flag && { sql: FLAG_CONDITIONS[flag], parameters: [] },
    buildMembershipCondition('kind', kinds),
    dateRange && buildDateCondition(dateRange, idColumn),
  ]);
}

/** Starts a first page at the end of `dateRange`, so that it does not scan every newer item. */
export function skipNewerItems(window: ItemWindow, dateRange?: DateRange): ItemWindow {
  const end = dateRange?.end ?? null;
  const isFirstPage = window.after === null && window.direction === 'forward';
  return isFirstPage && end !== null ? { ...window, after: { sortKey: -end, itemId: 0 } } : window;
}

export function buildKeysetCondition(
  { after, direction }: Omit<ItemWindow, 'limit'>,
  idColumn: string,
): SqlCondition | undefined {
  if (after === null) {
    return undefined;
  }
  return {
    sql: `(sort_key, ${idColumn}) ${DIRECTION_SQL[direction].operator} (?, ?)`,
    parameters: [after.sortKey, after.itemId],
  };
}

/** Binds `values` as one JSON array, so that the statement's text does not depend on its length. */
function buildMembershipCondition(column: string, values: readonly SqlValue[]): SqlCondition {
  return {
    sql: `${column} IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(values)],
  };
}

/** An event matches while it lasts, and a series from its first start to its last end. */
function buildDateCondition({ start, end }: DateRange, idColumn: string): SqlCondition {
  const spansStart = `EXISTS (
    SELECT 1 FROM event_details WHERE event_details.item_id = ${idColumn}
      AND (end_utc > ? OR (rrule IS NOT NULL AND (series_end_utc IS NULL OR series_end_utc > ?))))`;
  return joinConditions([
    end === null ? undefined : { sql: 'date_utc < ?', parameters: [end] },
    start === null
      ? undefined
      : {
          sql: `(date_utc >= ? OR (kind = 'event' AND ${spansStart}))`,
          parameters: [start, start, start],
        },
  ]);
}
