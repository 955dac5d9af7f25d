import { createRecords } from '../../../dev/fixtures/olmBuilder';
import {
  getOutputReader,
  importJobFixture,
  MALFORMED_MAIL,
} from '../../../tests/support/jobFixtures';
import { hasSkippedWarning, listJobLog, listReportFolders } from './jobQueries';
import { REPORT_FILE_NAME } from './reportFile';
import { retrySkippedItems, runJob, waitForJob } from './startJob';

async function convertArchive(description, outputs = ['eml'], options = {}) {
  const { context, archiveId } = await importJobFixture(description, options);
  const job = await runJob(context, { archiveId, outputs });
  const output = getOutputReader(context, job);
  const listEntries = (severity) =>
    listJobLog(context, job.id, severity, 10_000).map(({ entry }) => entry);
  return { context, job, output, listEntries, report: output.readText(REPORT_FILE_NAME) };
}

/** Makes printing fail for the page that contains `text`, until the returned function is called. */
function failPrinting(context, text) {
  const { printToFile } = context.printer;
  context.printer.printToFile = (html) =>
    html.includes(text) ? Promise.reject(new Error('Web process ended')) : printToFile(html);
  return () => (context.printer.printToFile = printToFile);
}

describe('skipped items', () => {
  test('a malformed item is skipped and logged, and the job continues', async () => {
    const { job, output, listEntries } = await convertArchive({ mails: [{}, MALFORMED_MAIL, {}] });
    expect(job).toMatchObject({ state: 'done', processed: 3, skipped: 1 });
    expect(listEntries('skipped')).toMatchObject([{ code: 'malformedRecord', output: null }]);
    expect(output.listFiles().filter((path) => path.endsWith('.eml'))).toHaveLength(2);
  });

  test.each([
    [5, false],
    [6, true],
  ])('%i skipped of 100 raises the warning: %s', (skipped, expected) => {
    expect(hasSkippedWarning({ processed: 100, skipped })).toBe(expected);
  });

  test('a failure in one output does not skip the item in another', async () => {
    const { context, archiveId } = await importJobFixture({ mails: [{ subject: 'Lease' }] });
    failPrinting(context, 'Lease');
    const job = await runJob(context, { archiveId, outputs: ['eml', 'pdf', 'html'] });
    const files = getOutputReader(context, job).listFiles();
    expect(files.flatMap((path) => /Lease_1\.(\w+)$/.exec(path)?.[1] ?? [])).toEqual([
      'eml',
      'html',
    ]);
    expect(listJobLog(context, job.id, 'skipped', 10)).toMatchObject([
      { entry: { subject: 'Lease', code: 'printFailed', output: 'pdf' } },
    ]);
  });

  test('a retry runs only the skipped items, for the output that lacks them', async () => {
    const { context, archiveId } = await importJobFixture({ mails: [{}, { subject: 'Lease' }] });
    const repairPrinter = failPrinting(context, 'Lease');
    const firstJob = await runJob(context, { archiveId, outputs: ['eml', 'pdf'] });
    repairPrinter();
    const job = await waitForJob(context, (await retrySkippedItems(context, firstJob.id)).id);
    expect(getOutputReader(context, job).listFiles()).toEqual([
      expect.stringMatching(/Lease.*pdf$/),
    ]);
  });

  test('a retry needs no unlock', async () => {
    const { context, job } = await convertArchive({ mails: [{}, MALFORMED_MAIL] }, ['mbox'], {
      unlocked: false,
    });
    expect(await retrySkippedItems(context, job.id)).toMatchObject({ total: 1, outputs: ['mbox'] });
  });
});

describe('warnings', () => {
  test('a record that parses despite a CRC mismatch is converted and named', async () => {
    const { job, listEntries } = await convertArchive({ mails: [{ subject: 'Lease', crc32: 1 }] });
    expect(job.writtenCounts.mail).toBe(1);
    expect(listEntries('warning')).toMatchObject([{ subject: 'Lease', code: 'checksumMismatch' }]);
  });

  test('a missing attachment is logged once for several outputs', async () => {
    const mails = [{ attachments: [{ name: 'plan.pdf', content: null }] }];
    const { job, listEntries } = await convertArchive({ mails }, ['mbox', 'eml', 'attachments']);
    expect(job).toMatchObject({ skipped: 0, lostAttachmentCount: 1 });
    expect(listEntries('warning')).toMatchObject([
      { code: 'attachmentMissing', detail: 'plan.pdf' },
    ]);
  });

  test('mails with only a preview are counted, past the size of one log flush', async () => {
    const mails = createRecords(600, () => ({ text: null, preview: 'The first lines' }));
    const { job, listEntries } = await convertArchive({ mails }, ['mbox']);
    expect([job.previewOnlyCount, listEntries('warning').length]).toEqual([600, 600]);
  });
});

describe('report', () => {
  test('each folder has its items in the archive, written and skipped', async () => {
    const { report } = await convertArchive({
      mails: [{}, {}, MALFORMED_MAIL, { folder: 'Sent' }],
    });
    expect(report).toMatch(/ 3 +3 +2 +1 +0 {2}Inbox\n +1 +1 +1 +0 +0 {2}Sent\n/);
  });

  test('repeated Message-IDs are counted within a folder, across pages', async () => {
    const mails = [
      ...createRecords(1200, (index) => ({ messageId: `id-${index % 1100}@example.com` })),
      { folder: 'Sent', messageId: 'id-1@example.com' },
    ];
    const { context, job } = await convertArchive({ mails }, ['mbox']);
    const counts = listReportFolders(context, job.id).map(
      (folder) => folder.repeatedMessageIdCount,
    );
    expect(counts).toEqual([100, 0]);
  });

  test('mails without a Message-ID are not duplicates', async () => {
    const { context, job } = await convertArchive({
      mails: createRecords(3, () => ({ messageId: null })),
    });
    expect(listReportFolders(context, job.id)[0].repeatedMessageIdCount).toBe(0);
  });

  test('a missing attachment is named with its subject, date and reason', async () => {
    const attachments = [{ name: 'plan.pdf', content: null }];
    const { report } = await convertArchive({
      mails: [{ subject: 'Lease', sentTime: '2024-03-04T09:30:00', attachments }],
    });
    expect(report).toContain(
      '2024-03-04 09:30 UTC | Inbox | Lease\n    Outlook did not put an attachment in the archive: plan.pdf\n',
    );
  });

  test('a subject cannot add a line to the report', async () => {
    const { report } = await convertArchive({ mails: [{ subject: 'Hi\nSkipped: 99', crc32: 1 }] });
    expect(report.match(/^Skipped: .*/gm)).toEqual(['Skipped: 0']);
  });

  test('tasks and groups are counted apart', async () => {
    const description = { tasks: createRecords(2), contacts: [{}], groups: [{}] };
    const { job } = await convertArchive(description, ['ics', 'vcf']);
    expect(job.writtenCounts).toMatchObject({ task: 2, group: 1, contact: 1, event: 0 });
  });
});
