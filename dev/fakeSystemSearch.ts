import type { SystemSearch, SystemSearchEntry } from '../src/types/platform';

export interface FakeSystemSearch extends SystemSearch {
  listEntries(): SystemSearchEntry[];
  /** Taps a result. Without a listener the tap is kept, as it is for a cold start. */
  openResult(itemId: number): void;
}

export function createFakeSystemSearch(): FakeSystemSearch {
  const entries = new Map<number, SystemSearchEntry>();
  const listeners = new Set<(itemId: number) => void>();
  let pendingItemId: number | null = null;

  function deliverPendingResult(): void {
    const itemId = pendingItemId;
    if (itemId !== null && listeners.size > 0) {
      pendingItemId = null;
      listeners.forEach((listener) => listener(itemId));
    }
  }

  return {
    isSupported: true,
    async addEntries(newEntries) {
      newEntries.forEach((entry) => entries.set(entry.itemId, entry));
    },
    async removeArchiveEntries(archiveId) {
      for (const entry of entries.values()) {
        if (entry.archiveId === archiveId) {
          entries.delete(entry.itemId);
        }
      }
    },
    addResultListener(listener) {
      listeners.add(listener);
      deliverPendingResult();
      return () => void listeners.delete(listener);
    },
    listEntries: () => [...entries.values()],
    openResult(itemId) {
      pendingItemId = itemId;
      deliverPendingResult();
    },
  };
}
