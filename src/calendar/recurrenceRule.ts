import type {
  Recurrence,
  RecurrencePattern,
  Schedule,
  TimeZone,
  Weekday,
  WeekOrdinal,
} from '../types/eventRecords';
import { formatBasicDate, formatBasicUtcTime } from './basicFormat';
import { DAY_MS, getMonthLength, parseLocalDate, WEEKDAY_CODES } from './localDays';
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

/** RFC 5545 skips a month that lacks the day, whereas Outlook uses that month's last day. */
const LATE_MONTH_DAY_PARTS: Record<number, string> = {
  29: 'BYMONTHDAY=28,29;BYSETPOS=-1',
  30: 'BYMONTHDAY=28,29,30;BYSETPOS=-1',
  31: 'BYMONTHDAY=-1',
};

function formatWeekdays(weekdays: readonly Weekday[]): string {
  return weekdays.map((weekday) => WEEKDAY_CODES[weekday]).join(',');
}

/** More importers read an ordinal in BYDAY than read BYSETPOS. */
function formatOrdinalWeekdays(weekdays: readonly Weekday[], ordinal: WeekOrdinal): string {
  return weekdays.length === 1
    ? `BYDAY=${ordinal}${formatWeekdays(weekdays)}`
    : `BYDAY=${formatWeekdays(weekdays)};BYSETPOS=${ordinal}`;
}

function listPatternParts(pattern: RecurrencePattern): string[] {
  switch (pattern.type) {
    case 'daily':
      return [];
    case 'weekly':
      return [`BYDAY=${formatWeekdays(pattern.weekdays)}`, 'WKST=SU'];
    case 'absoluteMonthly':
      return [LATE_MONTH_DAY_PARTS[pattern.dayOfMonth] ?? `BYMONTHDAY=${pattern.dayOfMonth}`];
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
  { pattern, interval, end }: Recurrence,
  timeZone: TimeZone | null,
): string {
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
  return [...parts, ...listPatternParts(pattern)].join(';');
}

export function formatRecurrenceRule({
  recurrence,
  allDayDates,
  timeZone,
}: Schedule): string | null {
  return recurrence && formatRule(recurrence, allDayDates ? null : timeZone);
}
