import type { JobProgress } from '../../types/job';
import { formatRemainingTime } from '../../utils/remainingTime';

/** A rate measured over a shorter time gives an unstable estimate. */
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

/** Extrapolates the rate so far. Returns a dash until there is a rate. */
export function describeRemainingTime({
  processed,
  total,
  elapsedMs,
}: Pick<JobProgress, 'processed' | 'total' | 'elapsedMs'>): string {
  if (processed === 0 || elapsedMs < MIN_SAMPLE_MS) {
    return '–';
  }
  return formatRemainingTime(((total - processed) * elapsedMs) / processed);
}
