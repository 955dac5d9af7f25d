import { getOutputReader, importJobFixture } from '../../../tests/support/jobFixtures';
import { runJob } from '../../services/export/startJob';
import { convertHtmlToText } from '../../utils/htmlToText';

/** The printer saves its input, so each file holds the printed document. */
async function exportPrintedDocuments(description) {
  const { context, archiveId } = await importJobFixture(description);
  const { printToFile } = context.printer;
  context.printer.printToFile = (html) =>
    html.includes('Unprintable')
      ? Promise.reject(new Error('The process ended'))
      : printToFile(html);
  const job = await runJob(context, { archiveId, outputs: ['pdf'] });
  const { listFiles, readText } = getOutputReader(context, job);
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
