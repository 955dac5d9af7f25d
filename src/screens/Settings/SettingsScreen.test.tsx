import { screen } from '@testing-library/react-native';
import { importFixture } from '../../../tests/support/fixtures';
import { pressButton, pressControl } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import { UNSUPPORTED_CAPABILITIES } from '../../adapters/unsupportedCapabilities';
import { listArchives } from '../../services/archives/archiveQueries';
import { getStorageUsage } from '../../services/archives/storageUsage';
import { loadEntitlement } from '../../services/entitlement/entitlementStorage';
import { loadSettings } from '../../services/settings/settingsStorage';
import { formatBytes } from '../../utils/format';

let context;

beforeEach(async () => {
  context = await createTestContext({ unlocked: true });
});

const openSettings = () => renderApp(context, { name: 'Settings' });
const readStoredSettings = () => loadSettings(context.settingsStore);

async function pickOutputLocation(path) {
  context.outputLocations.setPickedPath(path);
  await pressButton(/^Save to/);
  await pressButton(/^Choose another folder/);
}

test('the example file name follows the chosen naming', async () => {
  await openSettings();
  await pressButton(/^EML file names/);
  expect(screen.getByText('2024-11-28_Signed lease_17.eml')).toBeOnTheScreen();

  await pressControl('radio', 'Subject, date');

  expect(screen.getByText('Signed lease_2024-11-28_17.eml')).toBeOnTheScreen();
});

test('the appearance is stored', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(await readStoredSettings()).toMatchObject({ appearance: 'dark' });
});

test('a setting that cannot be stored is reverted with a message', async () => {
  context.settingsStore.setValue = () => Promise.reject(new Error('The write failed'));
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a picked output location is stored with its bookmark', async () => {
  await openSettings();

  await pickOutputLocation('/Volumes/Backup');

  expect((await readStoredSettings()).outputLocation).toEqual({
    displayName: 'Backup',
    bookmark: '/Volumes/Backup',
  });
});

test('cancelling the picker keeps the output location', async () => {
  await openSettings();
  await pickOutputLocation('/Volumes/Backup');

  await pickOutputLocation(null);

  expect(screen.getByText('Backup')).toBeOnTheScreen();
});

test('the output location can return to the app', async () => {
  await openSettings();
  await pickOutputLocation('/Volumes/Backup');

  await pressButton(/^Save to/);
  await pressButton(/^Keep in Mailtrunk/);

  expect((await readStoredSettings()).outputLocation).toBeNull();
});

test('a disconnected output location is marked', async () => {
  context.outputLocations.setConnected(false);
  await openSettings();

  await pickOutputLocation('/Volumes/Backup');

  expect(screen.getByText('Backup is not available')).toBeOnTheScreen();
});

test('the Spotlight switch of a free user turns on after the purchase', async () => {
  context = await createTestContext();
  await openSettings();

  await pressControl('switch', /Spotlight/);
  await pressButton(/^Buy/);

  expect(await readStoredSettings()).toMatchObject({ isSystemSearchEnabled: true });
});

test('a platform without Spotlight or bookmarks shows neither setting', async () => {
  Object.assign(context, UNSUPPORTED_CAPABILITIES);

  await openSettings();

  expect(screen.queryByText(/Spotlight|Save to/)).toBeNull();
});

test('the storage in use includes an imported archive', async () => {
  await importFixture(context, { mails: [{}] });

  await openSettings();

  expect(screen.getByText(formatBytes(getStorageUsage(context).archiveBytes))).toBeOnTheScreen();
});

test('clearing all data asks first', async () => {
  await importFixture(context, { mails: [{}] });
  await openSettings();

  await pressButton('Clear all data');
  await pressButton('Cancel');

  expect(listArchives(context)).toHaveLength(1);
});

async function clearAllData() {
  await importFixture(context, { mails: [{}] });
  await openSettings();
  await pressButton('Clear all data');
  await pressButton('Delete everything');
  await screen.findByText('All data cleared', {}, { timeout: 10_000 });
}

test('clearing all data removes the archives', async () => {
  await clearAllData();

  expect(listArchives(context)).toEqual([]);
});

test('clearing all data keeps the purchase', async () => {
  await clearAllData();

  expect(await loadEntitlement(context.secureStore)).toMatchObject({ unlocked: true });
});
