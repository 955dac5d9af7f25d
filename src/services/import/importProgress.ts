import type { ItemCounts } from '../../types/model';
import { throttleProgress } from '../../utils/throttle';
import type { ServiceContext } from '../serviceContext';

/** Publishes the share of the scan that is done, scaled to the size of the source. */
export function createProgressReporter(
  context: ServiceContext,
  workBytes: number,
  getItemCounts: () => ItemCounts,
): (byteCount: number) => void {
  let doneBytes = 0;
  const publishProgress = throttleProgress(() => {
    const doneFraction = Math.min(1, doneBytes / Math.max(1, workBytes));
    context.store.setState(({ importProgress }) => ({
      importProgress: importProgress && {
        ...importProgress,
        processedBytes: Math.round(importProgress.totalBytes * doneFraction),
        counts: getItemCounts(),
      },
    }));
  });
  return (byteCount) => {
    doneBytes += byteCount;
    publishProgress();
  };
}
