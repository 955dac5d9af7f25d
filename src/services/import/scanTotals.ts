import type { ScanResult } from '../../database/archiveRepository';
import type { NewItem } from '../../database/itemRepository';
import type { ArchiveOverview, ItemCounts, RecordKind } from '../../types/model';
import type { ItemRecord } from '../../types/records';
import { getRecordAttachments } from './itemFields';

function createKindTotals(): Record<RecordKind, number> {
  return { mail: 0, event: 0, contact: 0, note: 0, task: 0, group: 0 };
}

/** Adds up an archive's counts and overview while its items are scanned. */
export class ScanTotals {
  /** Set when a collection holds records that could not even be found, and so have no row. */
  hasLostRecords = false;
  private readonly counts = createKindTotals();
  private readonly recordBytes = createKindTotals();
  private readonly mailCountsByYear = new Map<number, number>();
  private dateSpan: ArchiveOverview['dateSpan'] = null;
  private previewOnlyCount = 0;
  private attachmentBytes = 0;
  private attachmentCount = 0;
  private damagedItemCount = 0;
  private readableItemCount = 0;

  addItem(item: NewItem, record: ItemRecord | null): void {
    this.counts[item.kind] += 1;
    this.recordBytes[item.kind] += item.sourceRange.length;
    this.attachmentBytes += item.attachmentBytes;
    this.attachmentCount += getRecordAttachments(record).filter(
      ({ content }) => content.type !== 'missing',
    ).length;
    this.damagedItemCount += Number(item.errorCode !== null);
    this.readableItemCount += Number(record !== null);
    this.previewOnlyCount += Number(record?.kind === 'mail' && record.isPreviewOnly);
    if (item.dateUtc === null || item.kind === 'note') {
      return;
    }
    this.dateSpan ??= { first: item.dateUtc, last: item.dateUtc };
    this.dateSpan.first = Math.min(this.dateSpan.first, item.dateUtc);
    this.dateSpan.last = Math.max(this.dateSpan.last, item.dateUtc);
    if (item.kind === 'mail') {
      const year = new Date(item.dateUtc).getUTCFullYear();
      this.mailCountsByYear.set(year, (this.mailCountsByYear.get(year) ?? 0) + 1);
    }
  }

  getItemCounts(): ItemCounts {
    const { mail, event, contact, note } = this.counts;
    return { mail, event, contact, note };
  }

  getReadableItemCount(): number {
    return this.readableItemCount;
  }

  getResult(): Omit<ScanResult, 'outlookVersion' | 'isIncomplete'> {
    const { mail, event, contact, note, task, group } = this.recordBytes;
    return {
      counts: this.getItemCounts(),
      taskCount: this.counts.task,
      groupCount: this.counts.group,
      previewOnlyCount: this.previewOnlyCount,
      overview: {
        mailPerYear: [...this.mailCountsByYear]
          .map(([year, count]) => ({ year, count }))
          .sort((first, second) => first.year - second.year),
        dateSpan: this.dateSpan,
        recordBytes: { mail, event: event + task, contact: contact + group, note },
        attachmentBytes: this.attachmentBytes,
        attachmentCount: this.attachmentCount,
        damagedItemCount: this.damagedItemCount,
      },
    };
  }
}
