/** The clock is read for each item, so a longer gap means that the system suspended the app. */
export const MAX_CLOCK_STEP_MS = 30_000;

/** Returns a function that gives `initialMs` plus the time since, without long suspensions. */
export function startRunningTime(initialMs: number): () => number {
  let elapsedMs = initialMs;
  let lastTime = Date.now();
  return () => {
    const now = Date.now();
    // The step is negative when the user sets the clock back.
    elapsedMs += Math.min(Math.max(now - lastTime, 0), MAX_CLOCK_STEP_MS);
    lastTime = now;
    return elapsedMs;
  };
}
