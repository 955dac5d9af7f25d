import { Buffer } from 'node:buffer';
import { expect } from '@playwright/test';
import { buildOlm } from '../../dev/fixtures/olmBuilder';

/** The first request builds the bundle. */
const BUNDLE_TIMEOUT_MS = 150_000;

/** Locates a button of the focused screen. A string `name` matches any part of its label. */
export function getButton(page, name) {
  return page.getByRole('button', { name });
}

/** Opens the app on the Archives screen. Its data lasts for one test, across `page.reload()`. */
export async function openApp(page, { unlocked = false } = {}) {
  // Without the dev server's sockets, an edit to the source cannot reload the page in mid-test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\/index\.ts\.bundle/, { timeout: BUNDLE_TIMEOUT_MS }),
    page.goto('/', { timeout: BUNDLE_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    throw new Error(`The bundle failed: ${(await bundleResponse.json()).message}`);
  }
  await waitForApp(page);
  if (unlocked) {
    await page.evaluate(() => devControls.billing.approvePurchase());
  }
}

/** Waits for the first screen after a page load, and hides the developer panel. */
export async function waitForApp(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await setDevState(page, { isPanelEnabled: false });
}

/** Sets fields of `DevState`, such as `isSlowDevice`. */
export function setDevState(page, state) {
  return page.evaluate((partialState) => devControls.store.setState(partialState), state);
}

/** `outcome` is one of `FAKE_STORE_OUTCOMES`. */
export function setStoreOutcome(page, outcome) {
  return page.evaluate((value) => devControls.billing.setOutcome(value), outcome);
}

/** Taps Add on the Archives screen and chooses a file, without waiting for the result. */
export async function pickFile(page, descriptionOrBytes, name = 'Archive.olm') {
  const bytes = ArrayBuffer.isView(descriptionOrBytes)
    ? descriptionOrBytes
    : buildOlm(descriptionOrBytes);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Add/).first().click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
}

function waitForArchiveDetail(page) {
  return expect(getButton(page, /^Convert$/)).toBeVisible({ timeout: 60_000 });
}

/** Imports a fixture from the Archives screen and ends on its Archive Detail. */
export async function addArchive(page, descriptionOrBytes, name?) {
  await pickFile(page, descriptionOrBytes, name);
  await waitForArchiveDetail(page);
}

/** Imports the bundled sample from any screen and ends on its Archive Detail. */
export async function addSampleArchive(page) {
  await page.evaluate(() => devControls.emitIncomingFile());
  await waitForArchiveDetail(page);
}

export function expectScreen(page, title) {
  return expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

/** Converts with the default choices from Archive Detail and ends on the summary. */
export async function convertArchive(page) {
  await getButton(page, /^Convert$/).click();
  await getButton(page, /^Convert [\d,]+ items?/).click();
  await expectScreen(page, 'Finished');
}
