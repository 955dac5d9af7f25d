import { buildFixedZoneId } from '../calendar/customZones';
import { resolveTimeZone } from '../calendar/resolveTimeZone';
import { getFirstDay } from '../calendar/series';
import { getTimeZone, UTC } from '../calendar/timeZones';
import { formatZonedTime, inferMidnightOffset, recoverAllDayDates } from '../calendar/wallTime';
import { AppError } from '../types/errors';
import type { Schedule, TimeZone } from '../types/eventRecords';
import type { ItemWarning } from '../types/recordParts';
import type { Timestamp } from '../types/time';
import { parseRecurrence, readRecurrenceStart } from './recurrenceParser';
import { parseBoolean, parseTimestamp } from './values';
import type { XmlElement } from './xml/xmlElement';

/** A Mac set to the Buddhist or Japanese calendar writes years outside this interval. */
const MIN_PLAUSIBLE_START = Date.UTC(1900, 0);
const MAX_PLAUSIBLE_START = Date.UTC(2200, 0);

/** Archives from before 2018 use the names without `Start`. */
function readStartZoneText(event: XmlElement, verb: string, suffix: string): string {
  return (
    event.getChildText(`OPFCalendarEvent${verb}StartTimeZone${suffix}`) ||
    event.getChildText(`OPFCalendarEvent${verb}TimeZone${suffix}`)
  );
}

/** Returns the zone, without daylight time, in which `instant` is midnight. */
export function inferTimeZone(instant: Timestamp | null): TimeZone {
  return instant === null ? UTC : getTimeZone(buildFixedZoneId(inferMidnightOffset(instant)));
}

/** Reads the times, zone and recurrence, and adds each guess or loss to `warnings`. */
export function readSchedule(event: XmlElement, warnings: ItemWarning[]): Schedule {
  const storedEnd = parseTimestamp(event.getChildText('OPFCalendarEventCopyEndTime'));
  const start = parseTimestamp(event.getChildText('OPFCalendarEventCopyStartTime')) ?? storedEnd;
  if (start === null) {
    throw new AppError('malformedRecord', 'The appointment has neither a start nor an end time');
  }
  if (start < MIN_PLAUSIBLE_START || start >= MAX_PLAUSIBLE_START) {
    warnings.push({ code: 'implausibleDate', detail: formatZonedTime(start, UTC) });
  }
  const end = Math.max(storedEnd ?? start, start);
  const isAllDay = parseBoolean(event.getChildText('OPFCalendarEventGetIsAllDayEvent'));
  const recurrenceElement = event.findChild('OPFCalendarEventCopyRecurrence');
  const isSeries = recurrenceElement !== null && recurrenceElement.children.length > 0;

  const zoneLabel = readStartZoneText(event, 'Copy', '');
  let timeZone = resolveTimeZone(readStartZoneText(event, 'Get', 'ICSData'), zoneLabel);
  // A single event is an instant, which is the same in every zone.
  if (!timeZone && isSeries && !isAllDay) {
    warnings.push({ code: 'unknownTimeZone', detail: zoneLabel });
  }
  timeZone ??= inferTimeZone(isSeries ? readRecurrenceStart(recurrenceElement) : null);

  const allDayDates = isAllDay ? recoverAllDayDates(start, end, timeZone) : null;
  const recurrence = isSeries
    ? parseRecurrence(
        recurrenceElement,
        { firstDay: getFirstDay({ start, allDayDates, timeZone }), timeZone },
        warnings,
      )
    : null;
  const deletedOccurrences = event
    .getListItems('OPFCalendarEventCopyNegativeExceptions')
    .flatMap((date) => parseTimestamp(date.getText()) ?? []);
  return { start, end, allDayDates, timeZone, recurrence, deletedOccurrences };
}
