/** Returns "40 s", "12 min" or "3 h". It rounds coarsely, so that a changing estimate is stable. */
export function formatRemainingTime(remainingMs: number): string {
  const seconds = remainingMs / 1000;
  if (seconds <= 55) {
    return `${Math.max(5, Math.ceil(seconds / 5) * 5)} s`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 120 ? `${minutes} min` : `${Math.round(minutes / 60)} h`;
}
