import type { RecordKind } from '../../types/model';

const DEFAULT_TITLES: Record<RecordKind, string> = {
  mail: 'No subject',
  event: 'Untitled event',
  contact: 'No name',
  note: 'Untitled note',
  task: 'Untitled task',
  group: 'Untitled group',
};

/** Returns `title`, or the default for `kind` when it is empty. */
export function getItemTitle(kind: RecordKind, title: string): string {
  return title || DEFAULT_TITLES[kind];
}
