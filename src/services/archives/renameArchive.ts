import { updateArchiveName } from '../../database/archiveRepository';
import { collapseWhitespace, truncateText } from '../../utils/text';
import type { ServiceContext } from '../serviceContext';
import { notifyChange } from '../serviceState';
import { getArchive } from './archiveQueries';

export const MAX_ARCHIVE_NAME_LENGTH = 120;

/** Returns `name` as it is stored: on one line and shortened. It is empty for a blank name. */
export function normalizeArchiveName(name: string): string {
  return truncateText(collapseWhitespace(name.replaceAll('\0', '')), MAX_ARCHIVE_NAME_LENGTH);
}

/** A blank `name` keeps the current one. */
export function renameArchive(context: ServiceContext, archiveId: number, name: string): void {
  const { displayName } = getArchive(context, archiveId);
  updateArchiveName(context.database, archiveId, normalizeArchiveName(name) || displayName);
  notifyChange(context.store, 'archives');
}
