import { updateJobFolderCounts } from '../../database/jobFolderRepository';
import { insertLogEntry } from '../../database/jobLogRepository';
import type { Database } from '../../types/database';
import type { ErrorCode } from '../../types/errors';
import type { JobCounters, JobFolder, JobLogEntry, OutputFormat } from '../../types/job';
import type { Item } from '../../types/model';
import type { ItemWarning } from '../../types/recordParts';

/** Keeps the transaction of a checkpoint short. */
const MAX_PENDING_ENTRIES = 500;

export interface ItemResult {
  /** An `output` of null means that the item could not be read. */
  failures: { code: ErrorCode; output: OutputFormat | null }[];
  warnings: ItemWarning[];
}

/** Counts and logs a job's items in memory, until a checkpoint stores them. */
export class JobLedger {
  private readonly pendingEntries: JobLogEntry[] = [];

  constructor(
    private readonly database: Database,
    private readonly jobId: number,
    readonly counters: JobCounters,
  ) {}

  recordItem(folder: JobFolder, item: Item, { failures, warnings }: ItemResult): void {
    const { counters } = this;
    counters.processed++;
    folder.processed++;
    if (failures.length === 0) {
      counters.writtenCounts[item.kind]++;
    } else {
      counters.skipped++;
      folder.skipped++;
    }
    for (const failure of failures) {
      this.pendingEntries.push({ ...describeItem(item), severity: 'skipped', ...failure });
    }
    for (const warning of warnings) {
      this.pendingEntries.push({ ...describeItem(item), severity: 'warning', ...warning });
      counters.warningCount++;
      if (warning.code === 'previewOnly') {
        counters.previewOnlyCount++;
      } else if (warning.code === 'attachmentMissing' || warning.code === 'attachmentDamaged') {
        counters.lostAttachmentCount++;
      }
    }
  }

  isFlushDue(): boolean {
    return this.pendingEntries.length >= MAX_PENDING_ENTRIES;
  }

  /** Stores the pending log entries and the counts of `folder`. */
  flush(folder: JobFolder): void {
    for (const entry of this.pendingEntries.splice(0)) {
      insertLogEntry(this.database, this.jobId, entry);
    }
    updateJobFolderCounts(this.database, this.jobId, folder);
  }
}

function describeItem(
  item: Item,
): Pick<JobLogEntry, 'itemId' | 'itemKind' | 'folderId' | 'subject' | 'sourcePath' | 'date'> {
  return {
    itemId: item.id,
    itemKind: item.kind,
    folderId: item.folderId,
    subject: item.subject,
    sourcePath: item.sourcePath,
    date: item.dateUtc,
  };
}
