import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { importFixture } from '../../../tests/support/fixtures';
import { pressButton, pressControl } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import { listFolders } from '../../services/archives/archiveQueries';
import { listRecentJobs } from '../../services/export/jobQueries';
import { AppError } from '../../types/errors';

async function renderFolder(description, contextOptions = {}) {
  const context = await createTestContext({ unlocked: true, ...contextOptions });
  const archiveId = (await importFixture(context, description)).id;
  const folderId = listFolders(context, archiveId).at(-1).id;
  await renderApp(context, { name: 'ItemList', params: { archiveId, folderId } });
  return context;
}

test('a row opens its item', async () => {
  await renderFolder({ mails: [{ subject: 'Lease', text: 'Both copies' }] });

  await pressButton(/Lease/);

  expect((await screen.findByTestId('html-view')).props.html).toContain('Both copies');
});

test('the unread filter hides read mail', async () => {
  await renderFolder({
    mails: [
      { subject: 'Old news', isRead: true },
      { subject: 'Fresh news', isRead: false },
    ],
  });

  await pressControl('radio', 'Unread');

  await waitFor(() => expect(screen.queryByText('Old news')).toBeNull());
  expect(screen.getByText('Fresh news')).toBeOnTheScreen();
});

test('a filter that matches nothing offers to show all', async () => {
  await renderFolder({ mails: [{ subject: 'Lease' }] });
  await pressControl('radio', 'Flagged');

  await pressButton('Show all');

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
});

test('the date filter leaves the mail of one year', async () => {
  await renderFolder({
    mails: [
      { subject: 'Old news', sentTime: '2009-06-01T12:00:00' },
      { subject: 'Fresh news', sentTime: '2012-06-01T12:00:00' },
    ],
  });

  await pressButton('Date');
  await pressButton('2009');
  await pressButton(/^Apply/);

  expect(screen.queryByText('Fresh news')).toBeNull();
  expect(screen.getByText('Old news')).toBeOnTheScreen();
});

test('sent mail is listed by its recipient', async () => {
  await renderFolder({ mails: [{ folder: 'Sent Items', to: [{ name: 'Bo Chen' }] }] });

  expect(await screen.findByText('To: Bo Chen')).toBeOnTheScreen();
});

test('select all exports the rows that are not loaded, without a deselected one', async () => {
  const context = await renderFolder({ mails: createRecords(120) });
  await pressButton('Select');
  await pressButton('Select all');
  fireEvent.press(screen.getAllByRole('checkbox')[0]);

  await pressButton('Export 119');
  await pressButton(/MBOX/);

  await waitFor(() =>
    expect(listRecentJobs(context)).toMatchObject([{ state: 'done', processed: 119 }]),
  );
});

test('changing the filter ends select mode', async () => {
  await renderFolder({ mails: [{ isFlagged: true }] });
  await pressButton('Select');

  await pressControl('radio', 'Flagged');

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('a long press offers Export item where there is no drag', async () => {
  await renderFolder({ mails: [{ subject: 'Lease' }] });

  fireEvent(await screen.findByRole('button', { name: /Lease/ }), 'longPress');

  expect(await screen.findByRole('heading', { name: 'Export item' })).toBeOnTheScreen();
});

test('a calendar leads to its month view', async () => {
  await renderFolder({ events: [{}] });

  await pressButton('Month view');

  expect(await screen.findByRole('button', { name: /Next month/ })).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  let isFailing = true;
  const wrapAdapters = ({ database }) => ({
    database: {
      ...database,
      getAllRows(sql, parameters) {
        if (isFailing && sql.includes('INDEXED BY items_in_folder_order')) {
          throw new AppError('ioError', 'Simulated read failure');
        }
        return database.getAllRows(sql, parameters);
      },
    },
  });
  await renderFolder({ mails: [{ subject: 'Lease' }] }, { wrapAdapters });
  await screen.findByRole('button', { name: 'Try again' });
  isFailing = false;

  await pressButton('Try again');

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
});
