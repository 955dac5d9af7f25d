const POLL_INTERVAL_MS = 5;

/** The test's own timeout ends a wait for a condition that never holds. */
export async function waitUntil(condition) {
  while (!condition()) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Resolves after the pending promise callbacks and the timers without delay have run. */
export function waitForMacrotask() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
