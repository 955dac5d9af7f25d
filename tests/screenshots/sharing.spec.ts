import { test } from '@playwright/test';
import { createRecords } from '../../dev/fixtures/olmBuilder';
import { addArchive, getButton, openApp, setDevState } from '../browser/app';
import { captureScreen } from './capture';

const ARCHIVE = {
  mails: createRecords(120, (index) => ({ messageId: `${index % 118}@example.com` })),
  contacts: createRecords(2),
};

test('import steps and sharing', async ({ page }) => {
  await openApp(page);
  await addArchive(page, ARCHIVE, 'Work 2012–2024.olm');
  await getButton(page, /^Convert$/).click();
  await page.getByRole('radio', { name: 'EML' }).click();
  await getButton(page, /^Convert \d/).click();
  await getButton(page, /^Into Contacts/).click();
  await captureScreen(page, 'import-steps-contacts');
  await getButton(page, /^Back$/).click();
  await getButton(page, /^Into Apple Mail/).click();
  await captureScreen(page, 'import-steps-mail');
  await getButton(page, /^Share or save/).click();
  await captureScreen(page, 'share-output');
  await setDevState(page, { isLowOnSpace: true });
  await getButton(page, /^Share as ZIP/).click();
  await captureScreen(page, 'share-output-low-space');
});
