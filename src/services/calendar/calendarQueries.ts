import { buildDayNumber, DAY_MS, type DayNumber, parseLocalDate } from '../../calendar/localDays';
import { listScheduledTimes } from '../../calendar/occurrences';
import { getTimeZone } from '../../calendar/timeZones';
import { getLocalDay, recoverLocalDay } from '../../calendar/wallTime';
import {
  findNearestStart,
  listStoredEvents,
  type StoredEvent,
} from '../../database/calendarRepository';
import { DEVICE_TIME_ZONE } from '../../formats/description/timeText';
import type { OccurrenceTimes } from '../../types/eventRecords';
import type { Folder } from '../../types/model';
import type { DateRange, Timestamp } from '../../types/time';
import { getArchive, listFolders } from '../archives/archiveQueries';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';

/** Further from the epoch than any stored start. */
const MAX_TIME = Date.UTC(9999, 0);

/** Without `folderId`, every calendar of the archive. */
export interface CalendarScope {
  archiveId: number;
  folderId?: number;
}

export interface AgendaEntry {
  event: Pick<StoredEvent, 'itemId' | 'folderId' | 'subject' | 'location' | 'isInSeries'>;
  times: OccurrenceTimes;
  /** The first and the last day of the occurrence, in the device's zone. */
  firstDay: DayNumber;
  lastDay: DayNumber;
}

interface CalendarMonth {
  /** The unsorted entries of each day of the month, starting with the 1st. */
  days: AgendaEntry[][];
  occurrenceCount: number;
}

export function listCalendars(context: ServiceContext, scope: CalendarScope): Folder[] {
  assertUnlocked(context);
  const archive = getArchive(context, scope.archiveId);
  return listFolders(context, archive.id).filter(
    ({ id, kind }) => kind === 'calendar' && id === (scope.folderId ?? id),
  );
}

function listCalendarIds(context: ServiceContext, scope: CalendarScope): number[] {
  return listCalendars(context, scope).map(({ id }) => id);
}

/** An all-day event keeps its dates in every zone. */
function createAgendaEntry(event: StoredEvent, times: OccurrenceTimes): AgendaEntry {
  const { start, end, allDayDates } = times;
  return {
    event,
    times,
    firstDay: allDayDates
      ? parseLocalDate(allDayDates.start)
      : getLocalDay(start, DEVICE_TIME_ZONE),
    lastDay: allDayDates
      ? parseLocalDate(allDayDates.end) - 1
      : getLocalDay(Math.max(start, end - 1), DEVICE_TIME_ZONE),
  };
}

/** Expands every series over one month. `month` is 1-based. */
export function getCalendarMonth(
  context: ServiceContext,
  scope: CalendarScope,
  year: number,
  month: number,
): CalendarMonth {
  const firstDay = buildDayNumber(year, month, 1);
  const lastDay = buildDayNumber(year, month + 1, 0);
  // One more day at each end covers the month in every zone.
  const range = { start: (firstDay - 1) * DAY_MS, end: (lastDay + 2) * DAY_MS };
  const days = Array.from({ length: lastDay - firstDay + 1 }, (): AgendaEntry[] => []);
  let occurrenceCount = 0;
  for (const event of listStoredEvents(
    context.database,
    listCalendarIds(context, scope),
    range.start,
    range.end,
  )) {
    for (const times of listScheduledTimes(event.schedule, event.modifiedOccurrences, range)) {
      const entry = createAgendaEntry(event, times);
      const startIndex = Math.max(entry.firstDay, firstDay) - firstDay;
      const lastIndex = Math.min(entry.lastDay, lastDay) - firstDay;
      for (let index = startIndex; index <= lastIndex; index += 1) {
        days[index]!.push(entry);
      }
      occurrenceCount += startIndex <= lastIndex ? 1 : 0;
    }
  }
  return { days, occurrenceCount };
}

/** Puts all-day entries first, and the rest in order of their start. */
export function sortAgenda(entries: readonly AgendaEntry[]): AgendaEntry[] {
  return [...entries].sort(
    (left, right) =>
      Number(!left.times.allDayDates) - Number(!right.times.allDayDates) ||
      left.times.start - right.times.start ||
      left.event.itemId - right.event.itemId,
  );
}

/** Returns the day closest to `time` on which an event or a series starts; null without events. */
export function findNearestEventDay(
  context: ServiceContext,
  scope: CalendarScope,
  time: Timestamp,
): DayNumber | null {
  const nearest = findNearestStart(context.database, listCalendarIds(context, scope), time);
  if (!nearest) {
    return null;
  }
  return nearest.isAllDay
    ? recoverLocalDay(nearest.start, getTimeZone(nearest.timeZoneId))
    : getLocalDay(nearest.start, DEVICE_TIME_ZONE);
}

/** Returns the interval from the earliest to the latest start. */
export function getCalendarSpan(context: ServiceContext, scope: CalendarScope): DateRange | null {
  const folderIds = listCalendarIds(context, scope);
  const earliest = findNearestStart(context.database, folderIds, -MAX_TIME);
  const latest = findNearestStart(context.database, folderIds, MAX_TIME);
  return earliest && latest && { start: earliest.start, end: latest.start + 1 };
}
