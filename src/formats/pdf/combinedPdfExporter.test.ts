import { getOutputReader, importJobFixture } from '../../../tests/support/jobFixtures';
import { listJobLog, listReportFolders } from '../../services/export/jobQueries';
import { resumeJob, retrySkippedItems, runJob, waitForJob } from '../../services/export/startJob';
import { AppError } from '../../types/errors';
import { MAX_PART_LENGTH } from './combinedPdfExporter';

const THREAD = [
  { folder: 'Inbox', subject: 'Re: Lease', sentTime: '2024-01-02T00:00:00' },
  { folder: 'Inbox', subject: 'Fwd: Lease', sentTime: '2024-01-03T00:00:00' },
  { folder: 'Sent', subject: 'Lease', sentTime: '2024-01-01T00:00:00' },
];
const LONG_THREAD = THREAD.map((mail) => ({ ...mail, text: 'a'.repeat(MAX_PART_LENGTH * 0.4) }));
const LONG_THREAD_SUBJECTS = {
  'Lease (part 1).pdf': ['Lease', 'Re: Lease'],
  'Lease (part 2).pdf': ['Fwd: Lease'],
};

/** The printer saves its input. `printErrors` holds the error, if any, of each print in turn. */
async function exportCombined(mails, printErrors = []) {
  const { context, archiveId } = await importJobFixture({ mails });
  const { printToFile } = context.printer;
  context.printer.printToFile = (html) => {
    const error = printErrors.shift();
    return error ? Promise.reject(error) : printToFile(html);
  };
  const job = await runJob(context, {
    archiveId,
    outputs: ['pdf'],
    options: { combinesPdf: true },
  });
  return { context, job };
}

function readSubjectsByFile(context, job) {
  const { listFiles, readText } = getOutputReader(context, job);
  const listSubjects = (path) =>
    Array.from(readText(path).matchAll(/<h1 dir="auto">([^<]*)/g), ([, subject]) => subject);
  const paths = listFiles().filter((path) => path.endsWith('.pdf'));
  return Object.fromEntries(paths.map((path) => [path, listSubjects(path)]));
}

test('mails of several folders form one PDF in date order, named after the first', async () => {
  const { context, job } = await exportCombined(THREAD);

  expect(readSubjectsByFile(context, job)).toEqual({
    'Lease.pdf': ['Lease', 'Re: Lease', 'Fwd: Lease'],
  });
});

test('the style rules of one mail apply only to its own body', async () => {
  const { context, job } = await exportCombined([
    { subject: 'Lease', html: '<style>p{display:none}</style><p>First</p>' },
    { html: '<p>Second</p>' },
  ]);

  const document = getOutputReader(context, job).readText('Lease.pdf');
  expect(document).toContain('<style>[data-body="1"] p{display:none;}</style>');
  expect(document).toContain('data-body="2"><p>Second</p>');
});

test('content past the limit continues in a second part, in date order across both', async () => {
  const { context, job } = await exportCombined(LONG_THREAD);

  expect(readSubjectsByFile(context, job)).toEqual(LONG_THREAD_SUBJECTS);
});

test('a job that stops between two parts resumes with the second', async () => {
  const { context, job } = await exportCombined(LONG_THREAD, [null, new AppError('diskFull', '')]);
  expect(job.state).toBe('failed');

  resumeJob(context, job.id);

  const resumedJob = await waitForJob(context, job.id);
  expect(resumedJob).toMatchObject({ state: 'done', processed: 3, skipped: 0 });
  expect(readSubjectsByFile(context, resumedJob)).toEqual(LONG_THREAD_SUBJECTS);
});

describe('a failed print', () => {
  const exportWithFailedPrint = () => exportCombined(THREAD, [new Error('The process ended')]);

  test('logs each of its mails as skipped', async () => {
    const { context, job } = await exportWithFailedPrint();

    expect(listJobLog(context, job.id, 'skipped', 10).map(({ entry }) => entry)).toMatchObject(
      ['Lease', 'Re: Lease', 'Fwd: Lease'].map((subject) => ({ subject, code: 'printFailed' })),
    );
  });

  test('counts its mails as skipped in the job and in their folders', async () => {
    const { context, job } = await exportWithFailedPrint();

    expect(job).toMatchObject({ state: 'done', skipped: 3, writtenCounts: { mail: 0 } });
    expect(listReportFolders(context, job.id).map(({ skipped }) => skipped)).toEqual([2, 1]);
  });

  test('can be retried', async () => {
    const { context, job } = await exportWithFailedPrint();

    const retry = await waitForJob(context, (await retrySkippedItems(context, job.id)).id);

    expect(getOutputReader(context, retry).listFiles()).toEqual(['Lease.pdf']);
  });
});
