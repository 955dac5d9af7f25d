import { expect, test } from '@playwright/test';
import { addArchive, getButton, openApp } from '../browser/app';
import { captureScreen } from './capture';
import { VIEWER_ARCHIVE, VIEWER_ITEM_NAMES } from './viewerArchive';

function openItem(page, itemName) {
  const itemId = VIEWER_ITEM_NAMES.indexOf(itemName) + 1;
  return page.evaluate((id) => devControls.systemSearch.openResult(id), itemId);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, VIEWER_ARCHIVE);
});

test('each kind and state of item', async ({ page }) => {
  for (const itemName of VIEWER_ITEM_NAMES) {
    await openItem(page, itemName);
    await captureScreen(page, `viewer-${itemName}`);
  }
});

test('a mail from its list, with its headers, scrolled and exported', async ({ page }) => {
  await getButton(page, /^Inbox/).click();
  await getButton(page, /Signed lease/).click();
  await captureScreen(page, 'viewer-from-list');

  await getButton(page, /all headers/).click();
  await captureScreen(page, 'viewer-headers');
  await getButton(page, /all headers/).click();

  await page.locator('iframe').hover();
  await page.mouse.wheel(0, 120);
  await captureScreen(page, 'viewer-scrolled');

  await getButton(page, 'Export item').click();
  await captureScreen(page, 'viewer-export');
});

test('link destination', async ({ page }) => {
  await openItem(page, 'newsletter');
  await page.frameLocator('iframe').getByRole('link').click();
  await expect(page.getByText('Open this link?')).toBeVisible();
  await captureScreen(page, 'viewer-link');
});

test('locked after a refund', async ({ page }) => {
  await openItem(page, 'mail');
  await page.evaluate(() => devControls.billing.refundPurchase());
  await captureScreen(page, 'viewer-locked');
});
