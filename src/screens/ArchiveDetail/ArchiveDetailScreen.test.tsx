import { fireEvent, screen } from '@testing-library/react-native';
import { buildOlm } from '../../../dev/fixtures/olmBuilder';
import { runInActScope } from '../../../tests/setup/actScope';
import { pressAndWait } from '../../../tests/support/archiveScreens';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { renderApp } from '../../../tests/support/renderApp';
import { deleteArchive } from '../../services/archives/deleteArchive';

const NESTED_MAILS = { mails: [{ subject: 'Hello' }, { folder: 'Inbox/Clients' }] };

async function renderDetail(descriptionOrBytes, contextOptions?) {
  const { context, archive } = await importIntoNewContext(descriptionOrBytes, contextOptions);
  await renderApp(context, { name: 'ArchiveDetail', params: { archiveId: archive.id } });
  return { context, archive };
}

async function openRenameSheet() {
  const { context } = await renderDetail(NESTED_MAILS);
  await pressAndWait(context, 'Archive actions');
  await pressAndWait(context, 'Rename');
  return context;
}

test('a collapsed folder counts its subfolders', async () => {
  const { context } = await renderDetail(NESTED_MAILS);
  expect(screen.getByRole('button', { name: 'Inbox, 1 email' })).toBeOnTheScreen();
  await pressAndWait(context, 'Subfolders of Inbox');
  expect(screen.getByRole('button', { name: 'Inbox, 2 emails' })).toBeOnTheScreen();
});

test('a folder opens its items for an unlocked user', async () => {
  const { context } = await renderDetail(NESTED_MAILS, { unlocked: true });
  await pressAndWait(context, 'Inbox, 1 email');
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

test.each([
  ['Also holds 1 task and 2 contact groups', { tasks: [{}], groups: [{}, {}] }],
  ['1 email has only a preview', { mails: [{ text: null, preview: 'Hi' }] }],
  ['1 item may be damaged', { mails: [{ crc32: 1 }] }],
  ['This archive is incomplete', buildOlm(NESTED_MAILS).subarray(0, -10)],
  ['This archive is empty', {}],
])('the screen says "%s"', async (text, descriptionOrBytes) => {
  await renderDetail(descriptionOrBytes);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the chart reads its years to a screen reader', async () => {
  const mails = [{ sentTime: '2020-06-01T00:00:00' }, { sentTime: '2021-06-01T00:00:00' }];
  await renderDetail({ mails });
  expect(screen.getByRole('img', { name: '2020: 1 email; 2021: 1 email' })).toBeOnTheScreen();
});

test('a new name shows in the title', async () => {
  const context = await openRenameSheet();
  fireEvent.changeText(screen.getByLabelText('Archive name'), '  Old  work ');
  await pressAndWait(context, 'Save');
  expect(screen.getByRole('heading', { name: 'Old work' })).toBeOnTheScreen();
});

test('a blank name cannot be saved', async () => {
  await openRenameSheet();
  fireEvent.changeText(screen.getByLabelText('Archive name'), '  ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('deleting returns to the empty list', async () => {
  const { context } = await renderDetail(NESTED_MAILS);
  await pressAndWait(context, 'Archive actions');
  await pressAndWait(context, 'Delete archive');
  await pressAndWait(context, 'Delete archive');
  expect(await screen.findByRole('heading', { name: 'Add an .olm archive' })).toBeOnTheScreen();
});

test('an archive that is deleted from elsewhere is explained', async () => {
  const { context, archive } = await renderDetail(NESTED_MAILS);
  await runInActScope(() => deleteArchive(context, archive.id));
  expect(screen.getByText('This archive is no longer in Mailtrunk')).toBeOnTheScreen();
});
