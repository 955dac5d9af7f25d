import Papa from 'papaparse';
import { createCsvWriter } from './csvWriter';

function writeCsv(values, column = {}, existingText = '') {
  let text = existingText;
  const warnings = [];
  const file = { getLength: () => text.length, writeText: (part) => (text += part), commit() {} };
  const context = {
    output: { openFile: () => file },
    logWarning: (warning) => warnings.push(warning),
  };
  const writer = createCsvWriter(context, 'Test.csv', [
    { header: 'Value', getValue: (value) => value, ...column },
  ]);
  values.forEach(writer.writeRow);
  writer.commit();
  const cells = Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data.slice(1, -1).flat();
  return { text, cells, warnings };
}

test('a file without rows has a BOM and its header', () => {
  expect(writeCsv([]).text).toBe('\ufeffValue\r\n');
});

test('a resumed file gets no second header', () => {
  expect(writeCsv(['b'], {}, 'Value\r\na\r\n').text).toBe('Value\r\na\r\nb\r\n');
});

test('commas, quotes and line breaks are quoted', () => {
  expect(writeCsv(['a,"b"\nc']).text).toContain('"a,""b""\nc"\r\n');
});

test.each(['=1+1', '+1+1', '-1', '@SUM(A1)', '\tx', '\rx', ' =1+1'])('%j stays text', (value) => {
  expect(writeCsv([value]).cells).toEqual([`'${value}`]);
});

test('a negative number stays a number', () => {
  expect(writeCsv([-1]).cells).toEqual(['-1']);
});

test('a phone number keeps its plus', () => {
  expect(writeCsv(['+81 3 1234 5678'], { isPhoneNumber: true }).cells).toEqual([
    ' +81 3 1234 5678',
  ]);
});

test.each(['+15551234567', '01234', '(12)', '1234567890123456'])(
  'the digits %s stay text',
  (value) => {
    expect(writeCsv([value]).text).toContain(`"\t${value}"`);
  },
);

test('a cell with a semicolon is quoted', () => {
  expect(writeCsv(['a;=1+1']).text).toContain('"a;=1+1"');
});

test('a formula in a phone column stays text', () => {
  expect(writeCsv(['+A1'], { isPhoneNumber: true }).cells).toEqual(["'+A1"]);
});

test('an oversized cell is shortened visibly and logged', () => {
  const { cells, warnings } = writeCsv(['😀'.repeat(20_000)]);

  expect(cells[0]).toMatch(/😀… \[shortened]$/);
  expect(cells[0].length).toBeLessThanOrEqual(32_000);
  expect(warnings).toEqual([{ code: 'cellShortened', detail: 'Value' }]);
});
