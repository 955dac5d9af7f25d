import ICAL from 'ical.js';
import { parseCalendar } from '../../../tests/support/icalendar';
import { HOUR_MS } from '../../calendar/localDays';
import { getTimeZone } from '../../calendar/timeZones';
import { getWallTime } from '../../calendar/wallTime';
import { formatTimeZoneComponent } from './timeZoneComponent';

test.each([
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Jerusalem',
  'Africa/Cairo',
  'Africa/Casablanca',
  'America/Sao_Paulo',
  'Europe/Moscow',
  'Custom/UTC+0100.10.-1.0.180_UTC+0200.3.-1.0.120',
])('ical.js finds the offsets of %s on both sides of every transition', (id) => {
  const zone = getTimeZone(id);
  const parsedZone = new ICAL.Timezone(parseCalendar(formatTimeZoneComponent(zone)));
  // Latest first, because ical.js expands the rules again for each later year.
  const instants = zone.transitions
    .filter(({ instant }) => instant > 0 && instant < Date.UTC(2060, 0))
    .flatMap(({ instant }) => [instant - 3 * HOUR_MS, instant + 3 * HOUR_MS])
    .reverse();

  const offsets = instants.map(
    (instant) =>
      parsedZone.utcOffset(ICAL.Time.fromJSDate(new Date(getWallTime(instant, zone)), true)) / 60,
  );

  expect(offsets).toEqual(instants.map(zone.getOffsetMinutes));
});

test('the current rules have no end', () => {
  expect(formatTimeZoneComponent(getTimeZone('America/New_York'))).toContain(
    'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=2SU\r\n',
  );
});

test('the whole history of a common zone takes less than 1,500 characters', () => {
  expect(formatTimeZoneComponent(getTimeZone('Europe/London')).length).toBeLessThan(1500);
});
