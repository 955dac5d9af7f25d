import { getDateParts } from '../calendar/localDays';
import { recoverLocalDay } from '../calendar/wallTime';
import type {
  ContactDate,
  ContactRecord,
  LabelledValue,
  PostalAddress,
} from '../types/contactRecords';
import { formatContactDate, UNKNOWN_YEAR } from '../utils/contactText';
import * as fields from './contactFields';
import { parseContactPhoto } from './contactPhoto';
import { readPlainText } from './plainText';
import { parseNumber, parseTimestamp, readCategories } from './values';
import type { XmlElement } from './xml/xmlElement';

const PREFIX = 'OPFContact';

/** Removes each text as it is read, so that whatever remains is a field with no fixed meaning. */
class ContactTexts {
  private readonly textsByName = new Map<string, string>();

  constructor(contact: XmlElement) {
    for (const child of contact.children) {
      const name = child.name.slice(PREFIX.length);
      if (
        child.name.startsWith(PREFIX) &&
        child.rawText !== '' &&
        !fields.IGNORED_FIELDS.has(name)
      ) {
        this.textsByName.set(name, child.getText().trim());
      }
    }
  }

  takeText(name: string): string {
    const text = this.textsByName.get(name) ?? '';
    this.textsByName.delete(name);
    return text;
  }

  takeValues(labels: fields.FieldLabels): LabelledValue[] {
    return labels
      .filter(([name]) => this.textsByName.get(name))
      .map(([name, label]) => ({ label, value: this.takeText(name) }));
  }

  takeRemainingValues(): LabelledValue[] {
    return this.takeValues([...this.textsByName.keys()].map((name) => [name, deriveLabel(name)]));
  }
}

/** Turns `CopyBloodType` into "Blood type". */
function deriveLabel(name: string): string {
  return name
    .replace(/^(Copy|Get)+/, '')
    .replace(
      /([a-z])([A-Z\d])/g,
      (_, last: string, first: string) => `${last} ${first.toLowerCase()}`,
    );
}

function parseContactDate(text: string): ContactDate | null {
  // A year below 1600 means "year unknown" here, whereas `parseTimestamp` reads it as "no date".
  const instant = parseTimestamp(text.replace(/^(0\d|1[0-5])\d\d-/, `${UNKNOWN_YEAR}-`));
  if (instant === null) {
    return null;
  }
  const { year, month, dayOfMonth } = getDateParts(recoverLocalDay(instant, null));
  return { year: year <= UNKNOWN_YEAR ? null : year, month, day: dayOfMonth };
}

function takeDates(texts: ContactTexts, labels: fields.FieldLabels): LabelledValue<ContactDate>[] {
  return texts.takeValues(labels).flatMap(({ label, value: text }) => {
    const value = parseContactDate(text);
    return value ? { label, value } : [];
  });
}

function takePostalAddresses(texts: ContactTexts): LabelledValue<PostalAddress>[] {
  return fields.ADDRESS_FIELDS.map(([prefix, label]) => ({
    label,
    value: {
      street: texts.takeText(`${prefix}StreetAddress`),
      city: texts.takeText(`${prefix}City`),
      region: texts.takeText(`${prefix}State`),
      postalCode: texts.takeText(`${prefix}Zip`),
      country: texts.takeText(`${prefix}Country`),
    },
  })).filter(({ value }) => Object.values(value).some(Boolean));
}

function readAddressLists(contact: XmlElement, listNames: string[]): LabelledValue[] {
  const addressesByKey = new Map<string, LabelledValue>();
  for (const element of listNames.flatMap((name) => contact.getListItems(PREFIX + name))) {
    const value = element.getAttribute('OPFContactEmailAddressAddress').trim();
    if (value !== '' && !addressesByKey.has(value.toLowerCase())) {
      const type = parseNumber(element.getAttribute('OPFContactEmailAddressType')) ?? 0;
      addressesByKey.set(value.toLowerCase(), {
        label: fields.ADDRESS_TYPE_LABELS[type] ?? 'Other',
        value,
      });
    }
  }
  return [...addressesByKey.values()];
}

function readTextList(contact: XmlElement, listName: string, label: string): LabelledValue[] {
  return contact
    .getListItems(PREFIX + listName)
    .map((element) => ({ label, value: element.getText().trim() }))
    .filter(({ value }) => value !== '');
}

/** Call it last, because it also takes every text that is still unread. */
function takeOtherFields(contact: XmlElement, texts: ContactTexts): LabelledValue[] {
  const age = parseNumber(texts.takeText('CopyAge')) ?? 0;
  return [
    ...texts.takeValues(fields.OTHER_FIELDS),
    ...(age > 0 ? [{ label: 'Age', value: String(age) }] : []),
    ...readTextList(contact, 'CopyFuriganaChildrensNames', 'Child’s name reading'),
    ...takeDates(texts, fields.FOLLOW_UP_FIELDS).map(({ label, value }) => ({
      label,
      value: formatContactDate(value),
    })),
    ...texts.takeRemainingValues(),
  ];
}

export function parseContact(contact: XmlElement): ContactRecord {
  const texts = new ContactTexts(contact);
  const givenName = texts.takeText('CopyFirstName');
  const middleName = texts.takeText('CopyMiddleName');
  const familyName = texts.takeText('CopyLastName');
  const nickname = texts.takeText('CopyNickName');
  const company = texts.takeText('CopyBusinessCompany');
  const emails = readAddressLists(contact, fields.EMAIL_LISTS);
  const phones = texts.takeValues(fields.PHONE_FIELDS);
  const nameCandidates = [
    texts.takeText('CopyDisplayName'),
    [givenName, middleName, familyName].filter(Boolean).join(' '),
    company,
    emails[0]?.value,
    nickname,
    phones[0]?.value,
  ];
  return {
    kind: 'contact',
    displayName: nameCandidates.find(Boolean) ?? 'No name',
    honorific: texts.takeText('CopyTitle'),
    givenName,
    middleName,
    familyName,
    suffix: texts.takeText('CopySetNameSuffix'),
    nickname,
    company,
    department: texts.takeText('CopyBusinessDepartment'),
    jobTitle: texts.takeText('CopyBusinessTitle'),
    emails,
    phones,
    addresses: takePostalAddresses(texts),
    urls: texts.takeValues(fields.URL_FIELDS),
    messagingAddresses: readAddressLists(contact, fields.MESSAGING_LISTS),
    birthday: parseContactDate(texts.takeText('CopyBirthday')),
    dates: takeDates(texts, fields.DATE_FIELDS),
    relations: [
      ...texts.takeValues(fields.RELATION_FIELDS),
      ...readTextList(contact, 'CopyChildren', 'Child'),
    ],
    noteText: readPlainText(contact, `${PREFIX}CopyNotes`),
    photo: parseContactPhoto(texts.takeText('AddPicture')),
    modifiedAt: parseTimestamp(texts.takeText('CopyModDate')),
    categories: readCategories(contact, PREFIX),
    otherFields: takeOtherFields(contact, texts),
    warnings: [],
  };
}
