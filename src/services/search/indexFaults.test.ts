import { createFaultInjector, FAULTS } from '../../../tests/support/faultInjection';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { getSubjects, listAllResults } from '../../../tests/support/searchFixtures';
import { createTestContext, disposeTestContexts } from '../../../tests/support/testContext';
import { buildSearchIndex } from './indexing';
import { MAX_DOCUMENT_TEXT_LENGTH } from './indexWriter';
import { findPeople } from './people';

const LONG_TEXT = `${' '.repeat(MAX_DOCUMENT_TEXT_LENGTH)}zebra`;
const MAILS = [
  { subject: 'Newer', text: 'zebra', sentTime: Date.UTC(2022, 0) },
  { subject: 'Long', text: LONG_TEXT, sentTime: Date.UTC(2021, 0) },
  { subject: 'Older', text: 'zebra', sentTime: Date.UTC(2020, 0) },
].map((mail) => ({ ...mail, to: ['yak@example.com'] }));

async function indexWithFault(fault, operationIndex) {
  const injector = createFaultInjector();
  const { context, archive } = await importIntoNewContext({ mails: MAILS }, injector);
  injector.scheduleFault(fault, operationIndex);
  await Promise.allSettled([buildSearchIndex(context, archive.id)]);
  const operationCount = injector.getOperationCount();
  return { rootDirectory: context.rootDirectory, archive, operationCount };
}

test.each(FAULTS)(
  'after %s at any operation, the next launch completes the index',
  async (fault) => {
    const { operationCount } = await indexWithFault(null, Infinity);
    for (let operationIndex = 0; operationIndex < operationCount; operationIndex++) {
      const { rootDirectory, archive } = await indexWithFault(fault, operationIndex);
      const context = await createTestContext({ unlocked: true, rootDirectory });

      await buildSearchIndex(context, archive.id);

      expect({
        subjects: getSubjects(await listAllResults(context, { text: 'zebra' })),
        itemCount: findPeople(context, 'yak')[0].itemCount,
      }).toEqual({ subjects: ['Newer', 'Long', 'Older'], itemCount: 3 });
      await disposeTestContexts();
    }
  },
);
