import { expect, test } from '@playwright/test';
import { buildOlm, createRecords } from '../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import {
  addArchive,
  addSampleArchive,
  getButton,
  openApp,
  pickFile,
  setDevState,
  waitForApp,
} from '../browser/app';
import { swipeLeft } from '../browser/gestures';
import { captureScreen } from './capture';
import { captureScrolledScreen } from './captureScrolled';

const LONG_NAME =
  'Everything from the old laptop before the office moved 東京オフィス 2009–2024.olm';

const IRREGULAR_ARCHIVE = {
  mails: [
    ...createRecords(40, (index) => ({
      account: 'ada@example.com',
      sentTime: `${2003 + Math.floor(Math.sqrt(index * 12))}-03-04T09:00:00`,
    })),
    { folder: 'Projects/A folder with a name that is far too long for one line/東京オフィス' },
    { folder: 'Drafts', text: null, preview: 'Only the first words' },
    { folder: 'Drafts', xml: '<email><OPFMessageCopySubject>Broken' },
  ],
  emptyMailFolders: [{ folder: 'Junk Email', account: 'ada@example.com' }],
  tasks: createRecords(5),
  groups: createRecords(2),
};

function removeEndRecords(bytes) {
  return bytes.subarray(0, bytes.length - 100);
}

const getOverviewFootnote = (page) => page.getByText(/^Looks like an export/);

test('empty list and import failures', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'archives-empty');
  await pickFile(page, new TextEncoder().encode('!BDN and more'), 'Mail.pst');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'add-archive-pst');
  await getButton(page, 'Close').click();
  await setDevState(page, { isLowOnSpace: true });
  await pickFile(page, STANDARD_ARCHIVE, LONG_NAME);
  await expect(page.getByText('Not enough free space')).toBeVisible();
  await captureScreen(page, 'add-archive-low-space');
});

test('import progress', async ({ page }) => {
  await openApp(page);
  await setDevState(page, { isSlowDevice: true });
  await pickFile(page, { mails: createRecords(600) }, 'Family.olm');
  await expect(page.getByText(/left$/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'add-archive-progress');
  await getButton(page, 'Hide').click();
  await captureScreen(page, 'add-archive-minimized');
});

test('interrupted import', async ({ page }) => {
  await openApp(page);
  await setDevState(page, { isSlowDevice: true });
  await pickFile(page, { mails: createRecords(600) }, 'Family.olm');
  await expect(page.getByText(/left$/)).toBeVisible({ timeout: 30_000 });
  await page.reload();
  await waitForApp(page);
  await captureScreen(page, 'archives-interrupted');
});

test('archive detail', async ({ page }) => {
  await openApp(page);
  await addSampleArchive(page);
  await captureScreen(page, 'archive-detail');
  await captureScrolledScreen(page, 'archive-detail-overview', getOverviewFootnote(page));
  await getButton(page, 'Archive actions').click();
  await captureScreen(page, 'archive-menu');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'archive-rename');
});

test('irregular archives and the list', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Back$/).click();
  await addArchive(page, removeEndRecords(buildOlm(IRREGULAR_ARCHIVE)), LONG_NAME);
  await captureScreen(page, 'archive-detail-notices');
  await captureScrolledScreen(page, 'archive-detail-many-years', getOverviewFootnote(page));
  await getButton(page, /^Back$/).click();
  await captureScreen(page, 'archives-list');

  await swipeLeft(page, getButton(page, /^Everything/));
  await captureScreen(page, 'archives-swiped');
  await getButton(page, /^Delete$/).click();
  await captureScreen(page, 'archives-delete');
});

test('search index in progress', async ({ page }) => {
  await openApp(page);
  await setDevState(page, { isSlowDevice: true });
  await addArchive(page, { mails: createRecords(400) }, 'Work 2012–2024.olm');
  await getButton(page, /^Back$/).click();
  await expect(page.getByText('Preparing search')).toBeVisible();
  await captureScreen(page, 'archives-indexing');
});

test('empty archive', async ({ page }) => {
  await openApp(page);
  await pickFile(page, {}, 'Empty.olm');
  await expect(page.getByText('This archive is empty')).toBeVisible();
  await captureScreen(page, 'archive-detail-empty');
});

test('a screen that fails to load', async ({ page }) => {
  await openApp(page);
  await addSampleArchive(page);
  await getButton(page, /^Back$/).click();
  await setDevState(page, { failingSqlPattern: 'FROM folders' });
  await getButton(page, /^Sample archive/).click();
  await expect(getButton(page, 'Back to Archives')).toBeVisible();
  await captureScreen(page, 'screen-error');
});

test('browse and folder picker', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await getButton(page, /^Browse$/).click();
  await captureScreen(page, 'browse');
  await getButton(page, /^Back$/).click();
  await getButton(page, /^Convert$/).click();
  await getButton(page, /^Folders/).click();
  await page.getByRole('checkbox', { name: /^Studio/ }).click();
  await captureScreen(page, 'folder-picker');
});
