import {
  deleteSystemSearchCursor,
  listIndexedArchiveIds,
  listSystemSearchItems,
  saveSystemSearchCursor,
  type SystemSearchCursor,
  type SystemSearchItem,
} from '../../database/systemSearchRepository';
import type { SystemSearchEntry } from '../../types/platform';
import type { ServiceContext } from '../serviceContext';

export const SYSTEM_SEARCH_BATCH_SIZE = 500;

function buildEntry(archiveId: number, item: SystemSearchItem): SystemSearchEntry {
  return {
    itemId: item.id,
    archiveId,
    title: item.subject || '(No subject)',
    description: [item.sender, item.bodyTextSnippet].filter(Boolean).join('\n'),
    date: item.dateUtc,
  };
}

/** Adds the items that follow `cursor`. Repeating a batch is harmless: entries are keyed by ID. */
export async function addEntryBatch(
  { database, systemSearch }: ServiceContext,
  cursor: SystemSearchCursor,
): Promise<void> {
  const { archiveId } = cursor;
  const items = listSystemSearchItems(database, cursor, SYSTEM_SEARCH_BATCH_SIZE);
  saveSystemSearchCursor(database, cursor, false);
  await systemSearch.addEntries(items.map((item) => buildEntry(archiveId, item)));
  const lastItemId = items.at(-1)?.id ?? cursor.lastItemId;
  const isComplete = items.length < SYSTEM_SEARCH_BATCH_SIZE;
  saveSystemSearchCursor(database, { archiveId, lastItemId }, isComplete);
}

/** Rewinds the cursor first, so that a removal that is interrupted leaves no gap on re-indexing. */
export async function removeArchiveEntries(
  { database, systemSearch }: ServiceContext,
  archiveId: number,
): Promise<void> {
  if (!listIndexedArchiveIds(database).includes(archiveId)) {
    return;
  }
  saveSystemSearchCursor(database, { archiveId, lastItemId: 0 }, false);
  await systemSearch.removeArchiveEntries(archiveId);
  deleteSystemSearchCursor(database, archiveId);
}
