import type {
  ContactDate,
  ContactPhoto,
  ContactRecord,
  LabelledValue,
} from '../../types/contactRecords';
import { formatIsoContactDate, formatLabelledValues, UNKNOWN_YEAR } from '../../utils/contactText';
import { buildTextProperty, escapeText, replaceControlCharacters } from '../contentLines';
import { type Card, formatCard, joinComponents } from './card';
import { buildLabelledProperties, type LabelledProperty } from './labelledProperties';

function getDateParameters({ year }: ContactDate): string {
  return year === null ? `;X-APPLE-OMIT-YEAR=${UNKNOWN_YEAR}` : '';
}

function mapValues(
  name: string,
  values: LabelledValue[],
  formatValue: (value: string) => string,
): LabelledProperty[] {
  return values.map(({ label, value }) => ({ name, label, value: formatValue(value) }));
}

/** IMPP takes a URI, and Outlook does not store the service. */
function formatMessagingUri(address: string): string {
  return replaceControlCharacters(/^[a-z][a-z\d+.-]*:/i.test(address) ? address : `im:${address}`);
}

function listLabelledProperties(contact: ContactRecord): LabelledProperty[] {
  return [
    ...mapValues('EMAIL', contact.emails, escapeText).map((email, index) => ({
      ...email,
      types: index === 0 ? ['INTERNET', 'PREF'] : ['INTERNET'],
    })),
    ...mapValues('TEL', contact.phones, escapeText),
    ...contact.addresses.map(({ label, value: { street, city, region, postalCode, country } }) => ({
      name: 'ADR',
      label,
      value: joinComponents(['', '', street, city, region, postalCode, country]),
    })),
    ...mapValues('URL', contact.urls, replaceControlCharacters),
    ...mapValues('IMPP', contact.messagingAddresses, formatMessagingUri),
    ...contact.dates.map(({ label, value }) => ({
      name: 'X-ABDATE',
      parameters: getDateParameters(value),
      label,
      value: formatIsoContactDate(value),
    })),
    ...mapValues('X-ABRELATEDNAMES', contact.relations, escapeText),
  ];
}

function buildPhotoProperty({ mimeType, base64 }: ContactPhoto): string {
  const format = /^image\/(.+)/.exec(mimeType)?.[1];
  return `PHOTO;ENCODING=b${format ? `;TYPE=${format.toUpperCase()}` : ''}:${base64}`;
}

/** Contacts shows N and ignores FN, so a display name alone becomes the given name. */
function getNameParts(contact: ContactRecord, isCompany: boolean): Card['nameParts'] {
  const { familyName, givenName, middleName } = contact;
  const needsDisplayName =
    !familyName &&
    !givenName &&
    !middleName &&
    !isCompany &&
    contact.displayName !== contact.emails[0]?.value;
  return [
    familyName,
    needsDisplayName ? contact.displayName : givenName,
    middleName,
    contact.honorific,
    contact.suffix,
  ];
}

export function formatContactCard(contact: ContactRecord, uid: string): string {
  const { company, department, birthday, photo } = contact;
  const isCompany = contact.displayName === company;
  // Importers drop unknown properties, so other fields are appended to NOTE.
  const note = [contact.noteText, formatLabelledValues(contact.otherFields)]
    .filter(Boolean)
    .join('\n\n');
  return formatCard({
    uid,
    displayName: contact.displayName,
    nameParts: getNameParts(contact, isCompany),
    categories: contact.categories,
    modifiedAt: contact.modifiedAt,
    properties: [
      ...buildTextProperty('NICKNAME', contact.nickname),
      ...(company || department
        ? [`ORG:${joinComponents(department ? [company, department] : [company])}`]
        : []),
      ...(isCompany ? ['X-ABShowAs:COMPANY'] : []),
      ...buildTextProperty('TITLE', contact.jobTitle),
      ...buildLabelledProperties(listLabelledProperties(contact)),
      ...(birthday ? [`BDAY${getDateParameters(birthday)}:${formatIsoContactDate(birthday)}`] : []),
      ...buildTextProperty('NOTE', note),
      ...(photo ? [buildPhotoProperty(photo)] : []),
    ],
  });
}
