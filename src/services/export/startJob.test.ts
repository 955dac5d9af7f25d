import fs from 'node:fs';
import { createFakeLocation } from '../../../dev/fakeOutputLocations';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { importFixture } from '../../../tests/support/fixtures';
import {
  actAtRecord,
  countRows,
  getOutputReader,
  importJobFixture,
} from '../../../tests/support/jobFixtures';
import { createTemporaryDirectory } from '../../../tests/support/testContext';
import { FREE_OUTPUTS, UNLOCKED_OUTPUTS } from '../../types/job';
import { getJobOutputPath } from './jobOutput';
import { getJob, listRecentJobs } from './jobQueries';
import { cancelJob, cancelQueuedJob, runJob, startJob, waitForJob } from './startJob';

const THREE_MAILS = { mails: createRecords(3) };

const limitFreeSpace = (getAvailableBytes) => ({
  wrapAdapters: ({ fileSystem }) => ({ fileSystem: { ...fileSystem, getAvailableBytes } }),
});

describe('states', () => {
  test('a job is queued until its checks have passed, and then running', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const started = startJob(context, { archiveId, outputs: ['mbox'] });
    expect(getJob(context, 1).state).toBe('queued');
    expect(await started).toMatchObject({ state: 'running', total: 3 });
  });

  test('a job that is cancelled while it is queued leaves nothing', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const started = startJob(context, { archiveId, outputs: ['mbox'] });
    void cancelQueuedJob(context, archiveId);
    await expect(started).rejects.toMatchObject({ code: 'cancelled' });
    expect([countRows(context, 'jobs'), countRows(context, 'job_items')]).toEqual([0, 0]);
  });

  test('cancelQueuedJob leaves a running job alone', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const { id } = await startJob(context, { archiveId, outputs: ['mbox'] });
    await cancelQueuedJob(context, archiveId);
    expect((await waitForJob(context, id)).state).toBe('done');
  });

  test('a finished job has counted the items of its outputs', async () => {
    const { context, archiveId } = await importJobFixture(STANDARD_ARCHIVE);
    const job = await runJob(context, { archiveId, outputs: ['mbox', 'ics'] });
    expect(job).toMatchObject({ state: 'done', total: 55, processed: 55, skipped: 0 });
    expect(job.writtenCounts).toMatchObject({ mail: 50, event: 5, contact: 0 });
  });

  test('a finished job has the number and size of its files', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const job = await runJob(context, { archiveId, outputs: ['eml'] });
    const { listFiles, readBytes } = getOutputReader(context, job);
    const sizes = listFiles().map((path) => readBytes(path).length);
    expect([job.fileCount, job.outputBytes]).toEqual([4, sizes.reduce((sum, size) => sum + size)]);
  });

  test('a finished job keeps no work list', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    await runJob(context, { archiveId, outputs: ['mbox', 'csvAddresses'] });
    const tables = ['job_items', 'job_message_ids', 'address_counts'];
    expect(tables.map((table) => countRows(context, table))).toEqual([0, 0, 0]);
  });

  test('progress names the current folder and is removed at the end', async () => {
    const { context, hooks, archiveId } = await importJobFixture({
      mails: [{ folder: 'Inbox/Clients', subject: 'Lease' }],
    });
    let progress;
    actAtRecord(hooks, 'Lease', () => (progress = context.store.getState().jobProgress[1]));
    await runJob(context, { archiveId, outputs: ['mbox'] });
    expect(progress).toMatchObject({ total: 1, folderPath: 'Inbox › Clients' });
    expect(context.store.getState().jobProgress).toEqual({});
  });

  test('a cancelled job has no file under a final name that is incomplete', async () => {
    const { context, hooks, archiveId } = await importJobFixture({
      mails: [{ folder: 'A' }, { folder: 'B', subject: 'Stop here' }, { folder: 'B' }],
    });
    actAtRecord(hooks, 'Stop here', () => cancelJob(context, 1));
    const job = await runJob(context, { archiveId, outputs: ['mbox'] });
    const files = getOutputReader(context, job).listFiles();
    expect(job.state).toBe('cancelled');
    expect(files.filter((path) => !path.startsWith('.'))).toEqual(['Mail (MBOX)/A.mbox']);
  });

  test('each item is parsed once for all outputs', async () => {
    const { context, hooks, archiveId } = await importJobFixture(THREE_MAILS);
    hooks.onRecord = jest.fn();
    await runJob(context, { archiveId, outputs: ['mbox', 'eml', 'csvMail', 'html'] });
    expect(hooks.onRecord).toHaveBeenCalledTimes(3);
  });
});

