import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { listFilesContaining } from '../../../tests/support/archiveState';
import { importFixture } from '../../../tests/support/fixtures';
import {
  createIndexedArchive,
  getSubjects,
  importAndIndex,
  listAllResults,
} from '../../../tests/support/searchFixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { waitUntil } from '../../../tests/support/waitUntil';
import { AppError } from '../../types/errors';
import { deleteArchive } from '../archives/deleteArchive';
import { buildSearchIndex, getIndexProgress, startIndexing } from './indexing';

const MAIL_COUNT = 200;
const mails = createRecords(MAIL_COUNT, (index) => ({
  subject: `zebra ${index}`,
  sentTime: Date.UTC(2020, 0, 1 + index),
}));

/** Returns a context whose disk fills up in the middle of indexing. */
async function createInterruptedIndex() {
  let remainingWrites = 100;
  const context = await createTestContext({
    unlocked: true,
    wrapAdapters: ({ database }) => ({
      database: {
        ...database,
        runStatement(sql, parameters) {
          if (sql.includes('INTO search_text') && remainingWrites-- === 0) {
            throw new AppError('diskFull', 'Simulated SQLITE_FULL');
          }
          return database.runStatement(sql, parameters);
        },
      },
    }),
  });
  const archive = await importFixture(context, { mails });
  await expect(buildSearchIndex(context, archive.id)).rejects.toMatchObject({ code: 'diskFull' });
  return { context, archive };
}

test('archives imported before and after the start are indexed', async () => {
  const context = await createTestContext({ unlocked: true });
  await importFixture(context, { mails: [{ subject: 'zebra' }] });
  const stopIndexing = startIndexing(context);
  await importFixture(context, { notes: [{ title: 'zebra' }] });

  await waitUntil(() => getIndexProgress(context).isComplete);
  stopIndexing();

  expect(await listAllResults(context, { text: 'zebra' })).toHaveLength(2);
});

test('an interrupted index reports how far it is', async () => {
  const { context, archive } = await createInterruptedIndex();

  expect(getIndexProgress(context, archive.id)).toEqual({
    indexedCount: 64,
    totalCount: MAIL_COUNT,
    isComplete: false,
    isRunning: false,
  });
});

test('an incomplete index finds the newest items', async () => {
  const { context } = await createInterruptedIndex();

  const subjects = getSubjects(await listAllResults(context, { text: 'zebra' }));

  expect(subjects).toEqual(
    mails
      .slice(-64)
      .map(({ subject }) => subject)
      .reverse(),
  );
});

test('indexing resumes after a restart, without gaps or repeats', async () => {
  const { context: firstContext, archive } = await createInterruptedIndex();
  const { rootDirectory } = firstContext;
  const context = await createTestContext({ unlocked: true, rootDirectory });

  await buildSearchIndex(context, archive.id);

  expect(getSubjects(await listAllResults(context, { text: 'zebra' }))).toEqual(
    mails.map(({ subject }) => subject).reverse(),
  );
});

test('concurrent requests index each item once', async () => {
  const context = await createTestContext();
  const { id } = await importFixture(context, { mails });

  await Promise.all([1, 2, 3].map(() => buildSearchIndex(context, id)));

  expect(getIndexProgress(context, id).indexedCount).toBe(MAIL_COUNT);
});

test.each(['import', 'job'])('indexing waits for a running %s', async (kind) => {
  const context = await createTestContext();
  const { id } = await importFixture(context, { mails: [{}] });

  const countDuringTask = context.tasks.runTask({ kind }, async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return getIndexProgress(context, id).indexedCount;
  });
  await buildSearchIndex(context, id);

  expect([await countDuringTask, getIndexProgress(context, id).indexedCount]).toEqual([0, 1]);
});

test('a malformed item does not stop the index', async () => {
  const { listSubjects } = await createIndexedArchive({
    mails: [{ subject: 'zebra' }, { xml: '<email><OPFMessageCopySubject>' }],
    notes: [{ title: 'zebra', createdTime: null, modifiedTime: null }],
  });

  expect(await listSubjects({ text: 'zebra' })).toHaveLength(2);
});

test('deleting an archive leaves none of its text in any file', async () => {
  const secret = 'qqxzsecret';
  const { context } = await createIndexedArchive({ mails });
  const { id } = await importAndIndex(context, {
    mails: createRecords(200, (index) => ({
      text: `${'filler '.repeat(100)} ${secret}`,
      bcc: [`${secret}@example.com`],
      references: [`${secret}${index}@example.com`],
    })),
  });

  await deleteArchive(context, id);

  expect(listFilesContaining(context, secret.slice(2))).toEqual([]);
});

test('deleting an archive keeps the index of another', async () => {
  const { context, listResults } = await createIndexedArchive({ mails });
  const { id } = await importAndIndex(context, { mails });

  await deleteArchive(context, id);

  expect(await listResults({ text: 'zebra' })).toHaveLength(MAIL_COUNT);
});

test('deleting an archive during indexing leaves no partition', async () => {
  const context = await createTestContext();
  const { id } = await importFixture(context, { mails: createRecords(2000) });
  const stopIndexing = startIndexing(context);
  await waitUntil(() => getIndexProgress(context, id).indexedCount > 0);

  await deleteArchive(context, id);
  stopIndexing();

  expect(
    context.database.getAllRows("SELECT name FROM sqlite_schema WHERE name LIKE 'search_text%'"),
  ).toEqual([]);
});
