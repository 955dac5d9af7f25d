import { DAY_MS } from '../../calendar/localDays';
import { getFirstDay } from '../../calendar/series';
import type { ArchiveItem } from '../../types/records';
import { buildItemFileName } from '../fileNames';

/** Dates an event in its own zone, because in UTC an all-day event can start the day before. */
export function buildPageFileName({ item, record }: ArchiveItem, extension: string): string {
  const dateUtc = record.kind === 'event' ? getFirstDay(record) * DAY_MS : item.dateUtc;
  return buildItemFileName({ ...item, dateUtc }, extension);
}
