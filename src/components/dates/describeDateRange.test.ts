import { formatDate, formatDayAndMonth } from '../../utils/format';
import { describeDateRange } from './describeDateRange';

const getTime = (year, month = 1, day = 1) => new Date(year, month - 1, day).getTime();

test.each([
  ['no range', null, 'Any time'],
  ['one year', { start: getTime(2015), end: getTime(2016) }, '2015'],
  ['several years', { start: getTime(2015), end: getTime(2019) }, '2015–2018'],
  [
    'one day',
    { start: getTime(2015, 3, 4), end: getTime(2015, 3, 5) },
    formatDate(getTime(2015, 3, 4)),
  ],
  ['an open end', { start: getTime(2015), end: null }, `Since ${formatDate(getTime(2015))}`],
  [
    'an open start',
    { start: null, end: getTime(2016) },
    `Until ${formatDate(getTime(2015, 12, 31))}`,
  ],
  [
    'days of one year',
    { start: getTime(2015, 3, 4), end: getTime(2015, 4, 2) },
    `${formatDayAndMonth(getTime(2015, 3, 4))} – ${formatDate(getTime(2015, 4, 1))}`,
  ],
])('%s is described by its inclusive days', (_name, range, expectedText) => {
  expect(describeDateRange(range)).toBe(expectedText);
});
