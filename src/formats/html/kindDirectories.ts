import type { FolderKind } from '../../types/model';

/** Folder paths are unique only within a kind, so each kind has a directory of its own. */
export const KIND_DIRECTORIES: Record<FolderKind, string> = {
  mail: 'Email',
  calendar: 'Calendars',
  tasks: 'Tasks',
  contacts: 'Contacts',
  notes: 'Notes',
};
