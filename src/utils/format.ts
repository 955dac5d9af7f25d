import type { Timestamp } from '../types/time';
import { DEVICE_FORMAT, DEVICE_LOCALE } from './localeFormat';

const percentFormat = new Intl.NumberFormat(DEVICE_LOCALE, { style: 'percent' });

export const { formatNumber, formatCount, formatBytes, formatPattern } = DEVICE_FORMAT;

/** Rounds down, so that 100% means complete. */
export function formatPercent(fraction: number): string {
  return percentFormat.format(Math.floor(fraction * 100) / 100);
}

/** Returns "26 s", "2 min 26 s" or "1 h 5 min". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return minutes < 60
    ? `${minutes} min ${seconds % 60} s`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(values: readonly string[]): string {
  return values.length < 2
    ? values.join('')
    : `${values.slice(0, -1).join(', ')} and ${values.at(-1)}`;
}

/** Returns "28 Nov 2024". */
export function formatDate(time: Timestamp | Date): string {
  return formatPattern(time, 'PP');
}

/** Returns "28 Nov". */
export function formatDayAndMonth(time: Timestamp | Date): string {
  return formatPattern(time, DEVICE_FORMAT.isMonthFirst ? 'MMM d' : 'd MMM');
}

/** Returns "November 2024". */
export function formatMonth(time: Timestamp | Date): string {
  return formatPattern(time, 'LLLL yyyy');
}

/** Returns "09:41". */
export function formatTime(time: Timestamp | Date): string {
  return formatPattern(time, 'p');
}

/** Returns "28 Nov 2024, 09:41". */
export function formatDateTime(time: Timestamp | Date): string {
  return formatPattern(time, 'PPp');
}
