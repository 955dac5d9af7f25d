import { buildOlm, createRecords } from '../../../dev/fixtures/olmBuilder';
import { listItems, readAllItems } from '../../../tests/support/archiveState';
import {
  ARCHIVE_BYTES,
  CENTRAL_HEADER,
  DESCRIPTION,
  END_RECORDS_LENGTH,
  importErrorCodes,
  replaceByte,
} from '../../../tests/support/damagedArchives';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import {
  findText,
  listEntries,
  zipWithDeflate,
  zipWithDescriptors,
} from '../../../tests/support/rezip';
import { concatenateBytes } from '../../utils/bytes';

// No archive here has a usable central directory.

const SECOND_MAIL_NAME = 'Local/com.microsoft.__Messages/Inbox/message_00001.xml';
const LOCAL_HEADER_LENGTH = 30;
const ITEMS_WITHOUT_SECOND_MAIL = {
  'Event 0': null,
  'Event 1': null,
  'Event 2': null,
  'Mail 0': null,
  'Mail 2': null,
};
const removeDirectory = (bytes) => bytes.subarray(0, findText(bytes, CENTRAL_HEADER));
const STORED_BYTES = removeDirectory(ARCHIVE_BYTES);
const REZIPPED_BYTES = removeDirectory(zipWithDescriptors(listEntries(DESCRIPTION)));

test.each([
  ['signature', 0, 0],
  ['encryption flag', 6, 1],
  ['method', 8, 99],
])('a header with a damaged %s loses only its own entry', async (_field, fieldOffset, value) => {
  for (const bytes of [STORED_BYTES, REZIPPED_BYTES]) {
    const offset = findText(bytes, SECOND_MAIL_NAME) - LOCAL_HEADER_LENGTH + fieldOffset;
    expect(await importErrorCodes(replaceByte(bytes, offset, value))).toEqual(
      ITEMS_WITHOUT_SECOND_MAIL,
    );
  }
});

test('a header that states too large a size loses nothing', async () => {
  const extraFieldOffset = findText(STORED_BYTES, SECOND_MAIL_NAME) + SECOND_MAIL_NAME.length;
  const bytes = replaceByte(STORED_BYTES, extraFieldOffset + 15, 0x7f);
  expect(await importErrorCodes(bytes)).toEqual({ ...ITEMS_WITHOUT_SECOND_MAIL, 'Mail 1': null });
});

test('a mail whose data descriptor is damaged is kept with a warning', async () => {
  const offset = findText(REZIPPED_BYTES, 'PK\u0007\b', findText(REZIPPED_BYTES, SECOND_MAIL_NAME));
  expect(await importErrorCodes(replaceByte(REZIPPED_BYTES, offset))).toEqual({
    ...ITEMS_WITHOUT_SECOND_MAIL,
    'Mail 1': 'checksumMismatch',
  });
});

test('a .docx behind a damaged header adds no entry', async () => {
  const content = zipWithDeflate([{ name: 'notes.xml', content: '<notes><note/></notes>' }]);
  const bytes = buildOlm({ mails: [{ messageId: 'report', attachments: [{ content }] }] });
  const payloadName = 'Local/com.microsoft.__Messages/Inbox/com.microsoft.__Attachments/report';
  const headerOffset = findText(bytes, payloadName) - LOCAL_HEADER_LENGTH;
  const damagedBytes = replaceByte(bytes.subarray(0, -END_RECORDS_LENGTH), headerOffset);
  const { context, archive } = await importIntoNewContext(damagedBytes);
  const items = await readAllItems(context, archive.id);
  expect(items.map(({ attachmentBytes }) => attachmentBytes)).toEqual([[null]]);
});

test('a re-zipped calendar that is cut short yields its whole events, undamaged', async () => {
  const events = createRecords(200, (index) => ({ summary: `Event ${index}` }));
  const calendar = listEntries({ events }).filter(({ name }) => name.endsWith('Calendar.xml'));
  const bytes = removeDirectory(zipWithDescriptors(calendar));

  const errorCodes = await importErrorCodes(bytes.subarray(0, bytes.length * 0.9));

  const eventCount = Object.keys(errorCodes).length;
  expect(eventCount).toBeGreaterThan(150);
  expect(Object.entries(errorCodes)).toEqual(
    events.slice(0, eventCount).map(({ summary }) => [summary, null]),
  );
});

describe('a re-zipped archive that ends with 8 MB of filler', () => {
  const appendFiller = (bytes, value) =>
    concatenateBytes([bytes, new Uint8Array(8_000_000).fill(value)]);
  const lastDescriptorOffset = REZIPPED_BYTES.length - 16;

  test('in place of its last descriptor yields every item', async () => {
    const bytes = appendFiller(REZIPPED_BYTES.subarray(0, lastDescriptorOffset), 0xff);
    expect(await importErrorCodes(bytes)).toEqual({ ...ITEMS_WITHOUT_SECOND_MAIL, 'Mail 1': null });
  });

  test('from inside its last mail does not inflate the zeros', async () => {
    const bytes = appendFiller(REZIPPED_BYTES.subarray(0, lastDescriptorOffset - 100), 0);
    const { context, archive } = await importIntoNewContext(bytes);
    expect(listItems(context, archive.id).at(-1).sourceRange.length).toBeLessThan(1_000_000);
  });
});

test('an encrypted ZIP is still refused as encrypted', async () => {
  const bytes = zipWithDeflate([{ name: 'Local/Notes/Notes.xml', content: 'ciphertext' }]);
  await expect(importErrorCodes(replaceByte(removeDirectory(bytes), 6, 1))).rejects.toMatchObject({
    code: 'encryptedZip',
  });
});
