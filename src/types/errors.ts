/** Stable identifiers of every failure that the app explains to the user. */
export type ErrorCode =
  // File system and database
  | 'accessDenied'
  | 'diskFull'
  | 'fileNotFound'
  | 'ioError'
  // Import
  | 'pstFile'
  | 'notZip'
  | 'notOlm'
  | 'encryptedZip'
  | 'unsupportedCompression'
  | 'expansionLimit'
  | 'damagedArchive'
  | 'sourceMissing'
  | 'insufficientSpace'
  | 'importInterrupted'
  | 'importInProgress'
  // One item
  | 'malformedRecord'
  | 'checksumMismatch'
  | 'unsupportedEncoding'
  | 'recordSizeLimit'
  | 'nestingLimit'
  | 'occurrenceLimit'
  | 'repeatedCrash'
  | 'attachmentMissing'
  | 'printFailed'
  | 'printUnavailable'
  // Jobs and access
  | 'cancelled'
  | 'archiveNotFound'
  | 'itemNotFound'
  | 'jobAlreadyRunning'
  | 'nothingToExport'
  | 'outputLocationMissing'
  | 'outputMissing'
  | 'locked'
  | 'storeUnavailable'
  | 'unexpected';

/** `message` is for developers; the user's text is looked up by `code`. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
