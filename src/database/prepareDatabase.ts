import type { Database } from '../types/database';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

/** Configures the connection and applies the migrations that the file lacks. */
export function prepareDatabase(database: Database): void {
  // secure_delete overwrites deleted rows, which hold subjects, names and snippets.
  database.executeScript(`
    PRAGMA auto_vacuum = INCREMENTAL;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA secure_delete = ON;
  `);
  const version =
    database.getFirstRow<{ user_version: number }>('PRAGMA user_version')?.user_version ?? 0;
  MIGRATIONS.slice(version).forEach((migration, index) => {
    runInTransaction(database, () => {
      database.executeScript(`${migration}; PRAGMA user_version = ${version + index + 1}`);
    });
  });
}
