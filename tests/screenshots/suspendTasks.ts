import { setDevState } from '../browser/app';

/**
 * Holds a loading state for a screenshot. On the slow device a task yields after its first record,
 * through a timer without delay, and such timers no longer fire.
 */
export async function suspendTasks(page) {
  await setDevState(page, { isSlowDevice: true });
  await page.evaluate(() => {
    const startTimer = globalThis.setTimeout;
    globalThis.setTimeout = (callback, delayMs) => delayMs !== 0 && startTimer(callback, delayMs);
  });
}
