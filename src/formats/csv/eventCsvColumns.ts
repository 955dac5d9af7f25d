import { describeRecurrence } from '../../calendar/describeRecurrence';
import { formatLocalDate, parseLocalDate } from '../../calendar/localDays';
import { formatRecurrenceRule } from '../../calendar/recurrenceRule';
import { createSeries, matchExceptions } from '../../calendar/series';
import { formatOffset, formatZonedTime } from '../../calendar/wallTime';
import type { Attendee, EventRecord, Occurrence } from '../../types/eventRecords';
import { formatMailbox } from '../../utils/mailbox';
import { AVAILABILITY_LABELS } from '../description/eventText';
import type { CsvColumn } from './csvWriter';

interface EventRow extends Occurrence {
  folderPath: string;
}

function formatStart({ event, start, allDayDates }: EventRow): string {
  return allDayDates?.start ?? formatZonedTime(start, event.timeZone);
}

/** A reader expects the last day of an all-day event, not the day after it. */
function formatEnd({ event, end, allDayDates }: EventRow): string {
  return allDayDates
    ? formatLocalDate(parseLocalDate(allDayDates.end) - 1)
    : formatZonedTime(end, event.timeZone);
}

/** The offset distinguishes the two readings of a repeated hour. */
function formatStartOffset({ event, start, allDayDates }: EventRow): string | null {
  return allDayDates ? null : `UTC${formatOffset(event.timeZone.getOffsetMinutes(start))}`;
}

function formatAttendees(event: EventRecord, role: Attendee['role']): string {
  return event.attendees
    .filter((attendee) => attendee.role === role)
    .map(formatMailbox)
    .join('; ');
}

function formatDeletedDates(event: EventRecord): string | null {
  if (!event.recurrence) {
    return null;
  }
  const series = createSeries(event, event.recurrence);
  const { deletedDays } = matchExceptions(series, event.deletedOccurrences, event.series.overrides);
  return [...deletedDays].map(formatLocalDate).sort().join('; ');
}

/** Returns the date on which the series had scheduled a modified occurrence. */
function formatOriginalDate({ series: { master }, recurrenceId }: EventRecord): string | null {
  if (!master?.recurrence || recurrenceId === null) {
    return null;
  }
  const day = createSeries(master, master.recurrence).findOccurrenceDay(recurrenceId);
  return day === null ? null : formatLocalDate(day);
}

/** The leading columns, up to the last that differs between the occurrences of a series. */
export const OCCURRENCE_COLUMNS: CsvColumn<EventRow>[] = [
  { header: 'Subject', getValue: ({ event }) => event.summary },
  { header: 'Start', getValue: formatStart },
  { header: 'End', getValue: formatEnd },
  { header: 'All day', getValue: ({ allDayDates }) => (allDayDates ? 'Yes' : 'No') },
  { header: 'Time zone', getValue: (row) => (row.allDayDates ? null : row.event.timeZone.id) },
  { header: 'Offset', getValue: formatStartOffset },
];

const RULE_COLUMNS: CsvColumn<EventRow>[] = [
  { header: 'Recurrence rule', getValue: ({ event }) => formatRecurrenceRule(event) },
  { header: 'Deleted dates', getValue: ({ event }) => formatDeletedDates(event) },
];

/** The rule is left out of an expanded file, where it would apply to each row again. */
export function listDetailColumns(isExpanded: boolean): CsvColumn<EventRow>[] {
  return [
    { header: 'Location', getValue: ({ event }) => event.location },
    { header: 'Calendar', getValue: ({ folderPath }) => folderPath },
    {
      header: 'Organizer',
      getValue: ({ event }) => event.organizer && formatMailbox(event.organizer),
    },
    { header: 'Required attendees', getValue: ({ event }) => formatAttendees(event, 'required') },
    { header: 'Optional attendees', getValue: ({ event }) => formatAttendees(event, 'optional') },
    { header: 'Resources', getValue: ({ event }) => formatAttendees(event, 'resource') },
    {
      header: 'Repeats',
      getValue: ({ event }) => describeRecurrence(event.series.master ?? event),
    },
    ...(isExpanded ? [] : RULE_COLUMNS),
    { header: 'Original date', getValue: ({ event }) => formatOriginalDate(event) },
    { header: 'Show as', getValue: ({ event }) => AVAILABILITY_LABELS[event.availability] },
    { header: 'Private', getValue: ({ event }) => (event.isPrivate ? 'Yes' : 'No') },
    {
      header: 'Reminder (minutes)',
      getValue: ({ event }) => event.reminderSeconds && event.reminderSeconds / 60,
    },
    { header: 'Categories', getValue: ({ event }) => event.categories.join('; ') },
    {
      header: 'Attachments',
      getValue: ({ event }) => event.attachments.map(({ fileName }) => fileName).join('; '),
    },
    { header: 'Event ID', getValue: ({ event }) => event.series.uid },
    { header: 'Description', getValue: ({ event }) => event.descriptionText },
  ];
}
