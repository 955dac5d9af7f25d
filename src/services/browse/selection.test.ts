import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { createIndexedArchive } from '../../../tests/support/searchFixtures';
import { listSelectionItemIds } from './selection';

test.each([{ flag: 'flagged' }, { text: 'zebra' }])(
  'the selection of %j covers every page, without the excluded items',
  async (query) => {
    const { context, listResults } = await createIndexedArchive({
      mails: [{}, ...createRecords(1100, () => ({ subject: 'zebra', isFlagged: true }))],
    });
    const [excludedId, ...expectedIds] = (await listResults(query, 500)).map(({ item }) => item.id);

    const pages = listSelectionItemIds(context, {
      type: 'query',
      query,
      excludedItemIds: [excludedId],
    });

    expect([...pages].flat()).toEqual(expectedIds);
  },
);
