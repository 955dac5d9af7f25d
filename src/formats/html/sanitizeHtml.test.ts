import { decodeHTML } from 'entities';
import * as fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { ALLOWED_ELEMENTS } from './htmlAllowlist';
import { MAX_ELEMENT_DEPTH, sanitizeHtml } from './sanitizeHtml';

function sanitizeBody(html, task = { yieldIfDue: async () => {} }) {
  const options = {
    scope: '.scope',
    resolveContentId: () => null,
    reportBlockedUrl: () => {},
    mapValue: ({ value }) => value,
  };
  return sanitizeHtml(html, options, task);
}

const getMarkup = async (html) => (await sanitizeBody(html)).markup;
const getStylesheet = async (css) => (await sanitizeBody(`<style>${css}</style>`)).stylesheet;
const getText = async (html) => decodeHTML((await getMarkup(html)).replace(/<[^>]*>/g, ''));

test('a character reference is decoded at any offset of a long body', async () => {
  for (let shift = 0; shift < '&eacute; '.length; shift++) {
    const prefix = 'x'.repeat(shift);

    expect(await getMarkup(prefix + '&eacute; '.repeat(4000))).toBe(prefix + 'é '.repeat(4000));
  }
});

describe('elements and attributes', () => {
  test('formatting, tables and links are kept', async () => {
    const html =
      '<table border="1"><tr><td colspan="2"><b>Total</b> <a href="https://example.com/?a=1&amp;b=2">link</a></td></tr></table>';

    expect(await getMarkup(html)).toBe(html);
  });

  test.each([
    '<script>alert(1)</script>',
    '<iframe src="https://example.com"></iframe>',
    '<object data="https://example.com"></object>',
    '<embed src="https://example.com">',
    '<link rel="stylesheet" href="https://example.com/a.css">',
    '<base href="https://example.com">',
    '<META HTTP-EQUIV=refresh CONTENT="0;url=https://example.com">',
    '<meta charset="iso-2022-jp">',
    '<svg><image href="https://example.com/a.png"/></svg>',
    '<video poster="https://example.com/a.png"><source src="https://example.com/a.mp4"></video>',
    '<input type="image" src="https://example.com/a.png">',
    '<img src="https://example.com/a.png">',
    '<img src="data:image/svg+xml;base64,AAAA">',
    '<!--[if mso]><p>Outlook only</p><![endif]-->',
  ])('%s leaves nothing', async (html) => {
    expect(await getMarkup(html)).toBe('');
  });

  test('event handlers and URL attributes are removed', async () => {
    const html = '<p onclick="run()" background="https://example.com" data-body="1">Text</p>';

    expect(await getMarkup(html)).toBe('<p>Text</p>');
  });

  test.each(['javascript:run()', ' java\nscript:run()', 'data:text/html,a', 'file:///a', '../a'])(
    'a link to %j keeps only its text',
    async (url) => {
      expect(await getMarkup(`<a href="${url}">Text</a>`)).toBe('<a>Text</a>');
    },
  );

  test('a raster data URL is kept without its srcset', async () => {
    const html = '<img src="data:image/png;base64,AAAA" srcset="https://example.com/a.png 2x">';

    expect(await getMarkup(html)).toBe('<img src="data:image/png;base64,AAAA">');
  });

  test('a blocked image keeps its alternative text', async () => {
    const html = '<img src="https://example.com/a.png" width="600" alt="Spring sale">';

    expect(await getMarkup(html)).toBe('<span role="img" aria-label="Spring sale"></span>');
  });

  test('a body cannot write the elements that contain it', async () => {
    expect(await getMarkup('</article></section><header>Text')).toBe('<div>Text</div>');
  });
});

describe('text', () => {
  test.each([
    ['an unknown element', '<o:p>Kept</o:p>'],
    ['a form', '<form action="https://example.com"><button>Kept</button></form>'],
    ['an unclosed head', '<head><meta charset=utf-8>Kept'],
    ['an unclosed title', '<title><body>Kept'],
    ['a self-closing title', '<title/>Kept<title></title>'],
    ['an unclosed style element', '<style><p>Kept</p>'],
    ['an unclosed comment', '<!--<p>Kept</p>'],
    ['content after the end of the document', '<html><body></body></html>Kept'],
  ])('text is preserved despite %s', async (_name, html) => {
    expect(await getText(html)).toBe('Kept');
  });

  test('an address in unescaped angle brackets is shown', async () => {
    expect(await getText('<p>Ada <Ada@example.com> wrote</p>')).toBe('Ada <Ada@example.com> wrote');
  });

  test('escaped markup stays text', async () => {
    expect(await getMarkup('&lt;script&gt; &amp;amp;')).toBe('&lt;script&gt; &amp;amp;');
  });

  test('a long word can break between its characters', async () => {
    expect(await getMarkup('a'.repeat(33))).toBe(`${'a'.repeat(32)}<wbr>a`);
  });

  test('a body of many chunks keeps every character', async () => {
    const html = '<p>会議😀 &amp; notes</p>'.repeat(5000);

    expect(await getMarkup(html)).toBe(html);
  });
});

