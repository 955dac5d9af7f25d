export type SqlValue = string | number | null;

/**
 * One synchronous SQLite connection that caches prepared statements by their text. Parameters are
 * positional, and text must not contain NUL. Every failure is an `AppError`.
 */
export interface Database {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): void;
  runStatement(
    sql: string,
    parameters?: readonly SqlValue[],
  ): { lastInsertRowId: number; changeCount: number };
  getFirstRow<Row>(sql: string, parameters?: readonly SqlValue[]): Row | null;
  getAllRows<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  close(): void;
}
