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

function formatTermGroup(terms: SearchTerm[]): string {
  return `(${terms.map(formatTerm).join(' OR ')})`;
}

/** Returns the text after FROM that selects a partition's matches. */
function buildMatchSource(partitionId: number, { termGroups, filter }: IndexQuery): SqlCondition {
  const expression = termGroups.map(formatTermGroup).join(' AND ');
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

/**
 * FTS5 expands every prefix of a query before it compares them. Trying the longest term alone,
 * which tends to be the rarest, saves that in the partitions that lack it.
 */
function lacksLongestTerm(database: Database, partitionId: number, query: IndexQuery): boolean {
  const [longestGroup, ...otherGroups] = query.termGroups
    .map(formatTermGroup)
    .sort((first, second) => second.length - first.length);
  if (longestGroup === undefined || otherGroups.length === 0) {
    return false;
  }
  const sql = `SELECT 1 FROM ${getPartitionTable(partitionId)}(?) LIMIT 1`;
  return database.getFirstRow(sql, [longestGroup]) === null;
}

export function listMatchingKeys(
  database: Database,
  partitionId: number,
  query: IndexQuery,
  window: ItemWindow,
): ItemKey[] {
  if (lacksLongestTerm(database, partitionId, query)) {
    return [];
  }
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
  if (lacksLongestTerm(database, partitionId, query)) {
    return 0;
  }
  const { sql, parameters } = buildMatchSource(partitionId, query);
  const countSql = `SELECT count(*) AS count FROM ${sql}`;
  return database.getFirstRow<{ count: number }>(countSql, parameters)?.count ?? 0;
}
