import type { Item } from '../../types/model';
import type { Task } from '../../types/task';
import { readBodyText } from '../../utils/htmlToText';
import type { ArchiveReader } from '../archives/archiveReader';
import { isItemError } from '../itemErrors';
import { getRecordContent, getRowContent, type SearchableContent } from './searchableContent';

/** Survives a bad item, and rejects for a storage error, which a later attempt may not meet. */
export async function readSearchableContent(
  reader: ArchiveReader,
  item: Item,
  task: Task,
): Promise<SearchableContent> {
  try {
    const { record } = await reader.readItem(item);
    const hasBody = record.kind === 'mail' || record.kind === 'note';
    return getRecordContent(item, record, hasBody ? await readBodyText(record.body, task) : '');
  } catch (error) {
    if (!isItemError(error)) {
      throw error;
    }
    return getRowContent(item);
  }
}
