import type { Attachment, RecordKind } from './model';
import type { Timestamp } from './time';

export type AttachmentCategory = 'photo' | 'pdf' | 'document' | 'inlineImage' | 'other';

export type GalleryOrder = 'newest' | 'oldest' | 'largest';

export interface GalleryQuery {
  archiveId: number;
  /** Null means every category. */
  category: AttachmentCategory | null;
  order: GalleryOrder;
}

export interface GalleryEntry extends Attachment {
  itemKind: RecordKind;
  itemSubject: string;
  itemSender: string | null;
  itemDate: Timestamp | null;
}

export type AttachmentKey = Pick<Attachment, 'itemId' | 'attachmentIndex'>;

export interface CategoryTotal {
  category: AttachmentCategory;
  count: number;
  byteCount: number;
}
