import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/** Defined by the script, which start-dev-server.mjs copies into the public directory. */
declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

export async function loadSqlite(): Promise<Sqlite3Static> {
  // SQLite warns that its file-backed storage needs a worker; the preview does not use it.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => {} } });
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    Object.assign(script, { src: '/sqlite/sqlite3.js', onload: resolve, onerror: reject });
    document.head.append(script);
  });
  return sqlite3InitModule();
}
