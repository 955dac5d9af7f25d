import { formatRecurrenceRule } from '../../calendar/recurrenceRule';
import { createSeries, matchExceptions } from '../../calendar/series';
import type { EventRecord } from '../../types/eventRecords';
import { buildEventComponent, type EventOptions } from './eventComponent';
import { buildOccurrenceProperty, buildStartAndEnd } from './timeProperties';

function buildSingleEvent(event: EventRecord, uid: string, options: EventOptions): string[] {
  return buildEventComponent(event, uid, buildStartAndEnd(event, false), options);
}

/** An importer drops a RECURRENCE-ID that matches no occurrence, so each gets a UID of its own. */
function buildUnmatchedEvents(
  overrides: EventRecord[],
  uid: string,
  options: EventOptions,
): string[] {
  return overrides.flatMap((override, index) =>
    buildSingleEvent(override, `${uid}-modified-${index + 1}`, options),
  );
}

/** Returns the VEVENT of `master`, followed by those of its modified occurrences. */
export function buildSeriesComponents(master: EventRecord, options: EventOptions): string[] {
  const { uid, overrides } = master.series;
  if (!master.recurrence) {
    return [
      ...buildSingleEvent(master, uid, options),
      ...buildUnmatchedEvents(overrides, uid, options),
    ];
  }
  const series = createSeries(master, master.recurrence);
  const exceptions = matchExceptions(series, master.deletedOccurrences, overrides);
  const buildDayProperty = (name: string, day: number): string =>
    buildOccurrenceProperty(name, series.getTimes(day), master.timeZone);
  const scheduleProperties = [
    ...buildStartAndEnd(master, true),
    `RRULE:${formatRecurrenceRule(master)}`,
    ...[...exceptions.deletedDays].map((day) => buildDayProperty('EXDATE', day)),
  ];
  return [
    ...buildEventComponent(master, uid, scheduleProperties, options),
    ...[...exceptions.overridesByDay].flatMap(([day, override]) => {
      const properties = [
        buildDayProperty('RECURRENCE-ID', day),
        ...buildStartAndEnd(override, false),
      ];
      return buildEventComponent(override, uid, properties, options);
    }),
    ...buildUnmatchedEvents(exceptions.unmatchedOverrides, uid, options),
  ];
}
