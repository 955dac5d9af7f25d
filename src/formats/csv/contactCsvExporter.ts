import type {
  ContactDate,
  ContactRecord,
  LabelledValue,
  PostalAddress,
} from '../../types/contactRecords';
import type { ExporterDefinition } from '../../types/exporter';
import {
  formatContactDate,
  formatIsoContactDate,
  formatLabelledValues,
} from '../../utils/contactText';
import { createCsvWriter, type CsvColumn } from './csvWriter';

/** The first number with each of these labels has a column; the rest share one. */
const PHONE_HEADERS = {
  Mobile: 'Mobile phone',
  Work: 'Work phone',
  Home: 'Home phone',
  Main: 'Main phone',
  'Work fax': 'Work fax',
  'Home fax': 'Home fax',
};

const ADDRESS_PART_HEADERS: [keyof PostalAddress, string][] = [
  ['street', 'street'],
  ['city', 'city'],
  ['region', 'state'],
  ['postalCode', 'postal code'],
  ['country', 'country'],
];

interface ContactRow extends ContactRecord {
  folderPath: string;
}

function findValue<Value>(values: LabelledValue<Value>[], label: string): Value | null {
  return values.find((entry) => entry.label === label)?.value ?? null;
}

function joinValues(values: LabelledValue[]): string {
  return values.map(({ value }) => value).join('; ');
}

function listOtherPhones(phones: LabelledValue[]): LabelledValue[] {
  return phones.filter(
    (phone) =>
      !(phone.label in PHONE_HEADERS) ||
      phone !== phones.find(({ label }) => label === phone.label),
  );
}

function formatDate(date: ContactDate): string {
  return date.year === null ? formatContactDate(date) : formatIsoContactDate(date);
}

function listPostalColumns(label: string): CsvColumn<ContactRow>[] {
  return ADDRESS_PART_HEADERS.map(([part, partName]) => ({
    header: `${label} ${partName}`,
    getValue: (contact) => findValue(contact.addresses, label)?.[part] ?? null,
  }));
}

const COLUMNS: CsvColumn<ContactRow>[] = [
  { header: 'Name', getValue: (contact) => contact.displayName },
  { header: 'First name', getValue: (contact) => contact.givenName },
  { header: 'Middle name', getValue: (contact) => contact.middleName },
  { header: 'Last name', getValue: (contact) => contact.familyName },
  { header: 'Company', getValue: (contact) => contact.company },
  { header: 'Department', getValue: (contact) => contact.department },
  { header: 'Job title', getValue: (contact) => contact.jobTitle },
  { header: 'Email', getValue: (contact) => joinValues(contact.emails.slice(0, 1)) },
  { header: 'Email 2', getValue: (contact) => joinValues(contact.emails.slice(1, 2)) },
  { header: 'Other emails', getValue: (contact) => joinValues(contact.emails.slice(2)) },
  ...Object.entries(PHONE_HEADERS).map(([label, header]) => ({
    header,
    isPhoneNumber: true,
    getValue: (contact: ContactRow) => findValue(contact.phones, label),
  })),
  {
    header: 'Other phones',
    getValue: (contact) => formatLabelledValues(listOtherPhones(contact.phones)),
  },
  ...['Work', 'Home', 'Other'].flatMap(listPostalColumns),
  { header: 'Prefix', getValue: (contact) => contact.honorific },
  { header: 'Suffix', getValue: (contact) => contact.suffix },
  { header: 'Nickname', getValue: (contact) => contact.nickname },
  { header: 'Web pages', getValue: (contact) => joinValues(contact.urls) },
  { header: 'Messaging', getValue: (contact) => joinValues(contact.messagingAddresses) },
  { header: 'Birthday', getValue: (contact) => contact.birthday && formatDate(contact.birthday) },
  {
    header: 'Other dates',
    getValue: (contact) =>
      formatLabelledValues(
        contact.dates.map(({ label, value }) => ({ label, value: formatDate(value) })),
      ),
  },
  { header: 'Related people', getValue: (contact) => formatLabelledValues(contact.relations) },
  { header: 'Other details', getValue: (contact) => formatLabelledValues(contact.otherFields) },
  { header: 'Categories', getValue: (contact) => contact.categories.join('; ') },
  { header: 'Address book', getValue: (contact) => contact.folderPath },
  { header: 'Notes', getValue: (contact) => contact.noteText },
];

/** Writes one row per contact. */
export const contactCsvExporter: ExporterDefinition = {
  kinds: ['contact'],
  estimateBytes: (size) => size.recordBytes,
  createExporter(context) {
    const writer = createCsvWriter(context, 'Contacts.csv', COLUMNS);
    return {
      async writeItem({ record }, folder) {
        if (record.kind === 'contact') {
          writer.writeRow({ ...record, folderPath: folder.displayPath });
        }
      },
      finish: async () => writer.commit(),
    };
  },
};