describe('limits', () => {
  test('nesting stops at the limit and the innermost text is kept', async () => {
    const markup = await getMarkup(`${'<b>'.repeat(100_000)}Deep`);

    expect(markup.replaceAll(' ', '')).toBe(
      `${'<b>'.repeat(MAX_ELEMENT_DEPTH)}Deep${'</b>'.repeat(MAX_ELEMENT_DEPTH)}`,
    );
  });

  test('a long body can be cancelled', async () => {
    const task = { yieldIfDue: () => Promise.reject(new Error('cancelled')) };

    await expect(sanitizeBody('<p>Text</p>'.repeat(10_000), task)).rejects.toThrow('cancelled');
  });
});

describe('inline styles', () => {
  test.each([
    'background-image:u\\72l(https://example.com)',
    'background-image:image-set("https://example.com" 1x)',
    'background-image:var(--image)',
    'width:expression(run())',
    'position:fixed',
    'margin-top:-300px',
    'font-family:"unterminated',
  ])('%s is removed', async (declaration) => {
    expect(await getMarkup(`<p style='color:red;${declaration}'></p>`)).toBe(
      '<p style="color:red;"></p>',
    );
  });

  test('a background keeps its colour when its image is removed', async () => {
    expect(await getMarkup('<p style="background:#003 URL(//example.com/a;b.png)"></p>')).toBe(
      '<p style="background:#003 none;"></p>',
    );
  });

  test('a table with a desktop width becomes fluid', async () => {
    expect(await getMarkup('<table width="600" style="min-width:600px"></table>')).toBe(
      '<table width="600" style="width:100%;width:-webkit-fill-available;max-width:600px;"></table>',
    );
  });

  test.each([
    ['white-space:nowrap;', 'white-space:normal;'],
    ['white-space:nowrap;height:42px;', 'white-space:nowrap;height:42px;'],
  ])('lines wrap unless the height is fixed: %s', async (style, expectedStyle) => {
    expect(await getMarkup(`<p style="${style}"></p>`)).toBe(`<p style="${expectedStyle}"></p>`);
  });

  test('a legacy colour without its hash becomes CSS', async () => {
    expect(await getMarkup('<table bgcolor="EAEAEA"></table>')).toBe(
      '<table style="background-color:#EAEAEA;"></table>',
    );
  });
});

describe('style sheets', () => {
  test('every selector is limited to the scope', async () => {
    expect(await getStylesheet('<!-- /* a */ p.MsoNormal, td[class=a] {margin:0} -->')).toBe(
      '.scope p.MsoNormal,.scope td[class=a]{margin:0;}',
    );
  });

  test('the document root becomes the scope', async () => {
    expect(await getStylesheet('html, body {color:red} body > p {color:blue}')).toBe(
      '.scope,.scope{color:red;}.scope p{color:blue;}',
    );
  });

  test('a width query is kept', async () => {
    expect(await getStylesheet('@media screen and (max-width: 480px) { p {margin:0} }')).toBe(
      '@media screen and (max-width: 480px){.scope p{margin:0;}}',
    );
  });

  test.each([
    'body ~ section {display:none}',
    '+ footer {display:none}',
    '@import "https://example.com/a.css";',
    '@font-face {font-family:a;src:url(https://example.com/a.woff)}',
    '@page {margin:0}',
    '@media print {p {display:none}}',
    'p {font-family:"<img src=a>"}',
  ])('%s is removed and the next rule is kept', async (css) => {
    expect(await getStylesheet(`${css} b {color:red}`)).toBe('.scope b{color:red;}');
  });
});

test('any sequence of markup fragments gives only allowed elements and no remote reference', async () => {
  const fragment = fc.constantFrom(
    ...['<', '>', '</', '/>', '"', "'", '=', ' ', '<!--', '-->', '<![CDATA[', '&lt;', '\\', '/*'],
    ...['<svg>', '<math>', '<style>', '</style>', '<noscript>', '<textarea>', '<table>', '<p '],
    ...['<img ', '<a ', '<script>', 'src=', 'style=', 'onerror=', '//example.com', 'url(', ')'],
    ...['p{', '}', ';', 'background:', '@import ', '*/'],
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 40, size: 'max' }), async (fragments) => {
      const { markup, stylesheet } = await sanitizeBody(fragments.join(''));

      expect(stylesheet).not.toMatch(/url\(|@import|[<\\]/);
      for (const { name, attribs } of DomUtils.findAll(() => true, parseDocument(markup))) {
        expect(ALLOWED_ELEMENTS).toContain(name);
        expect(Object.keys(attribs).filter((key) => key !== 'style')).toEqual([]);
        expect(attribs.style ?? '').not.toMatch(/url\(|\\/);
      }
    }),
    { seed: 20_240_401, numRuns: 3000 },
  );
});
