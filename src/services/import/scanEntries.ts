import { insertUnrecognizedEntry, type ScanResult } from '../../database/archiveRepository';
import { listStagedEntries, listStagedPayloads } from '../../database/stagingRepository';
import { AppError } from '../../types/errors';
import type { Task } from '../../types/task';
import type { ZipEntry } from '../../types/zipEntry';
import type { ServiceContext } from '../serviceContext';
import type { EntryStore } from './entryStore';
import { FolderRegistry } from './folderRegistry';
import { createProgressReporter } from './importProgress';
import { ItemWriter } from './itemWriter';
import { PayloadResolver } from './payloadResolver';
import { RecordScanner } from './recordScanner';
import type { StagingSummary } from './stageEntries';

/** Notes for the log the files that no item accounts for, so that none goes unmentioned. */
async function recordUnusedEntries(
  { database }: ServiceContext,
  archiveId: number,
  task: Task,
): Promise<void> {
  for (const entry of listStagedEntries(database, archiveId, 'unrecognized')) {
    insertUnrecognizedEntry(database, archiveId, entry.name);
    await task.yieldIfDue();
  }
  for (const payload of listStagedPayloads(database, archiveId)) {
    if (payload.storedOffset === null) {
      insertUnrecognizedEntry(database, archiveId, payload.name);
    }
    await task.yieldIfDue();
  }
}

/** Reads every staged entry, and writes the archive's folders, items and attachments. */
export async function scanEntries(
  context: ServiceContext,
  archiveId: number,
  staging: StagingSummary,
  entryStore: EntryStore,
  task: Task,
): Promise<ScanResult> {
  const { database, codecs } = context;
  const folders = new FolderRegistry(database, archiveId);
  const items = new ItemWriter(database, archiveId, folders);
  // A collection is read twice: once to store and check it, and once to split it.
  const workBytes = staging.contentBytes + staging.collectionBytes;
  const addProgress = createProgressReporter(context, workBytes, () =>
    items.totals.getItemCounts(),
  );
  const payloads = new PayloadResolver(database, archiveId, entryStore, addProgress);
  const dependencies = { codecs, entryStore, payloads, items, task, onSplit: addProgress };
  const openEntry = async (entry: ZipEntry): Promise<RecordScanner> => {
    await task.yieldIfDue();
    return new RecordScanner(dependencies, entry, await entryStore.storeEntry(entry, addProgress));
  };

  let isOutlookArchive = false;
  for (const entry of listStagedEntries(database, archiveId, 'mailFolder')) {
    isOutlookArchive = true;
    folders.resolveFolderId('mail', entry.name);
    await task.yieldIfDue();
  }
  for (const entry of listStagedEntries(database, archiveId, 'message')) {
    isOutlookArchive = true;
    await (await openEntry(entry)).scanMessage();
  }
  for (const entry of listStagedEntries(database, archiveId, 'collection')) {
    if (await (await openEntry(entry)).scanCollection()) {
      isOutlookArchive = true;
    } else {
      insertUnrecognizedEntry(database, archiveId, entry.name);
    }
  }

  if (staging.isIncomplete && items.totals.getReadableItemCount() === 0) {
    throw new AppError(
      'damagedArchive',
      'The source has no central directory and no readable item',
    );
  }
  if (!isOutlookArchive) {
    throw new AppError('notOlm', 'The ZIP file has no entry that Outlook writes');
  }
  await items.finish(task);
  await recordUnusedEntries(context, archiveId, task);
  const isIncomplete = staging.isIncomplete || items.totals.hasLostRecords;
  return { ...items.totals.getResult(), outlookVersion: staging.outlookVersion, isIncomplete };
}
