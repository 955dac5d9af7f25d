import fs from 'node:fs';
import { createFakeLocation } from '../../../dev/fakeOutputLocations';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { createFaultInjector } from '../../../tests/support/faultInjection';
import {
  actAtRecord,
  createJobContext,
  getOutputReader,
  blockNextPrint,
  importJobFixture,
} from '../../../tests/support/jobFixtures';
import { createTemporaryDirectory } from '../../../tests/support/testContext';
import { waitForMacrotask, waitUntil } from '../../../tests/support/waitUntil';
import { startBackgroundHandling } from './backgroundHandling';
import { getJobOutputPath } from './jobOutput';
import { getJob, listJobLog } from './jobQueries';
import { CHECKPOINT_INTERVAL_MS } from './jobRun';
import { PRINT_TIMEOUT_MS } from './pdfPrinting';
import { MAX_RESTART_COUNT, recoverJobs } from './recoverJobs';
import { cancelJob, resumeJob, runJob, startJob, waitForJob } from './startJob';

const ARCHIVE = { mails: createRecords(8, (index) => ({ folder: index < 2 ? 'A' : 'B' })) };
const JOB_ID = 1;

function observeAppState(context) {
  let notify;
  startBackgroundHandling(context, (listener) => (notify = listener));
  return { moveToBackground: () => notify(true), moveToForeground: () => notify(false) };
}

/** Starts a job and kills the app at `subject`. Returns the app's directory. */
async function killNewJob(subject, requestOverrides = {}) {
  const injector = createFaultInjector();
  const { context, hooks, archiveId } = await importJobFixture(ARCHIVE, injector);
  actAtRecord(hooks, subject, () => injector.scheduleFault('killed', 0));
  await startJob(context, { archiveId, outputs: ['mbox'], ...requestOverrides });
  await context.tasks.waitForTasks({});
  return context.rootDirectory;
}

/** Launches the app, which is killed again if it reads `fatalSubject`. */
async function relaunchApp(rootDirectory, fatalSubject = null) {
  const injector = createFaultInjector();
  const { wrapAdapters } = injector;
  const { context, hooks } = await createJobContext({ rootDirectory, wrapAdapters });
  const readSubjects = [];
  hooks.onRecord = (xml) => {
    readSubjects.push(/Message \d/.exec(xml)[0]);
    if (fatalSubject && xml.includes(fatalSubject)) {
      injector.scheduleFault('killed', 0);
    }
  };
  recoverJobs(context);
  await context.tasks.waitForTasks({});
  return { context, readSubjects };
}

async function cancelAt(subject) {
  const { context, hooks, archiveId } = await importJobFixture(ARCHIVE);
  actAtRecord(hooks, subject, () => cancelJob(context, JOB_ID));
  return { context, job: await runJob(context, { archiveId, outputs: ['mbox'] }) };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('relaunch', () => {
  test('a killed job resumes after its last completed folder', async () => {
    const { context, readSubjects } = await relaunchApp(await killNewJob('Message 5'));
    expect(readSubjects[0]).toBe('Message 2');
    expect(getJob(context, JOB_ID)).toMatchObject({ state: 'done', processed: 8, skipped: 0 });
  });

  test('an item that kills the app twice is skipped and logged', async () => {
    const rootDirectory = await killNewJob('Message 5');
    await relaunchApp(rootDirectory, 'Message 5');
    const { context } = await relaunchApp(rootDirectory, 'Message 5');
    expect(getJob(context, JOB_ID)).toMatchObject({ state: 'done', processed: 8, skipped: 1 });
    expect(listJobLog(context, JOB_ID, 'skipped', 10)).toMatchObject([
      { entry: { subject: 'Message 5', code: 'repeatedCrash' } },
    ]);
  });

  test('kills at two different items skip neither', async () => {
    const rootDirectory = await killNewJob('Message 5');
    await relaunchApp(rootDirectory, 'Message 6');
    const { context } = await relaunchApp(rootDirectory);
    expect(getJob(context, JOB_ID)).toMatchObject({ state: 'done', skipped: 0 });
  });

  test('a job that is killed repeatedly without progress stops restarting', async () => {
    const rootDirectory = await killNewJob('Message 2');
    for (let count = 1; count <= MAX_RESTART_COUNT; count++) {
      await relaunchApp(rootDirectory, `Message ${2 + count}`);
    }
    const { context, readSubjects } = await relaunchApp(rootDirectory);
    expect([getJob(context, JOB_ID).state, readSubjects]).toEqual(['failed', []]);
  });

  test('a job whose drive is missing fails, and resumes once the drive is back', async () => {
    const outputLocation = createFakeLocation(createTemporaryDirectory());
    const rootDirectory = await killNewJob('Message 5', { outputLocation });
    const { context } = await createJobContext({ rootDirectory });
    context.outputLocations.setConnected(false);
    recoverJobs(context);
    expect(getJob(context, JOB_ID).errorCode).toBe('outputLocationMissing');
    context.outputLocations.setConnected(true);
    resumeJob(context, JOB_ID);
    expect((await waitForJob(context, JOB_ID)).state).toBe('done');
  });

  test('a job with unlocked outputs does not resume after a refund', async () => {
    const rootDirectory = await killNewJob('Message 5', { outputs: ['csvMail'] });
    const { context } = await createJobContext({ rootDirectory, unlocked: false });
    recoverJobs(context);
    expect(getJob(context, JOB_ID)).toMatchObject({ state: 'failed', errorCode: 'locked' });
  });

  test('a cancelled job stays cancelled', async () => {
    const { context } = await relaunchApp((await cancelAt('Message 5')).context.rootDirectory);
    expect(getJob(context, JOB_ID).state).toBe('cancelled');
  });
});

describe('resume', () => {
  test('a cancelled job writes each message once', async () => {
    const { context } = await cancelAt('Message 5');
    resumeJob(context, JOB_ID);
    const { readText } = getOutputReader(context, await waitForJob(context, JOB_ID));
    expect(readText('Mail (MBOX)/B.mbox').match(/^Subject:/gm)).toHaveLength(6);
  });

  test('a double tap resumes once', async () => {
    const { context } = await cancelAt('Message 5');
    resumeJob(context, JOB_ID);
    expect(() => resumeJob(context, JOB_ID)).toThrow('A job is running');
  });

  test('it fails when the user has deleted the output so far', async () => {
    const { context, job } = await cancelAt('Message 5');
    fs.rmSync(getJobOutputPath(context, job), { recursive: true });
    resumeJob(context, JOB_ID);
    expect((await waitForJob(context, JOB_ID)).errorCode).toBe('outputMissing');
  });
});

describe('checkpoints', () => {
  /** Returns the stored position at the item after `subject`, at which `action` is called. */
  async function getStoredPositionAfter(createAction) {
    const { context, hooks, archiveId } = await importJobFixture(ARCHIVE);
    let processed;
    const action = createAction(context);
    actAtRecord(hooks, 'Message 4', () => {
      action();
      actAtRecord(hooks, 'Message 5', () => (processed = getJob(context, JOB_ID).processed));
    });
    await runJob(context, { archiveId, outputs: ['mbox'] });
    return processed;
  }

  test('none is stored per item', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    expect(await getStoredPositionAfter(() => () => {})).toBe(2);
  });

  test('one is stored within a folder when the interval has passed', async () => {
    const advanceClock = () =>
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + CHECKPOINT_INTERVAL_MS);
    expect(await getStoredPositionAfter(() => advanceClock)).toBe(5);
  });

  test('one is stored when the app goes to the background', async () => {
    expect(
      await getStoredPositionAfter((context) => observeAppState(context).moveToBackground),
    ).toBe(5);
  });
});

