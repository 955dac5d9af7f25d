import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type {
  Recurrence,
  RecurrenceEnd,
  RecurrencePattern,
  Weekday,
  WeekOrdinal,
} from '../types/eventRecords';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const ORDINAL_NAMES: Record<WeekOrdinal, string> = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  [-1]: 'last',
};

/** The keys are the joined weekday numbers. */
const WEEKDAY_GROUP_NAMES: Record<string, string> = {
  '0123456': 'day',
  '12345': 'weekday',
  '06': 'weekend day',
};

const LEAP_YEAR = 2000;

function joinWeekdayNames(weekdays: readonly Weekday[], conjunction: string): string {
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday]);
  const lastName = names.pop();
  return names.length > 0 ? `${names.join(', ')} ${conjunction} ${lastName}` : `${lastName}`;
}

function describeOrdinalDay(weekdays: readonly Weekday[], ordinal: WeekOrdinal): string {
  const dayName = WEEKDAY_GROUP_NAMES[weekdays.join('')] ?? joinWeekdayNames(weekdays, 'or');
  return `the ${ORDINAL_NAMES[ordinal]} ${dayName}`;
}

function getMonthName(month: number): string {
  return format(new Date(LEAP_YEAR, month - 1), 'MMMM');
}

function describePattern(pattern: RecurrencePattern, interval: number): string {
  const describePeriod = (unit: string): string =>
    interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
  switch (pattern.type) {
    case 'daily':
      return describePeriod('day');
    case 'weekly': {
      const groupName = WEEKDAY_GROUP_NAMES[pattern.weekdays.join('')];
      return groupName && interval === 1
        ? describePeriod(groupName)
        : `${describePeriod('week')} on ${joinWeekdayNames(pattern.weekdays, 'and')}`;
    }
    case 'absoluteMonthly':
      return `${describePeriod('month')} on the ${format(new Date(LEAP_YEAR, 0, pattern.dayOfMonth), 'do')}`;
    case 'relativeMonthly':
      return `${describePeriod('month')} on ${describeOrdinalDay(pattern.weekdays, pattern.ordinal)}`;
    case 'absoluteYearly':
      return `${describePeriod('year')} on ${pattern.dayOfMonth} ${getMonthName(pattern.month)}`;
    case 'relativeYearly': {
      const day = describeOrdinalDay(pattern.weekdays, pattern.ordinal);
      return `${describePeriod('year')} on ${day} of ${getMonthName(pattern.month)}`;
    }
  }
}

function describeEnd(end: RecurrenceEnd): string {
  switch (end.type) {
    case 'never':
      return '';
    case 'date':
      return `, until ${format(parseISO(end.lastDate), 'd MMMM yyyy')}`;
    case 'count':
      return end.count === 1 ? ', once' : `, ${end.count} times`;
  }
}

/** Returns text such as "Every 2 weeks on Monday, 10 times", or null without a recurrence. */
export function describeRecurrence({
  recurrence,
}: {
  recurrence: Recurrence | null;
}): string | null {
  return (
    recurrence &&
    describePattern(recurrence.pattern, recurrence.interval) + describeEnd(recurrence.end)
  );
}
