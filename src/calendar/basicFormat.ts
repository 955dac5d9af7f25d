import type { LocalDate, Timestamp } from '../types/time';
import type { WallTime } from './wallTime';

// The ISO 8601 basic format, which iCalendar and vCard use.

export function formatBasicDate(date: LocalDate): string {
  return date.replaceAll('-', '');
}

export function formatBasicTime(wallTime: WallTime): string {
  const text = new Date(wallTime).toISOString();
  return (
    text.slice(0, 4) +
    text.slice(5, 7) +
    text.slice(8, 13) +
    text.slice(14, 16) +
    text.slice(17, 19)
  );
}

export function formatBasicUtcTime(instant: Timestamp): string {
  return `${formatBasicTime(instant)}Z`;
}
