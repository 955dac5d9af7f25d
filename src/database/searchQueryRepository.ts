import type { Database } from '../types/database';
import type { SearchTerm } from '../types/query';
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
import { getPartitionTable } from './searchPartitionRepository';

/** Matches the items that pass `filter` and contain at least one term of every group. */
export interface IndexQuery {
  termGroups: SearchTerm[][];
  filter: ItemFilter;
}

/** Tokens hold only letters and digits, so quoting them makes FTS5 operators plain words. */
function formatTerm({ tokens, isPrefix }: SearchTerm): string {
  return `"${tokens.join(' ')}"${isPrefix ? '*' : ''}`;
}

/** Returns the text after FROM that selects a partition's matches. */
function buildMatchSource(partitionId: number, { termGroups, filter }: IndexQuery): SqlCondition {
  const expression = termGroups
    .map((terms) => `(${terms.map(formatTerm).join(' OR ')})`)
    .join(' AND ');
  const { sql, parameters } = buildFilterCondition(filter, 'search_entries.item_id');
  return {
    sql: `${getPartitionTable(partitionId)}(?) AS matches
      CROSS JOIN search_entries ON search_entries.id = matches.rowid WHERE ${sql}`,
    parameters: [expression, ...parameters],
  };
}

/**
 * Returns the partition that follows `previousId` in the window's direction and has items inside
 * the window. A null `previousId` starts at the edge.
 */
export function findNextPartitionId(
  database: Database,
  archiveId: number,
  window: Omit<ItemWindow, 'limit'>,
  previousId: number | null,
): number | null {
  const { operator, order } = DIRECTION_SQL[window.direction];
  const farItemColumn = window.direction === 'forward' ? 'last_item_id' : 'first_item_id';
  const { sql, parameters } = joinConditions([
    { sql: 'partitions.archive_id = ?', parameters: [archiveId] },
    previousId === null
      ? undefined
      : { sql: `partitions.id ${operator} ?`, parameters: [previousId] },
    buildKeysetCondition(window, 'items.id'),
  ]);
  const row = database.getFirstRow<{ id: number }>(
    `SELECT partitions.id FROM search_partitions AS partitions
     CROSS JOIN items ON items.id = partitions.${farItemColumn}
     WHERE ${sql} ORDER BY partitions.id ${order} LIMIT 1`,
    parameters,
  );
  return row?.id ?? null;
}

export function listMatchingKeys(
  database: Database,
  partitionId: number,
  query: IndexQuery,
  window: ItemWindow,
): ItemKey[] {
  const { sql, parameters } = joinConditions([
    buildMatchSource(partitionId, query),
    buildKeysetCondition(window, 'item_id'),
  ]);
  return database.getAllRows<ItemKey>(
    `SELECT sort_key AS sortKey, item_id AS itemId FROM ${sql}
     ORDER BY matches.rowid ${DIRECTION_SQL[window.direction].order} LIMIT ?`,
    [...parameters, window.limit],
  );
}

export function countMatches(database: Database, partitionId: number, query: IndexQuery): number {
  const { sql, parameters } = buildMatchSource(partitionId, query);
  const countSql = `SELECT count(*) AS count FROM ${sql}`;
  return database.getFirstRow<{ count: number }>(countSql, parameters)?.count ?? 0;
}
