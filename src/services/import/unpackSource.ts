import type { ScanResult } from '../../database/archiveRepository';
import type { FileHandle } from '../../types/fileSystem';
import type { SourceFile } from '../../types/platform';
import type { Task } from '../../types/task';
import { getStoragePath, resolveStoragePath } from '../archives/archivePaths';
import type { ServiceContext } from '../serviceContext';
import { EntryStore } from './entryStore';
import { assertExpansionLimit, assertFreeSpace } from './importLimits';
import { acquireSource, openZipSource } from './importSource';
import { scanEntries } from './scanEntries';
import { deleteStagedEntries, stageEntries } from './stageEntries';

export interface UnpackedArchive {
  storagePath: string;
  scanResult: ScanResult;
}

/**
 * Leaves one uncompressed file and the rows that point into it. The app's own copy of an archive as
 * Outlook wrote it is that file already; any other source is extracted while it is scanned.
 */
export async function unpackSource(
  context: ServiceContext,
  source: SourceFile,
  archiveId: number,
  task: Task,
): Promise<UnpackedArchive> {
  const { database, fileSystem } = context;
  const ownsSource = source.access !== 'inPlace';
  const sourcePath = await acquireSource(context, source, archiveId);
  const sourceFile = fileSystem.openFile(sourcePath, 'read');
  let extractedFile: FileHandle | null = null;
  let unpacked: UnpackedArchive;
  try {
    const zipSource = openZipSource(context, sourceFile);
    const staging = await stageEntries(database, archiveId, zipSource, task);
    assertExpansionLimit(staging.contentBytes, zipSource.size);
    const isExtracted = staging.isCompressed || !ownsSource;
    const storagePath = getStoragePath(archiveId, isExtracted ? 'extracted' : 'source');
    if (staging.isCompressed) {
      assertFreeSpace(context, staging.contentBytes);
    }
    if (isExtracted) {
      extractedFile = fileSystem.openFile(resolveStoragePath(context, storagePath), 'write');
    }
    const entryStore = new EntryStore(zipSource, extractedFile, task);
    const scanResult = await scanEntries(context, archiveId, staging, entryStore, task);
    unpacked = { storagePath, scanResult };
  } finally {
    try {
      sourceFile.close();
    } finally {
      extractedFile?.close();
    }
  }
  if (ownsSource && extractedFile) {
    fileSystem.deleteFile(sourcePath);
  }
  await deleteStagedEntries(database, archiveId, task);
  return unpacked;
}
