import { listArchives } from '../../database/archiveRepository';
import { skipNewerItems, type ItemKey, type ItemWindow } from '../../database/itemQueryConditions';
import { countFilteredItems, listItemKeys } from '../../database/itemQueryRepository';
import { listPersonIds } from '../../database/peopleRepository';
import {
  countMatches,
  findNextPartition,
  listMatchingKeys,
  type IndexQuery,
  type QueriedPartition,
} from '../../database/searchQueryRepository';
import type { Database } from '../../types/database';
import type { Archive } from '../../types/model';
import type { ItemQuery } from '../../types/query';
import { normalizePersonKey } from '../search/personKey';
import { parseSearchTerms } from '../search/searchTerms';
import { getPersonToken } from '../search/tokens';

/** Returns the ready archive `archiveId`, or every ready archive when it is absent. */
export function listQueriedArchives(database: Database, archiveId?: number): Archive[] {
  return listArchives(database).filter(({ id }) => archiveId === undefined || id === archiveId);
}

/** True when the query's results are incomplete until the search index is complete. */
function needsSearchIndex({ text = '', people = [] }: ItemQuery): boolean {
  return text.trim() !== '' || people.length > 0;
}

/**
 * Yields the IDs of the archive's matching items that follow `window.after`, in batches of up to
 * `window.limit`. Each step takes a few milliseconds, and a batch can be empty.
 */
export function* scanItemIds(
  database: Database,
  archiveId: number,
  query: ItemQuery,
  requestedWindow: ItemWindow,
): Generator<number[]> {
  const window = skipNewerItems(requestedWindow, query.dateRange);
  if (!needsSearchIndex(query)) {
    yield* scanBatches(window, (batch) => listItemKeys(database, archiveId, query, batch));
    return;
  }
  const indexQuery = buildIndexQuery(database, archiveId, query);
  if (indexQuery) {
    for (const partition of scanPartitions(database, archiveId, window)) {
      yield* scanBatches(window, (batch) =>
        listMatchingKeys(database, partition, indexQuery, batch),
      );
    }
  }
}

/** Yields numbers whose sum is the count of the archive's matching items. */
export function* scanItemCounts(
  database: Database,
  archiveId: number,
  query: ItemQuery,
): Generator<number> {
  if (!needsSearchIndex(query)) {
    yield countFilteredItems(database, archiveId, query);
    return;
  }
  const indexQuery = buildIndexQuery(database, archiveId, query);
  if (indexQuery) {
    for (const partition of scanPartitions(database, archiveId, {
      after: null,
      direction: 'forward',
    })) {
      yield countMatches(database, partition, indexQuery);
    }
  }
}

/** Returns null when nothing can match: the text has no word, or the people are unknown. */
function buildIndexQuery(
  database: Database,
  archiveId: number,
  query: ItemQuery,
): IndexQuery | null {
  const { text = '', people = [] } = query;
  const termGroups = parseSearchTerms(text).map((term) => [term]);
  if (people.length > 0) {
    const personIds = listPersonIds(database, archiveId, people.map(normalizePersonKey));
    termGroups.push(personIds.map((id) => ({ tokens: [getPersonToken(id)], isPrefix: false })));
  }
  const canMatch = termGroups.length > 0 && termGroups.every((terms) => terms.length > 0);
  return canMatch ? { termGroups, filter: query } : null;
}

/** Looks each partition up when it is due, because one can be dropped while the caller yields. */
function* scanPartitions(
  database: Database,
  archiveId: number,
  window: Omit<ItemWindow, 'limit'>,
): Generator<QueriedPartition> {
  let partition = findNextPartition(database, archiveId, window, null);
  while (partition !== null) {
    yield partition;
    partition = findNextPartition(database, archiveId, window, partition.id);
  }
}

function* scanBatches(
  window: ItemWindow,
  listKeys: (batch: ItemWindow) => ItemKey[],
): Generator<number[]> {
  let after = window.after;
  do {
    const keys = listKeys({ ...window, after });
    yield keys.map(({ itemId }) => itemId);
    after = keys[window.limit - 1] ?? null;
  } while (after !== null);
}
