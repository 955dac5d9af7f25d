import { buildMailXml } from '../../../dev/fixtures/mailXml';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { describeFolders, listItems, readAllItems } from '../../../tests/support/archiveState';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { createSourceFile } from '../../../tests/support/sourceFiles';
import { createTestContext } from '../../../tests/support/testContext';
import { listUnrecognizedEntries } from '../../database/archiveRepository';
import { encodeUtf8 } from '../../utils/bytes';
import { findArchiveDetails } from '../archives/archiveQueries';
import { MAX_FOLDER_DEPTH } from './folderRegistry';
import { importArchive } from './importArchive';

const INBOX = 'Local/com.microsoft.__Messages/Inbox';

describe('counts', () => {
  test.each([
    ['2011', '2011'],
    ['2016', '2016plus'],
  ])('an Outlook %s archive is read in full', async (outlookVersion, expectedVersion) => {
    const { archive } = await importIntoNewContext({ ...STANDARD_ARCHIVE, outlookVersion });
    expect(archive).toMatchObject({
      outlookVersion: expectedVersion,
      counts: { mail: 50, event: 5, contact: 10, note: 3 },
      isIncomplete: false,
    });
  });

  test('an archive without items is valid', async () => {
    const { archive } = await importIntoNewContext({});
    expect(archive.counts).toEqual({ mail: 0, event: 0, contact: 0, note: 0 });
  });

  test('tasks and groups are counted apart', async () => {
    const { archive } = await importIntoNewContext({
      tasks: createRecords(3),
      groups: createRecords(2),
    });
    expect(archive).toMatchObject({
      taskCount: 3,
      groupCount: 2,
      counts: { event: 0, contact: 0 },
    });
  });

  test('mails with only a preview are counted', async () => {
    const { archive } = await importIntoNewContext({ mails: [{}, { text: null, preview: 'Hi' }] });
    expect(archive.previewOnlyCount).toBe(1);
  });

  test('a message entry with several mails gives an item for each', async () => {
    const content = `<emails>${buildMailXml({ subject: 'A' })}${buildMailXml({ subject: 'B' })}</emails>`;
    const { context, archive } = await importIntoNewContext({
      extraEntries: [{ name: `${INBOX}/message_00000.xml`, content }],
    });
    const items = await readAllItems(context, archive.id);
    expect(items.map(({ record }) => record.subject)).toEqual(['A', 'B']);
  });

  test('the overview adds up mail per year and the date span', async () => {
    const sentTimes = ['2021-05-01T00:00:00Z', '2012-03-04T09:00:00Z', '2021-12-31T23:00:00Z'];
    const { context, archive } = await importIntoNewContext({
      mails: sentTimes.map((sentTime) => ({ sentTime })),
    });
    expect(findArchiveDetails(context, archive.id).overview).toMatchObject({
      mailPerYear: [
        { year: 2012, count: 1 },
        { year: 2021, count: 2 },
      ],
      dateSpan: { first: Date.parse(sentTimes[1]), last: Date.parse(sentTimes[2]) },
    });
  });
});

describe('folders', () => {
  test('the tree keeps accounts, nesting and empty mail folders', async () => {
    const { context, archive } = await importIntoNewContext({
      mails: [{ folder: 'Inbox' }, { folder: 'Inbox/Clients/東京', account: 'ada@example.com' }],
      emptyMailFolders: [{ folder: 'Drafts' }],
      events: [{ folder: 'Kalendarz/Holidays' }],
    });
    expect(describeFolders(context, archive.id)).toEqual([
      'calendar Kalendarz/Holidays: 1',
      'calendar Kalendarz: 0',
      'mail Drafts: 0',
      'mail Inbox: 1',
      'mail ada@example.com/Inbox/Clients/東京: 1',
      'mail ada@example.com/Inbox/Clients: 0',
      'mail ada@example.com/Inbox: 0',
    ]);
  });

  test('a mail folder named Notes stays apart from the notes', async () => {
    const { context, archive } = await importIntoNewContext({
      mails: [{ folder: 'Notes' }],
      notes: [{}],
    });
    expect(describeFolders(context, archive.id)).toEqual(['mail Notes: 1', 'notes Notes: 1']);
  });

  test('levels past the depth limit join the name of the last folder', async () => {
    const folder = Array.from({ length: MAX_FOLDER_DEPTH + 5 }, (_, level) => level).join('/');
    const { context, archive } = await importIntoNewContext({ mails: [{ folder }] });
    const folders = describeFolders(context, archive.id);
    expect(folders).toHaveLength(MAX_FOLDER_DEPTH);
    expect(folders).toContain(`mail ${folder}: 1`);
  });

  test('message numbers sort by value', async () => {
    const extraEntries = ['100000', '99999'].map((subject) => ({
      name: `${INBOX}/message_${subject}.xml`,
      content: `<emails>${buildMailXml({ subject })}</emails>`,
    }));
    const { context, archive } = await importIntoNewContext({ extraEntries });
    expect(listItems(context, archive.id).map((item) => item.subject)).toEqual(['99999', '100000']);
  });
});

