import type { Schedule, TimeZone } from '../types/eventRecords';
import type { LocalDate, Timestamp } from '../types/time';
import { DAY_MS, type DayNumber, formatLocalDate, HOUR_MS, MINUTE_MS } from './localDays';

/** A clock reading without a zone, as the milliseconds since 1970-01-01 00:00 on that clock. */
export type WallTime = number;

/** Moves local midnight into its own UTC day for every offset above -11:00 and up to +13:00. */
const MIDNIGHT_SHIFT_MS = 13 * HOUR_MS;

/** Exchange stores a birthday at 11:59 UTC, so that it has the same date in most zones. */
const EXCHANGE_BIRTHDAY_TIME_MS = 12 * HOUR_MS - MINUTE_MS;

export function getWallTime(instant: Timestamp, timeZone: TimeZone): WallTime {
  return instant + timeZone.getOffsetMinutes(instant) * MINUTE_MS;
}

export function getTimeOfDay(wallTime: WallTime): number {
  return wallTime - Math.floor(wallTime / DAY_MS) * DAY_MS;
}

export function getLocalDay(instant: Timestamp, timeZone: TimeZone): DayNumber {
  return Math.floor(getWallTime(instant, timeZone) / DAY_MS);
}

/**
 * A repeated wall time is its first instant, and a skipped one takes the offset from before the
 * transition (RFC 5545, section 3.3.5).
 */
export function resolveWallTime(wallTime: WallTime, timeZone: TimeZone): Timestamp {
  const earlyInstant = wallTime - timeZone.getOffsetMinutes(wallTime - DAY_MS) * MINUTE_MS;
  if (getWallTime(earlyInstant, timeZone) === wallTime) {
    return earlyInstant;
  }
  const lateInstant = wallTime - timeZone.getOffsetMinutes(wallTime + DAY_MS) * MINUTE_MS;
  return getWallTime(lateInstant, timeZone) === wallTime ? lateInstant : earlyInstant;
}

/** True when the clock shows the wall time of `instant` twice, as at the end of daylight time. */
export function hasRepeatedWallTime(instant: Timestamp, timeZone: TimeZone): boolean {
  const { getOffsetMinutes } = timeZone;
  const shift =
    (getOffsetMinutes(instant - DAY_MS) - getOffsetMinutes(instant + DAY_MS)) * MINUTE_MS;
  return shift > 0 && getOffsetMinutes(instant - shift) !== getOffsetMinutes(instant + shift);
}

/** Outlook stores a date as midnight in UTC of the Mac's zone, which need not be `timeZone`. */
export function recoverLocalDay(instant: Timestamp, timeZone: TimeZone | null): DayNumber {
  const wallTime = timeZone && getWallTime(instant, timeZone);
  if (wallTime !== null && getTimeOfDay(wallTime) === 0) {
    return wallTime / DAY_MS;
  }
  const shift = getTimeOfDay(instant) === EXCHANGE_BIRTHDAY_TIME_MS ? 0 : MIDNIGHT_SHIFT_MS;
  return Math.floor((instant + shift) / DAY_MS);
}

export function recoverLocalDate(instant: Timestamp, timeZone: TimeZone | null): LocalDate {
  return formatLocalDate(recoverLocalDay(instant, timeZone));
}

/** Converts each end on its own, because a day across a transition is not 24 hours long. */
export function recoverAllDayDates(
  start: Timestamp,
  end: Timestamp,
  timeZone: TimeZone,
): NonNullable<Schedule['allDayDates']> {
  const startDay = recoverLocalDay(start, timeZone);
  const endDay = Math.max(recoverLocalDay(end, timeZone), startDay + 1);
  return { start: formatLocalDate(startDay), end: formatLocalDate(endDay) };
}

/** Returns the offset, in minutes, of the zone in which `instant` is midnight. */
export function inferMidnightOffset(instant: Timestamp): number {
  return Math.round((recoverLocalDay(instant, null) * DAY_MS - instant) / MINUTE_MS);
}

/** Returns `YYYY-MM-DD HH:mm:ss`. */
export function formatZonedTime(instant: Timestamp, timeZone: TimeZone): string {
  const text = new Date(getWallTime(instant, timeZone)).toISOString();
  return `${text.slice(0, 10)} ${text.slice(11, 19)}`;
}

/** Returns `+HH:mm`, with `separator` in place of the colon. */
export function formatOffset(offsetMinutes: number, separator: string = ':'): string {
  const magnitude = Math.abs(offsetMinutes);
  const hours = String(Math.floor(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}${separator}${minutes}`;
}
