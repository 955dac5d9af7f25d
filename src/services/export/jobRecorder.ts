import { updateJobFolderCounts } from '../../database/jobFolderRepository';
import { insertLogEntry } from '../../database/jobLogRepository';
import type { Database } from '../../types/database';
import type { JobCounters, JobFolder, JobLogEntry } from '../../types/job';
import type { Item } from '../../types/model';
import type { ItemWarning } from '../../types/recordParts';
import { type ItemFailure } from '../itemErrors';

/** Keeps the transaction of a checkpoint short. */
const MAX_PENDING_ENTRIES = 500;

export interface ItemResult {
  failures: ItemFailure[];
  warnings: ItemWarning[];
}

/** Counts and logs a job's items in memory, until a checkpoint stores them. */
export class JobRecorder {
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
    counters.writtenCounts[item.kind]++;
    if (failures.length > 0) {
      this.markSkipped(folder, item, failures);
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

  /** Changes a recorded item from written to skipped. */
  markSkipped(folder: JobFolder, item: Item, failures: ItemFailure[]): void {
    this.counters.writtenCounts[item.kind]--;
    this.counters.skipped++;
    folder.skipped++;
    for (const failure of failures) {
      this.pendingEntries.push({ ...describeItem(item), severity: 'skipped', ...failure });
    }
  }

  isFlushDue(): boolean {
    return this.pendingEntries.length >= MAX_PENDING_ENTRIES;
  }

  /** Stores the pending log entries and the counts of `folders`. */
  flush(folders: readonly JobFolder[]): void {
    for (const entry of this.pendingEntries.splice(0)) {
      insertLogEntry(this.database, this.jobId, entry);
    }
    folders.forEach((folder) => updateJobFolderCounts(this.database, this.jobId, folder));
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
