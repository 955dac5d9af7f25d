import type { Database } from '../types/database';

/**
 * Runs `work` atomically; calls can nest. `work` must be synchronous, because every task shares the
 * one connection and would otherwise join the transaction.
 */
export function runInTransaction<Result>(database: Database, work: () => Result): Result {
  database.runStatement('SAVEPOINT work');
  try {
    const result = work();
    database.runStatement('RELEASE work');
    return result;
  } catch (error) {
    rollBackSavepoint(database);
    throw error;
  }
}

function rollBackSavepoint(database: Database): void {
  try {
    database.executeScript('ROLLBACK TO work; RELEASE work');
  } catch {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and removed the savepoint.
  }
}
