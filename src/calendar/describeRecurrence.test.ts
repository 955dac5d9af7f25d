import { createEvent } from '../../tests/support/calendarRecords';
import { describeRecurrence } from './describeRecurrence';

test.each([
  [{ type: 'Daily' }, 'Every day'],
  [{ days: ['weekdays'], count: 10 }, 'Every weekday, 10 times'],
  [
    { interval: 2, days: ['monday', 'wednesday', 'friday'] },
    'Every 2 weeks on Monday, Wednesday and Friday',
  ],
  [
    { type: 'AbsoluteMonthly', endDate: '2024-12-22T00:00:00' },
    'Every month on the 22nd, until 22 December 2024',
  ],
  [{ type: 'RelativeMonthly' }, 'Every month on the fourth Monday'],
  [{ type: 'AbsoluteYearly' }, 'Every year on 22 April'],
  [{ type: 'RelativeYearly' }, 'Every year on the fourth Monday of April'],
])('%j is described as "%s"', (recurrence, expectedText) => {
  expect(describeRecurrence(createEvent({ start: '2024-04-22T09:00:00', recurrence }))).toBe(
    expectedText,
  );
});
