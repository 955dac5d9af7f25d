import type { ItemSelection } from '../../types/query';
import type { ServiceContext } from '../serviceContext';
import { listQueriedArchives, scanItemIds } from './itemScan';

const SELECTION_PAGE_SIZE = 1000;

/** Yields the selected IDs in pages, some of which can be empty. The caller checks the unlock. */
export function* listSelectionItemIds(
  { database }: ServiceContext,
  selection: ItemSelection,
): Iterable<number[]> {
  if (selection.type === 'items') {
    for (let start = 0; start < selection.itemIds.length; start += SELECTION_PAGE_SIZE) {
      yield selection.itemIds.slice(start, start + SELECTION_PAGE_SIZE);
    }
    return;
  }
  const excludedItemIds = new Set(selection.excludedItemIds);
  const window = { after: null, direction: 'forward', limit: SELECTION_PAGE_SIZE } as const;
  for (const archive of listQueriedArchives(database, selection.query.archiveId)) {
    for (const itemIds of scanItemIds(database, archive.id, selection.query, window)) {
      yield itemIds.filter((itemId) => !excludedItemIds.has(itemId));
    }
  }
}
