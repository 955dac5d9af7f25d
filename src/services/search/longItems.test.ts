import { importFixture } from '../../../tests/support/fixtures';
import {
  createIndexedArchive,
  getSubjects,
  listAllResults,
} from '../../../tests/support/searchFixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { AppError } from '../../types/errors';
import { countItems } from '../browse/itemQueries';
import { buildSearchIndex } from './indexing';
import { MAX_DOCUMENT_TEXT_LENGTH } from './indexWriter';
import { PASSAGE_LENGTH } from './passages';

const createFiller = (length) => 'lorem '.repeat(length / 6);
const LONG_TEXT = `zebra ${createFiller(MAX_DOCUMENT_TEXT_LENGTH * 2)} walrus`;

function describeArchive(longMail) {
  return {
    mails: [
      { subject: 'Newer', text: 'zebra', sentTime: Date.UTC(2022, 0) },
      { subject: 'Long', sentTime: Date.UTC(2021, 0), ...longMail },
      { subject: 'Older', text: 'zebra', sentTime: Date.UTC(2020, 0) },
    ],
  };
}

function indexLongMail(longMail) {
  return createIndexedArchive(describeArchive(longMail));
}

/** Returns a context that calls `onInsert(text)` before each text goes into the index. */
function createInsertObservingContext(onInsert) {
  return createTestContext({
    unlocked: true,
    wrapAdapters: ({ database }) => ({
      database: {
        ...database,
        runStatement(sql, parameters) {
          if (sql.includes('(rowid, text)')) {
            onInsert(parameters[1]);
          }
          return database.runStatement(sql, parameters);
        },
      },
    }),
  });
}

test('a long mail is found by words from its start and its end together', async () => {
  const { listSubjects } = await indexLongMail({ text: LONG_TEXT });
  expect(await listSubjects({ text: 'long zebra walrus' })).toEqual(['Long']);
});

test('a long mail is not found when it lacks one of the words', async () => {
  const { listSubjects } = await indexLongMail({ text: LONG_TEXT });
  expect(await listSubjects({ text: 'walrus yak' })).toEqual([]);
});

test('a long mail keeps its position among the results, page by page', async () => {
  const { listSubjects } = await indexLongMail({ text: LONG_TEXT });
  expect(await listSubjects({ text: 'zebra' }, 1)).toEqual(['Newer', 'Long', 'Older']);
});

test('a long mail counts once', async () => {
  const { context } = await indexLongMail({ text: LONG_TEXT });
  expect(await countItems(context, { text: 'lorem' })).toBe(1);
});

test('a long mail is found by its people', async () => {
  const { listSubjects } = await indexLongMail({ text: LONG_TEXT, to: ['yak@example.com'] });
  expect(await listSubjects({ text: 'walrus', people: ['yak@example.com'] })).toEqual(['Long']);
});

test('a phrase is found across the start of a passage', async () => {
  const text = `${createFiller(PASSAGE_LENGTH - 12)}quick brown foxes jump ${LONG_TEXT}`;
  const { listSubjects } = await indexLongMail({ text });
  expect(await listSubjects({ text: '"quick brown foxes jump"' })).toEqual(['Long']);
});

test('the snippet of a long HTML mail shows a match at its end', async () => {
  const html = `${'<p>lorem ipsum</p>'.repeat(50_000)}<p>walrus tusk</p>`;
  const { listResults } = await indexLongMail({ html });
  const [{ snippet }] = await listResults({ text: 'walrus' });
  expect(snippet).toMatch(/walrus tusk$/);
});

test('no statement indexes much more than a passage', async () => {
  const lengths = [];
  const context = await createInsertObservingContext((text) => lengths.push(text.length));
  const archive = await importFixture(context, describeArchive({ text: LONG_TEXT }));
  await buildSearchIndex(context, archive.id);
  expect(Math.max(...lengths)).toBeLessThan(PASSAGE_LENGTH * 1.1);
});

test('an index that stopped inside a long mail resumes with that mail', async () => {
  let hasFailed = false;
  const context = await createInsertObservingContext((text) => {
    if (text.includes('walrus') && !hasFailed) {
      hasFailed = true;
      throw new AppError('diskFull', 'Simulated SQLITE_FULL');
    }
  });
  const archive = await importFixture(context, describeArchive({ text: LONG_TEXT }));
  await expect(buildSearchIndex(context, archive.id)).rejects.toMatchObject({ code: 'diskFull' });

  await buildSearchIndex(context, archive.id);

  const subjects = getSubjects(await listAllResults(context, { text: 'zebra' }));
  expect(subjects).toEqual(['Newer', 'Long', 'Older']);
});
