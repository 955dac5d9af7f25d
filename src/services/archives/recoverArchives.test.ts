import fs from 'node:fs';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { listStoredData, readAllItems, waitUntilIdle } from '../../../tests/support/archiveState';
import {
  createContextWithFullDisk,
  importIntoNewContext,
} from '../../../tests/support/importContexts';
import { createTemporaryDirectory, createTestContext } from '../../../tests/support/testContext';
import { getArchiveDirectory, getArchivesDirectory } from './archivePaths';
import { listInterruptedImports } from './archiveQueries';
import { recoverArchives } from './recoverArchives';

async function recoverAndWait(context) {
  await recoverArchives(context);
  await waitUntilIdle(context);
}

test('an archive stays readable after the app container moves', async () => {
  const { context, archive } = await importIntoNewContext(STANDARD_ARCHIVE);
  const rootDirectory = createTemporaryDirectory();
  fs.cpSync(context.rootDirectory, rootDirectory, { recursive: true });
  fs.rmSync(getArchivesDirectory(context), { recursive: true });
  const movedContext = await createTestContext({ rootDirectory });
  await recoverAndWait(movedContext);
  expect(await readAllItems(movedContext, archive.id)).toHaveLength(68);
});

test('a database that was restored without its archive files starts empty', async () => {
  const { context } = await importIntoNewContext(STANDARD_ARCHIVE);
  fs.rmSync(getArchivesDirectory(context), { recursive: true });
  await recoverAndWait(context);
  expect(listStoredData(context)).toEqual([]);
});

test('an archive file without a row is removed', async () => {
  const context = await createTestContext();
  fs.mkdirSync(getArchiveDirectory(context, 7), { recursive: true });
  fs.writeFileSync(`${getArchiveDirectory(context, 7)}/source`, 'data');
  await recoverAndWait(context);
  expect(listStoredData(context)).toEqual([]);
});

test('the app starts when a killed import has filled the disk', async () => {
  const { context, archive } = await importIntoNewContext(STANDARD_ARCHIVE);
  context.database.runStatement("UPDATE archives SET state = 'importing'");
  const fullContext = await createContextWithFullDisk(context, archive);
  await recoverAndWait(fullContext);
  expect(listInterruptedImports(fullContext)).toHaveLength(1);
});
