import { findAddressesInBody, findAddressesInText } from './findAddresses';

const TASK = { yieldIfDue: async () => {} };

test.each([
  ['Write to Ann.Lee@Example.com.', 'ann.lee@example.com'],
  ["(see <o'neil+tag@mail.example.co.uk>),", "o'neil+tag@mail.example.co.uk"],
  ["'ann@example.com'", 'ann@example.com'],
  ['連絡先はann@example.jpです', 'ann@example.jp'],
  ['or...ann@example.com', 'ann@example.com'],
  ['https://example.com/leave?email=ann@example.com&list=1', 'ann@example.com'],
])('%s contains %s', (text, expected) => {
  expect(findAddressesInText(text)).toEqual([expected]);
});

test.each([
  'logo@2x.png',
  '[cid:part1.0407@example.com]',
  'ftp://user:secret@files.example.com/a',
  'https://user@example.com',
  'IMCEAEX-_O=ORG_CN=Ann@example.com',
  'package@1.2.3',
  'ann@localhost',
  '@handle.example',
  `${'x'.repeat(70)}@example.com`,
])('%s contains no address', (text) => {
  expect(findAddressesInText(text)).toEqual([]);
});

test('a mailto link counts although its text differs', async () => {
  const content = '<a href="mailto:Ann%40example.com?cc=bob@example.com">Write</a>';

  expect(await findAddressesInBody({ format: 'html', content }, TASK)).toEqual([
    'ann@example.com',
    'bob@example.com',
  ]);
});

test('styles and image sources are not searched', async () => {
  const content = '<style>a@media.print{}</style><img src="cid:image@host.example">';

  expect(await findAddressesInBody({ format: 'html', content }, TASK)).toEqual([]);
});
