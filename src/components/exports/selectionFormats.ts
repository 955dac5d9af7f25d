import type { IconName } from '../../constants/itemKinds';
import { getExporterDefinition } from '../../services/export/exporterRegistry';
import { OUTPUT_NAMES } from '../../services/export/jobMessages';
import type { OutputFormat } from '../../types/job';
import type { ItemKind } from '../../types/model';
import { formatList } from '../../utils/format';

interface SelectionFormat {
  title: string;
  caption: string;
  icon: IconName;
  outputs: OutputFormat[];
}

const NATIVE_OUTPUTS: Record<ItemKind, OutputFormat> = {
  mail: 'eml',
  event: 'ics',
  contact: 'vcf',
  note: 'notesHtml',
};

const NATIVE_LABELS: Record<ItemKind, Omit<SelectionFormat, 'outputs'>> = {
  mail: {
    title: 'Email files (EML)',
    caption: 'One file per email, for any mail app',
    icon: 'mail-outline',
  },
  event: {
    title: 'Calendar file (ICS)',
    caption: 'For Apple Calendar and other calendar apps',
    icon: 'calendar-outline',
  },
  contact: {
    title: 'Contact cards (VCF)',
    caption: 'For Apple Contacts and other address books',
    icon: 'person-outline',
  },
  note: {
    title: 'Notes (HTML)',
    caption: 'For Apple Notes and other notes apps',
    icon: 'document-text-outline',
  },
};

const OTHER_FORMATS: SelectionFormat[] = [
  {
    title: 'Mailbox (MBOX)',
    caption: 'One file per folder, for Apple Mail',
    icon: 'file-tray-full-outline',
    outputs: ['mbox'],
  },
  { title: 'PDF', caption: 'One PDF per item', icon: 'print-outline', outputs: ['pdf'] },
  {
    title: 'Web pages',
    caption: 'With an index, for any browser',
    icon: 'globe-outline',
    outputs: ['html'],
  },
  {
    title: 'Spreadsheet (CSV)',
    caption: 'One row per item',
    icon: 'grid-outline',
    outputs: ['csvMail', 'csvEvents', 'csvContacts'],
  },
  {
    title: 'Attachments',
    caption: 'Only the attached files',
    icon: 'attach-outline',
    outputs: ['attachments'],
  },
  {
    title: 'Email addresses',
    caption: 'Every address once, as CSV',
    icon: 'at-outline',
    outputs: ['csvAddresses'],
  },
];

function getNativeFormat(kinds: readonly ItemKind[]): SelectionFormat {
  const outputs = kinds.map((kind) => NATIVE_OUTPUTS[kind]);
  const [onlyKind] = kinds;
  if (onlyKind && kinds.length === 1) {
    return { ...NATIVE_LABELS[onlyKind], outputs };
  }
  const caption = formatList(outputs.map((output) => OUTPUT_NAMES[output]));
  return { title: 'Files for other apps', caption, icon: 'documents-outline', outputs };
}

/** Returns the formats that write at least one of `kinds`. */
export function listSelectionFormats(kinds: readonly ItemKind[]): SelectionFormat[] {
  const writesKinds = (output: OutputFormat): boolean =>
    kinds.some((kind) => getExporterDefinition(output).kinds.includes(kind));
  return [getNativeFormat(kinds), ...OTHER_FORMATS]
    .map((format) => ({ ...format, outputs: format.outputs.filter(writesKinds) }))
    .filter(({ outputs }) => outputs.length > 0);
}
