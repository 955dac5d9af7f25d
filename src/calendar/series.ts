import type { EventRecord, OccurrenceTimes, Recurrence, Schedule } from '../types/eventRecords';
import type { Timestamp } from '../types/time';
import { createDaySequence, type DaySequence } from './daySequence';
import { DAY_MS, type DayNumber, formatLocalDate, HOUR_MS, parseLocalDate } from './localDays';
import { getLocalDay, getWallTime, recoverLocalDay, resolveWallTime } from './wallTime';

/** A recurring schedule, before deletions and modifications. */
export interface Series {
  days: DaySequence;
  getTimes(day: DayNumber): OccurrenceTimes;
  /** Returns the day of the occurrence that a deleted or modified date refers to. */
  findOccurrenceDay(storedInstant: Timestamp): DayNumber | null;
}

interface SeriesExceptions {
  deletedDays: Set<DayNumber>;
  overridesByDay: Map<DayNumber, EventRecord>;
  /** Modified occurrences that name no day of the series, or a day that another one names. */
  unmatchedOverrides: EventRecord[];
}

export function getFirstDay(
  schedule: Pick<Schedule, 'start' | 'allDayDates' | 'timeZone'>,
): DayNumber {
  return schedule.allDayDates
    ? parseLocalDate(schedule.allDayDates.start)
    : getLocalDay(schedule.start, schedule.timeZone);
}

export function createSeries(schedule: Schedule, recurrence: Recurrence): Series {
  const { allDayDates, timeZone } = schedule;
  const firstDay = getFirstDay(schedule);
  const days = createDaySequence(recurrence, firstDay);
  const wallStart = getWallTime(schedule.start, timeZone);
  const dayCount = allDayDates ? parseLocalDate(allDayDates.end) - firstDay : 0;

  function getStart(day: DayNumber): Timestamp {
    return day === firstDay
      ? schedule.start
      : resolveWallTime(wallStart + (day - firstDay) * DAY_MS, timeZone);
  }

  function getTimes(day: DayNumber): OccurrenceTimes {
    const start = getStart(day);
    if (!allDayDates) {
      return { start, end: start + schedule.end - schedule.start, allDayDates };
    }
    const endDay = day + dayCount;
    return {
      start,
      end: getStart(endDay),
      allDayDates: { start: formatLocalDate(day), end: formatLocalDate(endDay) },
    };
  }

  function findOccurrenceDay(storedInstant: Timestamp): DayNumber | null {
    const localDay = getLocalDay(storedInstant, timeZone);
    // Outlook applies today's daylight rules to every year, so an old start can be an hour off.
    const isStart = !allDayDates && Math.abs(getStart(localDay) - storedInstant) <= HOUR_MS;
    const candidates = isStart ? [localDay] : [recoverLocalDay(storedInstant, timeZone), localDay];
    return candidates.find((day) => days.countBefore(day + 1) > days.countBefore(day)) ?? null;
  }

  return { days, getTimes, findOccurrenceDay };
}

/** A day that is both deleted and modified counts as modified. */
export function matchExceptions(
  series: Series,
  deletedOccurrences: readonly Timestamp[],
  overrides: readonly EventRecord[],
): SeriesExceptions {
  const overridesByDay = new Map<DayNumber, EventRecord>();
  const unmatchedOverrides: EventRecord[] = [];
  for (const override of overrides) {
    const day =
      override.recurrenceId === null ? null : series.findOccurrenceDay(override.recurrenceId);
    if (day === null || overridesByDay.has(day)) {
      unmatchedOverrides.push(override);
    } else {
      overridesByDay.set(day, override);
    }
  }
  const deletedDays = new Set<DayNumber>();
  for (const storedInstant of deletedOccurrences) {
    const day = series.findOccurrenceDay(storedInstant);
    if (day !== null && !overridesByDay.has(day)) {
      deletedDays.add(day);
    }
  }
  return { deletedDays, overridesByDay, unmatchedOverrides };
}
