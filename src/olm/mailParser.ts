import type { FollowUpTimes, MailRecord } from '../types/mailRecords';
import type { AttachmentResolver, Body, Mailbox, RecordAttachment } from '../types/recordParts';
import type { Timestamp } from '../types/time';
import {
  listAttachmentWarnings,
  MEETING_FILE_NAME,
  normalizeId,
  readAttachments,
} from './attachmentList';
import { createTextBody, readAlternativeText, readMailBody, readMailBodyStart } from './mailBody';
import { decodeEncodedWords } from './rawSource/encodedWords';
import { parseMessageIds } from './rawSource/headerFields';
import { applyRawSource } from './rawSource/rawSourceParser';
import {
  parseBoolean,
  parseNumber,
  parsePriority,
  parseTimestamp,
  readCategories,
  readMailboxes,
} from './values';
import type { XmlElement } from './xml/xmlElement';
import { decodeXmlContent } from './xml/xmlText';

/** The other values of the flag status are 0 for none and 2 for completed. */
const FLAGGED_STATUS = 1;

export interface ParseOptions {
  resolveAttachment: AttachmentResolver;
  /** The date of a message that has none: the time of its ZIP entry. */
  fallbackDate: Timestamp;
}

function readAddressList(message: XmlElement, listName: string): Mailbox[] {
  const mailboxes = readMailboxes(message, listName);
  for (const mailbox of mailboxes) {
    mailbox.name = decodeEncodedWords(mailbox.name);
  }
  return mailboxes;
}

/** Some messages have no address list, only the names that Outlook displays. */
function readRecipients(message: XmlElement): Mailbox[] {
  const mailboxes = readAddressList(message, 'OPFMessageCopyToAddresses');
  if (mailboxes.length > 0) {
    return mailboxes;
  }
  const names = message.getChildText('OPFMessageCopyDisplayTo').split(';');
  return names.map((name) => ({ name: name.trim(), address: '' })).filter(({ name }) => name);
}

function readMailAttachments(
  message: XmlElement,
  body: Body,
  resolveAttachment: AttachmentResolver,
): RecordAttachment[] {
  const listName = 'OPFMessageCopyAttachmentList';
  const attachments = readAttachments(message, listName, body, resolveAttachment);
  const entryName = message.getChildText('OPFMessageCopyMeetingData');
  if (entryName.trim() !== '' && !attachments.some((other) => other.entryName === entryName)) {
    attachments.push({
      fileName: MEETING_FILE_NAME,
      mimeType: 'text/calendar',
      contentId: null,
      isInline: false,
      isMeetingData: true,
      entryName,
      content: resolveAttachment(entryName, attachments.length),
    });
  }
  return attachments;
}

function readFollowUpTimes(message: XmlElement): FollowUpTimes {
  return {
    startAt: parseTimestamp(message.getChildText('OPFMessageCopyStartDateTime')),
    dueAt: parseTimestamp(message.getChildText('OPFMessageCopyDueDateTime')),
    reminderAt: parseTimestamp(message.getChildText('OPFMessageCopyReminderDateTime')),
    completedAt: parseTimestamp(message.getChildText('OPFMessageCopyCompletedDateTime')),
  };
}

function readFields(message: XmlElement, body: Body, options: ParseOptions): MailRecord {
  const from = readAddressList(message, 'OPFMessageCopyFromAddresses');
  const senders = readAddressList(message, 'OPFMessageCopySenderAddress');
  const receivedAt = parseTimestamp(message.getChildText('OPFMessageCopyReceivedTime'));
  const attachments = readMailAttachments(message, body, options.resolveAttachment);
  return {
    kind: 'mail',
    subject: decodeEncodedWords(message.getChildText('OPFMessageCopySubject')),
    from: from.length > 0 ? from : senders,
    sender: senders[0] ?? null,
    replyTo: readAddressList(message, 'OPFMessageCopyReplyToAddresses'),
    to: readRecipients(message),
    cc: readAddressList(message, 'OPFMessageCopyCCAddresses'),
    bcc: readAddressList(message, 'OPFMessageCopyBCCAddresses'),
    date:
      parseTimestamp(message.getChildText('OPFMessageCopySentTime')) ??
      receivedAt ??
      parseTimestamp(message.getChildText('OPFMessageCopyModDate')) ??
      options.fallbackDate,
    receivedAt,
    messageId: normalizeId(message.getChildText('OPFMessageCopyMessageID')),
    inReplyTo: parseMessageIds(message.getChildText('OPFMessageCopyInReplyTo')),
    references: parseMessageIds(message.getChildText('OPFMessageCopyReferences')),
    threadTopic: decodeEncodedWords(message.getChildText('OPFMessageCopyThreadTopic')),
    threadIndex: message.getChildText('OPFMessageCopyThreadIndex').trim(),
    isRead: parseBoolean(message.getChildText('OPFMessageGetIsRead')),
    isFlagged: parseNumber(message.getChildText('OPFMessageCopyGetFlagStatus')) === FLAGGED_STATUS,
    followUp: readFollowUpTimes(message),
    priority: parsePriority(message.getChildText('OPFMessageGetPriority')),
    categories: readCategories(message, 'OPFMessage'),
    body,
    alternativeText: readAlternativeText(message),
    isPreviewOnly: false,
    attachments,
    rawSource: null,
    warnings: listAttachmentWarnings(attachments),
  };
}

function parseMailWithBody(message: XmlElement, body: Body, options: ParseOptions): MailRecord {
  const record = readFields(message, body, options);
  // Control characters stay in the source, because ISO-2022-JP depends on ESC.
  const source = decodeXmlContent(message.findChild('OPFMessageCopySource')?.rawText ?? '');
  if (source.trim() !== '') {
    return applyRawSource(record, source.replaceAll('\0', ''));
  }
  const preview = body.content === '' ? message.getChildText('OPFMessageCopyPreview') : '';
  if (preview.trim() === '') {
    return record;
  }
  return {
    ...record,
    body: createTextBody(preview),
    isPreviewOnly: true,
    warnings: [...record.warnings, { code: 'previewOnly', detail: '' }],
  };
}

export function parseMail(message: XmlElement, options: ParseOptions): MailRecord {
  return parseMailWithBody(message, readMailBody(message), options);
}

/** Like `parseMail`, but `body` may hold only enough text for a snippet. */
export function parseMailSummary(message: XmlElement, options: ParseOptions): MailRecord {
  // Only the whole body tells whether an attachment with a content ID is inline.
  const needsWholeBody = message
    .getListItems('OPFMessageCopyAttachmentList')
    .some((attachment) => attachment.getAttribute('OPFAttachmentContentID') !== '');
  const body = needsWholeBody ? readMailBody(message) : readMailBodyStart(message);
  return parseMailWithBody(message, body, options);
}
