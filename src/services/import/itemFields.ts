import { getSeriesEnd } from '../../calendar/occurrences';
import { formatRecurrenceRule } from '../../calendar/recurrenceRule';
import type { NewEventDetail } from '../../database/eventRepository';
import type { NewItem } from '../../database/itemRepository';
import type { Mailbox, RecordAttachment } from '../../types/recordParts';
import type { ItemRecord } from '../../types/records';
import { getBodySnippet } from '../../utils/htmlToText';
import { getMailboxLabel } from '../../utils/mailbox';
import { truncateText } from '../../utils/text';

// A row serves lists only. The whole values stay in the record.
const MAX_TEXT_LENGTH = 1000;
const MAX_RECIPIENT_COUNT = 20;

/** The part of an item's rows that comes from its record. */
export type ItemFields = Pick<
  NewItem,
  | 'subject'
  | 'dateUtc'
  | 'sortName'
  | 'sender'
  | 'recipients'
  | 'bodyTextSnippet'
  | 'messageId'
  | 'isRead'
  | 'isFlagged'
> &
  Pick<NewEventDetail, 'rrule' | 'seriesEnd'>;

const EMPTY_FIELDS: ItemFields = {
  subject: '',
  dateUtc: null,
  sortName: null,
  sender: null,
  recipients: [],
  bodyTextSnippet: '',
  messageId: null,
  isRead: true,
  isFlagged: false,
  rrule: null,
  seriesEnd: null,
};

/** A decoded MIME header can hold NUL, which the database does not accept. */
export function formatRowText(text: string): string {
  return truncateText(text, MAX_TEXT_LENGTH).replaceAll('\0', '');
}

function getSenderLabel(mailbox: Mailbox | null): string | null {
  return mailbox && formatRowText(getMailboxLabel(mailbox));
}

function listRecipientLabels(mailboxes: Mailbox[]): string[] {
  return mailboxes
    .slice(0, MAX_RECIPIENT_COUNT)
    .map((mailbox) => formatRowText(getMailboxLabel(mailbox)));
}

/** Ignores case and accents, so that "Émile" sorts with "Emil". */
function getSortName(displayName: string): string {
  return formatRowText(displayName)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function getKindFields(record: ItemRecord): Partial<ItemFields> {
  switch (record.kind) {
    case 'mail':
      return {
        subject: record.subject,
        dateUtc: record.date,
        sender: getSenderLabel(record.from[0] ?? record.sender),
        recipients: listRecipientLabels(record.to.concat(record.cc, record.bcc)),
        bodyTextSnippet: getBodySnippet(record.body),
        messageId: record.messageId && formatRowText(record.messageId),
        isRead: record.isRead,
        isFlagged: record.isFlagged,
      };
    case 'event':
      return {
        subject: record.summary,
        dateUtc: record.start,
        sender: getSenderLabel(record.organizer),
        recipients: listRecipientLabels(record.attendees),
        bodyTextSnippet: getBodySnippet({ format: 'text', content: record.descriptionText }),
        rrule: formatRecurrenceRule(record),
        seriesEnd: getSeriesEnd(record),
      };
    case 'contact':
      return {
        subject: record.displayName,
        sortName: getSortName(record.displayName),
        bodyTextSnippet: record.company || (record.emails[0] ?? record.phones[0])?.value || '',
      };
    case 'group':
      return {
        subject: record.displayName,
        sortName: getSortName(record.displayName),
        recipients: listRecipientLabels(record.members),
      };
    case 'note':
      return {
        subject: record.title,
        dateUtc: record.modifiedAt ?? record.createdAt,
        bodyTextSnippet: getBodySnippet(record.body),
      };
    case 'task':
      return { subject: record.title };
  }
}

export function getItemFields(record: ItemRecord): ItemFields {
  const fields = Object.assign({ ...EMPTY_FIELDS }, getKindFields(record));
  fields.subject = formatRowText(fields.subject);
  fields.bodyTextSnippet = formatRowText(fields.bodyTextSnippet);
  return fields;
}

export function getUnreadableItemFields(subject: string): ItemFields {
  return { ...EMPTY_FIELDS, subject: formatRowText(subject) };
}

export function getRecordAttachments(record: ItemRecord | null): RecordAttachment[] {
  return record && 'attachments' in record ? record.attachments : [];
}
