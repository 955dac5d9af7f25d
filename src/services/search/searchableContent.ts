import type { ContactRecord } from '../../types/contactRecords';
import type { EventRecord } from '../../types/eventRecords';
import type { MailRecord } from '../../types/mailRecords';
import type { Item } from '../../types/model';
import type { Mailbox, RecordAttachment } from '../../types/recordParts';
import type { ItemRecord } from '../../types/records';
import { formatMailbox } from '../../utils/mailbox';
import { listThreadKeys } from './threadKeys';
import { hasUnspacedCharacter } from './tokens';

/** What a search looks at in one item. */
export interface SearchableContent {
  subject: string;
  /** The other text, in the order in which a snippet prefers it. */
  fields: string[];
  /** Those whom the people filter finds the item by. */
  participants: Mailbox[];
  threadKeys?: string[];
}

/** An item without a readable record is still found by what the import stored of it. */
export function getRowContent(item: Item): SearchableContent {
  return {
    subject: item.subject,
    fields: [item.bodyTextSnippet, item.sender ?? '', ...item.recipients],
    participants: [],
  };
}

/** `bodyText` is the displayed text of a mail or note. */
export function getRecordContent(
  item: Item,
  record: ItemRecord,
  bodyText: string,
): SearchableContent {
  switch (record.kind) {
    case 'mail':
      return getMailContent(record, bodyText);
    case 'event':
      return getEventContent(record);
    case 'contact':
      return { subject: record.displayName, fields: listContactTexts(record), participants: [] };
    case 'note':
      return { subject: record.title, fields: [bodyText], participants: [] };
    default:
      return getRowContent(item);
  }
}

function getMailContent(mail: MailRecord, bodyText: string): SearchableContent {
  const participants = [
    mail.from,
    mail.sender ?? [],
    mail.to,
    mail.cc,
    mail.bcc,
    mail.replyTo,
  ].flat();
  return {
    subject: mail.subject,
    fields: [
      bodyText,
      ...listFileNames(mail.attachments),
      ...participants.flatMap(listMailboxFields),
    ],
    participants,
    threadKeys: listThreadKeys(mail),
  };
}

function getEventContent(event: EventRecord): SearchableContent {
  const participants = [event.organizer ?? [], event.attendees].flat();
  return {
    subject: event.summary,
    fields: [
      event.descriptionText,
      event.location,
      ...listFileNames(event.attachments),
      ...participants.flatMap(listMailboxFields),
    ],
    participants,
  };
}

function listContactTexts(contact: ContactRecord): string[] {
  const { familyName, givenName, middleName, nickname, company, department, jobTitle } = contact;
  const labelledValues = [
    ...contact.emails,
    ...contact.phones,
    ...contact.urls,
    ...contact.messagingAddresses,
    ...contact.relations,
    ...contact.otherFields,
  ];
  return [
    ...labelledValues.map(({ value }) => value),
    ...[company, department, jobTitle, contact.noteText],
    ...contact.addresses.map(({ value }) => Object.values(value).filter(Boolean).join(', ')),
    ...contact.phones.map(({ value }) => value.replace(/\D/g, '')),
    ...[`${familyName} ${givenName}`, middleName, nickname],
    ...listJoinedName(`${familyName} ${givenName}`),
    ...listJoinedName(contact.displayName),
  ];
}

/** An X.500 address is left out, because its fixed parts would match every internal mail. */
function listMailboxFields(mailbox: Mailbox): string[] {
  const { name, address } = mailbox;
  return [address.startsWith('/') ? name : formatMailbox(mailbox), ...listJoinedName(name)];
}

/** A name stored as 山田 太郎 is typed as 山田太郎. */
function listJoinedName(name: string): string[] {
  return hasUnspacedCharacter(name) ? [name.replace(/\s/g, '')] : [];
}

function listFileNames(attachments: RecordAttachment[]): string[] {
  return attachments.map(({ fileName }) => fileName);
}
