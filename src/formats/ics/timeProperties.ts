import { formatBasicTime, formatBasicUtcTime } from '../../calendar/basicFormat';
import { UTC } from '../../calendar/timeZones';
import { getWallTime, hasRepeatedWallTime } from '../../calendar/wallTime';
import type { OccurrenceTimes, Schedule, TimeZone } from '../../types/eventRecords';
import type { Timestamp } from '../../types/time';
import { buildDateProperty } from './commonProperties';
import { ZONE_RULES_START } from './timeZoneComponent';

function buildTimeProperty(name: string, instant: Timestamp, timeZone: TimeZone): string {
  return timeZone === UTC
    ? `${name}:${formatBasicUtcTime(instant)}`
    : `${name};TZID=${timeZone.id}:${formatBasicTime(getWallTime(instant, timeZone))}`;
}

/** Uses UTC where the wall time and the written rules would not give `instant` back. */
function buildInstantProperty(name: string, instant: Timestamp, timeZone: TimeZone): string {
  const needsUtc = instant < ZONE_RULES_START || hasRepeatedWallTime(instant, timeZone);
  return buildTimeProperty(name, instant, needsUtc ? UTC : timeZone);
}

/**
 * Builds the DTSTART of a series, an EXDATE or a RECURRENCE-ID. Importers match them only when they
 * have the same value type and zone, and a series in UTC would shift at each daylight change.
 */
export function buildOccurrenceProperty(
  name: string,
  times: OccurrenceTimes,
  timeZone: TimeZone,
): string {
  return times.allDayDates
    ? buildDateProperty(name, times.allDayDates.start)
    : buildTimeProperty(name, times.start, timeZone);
}

export function buildStartAndEnd(schedule: Schedule, isSeries: boolean): string[] {
  const { start, end, allDayDates, timeZone } = schedule;
  if (allDayDates) {
    return [
      buildDateProperty('DTSTART', allDayDates.start),
      buildDateProperty('DTEND', allDayDates.end),
    ];
  }
  const buildProperty = isSeries ? buildTimeProperty : buildInstantProperty;
  // DTEND must be later than DTSTART.
  const hasPlainEnd = end > start && !(isSeries && hasRepeatedWallTime(end, timeZone));
  return [
    buildProperty('DTSTART', start, timeZone),
    hasPlainEnd
      ? buildProperty('DTEND', end, timeZone)
      : `DURATION:PT${Math.round((end - start) / 1000)}S`,
  ];
}
