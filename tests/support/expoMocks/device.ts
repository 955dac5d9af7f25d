// Import this before any adapter. It replaces only native modules, so Expo's own JavaScript runs.
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createTemporaryDirectory } from '../testContext';
import { nativeCrashes, nativeFileSystem } from './nativeFileSystem';
import { nativeSqlite } from './nativeSqlite';

jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual('./nativeFileSystem').legacyFileSystem,
);
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));
jest.mock('../../../assets/sample.olm', () => 1);

export const nativeModules = {
  FileSystem: nativeFileSystem,
  ExpoSQLite: nativeSqlite,
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoPrint: { printToFileAsync: jest.fn() },
};

const modulesCore = jest.requireMock('expo-modules-core');
const requireDefaultModule = modulesCore.requireNativeModule;
modulesCore.requireNativeModule = (name) => nativeModules[name] ?? requireDefaultModule(name);

afterEach(() => expect(nativeCrashes.splice(0)).toEqual([]));

/** Gives the app an empty container, whose name needs percent-encoding, and returns its path. */
export function createAppContainer() {
  const container = `${createTemporaryDirectory()}/App 100%`;
  for (const name of ['Documents/Inbox', 'Caches', 'tmp']) {
    fs.mkdirSync(`${container}/${name}`, { recursive: true });
  }
  nativeFileSystem.documentDirectory = pathToFileURL(`${container}/Documents/`).href;
  nativeFileSystem.cacheDirectory = pathToFileURL(`${container}/Caches/`).href;
  return container;
}

/** Returns the event part of a native module, and the function that sends its event. */
export function createEventSource() {
  const listeners = new Set();
  return {
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    sendEvent: () => listeners.forEach((listener) => listener()),
  };
}
