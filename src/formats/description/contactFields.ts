import type { ContactRecord, LabelledValue } from '../../types/contactRecords';
import type { Region } from '../../types/region';
import { formatContactDate, formatPostalAddress } from '../../utils/contactText';
import { isInternetAddress } from '../../utils/mailbox';
import { sanitizeLinkUrl } from '../html/links';
import { DEVICE_REGION } from './timeText';

export type ContactFieldType =
  'phone' | 'email' | 'address' | 'web' | 'messaging' | 'date' | 'other';

export interface ContactField extends LabelledValue {
  type: ContactFieldType;
  /** A `tel:`, `mailto:` or web link, where the value is valid for one. */
  url: string | null;
}

/** Drops a national prefix such as "(0)" and everything from an extension or a comment on. */
function buildPhoneUrl(phoneNumber: string): string | null {
  const [dialledPart = ''] = /[+\d][\d\s()./-]*/.exec(phoneNumber.normalize('NFKC')) ?? [];
  const digits = dialledPart.replace(/^(\+\d{1,3} ?)\(0\)/, '$1').replace(/[^+\d]/g, '');
  return digits.length >= 3 ? `tel:${digits}` : null;
}

/** The address is encoded, because `?` is legal in it and would start header fields. */
function buildMailUrl(address: string): string | null {
  return isInternetAddress(address)
    ? `mailto:${encodeURIComponent(address).replace('%40', '@')}`
    : null;
}

/** Outlook keeps a web page as typed, often without its scheme. */
function buildWebUrl(webPage: string): string | null {
  return sanitizeLinkUrl(/^[\w-]+\.\S+$/.test(webPage) ? `https://${webPage}` : webPage);
}

function createFields(
  type: ContactFieldType,
  values: readonly LabelledValue[],
  buildUrl: (value: string) => string | null = () => null,
): ContactField[] {
  return values
    .filter(({ value }) => value !== '')
    .map(({ label, value }) => ({ type, label, value, url: buildUrl(value) }));
}

/** Returns the name parts that the display name leaves out. */
function listNameFields(contact: ContactRecord): LabelledValue[] {
  const { honorific, givenName, middleName, familyName, suffix, displayName } = contact;
  const nameParts = [honorific, givenName, middleName, familyName, suffix].filter(Boolean);
  const isComplete = nameParts.every((part) => displayName.includes(part));
  return [
    { label: 'Full name', value: isComplete ? '' : nameParts.join(' ') },
    { label: 'Nickname', value: contact.nickname },
  ];
}

/** Returns "Architect · Design · Northwind". */
export function describePosition({ jobTitle, department, company }: ContactRecord): string {
  return [jobTitle, department, company].filter(Boolean).join(' · ');
}

/** Returns every labelled value of `contact` in display order, grouped by type. */
export function listContactFields(
  contact: ContactRecord,
  region: Region = DEVICE_REGION,
): ContactField[] {
  const birthdays = contact.birthday ? [{ label: 'Birthday', value: contact.birthday }] : [];
  return [
    ...createFields('phone', contact.phones, buildPhoneUrl),
    ...createFields('email', contact.emails, buildMailUrl),
    ...createFields(
      'address',
      contact.addresses.map(({ label, value }) => ({ label, value: formatPostalAddress(value) })),
    ),
    ...createFields('web', contact.urls, buildWebUrl),
    ...createFields('messaging', contact.messagingAddresses),
    ...createFields(
      'date',
      [...birthdays, ...contact.dates].map(({ label, value }) => ({
        label,
        value: formatContactDate(value, region.isMonthFirst),
      })),
    ),
    ...createFields('other', [
      ...listNameFields(contact),
      ...contact.relations,
      ...contact.otherFields,
      { label: 'Categories', value: contact.categories.join(', ') },
    ]),
  ];
}
