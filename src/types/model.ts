import type { ErrorCode } from './errors';
import type { ByteRange } from './fileSystem';
import type { AttachmentContent } from './recordParts';
import type { Timestamp } from './time';

export const ITEM_KINDS = ['mail', 'event', 'contact', 'note'] as const;

/** The four kinds that the app counts, lists and searches. */
export type ItemKind = (typeof ITEM_KINDS)[number];

/** Tasks and groups are exported beside events and contacts, and counted apart. */
export const RECORD_KINDS = [...ITEM_KINDS, 'task', 'group'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export type ItemCounts = Record<ItemKind, number>;

export type ArchiveState = 'importing' | 'ready' | 'failed' | 'cancelled';

export interface Archive {
  id: number;
  displayName: string;
  sourceSize: number;
  /** Relative to the data directory, because the app container moves. */
  storagePath: string;
  outlookVersion: '2011' | '2016plus' | 'unknown';
  importedAt: Timestamp;
  state: ArchiveState;
  errorCode: ErrorCode | null;
  counts: ItemCounts;
  taskCount: number;
  groupCount: number;
  /** Mails that Outlook exported with a preview and no body. */
  previewOnlyCount: number;
  /** True when the source was truncated or damaged, so that items may be absent. */
  isIncomplete: boolean;
}

/** Figures that the import adds up, so that showing them needs no scan of the items. */
export interface ArchiveOverview {
  /** By UTC year, ascending, without the years that have no mail. */
  mailPerYear: { year: number; count: number }[];
  /** The first and last date of the mails and events; null when there are none. */
  dateSpan: { first: Timestamp; last: Timestamp } | null;
  /** The length of the records, without their attachments. */
  recordBytes: Record<ItemKind, number>;
  attachmentBytes: number;
  attachmentCount: number;
  /** Records that are unreadable or fail their CRC-32. */
  damagedItemCount: number;
}

export type FolderKind = 'mail' | 'calendar' | 'contacts' | 'notes' | 'tasks';

/** The kind of folder that holds each kind of record. */
export const FOLDER_KINDS: Record<RecordKind, FolderKind> = {
  mail: 'mail',
  event: 'calendar',
  contact: 'contacts',
  group: 'contacts',
  note: 'notes',
  task: 'tasks',
};

/** A folder has the same kind and account as its parent. */
export interface Folder {
  id: number;
  archiveId: number;
  parentId: number | null;
  /** Empty for Outlook's "On My Computer". */
  accountName: string;
  name: string;
  kind: FolderKind;
  /** The folder's own items, without subfolders and without contact groups. */
  itemCount: number;
}

export interface Item {
  id: number;
  archiveId: number;
  folderId: number;
  kind: RecordKind;
  /** The 1-based index in the archive, which is the same on every import. */
  ordinal: number;
  sourcePath: string;
  /** The record's XML in the archive file. */
  sourceRange: ByteRange;
  /** The redundant copy of a mail's body, relative to `sourceRange`, which need not be decoded. */
  repeatedBodyRange: ByteRange | null;
  /** The subject, summary, display name or title. */
  subject: string;
  dateUtc: Timestamp | null;
  /** The display text of the author or organizer. */
  sender: string | null;
  recipients: string[];
  bodyTextSnippet: string;
  hasAttachments: boolean;
  isRead: boolean;
  isFlagged: boolean;
  /** Set when the import found the record unreadable or its CRC-32 wrong. */
  errorCode: ErrorCode | null;
}

export interface Attachment {
  id: number;
  itemId: number;
  /** The index in the record's `attachments`. */
  attachmentIndex: number;
  fileName: string;
  mimeType: string;
  size: number;
  sourcePath: string;
  isInline: boolean;
  /** Null for a part of a raw MIME source, which only `readItem` can decode. */
  content: AttachmentContent | null;
}
