/** Progress reaches the UI at most ten times a second. */
const PROGRESS_INTERVAL_MS = 100;

/** Returns a function that calls `report` unless it did so within the progress interval. */
export function throttleProgress(report: () => void): () => void {
  let nextReportTime = 0;
  return () => {
    const now = Date.now();
    if (now >= nextReportTime) {
      nextReportTime = now + PROGRESS_INTERVAL_MS;
      report();
    }
  };
}
