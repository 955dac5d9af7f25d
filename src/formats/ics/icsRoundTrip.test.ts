import * as fc from 'fast-check';
import { convertLocalTime } from '../../../dev/fixtures/timeZoneXml';
import { createEvent } from '../../../tests/support/calendarRecords';
import { expandStarts, formatTime, parseCalendar } from '../../../tests/support/icalendar';
import { DAY_MS, formatLocalDate } from '../../calendar/localDays';
import { listOccurrences } from '../../calendar/occurrences';
import { formatContentLines } from '../contentLines';
import { buildSeriesComponents } from './seriesComponents';
import { formatTimeZoneComponent } from './timeZoneComponent';

const SEED = 20_240_407;
const OPTIONS = { keepsInvitees: true, exportedAt: 0, attachmentsByEvent: new Map() };
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const ALL_TIME = { start: null, end: null };

const zoneArbitrary = fc.constantFrom(
  'UTC',
  'America/New_York',
  'Europe/London',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
);

function formatEvent(event) {
  const zone = formatTimeZoneComponent(event.timeZone);
  return `BEGIN:VCALENDAR\r\n${zone}${formatContentLines(buildSeriesComponents(event, OPTIONS))}END:VCALENDAR\r\n`;
}

const roundTripEvent = (event) => parseCalendar(formatEvent(event)).getFirstSubcomponent('vevent');
const formatInstant = (instant) => new Date(instant).toISOString().slice(0, 19);

test('any text is preserved by folding and escaping', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'\\;,:"\n nN'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 200, size: 'max' }), (text) => {
      const event = { ...createEvent({}), summary: text };
      const bytes = new TextEncoder().encode(formatEvent(event));

      const component = parseCalendar(new TextDecoder().decode(bytes)).getFirstSubcomponent(
        'vevent',
      );

      expect(component.getFirstPropertyValue('summary')).toBe(text);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('a start near any transition reads back as the same instant', () => {
  fc.assert(
    fc.property(
      zoneArbitrary,
      fc.nat(),
      fc.integer({ min: -8, max: 8 }),
      (timeZone, index, quarterHours) => {
        const transitions = createEvent({ timeZone }).timeZone.transitions.filter(
          ({ instant }) => instant < Date.UTC(2040, 0),
        );
        const nearest = transitions[index % transitions.length]?.instant ?? 0;
        const start = Math.max(nearest, Date.UTC(1950, 0)) + quarterHours * 900_000;

        const component = roundTripEvent(createEvent({ timeZone, start }));

        expect(formatTime(component.getFirstPropertyValue('dtstart'))).toBe(formatInstant(start));
      },
    ),
    { seed: SEED, numRuns: 200 },
  );
});

const seriesArbitrary = fc
  .record({
    timeZone: zoneArbitrary,
    day: fc.integer({ min: 11_000, max: 21_000 }),
    // ical.js reads a skipped or repeated hour differently from RFC 5545.
    time: fc.constantFrom('00:00', '09:00', '12:30', '23:45'),
    isAllDay: fc.boolean(),
    type: fc.constantFrom(
      'Daily',
      'Weekly',
      'AbsoluteMonthly',
      'RelativeMonthly',
      'AbsoluteYearly',
      'RelativeYearly',
    ),
    interval: fc.integer({ min: 1, max: 3 }),
    otherWeekdays: fc.subarray(WEEKDAYS),
    count: fc.integer({ min: 1, max: 20 }),
    endsByDate: fc.boolean(),
    deletedIndexes: fc.uniqueArray(fc.integer({ min: 1, max: 19 }), { maxLength: 3 }),
  })
  // ical.js ignores BYSETPOS beside BYMONTHDAY, which the 29th and 30th of each month need.
  .filter(({ type, day }) => type !== 'AbsoluteMonthly' || !/(29|30)$/.test(formatLocalDate(day)));

function createRandomSeries({ timeZone, day, time, isAllDay, type, interval, ...series }) {
  const start = convertLocalTime(`${formatLocalDate(day)}T${isAllDay ? '00:00' : time}`, timeZone);
  const days =
    type === 'Weekly'
      ? [WEEKDAYS[new Date(day * DAY_MS).getUTCDay()], ...series.otherWeekdays]
      : undefined;
  const description = {
    timeZone,
    start,
    isAllDay,
    recurrence: { type, interval, days, count: series.count },
  };
  const starts = Array.from(
    listOccurrences(createEvent(description), ALL_TIME),
    (occurrence) => occurrence.start,
  );
  return createEvent({
    ...description,
    recurrence: {
      ...description.recurrence,
      endDate: series.endsByDate ? starts.at(-1) : undefined,
    },
    deletedOccurrences: series.deletedIndexes.flatMap((index) => starts[index] ?? []),
  });
}

test('any series has the occurrences that ical.js expands from its ICS', () => {
  fc.assert(
    fc.property(seriesArbitrary, (series) => {
      const event = createRandomSeries(series);

      const starts = Array.from(
        listOccurrences(event, ALL_TIME),
        ({ start, allDayDates }) => allDayDates?.start ?? formatInstant(start),
      );

      expect(starts).toEqual(expandStarts(roundTripEvent(event)));
    }),
    { seed: SEED, numRuns: 300 },
  );
});
