import { getItemKey, listEntries } from '../../database/itemQueryRepository';
import {
  getLastPartition,
  isPartitionFull,
  markIndexComplete,
  MAX_APPENDED_DOCUMENTS,
  mergePartitionSegments,
} from '../../database/searchPartitionRepository';
import type { Database } from '../../types/database';
import type { Item } from '../../types/model';
import type { Task } from '../../types/task';
import { repeatBatch } from '../../utils/batches';
import { openArchiveReader } from '../archives/archiveReader';
import { scanItemIds } from '../browse/itemScan';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { createIndexDocument, writeIndexDocuments, type IndexDocument } from './indexDocuments';
import { readSearchableContent } from './readSearchableContent';

/** A transaction cannot yield. This limit keeps one near the time budget of a task. */
const MAX_BATCH_TEXT_LENGTH = 120_000;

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
  let documents: IndexDocument[] = [];
  let textLength = 0;
  let nextNotificationTime = 0;

  const reader = openArchiveReader(context, archiveId);
  try {
    for (const item of scanRemainingItems(database, archiveId)) {
      await waitForForegroundTasks(context, task);
      const document = createIndexDocument(item.id, await readSearchableContent(reader, item));
      documents.push(document);
      textLength += document.text.length;
      if (documents.length >= MAX_APPENDED_DOCUMENTS || textLength >= MAX_BATCH_TEXT_LENGTH) {
        await writeBatch(database, archiveId, documents, task);
        documents = [];
        textLength = 0;
      }
      if (Date.now() >= nextNotificationTime) {
        nextNotificationTime = Date.now() + NOTIFICATION_INTERVAL_MS;
        notifyChange(store, 'index');
      }
    }
  } finally {
    reader.close();
  }
  await writeBatch(database, archiveId, documents, task);
  const lastPartition = getLastPartition(database, archiveId);
  if (lastPartition) {
    await repeatBatch(task, () => mergePartitionSegments(database, lastPartition.id));
  }
  markIndexComplete(database, archiveId);
}

/** Merges a full partition before the next one starts, so that a resumed pass finishes the merge. */
async function writeBatch(
  database: Database,
  archiveId: number,
  documents: IndexDocument[],
  task: Task,
): Promise<void> {
  const partition = getLastPartition(database, archiveId);
  if (partition && isPartitionFull(partition)) {
    await repeatBatch(task, () => mergePartitionSegments(database, partition.id));
  }
  await task.yieldIfDue();
  writeIndexDocuments(database, archiveId, documents);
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
