import {
  getNextSystemSearchCursor,
  listIndexedArchiveIds,
  listOrphanedArchiveIds,
} from '../../database/systemSearchRepository';
import { getErrorCode } from '../../types/errors';
import type { Task } from '../../types/task';
import type { ServiceContext } from '../serviceContext';
import type { ServiceState } from '../serviceState';
import { addEntryBatch, removeArchiveEntries } from './systemSearchEntries';

export const SYSTEM_SEARCH_RETRY_DELAY_MS = 30_000;

function isIndexingAllowed({ entitlement, settings }: ServiceState): boolean {
  return entitlement.unlocked && settings.isSystemSearchEnabled;
}

/** Starts the next removal or batch. Returns null when the system index matches the app's state. */
function startNextStep(context: ServiceContext): Promise<void> | null {
  const { database, store, tasks } = context;
  const isAllowed = isIndexingAllowed(store.getState());
  const [archiveId] = isAllowed
    ? listOrphanedArchiveIds(database)
    : listIndexedArchiveIds(database);
  if (archiveId !== undefined) {
    return removeArchiveEntries(context, archiveId);
  }
  const cursor = isAllowed ? getNextSystemSearchCursor(database) : null;
  return (
    cursor &&
    tasks.runTask({ kind: 'systemSearch', archiveId: cursor.archiveId }, () =>
      addEntryBatch(context, cursor),
    )
  );
}

/**
 * Keeps the system index equal to the ready archives while the app is unlocked and the setting is
 * on, and empty otherwise. Returns the function that stops it.
 */
export function startSystemSearchSync(context: ServiceContext): () => void {
  let isRunning = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runSteps(task: Task): Promise<void> {
    try {
      // Each step reads the current state, so a change during the loop needs no second loop.
      let step = startNextStep(context);
      while (step) {
        await step;
        await task.yieldIfDue();
        step = isStopped ? null : startNextStep(context);
      }
    } catch (error) {
      if (!isStopped && getErrorCode(error) !== 'cancelled') {
        retryTimer = setTimeout(requestSync, SYSTEM_SEARCH_RETRY_DELAY_MS);
      }
    } finally {
      isRunning = false;
    }
  }

  function requestSync(): void {
    if (context.systemSearch.isSupported && !isRunning) {
      isRunning = true;
      clearTimeout(retryTimer);
      void context.tasks.runTask({ kind: 'systemSearch' }, runSteps);
    }
  }

  const unsubscribe = context.store.subscribe((state, previousState) => {
    if (
      isIndexingAllowed(state) !== isIndexingAllowed(previousState) ||
      state.revisions.archives !== previousState.revisions.archives
    ) {
      requestSync();
    }
  });
  requestSync();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Call it after the archive is marked deleted, so that no further batch starts. */
export async function removeArchiveFromSystemSearch(
  context: ServiceContext,
  archiveId: number,
): Promise<void> {
  await context.tasks.waitForTasks({ kind: 'systemSearch', archiveId });
  try {
    await removeArchiveEntries(context, archiveId);
  } catch {
    // The system's refusal must not block the deletion. The cursor row remains, so the sync retries.
  }
}
