import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import type { Timestamp } from '../types/time';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const MONTH_FIRST_REGIONS = /-(US|CA|PH)\b/;

const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });

// The app's text is English, so the region decides only the order of a date and the clock.
const isMonthFirst = MONTH_FIRST_REGIONS.test(integerFormat.resolvedOptions().locale);
const DATE_OPTIONS = { locale: isMonthFirst ? enUS : enGB };

export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

/** Returns "1 email" or "1,204 emails". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** Rounds down, so that 100% means complete. */
export function formatPercent(fraction: number): string {
  return percentFormat.format(Math.floor(fraction * 100) / 100);
}

/** Uses decimal units, as iOS does. */
export function formatBytes(byteCount: number): string {
  if (byteCount < 1000) {
    return formatCount(byteCount, 'byte');
  }
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  const numberFormat = value < 100 && unitIndex > 0 ? decimalFormat : integerFormat;
  return `${numberFormat.format(value)} ${BYTE_UNITS[unitIndex]}`;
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

/** Formats `time` in the device's zone with a date-fns `pattern`. */
export function formatPattern(time: Timestamp | Date, pattern: string): string {
  return format(time, pattern, DATE_OPTIONS);
}

/** Returns "28 Nov 2024". */
export function formatDate(time: Timestamp | Date): string {
  return formatPattern(time, 'PP');
}

/** Returns "28 Nov". */
export function formatDayAndMonth(time: Timestamp | Date): string {
  return formatPattern(time, isMonthFirst ? 'MMM d' : 'd MMM');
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
