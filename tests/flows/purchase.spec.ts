import { expectAccessible } from '../browser/accessibility';
import { addSampleArchive, getButton, openApp, waitForApp } from '../browser/app';
import { expect, test } from '../browser/test';

test('a purchase from Browse continues to the folder tree', async ({ page }) => {
  await openApp(page);
  await addSampleArchive(page);
  await getButton(page, /^Browse/)
    .first()
    .click();
  await expectAccessible(page, 'Upgrade');

  await getButton(page, /^Buy for/).click();

  await expect(page.getByRole('heading', { name: 'Browse' })).toBeVisible();
});

test('the purchase persists across a restart', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Mailtrunk Pro/).click();
  await getButton(page, /^Buy for/).click();
  await expect(getButton(page, 'Mailtrunk Pro, Unlocked')).toBeVisible();

  await page.reload();
  await waitForApp(page);

  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Mailtrunk Pro, Unlocked')).toBeVisible();
});

test('Settings and the screens below it are accessible', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await expectAccessible(page, 'Settings');
  await getButton(page, /^About Mailtrunk/).click();
  await expectAccessible(page, 'About');
  await getButton(page, /^Privacy$/).click();
  await expectAccessible(page, 'Privacy');
  await getButton(page, /^Back$/).click();
  await getButton(page, 'Open-source licences').click();
  await expectAccessible(page, 'Licences');
});
