import type { Database } from '../types/database';
import type { ErrorCode } from '../types/errors';
import type { Item, RecordKind } from '../types/model';
import { READY_ARCHIVE_CONDITION } from './archiveRepository';

/** The select list of `ItemRow`. The table must be named `items`. */
export const ITEM_COLUMNS = `items.id, items.archive_id, items.folder_id, items.kind, items.ordinal,
  items.source_path, items.source_offset, items.source_length, items.subject, items.date_utc,
  items.sender, items.recipients, items.body_text_snippet, items.has_attachments, items.is_read,
  items.is_flagged, items.error_code, items.repeated_body_offset, items.repeated_body_length`;

export interface ItemRow {
  id: number;
  archive_id: number;
  folder_id: number;
  kind: RecordKind;
  ordinal: number;
  source_path: string;
  source_offset: number;
  source_length: number;
  repeated_body_offset: number | null;
  repeated_body_length: number | null;
  subject: string;
  date_utc: number | null;
  sender: string | null;
  recipients: string;
  body_text_snippet: string;
  has_attachments: number;
  is_read: number;
  is_flagged: number;
  error_code: ErrorCode | null;
}

export interface NewItem extends Omit<Item, 'id'> {
  attachmentBytes: number;
  /** Orders contacts and groups; null for every other kind. */
  sortName: string | null;
  messageId: string | null;
}

export function mapItemRow(row: ItemRow): Item {
  const { repeated_body_offset: offset, repeated_body_length: length } = row;
  return {
    id: row.id,
    archiveId: row.archive_id,
    folderId: row.folder_id,
    kind: row.kind,
    ordinal: row.ordinal,
    sourcePath: row.source_path,
    sourceRange: { offset: row.source_offset, length: row.source_length },
    repeatedBodyRange: offset === null || length === null ? null : { offset, length },
    subject: row.subject,
    dateUtc: row.date_utc,
    sender: row.sender,
    recipients: JSON.parse(row.recipients) as string[],
    bodyTextSnippet: row.body_text_snippet,
    hasAttachments: row.has_attachments === 1,
    isRead: row.is_read === 1,
    isFlagged: row.is_flagged === 1,
    errorCode: row.error_code,
  };
}

/** Returns null unless the item's archive is ready and not being deleted. */
export function getItem(database: Database, itemId: number): Item | null {
  const row = database.getFirstRow<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM items JOIN archives ON archives.id = items.archive_id
     WHERE items.id = ? AND ${READY_ARCHIVE_CONDITION}`,
    [itemId],
  );
  return row && mapItemRow(row);
}

export function insertItem(database: Database, item: NewItem): number {
  return database.runStatement(
    `INSERT INTO items (archive_id, folder_id, kind, ordinal, source_path, source_offset,
       source_length, attachment_bytes, subject, date_utc, sort_name, sender, recipients,
       body_text_snippet, message_id, has_attachments, is_read, is_flagged, error_code,
       repeated_body_offset, repeated_body_length)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.archiveId,
      item.folderId,
      item.kind,
      item.ordinal,
      item.sourcePath,
      item.sourceRange.offset,
      item.sourceRange.length,
      item.attachmentBytes,
      item.subject,
      item.dateUtc,
      item.sortName,
      item.sender,
      JSON.stringify(item.recipients),
      item.bodyTextSnippet,
      item.messageId,
      Number(item.hasAttachments),
      Number(item.isRead),
      Number(item.isFlagged),
      item.errorCode,
      item.repeatedBodyRange?.offset ?? null,
      item.repeatedBodyRange?.length ?? null,
    ],
  ).lastInsertRowId;
}
