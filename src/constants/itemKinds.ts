import type Ionicons from '@expo/vector-icons/Ionicons';
import type { FolderKind, RecordKind } from '../types/model';
import type { Tone } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface KindStyle {
  icon: IconName;
  tone: Tone;
  /** The name of the type, as in "Calendar". */
  typeLabel: string;
  /** The heading of a count, as in "Events". */
  countLabel: string;
  /** The singular noun for `formatCount`. */
  noun: string;
}

export const KIND_STYLES: Record<RecordKind, KindStyle> = {
  mail: { icon: 'mail', tone: 'blue', typeLabel: 'Email', countLabel: 'Emails', noun: 'email' },
  event: {
    icon: 'calendar',
    tone: 'amber',
    typeLabel: 'Calendar',
    countLabel: 'Events',
    noun: 'event',
  },
  contact: {
    icon: 'person',
    tone: 'green',
    typeLabel: 'Contacts',
    countLabel: 'Contacts',
    noun: 'contact',
  },
  note: {
    icon: 'document-text',
    tone: 'purple',
    typeLabel: 'Notes',
    countLabel: 'Notes',
    noun: 'note',
  },
  task: { icon: 'checkbox', tone: 'amber', typeLabel: 'Tasks', countLabel: 'Tasks', noun: 'task' },
  group: {
    icon: 'people',
    tone: 'green',
    typeLabel: 'Groups',
    countLabel: 'Groups',
    noun: 'contact group',
  },
};

export const FOLDER_STYLES: Record<FolderKind, { icon: IconName; itemKind: RecordKind }> = {
  mail: { icon: 'folder', itemKind: 'mail' },
  calendar: { icon: 'calendar', itemKind: 'event' },
  contacts: { icon: 'people', itemKind: 'contact' },
  notes: { icon: 'document-text', itemKind: 'note' },
  tasks: { icon: 'checkbox', itemKind: 'task' },
};
