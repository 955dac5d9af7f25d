import { AppError, type ErrorCode } from '../types/errors';

/**
 * Expo reports a system failure as text only. These are the phrases of Foundation, libc, SQLite and
 * Expo itself. Foundation writes them in English, the app's only language.
 */
const MESSAGE_PATTERNS: [ErrorCode, RegExp][] = [
  ['diskFull', /ENOSPC|no space left|out of space|enough space|disk is full/i],
  ['fileNotFound', /ENOENT|no such file|does(?: not|n['’]t) exist/i],
  ['accessDenied', /EACCES|EPERM|permission|not permitted|read.only/i],
];

/** Foundation quotes file names, which can contain any of the phrases. */
const QUOTED_NAME = /“[^“”]*”/g;

export function throwAppError(cause: unknown): never {
  if (cause instanceof AppError) {
    throw cause;
  }
  const message = cause instanceof Error ? cause.message : String(cause);
  const reason = message.replace(QUOTED_NAME, '');
  const code = MESSAGE_PATTERNS.find(([, pattern]) => pattern.test(reason))?.[0] ?? 'ioError';
  throw new AppError(code, message, { cause });
}

export function translateErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throwAppError(cause);
  }
}

export async function translateAsyncErrors<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throwAppError(cause);
  }
}
