import { createWordHtml } from '../../dev/benchmarks/prose';
import { Random } from '../../dev/benchmarks/random';
import { buildMailXml } from '../../dev/fixtures/mailXml';
import { getBodySnippet } from '../utils/htmlToText';
import { parseRecord, parseRecordSummary } from './parseRecord';
import { parseXml } from './xml/parseXml';

const FALLBACK_DATE = 42;
const STORED_CONTENT = { type: 'range', offset: 0, length: 1, isDamaged: false };
const OPTIONS = { resolveAttachment: () => STORED_CONTENT, fallbackDate: FALLBACK_DATE };

function parseMail(mail, options = {}) {
  return parseRecord('mail', buildMailXml(mail), { ...OPTIONS, ...options });
}

test('a whole message entry gives the same record as its element', () => {
  expect(parseRecord('mail', `<emails>${buildMailXml({})}</emails>`, OPTIONS)).toEqual(
    parseMail({}),
  );
});

test('an element of another kind is malformed', () => {
  expect(() => parseRecord('mail', '<note/>', OPTIONS)).toThrow('expected email');
});

test('the 2011 spelling of flags gives the same record', () => {
  const mail = { html: '<p>Hi</p>', isRead: true };

  expect(parseRecord('mail', buildMailXml(mail, { outlookVersion: '2011' }), OPTIONS)).toEqual(
    parseMail(mail),
  );
});

test.each([
  [{ sentTime: 1000, receivedTime: 2000, modifiedTime: 3000 }, 1000],
  [{ sentTime: null, receivedTime: 2000, modifiedTime: 3000 }, 2000],
  [{ sentTime: null, modifiedTime: 3000 }, 3000],
  [{ sentTime: null, modifiedTime: null }, FALLBACK_DATE],
])('the times %j give the date %d', (times, expected) => {
  expect(parseMail(times).date).toBe(expected);
});

test('the sender is the author when there is no other', () => {
  expect(parseMail({ from: null, sender: 'ann@example.com' }).from).toMatchObject([
    { address: 'ann@example.com' },
  ]);
});

test('displayed names replace a missing recipient list', () => {
  const { to } = parseMail({ to: [], elements: { OPFMessageCopyDisplayTo: 'Ann Lee; Bob' } });

  expect(to.map(({ name }) => name)).toEqual(['Ann Lee', 'Bob']);
});

test('an encoded word in a subject is decoded', () => {
  expect(parseMail({ subject: 'Re: =?ISO-2022-JP?B?GyRCMnE1RBsoQg==?=' }).subject).toBe('Re: 会議');
});

test('a completed flag is not a flag', () => {
  expect(parseMail({ elements: { OPFMessageCopyGetFlagStatus: '2' } }).isFlagged).toBe(false);
});

test('HTML source with the HTML flag clear is plain text', () => {
  expect(parseMail({ text: '<p>Hi</p>' }).body).toEqual({ format: 'text', content: '<p>Hi</p>' });
});

test('an HTML body without tags keeps its line breaks', () => {
  expect(parseMail({ html: 'a\nb' }).body).toEqual({ format: 'html', content: 'a<br>\nb' });
});

test.each([
  ['<p>Hi</p>', 'html'],
  ['Ask <ann@example.com>', 'text'],
])('without the HTML flag, %s is %s', (text, expected) => {
  expect(parseMail({ text, elements: { OPFMessageGetHasHTML: null } }).body.format).toBe(expected);
});

test('control characters in a body give the same record as a clean body', () => {
  expect(parseMail({ text: 'a\x01\x0b\x1fb' })).toEqual(parseMail({ text: 'ab' }));
});

test('a preview replaces a missing body, with a warning', () => {
  expect(parseMail({ text: null, preview: 'The start' })).toMatchObject({
    body: { format: 'text', content: 'The start' },
    isPreviewOnly: true,
    warnings: [{ code: 'previewOnly' }],
  });
});

test('an attachment without a name or a valid type gets defaults', () => {
  expect(parseMail({ attachments: [{ name: null, mimeType: 'pdf' }] }).attachments).toMatchObject([
    { fileName: 'Attachment 1', mimeType: 'application/octet-stream' },
  ]);
});

test.each([
  [{ type: 'missing' }, 'attachmentMissing'],
  [{ ...STORED_CONTENT, isDamaged: true }, 'attachmentDamaged'],
])('the content %j gives the warning %s', (content, code) => {
  const { warnings } = parseMail(
    { attachments: [{ name: 'a.pdf' }] },
    { resolveAttachment: () => content },
  );

  expect(warnings).toEqual([{ code, detail: 'a.pdf' }]);
});

test.each([
  ['<img src="cid:a@b">', 'a@b', true],
  ['<img src=CID:a%40b alt=x>', 'a@b', true],
  ["<img src='cid:my logo'>", 'my logo', true],
  ['<td style="background:url(cid:a)">', 'a', true],
  ['<img src="cid:part10">', 'part1', false],
])('in %s, the content ID %s has isInline %s', (html, contentId, expected) => {
  expect(parseMail({ html, attachments: [{ contentId }] }).attachments[0].isInline).toBe(expected);
});

test('meeting data follows the listed attachments', () => {
  const { attachments } = parseMail({ attachments: [{}], meetingData: 'BEGIN:VCALENDAR' });

  expect(attachments[1]).toMatchObject({ mimeType: 'text/calendar', isMeetingData: true });
});

test.each([
  ['Word HTML', { html: createWordHtml(new Random(1), 20_000) }],
  [
    'HTML with a long style and no head',
    { html: `<style>${'p{}'.repeat(3000)}</style>${'word '.repeat(900)}` },
  ],
  [
    'a reply above a quoted document',
    { html: `<p>Reply</p>${createWordHtml(new Random(1), 9000)}` },
  ],
  ['plain text', { text: `${' '.repeat(2000)}${'a < b '.repeat(1000)}` }],
])('the summary of %s has the snippet of the whole body', (_name, mail) => {
  const summary = parseRecordSummary('mail', parseXml(buildMailXml(mail)), OPTIONS);

  expect(getBodySnippet(summary.body)).toBe(getBodySnippet(parseMail(mail).body));
});
