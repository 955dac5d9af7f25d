import { hasOccurrenceInRange } from '../../calendar/occurrences';
import { listFolders } from '../../database/folderRepository';
import { getItem } from '../../database/itemRepository';
import { listLogEntries } from '../../database/jobLogRepository';
import {
  filterItemIds,
  filterItemIdsByDate,
  listArchiveItemIds,
  listSeriesRelativeIds,
} from '../../database/jobScopeRepository';
import type { JobScope } from '../../types/job';
import type { RecordKind } from '../../types/model';
import type { Task } from '../../types/task';
import type { DateRange } from '../../types/time';
import { openArchiveReader } from '../archives/archiveReader';
import { listSelectionItemIds } from '../browse/selection';
import { isItemError } from '../itemErrors';
import type { ServiceContext } from '../serviceContext';

const PAGE_SIZE = 500;

/** True when the scope names items, and not whole folders. */
export function isSelectionScope(scope: JobScope): boolean {
  return scope.selection !== undefined || scope.retriedJobId !== undefined;
}

/**
 * Calls `visitPage` with the IDs of the scope's items that have one of `kinds`, each ID once.
 * A series and its modified occurrences are in the scope together or not at all.
 */
export async function visitScopePages(
  context: ServiceContext,
  task: Task,
  scope: JobScope,
  kinds: readonly RecordKind[],
  visitPage: (itemIds: number[]) => void,
): Promise<void> {
  const { database } = context;
  const { archiveId, dateRange, scopeFolderIds } = scope;
  const folderIds = listFolders(database, archiveId)
    .map((folder) => folder.id)
    .filter((folderId) => scopeFolderIds?.includes(folderId) ?? true);
  const canSplitSeries = dateRange !== undefined || isSelectionScope(scope);
  const visitedSeriesIds = new Set<number>();

  for (const candidateIds of listCandidatePages(context, scope)) {
    let itemIds = filterItemIds(database, candidateIds, kinds, folderIds);
    if (dateRange) {
      itemIds = await filterByDateRange(context, task, archiveId, itemIds, dateRange);
    }
    if (canSplitSeries) {
      const seriesIds = listSeriesRelativeIds(database, itemIds);
      itemIds = [...new Set([...itemIds, ...seriesIds])].filter((id) => !visitedSeriesIds.has(id));
      seriesIds.forEach((id) => visitedSeriesIds.add(id));
    }
    visitPage(itemIds);
    await task.yieldIfDue();
  }
}

function listCandidatePages(context: ServiceContext, scope: JobScope): Iterable<number[]> {
  if (scope.retriedJobId !== undefined) {
    return listSkippedPages(context, scope.retriedJobId);
  }
  return scope.selection
    ? listSelectionItemIds(context, scope.selection)
    : listArchivePages(context, scope.archiveId);
}

function* listArchivePages(context: ServiceContext, archiveId: number): Iterable<number[]> {
  let page = listArchiveItemIds(context.database, archiveId, 0, PAGE_SIZE);
  while (page.length > 0) {
    yield page;
    page = listArchiveItemIds(context.database, archiveId, page.at(-1)!, PAGE_SIZE);
  }
}

/** An item has one log entry per failed output, and its entries are adjacent. */
function* listSkippedPages(context: ServiceContext, jobId: number): Iterable<number[]> {
  let previousItemId = 0;
  let page = listLogEntries(context.database, jobId, 'skipped', 0, PAGE_SIZE);
  while (page.length > 0) {
    yield page.map(({ entry }) => entry.itemId).filter((itemId) => itemId !== previousItemId);
    const { id, entry } = page.at(-1)!;
    previousItemId = entry.itemId;
    page = listLogEntries(context.database, jobId, 'skipped', id, PAGE_SIZE);
  }
}

async function filterByDateRange(
  context: ServiceContext,
  task: Task,
  archiveId: number,
  itemIds: number[],
  range: DateRange,
): Promise<number[]> {
  const { matchingIds, seriesIds } = filterItemIdsByDate(context.database, itemIds, range);
  if (seriesIds.length === 0) {
    return matchingIds;
  }
  const reader = openArchiveReader(context, archiveId, task);
  const isSeriesInRange = async (itemId: number): Promise<boolean> => {
    try {
      const { record } = await reader.readItem(getItem(context.database, itemId)!);
      return record.kind === 'event' && hasOccurrenceInRange(record, range);
    } catch (error) {
      if (!isItemError(error)) {
        throw error;
      }
      // An unreadable series stays in the scope, so that the job reports it.
      return true;
    }
  };
  try {
    for (const itemId of seriesIds) {
      if (await isSeriesInRange(itemId)) {
        matchingIds.push(itemId);
      }
      await task.yieldIfDue();
    }
    return matchingIds;
  } finally {
    reader.close();
  }
}
