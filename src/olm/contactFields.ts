// The elements of a contact, without the prefix `OPFContact`, and the label of each.

export type FieldLabels = readonly (readonly [name: string, label: string])[];

export const PHONE_FIELDS: FieldLabels = [
  ['CopyCellPhone', 'Mobile'],
  ['CopyBusinessPhone', 'Work'],
  ['CopyBusinessPhone2', 'Work'],
  ['CopyHomePhone', 'Home'],
  ['CopyHomePhone2', 'Home'],
  ['MainPhone', 'Main'],
  ['CopyOtherPhone', 'Other'],
  ['CopyAssistantPhone', 'Assistant'],
  ['CopyRadioPhone', 'Radio'],
  ['CopyCustomPhone1', 'Custom 1'],
  ['CopyCustomPhone2', 'Custom 2'],
  ['CopyCustomPhone3', 'Custom 3'],
  ['CopyCustomPhone4', 'Custom 4'],
  ['CopyBusinessFax', 'Work fax'],
  ['CopyHomeFax', 'Home fax'],
  ['CopyOtherFax', 'Other fax'],
  ['CopyPager', 'Pager'],
];

/** Each name is the prefix of the five elements of one address. */
export const ADDRESS_FIELDS: FieldLabels = [
  ['CopyBusiness', 'Work'],
  ['CopyHome', 'Home'],
  ['CopyOther', 'Other'],
];

export const URL_FIELDS: FieldLabels = [
  ['CopyBusinessHomePage', 'Work'],
  ['CopyHomeWebPage', 'Home'],
];

export const DATE_FIELDS: FieldLabels = [
  ['CopyAnniversary', 'Anniversary'],
  ['CopyCustomDate1', 'Custom date 1'],
  ['CopyCustomDate2', 'Custom date 2'],
  ['CopyCustomDate3', 'Custom date 3'],
];

export const FOLLOW_UP_FIELDS: FieldLabels = [
  ['CopyStartDateTime', 'Follow-up start'],
  ['CopyDueDateTime', 'Follow-up due'],
];

export const RELATION_FIELDS: FieldLabels = [['CopySpousesName', 'Spouse']];

/** Any other element that has text is labelled with the words of its name. */
export const OTHER_FIELDS: FieldLabels = [
  ['CopyBusinessOffice', 'Office'],
  ['CopyAstrologySign', 'Astrological sign'],
  ['CopyCustom1Data', 'Custom 1'],
  ['CopyCustom2Data', 'Custom 2'],
  ['CopyCustom3Data', 'Custom 3'],
  ['CopyCustom4Data', 'Custom 4'],
  ['CopyCustom5Data', 'Custom 5'],
  ['CustomData5', 'Custom 5'],
  ['CustomData6', 'Custom 6'],
  ['CustomData7', 'Custom 7'],
  ['CustomData8', 'Custom 8'],
];

/** Outlook's own state, and the notes, which `readPlainText` reads. */
export const IGNORED_FIELDS = new Set([
  'AddPictureType',
  'CanDelete',
  'CanEdit',
  'CopyContactImage',
  'CopyNotes',
  'CopyNotesPlain',
  'ExchangeID',
  'GetFlagStatus',
  'IsJapaneseContact',
  'Type',
]);

/** The default address comes first; the numbered lists repeat addresses of the complete one. */
export const EMAIL_LISTS = [
  'CopyDefaultEmailAddress',
  'CopyEmailAddressList',
  'CopyEmailAddressList1',
  'CopyEmailAddressList2',
];

export const MESSAGING_LISTS = ['CopyDefaultIMAddress', 'CopyIMAddressList'];

/** Indexed by `OPFContactEmailAddressType`: 0 to 2 for email, and 3 to 5 for messaging. */
export const ADDRESS_TYPE_LABELS = ['Work', 'Home', 'Other', 'Work', 'Home', 'Other'];
