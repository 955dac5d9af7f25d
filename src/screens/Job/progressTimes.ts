import type { JobProgress } from '../../types/job';

/** A rate measured over a shorter time gives an estimate that jumps about. */
const MIN_SAMPLE_MS = 2000;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Returns "1:24" or "1:02:03". */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const leadingText = hours > 0 ? `${hours}:${padTwoDigits(minutes % 60)}` : minutes;
  return `${leadingText}:${padTwoDigits(seconds % 60)}`;
}

/** Returns "40 s", "12 min" or "3 h", or a dash until there is a rate. */
export function formatRemainingTime({
  processed,
  total,
  elapsedMs,
}: Pick<JobProgress, 'processed' | 'total' | 'elapsedMs'>): string {
  if (processed === 0 || elapsedMs < MIN_SAMPLE_MS) {
    return '–';
  }
  const seconds = ((total - processed) * elapsedMs) / processed / 1000;
  if (seconds <= 55) {
    return `${Math.max(5, Math.ceil(seconds / 5) * 5)} s`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 120 ? `${minutes} min` : `${Math.round(minutes / 60)} h`;
}
