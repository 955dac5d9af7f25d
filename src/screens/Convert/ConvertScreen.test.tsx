import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../dev/fakeOutputLocations';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { pressAndWait } from '../../../tests/support/archiveScreens';
import { importJobFixture } from '../../../tests/support/jobFixtures';
import { renderApp } from '../../../tests/support/renderApp';
import { createTemporaryDirectory } from '../../../tests/support/testContext';
import { listRecentJobs } from '../../services/export/jobQueries';
import { DEFAULT_SETTINGS } from '../../services/settings/settingsStorage';
import { updateSettings } from '../../services/settings/updateSettings';

// With a stopped clock no task yields to a timer, so each one ends inside `act`.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.now()));
afterEach(() => jest.restoreAllMocks());

async function openConvert({ settings = {}, prepare = (_context) => {}, ...options } = {}) {
  const { context, archiveId } = await importJobFixture(STANDARD_ARCHIVE, options);
  await updateSettings(context, settings);
  prepare(context);
  await renderApp(context, { name: 'Convert', params: { archiveId } });
  return context;
}

function toggleControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function runConversion(context) {
  await pressAndWait(context, /^Convert \d/);
  expect(screen.getByText('Finished')).toBeOnTheScreen();
  return listRecentJobs(context)[0];
}

const buildSettings = (outputs) => ({
  convertChoices: { ...DEFAULT_SETTINGS.convertChoices, outputs },
});

test('one tap converts all four types', async () => {
  const job = await runConversion(await openConvert({ unlocked: false }));
  expect(job).toMatchObject({ outputs: ['mbox', 'ics', 'vcf', 'notesHtml'], processed: 68 });
});

test('the button counts the items of the checked types', async () => {
  await openConvert();
  toggleControl('checkbox', /^Email, 50 emails/);
  expect(screen.getByRole('button', { name: 'Convert 18 items' })).toBeEnabled();
});

test('nothing can be started without a type', async () => {
  await openConvert({ settings: buildSettings([]) });
  expect(screen.getByRole('button', { name: 'Convert' })).toBeDisabled();
});

test('EML replaces MBOX', async () => {
  const context = await openConvert({ settings: buildSettings(['mbox']) });
  toggleControl('radio', 'EML');
  expect((await runConversion(context)).outputs).toEqual(['eml']);
});

test('the choices of a started conversion are remembered', async () => {
  const context = await openConvert({ settings: buildSettings(['mbox']) });
  toggleControl('radio', 'EML');
  await runConversion(context);
  expect(context.store.getState().settings.convertChoices.outputs).toEqual(['eml']);
});

test('leaving while the conversion is planned cancels it', async () => {
  const context = await openConvert();
  fireEvent.press(screen.getByRole('button', { name: /^Convert \d/ }));
  await pressAndWait(context, 'Back');
  expect(listRecentJobs(context)).toEqual([]);
});

test('the folder picker narrows the conversion', async () => {
  const context = await openConvert();
  await pressAndWait(context, /^Folders/);
  toggleControl('checkbox', /^Sent Items/);
  await pressAndWait(context, /^Use /);
  expect((await runConversion(context)).total).toBe(58);
});

test('the switches reach the conversion', async () => {
  const context = await openConvert();
  toggleControl('switch', /^Keep attendees/);
  await pressAndWait(context, /^Spreadsheets/);
  toggleControl('checkbox', /^Calendar, One row/);
  toggleControl('switch', /^Expand recurring series/);
  await pressAndWait(context, 'Done');
  const { options } = await runConversion(context);
  expect(options).toMatchObject({ keepsInvitees: true, expandRecurrence: true });
});

test('a locked format leads a free user to Upgrade', async () => {
  const context = await openConvert({ unlocked: false });
  await pressAndWait(context, /^Attachments.*needs Mailtrunk Pro/);
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('remembered unlocked formats are dropped after a refund', async () => {
  const context = await openConvert({ unlocked: false, settings: buildSettings(['vcf', 'pdf']) });
  expect((await runConversion(context)).outputs).toEqual(['vcf']);
});

test('remembered unlocked formats are named beside the start button', async () => {
  await openConvert({ settings: buildSettings(['mbox', 'pdf', 'attachments']) });
  expect(screen.getByText(/^With PDF and Attachments/)).toBeOnTheScreen();
});

test('too little space is explained in place of the start button', async () => {
  await openConvert({ prepare: (context) => (context.fileSystem.getAvailableBytes = () => 100) });
  expect(screen.getByText('Not enough free space')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Convert/ })).toBeNull();
});

test('a missing default location offers to save in the app instead', async () => {
  const context = await openConvert({
    settings: { outputLocation: createFakeLocation(createTemporaryDirectory()) },
    prepare: ({ outputLocations }) => outputLocations.setConnected(false),
  });
  await pressAndWait(context, 'Save somewhere else');
  await pressAndWait(context, /^Keep in Mailtrunk/);
  expect(await runConversion(context)).toMatchObject({ state: 'done', outputLocation: null });
});
