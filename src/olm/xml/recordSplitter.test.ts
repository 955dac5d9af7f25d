import { MAX_RECORD_BYTES } from './limits';
import { RecordSplitter } from './recordSplitter';

const encodeText = (text) => new TextEncoder().encode(text);

function splitRecords(xml) {
  const splitter = new RecordSplitter();
  const records = [...splitter.push(encodeText(xml)), ...splitter.finish()];
  return { splitter, texts: records.map(({ bytes }) => new TextDecoder().decode(bytes)) };
}

test('the root decides the kind', () => {
  expect(splitRecords('<appointments elementCount="0"></appointments>').splitter.kind).toBe(
    'event',
  );
});

test('a file with another root has no records', () => {
  const { splitter, texts } = splitRecords('<categories><category></category></categories>');

  expect([splitter.rootName, splitter.kind, texts]).toEqual(['categories', null, []]);
});

test('an element whose name starts with the record name is not a record', () => {
  const record = '<contact><contactEmailAddress></contactEmailAddress></contact>';

  expect(splitRecords(`<contacts>${record}</contacts>`).texts).toEqual([record]);
});

test('a record without an end tag does not take the next one with it', () => {
  expect(splitRecords('<notes><note><a><note></note></notes>').texts).toEqual([
    '<note><a>',
    '<note></note>',
  ]);
});

test('a record that the file cuts short is still reported', () => {
  expect(splitRecords('<notes><note></note><note><a>').texts).toEqual([
    '<note></note>',
    '<note><a>',
  ]);
});

test('offsets count bytes, invalid UTF-8 included', () => {
  const splitter = new RecordSplitter();

  splitter.push(Uint8Array.from([...encodeText('<notes><note>会'), 0xff, 0xe4]));
  splitter.push(encodeText('</note><note></note></notes>'));

  expect(splitter.finish()).toMatchObject([
    { offset: 7, length: 18 },
    { offset: 25, length: 13 },
  ]);
});

test('an oversized record is reported without its bytes, and the next is read', () => {
  const splitter = new RecordSplitter();
  const chunk = new Uint8Array(1024 * 1024).fill(0x20);

  splitter.push(encodeText('<notes><note>'));
  for (let length = 0; length <= MAX_RECORD_BYTES; length += chunk.length) {
    splitter.push(chunk);
  }
  const records = [...splitter.push(encodeText('</note><note></note>')), ...splitter.finish()];

  expect(records.map(({ bytes }) => bytes?.length)).toEqual([undefined, 13]);
});
