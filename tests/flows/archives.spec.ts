import { createRecords } from '../../dev/fixtures/olmBuilder';
import { addArchive, getButton, openApp, pickFile, setDevState, waitForApp } from '../browser/app';
import { swipeLeft } from '../browser/gestures';
import { expect, test } from '../browser/test';

async function startSlowImport(page) {
  await setDevState(page, { isSlowDevice: true });
  await pickFile(page, { mails: createRecords(600) }, 'Family.olm');
  await expect(page.getByText(/left$/)).toBeVisible({ timeout: 30_000 });
}

test.beforeEach(({ page }) => openApp(page));

test('a swipe deletes an archive', async ({ page }) => {
  await addArchive(page, { mails: [{}] }, 'Work.olm');
  await getButton(page, /^Back$/).click();
  await swipeLeft(page, getButton(page, /^Work/));
  await getButton(page, /^Delete$/).click();
  await getButton(page, 'Delete archive').click();
  await expect(page.getByRole('heading', { name: 'Add an .olm archive' })).toBeVisible();
});

test('a running import can be cancelled', async ({ page }) => {
  await startSlowImport(page);
  await getButton(page, /^Cancel$/).click();
  await expect(page.getByText('The archive was not added.')).toBeVisible();
});

test('an import that a restart interrupts is explained', async ({ page }) => {
  await startSlowImport(page);
  await page.reload();
  await waitForApp(page);
  await expect(page.getByText('“Family” was not added')).toBeVisible();
});
