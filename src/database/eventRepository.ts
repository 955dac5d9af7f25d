import { DAY_MS } from '../calendar/localDays';
import type { Database } from '../types/database';
import type { EventRecord } from '../types/eventRecords';
import type { Item } from '../types/model';
import type { Timestamp } from '../types/time';
import { ITEM_COLUMNS, mapItemRow, type ItemRow } from './itemRepository';

export interface NewEventDetail {
  itemId: number;
  folderId: number;
  event: EventRecord;
  uid: string;
  rrule: string | null;
  /** Null for a series that never ends. */
  seriesEnd: Timestamp | null;
}

export interface EventLink {
  uid: string;
  masterItemId: number | null;
}

export function insertEventDetail(database: Database, detail: NewEventDetail): void {
  const { event } = detail;
  database.runStatement(
    `INSERT INTO event_details (item_id, folder_id, start_utc, end_utc, series_end_utc, tzid,
       all_day, rrule, recurrence, exceptions, location, source_uid, uid, recurrence_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      detail.itemId,
      detail.folderId,
      event.start,
      event.end,
      detail.seriesEnd,
      event.timeZone.id,
      Number(event.allDayDates !== null),
      detail.rrule,
      event.recurrence && JSON.stringify(event.recurrence),
      JSON.stringify(event.deletedOccurrences),
      event.location,
      event.sourceUid,
      detail.uid,
      event.recurrenceId,
    ],
  );
}

export function hasEventUid(database: Database, folderId: number, uid: string): boolean {
  const sql = 'SELECT 1 FROM event_details WHERE folder_id = ? AND uid = ? LIMIT 1';
  return database.getFirstRow(sql, [folderId, uid]) !== null;
}

export function getEventLink(database: Database, itemId: number): EventLink | null {
  return database.getFirstRow<EventLink>(
    'SELECT uid, master_item_id AS masterItemId FROM event_details WHERE item_id = ?',
    [itemId],
  );
}

/** Returns the modified occurrences of a series in archive order. */
export function listOverrideItems(database: Database, masterItemId: number): Item[] {
  return database
    .getAllRows<ItemRow>(
      `SELECT ${ITEM_COLUMNS} FROM event_details JOIN items ON items.id = event_details.item_id
       WHERE master_item_id = ? ORDER BY item_id`,
      [masterItemId],
    )
    .map(mapItemRow);
}

/**
 * Links a modified occurrence to the series with its UUID in the same calendar, and gives it that
 * series' UID. Of several such series, one that spans the occurrence wins. Without any, the record
 * stays an event of its own.
 */
export function linkOverride(database: Database, itemId: number): void {
  const master = database.getFirstRow<{ itemId: number; uid: string }>(
    `SELECT master.item_id AS itemId, master.uid
     FROM event_details AS override JOIN event_details AS master INDEXED BY event_details_by_series
       ON master.folder_id = override.folder_id AND master.source_uid = override.source_uid
     WHERE override.item_id = ? AND master.rrule IS NOT NULL AND master.recurrence_id IS NULL
     ORDER BY override.recurrence_id + ${DAY_MS} < master.start_utc
       OR override.recurrence_id > coalesce(master.series_end_utc, override.recurrence_id),
       master.item_id
     LIMIT 1`,
    [itemId],
  );
  if (master) {
    database.runStatement(
      'UPDATE event_details SET master_item_id = ?, uid = ? WHERE item_id = ?',
      [master.itemId, master.uid, itemId],
    );
  }
}
