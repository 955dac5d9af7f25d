import { exportCsvRows } from '../../../tests/support/csvRows';

const EXPANDED = { options: { expandRecurrence: true } };
const SERIES = {
  uid: 'series',
  summary: 'Standup',
  timeZone: 'Europe/London',
  start: '2024-03-25T09:00:00',
  recurrence: { count: 3 },
};
const MOVED = {
  uid: 'series',
  summary: 'Late standup',
  timeZone: 'Europe/London',
  start: '2024-04-02T14:00:00',
  recurrenceId: '2024-04-01T08:00:00',
};

const exportEvents = (events, request) =>
  exportCsvRows({ events }, 'csvEvents', 'Calendar.csv', request);

test('a time is written in the zone of its event, with the zone and offset', async () => {
  const { rows } = await exportEvents([{ timeZone: 'Asia/Tokyo', start: '2024-03-04T00:00:00' }]);

  expect(rows[0]).toMatchObject({
    Start: '2024-03-04 09:00:00',
    End: '2024-03-04 10:00:00',
    'Time zone': 'Asia/Tokyo',
    Offset: 'UTC+09:00',
  });
});

test('a negative offset is ASCII', async () => {
  const { rows } = await exportEvents([
    { timeZone: 'America/New_York', start: '2024-01-04T14:00:00' },
  ]);

  expect(rows[0].Offset).toBe('UTC-05:00');
});

test('an all-day event ends on its last day', async () => {
  const { rows } = await exportEvents([
    { isAllDay: true, start: '2024-12-24T00:00:00', end: '2024-12-27T00:00:00' },
  ]);

  expect(rows[0]).toMatchObject({ Start: '2024-12-24', End: '2024-12-26', 'All day': 'Yes' });
});

test('a subject that looks like a formula stays text', async () => {
  expect((await exportEvents([{ summary: '=1+1' }])).rows[0].Subject).toBe("'=1+1");
});

test('without expansion a series is one row with its rule and deleted dates', async () => {
  const { rows } = await exportEvents([{ ...SERIES, deletedOccurrences: ['2024-04-08T08:00:00'] }]);

  expect(rows).toMatchObject([
    {
      Repeats: 'Every week on Monday, 3 times',
      'Recurrence rule': 'FREQ=WEEKLY;COUNT=3;BYDAY=MO;WKST=SU',
      'Deleted dates': '2024-04-08',
    },
  ]);
});

describe('with expansion', () => {
  test('each occurrence keeps its wall time across daylight time', async () => {
    const { rows } = await exportEvents([SERIES], EXPANDED);

    expect(rows.map((row) => `${row.Start} ${row.Offset}`)).toEqual([
      '2024-03-25 09:00:00 UTC+00:00',
      '2024-04-01 09:00:00 UTC+01:00',
      '2024-04-08 09:00:00 UTC+01:00',
    ]);
  });

  test('a modified occurrence is one row with its own values', async () => {
    const { rows } = await exportEvents([MOVED, SERIES], EXPANDED);

    expect(rows).toMatchObject([
      { Subject: 'Standup' },
      { Subject: 'Late standup', Start: '2024-04-02 15:00:00', 'Original date': '2024-04-01' },
      { Subject: 'Standup' },
    ]);
  });

  test('a series with no end runs to two years past the latest event of the archive', async () => {
    const monthly = { start: '2020-01-15T09:00:00', recurrence: { type: 'AbsoluteMonthly' } };
    const latest = { folder: 'Other', start: '2022-06-15T09:00:00' };

    const { rows } = await exportEvents([monthly, latest], EXPANDED);

    expect(rows.findLast((row) => row.Repeats).Start).toBe('2024-06-15 09:00:00');
  });

  test('a date range limits the occurrences', async () => {
    const dateRange = { start: Date.UTC(2024, 3, 1), end: Date.UTC(2024, 3, 2) };

    const { rows } = await exportEvents([SERIES], { ...EXPANDED, dateRange });

    expect(rows.map((row) => row.Start)).toEqual(['2024-04-01 09:00:00']);
  });

  test('a series past the occurrence limit is skipped without a row', async () => {
    const oversized = { recurrence: { type: 'Daily', count: 50_001 } };

    const { job, rows } = await exportEvents([oversized, { summary: 'Lunch' }], EXPANDED);

    expect(job).toMatchObject({ state: 'done', skipped: 1 });
    expect(rows.map((row) => row.Subject)).toEqual(['Lunch']);
  });
});
