// The native half of expo-sqlite over better-sqlite3. As on a device, running a statement takes one
// step and leaves the cursor open; better-sqlite3 then refuses every write until it is reset.
import { fileURLToPath } from 'node:url';
import BetterSqlite3 from 'better-sqlite3';

class NativeStatement {
  cursor = null;

  runSync(database, parameters) {
    this.resetSync();
    const values = Object.values(parameters);
    if (!this.statement.reader) {
      const { lastInsertRowid, changes } = this.statement.run(...values);
      return { lastInsertRowId: lastInsertRowid, changes, firstRowValues: [] };
    }
    this.cursor = this.statement.raw().iterate(...values);
    const firstRowValues = this.stepSync() ?? [];
    const [lastInsertRowId, changes] = database.counters.get();
    return { lastInsertRowId, changes, firstRowValues };
  }

  stepSync() {
    return this.cursor?.next().value ?? null;
  }

  getAllSync() {
    return [...this.cursor];
  }

  getColumnNamesSync() {
    return this.columnNames;
  }

  resetSync() {
    this.cursor?.return();
  }

  finalizeSync(database) {
    this.resetSync();
    database.openStatements.delete(this);
  }
}

class NativeDatabase {
  openStatements = new Set();

  constructor(uri, options) {
    this.options = options;
    this.connection = new BetterSqlite3(fileURLToPath(uri));
    this.counters = this.connection.prepare('SELECT last_insert_rowid(), changes()').raw();
  }

  initSync() {}

  execSync(sql) {
    this.connection.exec(sql);
  }

  prepareSync(nativeStatement, sql) {
    const statement = this.connection.prepare(sql);
    nativeStatement.statement = statement;
    nativeStatement.columnNames = statement.reader
      ? statement.columns().map(({ name }) => name)
      : [];
    this.openStatements.add(nativeStatement);
  }

  closeSync() {
    if (this.options.finalizeUnusedStatementsBeforeClosing !== false) {
      throw new Error('Finalizing the statements of FTS5 crashes on a device');
    }
    if (this.openStatements.size > 0) {
      throw new Error('Error code 5: unable to close due to unfinalized statements');
    }
    this.connection.close();
  }
}

export const nativeSqlite = { NativeDatabase, NativeStatement, ensureDatabasePathExistsSync() {} };
