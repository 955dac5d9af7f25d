import { buildContactXml } from '../../dev/fixtures/contactXml';
import { buildEventXml } from '../../dev/fixtures/eventXml';
import { listOccurrences } from '../../src/calendar/occurrences';
import { formatZonedTime } from '../../src/calendar/wallTime';
import { parseContact } from '../../src/olm/contactParser';
import { parseEvent } from '../../src/olm/eventParser';
import { parseXml } from '../../src/olm/xml/parseXml';

export const ALL_TIME = { start: null, end: null };

/** Parses the XML of an event description, and links the `overrides` to it. */
export function createEvent(description, overrides = []) {
  const event = parseEvent(parseXml(buildEventXml(description)), () => ({ type: 'missing' }));
  event.series.overrides = overrides.map((override) => createEvent(override));
  return event;
}

export function createContact(description) {
  return parseContact(parseXml(buildContactXml(description)));
}

/** Returns each start as a date, or as `YYYY-MM-DD HH:mm` in the event's zone. */
export function listStarts(event, range = ALL_TIME) {
  return Array.from(
    listOccurrences(event, range),
    ({ start, allDayDates }) =>
      allDayDates?.start ?? formatZonedTime(start, event.timeZone).slice(0, 16),
  );
}
