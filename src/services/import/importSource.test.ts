import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { buildOlm } from '../../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { listAppFiles, listStoredData, readAllItems } from '../../../tests/support/archiveState';
import {
  createContextWithFreeSpace,
  createReadObservingContext,
  createTemporaryCopy,
} from '../../../tests/support/importContexts';
import { listEntries, zipWithDeflate } from '../../../tests/support/rezip';
import { createSourceFile } from '../../../tests/support/sourceFiles';
import { createTestContext } from '../../../tests/support/testContext';
import { AppError } from '../../types/errors';
import { encodeUtf8 } from '../../utils/bytes';
import { listArchives } from '../archives/archiveQueries';
import { cancelImport, importArchive } from './importArchive';

const ARCHIVE_BYTES = buildOlm(STANDARD_ARCHIVE);

describe('a source opened in place', () => {
  test('is left unchanged', async () => {
    const source = createSourceFile(ARCHIVE_BYTES);
    await importArchive(await createTestContext(), source);
    expect(new Uint8Array(fs.readFileSync(source.path))).toEqual(ARCHIVE_BYTES);
  });

  test('is kept when the import fails', async () => {
    const source = createSourceFile(ARCHIVE_BYTES.subarray(0, 40));
    await expect(importArchive(await createTestContext(), source)).rejects.toThrow();
    expect(fs.existsSync(source.path)).toBe(true);
  });

  test('is not needed after the import', async () => {
    const context = await createTestContext();
    const source = createSourceFile(ARCHIVE_BYTES);
    const archive = await importArchive(context, source);
    fs.rmSync(source.path);
    expect(await readAllItems(context, archive.id)).toHaveLength(68);
  });

  test('that was deleted before the import is reported as missing', async () => {
    const context = await createTestContext();
    const source = createSourceFile(ARCHIVE_BYTES);
    fs.rmSync(source.path);
    await expect(importArchive(context, source)).rejects.toMatchObject({ code: 'sourceMissing' });
    expect(listStoredData(context)).toEqual([]);
  });

  test('that shrinks during the import is reported as missing', async () => {
    const source = createSourceFile(ARCHIVE_BYTES);
    let readCount = 0;
    const context = await createReadObservingContext(() => {
      if (++readCount === 40) {
        fs.truncateSync(source.path, 100);
      }
    });
    await expect(importArchive(context, source)).rejects.toMatchObject({ code: 'sourceMissing' });
    expect(listStoredData(context)).toEqual([]);
  });

  test('that may not be read is reported as denied', async () => {
    const context = await createReadObservingContext(() => {
      throw new AppError('accessDenied', 'EACCES');
    });
    await expect(importArchive(context, createSourceFile(ARCHIVE_BYTES))).rejects.toMatchObject({
      code: 'accessDenied',
    });
    expect(listStoredData(context)).toEqual([]);
  });
});

describe("the picker's temporary copy", () => {
  test('becomes the archive file without being copied', async () => {
    const context = await createTestContext();
    const source = createTemporaryCopy(ARCHIVE_BYTES);
    const sourceInode = fs.statSync(source.path).ino;
    const { storagePath } = await importArchive(context, source);
    const archivePath = `${context.fileSystem.directories.data}/${storagePath}`;
    expect(fs.statSync(archivePath).ino).toBe(sourceInode);
    expect(fs.existsSync(source.path)).toBe(false);
  });

  test('is replaced by one extracted file when it is compressed', async () => {
    const context = await createTestContext();
    const source = createTemporaryCopy(zipWithDeflate(listEntries(STANDARD_ARCHIVE)));
    const { storagePath } = await importArchive(context, source);
    expect(listAppFiles(context)).toEqual([`data/${storagePath}`]);
    expect(fs.existsSync(source.path)).toBe(false);
  });

  test.each([
    ['before the scan', encodeUtf8('!BDN')],
    ['during the scan', ARCHIVE_BYTES.subarray(0, 40)],
  ])('is removed when the import fails %s', async (_stage, bytes) => {
    const context = await createTestContext();
    const source = createTemporaryCopy(bytes);
    await expect(importArchive(context, source)).rejects.toThrow();
    expect(fs.existsSync(source.path)).toBe(false);
    expect(listStoredData(context)).toEqual([]);
  });
});

