import { expandStarts, exportCalendar, listLines } from '../../../tests/support/icalendar';

/** Mondays at 09:00, across the end of daylight time on 7 April. */
const MASTER = {
  uid: 'series',
  timeZone: 'Pacific/Auckland',
  start: '2024-03-24T20:00:00',
  recurrence: { count: 3 },
};
const MOVED = {
  uid: 'series',
  timeZone: 'Europe/Paris',
  start: '2024-04-09T08:00:00',
  recurrenceId: '2024-04-07T21:00:00',
};

async function exportLines(events, request) {
  return listLines((await exportCalendar(events, request)).text);
}

test('EXDATE has the zone and time of DTSTART, even when the archive stores midnight', async () => {
  const lines = await exportLines([{ ...MASTER, deletedOccurrences: ['2024-04-07T12:00:00'] }]);

  expect(lines).toContain('DTSTART;TZID=Pacific/Auckland:20240325T090000');
  expect(lines).toContain('EXDATE;TZID=Pacific/Auckland:20240408T090000');
});

test('an all-day series has dates in EXDATE and UNTIL', async () => {
  const lines = await exportLines([
    {
      timeZone: 'Asia/Tokyo',
      isAllDay: true,
      start: '2024-01-01T15:00:00',
      recurrence: { type: 'Daily', endDate: '2024-01-04T15:00:00' },
      deletedOccurrences: ['2024-01-02T15:00:00'],
    },
  ]);

  expect(lines).toEqual(
    expect.arrayContaining(['RRULE:FREQ=DAILY;UNTIL=20240105', 'EXDATE;VALUE=DATE:20240103']),
  );
});

test('UNTIL is the last second of the local day, in UTC', async () => {
  const lines = await exportLines([{ ...MASTER, recurrence: { endDate: '2024-04-07T12:00:00' } }]);

  expect(lines).toContain('RRULE:FREQ=WEEKLY;UNTIL=20240408T115959Z;BYDAY=MO;WKST=SU');
});

test('the 30th of each month includes the end of February', async () => {
  const lines = await exportLines([
    { start: '2024-01-30T09:00:00', recurrence: { type: 'AbsoluteMonthly' } },
  ]);

  expect(lines).toContain('RRULE:FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1');
});

test.each([
  ['ends before February', { count: 3 }, ['03-30', '04-30', '05-30']],
  ['never reaches February', { interval: 2 }, ['03-30', '05-30', '07-30']],
])('the 30th of a series that %s needs no BYSETPOS', async (_name, recurrence, days) => {
  const { events } = await exportCalendar([
    {
      start: '2024-03-30T09:00:00',
      timeZone: 'UTC',
      recurrence: { type: 'AbsoluteMonthly', ...recurrence },
    },
  ]);

  expect(expandStarts(events[0], 3)).toEqual(days.map((day) => `2024-${day}T09:00:00`));
});

describe('a series that starts outside its pattern', () => {
  /** Starts on a Wednesday and repeats on Mondays. */
  const SERIES = {
    uid: 'series',
    timeZone: 'UTC',
    start: '2024-03-06T09:00:00',
    recurrence: { type: 'Weekly', days: ['monday'], interval: 2, count: 3 },
  };
  const movedStart = { uid: 'series', start: '2024-03-07T09:00:00', recurrenceId: SERIES.start };

  test.each([
    ['has its start', [SERIES], ['03-06', '03-18', '04-01']],
    [
      'lacks a deleted start',
      [{ ...SERIES, deletedOccurrences: [SERIES.start] }],
      ['03-18', '04-01'],
    ],
    ['has a moved start once', [SERIES, movedStart], ['03-07', '03-18', '04-01']],
    [
      'can have only its start',
      [{ ...SERIES, recurrence: { ...SERIES.recurrence, count: 1 } }],
      ['03-06'],
    ],
  ])('%s', async (_name, records, days) => {
    const { events } = await exportCalendar(records);

    expect(events.flatMap((event) => expandStarts(event))).toEqual(
      days.map((day) => `2024-${day}T09:00:00`),
    );
  });
});

test('a Windows zone name becomes an IANA TZID in every property', async () => {
  const timeZone = { name: 'America/Los_Angeles', ianaName: '', tzid: 'Pacific Standard Time' };

  const { text } = await exportCalendar([
    { ...MASTER, timeZone, deletedOccurrences: ['2024-03-31T20:00:00'] },
  ]);

  expect(text.match(/^\w+;TZID=[^:]+/gm)).toEqual(
    ['DTSTART', 'DTEND', 'EXDATE'].map((name) => `${name};TZID=America/Los_Angeles`),
  );
});

test('RECURRENCE-ID is the original start in the zone of the series', async () => {
  expect(await exportLines([MASTER, MOVED])).toContain(
    'RECURRENCE-ID;TZID=Pacific/Auckland:20240408T090000',
  );
});

test.each([
  ['after', [MASTER, MOVED]],
  ['before', [MOVED, MASTER]],
])('an occurrence stored %s its series appears once, at its new time', async (_order, records) => {
  const { events } = await exportCalendar(records);

  expect(events).toHaveLength(2);
  expect(expandStarts(events[0])).toEqual([
    '2024-03-24T20:00:00',
    '2024-03-31T20:00:00',
    '2024-04-09T08:00:00',
  ]);
});

test('a day that is both deleted and modified has no EXDATE', async () => {
  const { text } = await exportCalendar([
    { ...MASTER, deletedOccurrences: [MOVED.recurrenceId] },
    MOVED,
  ]);

  expect(text).not.toContain('EXDATE');
});

test.each([
  ['no series', [{ ...MASTER, uid: 'other' }, MOVED]],
  ['no matching day', [MASTER, { ...MOVED, recurrenceId: '2024-06-02T21:00:00' }]],
])('a modified occurrence with %s is an event of its own', async (_name, records) => {
  const { text, events } = await exportCalendar(records);

  expect(new Set(events.map((event) => event.getFirstPropertyValue('uid'))).size).toBe(2);
  expect(text).not.toContain('RECURRENCE-ID');
});

test('selecting a modified occurrence exports it with its series', async () => {
  const selection = { type: 'items', itemIds: [2] };

  const { events } = await exportCalendar([MASTER, MOVED], { selection });

  expect(events.map((event) => event.hasProperty('recurrence-id'))).toEqual([false, true]);
});
