import { buildOlm, createRecords } from '../../dev/fixtures/olmBuilder';
import { listItems } from './archiveState';
import { importIntoNewContext } from './importContexts';

export const DESCRIPTION = {
  events: createRecords(3, (index) => ({ summary: `Event ${index}` })),
  mails: createRecords(3, (index) => ({
    subject: `Mail ${index}`,
    attachments: [{ name: 'Plan.txt', content: `Attachment ${index}` }],
  })),
};
export const ARCHIVE_BYTES = buildOlm(DESCRIPTION);
export const CENTRAL_HEADER = 'PK\u0001\u0002';
export const END_RECORDS_LENGTH = 98;

export function replaceByte(bytes, offset, value = bytes[offset] ^ 1) {
  const copy = bytes.slice();
  copy[offset] = value;
  return copy;
}

/** Returns each item's error code by its subject. */
export async function importErrorCodes(bytes) {
  const { context, archive } = await importIntoNewContext(bytes);
  return Object.fromEntries(
    listItems(context, archive.id).map((item) => [item.subject, item.errorCode]),
  );
}
