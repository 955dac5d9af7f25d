import { FOLDER_STYLES, type IconName } from '../../constants/itemKinds';
import type { Folder, FolderKind } from '../../types/model';

const KIND_ORDER: FolderKind[] = ['mail', 'calendar', 'contacts', 'notes', 'tasks'];

/** An archive marks no folder as special, so these are known only by their English names. */
const STANDARD_MAIL_FOLDERS: {
  pattern: RegExp;
  icon: IconName;
  rank: number;
  isOutgoing?: true;
}[] = [
  { pattern: /^inbox$/i, icon: 'file-tray', rank: -3 },
  { pattern: /^drafts$/i, icon: 'create', rank: -2, isOutgoing: true },
  { pattern: /^sent( items| mail| messages)?$/i, icon: 'paper-plane', rank: -1, isOutgoing: true },
  { pattern: /^outbox$/i, icon: 'send', rank: 0, isOutgoing: true },
  { pattern: /^(junk( e-?mail)?|spam)$/i, icon: 'ban', rank: 1 },
  { pattern: /^(deleted items|trash)$/i, icon: 'trash', rank: 2 },
];

function findStandardFolder(folder: Folder): (typeof STANDARD_MAIL_FOLDERS)[number] | undefined {
  return folder.kind === 'mail'
    ? STANDARD_MAIL_FOLDERS.find(({ pattern }) => pattern.test(folder.name))
    : undefined;
}

export function getFolderIcon(folder: Folder): IconName {
  return findStandardFolder(folder)?.icon ?? FOLDER_STYLES[folder.kind].icon;
}

/** True for a folder of the user's own mail, whose rows name the recipients. */
export function isOutgoingFolder(folder: Folder): boolean {
  return findStandardFolder(folder)?.isOutgoing ?? false;
}

export function getAccountLabel(accountName: string): string {
  return accountName || 'On My Computer';
}

/** Orders folders as a mail app does. Folders that compare equal keep their order by name. */
export function sortFoldersForDisplay(folders: readonly Folder[]): Folder[] {
  const getRank = (folder: Folder): number => findStandardFolder(folder)?.rank ?? 0;
  return [...folders].sort(
    (first, second) =>
      Number(first.accountName === '') - Number(second.accountName === '') ||
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      getRank(first) - getRank(second),
  );
}
