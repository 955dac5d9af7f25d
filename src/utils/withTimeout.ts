import { AppError, type ErrorCode } from '../types/errors';

/** Rejects with `code` unless `promise` settles within `timeoutMs`. The work itself continues. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  code: ErrorCode,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError(code, `No result after timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
