import fs from 'node:fs';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { importFixture } from '../../../tests/support/fixtures';
import { blockNextPrint, importJobFixture } from '../../../tests/support/jobFixtures';
import { waitForMacrotask } from '../../../tests/support/waitUntil';
import { exportItemToTemporaryFile } from './exportItem';
import { PRINT_TIMEOUT_MS } from './pdfPrinting';
import { cancelJob, runJob } from './startJob';

afterEach(() => jest.useRealTimers());

test('two jobs and a single item print one page at a time', async () => {
  const { context, archiveId } = await importJobFixture({ mails: createRecords(3) });
  const otherArchive = await importFixture(context, { mails: createRecords(3) });
  const { printToFile } = context.printer;
  const concurrentCounts = [];
  let activeCount = 0;
  context.printer.printToFile = async (html) => {
    concurrentCounts.push(++activeCount);
    await new Promise((resolve) => setTimeout(resolve, 5));
    activeCount--;
    return printToFile(html);
  };
  await Promise.all([
    runJob(context, { archiveId, outputs: ['pdf'] }),
    runJob(context, { archiveId: otherArchive.id, outputs: ['pdf'] }),
    exportItemToTemporaryFile(context, 1, 'pdf'),
  ]);
  expect(concurrentCounts).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

test('a print that times out skips its item, and the next one is printed', async () => {
  const { context, archiveId } = await importJobFixture({ mails: createRecords(2) });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const printStarted = blockNextPrint(context);
  const ended = runJob(context, { archiveId, outputs: ['pdf'] });
  await printStarted;
  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);
  expect(await ended).toMatchObject({ state: 'done', processed: 2, skipped: 1 });
});

test('a cancellation does not wait for the print, whose late file is deleted', async () => {
  const { context, archiveId } = await importJobFixture({ mails: createRecords(1) });
  const printStarted = blockNextPrint(context);
  const ended = runJob(context, { archiveId, outputs: ['pdf'] });
  const finishPrint = await printStarted;
  await cancelJob(context, 1);
  expect((await ended).state).toBe('cancelled');
  finishPrint();
  await waitForMacrotask();
  expect(fs.readdirSync(context.fileSystem.directories.temporary)).toEqual([]);
});
