import { describeRecurrence } from '../../calendar/describeRecurrence';
import { parseLocalDate } from '../../calendar/localDays';
import type { ContactRecord, GroupRecord } from '../../types/contactRecords';
import type { Attendee, EventRecord, TaskRecord } from '../../types/eventRecords';
import type { MailRecord, NoteRecord } from '../../types/mailRecords';
import type { Body, Mailbox, RecordAttachment } from '../../types/recordParts';
import type { ItemRecord } from '../../types/records';
import type { Region } from '../../types/region';
import type { LocalDate, Timestamp } from '../../types/time';
import { formatMailbox } from '../../utils/mailbox';
import { describePosition, listContactFields, type ContactFieldType } from './contactFields';
import {
  AVAILABILITY_LABELS,
  describeExceptions,
  describeReminder,
  describeZonedTimes,
  ROLE_LABELS,
} from './eventText';
import { getItemTitle } from './itemTitle';
import { DEVICE_REGION, formatDay, formatTimeWithOffset } from './timeText';

export interface Field {
  label: string;
  /** Plain text, with one line per entry of a list. */
  value: string;
  url?: string | null;
}

/** A record of any kind as a title, labelled fields and a body. */
interface RecordDescription {
  /** Never empty. */
  title: string;
  subtitle: string;
  /** Only those that have a value. */
  fields: Field[];
  body: Body;
  attachments: RecordAttachment[];
}

const PRIORITY_LABELS = { high: 'High', normal: '', low: 'Low' };

/** Completes a label such as "Work", which alone does not say what the value is. */
const CONTACT_FIELD_NOUNS: Partial<Record<ContactFieldType, string>> = {
  phone: 'phone',
  email: 'email',
  address: 'address',
  web: 'web page',
  messaging: 'chat',
};

function createField(label: string, value: string | null): Field {
  return { label, value: value ?? '' };
}

function createPeopleField(label: string, people: readonly (Mailbox | null)[]): Field {
  const lines = people.flatMap((person) => (person ? formatMailbox(person) : []));
  return createField(label, lines.join(lines.length > 4 ? '; ' : '\n'));
}

function createTimeField(label: string, instant: Timestamp | null, region: Region): Field {
  return createField(label, instant === null ? null : formatTimeWithOffset(instant, region));
}

/** Leaves out the later time when it reads the same as the earlier one. */
function omitRepeatedValue(earlierField: Field, laterField: Field): Field[] {
  return laterField.value === earlierField.value ? [earlierField] : [earlierField, laterField];
}

function createDateField(label: string, date: LocalDate | null, region: Region): Field {
  return createField(label, date && formatDay(parseLocalDate(date), region));
}

function createCategoryField({ categories }: ItemRecord): Field {
  return createField('Categories', categories.join(', '));
}

/** Returns the address headers of `mail` in display order, the empty ones included. */
export function listAddressHeaders(mail: MailRecord): { label: string; people: Mailbox[] }[] {
  const { sender, from } = mail;
  const isDelegated = sender && !from.some(({ address }) => address === sender.address);
  return [
    { label: 'From', people: from },
    { label: 'Sent by', people: isDelegated ? [sender] : [] },
    { label: 'Reply to', people: mail.replyTo },
    { label: 'To', people: mail.to },
    { label: 'Cc', people: mail.cc },
    { label: 'Bcc', people: mail.bcc },
  ];
}

/** Returns the headers of `mail` other than its addresses, the empty ones included. */
export function listMailDetails(mail: MailRecord, region: Region = DEVICE_REGION): Field[] {
  return [
    ...omitRepeatedValue(
      createTimeField('Date', mail.date, region),
      createTimeField('Received', mail.receivedAt, region),
    ),
    createField('Priority', PRIORITY_LABELS[mail.priority]),
    createField('Flag', mail.isFlagged ? 'Flagged for follow-up' : null),
    createCategoryField(mail),
    createField('Message ID', mail.messageId),
  ];
}

