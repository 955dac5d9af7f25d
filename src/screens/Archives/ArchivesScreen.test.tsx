import { fireEvent, screen } from '@testing-library/react-native';
import { buildOlm } from '../../../dev/fixtures/olmBuilder';
import { runInActScope } from '../../../tests/setup/actScope';
import { pressAndWait } from '../../../tests/support/archiveScreens';
import { waitUntilIdle } from '../../../tests/support/archiveState';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import { insertArchive } from '../../database/archiveRepository';
import { listArchives } from '../../services/archives/archiveQueries';
import { recoverArchives } from '../../services/archives/recoverArchives';
import { buildSearchIndex } from '../../services/search/indexing';

async function renderList(descriptionOrBytes = { mails: [{}, {}] }, contextOptions?) {
  const imported = await importIntoNewContext(descriptionOrBytes, contextOptions);
  await renderApp(imported.context);
  return imported;
}

function getCard() {
  return screen.getByRole('button', { name: /^Archive, / });
}

async function renderInterruptedImport() {
  const context = await createTestContext();
  insertArchive(context.database, { displayName: 'Family', sourceSize: 1, importedAt: 0 });
  await recoverArchives(context);
  await waitUntilIdle(context);
  await renderApp(context);
  return context;
}

test('a card gives the counts of its archive', async () => {
  await renderList();
  expect(getCard()).toHaveAccessibleName(/2 emails, 0 events, 0 contacts, 0 notes/);
});

test('a card follows the state of the search index', async () => {
  const { context, archive } = await renderList();
  expect(getCard()).toHaveAccessibleName(/Search is paused: check free space$/);
  await runInActScope(() => buildSearchIndex(context, archive.id));
  expect(getCard()).toHaveAccessibleName(/Ready to search$/);
});

test('a truncated archive is marked incomplete', async () => {
  await renderList(buildOlm({ mails: [{}] }).subarray(0, -10));
  expect(screen.getByText('Incomplete: items may be missing')).toBeOnTheScreen();
});

test('a deletion that is not confirmed keeps the archive', async () => {
  const { context } = await renderList();
  fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressAndWait(context, 'Cancel');
  expect(listArchives(context)).toHaveLength(1);
});

test('searching all archives leads a free user to Upgrade', async () => {
  const { context } = await renderList();
  await pressAndWait(context, /^Search all archives/);
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('an interrupted import is explained by name', async () => {
  await renderInterruptedImport();
  expect(screen.getByText('“Family” was not added')).toBeOnTheScreen();
});

test('the explanation of an interrupted import can be dismissed', async () => {
  await pressAndWait(await renderInterruptedImport(), 'Dismiss');
  expect(screen.queryByText(/Family/)).toBeNull();
});
