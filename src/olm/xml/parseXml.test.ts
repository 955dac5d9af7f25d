import { decodeXmlBytes } from './decodeXmlBytes';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH, MAX_RECORD_BYTES } from './limits';
import { parseXml } from './parseXml';

const codecs = { decodeUtf8: (bytes) => new TextDecoder().decode(bytes) };

function readText(content) {
  return parseXml(`<a xml:space="preserve">${content}</a>`).getText();
}

function expectErrorCode(operation, code) {
  expect(operation).toThrow(expect.objectContaining({ code }));
}

test.each([
  ['escaped HTML is decoded once', '&lt;b&gt;&amp;lt;&amp;nbsp;', '<b>&lt;&nbsp;'],
  ['a numeric reference is decoded once', '&#38;lt;&#x4F1A;&amp;#65;', '&lt;会&#65;'],
  ['two surrogate references are joined', '&#xD83D;&#xDE00;', '😀'],
  ['a reference past Unicode is replaced', '&#x110000;', '\ufffd'],
  ['a stray ampersand stays', 'R&D & more', 'R&D & more'],
  ['a custom entity is not expanded', '&custom;', '&custom;'],
  ['all line endings become LF', 'a\rb\r\nc\n', 'a\nb\nc\n'],
  ['control characters are dropped', 'a\0\x08\x0b\x1b&#1;\tb', 'a\tb'],
  ['CDATA is literal', '&lt;<![CDATA[<b>&lt;</a>]]>', '<<b>&lt;</a>'],
  ['a comment is skipped', 'a<!-- <b> -->c', 'ac'],
])('%s', (_name, content, expected) => {
  expect(readText(content)).toBe(expected);
});

test('a BOM, a declaration, a DOCTYPE and indentation change nothing', () => {
  const root = parseXml('\ufeff<?xml version="1.0"?>\n<!DOCTYPE a>\n<a>\n  <b>text</b>\n</a>\n');

  expect([root.name, root.getText(), root.getChildText('b')]).toEqual(['a', '', 'text']);
});

test('a name that is a prefix of another is distinct', () => {
  const root = parseXml('<a><TimeZone>zone</TimeZone><Time>time</Time></a>');

  expect(root.getChildText('Time')).toBe('time');
});

test('an attribute value can contain a greater-than sign', () => {
  expect(parseXml('<a name="x > y" other=\'1\'/>').getAttribute('name')).toBe('x > y');
});

test('absent children and attributes are empty', () => {
  const root = parseXml('<a/>');

  expect([root.getChildText('b'), root.getAttribute('b'), root.getListItems('b')]).toEqual([
    '',
    '',
    [],
  ]);
});

test.each([
  '',
  'text',
  '<a>',
  '<a><b></a>',
  '</a>',
  '<a b="1></a>',
  '<a><![CDATA[</a>',
  '<a>1 < 2</a>',
  '<a><!DOCTYPE a></a>',
])('%j is malformed', (xml) => expectErrorCode(() => parseXml(xml), 'malformedRecord'));

test('nesting past the limit is refused', () => {
  expectErrorCode(() => parseXml('<a>'.repeat(MAX_NESTING_DEPTH + 1)), 'nestingLimit');
});

test('an element count past the limit is refused', () => {
  expectErrorCode(() => parseXml(`<a>${'<b/>'.repeat(MAX_ELEMENT_COUNT)}</a>`), 'recordSizeLimit');
});

test('a record past the size limit is refused before it is decoded', () => {
  expectErrorCode(
    () => decodeXmlBytes({ length: MAX_RECORD_BYTES + 1 }, codecs),
    'recordSizeLimit',
  );
});

test.each([
  ['UTF-16 with a BOM', Uint8Array.of(0xff, 0xfe, 0x3c, 0, 0x61, 0)],
  ['UTF-16 without a BOM', Uint8Array.of(0, 0x3c, 0, 0x61)],
  [
    'a declared legacy encoding',
    new TextEncoder().encode('<?xml version="1.0" encoding="Big5"?><a/>'),
  ],
])('%s is refused by name', (_name, bytes) => {
  expectErrorCode(() => decodeXmlBytes(bytes, codecs), 'unsupportedEncoding');
});

test('an escaped declaration inside a value is not the encoding', () => {
  const xml = '<a>&lt;?xml version="1.0" encoding="utf-16"?&gt;</a>';

  expect(decodeXmlBytes(new TextEncoder().encode(xml), codecs)).toBe(xml);
});
