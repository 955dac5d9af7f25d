import type { ItemWarning, Mailbox } from './recordParts';
import type { Timestamp } from './time';

/** `label` is the English text shown beside the value, such as `Work fax`. */
export interface LabelledValue<Value = string> {
  label: string;
  value: Value;
}

export interface PostalAddress {
  street: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
}

/** `year` is null when it is unknown. `month` is 1-based. */
export interface ContactDate {
  year: number | null;
  month: number;
  day: number;
}

export interface ContactPhoto {
  mimeType: string;
  /** Without whitespace. */
  base64: string;
}

export interface ContactRecord {
  kind: 'contact';
  /** Never empty: falls back to the name parts, the company, then an email address. */
  displayName: string;
  honorific: string;
  givenName: string;
  middleName: string;
  familyName: string;
  suffix: string;
  nickname: string;
  company: string;
  department: string;
  jobTitle: string;
  /** The default address comes first. */
  emails: LabelledValue[];
  phones: LabelledValue[];
  addresses: LabelledValue<PostalAddress>[];
  urls: LabelledValue[];
  messagingAddresses: LabelledValue[];
  birthday: ContactDate | null;
  dates: LabelledValue<ContactDate>[];
  relations: LabelledValue[];
  /** Office, interests, custom fields and any unrecognized field. */
  otherFields: LabelledValue[];
  noteText: string;
  photo: ContactPhoto | null;
  modifiedAt: Timestamp | null;
  categories: string[];
  warnings: ItemWarning[];
}

export interface GroupRecord {
  kind: 'group';
  displayName: string;
  members: Mailbox[];
  modifiedAt: Timestamp | null;
  categories: string[];
  warnings: ItemWarning[];
}
