import * as fc from 'fast-check';
import { buildOlm } from '../../../dev/fixtures/olmBuilder';
import { buildZip } from '../../../dev/fixtures/zipWriter';
import {
  IDLE_TASK,
  listItems,
  listStoredData,
  readAllItems,
} from '../../../tests/support/archiveState';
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
import { createSourceFile } from '../../../tests/support/sourceFiles';
import { createTestContext } from '../../../tests/support/testContext';
import { encodeUtf8 } from '../../utils/bytes';
import { openArchiveReader } from '../archives/archiveReader';
import { deleteArchive } from '../archives/deleteArchive';
import { importArchive } from './importArchive';

function setCentralField(fieldOffset, value) {
  return replaceByte(ARCHIVE_BYTES, findText(ARCHIVE_BYTES, CENTRAL_HEADER) + fieldOffset, value);
}

test.each([
  ['a .pst', 'pstFile', () => encodeUtf8('!BDN and more')],
  ['an empty file', 'notZip', () => new Uint8Array()],
  ['a text file', 'notZip', () => encodeUtf8('Hello, world')],
  ['an empty ZIP', 'notOlm', () => zipWithDeflate([])],
  ['a .docx', 'notOlm', () => zipWithDeflate([{ name: 'word/document.xml', content: '<w/>' }])],
  ['a zipped .olm', 'notOlm', () => zipWithDeflate([{ name: 'A.olm', content: ARCHIVE_BYTES }])],
  ['an encrypted ZIP', 'encryptedZip', () => setCentralField(8, 1)],
  ['a ZIP with bzip2', 'unsupportedCompression', () => setCentralField(10, 12)],
  ['an archive cut before its first item', 'damagedArchive', () => ARCHIVE_BYTES.subarray(0, 200)],
])('%s is refused with %s and leaves nothing', async (_input, code, buildInput) => {
  const context = await createTestContext();
  await expect(importArchive(context, createSourceFile(buildInput()))).rejects.toMatchObject({
    code,
  });
  expect(listStoredData(context)).toEqual([]);
});

describe('an incomplete archive', () => {
  test.each([
    ['end record', ARCHIVE_BYTES.length - 22],
    ['Zip64 locator', ARCHIVE_BYTES.length - 42],
    ['Zip64 end record', ARCHIVE_BYTES.length - END_RECORDS_LENGTH],
    ['central header', findText(ARCHIVE_BYTES, CENTRAL_HEADER, ARCHIVE_BYTES.length - 500)],
  ])('with a damaged %s yields every item', async (_structure, offset) => {
    const { archive } = await importIntoNewContext(replaceByte(ARCHIVE_BYTES, offset));
    expect(archive).toMatchObject({ isIncomplete: true, counts: { mail: 3, event: 3 } });
  });

  test('that ends inside a mail yields the items before it', async () => {
    const bytes = ARCHIVE_BYTES.subarray(0, findText(ARCHIVE_BYTES, 'Mail 2'));
    const { archive } = await importIntoNewContext(bytes);
    expect(archive).toMatchObject({ isIncomplete: true, counts: { mail: 2, event: 3 } });
  });

  test('that ends inside a calendar yields the whole events, undamaged', async () => {
    const bytes = ARCHIVE_BYTES.subarray(0, findText(ARCHIVE_BYTES, 'Event 2'));
    expect(await importErrorCodes(bytes)).toEqual({ 'Event 0': null, 'Event 1': null });
  });

  test('is recognized by a calendar with fewer records than it states', async () => {
    const { archive } = await importIntoNewContext({ events: [{}, { xml: '<appointmXnt/>' }] });
    expect(archive).toMatchObject({ isIncomplete: true, counts: { event: 1 } });
  });

  test('that ends with an attached ZIP file is not mistaken for that file', async () => {
    const content = zipWithDeflate([{ name: 'word/document.xml', content: '<w/>' }]);
    const bytes = buildOlm({ mails: [{}, { attachments: [{ content }] }] });
    const attachmentEnd = findText(bytes, 'PK\u0005\u0006') + 22;
    const { archive } = await importIntoNewContext(bytes.subarray(0, attachmentEnd));
    expect(archive).toMatchObject({ isIncomplete: true, counts: { mail: 1 } });
  });
});

