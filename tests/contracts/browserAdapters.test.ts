import { Blob } from 'node:buffer';
import { createMemoryFileSystem } from '../../dev/browser/memoryFileSystem';
import { openWasmDatabase } from '../../dev/browser/wasmDatabase';
import { describeDatabaseContract } from './databaseContract';
import { describeFileSystemContract } from './fileSystemContract';

// These adapters run in a browser, whose Blob accepts bytes.
Object.assign(globalThis, { Blob });

// SQLite's loader is an ES module that needs WebAssembly, so it is imported outside Jest's sandbox.
const { runInThisContext, constants } = process.getBuiltinModule('node:vm');
const sqlitePromise = runInThisContext(
  "import('@sqlite.org/sqlite-wasm').then((loader) => loader.default())",
  { importModuleDynamically: constants.USE_MAIN_CONTEXT_DEFAULT_LOADER },
);

const ignoreChange = () => {};

describeFileSystemContract('browser', () => createMemoryFileSystem(new Map(), ignoreChange));
describeDatabaseContract('browser', async () =>
  openWasmDatabase(await sqlitePromise, undefined, ignoreChange),
);
