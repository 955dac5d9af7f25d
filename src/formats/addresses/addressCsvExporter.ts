import type { EventRecord } from '../../types/eventRecords';
import type { AddressCount, ExporterDefinition } from '../../types/exporter';
import type { MailRecord } from '../../types/mailRecords';
import type { Mailbox } from '../../types/recordParts';
import type { Task } from '../../types/task';
import { isInternetAddress } from '../../utils/mailbox';
import { collapseWhitespace } from '../../utils/text';
import { createCsvWriter, type CsvColumn } from '../csv/csvWriter';
import { findAddressesInBody, findAddressesInText, isMailboxAddress } from './findAddresses';

/** Room for about ten addresses that no other item has. */
const BYTES_PER_ITEM = 600;

const COLUMNS: CsvColumn<AddressCount>[] = [
  { header: 'Address', getValue: (row) => row.address },
  { header: 'Name', getValue: (row) => row.displayName },
  { header: 'Count', getValue: (row) => row.count },
];

function listMailboxes(record: MailRecord | EventRecord): Mailbox[] {
  const mailboxes =
    record.kind === 'mail'
      ? [
          ...record.from,
          record.sender,
          ...record.replyTo,
          ...record.to,
          ...record.cc,
          ...record.bcc,
        ]
      : [record.organizer, ...record.attendees];
  return mailboxes.filter((mailbox) => mailbox !== null);
}

/** Message IDs and content IDs look like addresses, and replies quote them. */
async function listTextAddresses(record: MailRecord | EventRecord, task: Task): Promise<string[]> {
  const isMail = record.kind === 'mail';
  const addresses = [
    ...findAddressesInText(isMail ? record.subject : `${record.summary}\n${record.location}`),
    ...(await findAddressesInBody(isMail ? record.body : record.description, task)),
  ];
  const ids = [
    ...record.attachments.map((attachment) => attachment.contentId),
    ...(isMail ? [record.messageId, ...record.inReplyTo, ...record.references] : []),
  ];
  const excludedIds = new Set(ids.map((id) => id?.toLowerCase()));
  return addresses.filter((address) => !excludedIds.has(address));
}

/** Outlook often repeats the address as the name, or wraps the name in quotes. */
function getDisplayName({ name, address }: Mailbox): string {
  const unquotedName = collapseWhitespace(name).replace(/^(["'])(.*)\1$/, '$2');
  return unquotedName.toLowerCase() === address.toLowerCase() ? '' : unquotedName;
}

/** Returns each lower-case address of the item once, with its display name or an empty string. */
async function collectAddresses(
  record: MailRecord | EventRecord,
  task: Task,
): Promise<Map<string, string>> {
  const textAddresses = await listTextAddresses(record, task);
  const namesByAddress = new Map(textAddresses.map((address) => [address, '']));
  for (const mailbox of listMailboxes(record)) {
    const address = mailbox.address.toLowerCase();
    if (isInternetAddress(address) && isMailboxAddress(address) && !namesByAddress.get(address)) {
      namesByAddress.set(address, getDisplayName(mailbox));
    }
  }
  return namesByAddress;
}

/** Writes one row per address, with the number of messages and events that contain it. */
export const addressCsvExporter: ExporterDefinition = {
  kinds: ['mail', 'event'],
  estimateBytes: (size) => size.itemCount * BYTES_PER_ITEM,
  createExporter: (context) => ({
    async writeItem({ record }) {
      if (record.kind === 'mail' || record.kind === 'event') {
        for (const [address, displayName] of await collectAddresses(record, context.task)) {
          context.addressCounter.addAddress(address, displayName);
        }
      }
    },
    async finish() {
      const writer = createCsvWriter(context, 'Addresses.csv', COLUMNS);
      for (const row of context.addressCounter.listAddresses()) {
        writer.writeRow(row);
        await context.task.yieldIfDue();
      }
      writer.commit();
    },
  }),
};
