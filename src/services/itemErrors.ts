import { getErrorCode, type ErrorCode } from '../types/errors';
import type { OutputFormat } from '../types/job';

export interface ItemFailure {
  code: ErrorCode;
  /** Null means that the item could not be read. */
  output: OutputFormat | null;
}

/** Failures that would affect every later item too. */
const JOB_ERROR_CODES: readonly ErrorCode[] = [
  'accessDenied',
  'diskFull',
  'fileNotFound',
  'ioError',
  'cancelled',
];

/** True when `error` skips one item, and false when it stops the job. */
export function isItemError(error: unknown): boolean {
  return !JOB_ERROR_CODES.includes(getErrorCode(error));
}

/** Rethrows an `error` that stops the job. */
export function createItemFailure(error: unknown, output: OutputFormat | null): ItemFailure {
  if (!isItemError(error)) {
    throw error;
  }
  return { code: getErrorCode(error), output };
}
