import { fireEvent, screen } from '@testing-library/react-native';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { runInActScope } from '../../../tests/setup/actScope';
import { pressAndWait } from '../../../tests/support/archiveScreens';
import {
  blockNextPrint,
  importJobFixture,
  MALFORMED_MAIL,
} from '../../../tests/support/jobFixtures';
import { renderApp } from '../../../tests/support/renderApp';
import { listRecentJobs } from '../../services/export/jobQueries';
import { cancelJob, runJob, startJob } from '../../services/export/startJob';

async function openFinishedJob(description, routeName = 'Job') {
  const { context, archiveId } = await importJobFixture(description);
  const { id } = await runJob(context, { archiveId, outputs: ['mbox', 'ics', 'vcf'] });
  await renderApp(context, { name: routeName, params: { jobId: id } });
  return context;
}

/** The job waits in its first print until `finishPrint` is called. */
async function openRunningJob() {
  const { context, archiveId } = await importJobFixture({ mails: createRecords(2) });
  const printStarted = blockNextPrint(context);
  const { id } = await startJob(context, { archiveId, outputs: ['pdf'] });
  const finishPrint = await printStarted;
  await renderApp(context, { name: 'Job', params: { jobId: id } });
  return { context, jobId: id, finishPrint };
}

describe('progress', () => {
  test('it shows the count and the current folder, and then the summary', async () => {
    const { context, finishPrint } = await openRunningJob();
    expect(screen.getByRole('progressbar', { value: { text: /0 of 2 items/ } })).toBeOnTheScreen();
    expect(await screen.findByText('Inbox')).toBeOnTheScreen();
    finishPrint();
    await runInActScope(() => context.tasks.waitForTasks({}));
    expect(await screen.findByText('2 items converted')).toBeOnTheScreen();
  });

  test('Cancel stops the conversion', async () => {
    const { context, finishPrint } = await openRunningJob();
    await pressAndWait(context, 'Cancel');
    expect(await screen.findByText('0 of 2 items done')).toBeOnTheScreen();
    finishPrint();
  });

  test('Resume finishes a cancelled conversion', async () => {
    const { context, jobId, finishPrint } = await openRunningJob();
    await runInActScope(() => cancelJob(context, jobId));
    finishPrint();
    await pressAndWait(context, 'Resume');
    expect(await screen.findByText('2 items converted')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test('it warns when more than 5% were skipped', async () => {
    await openFinishedJob({ mails: [...createRecords(18), MALFORMED_MAIL] });
    expect(screen.getByText(/more than 5%/)).toBeOnTheScreen();
  });

  test('it names a skipped item without the warning at 5%', async () => {
    await openFinishedJob({ mails: [...createRecords(19), MALFORMED_MAIL] });
    expect(screen.getByText('1 item was skipped')).toBeOnTheScreen();
    expect(screen.queryByText(/more than 5%/)).toBeNull();
  });

  test('it gives the converted items out of the total when one was skipped', async () => {
    await openFinishedJob({ mails: [{}, MALFORMED_MAIL] });
    expect(screen.getByText('1 of 2 items converted')).toBeOnTheScreen();
  });

  test('it leads to the reasons when every item was skipped', async () => {
    const { context, archiveId } = await importJobFixture({ mails: [MALFORMED_MAIL], notes: [{}] });
    const { id } = await runJob(context, { archiveId, outputs: ['mbox'] });
    await renderApp(context, { name: 'Job', params: { jobId: id } });
    await pressAndWait(context, 'See why');
    expect(await screen.findByText('This item is damaged and cannot be read')).toBeOnTheScreen();
  });

  test.each([
    [{ tasks: [{}] }, 'Tasks'],
    [{ contacts: [{}], groups: [{}] }, 'VCF · includes 1 group'],
    [{ mails: [{ text: null, preview: 'Hello' }] }, '1 email has only a preview'],
  ])('for %j it says "%s"', async (description, expectedText) => {
    await openFinishedJob(description);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('deleting the export asks first', async () => {
    const context = await openFinishedJob({ mails: [{}] });
    await pressAndWait(context, 'Delete export');
    expect(listRecentJobs(context)).toHaveLength(1);
    await pressAndWait(context, 'Delete');
    expect(listRecentJobs(context)).toEqual([]);
  });
});

describe('log and report', () => {
  const ARCHIVE = { mails: [{ subject: 'Lease', crc32: 1 }, MALFORMED_MAIL] };

  test('the log identifies an unreadable item by its file', async () => {
    await openFinishedJob({ mails: [{ xml: '<email><broken></email>' }] }, 'JobLog');
    expect(await screen.findByText(/^No subject \(message_\d+\.xml\)$/)).toBeOnTheScreen();
  });

  test('the log lists the warnings apart', async () => {
    await openFinishedJob(ARCHIVE, 'JobLog');
    fireEvent.press(screen.getByRole('radio', { name: 'Warnings (1)' }));
    expect(await screen.findByText('Lease')).toBeOnTheScreen();
  });

  test('the report has the counts of each folder', async () => {
    await openFinishedJob(ARCHIVE, 'JobReport');
    expect(await screen.findByText('2 in the archive · 1 converted · 1 skipped')).toBeOnTheScreen();
  });

  test('Retry skipped converts only the skipped items', async () => {
    const context = await openFinishedJob(ARCHIVE, 'JobReport');
    await pressAndWait(context, 'Retry skipped');
    await screen.findByText('Finished');
    expect(listRecentJobs(context).map((job) => job.total)).toEqual([1, 2]);
  });
});
