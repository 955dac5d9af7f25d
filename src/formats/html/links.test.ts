import { getLinkDestination, splitTextAtLinks } from './links';

test.each([
  ['See https://example.com/a.', 'https://example.com/a'],
  ['(https://example.com/a)', 'https://example.com/a'],
  ['https://example.com/a_(b)', 'https://example.com/a_(b)'],
  ['<https://example.com/a>', 'https://example.com/a'],
  ['詳細はhttps://example.com/a。以上', 'https://example.com/a'],
])('the link in %j is %s, and no text is lost', (text, expectedUrl) => {
  const segments = splitTextAtLinks(text);

  expect(segments.flatMap(({ url }) => url ?? [])).toEqual([expectedUrl]);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

test.each([
  ['https://Example.com/a?b=@c', 'example.com'],
  ['https://bank.example@other.example/', 'other.example'],
  ['https://other.example\\@bank.example/', 'other.example'],
  ['mailto:ada@example.com?subject=Hello', 'ada@example.com'],
  ['tel:+81312345678', '+81312345678'],
])('%s leads to %s', (url, expectedTarget) => {
  expect(getLinkDestination(url).target).toBe(expectedTarget);
});

test('a right-to-left override in a link is made visible', () => {
  expect(getLinkDestination('https://example.com/\u202efdp.exe').displayUrl).toBe(
    'https://example.com/%E2%80%AEfdp.exe',
  );
});
