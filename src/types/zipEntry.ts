import type { Timestamp } from './time';

export interface ZipEntry {
  name: string;
  method: number;
  crc: number;
  /** The offset of the local header, which the data follows. */
  headerOffset: number;
  compressedSize: number;
  size: number;
  modifiedAt: Timestamp;
}

/** `collection` is any XML file outside the mail folders; its root element gives the record kind. */
export type EntryRole = 'payload' | 'message' | 'collection' | 'mailFolder' | 'unrecognized';
