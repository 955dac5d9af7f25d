import type { RecordKind } from '../../types/model';
import { toBinaryString } from '../../utils/bytes';
import { getBaseName } from '../../utils/paths';
import { XmlElement } from '../xml/xmlElement';
import { isInArchiveTree } from './entryNames';

const TITLE_PATTERN =
  /<OPF(?:MessageCopySubject|CalendarEventCopySummary|(?:Contact|Group)CopyDisplayName|NoteCopyTitle|TaskCopyName)(?:\s[^<>]{0,100})?>([^<]{0,500})/;

const ROOT_TAG_SEARCH_LENGTH = 256;

const KINDS_BY_FILE_NAME = new Map<string, RecordKind>([
  ['Calendar.xml', 'event'],
  ['Contacts.xml', 'contact'],
  ['Groups.xml', 'group'],
  ['Notes.xml', 'note'],
  ['Tasks.xml', 'task'],
]);

/** Finds the title in a record that does not parse, so that the user can be told which one it is. */
export function recoverTitle(xml: string): string {
  const title = new XmlElement('title', '');
  title.rawText = TITLE_PATTERN.exec(xml)?.[1] ?? '';
  return title.getText().trim();
}

/** Returns the kind that Outlook stores under this name, for a file whose root is unreadable. */
export function inferCollectionKind(entryName: string): RecordKind | null {
  const fileName = getBaseName(entryName);
  return isInArchiveTree(entryName) ? (KINDS_BY_FILE_NAME.get(fileName) ?? null) : null;
}

/** Returns the `elementCount` of a file's root, or 0. Finding fewer records means that some are lost. */
export function readStatedRecordCount(firstChunk: Uint8Array): number {
  const start = toBinaryString(firstChunk.subarray(0, ROOT_TAG_SEARCH_LENGTH));
  return Number(/\selementCount="(\d+)"/.exec(start)?.[1] ?? 0);
}
