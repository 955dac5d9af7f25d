import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { importFixture } from '../../../tests/support/fixtures';
import { createContextWithFreeSpace } from '../../../tests/support/importContexts';
import { listAllResults } from '../../../tests/support/searchFixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { waitUntil } from '../../../tests/support/waitUntil';
import { applyOwnership } from '../entitlement/entitlementSync';
import { buildSearchIndex, getIndexProgress, startIndexing } from './indexing';
import { MIN_FREE_BYTES } from './indexSpace';

const ATTACHMENT_BYTES = 1_000_000;
const DESCRIPTION = { mails: [{ attachments: [{ content: new Uint8Array(ATTACHMENT_BYTES) }] }] };

test("a free user's index leaves the space that a conversion needs", async () => {
  const context = await createContextWithFreeSpace(MIN_FREE_BYTES + ATTACHMENT_BYTES);
  const archive = await importFixture(context, DESCRIPTION);
  await expect(buildSearchIndex(context, archive.id)).rejects.toMatchObject({
    code: 'insufficientSpace',
  });
});

test('an index that left space for a conversion continues after the unlock', async () => {
  const context = await createContextWithFreeSpace(MIN_FREE_BYTES + ATTACHMENT_BYTES);
  await importFixture(context, DESCRIPTION);
  const stopIndexing = startIndexing(context);
  await waitUntil(() => context.store.getState().revisions.index >= 2);

  await applyOwnership(context, 'owned');
  await waitUntil(() => getIndexProgress(context).isComplete);
  stopIndexing();

  expect(getIndexProgress(context).indexedCount).toBe(1);
});

test('an index stops at its next partition when the free space runs low', async () => {
  let availableBytes = MIN_FREE_BYTES;
  const context = await createTestContext({
    unlocked: true,
    wrapAdapters: ({ fileSystem }) => ({
      fileSystem: { ...fileSystem, getAvailableBytes: () => availableBytes-- },
    }),
  });
  const mails = createRecords(30, () => ({ text: 'lorem '.repeat(42_000) }));
  const archive = await importFixture(context, { mails });
  availableBytes = MIN_FREE_BYTES;

  await Promise.allSettled([buildSearchIndex(context, archive.id)]);

  expect(getIndexProgress(context)).toEqual({
    indexedCount: 16,
    totalCount: 30,
    isComplete: false,
    isRunning: false,
  });
});

test('an index that SQLite stopped for lack of space resumes without gaps', async () => {
  const context = await createTestContext({ unlocked: true });
  const { database } = context;
  const mails = createRecords(500, (index) => ({ text: `zebra ${index}`, to: [`${index}@a.org`] }));
  const archive = await importFixture(context, { mails });
  const pageCount = database.getFirstRow('PRAGMA page_count').page_count;
  database.executeScript(`PRAGMA max_page_count = ${pageCount + 10}`);
  await expect(buildSearchIndex(context, archive.id)).rejects.toMatchObject({ code: 'diskFull' });

  database.executeScript('PRAGMA max_page_count = 1000000');
  await buildSearchIndex(context, archive.id);

  expect(await listAllResults(context, { text: 'zebra' }, 500)).toHaveLength(500);
});
