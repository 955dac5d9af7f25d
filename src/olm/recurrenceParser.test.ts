import { buildEventXml } from '../../dev/fixtures/eventXml';
import { createEvent, listStarts } from '../../tests/support/calendarRecords';
import { parseEvent } from './eventParser';
import { parseXml } from './xml/parseXml';

const SUNDAY_IN_WARSAW = { timeZone: 'Europe/Warsaw', start: '2026-10-18T07:00:00' };

const createSeries = (recurrence) => createEvent({ ...SUNDAY_IN_WARSAW, recurrence });
const parseEventXml = (xml) => parseEvent(parseXml(xml), () => ({ type: 'missing' }));

test('an unbounded series ignores its placeholder count and end date', () => {
  expect(createSeries({}).recurrence.end).toEqual({ type: 'never' });
});

test('an end date at local midnight includes that day', () => {
  const event = createSeries({ endDate: '2026-11-07T23:00:00', count: 4 });

  expect(listStarts(event).at(-1)).toBe('2026-11-08 09:00');
});

test('an end date that is an hour early includes the day that the count confirms', () => {
  const event = createSeries({ endDate: '2026-11-07T22:00:00', count: 4 });

  expect(listStarts(event).at(-1)).toBe('2026-11-08 09:00');
});

test('an end date overrules a count that disagrees, with a warning', () => {
  const event = createSeries({ endDate: '2026-11-07T23:00:00', count: 7 });

  expect(event.warnings).toEqual([{ code: 'recurrenceAdjusted', detail: 'ends on 2026-11-08' }]);
});

test('an end date before the start gives way to the count', () => {
  const event = createSeries({ endDate: '2020-01-01T00:00:00', count: 3 });

  expect(event.recurrence.end).toEqual({ type: 'count', count: 3 });
});

test('a count in scientific notation with a decimal comma is read', () => {
  const xml = buildEventXml({ recurrence: { count: 27 } }, { decimalSeparator: ',' });

  expect(parseEventXml(xml).recurrence.end).toEqual({ type: 'count', count: 27 });
});

test('a yearly interval of 12 is one year', () => {
  expect(createSeries({ type: 'AbsoluteYearly', interval: 12 }).recurrence.interval).toBe(1);
});

test('a week number that contradicts the start is derived from the start', () => {
  expect(createSeries({ type: 'RelativeMonthly', week: 2 }).recurrence.pattern.ordinal).toBe(3);
});

test('an unknown pattern leaves the first occurrence and a warning', () => {
  expect(createSeries({ type: 'Lunar' })).toMatchObject({
    recurrence: null,
    warnings: [{ code: 'unknownRecurrence' }],
  });
});

test('a series without a zone takes its offset from the midnight of its first day', () => {
  const xml = buildEventXml({
    timeZone: 'Asia/Tokyo',
    start: '2024-03-03T23:00:00',
    recurrence: { count: 2 },
  });

  const event = parseEventXml(xml.replaceAll('TimeZone', 'Unknown'));

  expect(listStarts(event)).toEqual(['2024-03-04 08:00', '2024-03-11 08:00']);
  expect(event.warnings).toEqual([{ code: 'unknownTimeZone', detail: '' }]);
});
