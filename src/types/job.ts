import type { ErrorCode } from './errors';
import type { FolderKind, RecordKind } from './model';
import type { OutputLocation } from './platform';
import type { ItemSelection } from './query';
import type { ItemWarning } from './recordParts';
import type { EmlNaming } from './settings';
import type { DateRange, Timestamp } from './time';

export const FREE_OUTPUTS = ['mbox', 'eml', 'ics', 'vcf', 'notesHtml'] as const;
export const UNLOCKED_OUTPUTS = [
  'csvMail',
  'csvContacts',
  'csvEvents',
  'csvAddresses',
  'pdf',
  'html',
  'attachments',
] as const;

export type OutputFormat = (typeof FREE_OUTPUTS)[number] | (typeof UNLOCKED_OUTPUTS)[number];

export interface ExportOptions {
  emlNaming: EmlNaming;
  expandRecurrence: boolean;
  /** Writes ORGANIZER and ATTENDEE, which can make an import send invitations again. */
  keepsInvitees: boolean;
  includesInlineImages: boolean;
  /** Prints all items into one PDF, in date order. The job can then have no other output. */
  combinesPdf: boolean;
  /** Limits the `attachments` output to these attachments; null means all. */
  selectedAttachments: { itemId: number; attachmentIndex: number }[] | null;
  /** The device's locale at the start of the job, so that a resume formats pages the same way. */
  locale: string;
  /** The device's time zone at the start of the job, for the same reason. */
  timeZoneId: string;
}

/** The items that a job covers. Every field that is present narrows it. */
export interface JobScope {
  archiveId: number;
  /** Absent means every folder. Subfolders are not implied. */
  scopeFolderIds?: number[];
  dateRange?: DateRange;
  selection?: ItemSelection;
  /** Limits the job to the items that this earlier job skipped. */
  retriedJobId?: number;
}

export interface JobRequest extends JobScope {
  outputs: OutputFormat[];
  options?: Partial<ExportOptions>;
  /** Absent or null means the app's exports directory. */
  outputLocation?: OutputLocation | null;
}

/** A job is `queued` while its items are listed and its space is checked. */
export type JobState = 'queued' | 'running' | 'done' | 'failed' | 'cancelled';

export type RecordCounts = Record<RecordKind, number>;

export interface JobCounters {
  /** The items handled so far, the skipped ones included. */
  processed: number;
  /** The items that are absent from at least one output. */
  skipped: number;
  /** The items that are in every output, by kind. */
  writtenCounts: RecordCounts;
  warningCount: number;
  previewOnlyCount: number;
  /** The attachments that are missing from the archive or damaged in it. */
  lostAttachmentCount: number;
  /** The running time, without the pauses between runs. */
  elapsedMs: number;
}

export interface Job extends JobCounters {
  id: number;
  archiveId: number;
  /** The archive's name when the job started, because a job outlives its archive. */
  archiveName: string;
  isArchiveDeleted: boolean;
  isArchiveIncomplete: boolean;
  outputs: OutputFormat[];
  options: ExportOptions;
  dateRange: DateRange | null;
  /** True for a job over chosen items, such as a selection or a retry, and not over folders. */
  isSelection: boolean;
  state: JobState;
  errorCode: ErrorCode | null;
  /** For developers; the user's text is looked up by `errorCode`. */
  errorMessage: string | null;
  total: number;
  /** Null means the app's exports directory. */
  outputLocation: OutputLocation | null;
  /** The job's own directory, relative to the output location. */
  outputPath: string;
  /** The finished files and their total length. */
  fileCount: number;
  outputBytes: number;
  startedAt: Timestamp;
  finishedAt: Timestamp | null;
}

/** The live state of a running job. */
export interface JobProgress {
  jobId: number;
  archiveId: number;
  processed: number;
  total: number;
  skipped: number;
  folderPath: string;
  elapsedMs: number;
}

/** One line of the conversion report. */
export interface JobFolder {
  folderId: number;
  kind: FolderKind;
  /** The account, where there are several, and the folder names, as they are displayed. */
  displayPath: string;
  archiveCount: number;
  /** The folder's items within the job's scope. */
  selectedCount: number;
  processed: number;
  skipped: number;
  /** The mails whose Message-ID an earlier mail of the folder has. */
  repeatedMessageIdCount: number;
}

export type JobLogEntry = {
  itemId: number;
  itemKind: RecordKind;
  folderId: number;
  subject: string;
  /** The ZIP entry, which identifies an item that is too damaged to have a subject. */
  sourcePath: string;
  date: Timestamp | null;
} & (
  | {
      severity: 'skipped';
      code: ErrorCode;
      /** The output that lacks the item; null when all do. */
      output: OutputFormat | null;
    }
  | ({ severity: 'warning' } & ItemWarning)
);

export interface StoredJobLogEntry {
  id: number;
  folderPath: string;
  entry: JobLogEntry;
}

/** The sort key of the last item that a job handled in a folder. */
export interface ItemCursor {
  sortKey: number;
  itemId: number;
}

export interface OutputState {
  openFiles: { relativePath: string; stagingNumber: number; length: number }[];
  fileCount: number;
  outputBytes: number;
}

/** Everything that a resume needs besides the counters. */
export interface JobCheckpoint {
  folderIndex: number;
  /** Null when the folder at `folderIndex` has not been started. */
  cursor: ItemCursor | null;
  output: OutputState;
  exporterStates: Partial<Record<OutputFormat, unknown>>;
}
