import { getErrorCode, type ErrorCode } from '../types/errors';

export interface UserMessage {
  /** The cause, short enough for a heading or a log line. */
  title: string;
  /** What the user can do about it. */
  advice: string;
}

const EXPORT_AGAIN = 'Export the archive from Outlook for Mac again.';
const ITEM_ADVICE = 'The rest of the archive is not affected.';

const USER_MESSAGES: Record<ErrorCode, UserMessage> = {
  accessDenied: {
    title: 'Mailtrunk was not allowed to open this file',
    advice: 'Copy it to this device in Files, then choose it again.',
  },
  diskFull: { title: 'The storage is full', advice: 'Free up some space, then try again.' },
  fileNotFound: {
    title: 'A file is no longer there',
    advice: 'It was moved or deleted, or its drive was disconnected.',
  },
  ioError: {
    title: 'A file could not be read or written',
    advice: 'If it is on an external drive, check the connection. Then try again.',
  },
  pstFile: {
    title: 'Windows .pst files are not supported',
    advice:
      'Mailtrunk opens .olm archives from Outlook for Mac. Import the .pst into Outlook for Mac, then export it as an .olm.',
  },
  notZip: {
    title: 'This file is not an Outlook archive',
    advice: 'Choose the .olm file that Outlook for Mac exported.',
  },
  notOlm: {
    title: 'This ZIP file has no Outlook items in it',
    advice: 'If it holds an .olm file, unzip it in Files and choose the .olm.',
  },
  encryptedZip: {
    title: 'This file is protected by a password',
    advice: 'Unzip it with its password, then choose the .olm inside.',
  },
  unsupportedCompression: {
    title: 'This file was compressed in a way that Mailtrunk cannot read',
    advice: 'Choose the original .olm file that Outlook for Mac exported.',
  },
  expansionLimit: {
    title: 'This file expands to far more than any real archive does',
    advice: 'Choose the original .olm file that Outlook for Mac exported.',
  },
  damagedArchive: {
    title: 'This archive is too damaged to read',
    advice: `It may not have finished copying. ${EXPORT_AGAIN}`,
  },
  sourceMissing: {
    title: 'The file was moved or removed',
    advice: 'Check that it is still in Files and fully downloaded, then add it again.',
  },
  insufficientSpace: {
    title: 'Not enough free space',
    advice: 'Free up some space, then try again.',
  },
  importInterrupted: {
    title: 'Mailtrunk closed while reading it',
    advice: 'Add it again and keep the app open.',
  },
  importInProgress: {
    title: 'This archive is already being added',
    advice: 'It opens when Mailtrunk has read it.',
  },
  malformedRecord: { title: 'This item is damaged and cannot be read', advice: ITEM_ADVICE },
  checksumMismatch: {
    title: 'This item changed after Outlook exported it',
    advice: `The copy of the archive is damaged. ${EXPORT_AGAIN}`,
  },
  unsupportedEncoding: {
    title: 'This item is not saved as UTF-8 text',
    advice: `Another app may have changed the archive. ${EXPORT_AGAIN}`,
  },
  recordSizeLimit: { title: 'This item is too large to open', advice: ITEM_ADVICE },
  nestingLimit: { title: 'This item is nested too deeply to open', advice: ITEM_ADVICE },
  occurrenceLimit: {
    title: 'This series repeats too many times to list',
    advice: 'Turn off “Expand recurring series” to export it as one row.',
  },
  repeatedCrash: { title: 'This item closed the app twice', advice: ITEM_ADVICE },
  attachmentMissing: {
    title: 'Outlook did not put this attachment in the archive',
    advice: 'Let Outlook download the whole mailbox, then export it again.',
  },
  printFailed: {
    title: 'The PDF could not be made',
    advice: 'Try again, or export it as a web page.',
  },
  printUnavailable: {
    title: 'PDFs cannot be made here',
    advice: 'Export web pages instead, or use Mailtrunk on a phone.',
  },
  cancelled: { title: 'Cancelled', advice: 'Nothing was changed.' },
  archiveNotFound: {
    title: 'This archive is no longer in Mailtrunk',
    advice: 'Add the .olm file again to open it.',
  },
  itemNotFound: {
    title: 'This item is no longer in Mailtrunk',
    advice: 'Its archive was deleted. Add the .olm file again to open it.',
  },
  jobAlreadyRunning: {
    title: 'This archive is already being converted',
    advice: 'Wait for that to finish, or cancel it.',
  },
  nothingToExport: {
    title: 'There is nothing to convert',
    advice: 'Choose other types, folders or dates.',
  },
  outputLocationMissing: {
    title: 'The folder for saving is not available',
    advice: 'Reconnect its drive, or choose another folder.',
  },
  outputMissing: {
    title: 'These files were moved or deleted',
    advice: 'Convert the archive again to make new ones.',
  },
  locked: { title: 'This needs Mailtrunk Pro', advice: 'Buy it once, or restore your purchase.' },
  storeUnavailable: {
    title: 'Store unavailable, try again',
    advice: 'Check your internet connection.',
  },
  unexpected: { title: 'Something went wrong', advice: 'Your archive is unchanged. Try again.' },
};

export function getCodeMessage(code: ErrorCode): UserMessage {
  return USER_MESSAGES[code];
}

export function getErrorMessage(error: unknown): UserMessage {
  return USER_MESSAGES[getErrorCode(error)];
}
