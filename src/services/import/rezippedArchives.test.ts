import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { buildZip } from '../../../dev/fixtures/zipWriter';
import { describeFolders, readAllItems } from '../../../tests/support/archiveState';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { listEntries, zipWithDeflate, zipWithDescriptors } from '../../../tests/support/rezip';
import { listUnrecognizedEntries } from '../../database/archiveRepository';

const DOCX_BYTES = zipWithDescriptors([{ name: 'word/document.xml', content: '<w:document/>' }]);

const ENTRIES = listEntries({
  mails: [
    { folder: 'Boîte de réception', attachments: [{ name: 'Report.docx', content: DOCX_BYTES }] },
    { folder: 'Boîte de réception', subject: '会議', text: 'こんにちは' },
    { folder: 'News: daily', attachments: [{ content: 'x'.repeat(300_000) }] },
    ...createRecords(3, () => ({ folder: 'Inbox/Clients', account: 'ada@example.com' })),
  ],
  emptyMailFolders: [{ folder: 'Drafts' }],
  events: [{ uid: null }, { attachments: [{ content: 'agenda' }] }],
  contacts: createRecords(2),
  notes: createRecords(1),
});

function renameEntries(getName) {
  return ENTRIES.map((entry) => ({ ...entry, name: getName(entry.name) }));
}

function rewriteXml(rewrite) {
  return ENTRIES.map(({ name, content }) => ({
    name,
    content: name.endsWith('.xml') ? rewrite(new TextDecoder().decode(content)) : content,
  }));
}

/** Everything about an import that must not depend on how the archive was packed. */
async function describeImport(bytes) {
  const { context, archive } = await importIntoNewContext(bytes);
  const items = (await readAllItems(context, archive.id)).map(
    ({ item, record, attachmentBytes }) => ({
      ordinal: item.ordinal,
      subject: item.subject,
      dateUtc: item.dateUtc,
      errorCode: item.errorCode,
      body: record.body,
      uid: record.series?.uid,
      attachments: attachmentBytes.map((content) => content?.join()),
    }),
  );
  return {
    items,
    folders: describeFolders(context, archive.id),
    isIncomplete: archive.isIncomplete,
    unrecognizedEntries: listUnrecognizedEntries(context.database, archive.id, 10),
  };
}

const FINDER_ENTRIES = [
  ...renameEntries((name) => `My Archive/${name}`.normalize('NFD')),
  { name: 'My Archive/.DS_Store', content: 'junk' },
  {
    name: '__MACOSX/My Archive/Local/com.microsoft.__Messages/A/._message_00000.xml',
    content: 'x',
  },
];

test.each([
  ['deflate', () => zipWithDeflate(ENTRIES)],
  ['classic headers without compression', () => zipWithDeflate(ENTRIES, 0)],
  ['data descriptors', () => zipWithDescriptors(ENTRIES)],
  ['a wrapping directory, NFD names and __MACOSX', () => zipWithDescriptors(FINDER_ENTRIES)],
  ['backslashes in names', () => buildZip(renameEntries((name) => name.replaceAll('/', '\\')))],
  ['its entries in reverse order', () => buildZip([...ENTRIES].reverse())],
  ['a BOM', () => buildZip(rewriteXml((xml) => `\ufeff${xml}`))],
  [
    'XML declarations',
    () => buildZip(rewriteXml((xml) => `<?xml version="1.0" encoding="UTF-8"?>\n${xml}`)),
  ],
  ['indented XML', () => buildZip(rewriteXml((xml) => xml.replace(/><(?!\/)/g, '>\r\n  <')))],
  [
    'control characters in a body',
    () => buildZip(rewriteXml((xml) => xml.replaceAll('こんに', 'こ\0ん\u000bに'))),
  ],
])('an archive with %s gives the same result as a clean one', async (_variant, buildVariant) => {
  expect(await describeImport(buildVariant())).toEqual(await describeImport(buildZip(ENTRIES)));
});

test('attachments are found after unzipping changed their folder name', async () => {
  const renamed = await describeImport(buildZip(renameEntries((name) => name.replace(':', '_'))));
  expect(renamed.items).toEqual((await describeImport(buildZip(ENTRIES))).items);
});

test('an archive with data descriptors and no end record is recovered in full', async () => {
  const recovered = await describeImport(zipWithDescriptors(ENTRIES).subarray(0, -10));
  expect(recovered).toEqual({ ...(await describeImport(buildZip(ENTRIES))), isIncomplete: true });
});
