import { formatBytes, formatCount, formatDuration, formatList, formatPercent } from './format';

test.each([
  [1, '1 byte'],
  [640_400, '640 KB'],
  [999_600, '1 MB'],
  [912_000_000, '912 MB'],
  [8_400_000_000, `${(8.4).toLocaleString()} GB`],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('uses the singular noun only for a count of 1', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'email'))).toEqual([
    '0 emails',
    '1 email',
    '2 emails',
  ]);
});

test('an incomplete fraction is never shown as 100%', () => {
  expect(formatPercent(0.999)).toMatch(/^99/);
});

test.each([
  [200, '1 s'],
  [146_000, '2 min 26 s'],
  [3_900_000, '1 h 5 min'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('joins the last list value with "and"', () => {
  expect(formatList(['a', 'b', 'c'])).toBe('a, b and c');
});
