import type { ByteCodecs } from '../src/types/byteCodecs';
import type { Database } from '../src/types/database';
import { AppError } from '../src/types/errors';
import type { FileSystem } from '../src/types/fileSystem';

export interface SimulatedConditions {
  isLowOnSpace: boolean;
  isSlowDevice: boolean;
  /** A regular expression. Every statement whose SQL matches it fails. */
  failingSqlPattern: string | null;
}

const LOW_SPACE_BYTES = 2_000;
/** Every record is decoded at least once, so this delay paces imports, jobs and indexing. */
const SLOW_DECODE_DELAY_MS = 30;
/** Shorter input is a ZIP entry name. */
const MIN_RECORD_BYTES = 300;

export function simulateLowSpace(
  fileSystem: FileSystem,
  getConditions: () => SimulatedConditions,
): FileSystem {
  return {
    ...fileSystem,
    getAvailableBytes: (path) =>
      getConditions().isLowOnSpace ? LOW_SPACE_BYTES : fileSystem.getAvailableBytes(path),
  };
}

export function simulateSlowDevice(
  codecs: ByteCodecs,
  getConditions: () => SimulatedConditions,
): ByteCodecs {
  return {
    ...codecs,
    decodeUtf8(bytes) {
      const isDelayed = getConditions().isSlowDevice && bytes.length >= MIN_RECORD_BYTES;
      const endTime = isDelayed ? Date.now() + SLOW_DECODE_DELAY_MS : 0;
      while (Date.now() < endTime) {
        // The codecs are synchronous, so the delay has to block the thread.
      }
      return codecs.decodeUtf8(bytes);
    },
  };
}

export function simulateDatabaseFailure(
  database: Database,
  getConditions: () => SimulatedConditions,
): Database {
  function checkSql(sql: string): string {
    const { failingSqlPattern } = getConditions();
    if (failingSqlPattern !== null && new RegExp(failingSqlPattern).test(sql)) {
      throw new AppError('ioError', `sql matches failingSqlPattern "${failingSqlPattern}"`);
    }
    return sql;
  }
  return {
    ...database,
    executeScript: (sql) => database.executeScript(checkSql(sql)),
    runStatement: (sql, parameters) => database.runStatement(checkSql(sql), parameters),
    getFirstRow: (sql, parameters) => database.getFirstRow(checkSql(sql), parameters),
    getAllRows: (sql, parameters) => database.getAllRows(checkSql(sql), parameters),
  };
}
