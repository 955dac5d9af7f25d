import fs from 'node:fs';
import { resolveStoragePath } from '../../src/services/archives/archivePaths';
import { importArchive } from '../../src/services/import/importArchive';
import { AppError } from '../../src/types/errors';
import { createSourceFile } from './sourceFiles';
import { createTestContext } from './testContext';

/** Imports a fixture into a new context, which `contextOptions` configures. */
export async function importIntoNewContext(descriptionOrBytes, contextOptions = {}) {
  const context = await createTestContext(contextOptions);
  const archive = await importArchive(context, createSourceFile(descriptionOrBytes));
  return { context, archive };
}

/** Returns a source like the iOS picker's, which the app may move and must remove. */
export function createTemporaryCopy(descriptionOrBytes, name?) {
  return { ...createSourceFile(descriptionOrBytes, name), access: 'temporaryCopy' };
}

export function createContextWithFreeSpace(availableBytes) {
  return createTestContext({
    wrapAdapters: ({ fileSystem }) => ({
      fileSystem: { ...fileSystem, getAvailableBytes: () => availableBytes },
    }),
  });
}

/** Restarts `context` with a database that refuses every write while the archive's file exists. */
export function createContextWithFullDisk(context, archive) {
  const archivePath = resolveStoragePath(context, archive.storagePath);
  return createTestContext({
    rootDirectory: context.rootDirectory,
    wrapAdapters: ({ database }) => ({
      database: {
        ...database,
        runStatement(sql, parameters) {
          if (fs.existsSync(archivePath)) {
            throw new AppError('diskFull', 'Simulated SQLITE_FULL');
          }
          return database.runStatement(sql, parameters);
        },
      },
    }),
  });
}

/** Returns a context that calls `onRead(length, path)` before every read from a file. */
export function createReadObservingContext(onRead) {
  return createTestContext({
    wrapAdapters: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        openFile(path, mode) {
          const file = fileSystem.openFile(path, mode);
          const readBytes = (offset, length) => {
            onRead(length, path);
            return file.readBytes(offset, length);
          };
          return { ...file, readBytes };
        },
      },
    }),
  });
}
