import { fireEvent, screen } from '@testing-library/react-native';
import { pressAndWait } from '../../../tests/support/archiveScreens';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { renderApp } from '../../../tests/support/renderApp';

async function openPicker() {
  const mails = ['Inbox', 'Inbox/Clients', 'Sent Items'].map((folder) => ({ folder }));
  const { context, archive } = await importIntoNewContext({ mails });
  await renderApp(context, { name: 'Convert', params: { archiveId: archive.id } });
  await screen.findByRole('button', { name: /^Convert 3 items/ });
  await pressAndWait(context, /^Folders/);
  return context;
}

function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

test('unchecking a folder unchecks its subfolders', async () => {
  await openPicker();
  fireEvent.press(getCheckbox(/^Inbox/));
  expect(getCheckbox(/^Clients/)).not.toBeChecked();
});

test('a folder is partly checked when only a subfolder is chosen', async () => {
  await openPicker();
  fireEvent.press(getCheckbox(/^Inbox/));
  fireEvent.press(getCheckbox(/^Clients/));
  expect(getCheckbox(/^Inbox/)).toBePartiallyChecked();
});

test('All folders is partly checked while a folder is left out', async () => {
  await openPicker();
  fireEvent.press(getCheckbox(/^Sent Items/));
  expect(getCheckbox('All folders')).toBePartiallyChecked();
});

test('an empty choice cannot be confirmed', async () => {
  await openPicker();
  fireEvent.press(getCheckbox('All folders'));
  expect(screen.getByRole('button', { name: 'Choose a folder' })).toBeDisabled();
});

test('the confirmed choice narrows the conversion', async () => {
  const context = await openPicker();
  fireEvent.press(getCheckbox(/^Inbox/));
  await pressAndWait(context, 'Use 1 folder');
  expect(await screen.findByRole('button', { name: /^Convert 1 item/ })).toBeOnTheScreen();
});
