import { parseBoolean, parseNumber, parsePriority, parseTimestamp, readCategories } from './values';
import { parseXml } from './xml/parseXml';

test.each([
  ['900', 900],
  ['2.7E1', 27],
  ['9,4E1', 94],
  ['\u22121', -1],
  ['٢٫٧E١', 27],
  ['', null],
  ['many', null],
])('the number %j is %j', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['1E0', true],
  ['1', true],
  ['true', true],
  ['0E0', false],
  ['-1', false],
  ['', false],
])('the boolean %j is %j', (text, expected) => {
  expect(parseBoolean(text)).toBe(expected);
});

test('a time without a zone is UTC', () => {
  expect(parseTimestamp('2006-12-07T15:04:00')).toBe(Date.UTC(2006, 11, 7, 15, 4));
});

test.each(['4500-12-31T23:59:00', '1601-01-01T00:00:00', '2012-13-01T00:00:00', 'soon', ''])(
  'the time %j is absent',
  (text) => expect(parseTimestamp(text)).toBeNull(),
);

test('priorities below 3 are high and those above are low', () => {
  expect(['2', '3', '4', '', '-1'].map(parsePriority)).toEqual([
    'high',
    'normal',
    'low',
    'normal',
    'normal',
  ]);
});

test('the primary category comes first and is not repeated', () => {
  const record = parseXml(`<note>
    <XCopyCategoryList><category OPFCategoryCopyName="A"/><category OPFCategoryCopyName="B"/></XCopyCategoryList>
    <XCopyPrimaryCategory><OPFCategoryCopyName>B</OPFCategoryCopyName></XCopyPrimaryCategory>
  </note>`);

  expect(readCategories(record, 'X')).toEqual(['B', 'A']);
});
