import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { createEvent } from '../../tests/support/calendarRecords';
import { resolveTimeZone } from './resolveTimeZone';
import { getTimeZone } from './timeZones';
import { findZoneName } from './zoneNames';

const UNNAMED = { ianaName: '', tzid: 'Zone personnalisée', label: 'Zone personnalisée' };

const resolveZone = (timeZone) => createEvent({ timeZone }).timeZone;

test('a legacy alias becomes the name of its city', () => {
  expect(resolveZone('US/Mountain').id).toBe('America/Denver');
});

test('the zone elements of older archives are read', () => {
  expect(createEvent({ timeZone: 'Europe/Amsterdam', hasLegacyTimeZone: true }).timeZone.id).toBe(
    'Europe/Amsterdam',
  );
});

test.each([
  ['Asia/Tokyo', 'Asia/Tokyo'],
  ['Pacific Standard Time', 'America/Los_Angeles'],
  ['Mountain Time (US & Canada)', 'America/Denver'],
  ['(UTC+01:00) Amsterdam, Berlin, Bern, Rome, Stockholm, Vienna', 'Europe/Amsterdam'],
  ['Osaka, Sapporo, Tokyo', 'Asia/Tokyo'],
])('without the IANA property, the TZID %s is %s', (tzid, expectedId) => {
  expect(resolveZone({ name: expectedId, ...UNNAMED, tzid }).id).toBe(expectedId);
});

test('every Windows key has a zone', () => {
  expect(WINDOWS_TO_IANA_MAP.filter(({ windowsName }) => !findZoneName(windowsName))).toEqual([]);
});

test('the label names the zone when there is no definition', () => {
  expect(resolveTimeZone('', '(UTC-05:00) Eastern Time (US & Canada)').id).toBe('America/New_York');
});

test.each(['Europe/Paris', 'Australia/Sydney'])(
  'the embedded rules of %s apply when no name is known',
  (name) => {
    const listTransitions = ({ transitions }) =>
      transitions.filter(({ instant }) => new Date(instant).getUTCFullYear() === 2024);

    const zone = resolveZone({ name, ...UNNAMED });

    expect(zone.id).toMatch(/^Custom\//);
    expect(listTransitions(zone)).toEqual(listTransitions(getTimeZone(name)));
  },
);

test.each([
  ['Asia/Tokyo', 'Etc/GMT-9', 540],
  ['Asia/Kolkata', 'UTC+0530', 330],
])('an embedded zone like %s, without daylight time, is a fixed offset', (name, id, offset) => {
  const zone = resolveZone({ name, ...UNNAMED });

  expect([zone.id, zone.getOffsetMinutes(0)]).toEqual([id, offset]);
});

test('a named zone has the rules of earlier years', () => {
  expect(getTimeZone('America/New_York').getOffsetMinutes(Date.UTC(2005, 2, 21))).toBe(-300);
});

test.each(['', 'BEGIN:STANDARD', 'TZID:constructor'])('the text %j gives no zone', (text) => {
  expect(resolveTimeZone(text, text)).toBeNull();
});
