import { convertLocalTime } from '../../dev/fixtures/timeZoneXml';
import { exportCalendar, formatTime, listLines } from '../support/icalendar';

test('acceptance check 6: ICS conversion', async () => {
  const start = convertLocalTime('2024-03-04T09:00', 'Asia/Tokyo');

  const { text, calendar, events } = await exportCalendar([{ start, timeZone: 'Asia/Tokyo' }]);

  expect(listLines(text)).toContain('DTSTART;TZID=Asia/Tokyo:20240304T090000');
  expect(calendar.getFirstSubcomponent('vtimezone').getFirstPropertyValue('tzid')).toBe(
    'Asia/Tokyo',
  );
  expect(formatTime(events[0].getFirstPropertyValue('dtstart'))).toBe('2024-03-04T00:00:00');
});
