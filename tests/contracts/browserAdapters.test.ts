import { Blob } from 'node:buffer';
import { createMemoryFileSystem } from '../../dev/browser/memoryFileSystem';
import { openWasmDatabase } from '../../dev/browser/wasmDatabase';
import { describeDatabaseContract } from './databaseContract';
import { describeFileSystemContract } from './fileSystemContract';

// These adapters run in a browser, whose Blob accepts bytes.
Object.assign(globalThis, { Blob });

// SQLite's loader is an ES module that needs WebAssembly, so it is imported outside Jest's sandbox.
const { createRequire } = process.getBuiltinModule('node:module');
const sqlitePromise = createRequire(__filename)('./loadWasmSqlite')();

const ignoreChange = () => {};

describeFileSystemContract('browser', () => createMemoryFileSystem(new Map(), ignoreChange));
describeDatabaseContract('browser', async () =>
  openWasmDatabase(await sqlitePromise, undefined, ignoreChange),
);
