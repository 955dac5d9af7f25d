import type { ErrorCode } from './errors';
import type { OutputLocation } from './platform';
import type { ItemSelection } from './query';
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
  /** Prints all items into one PDF, in date order. */
  combinesPdf: boolean;
  /** Limits the `attachments` output to these attachments; null means all. */
  selectedAttachments: { itemId: number; attachmentIndex: number }[] | null;
}

export interface JobRequest {
  archiveId: number;
  outputs: OutputFormat[];
  /** Absent means every folder. */
  scopeFolderIds?: number[];
  dateRange?: DateRange;
  selection?: ItemSelection;
  options?: Partial<ExportOptions>;
  /** Absent or null means the app's exports directory. */
  outputLocation?: OutputLocation | null;
}

export type JobState = 'queued' | 'running' | 'done' | 'failed' | 'cancelled';

export interface Job {
  id: number;
  archiveId: number;
  outputs: OutputFormat[];
  state: JobState;
  errorCode: ErrorCode | null;
  processed: number;
  total: number;
  skipped: number;
  /** Relative to the output location. */
  outputPath: string;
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
}
