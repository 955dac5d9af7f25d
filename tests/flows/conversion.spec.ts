import fs from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { createRecords } from '../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import {
  addArchive,
  convertArchive,
  expectScreen,
  getButton,
  openApp,
  pickFile,
  setDevState,
  waitForApp,
} from '../browser/app';
import { expect, test } from '../browser/test';

/** Shares the finished output as a ZIP and returns the text of its files by path. */
async function downloadOutput(page) {
  await getButton(page, 'Share or save').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Share as ZIP/).click(),
  ]);
  const files = unzipSync(fs.readFileSync(await download.path()));
  return Object.entries(files).map(([path, bytes]) => ({ path, text: strFromU8(bytes) }));
}

function countLines(files, extension, linePrefix) {
  return files
    .filter(({ path }) => path.endsWith(extension))
    .flatMap(({ text }) => text.split('\n'))
    .filter((line) => line.startsWith(linePrefix)).length;
}

test.beforeEach(({ page }) => openApp(page));

test('a picked archive is converted and saved with every item', async ({ page }) => {
  await addArchive(page, STANDARD_ARCHIVE);
  await convertArchive(page);

  const files = await downloadOutput(page);

  expect({
    mail: countLines(files, '.mbox', 'From '),
    event: countLines(files, '.ics', 'BEGIN:VEVENT'),
    contact: countLines(files, '.vcf', 'BEGIN:VCARD'),
    note: files.filter(({ path }) => path.endsWith('.html')).length,
  }).toEqual({ mail: 50, event: 5, contact: 10, note: 3 });
});

test('a copy of the output goes into a picked directory', async ({ page }) => {
  // Playwright cannot operate the directory picker, so the page's private directory is picked.
  await page.evaluate(() => {
    window.showDirectoryPicker = () => navigator.storage.getDirectory();
  });
  await addArchive(page, STANDARD_ARCHIVE, 'Work.olm');
  await convertArchive(page);

  await getButton(page, 'Share or save').click();
  await getButton(page, /^Save a copy/).click();

  await expect(page.getByText('Copy saved')).toBeVisible();
  const names = await page.evaluate(async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  );
  expect(names).toEqual([expect.stringMatching(/^Work /)]);
});

test('a conversion that a restart interrupts ends with each mail once', async ({ page }) => {
  await addArchive(page, { mails: createRecords(900, (index) => ({ folder: `F${index % 9}` })) });
  await getButton(page, /^Convert$/).click();
  await setDevState(page, { isSlowDevice: true });
  await getButton(page, /^Convert 900 items/).click();
  await expect(page.getByText(/^[2-8]\d\d of 900/).first()).toBeVisible({ timeout: 60_000 });

  await page.reload();
  await waitForApp(page);
  // The activity bar is not used, because it disappears when the resumed job ends.
  await expect(getButton(page, /^Share the export/)).toBeVisible({ timeout: 60_000 });
  await getButton(page, /^Archive, 4 formats/).click();
  await expectScreen(page, 'Finished');

  expect(countLines(await downloadOutput(page), '.mbox', 'From ')).toBe(900);
});

test('a .pst gets its message and leaves no archive', async ({ page }) => {
  await pickFile(page, new TextEncoder().encode('!BDN'.padEnd(512)), 'Mail.pst');

  await expect(page.getByText('Windows .pst files are not supported')).toBeVisible();
  await getButton(page, /^Close$/)
    .last()
    .click();
  await expect(getButton(page, 'Try a sample archive')).toBeVisible();
});
