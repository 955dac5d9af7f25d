import type { ItemWindow } from '../../database/itemQueryConditions';
import { getItemKey, listEntries, sortItemIds } from '../../database/itemQueryRepository';
import type { Database } from '../../types/database';
import { AppError } from '../../types/errors';
import { ITEM_KINDS, type ItemKind } from '../../types/model';
import type { ItemPage, ItemQuery } from '../../types/query';
import type { Task } from '../../types/task';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';
import { listQueriedArchives, scanItemCounts, scanItemIds } from './itemScan';

const DEFAULT_PAGE_SIZE = 50;

export interface PageRequest {
  /** The `nextCursor` of the previous page; null or absent for the first page. */
  afterItemId?: number | null;
  pageSize?: number;
}

interface AdjacentItemIds {
  previousId: number | null;
  nextId: number | null;
}

/** Runs `work` as an unlocked feature that can yield. */
export async function runReadTask<Result>(
  context: ServiceContext,
  work: (task: Task) => Promise<Result>,
): Promise<Result> {
  assertUnlocked(context);
  return context.tasks.runTask({ kind: 'read' }, work);
}

export function listItemPage(
  context: ServiceContext,
  query: ItemQuery,
  { afterItemId = null, pageSize = DEFAULT_PAGE_SIZE }: PageRequest = {},
): Promise<ItemPage> {
  const { database } = context;
  return runReadTask(context, async (task) => {
    const window = createWindow(database, afterItemId, 'forward', pageSize + 1);
    const itemIds = await findItemIds(database, query, window, task);
    const pageItemIds = itemIds.slice(0, pageSize);
    return {
      entries: listEntries(database, pageItemIds),
      nextCursor: itemIds.length > pageSize ? (pageItemIds.at(-1) ?? null) : null,
    };
  });
}

export function countItems(context: ServiceContext, query: ItemQuery): Promise<number> {
  return runReadTask(context, async (task) => {
    let itemCount = 0;
    for (const archive of listQueriedArchives(context.database, query.archiveId)) {
      for (const count of scanItemCounts(context.database, archive.id, query)) {
        itemCount += count;
        await task.yieldIfDue();
      }
    }
    return itemCount;
  });
}

/** Returns the kinds of which `query` matches at least one item. */
export async function listMatchingKinds(
  context: ServiceContext,
  query: ItemQuery,
): Promise<ItemKind[]> {
  const matchingKinds: ItemKind[] = [];
  for (const kind of query.kinds ?? ITEM_KINDS) {
    const page = await listItemPage(context, { ...query, kinds: [kind] }, { pageSize: 1 });
    if (page.entries.length > 0) {
      matchingKinds.push(kind);
    }
  }
  return matchingKinds;
}

/** Returns the items above and below `itemId` in the list of `query`. */
export function getAdjacentItemIds(
  context: ServiceContext,
  query: ItemQuery,
  itemId: number,
): Promise<AdjacentItemIds> {
  const { database } = context;
  return runReadTask(context, async (task) => {
    const findAdjacentIds = (direction: ItemWindow['direction']): Promise<number[]> =>
      findItemIds(database, query, createWindow(database, itemId, direction, 1), task);
    return {
      previousId: (await findAdjacentIds('backward')).at(-1) ?? null,
      nextId: (await findAdjacentIds('forward'))[0] ?? null,
    };
  });
}

function createWindow(
  database: Database,
  afterItemId: number | null,
  direction: ItemWindow['direction'],
  limit: number,
): ItemWindow {
  const after = afterItemId === null ? null : getItemKey(database, afterItemId);
  if (afterItemId !== null && after === null) {
    throw new AppError('itemNotFound', `afterItemId ${afterItemId} does not exist`);
  }
  return { after, direction, limit };
}

/** Returns at least the window's items of each queried archive, merged in list order. */
async function findItemIds(
  database: Database,
  query: ItemQuery,
  window: ItemWindow,
  task: Task,
): Promise<number[]> {
  const itemIds: number[] = [];
  for (const archive of listQueriedArchives(database, query.archiveId)) {
    const sufficientLength = itemIds.length + window.limit;
    for (const batch of scanItemIds(database, archive.id, query, window)) {
      itemIds.push(...batch);
      if (itemIds.length >= sufficientLength) {
        break;
      }
      await task.yieldIfDue();
    }
  }
  return sortItemIds(database, itemIds);
}
