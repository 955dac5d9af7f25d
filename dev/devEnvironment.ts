import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../src/contexts/viewAdapters';
import type { SourceFile } from '../src/types/platform';
import { createFakeBackgroundTime } from './fakeBackgroundTime';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeOutputLocations, type FakeOutputLocations } from './fakeOutputLocations';
import { createFakeSystemSearch, type FakeSystemSearch } from './fakeSystemSearch';
import {
  type SimulatedConditions,
  simulateDatabaseFailure,
  simulateLowSpace,
  simulateSlowDevice,
} from './simulatedConditions';

/** The adapters that exist without the project's own native modules. */
export type BaseAdapters = Omit<
  Adapters,
  'billing' | 'systemSearch' | 'outputLocations' | 'backgroundTime'
>;

export interface DevState extends SimulatedConditions {
  isPanelEnabled: boolean;
}

export interface DevControls {
  store: StoreApi<DevState>;
  billing: FakeBilling;
  systemSearch: FakeSystemSearch;
  outputLocations: FakeOutputLocations;
  /** Opens the sample archive as if another app had sent it. */
  emitIncomingFile(): Promise<void>;
}

export interface DevEnvironment {
  adapters: Adapters;
  controls: DevControls;
}

/** Completes `base` with the fakes and returns the controls that drive them. */
export function createDevEnvironment(base: BaseAdapters): DevEnvironment {
  const store = createStore<DevState>(() => ({
    isPanelEnabled: true,
    isLowOnSpace: false,
    isSlowDevice: false,
    failingSqlPattern: null,
  }));
  const externalDirectory = `${base.fileSystem.directories.exports}/External Drive`;
  base.fileSystem.createDirectory(externalDirectory);
  const fakes = {
    billing: createFakeBilling(),
    systemSearch: createFakeSystemSearch(),
    outputLocations: createFakeOutputLocations(externalDirectory),
  };
  const incomingFileListeners = new Set<(source: SourceFile) => void>();

  return {
    adapters: {
      ...base,
      ...fakes,
      backgroundTime: createFakeBackgroundTime(),
      fileSystem: simulateLowSpace(base.fileSystem, store.getState),
      database: simulateDatabaseFailure(base.database, store.getState),
      codecs: simulateSlowDevice(base.codecs, store.getState),
      documentPicker: {
        ...base.documentPicker,
        addIncomingFileListener(listener) {
          const removeBaseListener = base.documentPicker.addIncomingFileListener(listener);
          incomingFileListeners.add(listener);
          return () => {
            removeBaseListener();
            incomingFileListeners.delete(listener);
          };
        },
      },
    },
    controls: {
      ...fakes,
      store,
      async emitIncomingFile() {
        const source = await base.documentPicker.loadSampleArchive();
        incomingFileListeners.forEach((listener) => listener(source));
      },
    },
  };
}