describe('attachments', () => {
  async function importAttachmentBytes(description) {
    const { context, archive } = await importIntoNewContext(description);
    return (await readAllItems(context, archive.id)).map((result) => result.attachmentBytes);
  }

  test('mails that share a Message-ID keep their own attachments', async () => {
    const mails = ['first', 'second'].map((content) => ({
      messageId: 'same@example.com',
      attachments: [{ content }],
    }));
    expect(await importAttachmentBytes({ mails })).toEqual([
      [encodeUtf8('first')],
      [encodeUtf8('second')],
    ]);
  });

  test('two mails can name one payload', async () => {
    const entryName = `${INBOX}/com.microsoft.__Attachments/shared_0000`;
    const mails = ['data', null].map((content) => ({ attachments: [{ entryName, content }] }));
    expect(await importAttachmentBytes({ mails })).toEqual([
      [encodeUtf8('data')],
      [encodeUtf8('data')],
    ]);
  });

  test('a missing payload leaves the mail and its other attachments readable', async () => {
    const mails = [{ attachments: [{ content: null }, { content: 'kept' }] }];
    expect(await importAttachmentBytes({ mails })).toEqual([[null, encodeUtf8('kept')]]);
  });

  test('an event keeps its attachment', async () => {
    const events = [{ attachments: [{ content: 'agenda' }] }, {}];
    expect(await importAttachmentBytes({ events })).toEqual([[encodeUtf8('agenda')], []]);
  });

  test('a payload whose name ends in .xml is no item', async () => {
    const entryName = `${INBOX}/com.microsoft.__Attachments/message_00001.xml`;
    const content = `<emails>${buildMailXml({})}</emails>`;
    const { archive } = await importIntoNewContext({
      mails: [{ attachments: [{ entryName, content }] }],
    });
    expect(archive.counts.mail).toBe(1);
  });
});

test('files that belong to no item are recorded for the log', async () => {
  const names = [
    'Local/Rules.xml',
    'Local/Profile.plist',
    `${INBOX}/com.microsoft.__Attachments/x`,
  ];
  const { context, archive } = await importIntoNewContext({
    extraEntries: names.map((name) => ({ name, content: '<rules></rules>' })),
  });
  expect(listUnrecognizedEntries(context.database, archive.id, 10)).toEqual(names);
});

test.each([
  ['Work 2012.olm', 'Work 2012'],
  ['Work.OLM', 'Work'],
  ['Work.olm.zip', 'Work'],
  ['.olm', 'Archive'],
])('the file %s becomes the archive %s', async (fileName, expectedName) => {
  const archive = await importArchive(await createTestContext(), createSourceFile({}, fileName));
  expect(archive.displayName).toBe(expectedName);
});

test('progress is published during the import and cleared after it', async () => {
  const context = await createTestContext();
  const source = createSourceFile(STANDARD_ARCHIVE);
  const reports = [];
  context.store.subscribe(({ importProgress }) => reports.push(importProgress));
  await importArchive(context, source);
  expect(reports[0]).toMatchObject({ processedBytes: 0, totalBytes: source.size });
  expect(reports[1].processedBytes).toBeGreaterThan(0);
  expect(reports.at(-1)).toBeNull();
});
