import { convertHtmlToText, getBodySnippet } from './htmlToText';

test.each([
  ['blocks are lines', '<div><p>One</p>\n<P>Two<br>Three</P></div>', 'One\nTwo\nThree'],
  ['inline tags do not split words', 'in<b>voi</b>ce', 'invoice'],
  ['cells are separated', '<tr><td>a</td><td>b</td></tr>', 'a b'],
  ['whitespace collapses', 'a \n\t b&nbsp;c', 'a b c'],
  ['empty paragraphs give one blank line', '<p>a</p><p>&nbsp;</p><p>&nbsp;</p><p>b</p>', 'a\n\nb'],
  ['references are decoded once', '&lt;b&gt; &amp;amp; &eacute;', '<b> &amp; é'],
  ['hidden content is dropped', '<title>t</title><STYLE>p{}</STYLE><!-- <p>c</p> -->a', 'a'],
  ['preformatted lines are kept', '<pre>a\nb</pre>c\nd', 'a\nb\nc d'],
  ['a less-than sign is text', '1 < 2 <3', '1 < 2 <3'],
  ['an unclosed comment hides the rest', 'a<!-- b', 'a'],
])('%s', (_name, html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected);
});

test('conversion stops once the text is long enough', () => {
  expect(convertHtmlToText('<p>first</p><p>second</p><p>third</p>', 8)).toBe('first\nsecond');
});

test('a snippet is one line and ends between characters', () => {
  const snippet = getBodySnippet({ format: 'text', content: `\n\na\n\nbc${'😀'.repeat(200)}` });

  expect(snippet).toMatch(/^a bc(?:😀)+$/u);
});
