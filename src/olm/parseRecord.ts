import { AppError } from '../types/errors';
import type { RecordKind } from '../types/model';
import type { ItemRecord } from '../types/records';
import type { Task } from '../types/task';
import { parseContact } from './contactParser';
import { parseEvent } from './eventParser';
import { parseGroup } from './groupParser';
import { parseMail, parseMailSummary, type ParseOptions } from './mailParser';
import { parseNote } from './noteParser';
import { parseTask } from './taskParser';
import { parseXml } from './xml/parseXml';
import { RECORD_ELEMENT_NAMES } from './xml/recordElements';
import type { XmlElement } from './xml/xmlElement';

const PARSERS: Record<RecordKind, (element: XmlElement, options: ParseOptions) => ItemRecord> = {
  mail: parseMail,
  event: (element, options) => parseEvent(element, options.resolveAttachment),
  contact: parseContact,
  group: parseGroup,
  note: parseNote,
  task: parseTask,
};

const BODY_ELEMENT_NAMES = ['OPFMessageCopyHTMLBody', 'OPFMessageCopyBody', 'OPFNoteCopyText'];

/** `element` is the record itself, or the root of a file that holds only that record. */
function getRecordElement(kind: RecordKind, element: XmlElement): XmlElement {
  const name = RECORD_ELEMENT_NAMES[kind];
  const record = element.name === name ? element : element.findChild(name);
  if (record === null) {
    throw new AppError('malformedRecord', `Found element ${element.name}; expected ${name}`);
  }
  return record;
}

export function parseRecord(kind: RecordKind, xml: string, options: ParseOptions): ItemRecord {
  return PARSERS[kind](getRecordElement(kind, parseXml(xml)), options);
}

/** Like `parseRecord`, and lets the UI run while it decodes a long body. */
export async function parseLongRecord(
  kind: RecordKind,
  xml: string,
  options: ParseOptions,
  task: Task,
): Promise<ItemRecord> {
  const record = getRecordElement(kind, parseXml(xml));
  for (const name of BODY_ELEMENT_NAMES) {
    await record.findChild(name)?.preloadText(task);
  }
  return PARSERS[kind](record, options);
}

/** For the import scan: a mail's body may hold only enough text for a snippet. */
export function parseRecordSummary(
  kind: RecordKind,
  element: XmlElement,
  options: ParseOptions,
): ItemRecord {
  const parse = kind === 'mail' ? parseMailSummary : PARSERS[kind];
  return parse(getRecordElement(kind, element), options);
}
