import { buildMailXml } from '../../../dev/fixtures/mailXml';
import { parseRecord } from '../parseRecord';

function parseSource(lines, mail = {}) {
  const xml = buildMailXml({ source: lines.join('\n'), ...mail });
  return parseRecord('mail', xml, {
    resolveAttachment: () => ({ type: 'missing' }),
    fallbackDate: 0,
  });
}

function buildMultipart(subtype, ...parts) {
  return [
    `Content-Type: multipart/${subtype};`,
    ` boundary="${subtype}"`,
    '',
    ...parts.flatMap((part) => [`--${subtype}`, ...part]),
    `--${subtype}--`,
  ];
}

const PLAIN_PART = ['', 'Plain'];
const HTML_PART = ['Content-Type: text/html', '', '<img src="cid:logo">'];

test('the header fields come from the source', () => {
  const record = parseSource([
    'From: =?koi8-r?B?8NLJ18XU?= <ann@example.com>',
    'To: "Lee, Bob" <bob@example.com>,',
    '  Team: eve@example.com;',
    'Subject: Signed',
    'Message-ID: <b@example.com>',
    'References: <a@example.com>',
    '',
    'Text',
  ]);

  expect(record).toMatchObject({
    from: [{ name: 'Привет', address: 'ann@example.com' }],
    to: [{ name: 'Lee, Bob', address: 'bob@example.com' }, { address: 'eve@example.com' }],
    subject: 'Signed',
    messageId: 'b@example.com',
    references: ['a@example.com'],
    body: { format: 'text', content: 'Text' },
  });
});

test.each([
  ['Thu, 7 Dec 2006 16:04:00 +0100 (CET)', '2006-12-07T15:04:00Z'],
  ['7 Dec 99 9:04 EST', '1999-12-07T14:04:00Z'],
  ['yesterday', '1970-01-01T00:00:01Z'],
])('the date %s is %s', (date, expected) => {
  expect(parseSource([`Date: ${date}`, '', 'Text'], { sentTime: 1000 }).date).toBe(
    Date.parse(expected),
  );
});

test.each([
  ['windows-1252', 'quoted-printable', 'caf=E9 =\nau lait', 'café au lait'],
  ['shift_jis', 'base64', 'ie+L\nYw==', '会議'],
  ['iso-2022-jp', '7bit', '\x1b$B2q5D\x1b(B', '会議'],
  ['iso-8859-1', '8bit', 'café', 'café'],
  ['x-unknown', 'quoted-printable', 'caf=E9', 'café'],
])('a %s body in %s is decoded', (charset, transferEncoding, body, expected) => {
  const record = parseSource([
    `Content-Type: text/plain; charset="${charset}"`,
    `Content-Transfer-Encoding: ${transferEncoding}`,
    '',
    body,
  ]);

  expect(record.body.content).toBe(expected);
});

test('a signed message has its HTML, its inline image and its signature', () => {
  const image = ['Content-Type: image/png', 'Content-ID: <logo>', '', 'x'];
  const signature = ['Content-Type: application/pkcs7-signature; name=smime.p7s', '', 'x'];
  const content = buildMultipart(
    'alternative',
    PLAIN_PART,
    buildMultipart('related', HTML_PART, image),
  );

  expect(parseSource(buildMultipart('signed', content, signature))).toMatchObject({
    body: { format: 'html', content: '<img src="cid:logo">' },
    attachments: [
      { mimeType: 'image/png', isInline: true },
      { fileName: 'smime.p7s', isInline: false },
    ],
  });
});

test('a plain part beside an HTML part is kept', () => {
  expect(parseSource(buildMultipart('mixed', HTML_PART, PLAIN_PART)).body.content).toContain(
    '<pre>Plain</pre>',
  );
});

test('a boundary that is a prefix of a line does not split it', () => {
  expect(parseSource(buildMultipart('mixed', ['', '--mixed-up'])).body.content).toBe('--mixed-up');
});

test('a file name in RFC 2231 sections is joined and decoded', () => {
  const field =
    'Content-Disposition: attachment; filename*1=".pdf"; filename*0*=shift_jis\'\'%89%EF%8Bc';

  expect(parseSource([field, '', 'x']).attachments[0].fileName).toBe('会議.pdf');
});

test('a source without a body gives way to the fields', () => {
  expect(parseSource(['Subject: Headers only', ''], { text: 'Body' })).toMatchObject({
    body: { content: 'Body' },
    rawSource: null,
  });
});

test('non-ASCII text in a source gives a warning', () => {
  expect(parseSource(['Subject: café', '', 'x']).warnings).toMatchObject([
    { code: 'nonAsciiSource' },
  ]);
});

test('nesting past the limit is refused', () => {
  const lines = Array.from({ length: 100 }, (_, depth) => [
    `Content-Type: multipart/mixed; boundary=b${depth}`,
    '',
    `--b${depth}`,
  ]).flat();

  expect(() => parseSource(lines)).toThrow(expect.objectContaining({ code: 'nestingLimit' }));
});
