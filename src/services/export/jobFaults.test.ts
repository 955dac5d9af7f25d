import fs from 'node:fs';
import { createFaultInjector } from '../../../tests/support/faultInjection';
import {
  countRows,
  createJobContext,
  importJobFixture,
  MALFORMED_MAIL,
  readJobOutput,
} from '../../../tests/support/jobFixtures';
import { FREE_OUTPUTS, UNLOCKED_OUTPUTS } from '../../types/job';
import { deleteAllJobs } from './deleteJobs';
import { requestCheckpoints } from './executeJob';
import { listRecentJobs } from './jobQueries';
import { recoverJobs } from './recoverJobs';
import { resumeJob, runJob, startJob, waitForJob } from './startJob';

const attachments = [{ name: 'plan.txt', content: 'The plan' }];
const ARCHIVE = {
  mails: [{ attachments }, MALFORMED_MAIL, { text: 'Ask cy@example.com' }, { folder: 'Sent' }],
  events: [
    { uid: 'a', start: '2024-03-04T09:00:00', recurrence: { type: 'Daily', count: 3 } },
    { uid: 'a', start: '2024-03-05T11:00:00', recurrenceId: '2024-03-05T09:00:00' },
  ],
  contacts: [{}],
  notes: [{}],
};
const REQUEST = {
  archiveId: 1,
  outputs: [...FREE_OUTPUTS, ...UNLOCKED_OUTPUTS],
  options: { expandRecurrence: true },
};

/** Each test takes every sixteenth operation, which keeps it far below the timeout on a slow machine. */
const SHARD_COUNT = 16;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2025-01-01')));
afterEach(() => jest.restoreAllMocks());

/** No fault here is a power loss, so waiting for the disk would only cost time. */
function skipDiskSync({ database }) {
  database.executeScript('PRAGMA synchronous = OFF');
}

/** Runs the job without a fault, with a checkpoint after every item that is read. */
async function runCleanJob() {
  const injector = createFaultInjector();
  const { context, hooks } = await importJobFixture(ARCHIVE, injector);
  skipDiskSync(context);
  hooks.onRecord = requestCheckpoints;
  injector.scheduleFault();
  const job = await runJob(context, REQUEST);
  const operationCount = injector.getOperationCount();
  const expected = { job, files: readJobOutput(context, job) };
  await deleteAllJobs(context);
  return { context, injector, operationCount, expected };
}

async function runWithFault(context, injector, fault, operationIndex) {
  injector.scheduleFault(fault, operationIndex);
  await Promise.allSettled([startJob(context, REQUEST)]);
  await context.tasks.waitForTasks({});
  injector.scheduleFault();
}

/** Returns the paths of the files that have a final name and not their final content. */
function listIncompleteFiles(context, job, expectedFiles) {
  return Object.entries(readJobOutput(context, job))
    .filter(([path, text]) => !path.startsWith('.incomplete/') && text !== expectedFiles[path])
    .map(([path]) => path);
}

async function expectRecovery(context, expected, operationIndex) {
  let [job] = listRecentJobs(context);
  if (job?.state === 'failed') {
    expect(listIncompleteFiles(context, job, expected.files)).toEqual([]);
    resumeJob(context, job.id);
    job = await waitForJob(context, job.id);
  }
  if (job) {
    expect({ operationIndex, job, files: readJobOutput(context, job) }).toEqual({
      operationIndex,
      job: { ...expected.job, id: job.id },
      files: expected.files,
    });
  } else {
    expect(fs.readdirSync(context.fileSystem.directories.exports)).toEqual([]);
  }
  await deleteAllJobs(context);
  expect([countRows(context, 'jobs'), countRows(context, 'job_items')]).toEqual([0, 0]);
}

describe.each(['diskFull', 'ioError'])('after %s at any operation', (fault) => {
  test.each(SHARD_INDEXES)(
    'the resumed job writes the same bytes (shard %i)',
    async (shardIndex) => {
      const { context, injector, operationCount, expected } = await runCleanJob();
      for (let index = shardIndex; index < operationCount; index += SHARD_COUNT) {
        await runWithFault(context, injector, fault, index);
        await expectRecovery(context, expected, index);
      }
    },
  );
});

describe('after a kill at any operation', () => {
  test.each(SHARD_INDEXES)(
    'the next launch writes the same bytes (shard %i)',
    async (shardIndex) => {
      const { context, injector, operationCount, expected } = await runCleanJob();
      // A context keeps no job state in memory, so one can simulate every later launch.
      const relaunched = await createJobContext({ rootDirectory: context.rootDirectory });
      skipDiskSync(relaunched.context);
      for (let index = shardIndex; index < operationCount; index += SHARD_COUNT) {
        await runWithFault(context, injector, 'killed', index);
        recoverJobs(relaunched.context);
        await relaunched.context.tasks.waitForTasks({});
        await expectRecovery(relaunched.context, expected, index);
      }
    },
  );
});
