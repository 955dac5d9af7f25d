import { expect, test } from '@playwright/test';
import { addSampleArchive, getButton, openApp, setStoreOutcome } from '../browser/app';
import { captureScreen } from './capture';
import { captureScrolledScreen } from './captureScrolled';

async function openUpgrade(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Mailtrunk Pro/).click();
}

test('upgrade', async ({ page }) => {
  await openApp(page);
  await openUpgrade(page);
  await captureScreen(page, 'upgrade');
  await getButton(page, 'Restore purchase').click();
  await captureScreen(page, 'upgrade-nothing-to-restore');
  await setStoreOutcome(page, 'unreachable');
  await getButton(page, /^Buy/).click();
  await captureScreen(page, 'upgrade-unavailable');
  await setStoreOutcome(page, 'pending');
  await getButton(page, /^Buy/).click();
  await captureScreen(page, 'upgrade-pending');
  await setStoreOutcome(page, 'slow');
  await getButton(page, /^Buy/).click();
  await captureScreen(page, 'upgrade-buying');
});

test('upgrade after the timeout', async ({ page }) => {
  await openApp(page);
  await openUpgrade(page);
  await page.evaluate(() => {
    devControls.billing.buy = () => new Promise(() => {});
  });
  await getButton(page, /^Buy/).click();
  await expect(page.getByText(/^If you have already paid/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'upgrade-timeout');
});

test('upgrade without a store', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    devControls.billing.isSupported = false;
  });
  await openUpgrade(page);
  await captureScreen(page, 'upgrade-unsupported');
});

test('upgrade after the purchase', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await openUpgrade(page);
  await captureScreen(page, 'upgrade-owned');
});

test('settings', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');
  await getButton(page, /^EML file names/).click();
  await page.getByRole('radio', { name: 'Date, sender, subject' }).click();
  await captureScreen(page, 'settings-eml-naming');
  await getButton(page, /^Close$/)
    .last()
    .click();
  await getButton(page, /^Save to/).click();
  await captureScreen(page, 'settings-output-location');
  await page.evaluate(() => devControls.outputLocations.setConnected(false));
  await getButton(page, /^Choose another folder/).click();
  await expect(page.getByText(/is not available/)).toBeVisible();
  await captureScreen(page, 'settings-output-location-missing');
});

test('storage', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Back$/).click();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: /Spotlight/ }).click();
  await captureScrolledScreen(page, 'settings-storage', getButton(page, /^About Mailtrunk/));
  await getButton(page, 'Clear all data').click();
  await captureScreen(page, 'settings-clear-data');
});

test('about', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /^About Mailtrunk/).click();
  await captureScreen(page, 'about');
  await getButton(page, /^Privacy$/).click();
  await captureScreen(page, 'privacy');
  await getButton(page, /^Back$/).click();
  await getButton(page, 'Open-source licences').click();
  await captureScreen(page, 'licences');
  await getButton(page, /^@babel\/runtime/).click();
  await captureScreen(page, 'licences-text');
});
