import type { Body, ItemWarning, Mailbox, RecordAttachment } from './recordParts';
import type { Timestamp } from './time';

/** The times of a message's flag. The start and the due date are stored as a local midnight. */
export interface FollowUpTimes {
  startAt: Timestamp | null;
  dueAt: Timestamp | null;
  reminderAt: Timestamp | null;
  completedAt: Timestamp | null;
}

export interface MailRecord {
  kind: 'mail';
  subject: string;
  from: Mailbox[];
  sender: Mailbox | null;
  replyTo: Mailbox[];
  to: Mailbox[];
  cc: Mailbox[];
  bcc: Mailbox[];
  /** The first of the sent, received, modified and ZIP entry times that exists. */
  date: Timestamp;
  receivedAt: Timestamp | null;
  /** Message IDs have no angle brackets. */
  messageId: string | null;
  inReplyTo: string[];
  references: string[];
  threadTopic: string;
  threadIndex: string;
  isRead: boolean;
  isFlagged: boolean;
  followUp: FollowUpTimes;
  priority: 'high' | 'normal' | 'low';
  categories: string[];
  body: Body;
  /** A plain-text version of an HTML `body`, in the rare case that the archive holds one. */
  alternativeText: string | null;
  /** True when Outlook exported only the preview, which `body` then holds. */
  isPreviewOnly: boolean;
  attachments: RecordAttachment[];
  /** The original MIME message, from which the other fields were then parsed. */
  rawSource: string | null;
  warnings: ItemWarning[];
}

export interface NoteRecord {
  kind: 'note';
  title: string;
  body: Body;
  createdAt: Timestamp | null;
  modifiedAt: Timestamp | null;
  categories: string[];
  warnings: ItemWarning[];
}
