import { createDaySequence, isPatternDay } from '../calendar/daySequence';
import {
  type DayNumber,
  formatLocalDate,
  getDateParts,
  getWeekday,
  HOUR_MS,
} from '../calendar/localDays';
import { getLocalDay } from '../calendar/wallTime';
import type {
  Frequency,
  Recurrence,
  RecurrenceEnd,
  RecurrencePattern,
  TimeZone,
  Weekday,
  WeekOrdinal,
} from '../types/eventRecords';
import type { ItemWarning } from '../types/recordParts';
import type { Timestamp } from '../types/time';
import { parseBoolean, parseNumber, parseTimestamp } from './values';
import type { XmlElement } from './xml/xmlElement';

const PATTERN_PREFIX = 'OPFRecurrencePattern';

const WEEKDAYS_BY_FLAG = new Map<string, Weekday[]>([
  ['sunday', [0]],
  ['monday', [1]],
  ['tuesday', [2]],
  ['wednesday', [3]],
  ['thursday', [4]],
  ['friday', [5]],
  ['saturday', [6]],
  ['weekdays', [1, 2, 3, 4, 5]],
  ['weekenddays', [0, 6]],
  ['allDays', [0, 1, 2, 3, 4, 5, 6]],
]);

const WEEK_ORDINALS: readonly WeekOrdinal[] = [1, 2, 3, 4, -1];
const MAX_INTERVAL = 9999;
const MAX_COUNT = 1_000_000_000;
const MONTHS_PER_YEAR = 12;

/** Outlook writes these where the series has no count or no end date. */
const PLACEHOLDER_COUNT = 10;
const PLACEHOLDER_END = Date.UTC(2001, 0, 1);

function readPositiveInteger(parent: XmlElement, name: string, maximum: number): number | null {
  const value = Math.round(parseNumber(parent.getChildText(name)) ?? 0);
  return value >= 1 && value <= maximum ? value : null;
}

function readWeekdays(pattern: XmlElement): Weekday[] {
  const weekdays = pattern
    .getListItems(`${PATTERN_PREFIX}DaysOfWeek`)
    .filter((flag) => parseBoolean(flag.getText()))
    .flatMap((flag) => WEEKDAYS_BY_FLAG.get(flag.name) ?? []);
  return [...new Set(weekdays)].sort();
}

/** A field that is absent takes its value from `firstDay`. */
function readPattern(element: XmlElement, firstDay: DayNumber): RecurrencePattern | null {
  const firstDate = getDateParts(firstDay);
  const flaggedWeekdays = readWeekdays(element);
  const weekdays = flaggedWeekdays.length > 0 ? flaggedWeekdays : [getWeekday(firstDay)];
  const month = readPositiveInteger(element, `${PATTERN_PREFIX}Month`, 12) ?? firstDate.month;
  const dayOfMonth =
    readPositiveInteger(element, `${PATTERN_PREFIX}DayOfMonth`, 31) ?? firstDate.dayOfMonth;
  const ordinal = (readPositiveInteger(element, `${PATTERN_PREFIX}Week`, 4) ?? -1) as WeekOrdinal;
  switch (element.getChildText(`${PATTERN_PREFIX}Type`).trim().replace(PATTERN_PREFIX, '')) {
    case 'Daily':
      return flaggedWeekdays.length % 7 === 0 ? { type: 'daily' } : { type: 'weekly', weekdays };
    case 'Weekly':
      return { type: 'weekly', weekdays };
    case 'AbsoluteMonthly':
      return { type: 'absoluteMonthly', dayOfMonth };
    case 'RelativeMonthly':
      return { type: 'relativeMonthly', weekdays, ordinal };
    case 'AbsoluteYearly':
      return { type: 'absoluteYearly', month, dayOfMonth };
    case 'RelativeYearly':
      return { type: 'relativeYearly', month, weekdays, ordinal };
    default:
      return null;
  }
}

