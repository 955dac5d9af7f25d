import type { Database, SqlValue } from '../types/database';
import type {
  AttachmentKey,
  CategoryTotal,
  GalleryEntry,
  GalleryOrder,
  GalleryQuery,
} from '../types/gallery';
import type { RecordKind } from '../types/model';
import { ATTACHMENT_COLUMNS, mapAttachmentRow, type AttachmentRow } from './attachmentRepository';

const DATE_KEY = 'coalesce(item_date_utc, 0)';

const ORDERS: Record<GalleryOrder, { sortKey: string; direction: string; comparison: string }> = {
  newest: { sortKey: DATE_KEY, direction: 'DESC', comparison: '<' },
  oldest: { sortKey: DATE_KEY, direction: 'ASC', comparison: '>' },
  largest: { sortKey: 'size', direction: 'DESC', comparison: '<' },
};

const QUERY_CONDITION = `attachments.archive_id = ? AND state != 'missing' AND category = coalesce(?, category)`;

interface GalleryRow extends AttachmentRow {
  kind: RecordKind;
  subject: string;
  sender: string | null;
  item_date_utc: number | null;
}

/** Returns up to `limit` entries that follow `lastEntry`, or the first ones when it is null. */
export function selectGalleryPage(
  database: Database,
  query: GalleryQuery,
  lastEntry: GalleryEntry | null,
  limit: number,
): GalleryEntry[] {
  const { sortKey, direction, comparison } = ORDERS[query.order];
  const parameters: SqlValue[] = [query.archiveId, query.category];
  let cursorCondition = '';
  if (lastEntry) {
    const lastKey = query.order === 'largest' ? lastEntry.size : (lastEntry.itemDate ?? 0);
    cursorCondition = `AND ${sortKey} ${comparison}= ? AND (${sortKey} != ? OR attachments.id ${comparison} ?)`;
    parameters.push(lastKey, lastKey, lastEntry.id);
  }
  const rows = database.getAllRows<GalleryRow>(
    `SELECT ${ATTACHMENT_COLUMNS}, item_date_utc, items.kind, items.subject, items.sender
     FROM attachments CROSS JOIN items ON items.id = item_id
     WHERE ${QUERY_CONDITION} ${cursorCondition}
     ORDER BY ${sortKey} ${direction}, attachments.id ${direction} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => ({
    ...mapAttachmentRow(row),
    itemKind: row.kind,
    itemSubject: row.subject,
    itemSender: row.sender,
    itemDate: row.item_date_utc,
  }));
}

export function selectAttachmentKeys(database: Database, query: GalleryQuery): AttachmentKey[] {
  return database.getAllRows<AttachmentKey>(
    `SELECT item_id AS itemId, attachment_index AS attachmentIndex FROM attachments WHERE ${QUERY_CONDITION}`,
    [query.archiveId, query.category],
  );
}

export function selectCategoryTotals(database: Database, archiveId: number): CategoryTotal[] {
  return database.getAllRows<CategoryTotal>(
    `SELECT category, count(*) AS count, sum(size) AS byteCount FROM attachments INDEXED BY attachments_by_size
     WHERE archive_id = ? AND state != 'missing' GROUP BY category`,
    [archiveId],
  );
}
