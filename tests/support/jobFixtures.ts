import fs from 'node:fs';
import { getJobOutputPath } from '../../src/services/export/jobOutput';
import { createDirectoryReader, importFixture } from './fixtures';
import { createTestContext } from './testContext';

export const MALFORMED_MAIL = { xml: '<email><OPFMessageCopySubject>Broken</email>' };

/** Writes the HTML itself as the printed file, so that output is quick and repeatable. */
function createEchoPrinter(fileSystem) {
  let printCount = 0;
  return {
    async printToFile(html) {
      const path = `${fileSystem.directories.temporary}/print-${printCount++}`;
      fs.writeFileSync(path, html);
      return path;
    },
  };
}

/**
 * Returns a test context with an echo printer. `hooks.onRecord` is called with the XML of every
 * record that is read, which lets a test act at an exact item.
 */
export async function createJobContext({ wrapAdapters = (_adapters) => ({}), ...options } = {}) {
  const hooks = { onRecord: (_xml) => {} };
  const context = await createTestContext({
    unlocked: true,
    ...options,
    wrapAdapters: (adapters) => ({
      printer: createEchoPrinter(adapters.fileSystem),
      codecs: {
        ...adapters.codecs,
        decodeUtf8(bytes) {
          const xml = adapters.codecs.decodeUtf8(bytes);
          hooks.onRecord(xml);
          return xml;
        },
      },
      ...wrapAdapters(adapters),
    }),
  });
  return { context, hooks };
}

export async function importJobFixture(description, options = {}) {
  const { context, hooks } = await createJobContext(options);
  const archive = await importFixture(context, description);
  return { context, hooks, archiveId: archive.id };
}

/** Calls `action` once, when the record that contains `text` is next read. */
export function actAtRecord(hooks, text, action) {
  hooks.onRecord = (xml) => {
    if (xml.includes(text)) {
      hooks.onRecord = () => {};
      action();
    }
  };
}

/** Makes the next print wait. Resolves, once it has started, to the function that lets it finish. */
export function blockNextPrint({ printer }) {
  const { printToFile } = printer;
  return new Promise((resolveStarted) => {
    printer.printToFile = (html) =>
      new Promise((resolvePrint) => {
        printer.printToFile = printToFile;
        resolveStarted(() => resolvePrint(printToFile(html)));
      });
  });
}

export function getOutputReader(context, job) {
  return createDirectoryReader(getJobOutputPath(context, job));
}

/** Returns the content of every output file by its relative path. */
export function readJobOutput(context, job) {
  const directory = getJobOutputPath(context, job);
  const paths = createDirectoryReader(directory).listFiles();
  return Object.fromEntries(
    paths.map((path) => [path, fs.readFileSync(`${directory}/${path}`, 'latin1')]),
  );
}

export function findItemId(context, subject) {
  return context.database.getFirstRow('SELECT id FROM items WHERE subject = ?', [subject]).id;
}

export function countRows(context, table) {
  return context.database.getFirstRow(`SELECT count(*) AS count FROM ${table}`).count;
}
