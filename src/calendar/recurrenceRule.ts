import type {
  Recurrence,
  RecurrencePattern,
  Schedule,
  TimeZone,
  Weekday,
  WeekOrdinal,
} from '../types/eventRecords';
import { formatBasicDate, formatBasicUtcTime } from './basicFormat';
import { createDaySequence } from './daySequence';
import {
  DAY_MS,
  type DayNumber,
  getDateParts,
  getMonthLength,
  parseLocalDate,
  WEEKDAY_CODES,
} from './localDays';
import { getFirstDay } from './series';
import { resolveWallTime } from './wallTime';

const FREQUENCIES: Record<RecurrencePattern['type'], string> = {
  daily: 'DAILY',
  weekly: 'WEEKLY',
  absoluteMonthly: 'MONTHLY',
  relativeMonthly: 'MONTHLY',
  absoluteYearly: 'YEARLY',
  relativeYearly: 'YEARLY',
};

const COMMON_YEAR = 2001;
const SECOND_MS = 1000;
const MONTHS_PER_YEAR = 12;

/** RFC 5545 skips a month that lacks the day, whereas Outlook uses that month's last day. */
const LATE_MONTH_DAY_PARTS: Record<number, string> = {
  29: 'BYMONTHDAY=28,29;BYSETPOS=-1',
  30: 'BYMONTHDAY=28,29,30;BYSETPOS=-1',
  31: 'BYMONTHDAY=-1',
};

/** Twelve occurrences reach every month that the series ever does. */
function reachesShorterMonth(
  recurrence: Recurrence,
  firstDay: DayNumber,
  dayOfMonth: number,
): boolean {
  const days = createDaySequence(recurrence, firstDay);
  const length = Math.min(days.countBefore(Infinity), MONTHS_PER_YEAR);
  const months = Array.from({ length }, (_, index) => getDateParts(days.getDay(index)).month);
  return months.some((month) => getMonthLength(COMMON_YEAR, month) < dayOfMonth);
}

/** Not every importer reads BYSETPOS, so the plain day is written wherever it is exact. */
function formatMonthDay(recurrence: Recurrence, firstDay: DayNumber, dayOfMonth: number): string {
  const lateDayPart = LATE_MONTH_DAY_PARTS[dayOfMonth];
  return lateDayPart && reachesShorterMonth(recurrence, firstDay, dayOfMonth)
    ? lateDayPart
    : `BYMONTHDAY=${dayOfMonth}`;
}

function formatWeekdays(weekdays: readonly Weekday[]): string {
  return weekdays.map((weekday) => WEEKDAY_CODES[weekday]).join(',');
}

/** More importers read an ordinal in BYDAY than read BYSETPOS. */
function formatOrdinalWeekdays(weekdays: readonly Weekday[], ordinal: WeekOrdinal): string {
  return weekdays.length === 1
    ? `BYDAY=${ordinal}${formatWeekdays(weekdays)}`
    : `BYDAY=${formatWeekdays(weekdays)};BYSETPOS=${ordinal}`;
}

function listPatternParts(recurrence: Recurrence, firstDay: DayNumber): string[] {
  const { pattern } = recurrence;
  switch (pattern.type) {
    case 'daily':
      return [];
    case 'weekly':
      return [`BYDAY=${formatWeekdays(pattern.weekdays)}`, 'WKST=SU'];
    case 'absoluteMonthly':
      return [formatMonthDay(recurrence, firstDay, pattern.dayOfMonth)];
    case 'relativeMonthly':
      return [formatOrdinalWeekdays(pattern.weekdays, pattern.ordinal)];
    case 'absoluteYearly': {
      const isInEveryYear = pattern.dayOfMonth <= getMonthLength(COMMON_YEAR, pattern.month);
      return [`BYMONTH=${pattern.month}`, `BYMONTHDAY=${isInEveryYear ? pattern.dayOfMonth : -1}`];
    }
    case 'relativeYearly':
      return [`BYMONTH=${pattern.month}`, formatOrdinalWeekdays(pattern.weekdays, pattern.ordinal)];
  }
}

/** Returns the RRULE value. `timeZone` is null for a series of dates without times. */
export function formatRule(
  recurrence: Recurrence,
  firstDay: DayNumber,
  timeZone: TimeZone | null,
): string {
  const { pattern, interval, end } = recurrence;
  const parts = [`FREQ=${FREQUENCIES[pattern.type]}`];
  if (interval > 1) {
    parts.push(`INTERVAL=${interval}`);
  }
  if (end.type === 'count') {
    parts.push(`COUNT=${end.count}`);
  } else if (end.type === 'date' && timeZone) {
    const nextMidnight = resolveWallTime((parseLocalDate(end.lastDate) + 1) * DAY_MS, timeZone);
    parts.push(`UNTIL=${formatBasicUtcTime(nextMidnight - SECOND_MS)}`);
  } else if (end.type === 'date') {
    parts.push(`UNTIL=${formatBasicDate(end.lastDate)}`);
  }
  return [...parts, ...listPatternParts(recurrence, firstDay)].join(';');
}

export function formatRecurrenceRule(schedule: Schedule): string | null {
  const { recurrence, allDayDates, timeZone } = schedule;
  return recurrence && formatRule(recurrence, getFirstDay(schedule), allDayDates ? null : timeZone);
}
