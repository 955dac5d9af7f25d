import { createRecords } from '../../dev/fixtures/olmBuilder';
import { expectAccessible } from '../browser/accessibility';
import { addArchive, addSampleArchive, getButton, openApp } from '../browser/app';
import { expect, test } from '../browser/test';

test('scrolling a folder loads every page', async ({ page }) => {
  const mails = createRecords(160, (index) => ({
    subject: `Mail number ${index}.`,
    sentTime: Date.UTC(2020, 0, 1 + index),
  }));
  await openApp(page, { unlocked: true });
  await addArchive(page, { mails });
  await getButton(page, /^Inbox/).click();
  await getButton(page, 'Mail number 158.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getButton(page, 'Mail number 0.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a search result opens in the viewer', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Search/).click();

  await page.getByRole('searchbox').pressSequentially('kyoto lea');
  await getButton(page, /Signed lease for the Kyoto studio/).click();

  await expect(page.frameLocator('iframe').getByText('Both copies')).toBeVisible();
});

test('the lists are accessible', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Inbox/).click();
  await expectAccessible(page, 'item list');

  await getButton(page, /^Select$/).click();
  await page.getByRole('checkbox').first().click();
  await expectAccessible(page, 'select mode');

  await getButton(page, /^Done$/).click();
  await getButton(page, 'Search this folder').click();
  await page.getByRole('searchbox').fill('budget');
  await expect(page.getByText(/^\d+ results/)).toBeVisible();
  await expectAccessible(page, 'search');

  await getButton(page, /Re: Q4 budget review/)
    .first()
    .click();
  await getButton(page, /^Conversation/).click();
  await expectAccessible(page, 'conversation');
});
