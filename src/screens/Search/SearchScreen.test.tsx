import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { importFixture } from '../../../tests/support/fixtures';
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

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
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

  await press('button', 'Type');
  await press('radio', 'Notes');

  await waitFor(() => expect(screen.queryByText('Lease')).toBeNull());
  expect(screen.getByText('Packing list')).toBeOnTheScreen();
});

test('when the filters leave nothing, they can be cleared', async () => {
  await renderSearch({ people: [BO] });
  typeText('lunch');

  await press('button', 'Clear filters');

  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
});

test('a name-only sender can be added to a person', async () => {
  await renderSearch({ people: [BO] });
  await screen.findByText(/^1 result/);

  await press('button', 'Add person');
  await press('checkbox', /^Maya Okafor/);
  await press('button', 'Show results');

  expect(await screen.findByText(/^2 results/)).toBeOnTheScreen();
});

test('the items of a person can be exported', async () => {
  const context = await renderSearch({ people: [BO] });

  await press('button', 'Select');
  await press('button', 'Select all');
  await press('button', 'Export 1');
  await press('button', /MBOX/);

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

test('results say that they are incomplete, and fill in when indexing resumes', async () => {
  const context = await createTestContext({ unlocked: true });
  await importFixture(context, DESCRIPTION);
  await renderApp(context, { name: 'Search', params: {} });
  typeText('studio');
  await screen.findByText('No results yet');

  await press('button', 'Resume');

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
  expect(screen.queryByText('Results may be incomplete')).toBeNull();
});
