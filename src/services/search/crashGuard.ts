import {
  addInterruption,
  listInterruptedItemIds,
} from '../../database/searchInterruptionRepository';
import type { Database } from '../../types/database';
import { getArchiveDirectory } from '../archives/archivePaths';
import { openItemMarker, readItemMarker, type ItemMarker } from '../itemMarker';
import type { ServiceContext } from '../serviceContext';

/** One interruption proves nothing: the user or the system can end the app at any moment. */
const MAX_INTERRUPTION_COUNT = 2;

/** Returns the items whose records must not be read again, because that has killed the app. */
export function listCrashedItemIds(database: Database): number[] {
  return listInterruptedItemIds(database, MAX_INTERRUPTION_COUNT);
}

/**
 * Counts an interruption for the item that the previous pass was killed in, if any, and returns the
 * marker for this pass. Closing the marker removes its file.
 */
export function openIndexMarker(context: ServiceContext, archiveId: number): ItemMarker {
  const { database, fileSystem } = context;
  const path = `${getArchiveDirectory(context, archiveId)}/indexed-item`;
  const interruptedItemId = readItemMarker(fileSystem, path);
  if (interruptedItemId !== null) {
    addInterruption(database, archiveId, interruptedItemId);
    fileSystem.deleteFile(path);
  }
  const marker = openItemMarker(fileSystem, path);
  return {
    setItemId: marker.setItemId,
    close() {
      marker.close();
      fileSystem.deleteFile(path);
    },
  };
}
