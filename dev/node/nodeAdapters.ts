import type { ServiceAdapters } from '../../src/types/adapters';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore';
import { nodeByteCodecs } from './nodeByteCodecs';
import { openNodeDatabase } from './nodeDatabase';
import { createNodeFileSystem } from './nodeFileSystem';

/** Creates the adapters of tests and the harness, with all data below `rootDirectory`. */
export function createNodeAdapters(rootDirectory: string): ServiceAdapters {
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    fileSystem,
    database: openNodeDatabase(`${fileSystem.directories.data}/mailtrunk.db`),
    codecs: nodeByteCodecs,
    secureStore: createMemoryKeyValueStore(),
    settingsStore: createMemoryKeyValueStore(),
  } as ServiceAdapters;
}
