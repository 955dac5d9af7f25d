import { test } from '@playwright/test';
import { addSampleArchive, getButton, openApp } from '../browser/app';
import { captureScreen } from './capture';

test('attachments', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Attachments/).click();
  await captureScreen(page, 'attachments-list');
  await getButton(page, /^Lease agreement/).click();
  await captureScreen(page, 'attachments-document');
  await getButton(page, /^Close$/).click();
  await getButton(page, /^Sort/).click();
  await captureScreen(page, 'attachments-sort');
  await page.getByRole('radio', { name: 'Largest first' }).click();
  await page.getByRole('radio', { name: 'Photos' }).click();
  await captureScreen(page, 'attachments-photos');
  await getButton(page, /\.(png|jpg),/)
    .first()
    .click();
  await captureScreen(page, 'attachments-preview');
  await getButton(page, /^Close$/).click();
  await getButton(page, /^Select$/).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'attachments-selecting');
});