test('a source that has only a URI is copied', async () => {
  const context = await createTestContext();
  const { name, size, path } = createSourceFile(ARCHIVE_BYTES);
  const source = { name, size, access: 'uri', uri: pathToFileURL(path).href };
  const archive = await importArchive(context, source);
  expect(await readAllItems(context, archive.id)).toHaveLength(68);
  expect(fs.existsSync(path)).toBe(true);
});

describe('the space check', () => {
  const requiredBytes = Math.ceil(ARCHIVE_BYTES.length * 1.1);

  test('passes with 1.1 times the size of the archive', async () => {
    const context = await createContextWithFreeSpace(requiredBytes);
    expect((await importArchive(context, createSourceFile(ARCHIVE_BYTES))).state).toBe('ready');
  });

  test('fails with one byte less', async () => {
    const context = await createContextWithFreeSpace(requiredBytes - 1);
    await expect(importArchive(context, createSourceFile(ARCHIVE_BYTES))).rejects.toMatchObject({
      code: 'insufficientSpace',
      requiredBytes,
    });
  });

  test("counts the space that the picker's copy already takes", async () => {
    const context = await createContextWithFreeSpace(requiredBytes - ARCHIVE_BYTES.length);
    expect((await importArchive(context, createTemporaryCopy(ARCHIVE_BYTES))).state).toBe('ready');
  });

  test('uses the uncompressed size of a compressed archive', async () => {
    const bytes = zipWithDeflate(listEntries(STANDARD_ARCHIVE));
    const context = await createContextWithFreeSpace(Math.ceil(bytes.length * 1.1));
    await expect(importArchive(context, createSourceFile(bytes))).rejects.toMatchObject({
      code: 'insufficientSpace',
    });
    expect(listStoredData(context)).toEqual([]);
  });
});

describe('a cancelled import', () => {
  const attachments = [{ content: new Uint8Array(8 * 1024 * 1024) }];

  test('leaves no archive and no file', async () => {
    let readCount = 0;
    const context = await createReadObservingContext(() => {
      if (++readCount === 100) {
        void cancelImport(context);
      }
    });
    await expect(importArchive(context, createTemporaryCopy(ARCHIVE_BYTES))).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(listStoredData(context)).toEqual([]);
  });

  test('stops inside a large attachment', async () => {
    let readBytes = 0;
    const context = await createReadObservingContext((length) => {
      readBytes += length;
      if (readBytes > 1024 * 1024) {
        void cancelImport(context);
      }
    });
    const source = createSourceFile({ mails: [{ attachments }] });
    await expect(importArchive(context, source)).rejects.toMatchObject({ code: 'cancelled' });
    expect(readBytes).toBeLessThan(2 * 1024 * 1024);
  });
});

test('a source that is handed over twice at once is imported once', async () => {
  const context = await createTestContext();
  const source = createTemporaryCopy(ARCHIVE_BYTES);
  const [first, second] = await Promise.allSettled([
    importArchive(context, source),
    importArchive(context, source),
  ]);
  expect(listArchives(context)).toEqual([first.value]);
  expect(second.reason).toMatchObject({ code: 'importInProgress' });
});

describe('a second file during an import', () => {
  const importBothArchives = (context, firstBytes) =>
    Promise.allSettled([
      importArchive(context, createTemporaryCopy(firstBytes, 'First.olm')),
      importArchive(context, createTemporaryCopy(ARCHIVE_BYTES, 'Second.olm')),
    ]);
  const listNames = (context) => listArchives(context).map(({ displayName }) => displayName);

  test('is imported after the first', async () => {
    const context = await createTestContext();
    await importBothArchives(context, ARCHIVE_BYTES);
    expect(listNames(context)).toEqual(['Second', 'First']);
  });

  test('is imported when the first fails', async () => {
    const context = await createTestContext();
    await importBothArchives(context, new Uint8Array(10));
    expect(listNames(context)).toEqual(['Second']);
  });

  test('is imported when the first is cancelled', async () => {
    let readCount = 0;
    const context = await createReadObservingContext(() => {
      if (++readCount === 100) {
        void cancelImport(context);
      }
    });
    await importBothArchives(context, ARCHIVE_BYTES);
    expect(listNames(context)).toEqual(['Second']);
  });
});
