import { createTestContext } from '../../../tests/support/testContext';
import { DEFAULT_SETTINGS, loadSettings } from './settingsStorage';
import { updateSettings } from './updateSettings';

async function createContextWithFailingWrite() {
  const context = await createTestContext();
  jest.spyOn(context.settingsStore, 'setValue').mockRejectedValueOnce(new Error('Disk is full'));
  return context;
}

test('a change that cannot be stored is reverted', async () => {
  const context = await createContextWithFailingWrite();
  await expect(updateSettings(context, { appearance: 'dark' })).rejects.toThrow('Disk is full');
  expect(context.store.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('a failed change does not revert a later one that was stored', async () => {
  const context = await createContextWithFailingWrite();
  await Promise.allSettled([
    updateSettings(context, { appearance: 'dark' }),
    updateSettings(context, { isSystemSearchEnabled: true }),
  ]);
  expect(context.store.getState().settings).toEqual(await loadSettings(context.settingsStore));
});
