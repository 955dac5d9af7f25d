import { getTimeZone } from '../calendar/timeZones';
import { recoverAllDayDates } from '../calendar/wallTime';
import type { Database } from '../types/database';
import type { Recurrence, Schedule } from '../types/eventRecords';
import type { Timestamp } from '../types/time';

/** What the month view needs of an event, without reading the archive. */
export interface StoredEvent {
  itemId: number;
  folderId: number;
  subject: string;
  location: string;
  /** True for a series and for its modified occurrences. */
  isInSeries: boolean;
  schedule: Schedule;
  /** The `recurrenceId` of each record that modifies an occurrence of this series. */
  modifiedOccurrences: Timestamp[];
}

interface StoredEventRow {
  item_id: number;
  folder_id: number;
  subject: string;
  location: string;
  start_utc: number;
  end_utc: number;
  tzid: string;
  all_day: number;
  recurrence: string | null;
  exceptions: string;
  master_item_id: number | null;
  recurrence_ids: string;
}

/** Takes the folder IDs as a JSON array, and names each one `folder.value`. */
const FOLDER_LIST = 'json_each(?) AS folder';

const SELECT_EVENTS = `
  SELECT event.item_id, event.folder_id, items.subject, event.location, event.start_utc,
    event.end_utc, event.tzid, event.all_day, event.recurrence, event.exceptions,
    event.master_item_id,
    (SELECT json_group_array(override.recurrence_id) FROM event_details AS override
     WHERE override.master_item_id = event.item_id) AS recurrence_ids
  FROM ${FOLDER_LIST}
    CROSS JOIN event_details AS event INDEXED BY event_details_by_end
    CROSS JOIN items ON items.id = event.item_id
  WHERE event.folder_id = folder.value AND event.start_utc < ?`;

function mapStoredEvent(row: StoredEventRow): StoredEvent {
  const timeZone = getTimeZone(row.tzid);
  // A modified occurrence covers one day, even when it carries a copy of its series' rule.
  const recurrence = row.master_item_id === null ? row.recurrence : null;
  return {
    itemId: row.item_id,
    folderId: row.folder_id,
    subject: row.subject,
    location: row.location,
    isInSeries: row.recurrence !== null || row.master_item_id !== null,
    schedule: {
      start: row.start_utc,
      end: row.end_utc,
      allDayDates: row.all_day ? recoverAllDayDates(row.start_utc, row.end_utc, timeZone) : null,
      timeZone,
      recurrence: recurrence === null ? null : (JSON.parse(recurrence) as Recurrence),
      deletedOccurrences: JSON.parse(row.exceptions) as Timestamp[],
    },
    modifiedOccurrences: JSON.parse(row.recurrence_ids) as Timestamp[],
  };
}

/** Returns the events, and the series, that extend over part of the interval. */
export function listStoredEvents(
  database: Database,
  folderIds: number[],
  start: Timestamp,
  end: Timestamp,
): StoredEvent[] {
  const parameters = [JSON.stringify(folderIds), end];
  return database
    .getAllRows<StoredEventRow>(
      `${SELECT_EVENTS} AND event.series_end_utc >= ?
       UNION ALL ${SELECT_EVENTS} AND event.series_end_utc IS NULL`,
      [...parameters, start, ...parameters],
    )
    .map(mapStoredEvent);
}

/** Returns the stored start that is closest to `time`, or null when the folders have no event. */
export function findNearestStart(
  database: Database,
  folderIds: number[],
  time: Timestamp,
): { start: Timestamp; isAllDay: boolean; timeZoneId: string } | null {
  const selectAdjacentEvent = (comparison: string, order: string): string =>
    `(SELECT item_id FROM event_details WHERE folder_id = folder.value AND start_utc ${comparison} ?
      ORDER BY start_utc ${order} LIMIT 1)`;
  const row = database.getFirstRow<Pick<StoredEventRow, 'start_utc' | 'all_day' | 'tzid'>>(
    `SELECT start_utc, all_day, tzid FROM ${FOLDER_LIST} CROSS JOIN event_details
     WHERE item_id IN (${selectAdjacentEvent('<=', 'DESC')}, ${selectAdjacentEvent('>', 'ASC')})
     ORDER BY abs(start_utc - ?) LIMIT 1`,
    [JSON.stringify(folderIds), time, time, time],
  );
  return row && { start: row.start_utc, isAllDay: row.all_day === 1, timeZoneId: row.tzid };
}
