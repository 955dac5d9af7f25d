import type { EntryRole } from '../../types/zipEntry';

const MESSAGES_DIRECTORY = 'com.microsoft.__Messages';
const ATTACHMENTS_DIRECTORY = 'com.microsoft.__Attachments';

/** What Finder and Explorer add when a user zips an extracted archive again. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;
const ROOT_DIRECTORY_PATTERN = /(^|\/)(Local|Accounts)\//;

/** Where an entry is in Outlook's folder list. */
export interface FolderLocation {
  /** Empty for "On My Computer". */
  accountName: string;
  names: string[];
}

/**
 * Returns `name` in the form that an attachment URL has: NFC, with `/` separators and no wrapping
 * directory. Tabs and line breaks, which a Message-ID can hold, are spaces in an XML attribute.
 */
export function normalizeEntryName(name: string): string {
  const path = (name.includes('/') ? name : name.replaceAll('\\', '/'))
    .replaceAll('\0', '')
    .replace(/\r\n|[\t\n\r]/g, ' ');
  const root = ROOT_DIRECTORY_PATTERN.exec(path);
  return (root?.[1] ? path.slice(root.index + 1) : path).normalize('NFC');
}

/** True for a name below `Local` or `Accounts`, with or without a wrapping directory. */
export function isInArchiveTree(name: string): boolean {
  return ROOT_DIRECTORY_PATTERN.test(normalizeEntryName(name));
}

export function isSystemFile(name: string): boolean {
  return SYSTEM_FILE_PATTERN.test(name);
}

/** Returns the role of a normalized name, or null for a directory that is no mail folder. */
export function getEntryRole(name: string): EntryRole | null {
  const path = `/${name}`;
  const isDirectory = name.endsWith('/');
  if (path.includes(`/${ATTACHMENTS_DIRECTORY}/`)) {
    return isDirectory ? null : 'payload';
  }
  const isInMail = path.includes(`/${MESSAGES_DIRECTORY}/`);
  if (isDirectory) {
    return isInMail && !path.endsWith(`/${MESSAGES_DIRECTORY}/`) ? 'mailFolder' : null;
  }
  if (name.slice(-4).toLowerCase() !== '.xml') {
    // An attachment URL can name any entry. A payload that no record names is logged too.
    return isInArchiveTree(name) ? 'payload' : 'unrecognized';
  }
  return isInMail ? 'message' : 'collection';
}

/** Returns `name` up to and including its last `/`. */
export function getDirectoryName(name: string): string {
  return name.slice(0, name.lastIndexOf('/') + 1);
}

export function getFolderLocation(directoryName: string): FolderLocation {
  const segments = directoryName.split('/').filter((segment) => segment !== '');
  const isAccount = segments[0] === 'Accounts';
  const mailIndex = segments.indexOf(MESSAGES_DIRECTORY);
  if (mailIndex >= 0) {
    const accountName = isAccount ? segments.slice(1, mailIndex).join('/') : '';
    return { accountName, names: segments.slice(mailIndex + 1) };
  }
  if (isAccount) {
    return { accountName: segments[1] ?? '', names: segments.slice(2) };
  }
  return { accountName: '', names: segments.slice(segments[0] === 'Local' ? 1 : 0) };
}

/**
 * Returns the names that the payload `url` of a record in `recordEntryName` can have. The second
 * serves an archive whose folder names were changed when it was unzipped, as Windows does with `:`.
 */
export function listPayloadNames(url: string, recordEntryName: string): string[] {
  const name = normalizeEntryName(url);
  const attachmentsIndex = name.indexOf(`${ATTACHMENTS_DIRECTORY}/`);
  if (attachmentsIndex < 0) {
    return [name];
  }
  return [name, getDirectoryName(recordEntryName) + name.slice(attachmentsIndex)];
}

/**
 * Returns a key that sorts entries folder by folder, and `message_99999.xml` before
 * `message_100000.xml`. Item ordinals follow it, so they do not depend on the order in the ZIP.
 */
export function getSortKey(name: string): string {
  const directoryName = getDirectoryName(name);
  const fileName = name.slice(directoryName.length);
  return `${directoryName}\u0001${String(fileName.length).padStart(5, '0')}${fileName}`;
}
