import type { SearchEntry, SystemSearchModule } from '../../../modules/system-search';
import type { SystemSearch, SystemSearchEntry } from '../../types/platform';

function formatDomain(archiveId: number): string {
  return `archive-${archiveId}`;
}

function convertEntry(entry: SystemSearchEntry): SearchEntry {
  return {
    identifier: String(entry.itemId),
    domain: formatDomain(entry.archiveId),
    title: entry.title,
    summary: entry.description,
    timestampMs: entry.date,
  };
}

export function createSpotlightSearch(nativeModule: SystemSearchModule): SystemSearch {
  return {
    isSupported: true,
    addEntries: (entries) => nativeModule.addEntries(entries.map(convertEntry)),
    removeArchiveEntries: (archiveId) => nativeModule.removeDomain(formatDomain(archiveId)),
    addResultListener(listener) {
      async function deliverPendingResult(): Promise<void> {
        const identifier = await nativeModule.takePendingResult();
        if (identifier) {
          listener(Number(identifier));
        }
      }

      const subscription = nativeModule.addListener('onResultPending', deliverPendingResult);
      void deliverPendingResult();
      return () => subscription.remove();
    },
  };
}
