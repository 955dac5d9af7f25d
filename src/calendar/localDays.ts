import type { Weekday, WeekOrdinal } from '../types/eventRecords';
import type { LocalDate } from '../types/time';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;

/** A date without a zone, as the number of days since 1970-01-01. */
export type DayNumber = number;

const EPOCH_WEEKDAY = 4;

/** `month` is 1-based. A value past the end of the year or month carries into the next one. */
export function buildDayNumber(year: number, month: number, dayOfMonth: number): DayNumber {
  return Date.UTC(year, month - 1, dayOfMonth) / DAY_MS;
}

export function getDateParts(day: DayNumber): { year: number; month: number; dayOfMonth: number } {
  const date = new Date(day * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

export function getWeekday(day: DayNumber): Weekday {
  return ((((day + EPOCH_WEEKDAY) % 7) + 7) % 7) as Weekday;
}

export function getMonthLength(year: number, month: number): number {
  return buildDayNumber(year, month + 1, 1) - buildDayNumber(year, month, 1);
}

/** Returns the first to fourth, or the last, day of the month that is one of `weekdays`. */
export function findOrdinalDay(
  year: number,
  month: number,
  weekdays: readonly Weekday[],
  ordinal: WeekOrdinal,
): DayNumber {
  const step = Math.sign(ordinal);
  let day = ordinal > 0 ? buildDayNumber(year, month, 0) : buildDayNumber(year, month + 1, 1);
  let remainingCount = Math.abs(ordinal);
  while (remainingCount > 0) {
    day += step;
    if (weekdays.includes(getWeekday(day))) {
      remainingCount -= 1;
    }
  }
  return day;
}

export function parseLocalDate(date: LocalDate): DayNumber {
  return Date.parse(date) / DAY_MS;
}

export function formatLocalDate(day: DayNumber): LocalDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}
