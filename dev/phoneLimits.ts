// Checks that make the test adapters as strict as the phone's APIs.
import type { SqlValue } from '../src/types/database';
import { AppError } from '../src/types/errors';

/** Rejects text with a NUL, at which expo-sqlite silently truncates it on iOS. */
export function assertBindable(parameters: readonly SqlValue[]): void {
  const index = parameters.findIndex((value) => typeof value === 'string' && value.includes('\0'));
  if (index !== -1) {
    throw new AppError('ioError', `parameters[${index}] contains a NUL character`);
  }
}

/** Rejects an offset that would crash the native file handle. */
export function assertOffset(offset: number): void {
  if (!Number.isSafeInteger(offset) || offset < 0) {
    throw new AppError('ioError', `offset must be a non-negative integer; got ${offset}`);
  }
}
