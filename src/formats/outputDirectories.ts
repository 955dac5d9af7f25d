import type { FolderKind } from '../types/model';

/** The top-level directories of a job's output. */
export const OUTPUT_DIRECTORIES = {
  mbox: 'Mail (MBOX)',
  eml: 'Mail (EML)',
  ics: 'Calendars',
  vcf: 'Contacts',
  notesHtml: 'Notes',
  html: 'Web pages',
  pdf: 'PDF',
  attachments: 'Attachments',
} as const;

/** Folder paths are unique only within a kind, so each kind has a directory of its own. */
export const KIND_DIRECTORIES: Record<FolderKind, string> = {
  mail: 'Email',
  calendar: 'Calendars',
  tasks: 'Tasks',
  contacts: 'Contacts',
  notes: 'Notes',
};
