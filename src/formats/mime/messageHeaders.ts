import type { MailRecord } from '../../types/mailRecords';
import type { Mailbox } from '../../types/recordParts';
import type { Timestamp } from '../../types/time';
import { getMailboxLabel, isInternetAddress } from '../../utils/mailbox';
import {
  encodePhrase,
  encodeUnstructured,
  formatDate,
  formatField,
  formatId,
} from './headerEncoding';

const MOZILLA_READ = 0x1;
const MOZILLA_STARRED = 0x4;

const PRIORITY_FIELDS: Record<MailRecord['priority'], string> = {
  high: 'Importance: high\nX-Priority: 1\n',
  normal: '',
  low: 'Importance: low\nX-Priority: 5\n',
};

/** RFC 2606 reserves `.invalid`. The local part keeps different people apart in a mail app. */
function createPlaceholderAddress(mailbox: Mailbox): string {
  const words = getMailboxLabel(mailbox)
    .toLowerCase()
    .slice(-48)
    .match(/[a-z\d]+/g);
  return `${words?.join('.') ?? 'unknown'}@unknown.invalid`;
}

/** X.500 and other addresses that are not legal in the field are kept in one beside it. */
function formatAddressFields(fieldName: string, mailboxes: Mailbox[]): string {
  const entries: string[] = [];
  const invalidAddresses: string[] = [];
  for (const mailbox of mailboxes) {
    const { name, address } = mailbox;
    if (isInternetAddress(address)) {
      entries.push(
        name === '' || name === address ? address : `${encodePhrase(name)} <${address}>`,
      );
    } else {
      entries.push(
        `${encodePhrase(getMailboxLabel(mailbox))} <${createPlaceholderAddress(mailbox)}>`,
      );
      invalidAddresses.push(address);
    }
  }
  const field = formatField(fieldName, entries.join(', '));
  if (invalidAddresses.length === 0) {
    return field;
  }
  const originals = invalidAddresses.filter((address) => address !== '').join('; ');
  return field + formatField(`X-OLM-${fieldName}`, encodeUnstructured(originals));
}

/** RFC 5322, section 3.6.2: `Sender` is for a sender who is not the one author. */
function listDistinctSenders({ sender, from }: MailRecord): Mailbox[] {
  const getKey = (mailbox: Mailbox): string => (mailbox.address || mailbox.name).toLowerCase();
  return sender === null || (from.length === 1 && getKey(from[0]!) === getKey(sender))
    ? []
    : [sender];
}

/** Apple Mail drops repeats of an ID, so a generated one must be unique as well as stable. */
function getMessageId(record: MailRecord, ordinal: number): string {
  return record.messageId ?? `${record.date}.${ordinal}@mailtrunk.invalid`;
}

function formatDateField(name: string, instant: Timestamp | null): string {
  return instant === null ? '' : `${name}: ${formatDate(instant)}\n`;
}

/** The state that Outlook keeps outside the message, as mbox readers and Thunderbird expect it. */
export function formatStateFields(record: MailRecord): string {
  const mozillaStatus =
    (record.isRead ? MOZILLA_READ : 0) | (record.isFlagged ? MOZILLA_STARRED : 0);
  const { startAt, dueAt, reminderAt, completedAt } = record.followUp;
  return (
    `Status: ${record.isRead ? 'RO' : 'O'}\n` +
    (record.isFlagged ? 'X-Status: F\nX-Message-Flag: Follow up\n' : '') +
    formatDateField('X-OLM-Follow-Up-Start', startAt) +
    // Reply-By asks for an answer, which a completed or cleared flag no longer does.
    formatDateField(record.isFlagged ? 'Reply-By' : 'X-OLM-Follow-Up-Due', dueAt) +
    formatDateField('X-OLM-Follow-Up-Reminder', reminderAt) +
    formatDateField('X-OLM-Follow-Up-Completed', completedAt) +
    `X-Mozilla-Status: 000${mozillaStatus}\n` +
    formatField('Keywords', formatKeywords(record.categories))
  );
}

/** Returns the fields of a rebuilt message up to `MIME-Version`, with LF line endings. */
export function formatMessageFields(record: MailRecord, ordinal: number): string {
  const missingAttachments = record.attachments.filter(({ content }) => content.type === 'missing');
  return (
    `Date: ${formatDate(record.date)}\n` +
    formatAddressFields('From', record.from) +
    formatAddressFields('Sender', listDistinctSenders(record)) +
    formatAddressFields('Reply-To', record.replyTo) +
    formatAddressFields('To', record.to) +
    formatAddressFields('Cc', record.cc) +
    formatAddressFields('Bcc', record.bcc) +
    formatField('Subject', encodeUnstructured(record.subject)) +
    formatField('Message-ID', formatId(getMessageId(record, ordinal))) +
    formatField('In-Reply-To', record.inReplyTo.map(formatId).join(' ')) +
    formatField('References', record.references.map(formatId).join(' ')) +
    formatField('Thread-Topic', encodeUnstructured(record.threadTopic)) +
    formatField('Thread-Index', formatThreadIndex(record.threadIndex)) +
    formatDateField('Delivery-Date', record.receivedAt) +
    PRIORITY_FIELDS[record.priority] +
    formatStateFields(record) +
    missingAttachments
      .map(({ fileName }) => formatField('X-OLM-Missing-Attachment', encodeUnstructured(fileName)))
      .join('') +
    'MIME-Version: 1.0\n'
  );
}

/** The base64 value grows with every reply, and readers ignore whitespace in it. */
function formatThreadIndex(threadIndex: string): string {
  return (threadIndex.match(/[A-Za-z\d+/=]{1,900}/g) ?? []).join(' ');
}

/** RFC 2047, section 5: whitespace must separate an encoded word from a comma. */
function formatKeywords(categories: string[]): string {
  return categories.map(encodePhrase).join(', ').replaceAll('?=,', '?= ,');
}
