import fs from 'node:fs';
import { basename } from 'node:path';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { createDirectoryReader, importFixture } from '../../../tests/support/fixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { getJobOutputPath } from '../export/jobOutput';
import { waitForJob } from '../export/startJob';
import { listAttachmentKeys, listCategoryTotals, listGalleryPage } from './galleryQueries';
import { requestPreview } from './previewFiles';
import { startAttachmentJob } from './saveAttachments';

const GENERIC_TYPE = 'application/octet-stream';
const MAILS = [
  {
    sentTime: '2020-01-01T00:00:00',
    html: '<img src="cid:logo">',
    attachments: [
      { name: 'logo.png', mimeType: 'image/png', contentId: 'logo', content: 'a' },
      { name: 'Beach.JPG', mimeType: GENERIC_TYPE, content: 'aaaaa' },
      { name: 'absent.pdf', content: null },
    ],
  },
  {
    sentTime: '2022-01-01T00:00:00',
    attachments: [
      { name: 'Lease.pdf', mimeType: GENERIC_TYPE, content: 'aaa' },
      { name: 'Budget.xlsx', mimeType: GENERIC_TYPE, content: 'aaaa' },
      { name: 'backup.zip', mimeType: GENERIC_TYPE, content: 'aa' },
    ],
  },
];

async function createGallery(mails = MAILS, unlocked = true) {
  const context = await createTestContext({ unlocked });
  const { id: archiveId } = await importFixture(context, { mails });
  return { context, archiveId, query: { archiveId, category: null, order: 'newest' } };
}

const listNames = (entries) => entries.map(({ fileName }) => fileName);

test.each([
  ['photo', 'Beach.JPG'],
  ['pdf', 'Lease.pdf'],
  ['document', 'Budget.xlsx'],
  ['inlineImage', 'logo.png'],
  ['other', 'backup.zip'],
])('the %s category holds only %s', async (category, expectedName) => {
  const { context, query } = await createGallery();

  expect(listNames(listGalleryPage(context, { ...query, category }, null))).toEqual([expectedName]);
});

test.each([
  ['newest', ['backup.zip', 'Budget.xlsx', 'Lease.pdf', 'Beach.JPG', 'logo.png']],
  ['oldest', ['logo.png', 'Beach.JPG', 'Lease.pdf', 'Budget.xlsx', 'backup.zip']],
  ['largest', ['Beach.JPG', 'Budget.xlsx', 'Lease.pdf', 'backup.zip', 'logo.png']],
])('sorts by %s', async (order, expectedNames) => {
  const { context, query } = await createGallery();

  expect(listNames(listGalleryPage(context, { ...query, order }, null))).toEqual(expectedNames);
});

test.each(['newest', 'oldest', 'largest'])(
  'pages in %s order hold entries with equal keys once',
  async (order) => {
    const mails = createRecords(100, () => ({ sentTime: 0, attachments: [{ content: 'a' }] }));
    const { context, query } = await createGallery(mails);

    const firstPage = listGalleryPage(context, { ...query, order }, null);
    const secondPage = listGalleryPage(context, { ...query, order }, firstPage.at(-1));

    const ids = [...firstPage, ...secondPage].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([100, 100]);
  },
);

test('totals leave out an attachment that the archive lacks', async () => {
  const { context, archiveId } = await createGallery();

  expect(listCategoryTotals(context, archiveId)).toContainEqual({
    category: 'pdf',
    count: 1,
    byteCount: 3,
  });
});

test('the gallery is locked for a free user', async () => {
  const { context, query } = await createGallery(MAILS, false);

  expect(() => listGalleryPage(context, query, null)).toThrow(
    expect.objectContaining({ code: 'locked' }),
  );
});

test('saving writes the selected attachments and no other', async () => {
  const { context, archiveId, query } = await createGallery();
  const keys = listAttachmentKeys(context, { ...query, category: 'pdf' });

  const { id } = await startAttachmentJob(context, archiveId, keys);

  const output = createDirectoryReader(getJobOutputPath(context, await waitForJob(context, id)));
  expect(output.listFiles().map((path) => basename(path))).toEqual(['Lease.pdf']);
});

test('a released preview leaves no file', async () => {
  const { context, query } = await createGallery();
  const [key] = listAttachmentKeys(context, { ...query, category: 'photo' });
  let releasePreview;
  const uri = await new Promise(
    (resolve) => (releasePreview = requestPreview(context, key, resolve)),
  );
  expect(fs.readFileSync(decodeURIComponent(uri.slice('file://'.length)), 'utf8')).toBe('aaaaa');

  await releasePreview();

  expect(fs.readdirSync(`${context.fileSystem.directories.temporary}/archive-1`)).toEqual([]);
});
