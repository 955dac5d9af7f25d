import type { LocalDate, Timestamp } from '../types/time';
import type { WallTime } from './wallTime';

// The ISO 8601 basic format, which iCalendar and vCard use.

export function formatBasicDate(date: LocalDate): string {
  return date.replaceAll('-', '');
}

export function formatBasicTime(wallTime: WallTime): string {
  return new Date(wallTime).toISOString().replace(/[-:]|\..*/g, '');
}

export function formatBasicUtcTime(instant: Timestamp): string {
  return `${formatBasicTime(instant)}Z`;
}
