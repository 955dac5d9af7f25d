import fs from 'node:fs';
import { createDirectoryReader, importFixture } from '../../../tests/support/fixtures';
import { createTemporaryDirectory, createTestContext } from '../../../tests/support/testContext';
import { getJobOutputPath } from '../../services/export/jobOutput';
import { runJob } from '../../services/export/startJob';
import { convertHtmlToText } from '../../utils/htmlToText';
import { MAX_PART_LENGTH } from './combinedPdfExporter';

/** Runs a PDF job with a printer that saves its input, so each file holds the printed document. */
async function exportPrintedDocuments(description, options = {}) {
  const printToFile = async (html) => {
    if (html.includes('Unprintable')) {
      throw new Error('The web content process ended');
    }
    const path = `${createTemporaryDirectory()}/printed`;
    fs.writeFileSync(path, html);
    return path;
  };
  const context = await createTestContext({
    unlocked: true,
    wrapAdapters: () => ({ printer: { printToFile } }),
  });
  const archive = await importFixture(context, description);
  const job = await runJob(context, { archiveId: archive.id, outputs: ['pdf'], options });
  const { listFiles, readText } = createDirectoryReader(getJobOutputPath(context, job));
  const paths = listFiles().filter((file) => file.endsWith('.pdf'));
  return { job, paths, documents: paths.map(readText) };
}

test('each item of each kind gets a PDF', async () => {
  const { paths } = await exportPrintedDocuments({
    mails: [{}],
    events: [{}],
    contacts: [{}],
    groups: [{}],
    notes: [{}],
    tasks: [{}],
  });

  expect(paths.map((path) => path.split('/')[1])).toEqual([
    'Calendars',
    'Contacts',
    'Contacts',
    'Email',
    'Notes',
    'Tasks',
  ]);
});

test('a PDF names the attachments', async () => {
  const { documents } = await exportPrintedDocuments({
    mails: [{ attachments: [{ name: '見積書.pdf', content: 'abc' }] }],
  });

  expect(convertHtmlToText(documents[0])).toContain('Attachments 見積書.pdf 3 bytes');
});

test('an item that fails to print is skipped and the next is printed', async () => {
  const { job, paths } = await exportPrintedDocuments({
    mails: [{ subject: 'Unprintable' }, { subject: 'Lease' }],
  });

  expect(job).toMatchObject({ state: 'done', skipped: 1 });
  expect(paths).toEqual([expect.stringContaining('Lease')]);
});

describe('combinesPdf', () => {
  const exportCombined = (mails) => exportPrintedDocuments({ mails }, { combinesPdf: true });

  test('mails of several folders form one PDF in date order, named after the first', async () => {
    const { paths, documents } = await exportCombined([
      { folder: 'Inbox', subject: 'Re: Lease', sentTime: '2024-01-02T00:00:00' },
      { folder: 'Sent', subject: 'Lease', sentTime: '2024-01-01T00:00:00' },
      { folder: 'Sent', subject: 'Fwd: Lease', sentTime: '2024-01-03T00:00:00' },
    ]);

    expect(paths).toEqual(['Lease.pdf']);
    expect(convertHtmlToText(documents[0]).match(/^.*Lease$/gm)).toEqual([
      'Lease',
      'Re: Lease',
      'Fwd: Lease',
    ]);
  });

  test('the style rules of one mail apply only to its own body', async () => {
    const { documents } = await exportCombined([
      { html: '<style>p{display:none}</style><p>First</p>' },
      { html: '<p>Second</p>' },
    ]);

    expect(documents[0]).toContain('<style>[data-body="1"] p{display:none;}</style>');
    expect(documents[0]).toContain('data-body="2"><p>Second</p>');
  });

  test('content past the limit continues in a second part', async () => {
    const mail = { subject: 'Log', text: 'a'.repeat(MAX_PART_LENGTH * 0.4) };

    const { paths, documents } = await exportCombined([mail, mail, mail]);

    expect(paths).toEqual(['Log (part 1).pdf', 'Log (part 2).pdf']);
    expect(documents.map((html) => html.split('<section').length - 1)).toEqual([2, 1]);
  });
});
