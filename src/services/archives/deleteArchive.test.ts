import fs from 'node:fs';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import {
  listFilesContaining,
  listItems,
  listStoredData,
  readAllItems,
  waitUntilIdle,
} from '../../../tests/support/archiveState';
import { createFaultInjector } from '../../../tests/support/faultInjection';
import { createSourceFile, exportFixture, importFixture } from '../../../tests/support/fixtures';
import {
  createContextWithFullDisk,
  createReadObservingContext,
  importIntoNewContext,
} from '../../../tests/support/importContexts';
import { createTestContext, disposeTestContexts } from '../../../tests/support/testContext';
import { isUnlocked } from '../entitlement/gate';
import { exportItemToTemporaryFile } from '../export/exportItem';
import { runJob } from '../export/startJob';
import { importArchive } from '../import/importArchive';
import { writeAttachmentToTemporaryFile } from '../reader/attachmentFiles';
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

test('an archive leaves the list before its rows are deleted', async () => {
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

test('no text of a deleted archive stays in any file', async () => {
  const { context } = await importIntoNewContext(STANDARD_ARCHIVE);
  const archive = await importFixture(context, SECRET_ARCHIVE, `${SECRET}.olm`);
  await importFixture(context, STANDARD_ARCHIVE);
  for (const { id } of listArchives(context)) {
    await buildSearchIndex(context, id);
  }
  expect(listFilesContaining(context, SECRET)).not.toEqual([]);
  await deleteArchive(context, archive.id);
  expect(listFilesContaining(context, SECRET)).toEqual([]);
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

describe('temporary files', () => {
  const DESCRIPTION = { mails: [{ attachments: [{ name: 'Plan.txt', content: 'data' }] }] };

  async function writeTemporaryFiles(context) {
    const archive = await importFixture(context, DESCRIPTION);
    const [item] = listItems(context, archive.id);
    const files = [
      await writeAttachmentToTemporaryFile(context, item.id, 0),
      await exportItemToTemporaryFile(context, item.id, 'native'),
    ];
    return { archive, paths: files.map(({ path }) => path) };
  }

  test('are deleted with their archive', async () => {
    const context = await createTestContext({ unlocked: true });
    const { archive } = await writeTemporaryFiles(context);
    await deleteArchive(context, archive.id);
    expect(listStoredData(context)).toEqual([]);
  });

  test('of another archive stay', async () => {
    const context = await createTestContext({ unlocked: true });
    const { archive } = await writeTemporaryFiles(context);
    const { paths } = await writeTemporaryFiles(context);
    await deleteArchive(context, archive.id);
    expect(paths.map((path) => fs.existsSync(path))).toEqual([true, true]);
  });
});

test('an archive can be deleted when its file has filled the disk', async () => {
  const { context, archive } = await importIntoNewContext(STANDARD_ARCHIVE);
  await deleteArchive(await createContextWithFullDisk(context, archive), archive.id);
  expect(listStoredData(context)).toEqual([]);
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
    injector.scheduleFault('killed', operationIndex);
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

  test('leaves no subject, name or text in any file', async () => {
    const context = await createTestContext({ unlocked: true });
    const skippedMail = { xml: `<email><OPFMessageCopySubject>${SECRET}</OPFMessageCopySubject>` };
    const description = { ...SECRET_ARCHIVE, mails: [...SECRET_ARCHIVE.mails, skippedMail] };
    const { id: archiveId } = await importFixture(context, description, `${SECRET}.olm`);
    await buildSearchIndex(context, archiveId);
    await runJob(context, { archiveId, outputs: ['mbox', 'ics', 'csvAddresses', 'attachments'] });
    const mail = listItems(context, archiveId).find(({ hasAttachments }) => hasAttachments);
    await writeAttachmentToTemporaryFile(context, mail.id, 0);

    await clearAllData(context);

    expect(listFilesContaining(context, SECRET)).toEqual([]);
  });

  test('cancels a queued import', async () => {
    const context = await createTestContext();
    const imports = Promise.allSettled([
      importFixture(context, STANDARD_ARCHIVE),
      importFixture(context, STANDARD_ARCHIVE),
    ]);
    await clearAllData(context);
    await imports;
    expect(listStoredData(context)).toEqual([]);
  });

  test('cancels a running import', async () => {
    let readCount = 0;
    let clearing;
    const context = await createReadObservingContext(() => {
      if (++readCount === 20) {
        clearing = Promise.resolve().then(() => clearAllData(context));
      }
    });
    const [result] = await Promise.allSettled([
      importArchive(context, createSourceFile(STANDARD_ARCHIVE)),
    ]);
    await clearing;
    expect(result.reason.code).toBe('cancelled');
    expect(listStoredData(context)).toEqual([]);
  });

  test('keeps the purchase', async () => {
    const { context } = await importIntoNewContext(STANDARD_ARCHIVE, { unlocked: true });
    await clearAllData(context);
    expect(isUnlocked(context)).toBe(true);
  });
});
