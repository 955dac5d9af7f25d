import { createBookmarkLocations } from './bookmarkLocations';

test.each([
  ['a connected drive', '/Volumes/USB/Mail', '/Volumes/USB/Mail'],
  ['a disconnected drive', undefined, null],
  ['a directory in Recently Deleted', '/File Provider Storage/.Trash/Mail', null],
])('resolving the bookmark of %s', (_name, nativePath, expectedPath) => {
  const locations = createBookmarkLocations({ resolveBookmark: () => nativePath });

  expect(locations.resolveLocation({ displayName: 'Mail', bookmark: 'Ym9v' })).toBe(expectedPath);
});

test('a cancelled picker gives no location', async () => {
  const locations = createBookmarkLocations({ pickDirectory: async () => undefined });

  expect(await locations.pickLocation()).toBeNull();
});
