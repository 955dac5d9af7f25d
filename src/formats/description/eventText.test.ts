import { getTimeZone } from '../../calendar/timeZones';
import { describeOriginalZone, describeReminder } from './eventText';
import { DEVICE_TIME_ZONE, formatEventTimes } from './timeText';

const TOKYO = getTimeZone('Asia/Tokyo');

function createTimes(start, end, allDayDates = null) {
  return { start: Date.parse(start), end: Date.parse(end), allDayDates };
}

function setDeviceOffset(offsetMinutes) {
  jest.spyOn(DEVICE_TIME_ZONE, 'getOffsetMinutes').mockReturnValue(offsetMinutes);
}

afterEach(() => jest.restoreAllMocks());

test('an event that ends on another day names both days', () => {
  const times = createTimes('2024-04-01T14:00Z', '2024-04-01T16:00Z');

  expect(formatEventTimes(times, TOKYO)).toMatch(/^Mon .* – Tue /);
});

test('an all-day event shows its inclusive dates in any zone', () => {
  const dates = { start: '2024-04-01', end: '2024-04-03' };
  const times = createTimes('2024-03-31T15:00Z', '2024-04-02T15:00Z', dates);

  expect(formatEventTimes(times, getTimeZone('America/Denver'))).toMatch(/^Mon [^:]* – Tue [^:]*$/);
});

test('the original zone is noted with its own clock time', () => {
  setDeviceOffset(120);

  expect(
    describeOriginalZone(createTimes('2024-04-01T00:00Z', '2024-04-01T01:00Z'), TOKYO),
  ).toMatch(/^0?9:00.*10:00.* in Tokyo, its original time zone$/);
});

test('the note names the day when it differs from the device’s', () => {
  setDeviceOffset(-420);

  expect(
    describeOriginalZone(createTimes('2024-04-01T00:00Z', '2024-04-01T01:00Z'), TOKYO),
  ).toMatch(/^Mon /);
});

test.each([
  [0, 'At the start'],
  [600, '10 minutes before'],
  [64_800, '18 hours before'],
  [604_800, '1 week before'],
  [-32_400, '9 hours after'],
])('a reminder of %i seconds reads %j', (reminderSeconds, expectedText) => {
  expect(describeReminder(reminderSeconds)).toBe(expectedText);
});