describe('background', () => {
  /** Runs a job that an I/O error stops. `beforeFault` receives the app state's controls. */
  async function runFailingJob(beforeFault) {
    const injector = createFaultInjector();
    const { context, hooks, archiveId } = await importJobFixture(ARCHIVE, injector);
    const appState = observeAppState(context);
    actAtRecord(hooks, 'Message 5', () => {
      beforeFault(appState);
      injector.scheduleFault('ioError', 0);
    });
    expect((await runJob(context, { archiveId, outputs: ['mbox'] })).state).toBe('failed');
    return { context, appState };
  }

  test('a job that fails in the background resumes on return', async () => {
    const { context, appState } = await runFailingJob((state) => state.moveToBackground());
    appState.moveToForeground();
    expect(await waitForJob(context, JOB_ID)).toMatchObject({ state: 'done', skipped: 0 });
  });

  test('a job that failed in the foreground waits for the user', async () => {
    const { context, appState } = await runFailingJob(() => {});
    appState.moveToBackground();
    appState.moveToForeground();
    expect((await waitForJob(context, JOB_ID)).state).toBe('failed');
  });

  test('a print that fails in the background is repeated on return', async () => {
    const { context, archiveId } = await importJobFixture({ mails: createRecords(1) });
    const appState = observeAppState(context);
    const printToFile = jest
      .spyOn(context.printer, 'printToFile')
      .mockImplementationOnce(async () => {
        appState.moveToBackground();
        throw new Error('The web content process is suspended');
      });
    const ended = runJob(context, { archiveId, outputs: ['pdf'] });
    await waitUntil(() => printToFile.mock.calls.length > 0);
    appState.moveToForeground();
    expect(await ended).toMatchObject({ state: 'done', processed: 1, skipped: 0 });
  });

  test('a print whose timeout passed during a suspension is repeated', async () => {
    const { context, archiveId } = await importJobFixture({ mails: createRecords(1) });
    const appState = observeAppState(context);
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    const printStarted = blockNextPrint(context);
    const ended = runJob(context, { archiveId, outputs: ['pdf'] });
    await printStarted;
    appState.moveToBackground();
    appState.moveToForeground();
    jest.advanceTimersByTime(PRINT_TIMEOUT_MS);
    expect(await ended).toMatchObject({ state: 'done', processed: 1, skipped: 0 });
  });

  test('an item is not skipped because the system twice ended the suspended app there', async () => {
    const rootDirectory = await killNewJob('Message 5');
    const injector = createFaultInjector();
    const suspended = await createJobContext({
      rootDirectory,
      wrapAdapters: injector.wrapAdapters,
    });
    actAtRecord(suspended.hooks, 'Message 5', () => {
      observeAppState(suspended.context).moveToBackground();
      injector.scheduleFault('killed', 0);
    });
    recoverJobs(suspended.context);
    await suspended.context.tasks.waitForTasks({});
    const { context } = await relaunchApp(rootDirectory);
    expect(getJob(context, JOB_ID)).toMatchObject({ state: 'done', skipped: 0 });
  });

  test('background time is held until the job ends', async () => {
    const { context, archiveId } = await importJobFixture(ARCHIVE);
    await startJob(context, { archiveId, outputs: ['mbox'] });
    observeAppState(context).moveToBackground();
    expect(context.backgroundTime.getOpenRequestCount()).toBe(1);
    await waitForJob(context, JOB_ID);
    await waitForMacrotask();
    expect(context.backgroundTime.getOpenRequestCount()).toBe(0);
  });

  test('no background time is asked for while nothing runs', async () => {
    const { context } = await createJobContext();
    observeAppState(context).moveToBackground();
    expect(context.backgroundTime.getOpenRequestCount()).toBe(0);
  });
});
