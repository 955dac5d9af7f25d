import { importFixture } from '../../../tests/support/fixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { formatLocalDate } from '../../calendar/localDays';
import {
  findNearestEventDay,
  getCalendarMonth,
  getCalendarSpan,
  listCalendars,
  sortAgenda,
} from './calendarQueries';

/** A time in March 2024 in the device's zone. */
const getMarchTime = (day, hour = 12) => new Date(2024, 2, day, hour).getTime();

async function importEvents(events, unlocked = true) {
  const context = await createTestContext({ unlocked });
  const archive = await importFixture(context, { events, mails: [{}] });
  return { context, scope: { archiveId: archive.id } };
}

/** Maps each day of March 2024 that has events to their subjects. */
function readMarchSubjects({ context, scope }) {
  const { days } = getCalendarMonth(context, scope, 2024, 3);
  return Object.fromEntries(
    days.flatMap((entries, index) =>
      entries.length > 0
        ? [[index + 1, sortAgenda(entries).map(({ event }) => event.subject)]]
        : [],
    ),
  );
}

test('a series that began years earlier is expanded, with its exceptions', async () => {
  const master = {
    uid: 'series',
    summary: 'Weekly',
    start: getMarchTime(4) - 520 * 7 * 86_400_000,
    recurrence: {},
    deletedOccurrences: [getMarchTime(11)],
  };
  const moved = {
    uid: 'series',
    summary: 'Moved',
    start: getMarchTime(20),
    recurrenceId: getMarchTime(18),
  };

  expect(readMarchSubjects(await importEvents([moved, master]))).toEqual({
    4: ['Weekly'],
    20: ['Moved'],
    25: ['Weekly'],
  });
});

test('an event of several days appears on each one in the month', async () => {
  const trip = { summary: 'Trip', start: getMarchTime(-1), end: getMarchTime(3, 0) };

  expect(readMarchSubjects(await importEvents([trip]))).toEqual({ 1: ['Trip'], 2: ['Trip'] });
});

test('an all-day event keeps its date whatever its zone', async () => {
  const holiday = {
    summary: 'Holiday',
    isAllDay: true,
    timeZone: 'Pacific/Auckland',
    start: '2024-02-29T11:00:00',
  };

  expect(readMarchSubjects(await importEvents([holiday]))).toEqual({ 1: ['Holiday'] });
});

test('a day lists all-day events first, then the others by start', async () => {
  const events = [
    { summary: 'Dinner', start: getMarchTime(5, 19) },
    { summary: 'Run', start: getMarchTime(5, 1) },
    {
      summary: 'Holiday',
      isAllDay: true,
      timeZone: 'Pacific/Honolulu',
      start: '2024-03-05T10:00:00',
    },
  ];

  expect(readMarchSubjects(await importEvents(events))).toEqual({
    5: ['Holiday', 'Run', 'Dinner'],
  });
});

test('a folder limits the month to that calendar', async () => {
  const { context, scope } = await importEvents(
    ['Home', 'Work'].map((folder) => ({ folder, summary: folder, start: getMarchTime(5) })),
  );
  const folderId = listCalendars(context, scope).find(({ name }) => name === 'Work').id;

  expect(readMarchSubjects({ context, scope: { ...scope, folderId } })).toEqual({ 5: ['Work'] });
});

test.each([
  [8, '2024-03-05'],
  [18, '2024-03-20'],
  [900, '2024-03-20'],
])('the event nearest to day %i of March is on %s', async (day, expectedDate) => {
  const { context, scope } = await importEvents([
    { start: getMarchTime(5) },
    { folder: 'Work', start: getMarchTime(20) },
  ]);

  expect(formatLocalDate(findNearestEventDay(context, scope, getMarchTime(day)))).toBe(
    expectedDate,
  );
});

test('the span runs from the earliest to the latest start', async () => {
  const { context, scope } = await importEvents(
    [10, 5, 20].map((day) => ({ start: getMarchTime(day) })),
  );

  expect(getCalendarSpan(context, scope)).toEqual({
    start: getMarchTime(5),
    end: getMarchTime(20) + 1,
  });
});

test('the month view needs the unlock', async () => {
  const imported = await importEvents([{}], false);

  expect(() => readMarchSubjects(imported)).toThrow(expect.objectContaining({ code: 'locked' }));
});
