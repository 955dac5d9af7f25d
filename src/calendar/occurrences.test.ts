import { convertLocalTime } from '../../dev/fixtures/timeZoneXml';
import { ALL_TIME, createEvent, listStarts } from '../../tests/support/calendarRecords';
import { assertOccurrenceLimit, getSeriesEnd, hasOccurrenceInRange } from './occurrences';

const timeZone = 'America/New_York';
const parseInstant = (localTime) => convertLocalTime(localTime, timeZone);
const parseRange = (start, end) => ({ start: parseInstant(start), end: parseInstant(end) });

function createSeries(localStart, recurrence, fields = {}, overrides = []) {
  return createEvent(
    { timeZone, start: parseInstant(localStart), recurrence, ...fields },
    overrides,
  );
}

describe('patterns', () => {
  test.each([
    ['every third day', '2024-01-30', { type: 'Daily', interval: 3 }, ['02-02', '02-05']],
    ['every weekday', '2024-01-04', { type: 'Daily', days: ['weekdays'] }, ['01-05', '01-08']],
    [
      'alternate weeks that start on Sunday',
      '2024-01-03',
      { interval: 2, days: ['sunday', 'wednesday'] },
      ['01-14', '01-17'],
    ],
    ['the 31st, or the last day', '2024-01-31', { type: 'AbsoluteMonthly' }, ['02-29', '03-31']],
    ['the 30th, or the last day', '2024-01-30', { type: 'AbsoluteMonthly' }, ['02-29', '03-30']],
    ['the second Tuesday', '2024-01-09', { type: 'RelativeMonthly' }, ['02-13', '03-12']],
    [
      'the last weekday',
      '2024-01-31',
      { type: 'RelativeMonthly', days: ['weekdays'], week: 5 },
      ['02-29', '03-29'],
    ],
  ])('%s', (_name, firstDate, recurrence, laterDates) => {
    const event = createSeries(`${firstDate}T09:00`, { ...recurrence, count: 3 });

    expect(listStarts(event).slice(1)).toEqual(laterDates.map((date) => `2024-${date} 09:00`));
  });

  test('29 February falls on the 28th in a common year', () => {
    const event = createSeries('2024-02-29T09:00', { type: 'AbsoluteYearly', count: 2 });

    expect(listStarts(event)[1]).toBe('2025-02-28 09:00');
  });

  test('the fourth Thursday of November', () => {
    const event = createSeries('2023-11-23T09:00', { type: 'RelativeYearly', count: 2 });

    expect(listStarts(event)[1]).toBe('2024-11-28 09:00');
  });

  test('a start outside the pattern is still the first occurrence', () => {
    const event = createSeries('2024-01-03T09:00', { days: ['monday'], count: 2 });

    expect(listStarts(event)).toEqual(['2024-01-03 09:00', '2024-01-08 09:00']);
  });
});

describe('daylight time', () => {
  test('the wall time stays the same across a change', () => {
    const event = createSeries('2024-03-04T09:00', { count: 2 });

    expect(listStarts(event)).toEqual(['2024-03-04 09:00', '2024-03-11 09:00']);
  });

  test('a skipped wall time moves forward on that day only', () => {
    const event = createSeries('2024-03-09T02:30', { type: 'Daily', count: 3 });

    expect(listStarts(event)).toEqual(['2024-03-09 02:30', '2024-03-10 03:30', '2024-03-11 02:30']);
  });

  test('a repeated wall time is its first instant', () => {
    const event = createSeries('2024-11-02T01:30', { type: 'Daily', count: 2 });

    expect(getSeriesEnd(event)).toBe(Date.UTC(2024, 10, 3, 6, 30));
  });
});

describe('exceptions', () => {
  const createDaily = (fields, overrides = []) =>
    createSeries('2024-01-01T21:00', { type: 'Daily', count: 3 }, fields, overrides);
  const moved = {
    start: parseInstant('2024-01-05T10:00'),
    recurrenceId: parseInstant('2024-01-02T21:00'),
  };

  test.each([
    ['its start', '2024-01-02T21:00'],
    ['local midnight', '2024-01-02T00:00'],
    ['its start under other daylight rules', '2024-01-02T20:00'],
  ])('a deleted occurrence can be stored as %s', (_name, storedTime) => {
    const event = createDaily({ deletedOccurrences: [parseInstant(storedTime)] });

    expect(listStarts(event)).toEqual(['2024-01-01 21:00', '2024-01-03 21:00']);
  });

  test('a modified occurrence replaces the original, in order of its new start', () => {
    expect(listStarts(createDaily({}, [moved]))).toEqual([
      '2024-01-01 21:00',
      '2024-01-03 21:00',
      '2024-01-05 10:00',
    ]);
  });

  test('an occurrence that is both deleted and modified is kept', () => {
    const event = createDaily({ deletedOccurrences: [moved.recurrenceId] }, [moved]);

    expect(listStarts(event)).toContain('2024-01-05 10:00');
  });

  test('a range that holds only a moved occurrence includes the series', () => {
    expect(
      hasOccurrenceInRange(createDaily({}, [moved]), parseRange('2024-01-05', '2024-01-06')),
    ).toBe(true);
  });

  test('a range that holds only a deleted occurrence excludes the series', () => {
    const event = createDaily({ deletedOccurrences: [moved.recurrenceId] });

    expect(hasOccurrenceInRange(event, parseRange('2024-01-02', '2024-01-03'))).toBe(false);
  });
});

describe('ranges', () => {
  test('an unbounded series has occurrences centuries later', () => {
    const event = createSeries('2001-01-01T09:00', { type: 'Daily' });

    expect(listStarts(event, parseRange('2301-07-01', '2301-07-02'))).toEqual(['2301-07-01 09:00']);
  });

  test('an occurrence that began before the range overlaps it', () => {
    const event = createSeries(
      '2024-01-01T09:00',
      { type: 'AbsoluteMonthly' },
      { end: parseInstant('2024-01-11T09:00') },
    );

    expect(listStarts(event, parseRange('2024-03-10', '2024-03-11'))).toEqual(['2024-03-01 09:00']);
  });

  test('an event that ends as the range starts is outside it', () => {
    const event = createEvent({ start: parseInstant('2024-01-01T23:00') });

    expect(hasOccurrenceInRange(event, parseRange('2024-01-02', '2024-01-03'))).toBe(false);
  });

  test('an unbounded series has no end', () => {
    expect(getSeriesEnd(createSeries('2024-01-01T09:00', {}))).toBeNull();
  });

  test('a count of a billion is refused without being expanded', () => {
    const event = createSeries('2024-01-01T09:00', { type: 'Daily', count: 1e9 });

    expect(() => assertOccurrenceLimit(event, ALL_TIME)).toThrow(
      expect.objectContaining({ code: 'occurrenceLimit' }),
    );
  });

  test('the largest interval and count still give a last occurrence', () => {
    const event = createSeries('2024-01-01T09:00', {
      type: 'AbsoluteYearly',
      interval: 9999,
      count: 1e9,
    });

    expect(getSeriesEnd(event)).toBe(event.end);
  });
});
