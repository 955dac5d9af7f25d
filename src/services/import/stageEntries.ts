import { deleteRowBatch } from '../../database/archiveDeletionRepository';
import { insertStagedEntry } from '../../database/stagingRepository';
import { runInTransaction } from '../../database/transaction';
import {
  getEntryRole,
  getSortKey,
  isSystemFile,
  normalizeEntryName,
} from '../../olm/entries/entryNames';
import { refineOutlookVersion } from '../../olm/entries/outlookVersion';
import { readCentralDirectory } from '../../olm/zip/centralDirectory';
import { recoverEntries } from '../../olm/zip/entryRecovery';
import { METHOD_STORED, type ZipSource } from '../../olm/zip/zipStructure';
import type { Database } from '../../types/database';
import type { Archive } from '../../types/model';
import type { Task } from '../../types/task';
import type { ZipEntry } from '../../types/zipEntry';
import { repeatBatch } from '../../utils/batches';
import { getExpansionLimit } from './importLimits';

const BATCH_SIZE = 200;

export interface StagingSummary {
  outlookVersion: Archive['outlookVersion'];
  /** The uncompressed length of the entries that can be records or attachments. */
  contentBytes: number;
  /** The part of `contentBytes` that is in collection files. */
  collectionBytes: number;
  isCompressed: boolean;
  /** True when the entries had to be recovered without a central directory. */
  isIncomplete: boolean;
}

function stageEntry(
  database: Database,
  archiveId: number,
  entry: ZipEntry,
  summary: StagingSummary,
): void {
  if (isSystemFile(entry.name)) {
    return;
  }
  const name = normalizeEntryName(entry.name);
  summary.outlookVersion = refineOutlookVersion(summary.outlookVersion, name);
  const role = getEntryRole(name);
  if (role === null) {
    return;
  }
  if (role !== 'unrecognized' && role !== 'mailFolder') {
    summary.contentBytes += entry.size;
    summary.collectionBytes += role === 'collection' ? entry.size : 0;
    summary.isCompressed ||= entry.method !== METHOD_STORED;
  }
  insertStagedEntry(database, archiveId, role, getSortKey(name), { ...entry, name });
}

/** A null in `entries` is only a chance to yield. The source is incomplete unless they return true. */
async function stageListedEntries(
  database: Database,
  archiveId: number,
  entries: Generator<ZipEntry | null, boolean | void>,
  task: Task,
): Promise<StagingSummary> {
  const summary: StagingSummary = {
    outlookVersion: 'unknown',
    contentBytes: 0,
    collectionBytes: 0,
    isCompressed: false,
    isIncomplete: true,
  };
  const batch: ZipEntry[] = [];
  const flushBatch = (): void =>
    runInTransaction(database, () => {
      batch.splice(0).forEach((entry) => stageEntry(database, archiveId, entry, summary));
    });
  let next = entries.next();
  for (; !next.done; next = entries.next()) {
    if (next.value !== null && batch.push(next.value) === BATCH_SIZE) {
      flushBatch();
    }
    await task.yieldIfDue();
  }
  flushBatch();
  return { ...summary, isIncomplete: next.value !== true };
}

export function deleteStagedEntries(
  database: Database,
  archiveId: number,
  task: Task,
): Promise<void> {
  return repeatBatch(task, () => deleteRowBatch(database, 'staged_entries', archiveId));
}

/** Copies the list of the source's entries into the database, where it can be sorted and searched. */
export async function stageEntries(
  database: Database,
  archiveId: number,
  source: ZipSource,
  task: Task,
): Promise<StagingSummary> {
  const summary = await stageListedEntries(database, archiveId, readCentralDirectory(source), task);
  if (!summary.isIncomplete) {
    return summary;
  }
  await deleteStagedEntries(database, archiveId, task);
  const recoveredEntries = recoverEntries(source, getExpansionLimit(source.size));
  return stageListedEntries(database, archiveId, recoveredEntries, task);
}
