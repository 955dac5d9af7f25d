import { buildSearchIndex } from '../../src/services/search/indexing';
import { searchItems } from '../../src/services/search/searchItems';
import { importFixture } from './fixtures';
import { createTestContext } from './testContext';

export async function importAndIndex(context, description, name?) {
  const archive = await importFixture(context, description, name);
  await buildSearchIndex(context, archive.id);
  return archive;
}

/** Returns the entries of every page of the results. */
export async function listAllResults(context, query, pageSize = 20) {
  const entries = [];
  let afterItemId = null;
  do {
    const page = await searchItems(context, query, { afterItemId, pageSize });
    entries.push(...page.entries);
    afterItemId = page.nextCursor;
  } while (afterItemId !== null);
  return entries;
}

export function getSubjects(entries) {
  return entries.map(({ item }) => item.subject);
}

/** Imports and indexes one archive as an unlocked user. */
export async function createIndexedArchive(description) {
  const context = await createTestContext({ unlocked: true });
  const archive = await importAndIndex(context, description);
  const listResults = (query, pageSize?) =>
    listAllResults(context, { archiveId: archive.id, ...query }, pageSize);
  const listSubjects = async (query, pageSize?) => getSubjects(await listResults(query, pageSize));
  return { context, archive, listResults, listSubjects };
}
