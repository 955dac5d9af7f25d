import type { Item } from '../../types/model';
import type { ArchiveReader } from '../archives/archiveReader';
import { isItemError } from '../export/itemErrors';
import { getSearchableContent, type SearchableContent } from './searchableContent';

/** Survives a bad item, and rejects for a storage error, which a later attempt may not meet. */
export async function readSearchableContent(
  reader: ArchiveReader,
  item: Item,
): Promise<SearchableContent> {
  try {
    return getSearchableContent(item, (await reader.readItem(item)).record);
  } catch (error) {
    if (!isItemError(error)) {
      throw error;
    }
    return getSearchableContent(item, null);
  }
}
