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

interface EventLink {
  uid: string;
  masterItemId: number | null;
}

interface OverrideRow {
  folderId: number;
  sourceUid: string;
  recurrenceId: Timestamp;
}

interface SeriesRow {
  itemId: number;
  uid: string;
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

const SERIES_WITH_UUID = `SELECT item_id AS itemId, uid, start_utc, series_end_utc
  FROM event_details INDEXED BY event_details_by_series
  WHERE folder_id = ? AND source_uid = ? AND rrule IS NOT NULL AND recurrence_id IS NULL`;

/** Keeps linking linear when thousands of series in one calendar share a UUID. */
const MAX_CANDIDATE_SERIES_COUNT = 32;

/**
 * Links a modified occurrence to the series with its UUID in the same calendar, and gives it that
 * series' UID. Of several such series, the first that spans the occurrence is used, or else the
 * earliest. Without any, the record stays an event of its own.
 */
export function linkOverride(database: Database, itemId: number): void {
  const { folderId, sourceUid, recurrenceId } = database.getFirstRow<OverrideRow>(
    `SELECT folder_id AS folderId, source_uid AS sourceUid, recurrence_id AS recurrenceId
     FROM event_details WHERE item_id = ?`,
    [itemId],
  )!;
  // A recurrence ID can be the local midnight before the occurrence's start.
  const master =
    database.getFirstRow<SeriesRow>(
      `SELECT itemId, uid FROM (${SERIES_WITH_UUID} AND start_utc <= ?
         ORDER BY start_utc DESC LIMIT ${MAX_CANDIDATE_SERIES_COUNT})
       WHERE series_end_utc IS NULL OR series_end_utc >= ? ORDER BY itemId LIMIT 1`,
      [folderId, sourceUid, recurrenceId + DAY_MS, recurrenceId],
    ) ??
    database.getFirstRow<SeriesRow>(`${SERIES_WITH_UUID} ORDER BY start_utc LIMIT 1`, [
      folderId,
      sourceUid,
    ]);
  if (master) {
    database.runStatement(
      'UPDATE event_details SET master_item_id = ?, uid = ? WHERE item_id = ?',
      [master.itemId, master.uid, itemId],
    );
  }
}
