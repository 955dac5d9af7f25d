import { isPatternDay } from '../../calendar/daySequence';
import { formatRecurrenceRule } from '../../calendar/recurrenceRule';
import { createSeries, getFirstDay, matchExceptions } from '../../calendar/series';
import type { EventRecord, Recurrence, Schedule } from '../../types/eventRecords';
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

/** Returns the schedule from its second occurrence on, or null when it has only one. */
function dropFirstOccurrence(schedule: Schedule, recurrence: Recurrence): Schedule | null {
  const { days, getTimes } = createSeries(schedule, recurrence);
  if (days.countBefore(Infinity) < 2) {
    return null;
  }
  const end =
    recurrence.end.type === 'count'
      ? { ...recurrence.end, count: recurrence.end.count - 1 }
      : recurrence.end;
  return { ...schedule, ...getTimes(days.getDay(1)), recurrence: { ...recurrence, end } };
}

function buildRecurringEvent(
  master: EventRecord,
  recurrence: Recurrence,
  options: EventOptions,
): string[] {
  const { uid, overrides } = master.series;
  const series = createSeries(master, recurrence);
  const { deletedDays, overridesByDay, unmatchedOverrides } = matchExceptions(
    series,
    master.deletedOccurrences,
    overrides,
  );
  const buildDayProperty = (name: string, day: number): string =>
    buildOccurrenceProperty(name, series.getTimes(day), master.timeZone);

  // RFC 5545 leaves a DTSTART that its rule does not produce undefined, and some importers drop it.
  const firstDay = getFirstDay(master);
  let ruleSchedule: Schedule | null = master;
  let firstEventLines: string[] = [];
  if (!isPatternDay(recurrence, firstDay)) {
    const firstEvent = overridesByDay.get(firstDay) ?? master;
    if (!deletedDays.has(firstDay)) {
      firstEventLines = buildSingleEvent(firstEvent, `${uid}-first`, options);
    }
    overridesByDay.delete(firstDay);
    deletedDays.delete(firstDay);
    ruleSchedule = dropFirstOccurrence(master, recurrence);
  }

  const scheduleProperties = ruleSchedule && [
    ...buildStartAndEnd(ruleSchedule, true),
    `RRULE:${formatRecurrenceRule(ruleSchedule)}`,
    ...[...deletedDays].map((day) => buildDayProperty('EXDATE', day)),
  ];
  return [
    ...firstEventLines,
    ...(scheduleProperties ? buildEventComponent(master, uid, scheduleProperties, options) : []),
    ...[...overridesByDay].flatMap(([day, override]) => {
      const properties = [
        buildDayProperty('RECURRENCE-ID', day),
        ...buildStartAndEnd(override, false),
      ];
      return buildEventComponent(override, uid, properties, options);
    }),
    ...buildUnmatchedEvents(unmatchedOverrides, uid, options),
  ];
}

/** Returns the VEVENT of `master`, followed by those of its modified occurrences. */
export function buildSeriesComponents(master: EventRecord, options: EventOptions): string[] {
  const { uid, overrides } = master.series;
  return master.recurrence
    ? buildRecurringEvent(master, master.recurrence, options)
    : [...buildSingleEvent(master, uid, options), ...buildUnmatchedEvents(overrides, uid, options)];
}