describe('a CRC-32 mismatch', () => {
  const damageText = (text) => replaceByte(ARCHIVE_BYTES, findText(ARCHIVE_BYTES, text));

  test('in a mail keeps that mail readable, with a warning', async () => {
    const { context, archive } = await importIntoNewContext({ mails: [{ crc32: 1 }, {}] });
    const items = await readAllItems(context, archive.id);
    expect(items.map(({ record }) => record.warnings)).toEqual([
      [{ code: 'checksumMismatch', detail: '' }],
      [],
    ]);
  });

  test('in an attachment names that attachment', async () => {
    const { context, archive } = await importIntoNewContext(damageText('Attachment 1'));
    const { record } = (await readAllItems(context, archive.id))[1];
    expect(record.warnings).toEqual([{ code: 'attachmentDamaged', detail: 'Plan.txt' }]);
  });

  test('in a calendar marks each of its events', async () => {
    const { context, archive } = await importIntoNewContext(damageText('Event 1'));
    const events = listItems(context, archive.id).filter((item) => item.kind === 'event');
    expect(events.map((item) => item.errorCode)).toEqual(Array(3).fill('checksumMismatch'));
  });
});

describe('an unreadable record', () => {
  const BROKEN_MAIL = { xml: '<email><OPFMessageCopySubject>Q&amp;A</OPFMessageCopySubject><a>' };

  test('gets a row with its subject, beside the readable ones', async () => {
    const bytes = buildOlm({ mails: [BROKEN_MAIL, { subject: 'Fine' }] });
    expect(await importErrorCodes(bytes)).toEqual({ 'Q&A': 'malformedRecord', Fine: null });
  });

  test('does not take the rest of its collection with it', async () => {
    const events = [{ xml: '<appointment><OPFCalendarEventCopySummary>Cut' }, { summary: 'Fine' }];
    expect(await importErrorCodes(buildOlm({ events }))).toEqual({
      Cut: 'malformedRecord',
      Fine: null,
    });
  });

  test('is refused by the reader with its error code', async () => {
    const { context, archive } = await importIntoNewContext({ mails: [BROKEN_MAIL] });
    const reader = openArchiveReader(context, archive.id, IDLE_TASK);
    await expect(reader.readItem(listItems(context, archive.id)[0])).rejects.toMatchObject({
      code: 'malformedRecord',
    });
    reader.close();
  });

  test('represents a message entry without the mail that it states', async () => {
    const bytes = buildOlm({ mails: [{ xml: 'garbage' }] });
    expect(await importErrorCodes(bytes)).toEqual({ '': 'malformedRecord' });
  });

  test('represents a whole calendar that is not UTF-8', async () => {
    const content = encodeUtf8([...'<appointments></appointments>'].join('\0'));
    const bytes = buildZip([{ name: 'Local/Calendar/Calendar.xml', content }]);
    expect(await importErrorCodes(bytes)).toEqual({ '': 'unsupportedEncoding' });
  });

  test('represents a mail whose local header is damaged', async () => {
    const headerOffset =
      findText(ARCHIVE_BYTES, 'Local/com.microsoft.__Messages/Inbox/message_') - 30;
    expect(await importErrorCodes(replaceByte(ARCHIVE_BYTES, headerOffset))).toMatchObject({
      '': 'malformedRecord',
      'Mail 1': null,
    });
  });
});

test.each([
  ['stored', ARCHIVE_BYTES],
  ['deflated', zipWithDescriptors(listEntries(DESCRIPTION))],
])(
  'a mutated %s archive is either readable or refused for a known reason',
  async (_method, bytes) => {
    const context = await createTestContext();
    const knownReasons =
      /^(notZip|notOlm|damagedArchive|encryptedZip|unsupportedCompression|expansionLimit)$/;
    const offsetArbitrary = fc.oneof(
      fc.nat(bytes.length - 1),
      fc.integer({ min: findText(bytes, CENTRAL_HEADER), max: bytes.length - 1 }),
    );
    const mutationsArbitrary = fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { maxLength: 8 });
    const lengthArbitrary = fc.option(fc.nat(bytes.length), { freq: 2, nil: bytes.length });
    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, lengthArbitrary, async (mutations, length) => {
        const mutated = mutations.reduce((copy, change) => replaceByte(copy, ...change), bytes);
        const source = createSourceFile(mutated.subarray(0, length));
        const [{ value: archive, reason }] = await Promise.allSettled([
          importArchive(context, source),
        ]);
        if (archive) {
          await readAllItems(context, archive.id);
          await deleteArchive(context, archive.id);
        } else {
          expect(reason.code).toMatch(knownReasons);
        }
        expect(listStoredData(context)).toEqual([]);
      }),
      { seed: 1, numRuns: 100 },
    );
  },
);
