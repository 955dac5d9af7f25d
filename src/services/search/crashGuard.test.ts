import { createFaultInjector } from '../../../tests/support/faultInjection';
import { importFixture } from '../../../tests/support/fixtures';
import { getSubjects, listAllResults } from '../../../tests/support/searchFixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { buildSearchIndex } from './indexing';

const MAILS = [
  { subject: 'Newer', text: 'zebra', sentTime: Date.UTC(2022, 0) },
  { subject: 'Fatal', text: `${'lorem '.repeat(100)} zebra`, sentTime: Date.UTC(2021, 0) },
  { subject: 'Older', text: 'zebra', sentTime: Date.UTC(2020, 0) },
];

/** Launches the app and indexes, until the process is killed in the mail called Fatal. */
async function indexUntilKilled(rootDirectory, archiveId) {
  const injector = createFaultInjector();
  const context = await createTestContext({
    rootDirectory,
    wrapAdapters: (adapters) => ({
      ...injector.wrapAdapters(adapters),
      codecs: {
        ...adapters.codecs,
        decodeUtf8(bytes) {
          const text = adapters.codecs.decodeUtf8(bytes);
          if (text.includes('Fatal')) {
            injector.scheduleFault('killed', 0);
          }
          return text;
        },
      },
    }),
  });
  await expect(buildSearchIndex(context, archiveId)).rejects.toMatchObject({ code: 'ioError' });
}

async function indexAfterKills(killCount) {
  const context = await createTestContext({ unlocked: true });
  const archive = await importFixture(context, { mails: MAILS });
  for (let killIndex = 0; killIndex < killCount; killIndex++) {
    await indexUntilKilled(context.rootDirectory, archive.id);
  }
  await buildSearchIndex(context, archive.id);
  return async (text) => getSubjects(await listAllResults(context, { text }));
}

test('an item that was in progress at one kill is indexed in full', async () => {
  const listSubjects = await indexAfterKills(1);
  expect(await listSubjects('zebra')).toEqual(['Newer', 'Fatal', 'Older']);
});

test('an item that was in progress at two kills is not read again', async () => {
  const listSubjects = await indexAfterKills(2);
  expect(await listSubjects('zebra')).toEqual(['Newer', 'Older']);
});

test('an item that is not read again is still found by its subject', async () => {
  const listSubjects = await indexAfterKills(2);
  expect(await listSubjects('fatal')).toEqual(['Fatal']);
});
