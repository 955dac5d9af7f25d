import type { ByteRange } from './fileSystem';

/** A person as Outlook stored it. Either field can be empty, and `address` can be X.500. */
export interface Mailbox {
  name: string;
  address: string;
}

export interface Body {
  format: 'html' | 'text';
  /** Unsanitized, with LF line endings. */
  content: string;
}

export type AttachmentContent =
  /** Bytes in the archive file. `isDamaged` is true when they fail their CRC-32. */
  | ({ type: 'range'; isDamaged: boolean } & ByteRange)
  /** A part decoded from a raw MIME source. */
  | { type: 'bytes'; bytes: Uint8Array }
  | { type: 'missing' };

export interface RecordAttachment {
  /** Not unique and not safe as a path. Never empty. */
  fileName: string;
  mimeType: string;
  /** Without angle brackets. */
  contentId: string | null;
  /** True when the HTML body references `contentId`. */
  isInline: boolean;
  /** True for the iCalendar data of a meeting message. */
  isMeetingData: boolean;
  /** The ZIP entry that holds the payload; empty for a part of a raw MIME source. */
  entryName: string;
  content: AttachmentContent;
}

/** Finds the payload of the record's attachment at `attachmentIndex`. */
export type AttachmentResolver = (entryName: string, attachmentIndex: number) => AttachmentContent;

/** A lossy or inferred conversion of part of an item. It is written to the log. */
export interface ItemWarning {
  code:
    | 'attachmentMissing'
    | 'attachmentDamaged'
    | 'checksumMismatch'
    | 'previewOnly'
    | 'nonAsciiSource'
    | 'unknownTimeZone'
    | 'unknownRecurrence'
    | 'recurrenceAdjusted'
    | 'implausibleDate'
    | 'photoSavedSeparately'
    | 'cellShortened';
  /** The attachment, column or value concerned; empty when there is none. */
  detail: string;
}
