import { parseArgs } from 'node:util';
import { listItemPage } from '../../src/services/browse/itemQueries';
import { buildSearchIndex } from '../../src/services/search/indexing';
import type { ServiceContext } from '../../src/services/serviceContext';
import type { ItemPage, ItemQuery } from '../../src/types/query';
import { importArchiveArgument, measureDuration, runCommand } from './command';
import { withHarnessContext } from './harnessContext';
import { parseProfile } from './profiles';

const USAGE = 'usage: search ARCHIVE QUERY [--profile NAME]';
const PAGE_SIZE = 500;

async function listSubjects(context: ServiceContext, query: ItemQuery): Promise<string[]> {
  const subjects: string[] = [];
  let afterItemId: number | null = null;
  do {
    const page: ItemPage = await listItemPage(context, query, { afterItemId, pageSize: PAGE_SIZE });
    subjects.push(...page.entries.map(({ item }) => item.subject));
    afterItemId = page.nextCursor;
  } while (afterItemId !== null);
  return subjects;
}

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { profile: { type: 'string' } },
  });
  const [archiveArgument, text] = positionals;
  if (!archiveArgument || !text) {
    throw new Error(USAGE);
  }

  return withHarnessContext(parseProfile(values.profile), async (context) => {
    const archive = await importArchiveArgument(context, archiveArgument);
    const [, indexMs] = await measureDuration(() => buildSearchIndex(context, archive.id));
    const [subjects, queryMs] = await measureDuration(() =>
      listSubjects(context, { archiveId: archive.id, text }),
    );
    return { subjects, indexMs, queryMs };
  });
});
