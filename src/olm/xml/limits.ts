import { AppError } from '../../types/errors';

/** Mail servers refuse messages long before this size, and attachments are separate entries. */
export const MAX_RECORD_BYTES = 128 * 1024 * 1024;

/** A message to 10,000 recipients has about 10,000 elements. */
export const MAX_ELEMENT_COUNT = 250_000;

/** Outlook's deepest element, a weekday in a recurrence pattern, is at depth 6. */
export const MAX_NESTING_DEPTH = 64;

/** Call it before reading the record, so that an oversized one never reaches memory. */
export function assertRecordSize(byteCount: number): void {
  if (byteCount > MAX_RECORD_BYTES) {
    throw new AppError(
      'recordSizeLimit',
      `Record length ${byteCount} exceeds ${MAX_RECORD_BYTES} bytes`,
    );
  }
}
