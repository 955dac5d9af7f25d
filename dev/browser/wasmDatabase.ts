import type {
  Database as Connection,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type { Database, SqlValue } from '../../src/types/database';
import { AppError } from '../../src/types/errors';
import { assertBindable } from '../phoneLimits';

interface WasmDatabase extends Database {
  /** Returns the content of the database file. */
  serialize(): Uint8Array;
}

function openConnection(sqlite: Sqlite3Static, content: Uint8Array | undefined): Connection {
  const { capi, wasm } = sqlite;
  const connection = new sqlite.oo1.DB(':memory:');
  if (content) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(content);
    connection.checkRc(
      capi.sqlite3_deserialize(connection, 'main', pointer, content.length, content.length, flags),
    );
  }
  return connection;
}

function translateErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new AppError('ioError', (cause as Error).message, { cause });
  }
}

/** Opens an in-memory database, empty or with `content`. `onChange` follows every write. */
export function openWasmDatabase(
  sqlite: Sqlite3Static,
  content: Uint8Array | undefined,
  onChange: () => void,
): WasmDatabase {
  const connection = openConnection(sqlite, content);
  const statements = new Map<string, PreparedStatement>();

  function readRows<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
    limit = Infinity,
  ): Row[] {
    assertBindable(parameters);
    return translateErrors(() => {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      try {
        parameters.forEach((value, index) => statement.bind(index + 1, value));
        const rows: Row[] = [];
        while (rows.length < limit && statement.step()) {
          rows.push(statement.get({}) as Row);
        }
        return rows;
      } finally {
        statement.reset(true);
      }
    });
  }

  return {
    executeScript(sql) {
      translateErrors(() => connection.exec(sql));
      onChange();
    },
    runStatement(sql, parameters) {
      readRows(sql, parameters);
      onChange();
      return {
        lastInsertRowId: Number(sqlite.capi.sqlite3_last_insert_rowid(connection)),
        changeCount: connection.changes(),
      };
    },
    getFirstRow: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      readRows<Row>(sql, parameters, 1)[0] ?? null,
    getAllRows: readRows,
    serialize: () => sqlite.capi.sqlite3_js_db_export(connection),
    close: () => connection.close(),
  };
}
