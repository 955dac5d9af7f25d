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
import {
  getPartitionTable,
  MAX_PARTITION_ITEMS,
  type SearchPartition,
} from './searchPartitionRepository';

export type QueriedPartition = Pick<SearchPartition, 'id' | 'hasPassages'>;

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

/** Each group can match in another passage. The item's entry has the partition's first rowid. */
function buildPassageMatches(partitionId: number, expressions: string[]): SqlCondition {
  const table = getPartitionTable(partitionId);
  const conditions = expressions.map(() => `EXISTS (SELECT 1 FROM ${table}(?))`).join(' AND ');
  return {
    sql: `(SELECT ${partitionId * MAX_PARTITION_ITEMS} AS rowid WHERE ${conditions})`,
    parameters: expressions,
  };
}

/** Returns the text after FROM that selects a partition's matches. */
function buildMatchSource(
  { id, hasPassages }: QueriedPartition,
  { termGroups, filter }: IndexQuery,
): SqlCondition {
  const expressions = termGroups.map(formatTermGroup);
  const matches = hasPassages
    ? buildPassageMatches(id, expressions)
    : { sql: `${getPartitionTable(id)}(?)`, parameters: [expressions.join(' AND ')] };
  const { sql, parameters } = buildFilterCondition(filter, 'search_entries.item_id');
  return {
    sql: `${matches.sql} AS matches
      CROSS JOIN search_entries ON search_entries.id = matches.rowid WHERE ${sql}`,
    parameters: [...matches.parameters, ...parameters],
  };
}

/**
 * Returns the partition that follows `previousId` in the window's direction and has items inside
 * the window. A null `previousId` starts at the edge.
 */
export function findNextPartition(
  database: Database,
  archiveId: number,
  window: Omit<ItemWindow, 'limit'>,
  previousId: number | null,
): QueriedPartition | null {
  const { operator, order } = DIRECTION_SQL[window.direction];
  const endItemColumn = window.direction === 'forward' ? 'last_item_id' : 'first_item_id';
  const { sql, parameters } = joinConditions([
    { sql: 'partitions.archive_id = ?', parameters: [archiveId] },
    previousId === null
      ? undefined
      : { sql: `partitions.id ${operator} ?`, parameters: [previousId] },
    buildKeysetCondition(window, 'items.id'),
  ]);
  return database.getFirstRow<QueriedPartition>(
    `SELECT partitions.id, has_passages AS hasPassages FROM search_partitions AS partitions
     CROSS JOIN items ON items.id = partitions.${endItemColumn}
     WHERE ${sql} ORDER BY partitions.id ${order} LIMIT 1`,
    parameters,
  );
}

/**
 * FTS5 expands every prefix of a query before it compares them. Trying the longest term alone,
 * which tends to be the rarest, saves that in the partitions that lack it.
 */
function isLongestTermAbsent(database: Database, partitionId: number, query: IndexQuery): boolean {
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
  partition: QueriedPartition,
  query: IndexQuery,
  window: ItemWindow,
): ItemKey[] {
  if (isLongestTermAbsent(database, partition.id, query)) {
    return [];
  }
  const { sql, parameters } = joinConditions([
    buildMatchSource(partition, query),
    buildKeysetCondition(window, 'item_id'),
  ]);
  return database.getAllRows<ItemKey>(
    `SELECT sort_key AS sortKey, item_id AS itemId FROM ${sql}
     ORDER BY matches.rowid ${DIRECTION_SQL[window.direction].order} LIMIT ?`,
    [...parameters, window.limit],
  );
}

export function countMatches(
  database: Database,
  partition: QueriedPartition,
  query: IndexQuery,
): number {
  if (isLongestTermAbsent(database, partition.id, query)) {
    return 0;
  }
  const { sql, parameters } = buildMatchSource(partition, query);
  const countSql = `SELECT count(*) AS count FROM ${sql}`;
  return database.getFirstRow<{ count: number }>(countSql, parameters)?.count ?? 0;
}
