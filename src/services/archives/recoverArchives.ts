import {
  listAllArchives,
  listDeletedArchives,
  listInterruptedArchives,
  markArchiveDeleted,
} from '../../database/archiveRepository';
import type { Archive } from '../../types/model';
import type { ServiceContext } from '../serviceContext';
import { getArchivesDirectory, resolveStoragePath } from './archivePaths';
import { deleteArchive } from './deleteArchive';
import { compactDatabase, deleteArchiveContent, endImport } from './discardArchive';

async function repairArchiveState(context: ServiceContext, archive: Archive): Promise<void> {
  const { database, fileSystem } = context;
  if (archive.state === 'importing') {
    await endImport(context, archive.id, 'importInterrupted');
    return;
  }
  // A backup can restore the database without the files. Only an interrupted import is explained.
  const isUsable =
    archive.state === 'ready'
      ? fileSystem.getInfo(resolveStoragePath(context, archive.storagePath)) !== null
      : archive.errorCode === 'importInterrupted';
  if (!isUsable) {
    markArchiveDeleted(database, archive.id);
  }
}

/** Removes directories without a row, which a new archive with the same ID would otherwise reuse. */
async function deleteOrphanedDirectories(
  context: ServiceContext,
  archives: Archive[],
): Promise<void> {
  const { fileSystem } = context;
  const archivesDirectory = getArchivesDirectory(context);
  const knownNames = new Set(archives.map((archive) => String(archive.id)));
  fileSystem.createDirectory(archivesDirectory);
  for (const name of await fileSystem.listDirectory(archivesDirectory)) {
    if (!knownNames.has(name)) {
      await fileSystem.deleteDirectory(`${archivesDirectory}/${name}`);
    }
  }
}

/** Empties a killed import and keeps its row, which the Archives screen explains. */
function deleteInterruptedContent(context: ServiceContext, archiveId: number): Promise<void> {
  return context.tasks.runTask({ kind: 'deletion' }, async (task) => {
    await deleteArchiveContent(context, archiveId, task);
    await compactDatabase(context, task);
  });
}

/**
 * Cleans up after the previous run. Rows are deleted by tasks that continue after this resolves, so
 * that a large cleanup does not delay the launch. One that fails is repeated at the next launch.
 */
export async function recoverArchives(context: ServiceContext): Promise<void> {
  const { database } = context;
  const archives = listAllArchives(database);
  for (const archive of archives) {
    await repairArchiveState(context, archive);
  }
  await deleteOrphanedDirectories(context, archives);
  void Promise.allSettled([
    ...listDeletedArchives(database).map(({ id }) => deleteArchive(context, id)),
    ...listInterruptedArchives(database).map(({ id }) => deleteInterruptedContent(context, id)),
  ]);
}
