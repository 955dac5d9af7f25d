import { expectAccessible } from '../browser/accessibility';
import { addArchive, getButton, openApp } from '../browser/app';
import { expect, test } from '../browser/test';
import { openViewerItem, VIEWER_ARCHIVE, VIEWER_ITEM_NAMES } from '../browser/viewerArchive';

const SMALL_PHONE = { width: 320, height: 568 };

test.beforeEach(async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, VIEWER_ARCHIVE);
});

test('each kind and state of item is accessible', async ({ page }) => {
  for (const itemName of VIEWER_ITEM_NAMES) {
    await openViewerItem(page, itemName);
    await expectAccessible(page, itemName);
  }
  await openViewerItem(page, 'mail');
  await getButton(page, /all headers/).click();
  await expectAccessible(page, 'expanded headers');
});

test('scrolling a long mail on a small phone gives the body the whole screen', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openViewerItem(page, 'mail');
  await expect(page.frameLocator('iframe').getByText('Hi Ada')).toBeInViewport();

  await page.frameLocator('iframe').getByText('Hi Ada').hover();
  await page.mouse.wheel(0, 40);

  await expect(page.locator('iframe')).toBeInViewport({ ratio: 0.99 });
});

test('a mail designed for a desktop fits a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openViewerItem(page, 'newsletter');
  await expect(page.frameLocator('iframe').getByText('Chairs')).toBeVisible();

  const contentWidth = await page
    .locator('iframe')
    .evaluate((frame) => frame.contentDocument.documentElement.scrollWidth);

  expect(contentWidth).toBeLessThanOrEqual(SMALL_PHONE.width);
});
