import type { ServiceAdapters } from '../../src/types/adapters';
import { createFakeBackgroundTime, type FakeBackgroundTime } from '../fakeBackgroundTime';
import { createFakeBilling, type FakeBilling } from '../fakeBilling';
import { createFakeOutputLocations, type FakeOutputLocations } from '../fakeOutputLocations';
import { createFakeSystemSearch, type FakeSystemSearch } from '../fakeSystemSearch';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore';
import { createChromiumPrinter } from './chromiumPrinter';
import { nodeByteCodecs } from './nodeByteCodecs';
import { openNodeDatabase } from './nodeDatabase';
import { createNodeDocumentPicker, type NodeDocumentPicker } from './nodeDocumentPicker';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeSharing, type NodeSharing } from './nodeSharing';

/** The adapters with the members that let a test drive and inspect them. */
export interface NodeAdapters extends ServiceAdapters {
  documentPicker: NodeDocumentPicker;
  sharing: NodeSharing;
  outputLocations: FakeOutputLocations;
  billing: FakeBilling;
  systemSearch: FakeSystemSearch;
  backgroundTime: FakeBackgroundTime;
}

/** Creates the adapters of tests and the harness, with all data below `rootDirectory`. */
export function createNodeAdapters(rootDirectory: string): NodeAdapters {
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    fileSystem,
    database: openNodeDatabase(`${fileSystem.directories.data}/mailtrunk.db`),
    codecs: nodeByteCodecs,
    documentPicker: createNodeDocumentPicker(),
    sharing: createNodeSharing(),
    outputLocations: createFakeOutputLocations(),
    printer: createChromiumPrinter(fileSystem.directories.temporary),
    billing: createFakeBilling(),
    systemSearch: createFakeSystemSearch(),
    backgroundTime: createFakeBackgroundTime(),
    secureStore: createMemoryKeyValueStore(),
    settingsStore: createMemoryKeyValueStore(),
  };
}
