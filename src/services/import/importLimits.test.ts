import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { listItems, listStoredData } from '../../../tests/support/archiveState';
import {
  createReadObservingContext,
  importIntoNewContext,
} from '../../../tests/support/importContexts';
import { findText, zipWithDeflate } from '../../../tests/support/rezip';
import { createSourceFile } from '../../../tests/support/sourceFiles';
import { createTestContext } from '../../../tests/support/testContext';
import { MAX_NESTING_DEPTH, MAX_RECORD_BYTES } from '../../olm/xml/limits';
import { importArchive } from './importArchive';
import { EXPANSION_ALLOWANCE_BYTES } from './importLimits';

const MEBIBYTE = 1024 * 1024;
const MESSAGE_NAME = 'Local/com.microsoft.__Messages/Inbox/message_00000.xml';

/** Returns a ZIP whose one entry holds a mebibyte and states `statedSize` bytes. */
function buildZipStatingSize(statedSize) {
  const bytes = zipWithDeflate([{ name: MESSAGE_NAME, content: new Uint8Array(MEBIBYTE) }]);
  const sizeOffset = findText(bytes, 'PK\u0001\u0002') + 24;
  new DataView(bytes.buffer, bytes.byteOffset).setUint32(sizeOffset, statedSize, true);
  return bytes;
}

async function importAndGetLargestRead(description) {
  let largestRead = 0;
  const context = await createReadObservingContext((length) => {
    largestRead = Math.max(largestRead, length);
  });
  const archive = await importArchive(context, createSourceFile(description));
  return { context, archive, largestRead };
}

test('an archive past the expansion limit is refused', async () => {
  const context = await createTestContext();
  const source = createSourceFile(buildZipStatingSize(EXPANSION_ALLOWANCE_BYTES + 1));
  await expect(importArchive(context, source)).rejects.toMatchObject({ code: 'expansionLimit' });
  expect(listStoredData(context)).toEqual([]);
});

test('an entry is not extracted past the size that it states', async () => {
  const { context, archive } = await importIntoNewContext(buildZipStatingSize(100));
  const path = `${context.fileSystem.directories.data}/${archive.storagePath}`;
  expect(context.fileSystem.getInfo(path).size).toBeLessThanOrEqual(100);
});

test('a mail past the size limit is marked without being read into memory', async () => {
  const content = Array(MAX_RECORD_BYTES / MEBIBYTE + 1).fill(new Uint8Array(MEBIBYTE));
  const { context, archive, largestRead } = await importAndGetLargestRead({
    extraEntries: [{ name: MESSAGE_NAME, content }],
  });
  expect(listItems(context, archive.id)[0].errorCode).toBe('recordSizeLimit');
  expect(largestRead).toBeLessThan(MEBIBYTE);
});

test('a mail past the nesting limit is marked', async () => {
  const { context, archive } = await importIntoNewContext({
    mails: [{ xml: `<email>${'<a>'.repeat(MAX_NESTING_DEPTH)}` }],
  });
  expect(listItems(context, archive.id)[0].errorCode).toBe('nestingLimit');
});

test.each([
  ['attachment', { mails: [{ attachments: [{ content: new Uint8Array(4 * MEBIBYTE) }] }] }],
  ['calendar', { events: createRecords(40, () => ({ text: 'word '.repeat(20_000) })) }],
])('a large %s is read in chunks', async (_entry, description) => {
  expect((await importAndGetLargestRead(description)).largestRead).toBeLessThan(MEBIBYTE);
});

test('a central directory of several chunks is read in full', async () => {
  const { archive } = await importIntoNewContext({
    mails: createRecords(300, () => ({ folder: 'Long name '.repeat(200) })),
  });
  expect(archive).toMatchObject({ isIncomplete: false, counts: { mail: 300 } });
});
