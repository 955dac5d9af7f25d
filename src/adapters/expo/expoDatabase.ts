import { openDatabaseSync, type SQLiteExecuteSyncResult, type SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue } from '../../types/database';
import { translateErrors } from '../nativeErrors';
import { convertPathToUri } from './fileUri';

const DATABASE_NAME = 'mailtrunk.db';

export function openExpoDatabase(directory: string): Database {
  const connection = openDatabaseSync(
    DATABASE_NAME,
    // The default also finalizes the internal statements of FTS5, which crashes on close.
    { finalizeUnusedStatementsBeforeClosing: false },
    convertPathToUri(directory),
  );
  const statements = new Map<string, SQLiteStatement>();

  function execute<Row>(
    sql: string,
    parameters: readonly SqlValue[],
  ): SQLiteExecuteSyncResult<Row> {
    let statement = statements.get(sql);
    if (!statement) {
      statement = connection.prepareSync(sql);
      statements.set(sql, statement);
    }
    return statement.executeSync<Row>([...parameters]);
  }

  return {
    executeScript: (sql) => translateErrors(() => connection.execSync(sql)),
    runStatement: (sql, parameters = []) =>
      translateErrors(() => {
        const result = execute(sql, parameters);
        // Runs a statement that returns rows to its end. Otherwise it makes no native call.
        result.getAllSync();
        return { lastInsertRowId: result.lastInsertRowId, changeCount: result.changes };
      }),
    getFirstRow: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      translateErrors(() => {
        const result = execute<Row>(sql, parameters);
        const row = result.getFirstSync();
        // A statement that stays on a row holds its transaction open.
        result.resetSync();
        return row;
      }),
    getAllRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      translateErrors(() => execute<Row>(sql, parameters).getAllSync()),
    close: () =>
      translateErrors(() => {
        statements.forEach((statement) => statement.finalizeSync());
        statements.clear();
        connection.closeSync();
      }),
  };
}
