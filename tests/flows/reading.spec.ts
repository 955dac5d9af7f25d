import { expectScreen, getButton, openApp } from '../browser/app';
import { expect, test } from '../browser/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Try a sample archive').click();
  await getButton(page, /^Browse/)
    .first()
    .click();
  await getButton(page, /^Buy for/).click();
  await expectScreen(page, 'Browse');
});

test('after the purchase, a mail is read from its folder', async ({ page }) => {
  await getButton(page, /^Inbox/)
    .first()
    .click();
  await getButton(page, /Signed lease/).click();

  await expect(page.frameLocator('iframe').getByText('Both copies are attached')).toBeVisible();
});

test('after the purchase, a Japanese word in a body finds its mail', async ({ page }) => {
  await getButton(page, /^Search/).click();
  await page.getByRole('searchbox').fill('排水');
  await getButton(page, /明日の会議について/).click();

  await expect(page.frameLocator('iframe').getByText('中庭の排水')).toBeVisible();
});
