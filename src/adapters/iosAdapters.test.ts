import { createAppContainer, nativeModules } from '../../tests/support/expoMocks/device';
import { createIosAdapters } from './iosAdapters';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../modules/item-drag', () => ({ requireItemDragView: () => 'ItemDragView' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let container;
let adapters;

beforeEach(() => {
  container = createAppContainer();
  Object.assign(nativeModules, {
    MailtrunkBackgroundTime: { beginRequest: jest.fn(), endRequest: jest.fn() },
    MailtrunkByteCodecs: {},
    MailtrunkDeviceStorage: {
      excludeFromBackup: jest.fn(),
      getAvailableBytes: (path) => (path.startsWith('/Volumes/USB') ? 2e12 : 5e9),
    },
    MailtrunkOutputLocations: {},
    MailtrunkStoreBilling: {},
    MailtrunkSystemSearch: {},
  });
});

afterEach(() => adapters.database.close());

test('a launch excludes the data and the exports from backup', () => {
  adapters = createIosAdapters();

  expect(nativeModules.MailtrunkDeviceStorage.excludeFromBackup.mock.calls.flat()).toEqual([
    `${container}/Documents`,
    adapters.fileSystem.directories.data,
    adapters.fileSystem.directories.exports,
  ]);
});

test('the app starts although the backup attribute cannot be written', () => {
  nativeModules.MailtrunkDeviceStorage.excludeFromBackup.mockImplementation(() => {
    throw new Error('The volume is out of space');
  });

  expect(() => (adapters = createIosAdapters())).not.toThrow();
});

test('free space is that of the volume which holds the path', () => {
  adapters = createIosAdapters();

  expect(adapters.fileSystem.getAvailableBytes('/Volumes/USB/Mail')).toBe(2e12);
});

test('ending one background request leaves the other open', () => {
  const { beginRequest, endRequest } = nativeModules.MailtrunkBackgroundTime;
  adapters = createIosAdapters();
  const endFirstRequest = adapters.backgroundTime.beginRequest();
  adapters.backgroundTime.beginRequest();

  endFirstRequest();

  expect([beginRequest.mock.calls.flat(), endRequest.mock.calls.flat()]).toEqual([[1, 2], [1]]);
});
