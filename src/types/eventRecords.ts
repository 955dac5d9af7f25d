import type { Body, ItemWarning, Mailbox, RecordAttachment } from './recordParts';
import type { LocalDate, Timestamp } from './time';

/** A change of offset. Offsets are minutes east of UTC. */
export interface ZoneTransition {
  instant: Timestamp;
  offsetBefore: number;
  offsetAfter: number;
}

export interface TimeZone {
  /** An IANA name, `UTC`, or a generated ID for rules embedded in the archive. */
  id: string;
  /** Returns the minutes east of UTC at `instant`. */
  getOffsetMinutes(instant: Timestamp): number;
  /** In ascending order. */
  transitions: readonly ZoneTransition[];
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** 1 to 4 count from the start of the month; -1 is the last. */
export type WeekOrdinal = 1 | 2 | 3 | 4 | -1;

export type RecurrencePattern =
  | { type: 'daily' }
  | { type: 'weekly'; weekdays: Weekday[] }
  | { type: 'absoluteMonthly'; dayOfMonth: number }
  | { type: 'relativeMonthly'; weekdays: Weekday[]; ordinal: WeekOrdinal }
  | { type: 'absoluteYearly'; month: number; dayOfMonth: number }
  | { type: 'relativeYearly'; month: number; weekdays: Weekday[]; ordinal: WeekOrdinal };

export type RecurrenceEnd =
  { type: 'never' } | { type: 'date'; lastDate: LocalDate } | { type: 'count'; count: number };

export interface Frequency {
  /** Its `weekdays` are distinct, ascending and not empty. */
  pattern: RecurrencePattern;
  interval: number;
}

export interface Recurrence extends Frequency {
  end: RecurrenceEnd;
}

export interface Attendee extends Mailbox {
  role: 'required' | 'optional' | 'resource';
}

/** How an event relates to the other records of its calendar. */
export interface SeriesLink {
  /** Unique per series within the calendar, and the same on every import. */
  uid: string;
  /** The series that this event modifies one occurrence of. */
  master: EventRecord | null;
  /** The modified occurrences of this series. */
  overrides: EventRecord[];
}

/** When an event takes place. */
export interface Schedule {
  start: Timestamp;
  end: Timestamp;
  /** Set for an all-day event. `end` is exclusive. */
  allDayDates: { start: LocalDate; end: LocalDate } | null;
  timeZone: TimeZone;
  recurrence: Recurrence | null;
  /** The deleted occurrences as stored: each is an original start or a local midnight. */
  deletedOccurrences: Timestamp[];
}

export type OccurrenceTimes = Pick<Schedule, 'start' | 'end' | 'allDayDates'>;

export interface Occurrence extends OccurrenceTimes {
  /** The series, or the record that modifies this occurrence. */
  event: EventRecord;
}

export interface EventRecord extends Schedule {
  kind: 'event';
  /** Outlook's UUID, which can be empty or shared with an unrelated event. */
  sourceUid: string;
  summary: string;
  location: string;
  description: Body;
  /** The description as plain text. */
  descriptionText: string;
  /** The original start, as stored, when this record is a modified occurrence. */
  recurrenceId: Timestamp | null;
  /** Filled by `readItem`; the parser alone gives `sourceUid` and no relatives. */
  series: SeriesLink;
  organizer: Mailbox | null;
  attendees: Attendee[];
  reminderSeconds: number | null;
  availability: 'busy' | 'free' | 'tentative' | 'outOfOffice';
  isPrivate: boolean;
  modifiedAt: Timestamp | null;
  categories: string[];
  attachments: RecordAttachment[];
  warnings: ItemWarning[];
}

export interface TaskRecord {
  kind: 'task';
  title: string;
  noteText: string;
  startDate: LocalDate | null;
  dueDate: LocalDate | null;
  completedAt: Timestamp | null;
  reminderAt: Timestamp | null;
  modifiedAt: Timestamp | null;
  priority: 'high' | 'normal' | 'low';
  recurrence: Recurrence | null;
  categories: string[];
  warnings: ItemWarning[];
}
