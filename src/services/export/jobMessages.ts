import type { JobLogEntry, OutputFormat } from '../../types/job';
import type { ItemWarning } from '../../types/recordParts';
import { getBaseName } from '../../utils/paths';
import { getCodeMessage } from '../errorMessages';

export const OUTPUT_NAMES: Record<OutputFormat, string> = {
  mbox: 'MBOX',
  eml: 'EML',
  ics: 'ICS',
  vcf: 'VCF',
  notesHtml: 'Notes HTML',
  csvMail: 'Email CSV',
  csvContacts: 'Contacts CSV',
  csvEvents: 'Calendar CSV',
  csvAddresses: 'Addresses CSV',
  pdf: 'PDF',
  html: 'Web pages',
  attachments: 'Attachments',
};

const WARNING_MESSAGES: Record<ItemWarning['code'], string> = {
  attachmentMissing: 'Outlook did not put an attachment in the archive',
  attachmentDamaged: 'An attachment is damaged in the archive and may not open',
  checksumMismatch: 'Converted, but it changed after Outlook exported it and may be damaged',
  previewOnly: 'Outlook exported only the first lines of this email',
  nonAsciiSource: 'Some characters may differ from the original email',
  unknownTimeZone: 'Its time zone is not known, so the time may be off',
  unknownRecurrence: 'Its repeat pattern is not known, so only the first date was kept',
  recurrenceAdjusted: 'Its repeat pattern was adjusted to fit the standard',
  implausibleDate: 'One of its dates looks wrong',
  photoSavedSeparately: 'Its photo is too large for Contacts and was saved beside the cards',
  cellShortened: 'A value was too long for a spreadsheet cell and was shortened',
};

export const REPEATED_MESSAGE_ID_NOTE =
  'A duplicate has the same Message-ID as another email in its folder. It is in your files, but Apple Mail drops it, so its count will be lower.';

export function getEntryTitle({ subject, itemKind, sourcePath }: JobLogEntry): string {
  const fileName = getBaseName(sourcePath);
  return subject || `No ${itemKind === 'mail' ? 'subject' : 'name'} (${fileName})`;
}

export function getEntryReason(entry: JobLogEntry): string {
  if (entry.severity === 'warning') {
    const message = WARNING_MESSAGES[entry.code];
    return entry.detail ? `${message}: ${entry.detail}` : message;
  }
  const { title } = getCodeMessage(entry.code);
  return entry.output ? `Not in ${OUTPUT_NAMES[entry.output]}: ${title}` : title;
}
