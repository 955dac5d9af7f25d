import { get, set } from 'idb-keyval';
import type { Database } from '../../src/types/database';
import type { FileSystem } from '../../src/types/fileSystem';
import type { KeyValueStore } from '../../src/types/platform';
import { loadSqlite } from './loadSqlite';
import { createMemoryFileSystem, type MemoryEntries } from './memoryFileSystem';
import { openWasmDatabase } from './wasmDatabase';

interface Snapshot {
  entries: MemoryEntries;
  databaseContent: Uint8Array;
}

const SNAPSHOT_KEY = 'snapshot';
const SNAPSHOT_DELAY_MS = 500;

/**
 * A page has no synchronous file access, so files and the database are held in memory. Whenever
 * writes pause, one snapshot of both goes to IndexedDB, which lets them survive a reload.
 */
export async function openBrowserStorage(): Promise<{
  fileSystem: FileSystem;
  database: Database;
}> {
  const [sqlite, snapshot] = await Promise.all([loadSqlite(), get<Snapshot>(SNAPSHOT_KEY)]);
  const entries: MemoryEntries = snapshot?.entries ?? new Map();
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSnapshot(): void {
    clearTimeout(snapshotTimer);
    snapshotTimer = setTimeout(() => {
      void set(SNAPSHOT_KEY, { entries, databaseContent: database.serialize() } satisfies Snapshot);
    }, SNAPSHOT_DELAY_MS);
  }

  const database = openWasmDatabase(sqlite, snapshot?.databaseContent, scheduleSnapshot);
  return { database, fileSystem: createMemoryFileSystem(entries, scheduleSnapshot) };
}

export function createLocalStorageStore(keyPrefix: string): KeyValueStore {
  return {
    getValue: async (key) => localStorage.getItem(keyPrefix + key),
    setValue: async (key, value) => localStorage.setItem(keyPrefix + key, value),
  };
}