describe('concurrency', () => {
  test('a double tap starts one job', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const request = { archiveId, outputs: ['mbox'] };
    const results = await Promise.allSettled([runJob(context, request), runJob(context, request)]);
    expect(results[1].reason.code).toBe('jobAlreadyRunning');
    expect(listRecentJobs(context).map((job) => job.state)).toEqual(['done']);
  });

  test('jobs on two archives of the same name run at once into separate directories', async () => {
    const { context, archiveId } = await importJobFixture(STANDARD_ARCHIVE);
    const otherArchive = await importFixture(context, THREE_MAILS);
    const jobs = await Promise.all(
      [archiveId, otherArchive.id].map((id) =>
        runJob(context, { archiveId: id, outputs: ['eml'] }),
      ),
    );
    expect(jobs.map((job) => getOutputReader(context, job).listFiles().length)).toEqual([51, 4]);
  });
});

describe('gating', () => {
  test('the free outputs need no unlock', async () => {
    const { context, archiveId } = await importJobFixture(STANDARD_ARCHIVE, { unlocked: false });
    const job = await runJob(context, { archiveId, outputs: FREE_OUTPUTS });
    expect(job).toMatchObject({ state: 'done', processed: 68 });
  });

  test.each(UNLOCKED_OUTPUTS)('%s is refused without the unlock', async (output) => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS, { unlocked: false });
    await expect(startJob(context, { archiveId, outputs: ['mbox', output] })).rejects.toMatchObject(
      {
        code: 'locked',
      },
    );
  });

  test('a selection is refused without the unlock', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS, { unlocked: false });
    const selection = { type: 'items', itemIds: [1] };
    await expect(
      startJob(context, { archiveId, outputs: ['eml'], selection }),
    ).rejects.toMatchObject({ code: 'locked' });
  });
});

describe('destination', () => {
  test('too little space refuses the job and leaves nothing', async () => {
    let freeBytes = Infinity;
    const { context, archiveId } = await importJobFixture(
      THREE_MAILS,
      limitFreeSpace(() => freeBytes),
    );
    freeBytes = 100;
    await expect(startJob(context, { archiveId, outputs: ['mbox'] })).rejects.toMatchObject({
      code: 'insufficientSpace',
    });
    expect([countRows(context, 'jobs'), countRows(context, 'job_items')]).toEqual([0, 0]);
    expect(fs.readdirSync(context.fileSystem.directories.exports)).toEqual([]);
  });

  test('space is checked on the volume of the output location', async () => {
    const drivePath = createTemporaryDirectory();
    const { context, archiveId } = await importJobFixture(
      THREE_MAILS,
      limitFreeSpace((path) => (path === drivePath ? 100 : Infinity)),
    );
    const outputLocation = createFakeLocation(drivePath);
    await expect(
      startJob(context, { archiveId, outputs: ['mbox'], outputLocation }),
    ).rejects.toMatchObject({ code: 'insufficientSpace' });
  });

  test('a job writes straight to its output location', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const drivePath = createTemporaryDirectory();
    const outputLocation = createFakeLocation(drivePath);
    const job = await runJob(context, { archiveId, outputs: ['mbox'], outputLocation });
    expect(fs.existsSync(`${drivePath}/${job.outputPath}/Mail (MBOX)/Inbox.mbox`)).toBe(true);
    expect(fs.readdirSync(context.fileSystem.directories.exports)).toEqual([]);
  });

  test('a missing output location refuses the job', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const outputLocation = createFakeLocation(createTemporaryDirectory());
    context.outputLocations.setConnected(false);
    await expect(
      startJob(context, { archiveId, outputs: ['mbox'], outputLocation }),
    ).rejects.toMatchObject({ code: 'outputLocationMissing' });
  });

  test('a job recreates an exports directory that the user deleted', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    fs.rmdirSync(context.fileSystem.directories.exports);
    const { id } = await startJob(context, { archiveId, outputs: ['mbox'] });
    expect((await waitForJob(context, id)).state).toBe('done');
  });

  test('a second job does not write into the directory of the first', async () => {
    const { context, archiveId } = await importJobFixture(THREE_MAILS);
    const firstJob = await runJob(context, { archiveId, outputs: ['mbox'] });
    const secondJob = await runJob(context, { archiveId, outputs: ['mbox'] });
    expect(getJobOutputPath(context, secondJob)).not.toBe(getJobOutputPath(context, firstJob));
  });
});
