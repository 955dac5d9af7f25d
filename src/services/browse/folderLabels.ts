import { listFolders } from '../archives/archiveQueries';
import type { ServiceContext } from '../serviceContext';
import { listQueriedArchives } from './itemScan';

/** Maps each folder ID to its name, after its archive's name when there are several archives. */
export function getFolderLabels(context: ServiceContext, archiveId?: number): Map<number, string> {
  const archives = listQueriedArchives(context.database, archiveId);
  return new Map(
    archives.flatMap(({ id, displayName }) =>
      listFolders(context, id).map((folder) => [
        folder.id,
        archives.length > 1 ? `${displayName} › ${folder.name}` : folder.name,
      ]),
    ),
  );
}
