import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { importFixture } from '../../../tests/support/fixtures';
import { pressButton, pressControl } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createIndexedArchive, importAndIndex } from '../../../tests/support/searchFixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { listRecentJobs } from '../../services/export/jobQueries';

const BO = { name: 'Bo Chen', address: 'bo@example.com' };
const DESCRIPTION = {
  mails: [
    { subject: 'Lease', text: 'For the Kyoto studio', from: BO },
    { subject: 'Lunch', from: { name: 'Maya Okafor' } },
  ],
  notes: [{ title: 'Packing list', html: 'Kyoto is cold' }],
};

async function renderSearch(params = {}) {
  const { context, archive } = await createIndexedArchive(DESCRIPTION);
  await renderApp(context, { name: 'Search', params: { archiveId: archive.id, ...params } });
  return context;
}

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Words, names or files'), text);
}

test('results appear while typing, with the matching word set apart', async () => {
  await renderSearch();

  typeText('kyo');

  expect(await screen.findByText(/^2 results/)).toBeOnTheScreen();
  expect(screen.getAllByText('Kyoto')).toHaveLength(2);
});

test('the type filter narrows the results', async () => {
  await renderSearch();
  typeText('kyoto');
  await screen.findByText('Lease');

  await pressButton('Type');
  await pressControl('radio', 'Notes');

  await waitFor(() => expect(screen.queryByText('Lease')).toBeNull());
  expect(screen.getByText('Packing list')).toBeOnTheScreen();
});

test('when the filters leave nothing, they can be cleared', async () => {
  await renderSearch({ people: [BO] });
  typeText('lunch');

  await pressButton('Clear filters');

  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
});

test('a name-only sender can be added to a person', async () => {
  await renderSearch({ people: [BO] });
  await screen.findByText(/^1 result/);

  await pressButton('Add person');
  await pressControl('checkbox', /^Maya Okafor/);
  await pressButton('Show results');

  expect(await screen.findByText(/^2 results/)).toBeOnTheScreen();
});

test('the items of a person can be exported', async () => {
  const context = await renderSearch({ people: [BO] });

  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Export 1');
  await pressButton(/MBOX/);

  await waitFor(() =>
    expect(listRecentJobs(context)).toMatchObject([{ state: 'done', processed: 1 }]),
  );
});

test('a search of all archives names the archive of each result', async () => {
  const { context } = await createIndexedArchive(DESCRIPTION);
  await importAndIndex(context, { mails: [{ subject: 'Kyoto' }] }, 'Old job.olm');
  await renderApp(context, { name: 'Search', params: {} });

  typeText('kyoto');

  expect(await screen.findByText('3 results · All archives')).toBeOnTheScreen();
  expect(screen.getByText('Old job › Inbox')).toBeOnTheScreen();
});

test('Select in a search of all archives asks for one archive', async () => {
  const { context } = await createIndexedArchive(DESCRIPTION);
  await importAndIndex(context, { mails: [{ subject: 'Kyoto' }] }, 'Old job.olm');
  await renderApp(context, { name: 'Search', params: {} });
  typeText('kyoto');

  await pressButton('Select');
  await pressControl('radio', 'Old job');

  expect(await screen.findByText('1 result · Old job')).toBeOnTheScreen();
});

test('results say that they are incomplete, and fill in when indexing resumes', async () => {
  const context = await createTestContext({ unlocked: true });
  await importFixture(context, DESCRIPTION);
  await renderApp(context, { name: 'Search', params: {} });
  typeText('studio');
  await screen.findByText('No results yet');

  await pressButton('Resume');

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
  expect(screen.queryByText('Results may be incomplete')).toBeNull();
});
