import { createStore, entries as readAllEntries, promisifyRequest } from 'idb-keyval';
import type { Database } from '../../src/types/database';
import type { FileSystem } from '../../src/types/fileSystem';
import type { KeyValueStore } from '../../src/types/platform';
import { loadSqlite } from './loadSqlite';
import { createMemoryFileSystem, type MemoryEntries, type MemoryFile } from './memoryFileSystem';
import { openWasmDatabase } from './wasmDatabase';

/** Every other key is an absolute path. */
const DATABASE_KEY = 'database';
const SNAPSHOT_INTERVAL_MS = 500;

const withObjectStore = createStore('mailtrunk', 'snapshot');

/** Copies each file's fields but not its bytes, which is enough to detect a later write. */
function copyEntries(entries: MemoryEntries): MemoryEntries {
  return new Map(
    [...entries].map(([path, entry]) => [path, entry === 'directory' ? entry : { ...entry }]),
  );
}

function isSameEntry(entry: MemoryFile | 'directory', other?: MemoryFile | 'directory'): boolean {
  return typeof entry === 'object' && typeof other === 'object'
    ? entry.buffer === other.buffer && entry.writeCount === other.writeCount
    : entry === other;
}

/**
 * A page has no synchronous file access, so files and the database are held in memory. Their
 * changes go to IndexedDB in periodic snapshots, so a reload is like a restart after a kill.
 */
export async function openBrowserStorage(): Promise<{
  fileSystem: FileSystem;
  database: Database;
}> {
  const [sqlite, storedEntries] = await Promise.all([
    loadSqlite(),
    readAllEntries(withObjectStore),
  ]);
  const entries = new Map(storedEntries) as MemoryEntries;
  const databaseContent = entries.get(DATABASE_KEY) as Uint8Array | undefined;
  entries.delete(DATABASE_KEY);
  let savedEntries = copyEntries(entries);
  let hasChanges = false;

  function saveSnapshot(objectStore: IDBObjectStore): Promise<unknown> {
    objectStore.put(database.serialize(), DATABASE_KEY);
    for (const path of new Set([...entries.keys(), ...savedEntries.keys()])) {
      const entry = entries.get(path);
      if (!entry) {
        objectStore.delete(path);
      } else if (!isSameEntry(entry, savedEntries.get(path))) {
        objectStore.put(entry, path);
      }
    }
    savedEntries = copyEntries(entries);
    hasChanges = false;
    return promisifyRequest(objectStore.transaction);
  }

  async function runSnapshotLoop(): Promise<void> {
    if (hasChanges) {
      await withObjectStore('readwrite', saveSnapshot);
    }
    setTimeout(runSnapshotLoop, SNAPSHOT_INTERVAL_MS);
  }

  const markChanged = (): void => void (hasChanges = true);
  const database = openWasmDatabase(sqlite, databaseContent, markChanged);
  void runSnapshotLoop();
  return { database, fileSystem: createMemoryFileSystem(entries, markChanged) };
}

export function createLocalStorageStore(keyPrefix: string): KeyValueStore {
  return {
    getValue: async (key) => localStorage.getItem(keyPrefix + key),
    setValue: async (key, value) => localStorage.setItem(keyPrefix + key, value),
  };
}
