import { OUTPUT_DIRECTORIES } from '../../formats/outputDirectories';
import type { Job, OutputFormat } from '../../types/job';
import type { RecordKind } from '../../types/model';

export type ImportDestination = 'appleMail' | 'thunderbird' | 'calendar' | 'contacts' | 'notes';

export interface ImportGuide {
  destination: ImportDestination;
  appName: string;
  /** The output that the steps import. */
  output: OutputFormat;
  kinds: RecordKind[];
  /** Null when the app cannot import on a phone. */
  phoneSteps: string[] | null;
  /** "Mac" or "computer". */
  computerName: string;
  computerSteps: string[];
  tip: string;
}

const SEND_TO_MAC =
  'Tap “Share or save” and send the export to your Mac, by AirDrop, iCloud Drive or a USB drive.';
const SEND_TO_COMPUTER = 'Tap “Share or save” and send the export to your computer.';

/** Where two guides share a destination, the first whose output the job has is used. */
const IMPORT_GUIDES: ImportGuide[] = [
  {
    destination: 'appleMail',
    appName: 'Apple Mail',
    output: 'mbox',
    kinds: ['mail'],
    phoneSteps: null,
    computerName: 'Mac',
    computerSteps: [
      SEND_TO_MAC,
      'In Mail, choose File › Import Mailboxes, then “Files in mbox format”.',
      `Choose the “${OUTPUT_DIRECTORIES.mbox}” folder. Your emails appear in the sidebar under “Import”.`,
    ],
    tip: 'To read them on your phone too, drag the imported mailboxes into your email account.',
  },
  {
    destination: 'appleMail',
    appName: 'Apple Mail',
    output: 'eml',
    kinds: ['mail'],
    phoneSteps: null,
    computerName: 'Mac',
    computerSteps: [
      SEND_TO_MAC,
      'In Mail, choose Mailbox › New Mailbox, once for each of your folders.',
      `In Finder, open “${OUTPUT_DIRECTORIES.eml}” and drag each folder’s .eml files onto its mailbox.`,
    ],
    tip: 'With many folders, convert to MBOX instead. Mail imports those all at once.',
  },
  {
    destination: 'thunderbird',
    appName: 'Thunderbird',
    output: 'mbox',
    kinds: ['mail'],
    phoneSteps: null,
    computerName: 'computer',
    computerSteps: [
      SEND_TO_COMPUTER,
      'In Thunderbird, open Add-ons and Themes and install ImportExportTools NG.',
      'Right-click Local Folders, choose ImportExportTools NG, then import mbox files.',
      `Choose the .mbox files in “${OUTPUT_DIRECTORIES.mbox}”. Repeat for each folder inside it.`,
    ],
    tip: 'Each .mbox file becomes one folder in Thunderbird.',
  },
  {
    destination: 'thunderbird',
    appName: 'Thunderbird',
    output: 'eml',
    kinds: ['mail'],
    phoneSteps: null,
    computerName: 'computer',
    computerSteps: [
      SEND_TO_COMPUTER,
      'In Thunderbird, right-click Local Folders and choose New Folder.',
      `Open “${OUTPUT_DIRECTORIES.eml}” and drag the .eml files onto the new folder.`,
    ],
    tip: 'The ImportExportTools NG add-on can import all the folders at once.',
  },
  {
    destination: 'calendar',
    appName: 'Calendar',
    output: 'ics',
    kinds: ['event'],
    phoneSteps: null,
    computerName: 'Mac',
    computerSteps: [
      SEND_TO_MAC,
      'In Calendar, choose File › Import.',
      `Choose an .ics file in “${OUTPUT_DIRECTORIES.ics}”, and add it to a new calendar.`,
    ],
    tip: 'A large calendar comes in numbered parts. Add them all to the same calendar.',
  },
  {
    destination: 'contacts',
    appName: 'Contacts',
    output: 'vcf',
    kinds: ['contact', 'group'],
    phoneSteps: [
      `In Files, open the export, then the “${OUTPUT_DIRECTORIES.vcf}” folder.`,
      'Touch and hold a .vcf file, tap Share, then choose Contacts.',
      'Confirm that you want to add them all.',
    ],
    computerName: 'Mac',
    computerSteps: [
      SEND_TO_MAC,
      'In Contacts, choose File › Import.',
      `Choose the .vcf files in “${OUTPUT_DIRECTORIES.vcf}”.`,
    ],
    tip: 'Import on one device only. iCloud brings the contacts to the others.',
  },
  {
    destination: 'notes',
    appName: 'Notes',
    output: 'notesHtml',
    kinds: ['note'],
    phoneSteps: null,
    computerName: 'Mac',
    computerSteps: [
      SEND_TO_MAC,
      'In Notes, choose File › Import to Notes.',
      `Choose the “${OUTPUT_DIRECTORIES.notesHtml}” folder. Your notes appear under “Imported Notes”.`,
    ],
    tip: 'Notes may date them today. Each note shows its original date in its text.',
  },
];

/** Returns one guide for each destination that can import something the job wrote. */
export function listImportGuides(job: Pick<Job, 'outputs' | 'writtenCounts'>): ImportGuide[] {
  const guides = IMPORT_GUIDES.filter(
    ({ output, kinds }) =>
      job.outputs.includes(output) && kinds.some((kind) => job.writtenCounts[kind] > 0),
  );
  return guides.filter(
    (guide) => guide === guides.find(({ destination }) => destination === guide.destination),
  );
}
