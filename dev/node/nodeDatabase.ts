import BetterSqlite3 from 'better-sqlite3';
import type { Database, SqlValue } from '../../src/types/database';
import { AppError } from '../../src/types/errors';
import { assertBindable } from '../phoneLimits';

function translateErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    const { code, message } = cause as { code?: string; message: string };
    throw new AppError(code === 'SQLITE_FULL' ? 'diskFull' : 'ioError', message, { cause });
  }
}

export function openNodeDatabase(path: string): Database {
  const connection = new BetterSqlite3(path);
  const statements = new Map<string, BetterSqlite3.Statement>();

  function getStatement(sql: string, parameters: readonly SqlValue[]): BetterSqlite3.Statement {
    assertBindable(parameters);
    let statement = statements.get(sql);
    if (!statement) {
      statement = connection.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  }

  return {
    executeScript: (sql) => void translateErrors(() => connection.exec(sql)),
    runStatement(sql, parameters = []) {
      const result = translateErrors(() => getStatement(sql, parameters).run(...parameters));
      return { lastInsertRowId: Number(result.lastInsertRowid), changeCount: result.changes };
    },
    getFirstRow: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      translateErrors(
        () => (getStatement(sql, parameters).get(...parameters) ?? null) as Row | null,
      ),
    getAllRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      translateErrors(() => getStatement(sql, parameters).all(...parameters) as Row[]),
    close: () => void connection.close(),
  };
}
