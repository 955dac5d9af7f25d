import { AppError } from '../../src/types/errors';

/** `killed` simulates a process kill: that operation and every later one has no effect. */
export const FAULTS = ['diskFull', 'ioError', 'killed'];

const ASYNC_OPERATIONS = ['listDirectory', 'deleteDirectory', 'copyFromUri'];

/**
 * Counts file and database operations, and fails one of them. Pass `wrapAdapters` to
 * `createTestContext`, and call `scheduleFault` before the work under test. After `killed`, wait for the work
 * to end and create a new context on the same `rootDirectory`.
 */
export function createFaultInjector() {
  let fault = null;
  let faultIndex = Infinity;
  let operationCount = 0;
  let rollBackTransaction;

  function failIfDue(operationName) {
    const operationIndex = operationCount++;
    if (operationIndex === faultIndex && fault === 'killed') {
      rollBackTransaction();
    }
    if (operationIndex === faultIndex || (operationIndex > faultIndex && fault === 'killed')) {
      const code = fault === 'killed' ? 'ioError' : fault;
      throw new AppError(code, `Injected ${fault} in ${operationName} at index ${faultIndex}`);
    }
  }

  function wrapOperation(name, operation) {
    const runOperation = (...parameters) => {
      failIfDue(name);
      return operation(...parameters);
    };
    return ASYNC_OPERATIONS.includes(name)
      ? async (...parameters) => runOperation(...parameters)
      : runOperation;
  }

  /** `close` is left alone, so that no descriptor leaks. */
  function wrapOperations(adapter) {
    return Object.fromEntries(
      Object.entries(adapter).map(([name, member]) => [
        name,
        typeof member === 'function' && name !== 'close' ? wrapOperation(name, member) : member,
      ]),
    );
  }

  return {
    wrapAdapters({ fileSystem, database }) {
      // SQLite discards the open transaction of a process that died.
      rollBackTransaction = () => database.executeScript('SAVEPOINT killed; ROLLBACK');
      return {
        database: wrapOperations(database),
        fileSystem: wrapOperations({
          ...fileSystem,
          openFile: (path, mode) => wrapOperations(fileSystem.openFile(path, mode)),
        }),
      };
    },
    /** Restarts the count. Without arguments it only counts. */
    scheduleFault(nextFault = null, operationIndex = Infinity) {
      fault = nextFault;
      faultIndex = operationIndex;
      operationCount = 0;
    },
    getOperationCount: () => operationCount,
  };
}
