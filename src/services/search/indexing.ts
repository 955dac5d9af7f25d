import { deleteRowBatch } from '../../database/archiveDeletionRepository';
import { getArchive, listArchives } from '../../database/archiveRepository';
import {
  countIndexedItems,
  deletePartition,
  getLastPartition,
  isIndexComplete,
  markIndexIncomplete,
} from '../../database/searchPartitionRepository';
import { ITEM_KINDS } from '../../types/model';
import type { IndexProgress } from '../../types/query';
import type { Task } from '../../types/task';
import { repeatBatch } from '../../utils/batches';
import { listQueriedArchives } from '../browse/itemScan';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { indexRemainingItems } from './indexPass';

/**
 * Indexes every ready archive, now and whenever the archives or the unlock change.
 * An index that lacked space continues at the next change. Returns the function that stops indexing.
 */
export function startIndexing(context: ServiceContext): () => void {
  let isStopped = false;
  let queue = Promise.resolve();

  function enqueueArchives(): void {
    for (const { id } of listArchives(context.database)) {
      queue = queue
        .then(() => (isStopped ? undefined : buildSearchIndex(context, id)))
        // `getIndexProgress` shows the user an index that has stopped.
        .catch(() => undefined);
    }
  }

  const unsubscribe = context.store.subscribe(({ revisions, entitlement }, previous) => {
    if (
      revisions.archives !== previous.revisions.archives ||
      entitlement.unlocked !== previous.entitlement.unlocked
    ) {
      enqueueArchives();
    }
  });
  enqueueArchives();
  return () => {
    isStopped = true;
    unsubscribe();
    void context.tasks.cancelTasks({ kind: 'index' });
  };
}

/** Completes the index of every ready archive, and rejects with the first error. */
export async function buildSearchIndexes(context: ServiceContext): Promise<void> {
  for (const { id } of listArchives(context.database)) {
    await buildSearchIndex(context, id);
  }
}

/** Continues the archive's index from where it stopped, and resolves when it is complete. */
export async function buildSearchIndex(context: ServiceContext, archiveId: number): Promise<void> {
  const { database, tasks, store } = context;
  const label = { kind: 'index', archiveId } as const;
  while (tasks.hasTask(label)) {
    await tasks.waitForTasks(label);
  }
  if (!getArchive(database, archiveId) || isIndexComplete(database, archiveId)) {
    return;
  }
  const completion = tasks.runTask(label, (task) => indexRemainingItems(context, archiveId, task));
  notifyChange(store, 'index');
  await completion.finally(() => notifyChange(store, 'index'));
}

/** An absent `archiveId` means every ready archive. */
export function getIndexProgress(context: ServiceContext, archiveId?: number): IndexProgress {
  const { database, tasks } = context;
  const progress = { indexedCount: 0, totalCount: 0, isComplete: true };
  for (const { id, counts } of listQueriedArchives(database, archiveId)) {
    progress.indexedCount += countIndexedItems(database, id);
    progress.totalCount += ITEM_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
    progress.isComplete &&= isIndexComplete(database, id);
  }
  return { ...progress, isRunning: tasks.hasTask({ kind: 'index' }) };
}

/** Removes the archive's text, people and threads. It can be repeated after an interruption. */
export async function deleteSearchIndex(
  { database, tasks }: ServiceContext,
  archiveId: number,
  task: Task,
): Promise<void> {
  await tasks.cancelTasks({ kind: 'index', archiveId });
  markIndexIncomplete(database, archiveId);
  let partition = getLastPartition(database, archiveId);
  while (partition) {
    deletePartition(database, partition.id);
    await task.yieldIfDue();
    partition = getLastPartition(database, archiveId);
  }
  for (const table of [
    'people',
    'thread_keys',
    'thread_members',
    'search_interruptions',
  ] as const) {
    await repeatBatch(task, () => deleteRowBatch(database, table, archiveId));
  }
}
