import * as fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { parseXml } from './parseXml';
import { RecordSplitter } from './recordSplitter';

const ATTRIBUTE_NAMES = ['Name', 'NameSuffix', 'xml:space'];

const joinParts = (arbitrary, maxLength) =>
  fc.array(arbitrary, { maxLength }).map((parts) => parts.join(''));

const characters = fc.constantFrom(
  ...['a', ' ', '\t', '\n', '\r\n', '>', '/', '=', '会', '😀', 'x'.repeat(300)],
  ...['&lt;', '&gt;', '&amp;', '&amp;lt;', '&quot;', '&apos;', '&#65;', '&#x1F600;', '&#38;amp;'],
);
const markup = fc.constantFrom(
  '<![CDATA[</note><note>&lt;]]>',
  '<!-- </note> -->',
  '<?target <note>?>',
);
const text = joinParts(
  fc.oneof(characters, characters, markup, fc.constantFrom('"', "'", '\r.')),
  8,
);
const indentation = fc.constantFrom('', '', '\n  ', '<!-- <note> -->');

const attributes = fc.oneof(
  fc.constant(' xml:space="preserve"'),
  fc
    .tuple(
      fc.subarray(ATTRIBUTE_NAMES),
      joinParts(characters, 4),
      fc.constantFrom('"', "'"),
      fc.constantFrom(' ', '\n'),
    )
    .map(([names, value, quote, space]) =>
      names.map((name) => `${space}${name}=${quote}${value}${quote}`).join(''),
    ),
);

function createElement(name, content) {
  return fc
    .tuple(name, attributes, content, fc.constantFrom('', ' '), fc.boolean(), indentation)
    .map(([tag, attributeText, inner, space, prefersSelfClosing, indent]) =>
      inner === '' && prefersSelfClosing
        ? `${indent}<${tag}${attributeText}${space}/>`
        : `${indent}<${tag}${attributeText}${space}>${inner}</${tag}${space}>`,
    );
}

const leaf = createElement(fc.constantFrom('a', 'noteText', 'OPFNoteCopyText'), text);
const list = createElement(fc.constant('list'), joinParts(leaf, 3));
const record = createElement(fc.constant('note'), joinParts(fc.oneof(leaf, list), 4));
const documentArbitrary = fc
  .tuple(
    fc.constantFrom('', '\ufeff', '<?xml version="1.0" encoding="UTF-8"?>\n'),
    createElement(fc.constant('notes'), joinParts(record, 5)),
  )
  .map((parts) => parts.join(''));

function readWithSaxes(xml) {
  const stack = [{ text: '', children: [] }];
  const parser = new SaxesParser();
  const addText = (value) => (stack.at(-1).text += value);
  parser.on('opentag', ({ name, attributes: values }) => {
    const attributeValues = ATTRIBUTE_NAMES.map((key) => values[key] ?? '');
    stack.push({ name, attributeValues, text: '', children: [] });
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const node = stack.pop();
    stack.at(-1).children.push({ ...node, text: node.children.length > 0 ? '' : node.text });
  });
  parser.write(xml).close();
  return stack[0].children[0];
}

function describeElement(element) {
  return {
    name: element.name,
    attributeValues: ATTRIBUTE_NAMES.map((name) => element.getAttribute(name)),
    text: element.getText(),
    children: element.children.map(describeElement),
  };
}

function splitInChunks(bytes, chunkLengths) {
  const splitter = new RecordSplitter();
  const records = [];
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    const end = offset + chunkLengths[index % chunkLengths.length];
    records.push(...splitter.push(bytes.subarray(offset, end)));
    offset = end;
  }
  return [...records, ...splitter.finish()];
}

test('the scanner reads what saxes reads', () => {
  fc.assert(
    fc.property(documentArbitrary, (xml) => {
      expect(describeElement(parseXml(xml))).toEqual(readWithSaxes(xml));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('records are the same at any chunk boundary', () => {
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(documentArbitrary, chunkLengths, (xml, lengths) => {
      const bytes = new TextEncoder().encode(xml);
      const decodeBytes = (recordBytes) => new TextDecoder().decode(recordBytes);

      const records = splitInChunks(bytes, lengths);

      const texts = records.map((splitRecord) => decodeBytes(splitRecord.bytes));
      expect(texts.map((source) => describeElement(parseXml(source)))).toEqual(
        readWithSaxes(xml).children,
      );
      expect(
        records.map(({ offset, length }) => decodeBytes(bytes.subarray(offset, offset + length))),
      ).toEqual(texts);
    }),
    { seed: 1, numRuns: 300 },
  );
});
