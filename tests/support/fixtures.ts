import fs from 'node:fs';
import path from 'node:path';
import { getJobOutputPath } from '../../src/services/export/jobOutput';
import { runJob } from '../../src/services/export/startJob';
import { importArchive } from '../../src/services/import/importArchive';
import { createSourceFile } from './sourceFiles';
import { createTestContext } from './testContext';

export { createSourceFile };

export function importFixture(context, descriptionOrBytes, name?) {
  return importArchive(context, createSourceFile(descriptionOrBytes, name));
}

/** Returns functions that read the files below `directory` by their relative paths. */
export function createDirectoryReader(directory) {
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  return {
    listFiles: () =>
      fs
        .readdirSync(directory, { recursive: true })
        .filter((relativePath) => fs.statSync(resolvePath(relativePath)).isFile())
        .sort(),
    readText: (relativePath) => fs.readFileSync(resolvePath(relativePath), 'utf8'),
    readBytes: (relativePath) => new Uint8Array(fs.readFileSync(resolvePath(relativePath))),
  };
}

/** Imports an archive as an unlocked user and runs one job on it. */
export async function exportFixture(descriptionOrBytes, outputs, requestOverrides = {}) {
  const context = await createTestContext({ unlocked: true });
  const archive = await importFixture(context, descriptionOrBytes);
  const job = await runJob(context, { archiveId: archive.id, outputs, ...requestOverrides });
  const outputDirectory = getJobOutputPath(context, job);
  return { context, archive, job, outputDirectory, ...createDirectoryReader(outputDirectory) };
}
