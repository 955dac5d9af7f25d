import { expect, test } from '@playwright/test';
import { createRecords } from '../../dev/fixtures/olmBuilder';
import { addArchive, addSampleArchive, getButton, openApp, setDevState } from '../browser/app';
import { captureScreen } from './capture';
import { suspendTasks } from './suspendTasks';

async function openFolder(page, name) {
  await getButton(page, new RegExp(`^${name}\\b`))
    .last()
    .click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function openSampleFolders(page) {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Browse/).click();
}

test('item list', async ({ page }) => {
  await openSampleFolders(page);
  await openFolder(page, 'Inbox');
  await captureScreen(page, 'item-list');

  await getButton(page, /^Date$/).click();
  await getButton(page, /^2019$/).click();
  await captureScreen(page, 'item-list-date-sheet');
  await getButton(page, /^Apply/).click();
  await captureScreen(page, 'item-list-date');
  await getButton(page, 'Back').click();

  await openFolder(page, 'Inbox');
  await getButton(page, /^Select$/).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'item-list-selection');
  await getButton(page, 'Back').click();

  for (const name of ['Sent Items', 'Calendar', 'Contacts', 'Notes']) {
    await openFolder(page, name);
    await captureScreen(page, `item-list-${name.toLowerCase().replace(' ', '-')}`);
    await getButton(page, 'Back').click();
  }
});

test('item list without rows, and with unusual ones', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, {
    mails: [
      { subject: null, from: null, to: [], text: null },
      { subject: 'A very long subject '.repeat(9), from: { name: 'A very long name '.repeat(5) } },
      { xml: '<email><OPFMessageCopySubject>' },
    ],
    emptyMailFolders: [{ folder: 'Drafts' }],
  });
  await getButton(page, /^Browse/).click();
  await openFolder(page, 'Inbox');
  await captureScreen(page, 'item-list-unusual');
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await captureScreen(page, 'item-list-no-match');
  await getButton(page, 'Back').click();
  await openFolder(page, 'Drafts');
  await captureScreen(page, 'item-list-empty');
});

test('item list that cannot be read', async ({ page }) => {
  await openSampleFolders(page);
  await setDevState(page, { failingSqlPattern: '^SELECT(?! count)[^]*items_in_folder_order' });
  await openFolder(page, 'Inbox');
  await captureScreen(page, 'item-list-error');
});

test('nothing to browse', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, { tasks: [{}] });
  await getButton(page, /^Browse/).click();
  await captureScreen(page, 'browse-empty');
});

test('search', async ({ page }) => {
  await openSampleFolders(page);
  await getButton(page, /^Search/).click();
  await captureScreen(page, 'search-start');

  const field = page.getByRole('searchbox');
  await field.fill('kyoto');
  await captureScreen(page, 'search-results');
  await field.fill('会議');
  await captureScreen(page, 'search-japanese');
  await field.fill('zzyzx');
  await captureScreen(page, 'search-no-results');
  await field.fill('');
  await getButton(page, /^Type$/).click();
  await captureScreen(page, 'search-type');
  await getButton(page, /^Close$/).click();

  await getButton(page, /^People$/).click();
  await page
    .getByRole('checkbox', { name: /^Bo Chen/ })
    .first()
    .click();
  await captureScreen(page, 'search-people-sheet');
  await page.getByRole('dialog').getByRole('searchbox').fill('zzyzx');
  await captureScreen(page, 'search-people-none');
  await getButton(page, 'Show results').click();
  await captureScreen(page, 'search-person');
});

test('search of all archives', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, 'Back').click();
  await addArchive(page, { mails: [{ subject: 'Hotel in Kyoto' }] }, 'Old job.olm');
  await getButton(page, 'Back').click();
  await getButton(page, /^Search/).click();
  await page.getByRole('searchbox').fill('kyoto');
  await captureScreen(page, 'search-all-archives');
  await getButton(page, /^Select$/).click();
  await captureScreen(page, 'search-archive');
});

test('search while the index is built', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, { mails: createRecords(6000) });
  await setDevState(page, { isSlowDevice: true });
  await getButton(page, /^Browse/).click();
  await getButton(page, /^Search/).click();
  await page.getByRole('searchbox').fill('bob');
  await expect(page.getByText('Results may be incomplete')).toBeVisible();
  await captureScreen(page, 'search-indexing');
});

test('search after indexing has stopped', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await setDevState(page, { failingSqlPattern: 'INSERT INTO search_entries' });
  await addSampleArchive(page);
  await getButton(page, /^Search/).click();
  await page.getByRole('searchbox').fill('kyoto');
  await captureScreen(page, 'search-indexing-stopped');
});

test('search while results are loaded', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Search/).click();
  await expect(page.getByText('Frequent people')).toBeVisible();
  await suspendTasks(page);
  await page.getByRole('searchbox').fill('kyoto');
  await captureScreen(page, 'search-loading');
});

test('conversation', async ({ page }) => {
  await openSampleFolders(page);
  await openFolder(page, 'Inbox');
  await getButton(page, /Re: Q4 budget review/)
    .first()
    .click();
  await getButton(page, /^Conversation/).click();
  await captureScreen(page, 'conversation');
});
