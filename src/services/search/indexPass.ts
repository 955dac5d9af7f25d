import { getItemKey, listEntries } from '../../database/itemQueryRepository';
import {
  deletePartition,
  getLastPartition,
  markIndexComplete,
  MAX_APPENDED_DOCUMENTS,
} from '../../database/searchPartitionRepository';
import type { Database } from '../../types/database';
import type { Item } from '../../types/model';
import type { Task } from '../../types/task';
import { openArchiveReader } from '../archives/archiveReader';
import { scanItemIds } from '../browse/itemScan';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { withResources } from '../withResources';
import { listCrashedItemIds, openIndexMarker } from './crashGuard';
import { assertIndexSpace } from './indexSpace';
import { IndexWriter } from './indexWriter';
import { readSearchableContent } from './readSearchableContent';
import { getRowContent } from './searchableContent';

/** Each notification makes an open search run again, so it is rarer than other progress. */
const NOTIFICATION_INTERVAL_MS = 1000;
const FOREGROUND_POLL_INTERVAL_MS = 200;

/** Indexes the items that follow the last indexed one in list order, so the newest come first. */
export async function indexRemainingItems(
  context: ServiceContext,
  archiveId: number,
  task: Task,
): Promise<void> {
  const { database, store } = context;
  deleteUnfinishedPartition(database, archiveId);
  assertIndexSpace(context);
  const writer = new IndexWriter(context, archiveId, task);
  await withResources(async (addResource) => {
    const reader = addResource(openArchiveReader(context, archiveId, task));
    const marker = addResource(openIndexMarker(context, archiveId));
    const crashedItemIds = listCrashedItemIds(database);
    let nextNotificationTime = 0;
    for (const item of scanRemainingItems(database, archiveId)) {
      await waitForForegroundTasks(context, task);
      marker.setItemId(item.id);
      const content = crashedItemIds.includes(item.id)
        ? getRowContent(item)
        : await readSearchableContent(reader, item, task);
      await writer.addItem(item.id, content);
      marker.setItemId(null);
      if (Date.now() >= nextNotificationTime) {
        nextNotificationTime = Date.now() + NOTIFICATION_INTERVAL_MS;
        notifyChange(store, 'index');
      }
    }
  });
  await writer.finishPartition();
  markIndexComplete(database, archiveId);
}

/** A pass that stopped inside a long item leaves some of its passages and no entry. */
function deleteUnfinishedPartition(database: Database, archiveId: number): void {
  const partition = getLastPartition(database, archiveId);
  if (partition?.itemCount === 0) {
    deletePartition(database, partition.id);
  }
}

function* scanRemainingItems(database: Database, archiveId: number): Generator<Item> {
  const lastPartition = getLastPartition(database, archiveId);
  const after = lastPartition && getItemKey(database, lastPartition.lastItemId);
  const window = { after, direction: 'forward', limit: MAX_APPENDED_DOCUMENTS } as const;
  for (const itemIds of scanItemIds(database, archiveId, {}, window)) {
    yield* listEntries(database, itemIds).map(({ item }) => item);
  }
}

/** Polls instead of awaiting the other tasks, so that a cancellation ends the wait. */
async function waitForForegroundTasks({ tasks }: ServiceContext, task: Task): Promise<void> {
  await task.yieldIfDue();
  while (tasks.hasTask({ kind: 'import' }) || tasks.hasTask({ kind: 'job' })) {
    await new Promise((resolve) => setTimeout(resolve, FOREGROUND_POLL_INTERVAL_MS));
    await task.yieldIfDue();
  }
}
