import { AppError } from '../../types/errors';
import type { ServiceContext } from '../serviceContext';

/** An archive needs its own size, and a tenth more for its rows and search index. */
const SPACE_FACTOR = 1.1;

/** Deflate can reach about 1,000 on one repeated byte; mail and calendars stay far below this. */
const MAX_EXPANSION_RATIO = 500;
/** Up to this size, any ratio is accepted. */
export const EXPANSION_ALLOWANCE_BYTES = 64 * 1024 * 1024;

export class InsufficientSpaceError extends AppError {
  constructor(
    readonly requiredBytes: number,
    readonly availableBytes: number,
  ) {
    super('insufficientSpace', `${requiredBytes} bytes are required; ${availableBytes} are free`);
  }
}

/** `reusedBytes` is the part of `archiveBytes` that is on the volume already and is only moved. */
export function assertFreeSpace(
  { fileSystem }: ServiceContext,
  archiveBytes: number,
  reusedBytes = 0,
): void {
  const requiredBytes = Math.ceil(archiveBytes * SPACE_FACTOR);
  const availableBytes = fileSystem.getAvailableBytes(fileSystem.directories.data) + reusedBytes;
  if (availableBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
  }
}

export function getExpansionLimit(sourceBytes: number): number {
  return Math.max(EXPANSION_ALLOWANCE_BYTES, sourceBytes * MAX_EXPANSION_RATIO);
}

export function assertExpansionLimit(contentBytes: number, sourceBytes: number): void {
  if (contentBytes > getExpansionLimit(sourceBytes)) {
    throw new AppError('expansionLimit', `${sourceBytes} bytes expand to ${contentBytes} bytes`);
  }
}
