import fs from 'node:fs';
import { createFakeLocation } from '../../../dev/fakeOutputLocations';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import {
  actAtRecord,
  countRows,
  getOutputReader,
  importJobFixture,
  MALFORMED_MAIL,
} from '../../../tests/support/jobFixtures';
import { createTemporaryDirectory } from '../../../tests/support/testContext';
import { clearAllData, deleteArchive } from '../archives/deleteArchive';
import { deleteJob } from './deleteJobs';
import { canResumeJob, listRecentJobs, listReportFolders } from './jobQueries';
import { runJob, startJob } from './startJob';

const ARCHIVE = { mails: [...createRecords(4), MALFORMED_MAIL] };
const JOB_TABLES = ['jobs', 'job_folders', 'job_items', 'job_log'];

function expectNoJobData(context) {
  expect(JOB_TABLES.filter((table) => countRows(context, table) > 0)).toEqual([]);
  expect(fs.readdirSync(context.fileSystem.directories.exports)).toEqual([]);
}

/** Starts a job and resolves when `action`, called at its third item, has finished. */
async function actDuringJob(action, outputs = ['eml', 'mbox']) {
  const { context, hooks, archiveId } = await importJobFixture(ARCHIVE);
  await new Promise((resolve, reject) => {
    actAtRecord(hooks, 'Message 2', () => resolve(action(context, archiveId)));
    startJob(context, { archiveId, outputs }).catch(reject);
  });
  return context;
}

test('deleting a job removes its files and rows', async () => {
  const { context, archiveId } = await importJobFixture(ARCHIVE);
  await deleteJob(context, (await runJob(context, { archiveId, outputs: ['mbox'] })).id);
  expectNoJobData(context);
});

test('deleting a job twice at once is safe', async () => {
  const { context, archiveId } = await importJobFixture(ARCHIVE);
  const { id } = await runJob(context, { archiveId, outputs: ['eml'] });
  await Promise.all([deleteJob(context, id), deleteJob(context, id)]);
  expectNoJobData(context);
});

test('deleting a job keeps its files outside the app', async () => {
  const { context, archiveId } = await importJobFixture(ARCHIVE);
  const outputLocation = createFakeLocation(createTemporaryDirectory());
  const job = await runJob(context, { archiveId, outputs: ['mbox'], outputLocation });
  await deleteJob(context, job.id);
  expect(listRecentJobs(context)).toEqual([]);
  expect(getOutputReader(context, job).listFiles()).toContain('Mail (MBOX)/Inbox.mbox');
});

test('deleting a running job stops it first', async () => {
  expectNoJobData(await actDuringJob((context) => deleteJob(context, 1)));
});

test('clearing all data during a job leaves nothing', async () => {
  expectNoJobData(await actDuringJob(clearAllData));
});

test('a finished export and its report outlive the archive', async () => {
  const { context, archiveId } = await importJobFixture(ARCHIVE);
  const job = await runJob(context, { archiveId, outputs: ['mbox'] });
  await deleteArchive(context, archiveId);
  expect(getOutputReader(context, job).listFiles()).toContain('Mail (MBOX)/Inbox.mbox');
  expect(listReportFolders(context, job.id)).toMatchObject([{ displayPath: 'Inbox', skipped: 1 }]);
});

test('deleting the archive during a job ends the job for good', async () => {
  const [job] = listRecentJobs(await actDuringJob(deleteArchive));
  expect([job.state, canResumeJob(job)]).toEqual(['cancelled', false]);
});

test('deleting the archive during a job removes the unfinished files', async () => {
  const context = await actDuringJob(deleteArchive, ['mbox']);
  expect(getOutputReader(context, listRecentJobs(context)[0]).listFiles()).toEqual([]);
});
