import { buildNoteXml } from '../../dev/fixtures/noteXml';
import { parseNote } from './noteParser';
import { parseXml } from './xml/parseXml';

test('a note has its title, HTML and dates', () => {
  const note = { title: 'List', html: '<p>Milk</p>', createdTime: 1000, modifiedTime: 2000 };

  expect(parseNote(parseXml(buildNoteXml(note)))).toMatchObject({
    title: 'List',
    body: { format: 'html', content: '<p>Milk</p>' },
    createdAt: 1000,
    modifiedAt: 2000,
  });
});

test('text without markup is plain', () => {
  expect(parseNote(parseXml(buildNoteXml({ html: '1 < 2' }))).body.format).toBe('text');
});

test('every field is optional', () => {
  expect(parseNote(parseXml('<note/>'))).toMatchObject({ title: '', createdAt: null });
});
