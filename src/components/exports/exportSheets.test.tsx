import { fireEvent, screen } from '@testing-library/react-native';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { pressAndWait } from '../../../tests/support/archiveScreens';
import { getOutputReader, importJobFixture } from '../../../tests/support/jobFixtures';
import { renderApp } from '../../../tests/support/renderApp';
import { listRecentJobs } from '../../services/export/jobQueries';
import { runJob } from '../../services/export/startJob';
import { listSelectionFormats } from './selectionFormats';

const ARCHIVE = { mails: createRecords(3) };

// With a stopped clock no task yields to a timer, so each one ends inside `act`.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.now()));
afterEach(() => jest.restoreAllMocks());

async function openArchivesAfterJobs(jobCount) {
  const { context, archiveId } = await importJobFixture(ARCHIVE);
  for (let count = 0; count < jobCount; count++) {
    await runJob(context, { archiveId, outputs: ['mbox'] });
  }
  await renderApp(context);
  return context;
}

test('a selection of contacts is offered only the formats that hold contacts', () => {
  const outputs = listSelectionFormats(['contact']).flatMap((format) => format.outputs);
  expect(outputs).toEqual(['vcf', 'pdf', 'html', 'csvContacts']);
});

test('a selection is exported in the chosen format', async () => {
  const { context, archiveId } = await importJobFixture(ARCHIVE);
  await renderApp(context, { name: 'ItemList', params: { archiveId, folderId: 1 } });
  await screen.findByText('Message 1');
  await pressAndWait(context, 'Select');
  await pressAndWait(context, 'Select all');
  await pressAndWait(context, 'Export 3');
  await pressAndWait(context, /^Spreadsheet/);
  await screen.findByText('3 items converted');
  expect(getOutputReader(context, listRecentJobs(context)[0]).listFiles()).toEqual(['Mail.csv']);
});

test('Export item shares one file', async () => {
  const { context } = await importJobFixture(ARCHIVE);
  await renderApp(context, { name: 'ItemViewer', params: { itemId: 1 } });
  await screen.findByText('Message 0');
  await pressAndWait(context, 'Export item');
  await pressAndWait(context, /^Email file/);
  expect(context.sharing.shares).toHaveLength(1);
  expect(context.sharing.shares[0].path).toMatch(/\/Message 0\.eml$/);
});

test('recent exports show the newest three until they are expanded', async () => {
  const context = await openArchivesAfterJobs(4);
  expect(screen.getAllByRole('button', { name: /^Share the export/ })).toHaveLength(3);
  await pressAndWait(context, 'Show all 4 exports');
  expect(screen.getAllByRole('button', { name: /^Share the export/ })).toHaveLength(4);
});

test('a recent export can be shared again', async () => {
  const context = await openArchivesAfterJobs(1);
  await pressAndWait(context, /^Share the export/);
  await pressAndWait(context, /^Share,/);
  expect(context.sharing.shares).toHaveLength(1);
});

test('a long press offers to delete a recent export', async () => {
  const context = await openArchivesAfterJobs(1);
  fireEvent(screen.getByRole('button', { name: /MBOX/ }), 'longPress');
  await pressAndWait(context, 'Delete');
  expect(screen.queryByText('Recent exports')).toBeNull();
});
