import { fromByteArray } from 'base64-js';
import { createEvent } from '../../tests/support/calendarRecords';

test.each([
  ['Europe/Amsterdam', '2012-12-24T23:00:00'],
  ['America/Denver', '2012-12-25T07:00:00'],
  ['Pacific/Kiritimati', '2012-12-24T10:00:00'],
  [null, '2012-12-24T15:00:00'],
])('an all-day event in the zone %s keeps its local date', (timeZone, start) => {
  expect(createEvent({ isAllDay: true, timeZone, start }).allDayDates).toEqual({
    start: '2012-12-25',
    end: '2012-12-26',
  });
});

test('an all-day event of 23 hours is one day', () => {
  const event = createEvent({
    isAllDay: true,
    timeZone: 'Europe/Amsterdam',
    start: '2016-03-26T23:00:00',
    end: '2016-03-27T22:00:00',
  });

  expect(event.allDayDates).toEqual({ start: '2016-03-27', end: '2016-03-28' });
});

test('an end before the start becomes the start', () => {
  const event = createEvent({ start: '2024-03-04T09:00:00', end: '2024-03-04T08:00:00' });

  expect(event.end).toBe(event.start);
});

test('an event without times is malformed', () => {
  expect(() => createEvent({ start: null, end: null })).toThrow(
    expect.objectContaining({ code: 'malformedRecord' }),
  );
});

test('a year from another calendar is kept and reported', () => {
  expect(createEvent({ start: '2567-03-04T09:00:00' }).warnings).toEqual([
    { code: 'implausibleDate', detail: '2567-03-04 09:00:00' },
  ]);
});

test('the busy status follows the order of Outlook for Mac', () => {
  const statuses = [0, 1, 2, 3].map((busyStatus) => createEvent({ busyStatus }).availability);

  expect(statuses).toEqual(['busy', 'free', 'tentative', 'outOfOffice']);
});

test('a reminder delta without the reminder flag is ignored', () => {
  expect(
    createEvent({ elements: { OPFCalendarEventCopyReminderDelta: '900' } }).reminderSeconds,
  ).toBeNull();
});

test('an empty HTML document is no description', () => {
  expect(createEvent({ html: '<html><body> </body></html>' }).description).toEqual({
    format: 'text',
    content: '',
  });
});

test('the description text comes from the HTML when there is no plain copy', () => {
  expect(createEvent({ html: '<p>Bring <b>cake</b></p>' }).descriptionText).toBe('Bring cake');
});

test('an attendee of unknown type is required', () => {
  const attendees = [0, 1, 2, 7].map((type) => ({ address: `person${type}@example.com`, type }));

  expect(createEvent({ attendees }).attendees.map(({ role }) => role)).toEqual([
    'required',
    'optional',
    'resource',
    'required',
  ]);
});

describe('the organizer', () => {
  const createWithInfo = (info) =>
    createEvent({ organizer: 'a@b', elements: { OPFCalendarEventExchangeOrganizerInfo: info } });
  const info = Uint8Array.of(
    ...new Uint8Array(28),
    3,
    0,
    0,
    0,
    97,
    64,
    98,
    4,
    0,
    0,
    0,
    0x71,
    0x5c,
    0x30,
    0x75,
  );

  test('takes its name from the Exchange data', () => {
    expect(createWithInfo(fromByteArray(info)).organizer).toEqual({ name: '山田', address: 'a@b' });
  });

  test.each([fromByteArray(info.subarray(0, 41)), 'not base64'])(
    'keeps its address with the unreadable Exchange data %s',
    (text) => {
      expect(createWithInfo(text).organizer).toEqual({ name: '', address: 'a@b' });
    },
  );
});
