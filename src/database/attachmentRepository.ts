import type { Database } from '../types/database';
import type { Attachment } from '../types/model';
import type { AttachmentContent, RecordAttachment } from '../types/recordParts';
import type { Timestamp } from '../types/time';
import { getContentLength } from '../utils/attachmentContent';

/** The select list of `AttachmentRow`. The table must be named `attachments`. */
export const ATTACHMENT_COLUMNS = `attachments.id, attachments.item_id,
  attachments.attachment_index, attachments.file_name, attachments.mime_type, attachments.size,
  attachments.source_path, attachments.source_offset, attachments.is_inline, attachments.state`;

type AttachmentState = 'intact' | 'damaged' | 'missing' | 'embedded';

export interface AttachmentRow {
  id: number;
  item_id: number;
  attachment_index: number;
  file_name: string;
  mime_type: string;
  size: number;
  source_path: string;
  source_offset: number | null;
  is_inline: number;
  state: AttachmentState;
}

function mapContent(row: AttachmentRow): AttachmentContent | null {
  if (row.state === 'embedded') {
    return null;
  }
  if (row.source_offset === null) {
    return { type: 'missing' };
  }
  const isDamaged = row.state === 'damaged';
  return { type: 'range', offset: row.source_offset, length: row.size, isDamaged };
}

export function mapAttachmentRow(row: AttachmentRow): Attachment {
  return {
    id: row.id,
    itemId: row.item_id,
    attachmentIndex: row.attachment_index,
    fileName: row.file_name,
    mimeType: row.mime_type,
    size: row.size,
    sourcePath: row.source_path,
    isInline: row.is_inline === 1,
    content: mapContent(row),
  };
}

export function listItemAttachments(database: Database, itemId: number): Attachment[] {
  return database
    .getAllRows<AttachmentRow>(
      `SELECT ${ATTACHMENT_COLUMNS} FROM attachments WHERE item_id = ? ORDER BY id`,
      [itemId],
    )
    .map(mapAttachmentRow);
}

function getState(content: AttachmentContent): AttachmentState {
  if (content.type === 'range') {
    return content.isDamaged ? 'damaged' : 'intact';
  }
  return content.type === 'bytes' ? 'embedded' : 'missing';
}

export function insertAttachment(
  database: Database,
  item: { id: number; archiveId: number; dateUtc: Timestamp | null },
  attachmentIndex: number,
  attachment: RecordAttachment,
): void {
  const { content } = attachment;
  database.runStatement(
    `INSERT INTO attachments (archive_id, item_id, attachment_index, item_date_utc, file_name,
       mime_type, size, source_path, source_offset, is_inline, state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.archiveId,
      item.id,
      attachmentIndex,
      item.dateUtc,
      attachment.fileName,
      attachment.mimeType,
      getContentLength(content),
      attachment.entryName,
      content.type === 'range' ? content.offset : null,
      Number(attachment.isInline),
      getState(content),
    ],
  );
}
