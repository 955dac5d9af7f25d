import { expect, test } from '@playwright/test';
import { convertArchive, getButton, openApp } from '../browser/app';
import { captureScreen } from './capture';
import { captureScrolledScreen } from './captureScrolled';

async function openSample(page) {
  await openApp(page);
  await getButton(page, 'Try a sample archive').click();
}

test('a free user migrates the sample', async ({ page }) => {
  await openSample(page);
  await convertArchive(page);
  await captureScreen(page, 'sample-summary');
  await captureScrolledScreen(page, 'sample-summary-end', getButton(page, 'Delete export'));
  await getButton(page, /^Conversion report/).click();
  await captureScreen(page, 'sample-report');
  await getButton(page, /^Back$/).click();
  await getButton(page, /^Into Apple Mail/).click();
  await captureScreen(page, 'sample-import-steps');
  await getButton(page, /^Back$/).click();
  await getButton(page, /^Done$/).click();
  await getButton(page, /^Back$/).click();
  await captureScreen(page, 'sample-archives');
});

test('a free user buys Pro from a locked format', async ({ page }) => {
  await openSample(page);
  await getButton(page, /^Convert$/).click();
  await getButton(page, /^Spreadsheets/).click();
  await getButton(page, /^Buy for/).click();
  await expect(page.getByRole('dialog', { name: /^Spreadsheets/ })).toBeVisible();
  await captureScreen(page, 'convert-after-purchase');
});
