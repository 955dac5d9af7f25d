import { buildStableUid } from '../../calendar/stableUid';
import { insertAttachment } from '../../database/attachmentRepository';
import { insertContactDetail } from '../../database/contactRepository';
import { hasEventUid, insertEventDetail, linkOverride } from '../../database/eventRepository';
import { insertItem, type NewItem } from '../../database/itemRepository';
import { runInTransaction } from '../../database/transaction';
import { getDirectoryName } from '../../olm/entries/entryNames';
import type { Database } from '../../types/database';
import type { ErrorCode } from '../../types/errors';
import type { EventRecord } from '../../types/eventRecords';
import type { ByteRange } from '../../types/fileSystem';
import { FOLDER_KINDS, type RecordKind } from '../../types/model';
import type { ItemRecord } from '../../types/records';
import type { Task } from '../../types/task';
import { getContentLength } from '../../utils/attachmentContent';
import { repeatBatch } from '../../utils/batches';
import type { FolderRegistry } from './folderRegistry';
import { getRecordAttachments, formatRowText, type ItemFields } from './itemFields';
import { ScanTotals } from './scanTotals';

const BATCH_SIZE = 100;
/** A pending record keeps its whole XML in memory. */
const MAX_PENDING_BYTES = 2 * 1024 * 1024;

export interface ScannedRecord {
  kind: RecordKind;
  entryName: string;
  range: ByteRange;
  repeatedBodyRange: ByteRange | null;
  /** Null when the record is unreadable. */
  record: ItemRecord | null;
  fields: ItemFields;
  errorCode: ErrorCode | null;
}

interface PendingItem extends Pick<ScannedRecord, 'record' | 'fields'> {
  item: NewItem;
}

/** Numbers scanned records and writes their rows, a batch to a transaction. */
export class ItemWriter {
  readonly totals = new ScanTotals();
  private lastOrdinal = 0;
  private pendingItems: PendingItem[] = [];
  private pendingBytes = 0;
  private readonly overrideItemIds: number[] = [];

  constructor(
    private readonly database: Database,
    private readonly archiveId: number,
    private readonly folders: FolderRegistry,
  ) {}

  addRecord(scanned: ScannedRecord): void {
    const { kind, entryName, range, record, fields, errorCode } = scanned;
    const attachments = getRecordAttachments(record);
    // Listed one by one, because a spread with further properties is far slower without a JIT.
    const item: NewItem = {
      subject: fields.subject,
      dateUtc: fields.dateUtc,
      sortName: fields.sortName,
      sender: fields.sender,
      recipients: fields.recipients,
      bodyTextSnippet: fields.bodyTextSnippet,
      messageId: fields.messageId,
      isRead: fields.isRead,
      isFlagged: fields.isFlagged,
      archiveId: this.archiveId,
      folderId: this.folders.resolveFolderId(FOLDER_KINDS[kind], getDirectoryName(entryName)),
      kind,
      ordinal: ++this.lastOrdinal,
      sourcePath: entryName,
      sourceRange: range,
      repeatedBodyRange: scanned.repeatedBodyRange,
      attachmentBytes: attachments.reduce((sum, part) => sum + getContentLength(part.content), 0),
      hasAttachments: attachments.some((part) => !part.isInline),
      errorCode,
    };
    if (kind !== 'group') {
      this.folders.countItem(item.folderId);
    }
    this.totals.addItem(item, record);
    this.pendingItems.push({ item, record, fields });
    this.pendingBytes += range.length;
    if (this.pendingItems.length >= BATCH_SIZE || this.pendingBytes >= MAX_PENDING_BYTES) {
      this.flush();
    }
  }

  /** Writes what is pending. Series are linked last, since an override can precede its master. */
  async finish(task: Task): Promise<void> {
    this.flush();
    await repeatBatch(task, () =>
      runInTransaction(this.database, () => {
        const itemIds = this.overrideItemIds.splice(-BATCH_SIZE);
        itemIds.forEach((itemId) => linkOverride(this.database, itemId));
        return itemIds.length > 0;
      }),
    );
    runInTransaction(this.database, () => this.folders.saveItemCounts());
  }

  private flush(): void {
    runInTransaction(this.database, () => {
      this.pendingItems.forEach((pending) => this.writeItem(pending));
    });
    this.pendingItems = [];
    this.pendingBytes = 0;
  }

  private writeItem({ item, record, fields }: PendingItem): void {
    const itemId = insertItem(this.database, item);
    getRecordAttachments(record).forEach((attachment, attachmentIndex) => {
      const owner = { id: itemId, archiveId: item.archiveId, dateUtc: item.dateUtc };
      const row = { ...attachment, fileName: formatRowText(attachment.fileName) };
      insertAttachment(this.database, owner, attachmentIndex, row);
    });
    if (record?.kind === 'contact') {
      insertContactDetail(this.database, itemId, record);
    } else if (record?.kind === 'event') {
      this.writeEvent(itemId, item, record, fields);
    }
  }

  private writeEvent(
    itemId: number,
    { folderId, ordinal }: NewItem,
    event: EventRecord,
    { rrule, seriesEnd }: ItemFields,
  ): void {
    const { sourceUid } = event;
    const isOverride = event.recurrenceId !== null;
    const keepsSourceUid =
      sourceUid !== '' && !isOverride && !hasEventUid(this.database, folderId, sourceUid);
    insertEventDetail(this.database, {
      itemId,
      folderId,
      event,
      uid: keepsSourceUid ? sourceUid : buildStableUid(ordinal, event.summary, event.start),
      rrule,
      seriesEnd,
    });
    if (isOverride && sourceUid !== '') {
      this.overrideItemIds.push(itemId);
    }
  }
}
