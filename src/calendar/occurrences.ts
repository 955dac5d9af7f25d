import { AppError } from '../types/errors';
import type { EventRecord, Occurrence, OccurrenceTimes, Schedule } from '../types/eventRecords';
import type { DateRange, Timestamp } from '../types/time';
import { DAY_MS, type DayNumber } from './localDays';
import { createSeries, type Series } from './series';

/** A daily series reaches this after 136 years. */
const MAX_OCCURRENCE_COUNT = 50_000;

/** Covers the difference between a UTC day and a day in any zone. */
const ZONE_MARGIN_DAYS = 2;

/** An occurrence without a duration is in the range that holds its start. */
function isInRange({ start, end }: OccurrenceTimes, range: DateRange): boolean {
  return (
    (range.end === null || start < range.end) &&
    (range.start === null || end > range.start || start === range.start)
  );
}

/** Returns the first day and the exclusive last day on which an occurrence in `range` can start. */
function getDayBounds(schedule: Schedule, range: DateRange): [DayNumber, DayNumber] {
  const earliestStart = (range.start ?? -Infinity) - (schedule.end - schedule.start);
  return [
    Math.floor(earliestStart / DAY_MS) - ZONE_MARGIN_DAYS,
    Math.floor((range.end ?? Infinity) / DAY_MS) + ZONE_MARGIN_DAYS,
  ];
}

function findRemovedDays(
  series: Series,
  storedInstants: readonly Timestamp[],
  [firstDay, endDay]: [DayNumber, DayNumber],
): Set<DayNumber | null> {
  const earliest = (firstDay - ZONE_MARGIN_DAYS) * DAY_MS;
  const latest = (endDay + ZONE_MARGIN_DAYS) * DAY_MS;
  return new Set(
    storedInstants
      .filter((instant) => instant >= earliest && instant <= latest)
      .map(series.findOccurrenceDay),
  );
}

/**
 * Yields the times of the occurrences in `range` that are neither deleted nor modified.
 * `modifiedOccurrences` holds the `recurrenceId` of each record that modifies one.
 */
export function* listScheduledTimes(
  schedule: Schedule,
  modifiedOccurrences: readonly Timestamp[],
  range: DateRange,
): Generator<OccurrenceTimes> {
  if (!schedule.recurrence) {
    const { start, end, allDayDates } = schedule;
    if (isInRange(schedule, range)) {
      yield { start, end, allDayDates };
    }
    return;
  }
  const series = createSeries(schedule, schedule.recurrence);
  const bounds = getDayBounds(schedule, range);
  const storedInstants = [...schedule.deletedOccurrences, ...modifiedOccurrences];
  const removedDays = findRemovedDays(series, storedInstants, bounds);
  const endIndex = series.days.countBefore(bounds[1]);
  for (let index = series.days.countBefore(bounds[0]); index < endIndex; index += 1) {
    const day = series.days.getDay(index);
    const times = series.getTimes(day);
    if (!removedDays.has(day) && isInRange(times, range)) {
      yield times;
    }
  }
}

function createOccurrence(event: EventRecord, times: OccurrenceTimes): Occurrence {
  return { event, start: times.start, end: times.end, allDayDates: times.allDayDates };
}

/** Yields the occurrences that overlap `range` in order, with deletions and overrides applied. */
export function* listOccurrences(event: EventRecord, range: DateRange): Generator<Occurrence> {
  const { overrides } = event.series;
  const modifiedOccurrences = overrides.flatMap((override) => override.recurrenceId ?? []);
  const latestFirst = overrides
    .filter((override) => isInRange(override, range))
    .map((override) => createOccurrence(override, override))
    .sort((left, right) => right.start - left.start);
  for (const times of listScheduledTimes(event, modifiedOccurrences, range)) {
    while ((latestFirst.at(-1)?.start ?? Infinity) <= times.start) {
      yield latestFirst.pop()!;
    }
    yield createOccurrence(event, times);
  }
  yield* latestFirst.reverse();
}

export function hasOccurrenceInRange(event: EventRecord, range: DateRange): boolean {
  return !listOccurrences(event, range).next().done;
}

/** Returns the end of the last scheduled occurrence, or null for a series with no end. */
export function getSeriesEnd(schedule: Schedule): Timestamp | null {
  if (!schedule.recurrence) {
    return schedule.end;
  }
  if (schedule.recurrence.end.type === 'never') {
    return null;
  }
  const { days, getTimes } = createSeries(schedule, schedule.recurrence);
  return getTimes(days.getDay(days.countBefore(Infinity) - 1)).end;
}

/** Counts without expanding, so that an oversized series is refused at once. */
export function assertOccurrenceLimit(schedule: Schedule, range: DateRange): void {
  if (!schedule.recurrence) {
    return;
  }
  const { days } = createSeries(schedule, schedule.recurrence);
  const [firstDay, endDay] = getDayBounds(schedule, range);
  const occurrenceCount = days.countBefore(endDay) - days.countBefore(firstDay);
  if (occurrenceCount > MAX_OCCURRENCE_COUNT) {
    throw new AppError(
      'occurrenceLimit',
      `occurrenceCount ${occurrenceCount} exceeds the limit of ${MAX_OCCURRENCE_COUNT}`,
    );
  }
}
