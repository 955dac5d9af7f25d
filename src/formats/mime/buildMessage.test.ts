import { listRandomChunks } from '../../../dev/benchmarks/random';
import { exportEml, getHeader } from '../../../tests/support/mailOutput';
import { concatenateBytes, toBinaryString } from '../../utils/bytes';

const LOGO = { name: 'logo.png', mimeType: 'image/png', contentId: 'logo' };
const REPORT = { name: 'report.pdf', mimeType: 'application/pdf' };
const HTML_WITH_LOGO = '<p><img src="cid:logo"></p>';
const INVITATION = 'BEGIN:VCALENDAR\r\nMETHOD:REQUEST\r\nEND:VCALENDAR\r\n';

/** Returns the content types in order, with `end` where a multipart closes. */
function listStructure(text) {
  return [...text.matchAll(/^Content-Type: ([\w/-]+)|^--.+--\r$/gm)].map(
    (match) => match[1] ?? 'end',
  );
}

test('a message without attachments is a single part', async () => {
  const { text } = await exportEml({ html: '<p>Hello</p>' });

  expect(listStructure(text)).toEqual(['text/html']);
});

test('a file is a child of the outer multipart/mixed', async () => {
  const { text } = await exportEml({ html: HTML_WITH_LOGO, attachments: [REPORT, LOGO] });

  expect(listStructure(text)).toEqual([
    ...['multipart/mixed', 'multipart/related', 'text/html', 'image/png', 'end'],
    ...['application/pdf', 'end'],
  ]);
});

test('an image that the HTML references is related to it', async () => {
  const { message } = await exportEml({ html: HTML_WITH_LOGO, attachments: [LOGO] });

  expect(message.attachments).toMatchObject([
    { contentId: '<logo>', disposition: 'inline', related: true },
  ]);
});

test('a part with an unreferenced content ID is a file', async () => {
  const { message } = await exportEml({ html: '<p>No image</p>', attachments: [LOGO] });

  expect(message.attachments).toMatchObject([{ disposition: 'attachment' }]);
});

test('a non-ASCII file name is written in both encodings', async () => {
  const { text, message } = await exportEml({ attachments: [{ ...REPORT, name: '見積書.pdf' }] });

  expect(text).toContain("filename*=UTF-8''%E8%A6%8B%E7%A9%8D%E6%9B%B8.pdf");
  expect(text).toContain('name="=?UTF-8?B?6KaL56mN5pu4LnBkZg==?="');
  expect(message.attachments[0].filename).toBe('見積書.pdf');
});

test('an attachment of several chunks keeps its bytes', async () => {
  const content = concatenateBytes([...listRandomChunks(1, 700_001)]);

  const { message } = await exportEml({ attachments: [{ content }] });

  expect(toBinaryString(new Uint8Array(message.attachments[0].content))).toBe(
    toBinaryString(content),
  );
});

test('an empty attachment is kept', async () => {
  const { message } = await exportEml({ attachments: [{ ...REPORT, content: '' }] });

  expect(message.attachments.map(({ content }) => content.byteLength)).toEqual([0]);
});

test('a missing attachment is named in a header', async () => {
  const { message } = await exportEml({ attachments: [{ ...REPORT, content: null }] });

  expect(message.attachments).toEqual([]);
  expect(getHeader(message, 'x-olm-missing-attachment')).toBe('report.pdf');
});

test('an attached message is embedded with its own 8-bit bytes', async () => {
  const content = Uint8Array.from('Subject: Caf\xe9\r\n\r\nText\r\n', (letter) =>
    letter.charCodeAt(0),
  );

  const { bytes } = await exportEml({ attachments: [{ mimeType: 'message/rfc822', content }] });

  expect(toBinaryString(bytes)).toContain(`8bit\r\n\r\n${toBinaryString(content)}`);
});

test.each([
  ['a line over the limit', 'x'.repeat(1000)],
  ['the boundary of an earlier export', '--=_Mailtrunk_mixed'],
])('an attached message with %s becomes an .eml file', async (_name, line) => {
  const content = `Subject: Inner\r\n\r\n${line}\r\n`;

  const { message } = await exportEml({
    attachments: [{ name: 'Inner', mimeType: 'message/rfc822', content }],
  });

  expect(message.attachments).toMatchObject([
    { filename: 'Inner.eml', mimeType: 'application/octet-stream' },
  ]);
  expect(toBinaryString(new Uint8Array(message.attachments[0].content))).toBe(content);
});

test('meeting data is the last alternative, with its method', async () => {
  const { text, message } = await exportEml({ meetingData: INVITATION });

  expect(listStructure(text)).toEqual([
    'multipart/alternative',
    'text/plain',
    'text/calendar',
    'end',
  ]);
  expect(message.attachments[0].method).toBe('REQUEST');
});

test('a different plain body is the first alternative', async () => {
  const { message } = await exportEml({
    html: '<p>Rich</p>',
    elements: { OPFMessageCopyBody: 'Plain' },
  });

  expect([message.text.trim(), message.html.trim()]).toEqual(['Plain', '<p>Rich</p>']);
});

test('a stale charset declaration is rewritten', async () => {
  const html = '<META http-equiv="Content-Type" content="text/html; charset=koi8-r">Привет';

  const { message } = await exportEml({ html });

  expect(message.html.trim()).toBe(html.replace('koi8-r', 'utf-8'));
});

test('a line of few characters and many bytes is encoded', async () => {
  const body = '会'.repeat(400);

  const { text, message } = await exportEml({ text: body });

  expect(text).toContain('Content-Transfer-Encoding: base64');
  expect(message.text).toBe(body);
});

test('a stored source changes only in its line endings, after the state fields', async () => {
  const source =
    'Subject: Signed\nContent-Type: multipart/signed; boundary=b\n\n--b\n\nText \n--b--\n';

  const { text } = await exportEml({ source });

  expect(text).toBe(`Status: RO\nX-Mozilla-Status: 0001\n${source}`.replaceAll('\n', '\r\n'));
});
