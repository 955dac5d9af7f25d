import type { ItemCounts } from '../../types/model';
import { throttleProgress } from '../../utils/throttle';
import type { ServiceContext } from '../serviceContext';

const MIN_ESTIMATE_SAMPLE_MS = 2000;

/** Publishes the share of the scan that is done, scaled to the size of the source. */
export function createProgressReporter(
  context: ServiceContext,
  workBytes: number,
  getItemCounts: () => ItemCounts,
): (byteCount: number) => void {
  const startedAt = Date.now();
  let doneBytes = 0;
  const publishProgress = throttleProgress(() => {
    const doneFraction = Math.min(1, doneBytes / Math.max(1, workBytes));
    const elapsedMs = Date.now() - startedAt;
    const canEstimate = elapsedMs >= MIN_ESTIMATE_SAMPLE_MS && doneFraction > 0;
    context.store.setState(({ importProgress }) => ({
      importProgress: importProgress && {
        ...importProgress,
        processedBytes: Math.round(importProgress.totalBytes * doneFraction),
        remainingMs: canEstimate ? elapsedMs / doneFraction - elapsedMs : null,
        counts: getItemCounts(),
      },
    }));
  });
  return (byteCount) => {
    doneBytes += byteCount;
    publishProgress();
  };
}
