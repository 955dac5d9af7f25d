import { formatBasicDate, formatBasicUtcTime } from '../../calendar/basicFormat';
import type { LocalDate, Timestamp } from '../../types/time';
import { escapeText } from '../contentLines';

export function buildDateProperty(name: string, date: LocalDate): string {
  return `${name};VALUE=DATE:${formatBasicDate(date)}`;
}

/** DTSTAMP is required, so `exportedAt` replaces an unknown modification time. */
export function buildIdentityProperties(
  uid: string,
  modifiedAt: Timestamp | null,
  exportedAt: Timestamp,
): string[] {
  const time = formatBasicUtcTime(modifiedAt ?? exportedAt);
  const lines = [`UID:${escapeText(uid)}`, `DTSTAMP:${time}`];
  return modifiedAt === null ? lines : [...lines, `LAST-MODIFIED:${time}`];
}

export function buildAlarmComponent(triggerProperty: string): string[] {
  return ['BEGIN:VALARM', 'ACTION:DISPLAY', 'DESCRIPTION:Reminder', triggerProperty, 'END:VALARM'];
}
