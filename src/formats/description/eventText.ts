import type { DayNumber } from '../../calendar/localDays';
import { createSeries, matchExceptions } from '../../calendar/series';
import { getLocalDay } from '../../calendar/wallTime';
import type { Attendee, EventRecord, OccurrenceTimes, TimeZone } from '../../types/eventRecords';
import type { Region } from '../../types/region';
import { formatList } from '../../utils/format';
import {
  DEVICE_REGION,
  DEVICE_TIME_ZONE,
  formatClockRange,
  formatEventTimes,
  formatShortDay,
  formatUtcOffset,
} from './timeText';

export const AVAILABILITY_LABELS: Record<EventRecord['availability'], string> = {
  busy: 'Busy',
  free: 'Free',
  tentative: 'Tentative',
  outOfOffice: 'Out of office',
};

export const ROLE_LABELS: Record<Attendee['role'], string> = {
  required: 'Required',
  optional: 'Optional',
  resource: 'Room or equipment',
};

const REMINDER_UNITS = [
  { noun: 'week', seconds: 604_800 },
  { noun: 'day', seconds: 86_400 },
  { noun: 'hour', seconds: 3600 },
];

/** Returns null for a zone whose ID names no city. */
function getCityName({ id }: TimeZone): string | null {
  return /^(?!Etc\/|UTC).*\/([^/]+)$/.exec(id)?.[1]?.replaceAll('_', ' ') ?? null;
}

/** Returns the note below a time that is shown in the device's zone. */
export function describeOriginalZone(times: OccurrenceTimes, timeZone: TimeZone): string {
  const { start } = times;
  const zoneName = getCityName(timeZone) ?? formatUtcOffset(start, timeZone);
  if (timeZone.getOffsetMinutes(start) === DEVICE_TIME_ZONE.getOffsetMinutes(start)) {
    return `Time zone: ${zoneName}`;
  }
  const isSameDay = getLocalDay(start, timeZone) === getLocalDay(start, DEVICE_TIME_ZONE);
  const timeText = (isSameDay ? formatClockRange : formatEventTimes)(times, timeZone);
  return `${timeText} in ${zoneName}, its original time zone`;
}

/** Returns the times in the event's own zone, with the zone's name and offset. */
export function describeZonedTimes(event: EventRecord, region: Region): string {
  const { start, timeZone } = event;
  const zoneParts = [getCityName(timeZone) && timeZone.id, formatUtcOffset(start, timeZone)];
  const zoneText = event.allDayDates ? 'all day' : zoneParts.filter(Boolean).join(', ');
  return `${formatEventTimes(event, timeZone, region)} (${zoneText})`;
}

export function describeReminder(reminderSeconds: number, region: Region = DEVICE_REGION): string {
  if (reminderSeconds === 0) {
    return 'At the start';
  }
  const magnitude = Math.abs(reminderSeconds);
  const unit = REMINDER_UNITS.find(({ seconds }) => magnitude % seconds === 0);
  const duration = region.formatCount(magnitude / (unit?.seconds ?? 60), unit?.noun ?? 'minute');
  return `${duration} ${reminderSeconds > 0 ? 'before' : 'after'}`;
}

function formatDays(days: Iterable<DayNumber>, maxDateCount: number, region: Region): string {
  const sortedDays = [...days].sort((left, right) => left - right);
  const dates = sortedDays.slice(0, maxDateCount).map((day) => formatShortDay(day, region));
  const remainingCount = sortedDays.length - dates.length;
  return formatList(remainingCount > 0 ? [...dates, `${remainingCount} more`] : dates);
}

/** Returns one line for the deleted and one for the modified occurrences, where there are any. */
export function describeExceptions(
  event: EventRecord,
  maxDateCount: number = Infinity,
  region: Region = DEVICE_REGION,
): string[] {
  if (!event.recurrence) {
    return event.series.master ? ['A changed occurrence of a repeating event'] : [];
  }
  const { deletedDays, overridesByDay } = matchExceptions(
    createSeries(event, event.recurrence),
    event.deletedOccurrences,
    event.series.overrides,
  );
  return [
    ...(deletedDays.size > 0 ? [`Except ${formatDays(deletedDays, maxDateCount, region)}`] : []),
    ...(overridesByDay.size > 0
      ? [`Changed on ${formatDays(overridesByDay.keys(), maxDateCount, region)}`]
      : []),
  ];
}
