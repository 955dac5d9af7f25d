import { exportFixture } from '../../../tests/support/fixtures';
import { PNG_BASE64 } from '../../../tests/support/inlineImage';
import { convertHtmlToText } from '../../utils/htmlToText';

async function exportNote(note) {
  const { listFiles, readText } = await exportFixture({ notes: [note] }, ['notesHtml']);
  const path = listFiles().find((file) => file.endsWith('.html'));
  const html = readText(path);
  return { path, html, lines: convertHtmlToText(html).split('\n') };
}

test('a note with a non-ASCII title and only an image is self-contained and starts with its title', async () => {
  const imageElement = `<img src="data:image/png;base64,${PNG_BASE64}">`;

  const { path, html, lines } = await exportNote({ title: 'Список', html: imageElement });

  expect(path).toContain('Список');
  expect(lines[0]).toBe('Список');
  expect(html).toContain(imageElement);
});

test('a title that is already the first line is not repeated', async () => {
  const { lines } = await exportNote({ title: 'Groceries', html: '<p>Groceries</p><p>Milk</p>' });

  expect(lines.slice(0, 2)).toEqual(['Groceries', 'Milk']);
});

test('a note without a title starts with its own text', async () => {
  const { lines } = await exportNote({ title: null, html: '<p>Call the bank</p>' });

  expect(lines[0]).toBe('Call the bank');
});

test('a note without markup keeps its line breaks', async () => {
  const { lines } = await exportNote({ title: 'List', html: 'one\ntwo' });

  expect(lines.slice(1, 3)).toEqual(['one', 'two']);
});

test('markup in a title stays text', async () => {
  const { lines } = await exportNote({ title: '</title><b>Plan</b>', html: '<p>Text</p>' });

  expect(lines[0]).toBe('</title><b>Plan</b>');
});

test('UTF-8 is the only declared charset', async () => {
  const { html } = await exportNote({ html: '<meta charset="koi8-r"><p>молоко</p>' });

  expect(html.match(/charset=[^>]*/g)).toEqual(['charset="utf-8"']);
});

test('the creation date and the categories follow the text', async () => {
  const { lines } = await exportNote({
    html: '<p>Text</p>',
    createdTime: '2012-06-15T12:00:00',
    modifiedTime: null,
    categories: ['Home'],
  });

  expect(lines.slice(-2)).toEqual([expect.stringMatching(/^Created .*2012/), 'Categories: Home']);
});
