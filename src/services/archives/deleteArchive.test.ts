import fs from 'node:fs';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { listStoredData, readAllItems, waitUntilIdle } from '../../../tests/support/archiveState';
import { createFaultInjector } from '../../../tests/support/faultInjection';
import { createSourceFile, exportFixture, importFixture } from '../../../tests/support/fixtures';
import {
  createReadObservingContext,
  importIntoNewContext,
} from '../../../tests/support/importContexts';
import { createTestContext, disposeTestContexts } from '../../../tests/support/testContext';
import { isUnlocked } from '../entitlement/gate';
import { runJob } from '../export/startJob';
import { importArchive } from '../import/importArchive';
import { buildSearchIndex } from '../search/indexing';
import { listArchives } from './archiveQueries';
import { clearAllData, deleteArchive } from './deleteArchive';
import { recoverArchives } from './recoverArchives';
import { getStorageUsage } from './storageUsage';

const SECRET = 'zanzibarite';

const SECRET_ARCHIVE = {
  mails: createRecords(500, (index) => ({
    folder: `${SECRET} ${index % 7}`,
    subject: `${SECRET} ${index}`,
    from: { name: SECRET, address: `${SECRET}@example.com` },
    messageId: `${SECRET}${index}@example.com`,
    text: SECRET,
    attachments: [{ name: `${SECRET}.txt`, content: 'data' }],
  })),
  events: [{ summary: SECRET, location: SECRET }],
  contacts: [{ firstName: SECRET }],
};

function readDatabaseFiles({ fileSystem }) {
  const directory = fileSystem.directories.data;
  return fs
    .readdirSync(directory)
    .filter((name) => name.includes('.db'))
    .map((name) => fs.readFileSync(`${directory}/${name}`, 'latin1'))
    .join();
}

/** Imports an archive, and runs `interrupt` in the middle of the next work that reads it. */
async function importWithInterruption(interrupt) {
  let remainingReads = Infinity;
  let interruption;
  const context = await createReadObservingContext(() => {
    if (--remainingReads === 0) {
      interruption = Promise.resolve().then(() => interrupt(context, archive.id));
    }
  });
  const archive = await importFixture(context, STANDARD_ARCHIVE);
  remainingReads = 10;
  return { context, archive, waitForInterruption: () => interruption };
}

test('an archive leaves the list before its rows are gone', async () => {
  const { context, archive } = await importIntoNewContext(STANDARD_ARCHIVE);
  const deletion = deleteArchive(context, archive.id);
  expect(listArchives(context)).toEqual([]);
  await deletion;
});

test('other archives are untouched', async () => {
  const { context, archive } = await importIntoNewContext(STANDARD_ARCHIVE);
  const otherArchive = await importFixture(context, STANDARD_ARCHIVE);
  await deleteArchive(context, archive.id);
  expect(await readAllItems(context, otherArchive.id)).toHaveLength(68);
});

test('no text of a deleted archive stays in the database files', async () => {
  const { context } = await importIntoNewContext(STANDARD_ARCHIVE);
  const archive = await importFixture(context, SECRET_ARCHIVE, `${SECRET}.olm`);
  await importFixture(context, STANDARD_ARCHIVE);
  for (const { id } of listArchives(context)) {
    await buildSearchIndex(context, id);
  }
  expect(readDatabaseFiles(context).includes(SECRET)).toBe(true);
  await deleteArchive(context, archive.id);
  expect(readDatabaseFiles(context).includes(SECRET)).toBe(false);
});

test('the database shrinks to its size before the import', async () => {
  const context = await createTestContext();
  const emptyUsage = getStorageUsage(context);
  await deleteArchive(context, (await importFixture(context, SECRET_ARCHIVE)).id);
  expect(getStorageUsage(context)).toEqual(emptyUsage);
});

test('finished exports outlive their archive', async () => {
  const { context, archive, listFiles } = await exportFixture(STANDARD_ARCHIVE, ['mbox']);
  const exportedFiles = listFiles();
  await deleteArchive(context, archive.id);
  expect(listFiles()).toEqual(exportedFiles);
});

test('deleting twice at once is safe', async () => {
  const { context, archive } = await importIntoNewContext(STANDARD_ARCHIVE);
  await Promise.all([deleteArchive(context, archive.id), deleteArchive(context, archive.id)]);
  expect(listStoredData(context)).toEqual([]);
});

test('a deletion that is killed at any operation ends at the next launch', async () => {
  async function deleteWithKill(operationIndex) {
    const injector = createFaultInjector();
    const { context, archive } = await importIntoNewContext({ mails: [{}] }, injector);
    injector.arm('killed', operationIndex);
    await Promise.allSettled([deleteArchive(context, archive.id)]);
    return { rootDirectory: context.rootDirectory, operationCount: injector.getOperationCount() };
  }
  const { operationCount } = await deleteWithKill(Infinity);
  // A kill at the first operation comes before the deletion has begun.
  for (let operationIndex = 1; operationIndex < operationCount; operationIndex++) {
    const { rootDirectory } = await deleteWithKill(operationIndex);
    const context = await createTestContext({ rootDirectory });
    await recoverArchives(context);
    await waitUntilIdle(context);
    expect(listStoredData(context)).toEqual([]);
    await disposeTestContexts();
  }
});

describe.each([
  ['deleting an archive', deleteArchive],
  ['clearing all data', clearAllData],
])('%s', (_action, interrupt) => {
  test('stops its running job and leaves no unfinished file', async () => {
    const { context, archive, waitForInterruption } = await importWithInterruption(interrupt);
    await Promise.allSettled([runJob(context, { archiveId: archive.id, outputs: ['mbox'] })]);
    await waitForInterruption();
    await waitUntilIdle(context);
    expect(listStoredData(context)).toEqual([]);
  });

  test('stops its indexing', async () => {
    const { context, archive, waitForInterruption } = await importWithInterruption(interrupt);
    await expect(buildSearchIndex(context, archive.id)).rejects.toMatchObject({
      code: 'cancelled',
    });
    await waitForInterruption();
    expect(listStoredData(context)).toEqual([]);
  });
});

describe('clearing all data', () => {
  test('removes archives, exports and temporary files', async () => {
    const { context } = await exportFixture(STANDARD_ARCHIVE, ['mbox']);
    fs.writeFileSync(`${context.fileSystem.directories.temporary}/Shared.eml`, 'text');
    await clearAllData(context);
    expect(listStoredData(context)).toEqual([]);
  });

  test('cancels a running import', async () => {
    const context = await createTestContext();
    const [result] = await Promise.allSettled([
      importArchive(context, createSourceFile(STANDARD_ARCHIVE)),
      clearAllData(context),
    ]);
    expect(result.reason.code).toBe('cancelled');
    expect(listStoredData(context)).toEqual([]);
  });

  test('keeps the purchase', async () => {
    const { context } = await importIntoNewContext(STANDARD_ARCHIVE, { unlocked: true });
    await clearAllData(context);
    expect(isUnlocked(context)).toBe(true);
  });
});
