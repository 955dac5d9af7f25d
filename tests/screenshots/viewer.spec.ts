import { expect, test } from '@playwright/test';
import { TRANSITION_TIMEOUT_MS } from '../browser/accessibility';
import { addArchive, getButton, openApp } from '../browser/app';
import { swipeLeft } from '../browser/gestures';
import { openViewerItem, VIEWER_ARCHIVE, VIEWER_ITEM_NAMES } from '../browser/viewerArchive';
import { captureScreen } from './capture';
import { suspendTasks } from './suspendTasks';

test.beforeEach(async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, VIEWER_ARCHIVE);
});

test('each kind and state of item', async ({ page }) => {
  for (const itemName of VIEWER_ITEM_NAMES) {
    await openViewerItem(page, itemName);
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

test('a mail in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await openViewerItem(page, 'mail');
  await expect(page.locator('iframe')).toBeVisible();
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({ path: 'screenshots/viewer-landscape.png' });

  await page.mouse.move(280, 310);
  await page.mouse.wheel(0, 300);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({ path: 'screenshots/viewer-landscape-scrolled.png' });
});

test('link destination', async ({ page }) => {
  await openViewerItem(page, 'newsletter');
  await page.frameLocator('iframe').getByRole('link').click();
  await expect(page.getByText('Open this link?')).toBeVisible();
  await captureScreen(page, 'viewer-link');
});

test('while the item is read', async ({ page }) => {
  await suspendTasks(page);
  await openViewerItem(page, 'mail');
  await captureScreen(page, 'viewer-loading');
});

test('after its archive is deleted', async ({ page }) => {
  await getButton(page, 'Back').click();
  await swipeLeft(page, getButton(page, /^Archive,/));
  await getButton(page, /^Delete/).click();
  // The viewer opens in the same event as the deletion starts, while its item still exists.
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .evaluate((button) => {
      devControls.systemSearch.openResult(1);
      button.click();
    });
  await expect(page.getByText('This item is no longer in Mailtrunk')).toBeVisible();
  await captureScreen(page, 'viewer-deleted');
});

test('locked after a refund', async ({ page }) => {
  await openViewerItem(page, 'mail');
  await page.evaluate(() => devControls.billing.refundPurchase());
  await captureScreen(page, 'viewer-locked');
});
