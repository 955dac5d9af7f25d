import fs from 'node:fs';
import { crc32 } from 'node:zlib';
import { unzipSync } from 'fflate';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { createDirectoryReader, exportFixture } from '../../../tests/support/fixtures';
import { createTemporaryDirectory } from '../../../tests/support/testContext';
import { deleteJob } from '../export/deleteJobs';
import { canShareWithoutZip, saveJobOutputCopy, shareJobOutput } from './shareOutput';
import { cancelSharing, listZipParts, shareZipPart } from './shareZip';

const exportMails = () => exportFixture(STANDARD_ARCHIVE, ['eml']);

async function readZipParts(context, job, limits?) {
  for (const part of await listZipParts(context, job, limits)) {
    await shareZipPart(context, job, part);
  }
  return context.sharing.shares.map(({ path }) => fs.readFileSync(path));
}

test('an output of several files is shared as its directory', async () => {
  const { context, job, outputDirectory } = await exportMails();

  await shareJobOutput(context, job);

  expect(context.sharing.shares).toMatchObject([{ path: outputDirectory }]);
});

test('an output of one file is shared as that file', async () => {
  const selection = { type: 'query', query: {}, excludedItemIds: [] };
  const { context, job } = await exportFixture({ mails: [{}] }, ['eml'], { selection });

  await shareJobOutput(context, job);

  expect(context.sharing.shares[0].path).toMatch(/\.eml$/);
});

test('sharing keeps the output', async () => {
  const { context, job, listFiles } = await exportMails();
  const expectedFiles = listFiles();

  await shareJobOutput(context, job);

  expect(listFiles()).toEqual(expectedFiles);
});

test('several files need a ZIP where the system shares only files', async () => {
  const { context, job } = await exportMails();
  context.sharing.canShareDirectory = false;

  expect(canShareWithoutZip(context, job)).toBe(false);
});

test('sharing an output that the user deleted names the cause', async () => {
  const { context, job, outputDirectory } = await exportMails();
  fs.rmSync(outputDirectory, { recursive: true });

  await expect(shareJobOutput(context, job)).rejects.toMatchObject({ code: 'outputMissing' });
});

test('a saved copy has every file', async () => {
  const { context, job, listFiles } = await exportMails();
  context.sharing.pickedDirectory = createTemporaryDirectory();

  await saveJobOutputCopy(context, job);

  const copy = createDirectoryReader(`${context.sharing.pickedDirectory}/${job.outputPath}`);
  expect(copy.listFiles()).toEqual(listFiles());
});

test('the ZIP has every file with its bytes', async () => {
  const { context, job, listFiles, readBytes } = await exportMails();

  const [zip] = await readZipParts(context, job);

  const expectedEntries = Object.fromEntries(listFiles().map((name) => [name, readBytes(name)]));
  expect(unzipSync(new Uint8Array(zip))).toEqual(expectedEntries);
});

test('a ZIP entry has the CRC-32 of its file', async () => {
  const { context, job, listFiles, readBytes } = await exportMails();

  const [zip] = await readZipParts(context, job);

  const firstCentralHeader = zip.indexOf('PK\x01\x02');
  expect(zip.readUInt32LE(firstCentralHeader + 16)).toBe(crc32(readBytes(listFiles()[0])));
});

test('parts split by file count hold each file once', async () => {
  const { context, job, listFiles } = await exportMails();

  const zips = await readZipParts(context, job, { maxBytes: 1e9, maxFileCount: 20 });

  const names = zips.map((zip) => Object.keys(unzipSync(zip)));
  expect(names.map(({ length }) => length)).toEqual([20, 20, 11]);
  expect(names.flat().sort()).toEqual(listFiles());
});

test('no part exceeds the byte limit', async () => {
  const { context, job } = await exportMails();

  const zips = await readZipParts(context, job, { maxBytes: 10_000, maxFileCount: 1000 });

  expect(zips.length).toBeGreaterThan(1);
  expect(Math.max(...zips.map(({ length }) => length))).toBeLessThanOrEqual(10_000);
});

test('a ZIP that does not fit is refused before it is written', async () => {
  const { context, job } = await exportMails();
  const [part] = await listZipParts(context, job);
  context.fileSystem.getAvailableBytes = () => 100;

  await expect(shareZipPart(context, job, part)).rejects.toMatchObject({
    code: 'insufficientSpace',
  });
});

test('a cancelled ZIP leaves no file', async () => {
  const { context, job } = await exportMails();
  const [part] = await listZipParts(context, job);

  const sharing = shareZipPart(context, job, part, {
    onProgress: () => cancelSharing(context, job.id),
  });

  await expect(sharing).rejects.toMatchObject({ code: 'cancelled' });
  expect(createDirectoryReader(context.fileSystem.directories.temporary).listFiles()).toEqual([]);
});

test('deleting an export deletes its ZIP', async () => {
  const { context, job } = await exportMails();
  await readZipParts(context, job);

  await deleteJob(context, job.id);

  expect(fs.existsSync(context.sharing.shares[0].path)).toBe(false);
});
