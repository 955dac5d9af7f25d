import type { ContactRecord, GroupRecord } from './contactRecords';
import type { EventRecord, TaskRecord } from './eventRecords';
import type { MailRecord, NoteRecord } from './mailRecords';
import type { Item } from './model';

export type ItemRecord =
  MailRecord | EventRecord | ContactRecord | NoteRecord | TaskRecord | GroupRecord;

/** An item's database row with its parsed content. */
export interface ArchiveItem<Content extends ItemRecord = ItemRecord> {
  item: Item;
  record: Content;
}
