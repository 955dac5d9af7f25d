import type { NoteRecord } from '../types/mailRecords';
import { createTextBody, hasHtmlMarkup } from './mailBody';
import { parseTimestamp, readCategories } from './values';
import type { XmlElement } from './xml/xmlElement';

export function parseNote(note: XmlElement): NoteRecord {
  const content = note.getChildText('OPFNoteCopyText');
  return {
    kind: 'note',
    title: note.getChildText('OPFNoteCopyTitle').trim(),
    body: hasHtmlMarkup(content) ? { format: 'html', content } : createTextBody(content),
    createdAt: parseTimestamp(note.getChildText('OPFNoteCopyCreationDate')),
    modifiedAt: parseTimestamp(note.getChildText('OPFNoteCopyModDate')),
    categories: readCategories(note, 'OPFNote'),
    warnings: [],
  };
}
