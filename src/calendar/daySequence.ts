import type { Frequency, Recurrence, RecurrencePattern } from '../types/eventRecords';
import { findFirstIndex } from './binarySearch';
import {
  buildDayNumber,
  type DayNumber,
  findOrdinalDay,
  getDateParts,
  getMonthLength,
  getWeekday,
  parseLocalDate,
} from './localDays';

/** Outlook's calendar ends with the year 4500. */
const LAST_DAY = buildDayNumber(4500, 12, 31);

/**
 * The days of a series, before deletions. Any of them is computed directly from its index, so the
 * cost of a month does not depend on the age of the series.
 */
export interface DaySequence {
  getDay(index: number): DayNumber;
  /** Returns the number of occurrences before `day`; with `Infinity`, that of the whole series. */
  countBefore(day: DayNumber): number;
}

type DayGetter = (index: number) => DayNumber;

function getDayInMonth(
  pattern: Exclude<RecurrencePattern, { type: 'daily' | 'weekly' }>,
  year: number,
  month: number,
): DayNumber {
  if ('ordinal' in pattern) {
    return findOrdinalDay(year, month, pattern.weekdays, pattern.ordinal);
  }
  // Outlook moves the 29th to the 31st to the last day of a shorter month.
  return buildDayNumber(year, month, Math.min(pattern.dayOfMonth, getMonthLength(year, month)));
}

/** Counts from the start of the week, month or year of `firstDay`. Weeks start on Sunday. */
function createPatternGetter({ pattern, interval }: Frequency, firstDay: DayNumber): DayGetter {
  if (pattern.type === 'daily') {
    return (index) => firstDay + index * interval;
  }
  if (pattern.type === 'weekly') {
    const { weekdays } = pattern;
    const sunday = firstDay - getWeekday(firstDay);
    return (index) =>
      sunday +
      Math.floor(index / weekdays.length) * interval * 7 +
      weekdays[index % weekdays.length]!;
  }
  const { year, month } = getDateParts(firstDay);
  return 'month' in pattern
    ? (index) => getDayInMonth(pattern, year + index * interval, pattern.month)
    : (index) => getDayInMonth(pattern, year, month + index * interval);
}

function findIndexOfDay(getDay: DayGetter, day: DayNumber): number {
  let upperBound = 1;
  while (getDay(upperBound) < day) {
    upperBound *= 2;
  }
  return findFirstIndex(upperBound, (index) => getDay(index) >= day);
}

/** False when `firstDay` is not one of the days that the pattern produces. */
export function isPatternDay(frequency: Frequency, firstDay: DayNumber): boolean {
  const getPatternDay = createPatternGetter(frequency, firstDay);
  return getPatternDay(findIndexOfDay(getPatternDay, firstDay)) === firstDay;
}

/** `firstDay` is always the first occurrence (RFC 5545, section 3.8.5.3). */
export function createDaySequence(recurrence: Recurrence, firstDay: DayNumber): DaySequence {
  const { end } = recurrence;
  const getPatternDay = createPatternGetter(recurrence, firstDay);
  const secondIndex = findIndexOfDay(getPatternDay, firstDay + 1);
  const getDay: DayGetter = (index) =>
    index === 0 ? firstDay : getPatternDay(secondIndex + index - 1);
  const lastDay = end.type === 'date' ? parseLocalDate(end.lastDate) : LAST_DAY;
  const maxCount = end.type === 'count' ? end.count : Infinity;
  return {
    getDay,
    countBefore: (day) => Math.min(findIndexOfDay(getDay, Math.min(day, lastDay + 1)), maxCount),
  };
}
