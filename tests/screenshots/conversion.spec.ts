import { expect, test } from '@playwright/test';
import { createRecords } from '../../dev/fixtures/olmBuilder';
import { addArchive, addSampleArchive, getButton, openApp, setDevState } from '../browser/app';
import { captureScreen } from './capture';
import { captureScrolledScreen } from './captureScrolled';

const DAMAGED_ARCHIVE = {
  mails: [
    ...createRecords(20),
    { subject: 'Floor plan, second draft', attachments: [{ name: 'plan.pdf', content: null }] },
    { subject: '明日の会議について', text: null, preview: '資料を添付します。' },
    { subject: 'Invoice 20418 is ready', crc32: 1 },
    ...createRecords(2, () => ({ folder: 'Inbox/Clients', messageId: 'same@example.com' })),
    ...createRecords(5, () => ({ folder: 'Inbox/Clients', xml: '<email><broken></email>' })),
  ],
  events: createRecords(5),
  tasks: createRecords(2),
  contacts: createRecords(3),
  groups: createRecords(1),
};

const openConvert = (page) => getButton(page, /^Convert$/).click();
const startConversion = (page) => getButton(page, /^Convert \d/).click();
const waitForHeading = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible({ timeout: 60_000 });

test('convert, free', async ({ page }) => {
  await openApp(page);
  await addSampleArchive(page);
  await openConvert(page);
  await captureScreen(page, 'convert-free');
  await captureScrolledScreen(page, 'convert-free-end', page.getByText(/^Attendees are listed/));
  await getButton(page, /^Save to/).click();
  await captureScreen(page, 'convert-destination');
  await getButton(page, /^Choose another folder/).click();
  await page.evaluate(() => devControls.outputLocations.setConnected(false));
  await page.getByRole('radio', { name: 'EML' }).click();
  await captureScreen(page, 'convert-destination-missing');
  await page.evaluate(() => devControls.outputLocations.setConnected(true));
  await setDevState(page, { isLowOnSpace: true });
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'convert-low-space');
});

test('convert, unlocked', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await openConvert(page);
  await getButton(page, /^Spreadsheets/).click();
  await page.getByRole('checkbox', { name: /^Calendar, One row/ }).click();
  await captureScreen(page, 'convert-spreadsheets');
  await getButton(page, 'Done').click();
  await getButton(page, /^PDF or web pages/).click();
  await captureScreen(page, 'convert-documents');
  await getButton(page, 'Done').click();
  await getButton(page, /^Dates/).click();
  await page.getByRole('radio', { name: 'Past 5 years' }).click();
  await page.getByRole('checkbox', { name: /^Attachments/ }).click();
  await captureScrolledScreen(
    page,
    'convert-unlocked',
    page.getByRole('checkbox', { name: /^Email addresses/ }),
  );
});

test('convert with nothing to convert', async ({ page }) => {
  await openApp(page);
  await addArchive(page, { mails: createRecords(3) }, 'Work.olm');
  await openConvert(page);
  await page.getByRole('checkbox', { name: /^Email,/ }).click();
  await captureScreen(page, 'convert-nothing-matches');
  for (const name of [/^Calendar,/, /^Contacts,/, /^Notes,/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'convert-no-type');
});

test('progress, cancellation and summary', async ({ page }) => {
  await openApp(page);
  await addArchive(page, { mails: createRecords(3000), events: createRecords(40) }, 'Work.olm');
  await openConvert(page);
  await setDevState(page, { isSlowDevice: true });
  await startConversion(page);
  await expect(page.getByText(/^\d+ min$/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'job-running');
  await getButton(page, /^Back$/).click();
  await captureScreen(page, 'activity-bar');
  await openConvert(page);
  await captureScreen(page, 'convert-already-running');
  await getButton(page, 'Show progress').click();
  await getButton(page, 'Cancel').click();
  await waitForHeading(page, 'Cancelled');
  await captureScreen(page, 'job-cancelled');
  await setDevState(page, { isSlowDevice: false });
  await getButton(page, 'Resume').click();
  await waitForHeading(page, 'Finished');
  await captureScreen(page, 'job-summary');
  await getButton(page, 'View log').click();
  await captureScreen(page, 'job-log-empty');
  await getButton(page, /^Back$/).click();
  await getButton(page, 'Delete export').click();
  await captureScreen(page, 'job-delete');
});

test('a failed conversion', async ({ page }) => {
  await openApp(page);
  await addArchive(page, { mails: createRecords(1000) }, 'Work.olm');
  await openConvert(page);
  await getButton(page, /^Save to/).click();
  await getButton(page, /^Choose another folder/).click();
  await setDevState(page, { isSlowDevice: true });
  await startConversion(page);
  await getButton(page, 'Cancel').click();
  await waitForHeading(page, 'Cancelled');
  await page.evaluate(() => {
    devControls.outputLocations.resolveLocation = () => '/an-empty-drive';
  });
  await getButton(page, 'Resume').click();
  await waitForHeading(page, 'Stopped');
  await captureScreen(page, 'job-failed');
});

test('a summary with losses, its report and its log', async ({ page }) => {
  await openApp(page);
  await addArchive(page, DAMAGED_ARCHIVE, 'Work 2012–2024.olm');
  await openConvert(page);
  await startConversion(page);
  await waitForHeading(page, 'Finished');
  await captureScreen(page, 'job-summary-losses');
  await captureScrolledScreen(page, 'job-summary-end', getButton(page, 'Delete export'));
  await getButton(page, /^Conversion report/).click();
  await captureScreen(page, 'job-report');
  await captureScrolledScreen(page, 'job-report-end', page.getByText(/^This report is saved/));
  await getButton(page, 'All skipped items').click();
  await captureScreen(page, 'job-log');
  await getButton(page, 'Retry skipped').click();
  await waitForHeading(page, 'Every item was skipped');
  await captureScreen(page, 'job-retry');
});

test('export sheets and recent exports', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, { mails: createRecords(5) }, 'Work.olm');
  await getButton(page, /^Inbox/)
    .first()
    .click();
  await getButton(page, /Message 4/).click();
  await getButton(page, 'Export item').click();
  await captureScreen(page, 'export-item');
  await getButton(page, 'Close').click();
  await getButton(page, /^Back$/).click();
  await getButton(page, /^Select$/).click();
  await getButton(page, 'Select all').click();
  await getButton(page, /^Export/).click();
  await captureScreen(page, 'export-selection');
  await getButton(page, /^Email files/).click();
  await waitForHeading(page, 'Finished');
  await getButton(page, /^Done$/).click();
  await getButton(page, /^Back$/).click();
  await getButton(page, /^Back$/).click();
  await captureScreen(page, 'recent-exports');
});
