import { screen } from '@testing-library/react-native';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { pressControl } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';

async function renderBrowse(description) {
  const { context, archive } = await importIntoNewContext(description, { unlocked: true });
  await renderApp(context, { name: 'Browse', params: { archiveId: archive.id } });
}

function listFolderLabels() {
  return screen
    .getAllByRole('button', { name: /, \d+ (email|contact)s?$/ })
    .map((row) => row.props.accessibilityLabel);
}

test('folders are in the order of a mail app', async () => {
  const mails = ['Deleted Items', 'archive', 'Bills', 'Sent Items', 'Inbox'].map((folder) => ({
    folder,
  }));
  await renderBrowse({ mails });
  const names = listFolderLabels().map((label) => label.split(',')[0]);
  expect(names).toEqual(['Inbox', 'Sent Items', 'archive', 'Bills', 'Deleted Items']);
});

test('a type pill shows only its folders', async () => {
  await renderBrowse({ mails: [{}], contacts: [{}] });
  await pressControl('radio', 'Contacts');
  expect(listFolderLabels()).toEqual(['Contacts, 1 contact']);
});

test('an archive of tasks alone has nothing to browse', async () => {
  await renderBrowse({ tasks: [{}] });
  expect(screen.getByText('Nothing to browse')).toBeOnTheScreen();
});