function describeMail(mail: MailRecord, region: Region): Partial<RecordDescription> {
  return {
    title: mail.subject,
    fields: [
      ...listAddressHeaders(mail).map(({ label, people }) => createPeopleField(label, people)),
      ...listMailDetails(mail, region),
    ],
    body: mail.body,
    attachments: mail.attachments,
  };
}

function describeEvent(event: EventRecord, region: Region): Partial<RecordDescription> {
  const { reminderSeconds, attendees } = event;
  const roles = Object.keys(ROLE_LABELS) as Attendee['role'][];
  const repeatLines = [describeRecurrence(event), ...describeExceptions(event, Infinity, region)];
  return {
    title: event.summary,
    fields: [
      createField('When', describeZonedTimes(event, region)),
      createField('Repeats', repeatLines.filter(Boolean).join('\n')),
      createField('Where', event.location),
      createPeopleField('Organizer', [event.organizer]),
      ...roles.map((role) =>
        createPeopleField(
          ROLE_LABELS[role],
          attendees.filter((attendee) => attendee.role === role),
        ),
      ),
      createField(
        'Reminder',
        reminderSeconds === null ? null : describeReminder(reminderSeconds, region),
      ),
      createField('Shown as', AVAILABILITY_LABELS[event.availability]),
      createField('Privacy', event.isPrivate ? 'Private' : null),
      createCategoryField(event),
    ],
    body: event.description,
    attachments: event.attachments,
  };
}

function describeContact(contact: ContactRecord, region: Region): Partial<RecordDescription> {
  return {
    title: contact.displayName,
    subtitle: describePosition(contact),
    fields: listContactFields(contact, region).map(({ type, label, value, url }) => {
      const noun = CONTACT_FIELD_NOUNS[type];
      const isBareLabel = noun && /^(?:Work|Home|Other)$/.test(label);
      return { label: isBareLabel ? `${label} ${noun}` : label, value, url };
    }),
    body: { format: 'text', content: contact.noteText },
  };
}

function describeNote(note: NoteRecord, region: Region): Partial<RecordDescription> {
  return {
    title: note.title,
    fields: [
      ...omitRepeatedValue(
        createTimeField('Created', note.createdAt, region),
        createTimeField('Edited', note.modifiedAt, region),
      ),
      createCategoryField(note),
    ],
    body: note.body,
  };
}

function describeTask(task: TaskRecord, region: Region): Partial<RecordDescription> {
  return {
    title: task.title,
    fields: [
      createDateField('Starts', task.startDate, region),
      createDateField('Due', task.dueDate, region),
      createTimeField('Completed', task.completedAt, region),
      createField('Repeats', describeRecurrence(task)),
      createTimeField('Reminder', task.reminderAt, region),
      createField('Priority', PRIORITY_LABELS[task.priority]),
      createCategoryField(task),
    ],
    body: { format: 'text', content: task.noteText },
  };
}

function describeGroup(group: GroupRecord): Partial<RecordDescription> {
  return {
    title: group.displayName,
    fields: [createPeopleField('Members', group.members), createCategoryField(group)],
  };
}

function describeKindFields(record: ItemRecord, region: Region): Partial<RecordDescription> {
  switch (record.kind) {
    case 'mail':
      return describeMail(record, region);
    case 'event':
      return describeEvent(record, region);
    case 'contact':
      return describeContact(record, region);
    case 'note':
      return describeNote(record, region);
    case 'task':
      return describeTask(record, region);
    case 'group':
      return describeGroup(record);
  }
}

export function describeRecord(
  record: ItemRecord,
  region: Region = DEVICE_REGION,
): RecordDescription {
  const { title, subtitle, fields = [], body, attachments } = describeKindFields(record, region);
  return {
    title: getItemTitle(record.kind, title ?? ''),
    subtitle: subtitle ?? '',
    fields: fields.filter(({ value }) => value !== ''),
    body: body ?? { format: 'text', content: '' },
    attachments: attachments ?? [],
  };
}
