import { listYearBars } from './yearBars';

test('a year without mail gets an empty bar', () => {
  expect(
    listYearBars([
      { year: 2020, count: 3 },
      { year: 2022, count: 1 },
    ]),
  ).toEqual([
    { label: '2020', count: 3 },
    { label: '2021', count: 0 },
    { label: '2022', count: 1 },
  ]);
});

test('years far outside the window with the most mails join its first and last bar', () => {
  expect(
    listYearBars([
      { year: 1970, count: 1 },
      { year: 2020, count: 50 },
      { year: 2021, count: 60 },
      { year: 2099, count: 2 },
    ]),
  ).toEqual([
    { label: '≤2020', count: 51 },
    { label: '≥2021', count: 62 },
  ]);
});

test('no mail gives no bars', () => {
  expect(listYearBars([])).toEqual([]);
});
