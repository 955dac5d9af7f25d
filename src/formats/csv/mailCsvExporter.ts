import { UTC } from '../../calendar/timeZones';
import { formatZonedTime, recoverLocalDate } from '../../calendar/wallTime';
import type { ExporterDefinition } from '../../types/exporter';
import type { MailRecord } from '../../types/mailRecords';
import type { Mailbox } from '../../types/recordParts';
import { getBodyText } from '../../utils/htmlToText';
import { formatMailbox } from '../../utils/mailbox';
import { createCsvWriter, type CsvColumn, MAX_CELL_LENGTH } from './csvWriter';

const PRIORITY_LABELS = { high: 'High', normal: 'Normal', low: 'Low' };

interface MailRow {
  mail: MailRecord;
  folderPath: string;
}

function formatMailboxes(mailboxes: Mailbox[]): string {
  return mailboxes.map(formatMailbox).join('; ');
}

const COLUMNS: CsvColumn<MailRow>[] = [
  { header: 'Date', getValue: ({ mail }) => formatZonedTime(mail.date, UTC) },
  // The archive does not keep the sender's offset.
  { header: 'Time zone', getValue: () => 'UTC' },
  { header: 'Folder', getValue: ({ folderPath }) => folderPath },
  { header: 'Subject', getValue: ({ mail }) => mail.subject },
  { header: 'From name', getValue: ({ mail }) => mail.from.map(({ name }) => name).join('; ') },
  {
    header: 'From address',
    getValue: ({ mail }) => mail.from.map(({ address }) => address).join('; '),
  },
  { header: 'To', getValue: ({ mail }) => formatMailboxes(mail.to) },
  { header: 'Cc', getValue: ({ mail }) => formatMailboxes(mail.cc) },
  { header: 'Bcc', getValue: ({ mail }) => formatMailboxes(mail.bcc) },
  { header: 'Reply to', getValue: ({ mail }) => formatMailboxes(mail.replyTo) },
  {
    header: 'Received',
    getValue: ({ mail }) =>
      mail.receivedAt === null ? null : formatZonedTime(mail.receivedAt, UTC),
  },
  { header: 'Read', getValue: ({ mail }) => (mail.isRead ? 'Yes' : 'No') },
  { header: 'Flagged', getValue: ({ mail }) => (mail.isFlagged ? 'Yes' : 'No') },
  {
    header: 'Follow up by',
    getValue: ({ mail }) =>
      mail.followUp.dueAt === null ? null : recoverLocalDate(mail.followUp.dueAt, null),
  },
  { header: 'Priority', getValue: ({ mail }) => PRIORITY_LABELS[mail.priority] },
  { header: 'Categories', getValue: ({ mail }) => mail.categories.join('; ') },
  { header: 'Attachment count', getValue: ({ mail }) => mail.attachments.length },
  {
    header: 'Attachments',
    getValue: ({ mail }) => mail.attachments.map(({ fileName }) => fileName).join('; '),
  },
  { header: 'Message ID', getValue: ({ mail }) => mail.messageId },
  { header: 'Body', getValue: ({ mail }) => getBodyText(mail.body, MAX_CELL_LENGTH + 1).trim() },
];

/** Writes one row per message. */
export const mailCsvExporter: ExporterDefinition = {
  kinds: ['mail'],
  // The XML holds each body twice, and with its markup.
  estimateBytes: (size) => Math.ceil(size.recordBytes / 2),
  createExporter(context) {
    const writer = createCsvWriter(context, 'Mail.csv', COLUMNS);
    return {
      async writeItem({ record }, folder) {
        if (record.kind === 'mail') {
          writer.writeRow({ mail: record, folderPath: folder.displayPath });
        }
      },
      finish: async () => writer.commit(),
    };
  },
};
