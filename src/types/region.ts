import type { TimeZone } from './eventRecords';
import type { Timestamp } from './time';

/** Formats numbers and dates for one locale. */
export interface LocaleFormat {
  /** The app's text is English, so a locale decides only the order of a date and the clock. */
  isMonthFirst: boolean;
  formatNumber(value: number): string;
  /** Returns "1 email" or "1,204 emails". */
  formatCount(count: number, noun: string, pluralNoun?: string): string;
  /** Uses decimal units, as iOS does. */
  formatBytes(byteCount: number): string;
  /** Formats `time` in the device's zone with a date-fns `pattern`. */
  formatPattern(time: Timestamp | Date, pattern: string): string;
}

/** The locale and time zone in which an item is described. */
export interface Region extends LocaleFormat {
  timeZone: TimeZone;
}
