import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { importFixture } from '../../../tests/support/fixtures';
import { pressButton } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import { listFolders } from '../../services/archives/archiveQueries';

const TABLET = { width: 1024, height: 1366 };
const LANDSCAPE_PHONE = { width: 932, height: 430 };
const MAILS = [
  { subject: 'Lease', text: 'Both copies', sentTime: '2024-01-02T00:00:00' },
  { subject: 'Lunch', text: 'On Thursday', sentTime: '2024-01-01T00:00:00' },
];

async function renderFolder(windowSize) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...windowSize } });
  const context = await createTestContext({ unlocked: true });
  const archiveId = (await importFixture(context, { mails: MAILS })).id;
  const folderId = listFolders(context, archiveId).at(-1).id;
  await renderApp(context, { name: 'ItemList', params: { archiveId, folderId } });
}

function expectShownBody(text) {
  return waitFor(() => expect(screen.getByTestId('html-view').props.html).toContain(text));
}

test('a tablet shows the first item beside the list', async () => {
  await renderFolder(TABLET);

  await expectShownBody('Both copies');
});

test('on a tablet, a row opens in the pane and the list stays', async () => {
  await renderFolder(TABLET);

  await pressButton(/Lunch/);

  await expectShownBody('On Thursday');
  expect(screen.getByRole('button', { name: /Lease/ })).toBeOnTheScreen();
});

test('a phone in landscape has no pane', async () => {
  await renderFolder(LANDSCAPE_PHONE);

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export item' })).toBeNull();
});
