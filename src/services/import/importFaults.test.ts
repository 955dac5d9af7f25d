import fs from 'node:fs';
import { buildOlm } from '../../../dev/fixtures/olmBuilder';
import { listStoredData, readAllItems, waitUntilIdle } from '../../../tests/support/archiveState';
import { createFaultInjector, FAULTS } from '../../../tests/support/faultInjection';
import { createTemporaryCopy } from '../../../tests/support/importContexts';
import { listEntries, zipWithDeflate } from '../../../tests/support/rezip';
import { createTestContext, disposeTestContexts } from '../../../tests/support/testContext';
import { listArchives, listInterruptedImports } from '../archives/archiveQueries';
import { deleteArchive } from '../archives/deleteArchive';
import { recoverArchives } from '../archives/recoverArchives';
import { importArchive } from './importArchive';

const DESCRIPTION = {
  mails: [{ attachments: [{ content: 'data' }] }],
  events: [
    { uid: 'series', start: '2024-03-04T09:00:00', recurrence: { type: 'Daily' } },
    { uid: 'series', recurrenceId: '2024-03-05T09:00:00' },
  ],
};
const RECORD_COUNT = 3;

async function importWithFault(bytes, fault, operationIndex) {
  const injector = createFaultInjector();
  const context = await createTestContext({ wrapAdapters: injector.wrapAdapters });
  const source = createTemporaryCopy(bytes);
  injector.scheduleFault(fault, operationIndex);
  const [result] = await Promise.allSettled([importArchive(context, source)]);
  await waitUntilIdle(context);
  const operationCount = injector.getOperationCount();
  injector.scheduleFault();
  return { context, source, result, operationCount };
}

async function restartApp({ rootDirectory }) {
  const context = await createTestContext({ rootDirectory });
  await recoverArchives(context);
  await waitUntilIdle(context);
  return context;
}

/** Calls `check` with the outcome of an import that fails at each of its operations in turn. */
async function forEachOperation(bytes, fault, check) {
  const { operationCount } = await importWithFault(bytes);
  expect(operationCount).toBeGreaterThan(50);
  for (let operationIndex = 0; operationIndex < operationCount; operationIndex++) {
    await check(await importWithFault(bytes, fault, operationIndex));
    await disposeTestContexts();
  }
}

describe.each([
  ['stored', buildOlm(DESCRIPTION)],
  ['deflated', zipWithDeflate(listEntries(DESCRIPTION))],
])('at every operation of the import of a %s archive', (_method, bytes) => {
  test.each(FAULTS.filter((fault) => fault !== 'killed'))(
    '%s is reported and leaves nothing',
    (fault) =>
      forEachOperation(bytes, fault, ({ context, source, result }) => {
        expect(result.reason.code).toBe(fault);
        expect(listStoredData(context)).toEqual([]);
        expect(fs.existsSync(source.path)).toBe(false);
      }),
  );

  test('a kill leaves a whole archive or none after the next launch', () =>
    forEachOperation(bytes, 'killed', async (outcome) => {
      const context = await restartApp(outcome.context);
      const [archive] = listArchives(context);
      if (archive) {
        expect(await readAllItems(context, archive.id)).toHaveLength(RECORD_COUNT);
      } else {
        const isExplained = listInterruptedImports(context).length > 0;
        expect(listStoredData(context)).toEqual(isExplained ? ['archives'] : []);
      }
    }));
});

describe('an import that was killed', () => {
  async function restartAfterKill() {
    const { context } = await importWithFault(buildOlm(DESCRIPTION), 'killed', 30);
    return restartApp(context);
  }

  test('is explained at the next launch', async () => {
    expect(listInterruptedImports(await restartAfterKill())).toMatchObject([
      { displayName: 'Archive', state: 'failed', errorCode: 'importInterrupted' },
    ]);
  });

  test('leaves nothing once the explanation is dismissed', async () => {
    const context = await restartAfterKill();
    await deleteArchive(context, listInterruptedImports(context)[0].id);
    expect(listStoredData(context)).toEqual([]);
  });
});
