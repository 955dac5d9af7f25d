import { createFaultInjector } from '../../../tests/support/faultInjection';
import { importJobFixture, readJobOutput } from '../../../tests/support/jobFixtures';
import { requestCheckpoints } from '../../services/export/executeJob';
import { resumeJob, runJob, waitForJob } from '../../services/export/startJob';

test('a job that is resumed in a later part of a calendar writes the same files', async () => {
  const events = Array.from({ length: 40 }, () => ({
    timeZone: 'Asia/Tokyo',
    text: 'a'.repeat(50_000),
  }));
  const request = { archiveId: 1, outputs: ['ics'] };
  const injector = createFaultInjector();
  const { context, hooks } = await importJobFixture({ events }, injector);
  hooks.onRecord = requestCheckpoints;
  injector.scheduleFault();
  const cleanJob = await runJob(context, request);
  injector.scheduleFault('ioError', Math.floor(injector.getOperationCount() * 0.6));
  const failedJob = await runJob(context, request);
  injector.scheduleFault();

  resumeJob(context, failedJob.id);
  const resumedJob = await waitForJob(context, failedJob.id);

  const readCalendars = (job) =>
    Object.entries(readJobOutput(context, job)).filter(([path]) => path.endsWith('.ics'));
  expect(failedJob.state).toBe('failed');
  expect(readCalendars(resumedJob)).toHaveLength(3);
  expect(readCalendars(resumedJob)).toEqual(readCalendars(cleanJob));
});