function readFrequency(element: XmlElement, firstDay: DayNumber): Frequency | null {
  const pattern = readPattern(element, firstDay);
  const interval = readPositiveInteger(element, `${PATTERN_PREFIX}Interval`, MAX_INTERVAL) ?? 1;
  // Outlook for Windows counts a yearly interval in months.
  const isYearInMonths = pattern !== null && 'month' in pattern && interval === MONTHS_PER_YEAR;
  return pattern && { pattern, interval: isYearInMonths ? 1 : interval };
}

/** The encoding of the week number is not documented, so the series' own start overrules it. */
function correctOrdinal(
  { pattern, interval }: Frequency,
  firstDay: DayNumber,
): Frequency | undefined {
  return 'ordinal' in pattern
    ? WEEK_ORDINALS.map((ordinal) => ({ pattern: { ...pattern, ordinal }, interval })).find(
        (candidate) => isPatternDay(candidate, firstDay),
      )
    : undefined;
}

/** Several of the three flags can be set at once, and the count can be a placeholder. */
function readEnd(
  element: XmlElement,
  frequency: Frequency,
  { firstDay, timeZone }: SeriesStart,
  warnings: ItemWarning[],
): RecurrenceEnd {
  if (parseBoolean(element.getChildText('OPFRecurrenceIsNoEnd'))) {
    return { type: 'never' };
  }
  const count = readPositiveInteger(element, 'OPFRecurrenceGetOccurenceCount', MAX_COUNT);
  const endInstant = parseBoolean(element.getChildText('OPFRecurrenceHasEndDate'))
    ? parseTimestamp(element.getChildText('OPFRecurrenceCopyEndDate'))
    : null;
  if (
    endInstant !== null &&
    endInstant !== PLACEHOLDER_END &&
    getLocalDay(endInstant, timeZone) >= firstDay
  ) {
    const days = createDaySequence({ ...frequency, end: { type: 'never' } }, firstDay);
    // Outlook's midnight is an hour early where its daylight rules differ from the real ones.
    const candidates = [endInstant, endInstant + HOUR_MS].map((instant) =>
      getLocalDay(instant, timeZone),
    );
    const confirmedDay = candidates.find((day) => days.countBefore(day + 1) === count);
    const lastDate = formatLocalDate(confirmedDay ?? getLocalDay(endInstant, timeZone));
    if (confirmedDay === undefined && count !== null && count !== PLACEHOLDER_COUNT) {
      warnings.push({ code: 'recurrenceAdjusted', detail: `ends on ${lastDate}` });
    }
    return { type: 'date', lastDate };
  }
  if (count !== null) {
    return { type: 'count', count };
  }
  warnings.push({ code: 'recurrenceAdjusted', detail: 'has no end' });
  return { type: 'never' };
}

export interface SeriesStart {
  firstDay: DayNumber;
  timeZone: TimeZone;
}

/** Returns local midnight of the series' first day. */
export function readRecurrenceStart(element: XmlElement): Timestamp | null {
  return parseTimestamp(element.getChildText('OPFRecurrenceCopyStartDate'));
}

/** Reads a `CopyRecurrence` element, and adds each guess or loss to `warnings`. */
export function parseRecurrence(
  element: XmlElement,
  start: SeriesStart,
  warnings: ItemWarning[],
): Recurrence | null {
  const patternElement = element.findChild(PATTERN_PREFIX);
  let frequency = patternElement && readFrequency(patternElement, start.firstDay);
  if (!frequency) {
    const detail = patternElement?.getChildText(`${PATTERN_PREFIX}Type`) ?? '';
    warnings.push({ code: 'unknownRecurrence', detail });
    return null;
  }
  if (!isPatternDay(frequency, start.firstDay)) {
    frequency = correctOrdinal(frequency, start.firstDay) ?? frequency;
    warnings.push({
      code: 'recurrenceAdjusted',
      detail: `starts on ${formatLocalDate(start.firstDay)}`,
    });
  }
  return { ...frequency, end: readEnd(element, frequency, start, warnings) };
}
