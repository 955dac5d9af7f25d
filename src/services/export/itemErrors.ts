import { getErrorCode, type ErrorCode } from '../../types/errors';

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
