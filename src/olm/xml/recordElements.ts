import type { RecordKind } from '../../types/model';

/** The element that holds one record. The root of its file has the same name with an `s`. */
export const RECORD_ELEMENT_NAMES: Record<RecordKind, string> = {
  mail: 'email',
  event: 'appointment',
  contact: 'contact',
  group: 'group',
  note: 'note',
  task: 'task',
};

/** Returns null for `categories` and for unknown roots. */
export function findRecordKind(rootName: string): RecordKind | null {
  const kinds = Object.keys(RECORD_ELEMENT_NAMES) as RecordKind[];
  return kinds.find((kind) => `${RECORD_ELEMENT_NAMES[kind]}s` === rootName) ?? null;
}
