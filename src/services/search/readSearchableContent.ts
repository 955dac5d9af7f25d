import { getErrorCode, type ErrorCode } from '../../types/errors';
import type { Item } from '../../types/model';
import type { ArchiveReader } from '../archives/archiveReader';
import { getSearchableContent, type SearchableContent } from './searchableContent';

/** Failures that say nothing about the item, which a later attempt may therefore read. */
const ENVIRONMENT_ERROR_CODES: ErrorCode[] = [
  'accessDenied',
  'cancelled',
  'diskFull',
  'fileNotFound',
  'ioError',
];

export async function readSearchableContent(
  reader: ArchiveReader,
  item: Item,
): Promise<SearchableContent> {
  try {
    return getSearchableContent(item, (await reader.readItem(item)).record);
  } catch (error) {
    if (ENVIRONMENT_ERROR_CODES.includes(getErrorCode(error))) {
      throw error;
    }
    return getSearchableContent(item, null);
  }
}
