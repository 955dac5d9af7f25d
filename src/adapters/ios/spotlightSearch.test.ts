import { createEventSource } from '../../../tests/support/expoMocks/device';
import { createSpotlightSearch } from './spotlightSearch';

test('an archive is removed by the domain under which its entries were added', async () => {
  const nativeModule = { addEntries: jest.fn(), removeDomain: jest.fn() };
  const search = createSpotlightSearch(nativeModule);

  await search.addEntries([{ itemId: 7, archiveId: 3, title: 'A', description: '', date: null }]);
  await search.removeArchiveEntries(3);

  const [[entry]] = nativeModule.addEntries.mock.lastCall;
  expect(nativeModule.removeDomain).toHaveBeenCalledWith(entry.domain);
});

test('the result that launched the app is reported', async () => {
  const search = createSpotlightSearch({
    ...createEventSource(),
    takePendingResult: async () => '7',
  });

  expect(await new Promise((resolve) => search.addResultListener(resolve))).toBe(7);
});

test('a result that is tapped while the app runs is reported', async () => {
  const identifiers = [null, '8'];
  const nativeModule = {
    ...createEventSource(),
    takePendingResult: async () => identifiers.shift(),
  };
  const itemId = new Promise((resolve) =>
    createSpotlightSearch(nativeModule).addResultListener(resolve),
  );

  nativeModule.sendEvent();

  expect(await itemId).toBe(8);
});
