import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { importFixture } from '../../../tests/support/fixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { clearAllData, deleteArchive } from '../archives/deleteArchive';
import { applyOwnership } from '../entitlement/entitlementSync';
import { SYSTEM_SEARCH_BATCH_SIZE } from './systemSearchEntries';
import { setSystemSearchEnabled } from './systemSearchSetting';
import { startSystemSearchSync, SYSTEM_SEARCH_RETRY_DELAY_MS } from './systemSearchSync';

const TWO_MAILS = { mails: [{ subject: 'Lease' }, { subject: 'Budget' }] };
const LARGE_MAIL_COUNT = SYSTEM_SEARCH_BATCH_SIZE + 20;

let context;
let stopSync;

beforeEach(async () => {
  context = await createTestContext({ unlocked: true });
  stopSync = startSystemSearchSync(context);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function listIndexedTitles() {
  await context.tasks.waitForTasks({ kind: 'systemSearch' });
  return context.systemSearch
    .listEntries()
    .map(({ title }) => title)
    .sort();
}

async function indexArchive(description) {
  const archive = await importFixture(context, description);
  await setSystemSearchEnabled(context, true);
  await listIndexedTitles();
  return archive;
}

function restartSync() {
  stopSync();
  stopSync = startSystemSearchSync(context);
}

const importLargeArchive = () =>
  importFixture(context, { mails: createRecords(LARGE_MAIL_COUNT, () => ({})) });

const rejectNextCall = (method) =>
  jest.spyOn(context.systemSearch, method).mockRejectedValueOnce(new Error('The index is busy'));

test('nothing is indexed by default', async () => {
  await importFixture(context, TWO_MAILS);

  expect(await listIndexedTitles()).toEqual([]);
});

test('a free user cannot turn indexing on', async () => {
  await expect(setSystemSearchEnabled(await createTestContext(), true)).rejects.toMatchObject({
    code: 'locked',
  });
});

test('turning the setting on indexes the four listed kinds', async () => {
  await indexArchive({ mails: [{}], events: [{}], contacts: [{}], notes: [{}], tasks: [{}] });

  expect(await listIndexedTitles()).toHaveLength(4);
});

test('an archive that is added later is indexed', async () => {
  await setSystemSearchEnabled(context, true);

  await importFixture(context, TWO_MAILS);

  expect(await listIndexedTitles()).toEqual(['Budget', 'Lease']);
});

test('a large archive is indexed in batches', async () => {
  const addEntries = jest.spyOn(context.systemSearch, 'addEntries');
  await importLargeArchive();

  await indexArchive(TWO_MAILS);

  expect(addEntries.mock.calls.map(([entries]) => entries.length)).toEqual([500, 20, 2]);
});

test('a restart continues after the last completed batch', async () => {
  await importLargeArchive();
  const addEntries = jest
    .spyOn(context.systemSearch, 'addEntries')
    .mockImplementationOnce(async () => stopSync());
  await setSystemSearchEnabled(context, true);
  await listIndexedTitles();

  restartSync();
  await listIndexedTitles();

  expect(addEntries.mock.calls.map(([entries]) => entries.length)).toEqual([500, 20]);
});

test('a failed batch is repeated after a delay', async () => {
  await importFixture(context, TWO_MAILS);
  jest.useFakeTimers();
  rejectNextCall('addEntries');
  await setSystemSearchEnabled(context, true);
  expect(await listIndexedTitles()).toEqual([]);

  await jest.advanceTimersByTimeAsync(SYSTEM_SEARCH_RETRY_DELAY_MS);

  expect(await listIndexedTitles()).toEqual(['Budget', 'Lease']);
});

test.each([
  ['turning the setting off', () => setSystemSearchEnabled(context, false)],
  ['a refund', () => applyOwnership(context, 'revoked')],
  ['clearing all data', () => clearAllData(context)],
])('%s removes every entry', async (_name, act) => {
  await indexArchive(TWO_MAILS);

  await act();

  expect(await listIndexedTitles()).toEqual([]);
});

test('turning the setting off during a batch removes that batch too', async () => {
  const { addEntries } = context.systemSearch;
  context.systemSearch.addEntries = async (entries) => {
    await setSystemSearchEnabled(context, false);
    await addEntries(entries);
  };

  await indexArchive(TWO_MAILS);

  expect(await listIndexedTitles()).toEqual([]);
});

test('turning the setting on again indexes everything again', async () => {
  await indexArchive(TWO_MAILS);
  await setSystemSearchEnabled(context, false);
  await listIndexedTitles();

  await setSystemSearchEnabled(context, true);

  expect(await listIndexedTitles()).toEqual(['Budget', 'Lease']);
});

test('deleting an archive removes its entries only', async () => {
  const archive = await indexArchive(TWO_MAILS);
  await indexArchive({ mails: [{ subject: 'Other' }] });

  await deleteArchive(context, archive.id);

  expect(await listIndexedTitles()).toEqual(['Other']);
});

test('a removal that the system refuses is repeated at the next launch', async () => {
  const archive = await indexArchive(TWO_MAILS);
  stopSync();
  rejectNextCall('removeArchiveEntries');
  await deleteArchive(context, archive.id);
  expect(await listIndexedTitles()).toHaveLength(2);

  restartSync();

  expect(await listIndexedTitles()).toEqual([]);
});
