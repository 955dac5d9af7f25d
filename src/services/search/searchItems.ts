import type { ItemPage, ItemQuery, ListEntry, SearchTerm } from '../../types/query';
import type { Task } from '../../types/task';
import { openArchiveReader, type ArchiveReader } from '../archives/archiveReader';
import { listItemPage, runReadTask, type PageRequest } from '../browse/itemQueries';
import type { ServiceContext } from '../serviceContext';
import { listCrashedItemIds } from './crashGuard';
import { findHighlights } from './highlights';
import { splitIntoPassages } from './passages';
import { readSearchableContent } from './readSearchableContent';
import { parseSearchTerms } from './searchTerms';
import { buildSnippet } from './snippets';

/** Smaller than a list page, because a snippet can need its item's source. */
const DEFAULT_PAGE_SIZE = 20;

/** Returns a page of results, newest first, each with a snippet that shows why it matches. */
export async function searchItems(
  context: ServiceContext,
  query: ItemQuery,
  { afterItemId, pageSize = DEFAULT_PAGE_SIZE }: PageRequest = {},
): Promise<ItemPage> {
  const page = await listItemPage(context, query, { afterItemId, pageSize });
  const terms = parseSearchTerms(query.text ?? '');
  const entries = await runReadTask(context, (task) =>
    addSnippets(context, page.entries, terms, task),
  );
  return { ...page, entries };
}

async function findFieldSnippet(
  fields: string[],
  terms: SearchTerm[],
  task: Task,
): Promise<string | null> {
  for (const passage of fields.flatMap(splitIntoPassages)) {
    const snippet = buildSnippet(passage, terms);
    if (snippet !== null) {
      return snippet;
    }
    await task.yieldIfDue();
  }
  return null;
}

async function addSnippets(
  context: ServiceContext,
  entries: ListEntry[],
  terms: SearchTerm[],
  task: Task,
): Promise<ListEntry[]> {
  const readers = new Map<number, ArchiveReader>();

  async function findSnippet({ item, snippet, event }: ListEntry): Promise<string> {
    // The row already shows its subject, sender and location, so the snippet is for the other terms.
    const heading = `${item.subject} ${event?.location ?? item.sender ?? ''}`;
    const remainingTerms = terms.filter((term) => findHighlights(heading, [term]).length === 0);
    if (remainingTerms.length === 0) {
      return snippet;
    }
    const previewSnippet = buildSnippet(snippet, remainingTerms);
    if (previewSnippet !== null) {
      return previewSnippet;
    }
    if (listCrashedItemIds(context.database).includes(item.id)) {
      return snippet;
    }
    const reader = readers.get(item.archiveId) ?? openArchiveReader(context, item.archiveId, task);
    readers.set(item.archiveId, reader);
    const { fields } = await readSearchableContent(reader, item, task);
    return (await findFieldSnippet(fields, remainingTerms, task)) ?? snippet;
  }

  try {
    const results: ListEntry[] = [];
    for (const entry of entries) {
      results.push({ ...entry, snippet: await findSnippet(entry) });
      await task.yieldIfDue();
    }
    return results;
  } finally {
    readers.forEach((reader) => reader.close());
  }
}
