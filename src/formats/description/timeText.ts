import {
  getDateParts,
  HOUR_MS,
  MINUTE_MS,
  parseLocalDate,
  type DayNumber,
} from '../../calendar/localDays';
import { formatOffset, getLocalDay, getTimeOfDay, getWallTime } from '../../calendar/wallTime';
import type { OccurrenceTimes, TimeZone } from '../../types/eventRecords';
import type { Region } from '../../types/region';
import type { Timestamp } from '../../types/time';
import { DEVICE_FORMAT } from '../../utils/localeFormat';

/** For display only: it has no name and lists no transitions. */
export const DEVICE_TIME_ZONE: TimeZone = {
  id: '',
  getOffsetMinutes: (instant) => -Math.round(new Date(instant).getTimezoneOffset()),
  transitions: [],
};

/** The default of the descriptions, for the screens. An export passes the region of its job. */
export const DEVICE_REGION: Region = { ...DEVICE_FORMAT, timeZone: DEVICE_TIME_ZONE };

/** Returns a `Date` that the device's zone shows as `day`. Noon exists on every day. */
export function convertDayToDate(day: DayNumber): Date {
  const { year, month, dayOfMonth } = getDateParts(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

/** Returns "Mon 1 Apr 2024". */
export function formatDay(day: DayNumber, region: Region = DEVICE_REGION): string {
  return region.formatPattern(convertDayToDate(day), 'EEE PP');
}

/** Returns "1 Apr 2024". */
export function formatShortDay(day: DayNumber, region: Region): string {
  return region.formatPattern(convertDayToDate(day), 'PP');
}

function formatClockTime(instant: Timestamp, timeZone: TimeZone, region: Region): string {
  const timeOfDay = getTimeOfDay(getWallTime(instant, timeZone));
  const [hours, minutes] = [timeOfDay / HOUR_MS, (timeOfDay % HOUR_MS) / MINUTE_MS];
  // A fixed date, because the device's zone may skip this time on the real one.
  const time = new Date(2000, 0, 1, Math.floor(hours), Math.floor(minutes));
  return region.formatPattern(time, 'p').replace(' ', '\u00a0');
}

function formatDayAndTime(instant: Timestamp, timeZone: TimeZone, region: Region): string {
  const dayText = formatDay(getLocalDay(instant, timeZone), region);
  return `${dayText}, ${formatClockTime(instant, timeZone, region)}`;
}

/** Returns "UTC+09:00". A line can break after a hyphen, so the sign is a true minus. */
export function formatUtcOffset(instant: Timestamp, timeZone: TimeZone): string {
  return `UTC${formatOffset(timeZone.getOffsetMinutes(instant)).replace('-', '−')}`;
}

/** Uses the region's zone and names its offset, so the time is exact wherever it is read. */
export function formatTimeWithOffset(instant: Timestamp, region: Region = DEVICE_REGION): string {
  const offset = formatUtcOffset(instant, region.timeZone);
  return `${formatDayAndTime(instant, region.timeZone, region)} (${offset})`;
}

/** Returns "09:00–10:00" or "9:00–10:00 AM", with the date of an end on another day. */
export function formatClockRange(
  { start, end }: OccurrenceTimes,
  timeZone: TimeZone,
  region: Region = DEVICE_REGION,
): string {
  const startText = formatClockTime(start, timeZone, region);
  if (end <= start) {
    return startText;
  }
  if (getLocalDay(start, timeZone) !== getLocalDay(end, timeZone)) {
    return `${startText} – ${formatDayAndTime(end, timeZone, region)}`;
  }
  const endText = formatClockTime(end, timeZone, region);
  const dayPeriod = /\s[AP]M$/.exec(endText)?.[0] ?? '';
  return `${startText.replace(dayPeriod, '')}–${endText}`;
}

/** Returns "Mon 1 Apr 2024, 09:00–10:00". An all-day event has the same dates in every zone. */
export function formatEventTimes(
  times: OccurrenceTimes,
  timeZone: TimeZone,
  region: Region = DEVICE_REGION,
): string {
  if (!times.allDayDates) {
    const dayText = formatDay(getLocalDay(times.start, timeZone), region);
    return `${dayText}, ${formatClockRange(times, timeZone, region)}`;
  }
  const firstDay = parseLocalDate(times.allDayDates.start);
  const lastDay = parseLocalDate(times.allDayDates.end) - 1;
  return lastDay > firstDay
    ? `${formatDay(firstDay, region)} – ${formatDay(lastDay, region)}`
    : formatDay(firstDay, region);
}
