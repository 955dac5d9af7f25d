import { createRecords } from '../../dev/fixtures/olmBuilder';
import { expectAccessible } from '../browser/accessibility';
import { addArchive, addSampleArchive, expectScreen, getButton, openApp } from '../browser/app';
import { swipeLeft } from '../browser/gestures';
import { expect, test } from '../browser/test';

test.beforeEach(({ page }) => openApp(page, { unlocked: true }));

async function openSampleGallery(page) {
  await addSampleArchive(page);
  await getButton(page, /^Attachments/).click();
}

test('an attachment is found by its name and saved', async ({ page }) => {
  await openSampleGallery(page);
  await getButton(page, 'Search by file name').click();
  await page.getByRole('searchbox').fill('mosaic.png');
  await getButton(page, /Mosaic\.png/).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Attachment Mosaic\.png/).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Mosaic.png');
});

test('a swipe shows the next photo', async ({ page }) => {
  await openSampleGallery(page);
  await page.getByRole('radio', { name: 'Photos' }).click();
  await getButton(page, /^Bar at dusk/).click();

  await swipeLeft(page, page.getByTestId('step-swipe'));

  await expectScreen(page, 'Reading corner.jpg');
});

test('selected attachments are saved', async ({ page }) => {
  await openSampleGallery(page);
  await getButton(page, /^Select$/).click();
  await page.getByRole('checkbox', { name: /^Lease agreement/ }).click();

  await getButton(page, 'Save 1').click();

  await expectScreen(page, 'Finished');
});

test('the mail of a sender is exported', async ({ page }) => {
  await addSampleArchive(page);
  await getButton(page, /^Inbox/).click();
  await getButton(page, /Signed lease/).click();
  await getButton(page, /^From Bo Chen/).click();
  await getButton(page, /^Select$/).click();
  await getButton(page, 'Select all').click();

  await getButton(page, /^Export \d+/).click();
  await getButton(page, /^Mailbox \(MBOX\)/).click();

  await expectScreen(page, 'Finished');
});

test('a long conversation opens at the mail that it was opened from', async ({ page }) => {
  const mails = createRecords(40, (index) => ({
    text: `Reply number ${index}.`,
    messageId: `${index}@example.com`,
    inReplyTo: '0@example.com',
    sentTime: Date.UTC(2020, 0, 1 + index),
  }));
  await addArchive(page, { mails });
  await getButton(page, /^Inbox/).click();
  await getButton(page, 'Reply number 35.').click();

  await getButton(page, 'Conversation, 40 emails').click();

  await expect(getButton(page, /in Inbox, Reply number 35\./)).toBeInViewport({ ratio: 0.99 });
});

test('a swipe shows the next month', async ({ page }) => {
  await addArchive(page, { events: [{ start: '2019-03-14T20:00:00' }] });
  await getButton(page, /^Browse/).click();
  await getButton(page, /^Month view/).click();

  await swipeLeft(page, page.getByTestId('step-swipe'));

  await expect(page.getByText('No events in April')).toBeVisible();
});

test('the reading pane of a tablet is accessible', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 1366 });
  await addSampleArchive(page);
  await getButton(page, /^Inbox/).click();
  await expect(page.frameLocator('iframe').getByText('Both copies')).toBeVisible();

  await expectAccessible(page, 'reading pane');
});
