const POLL_INTERVAL_MS = 5;

/** The test's own timeout ends a wait for a condition that never holds. */
export async function waitUntil(condition) {
  while (!condition()) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
