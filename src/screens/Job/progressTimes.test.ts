import { describeRemainingTime, formatElapsedTime } from './progressTimes';

test.each([
  [0, '0:00'],
  [84_000, '1:24'],
  [3_723_000, '1:02:03'],
])('%i ms have elapsed as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

test.each([
  [{ processed: 5, total: 100, elapsedMs: 500 }, '–'],
  [{ processed: 50, total: 100, elapsedMs: 38_000 }, '40 s'],
  [{ processed: 10, total: 100, elapsedMs: 80_000 }, '12 min'],
  [{ processed: 1, total: 101, elapsedMs: 108_000 }, '3 h'],
])('the time left at %j is %s', (progress, expected) => {
  expect(describeRemainingTime(progress)).toBe(expected);
});
