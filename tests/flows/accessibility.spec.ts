import { expectAccessible } from '../browser/accessibility';
import {
  addSampleArchive,
  convertArchive,
  getButton,
  openApp,
  pickFile,
  setDevState,
} from '../browser/app';
import { test } from '../browser/test';

async function openAndExpectAccessible(page, buttonName, screenName) {
  await getButton(page, buttonName).first().click();
  await expectAccessible(page, screenName);
}

function goBack(page) {
  return getButton(page, /^Back$/).click();
}

test.beforeEach(({ page }) => openApp(page, { unlocked: true }));

test('adding an archive is accessible', async ({ page }) => {
  await expectAccessible(page, 'empty Archives');
  await pickFile(page, new Uint8Array(100));
  await expectAccessible(page, 'import failure');
  await getButton(page, /^Close$/)
    .last()
    .click();
  await addSampleArchive(page);
  await expectAccessible(page, 'Archive Detail');
  await openAndExpectAccessible(page, 'Archive actions', 'archive actions');
  await getButton(page, /^(Close|Cancel)$/)
    .last()
    .click();
  await openAndExpectAccessible(page, /^Back$/, 'Archives');
});

test('converting is accessible', async ({ page }) => {
  await addSampleArchive(page);
  await openAndExpectAccessible(page, /^Convert$/, 'Convert');
  await setDevState(page, { isSlowDevice: true });
  await openAndExpectAccessible(page, /^Convert \d+ items/, 'Job Progress');
});

test('the result of a conversion is accessible', async ({ page }) => {
  await addSampleArchive(page);
  await convertArchive(page);
  await expectAccessible(page, 'summary');
  await openAndExpectAccessible(page, /^Conversion report/, 'report');
  await goBack(page);
  await openAndExpectAccessible(page, /^View log/, 'log');
  await goBack(page);
  await openAndExpectAccessible(page, /Apple Mail/, 'import steps');
  await goBack(page);
  await openAndExpectAccessible(page, 'Share or save', 'share sheet');
});

test('reading mail is accessible', async ({ page }) => {
  await addSampleArchive(page);
  await openAndExpectAccessible(page, /^Browse$/, 'Browse');
  await openAndExpectAccessible(page, /^Inbox/, 'Item List');
  await openAndExpectAccessible(page, /Re: Q4 budget review/, 'Item Viewer');
  await openAndExpectAccessible(page, /^Conversation/, 'Conversation');
});

for (const [folderName, itemName] of [
  ['Calendar', /Q4 budget review/],
  ['Contacts', /Bo Chen/],
  ['Notes', /Kyoto: before we open/],
]) {
  test(`the ${folderName} folder and its item are accessible`, async ({ page }) => {
    await addSampleArchive(page);
    await getButton(page, /^Browse$/).click();
    await openAndExpectAccessible(page, new RegExp(`^${folderName},`), 'Item List');
    await openAndExpectAccessible(page, itemName, 'Item Viewer');
  });
}

test('searching is accessible', async ({ page }) => {
  await addSampleArchive(page);
  await getButton(page, /^Browse$/).click();
  await openAndExpectAccessible(page, /^Search/, 'Search');
  await page.getByRole('searchbox').fill('kyoto');
  await getButton(page, /Signed lease/).waitFor();
  await expectAccessible(page, 'search results');
});

test('the attachment gallery and the month view are accessible', async ({ page }) => {
  await addSampleArchive(page);
  await openAndExpectAccessible(page, /^Attachments/, 'Attachments');
  await goBack(page);
  await getButton(page, /^Browse$/).click();
  await openAndExpectAccessible(page, /^Month view/, 'month view');
});
