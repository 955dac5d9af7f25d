import { createFakeLocation } from '../../dev/fakeOutputLocations';
import { createTestContext } from '../../tests/support/testContext';
import { listArchives } from './archives/archiveQueries';
import { updateSettings } from './settings/updateSettings';
import { startServices } from './startServices';

test('a device restored with settings and the purchase but no archives starts cleanly', async () => {
  const oldDevice = await createTestContext({ unlocked: true });
  await updateSettings(oldDevice, {
    isSystemSearchEnabled: true,
    outputLocation: createFakeLocation('/Volumes/Missing'),
  });
  const { settingsStore, secureStore } = oldDevice;
  const context = await createTestContext({ wrapAdapters: () => ({ settingsStore, secureStore }) });

  const stopServices = await startServices(context, () => () => {});
  await context.tasks.waitForTasks({});
  stopServices();

  expect(listArchives(context)).toEqual([]);
  expect(context.systemSearch.listEntries()).toEqual([]);
  expect(context.store.getState().entitlement.unlocked).toBe(true);
});
