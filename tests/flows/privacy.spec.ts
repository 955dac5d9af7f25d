import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { addArchive, openApp } from '../browser/app';
import { expect, test as baseTest } from '../browser/test';
import { exportFixture } from '../support/fixtures';
import { createTemporaryDirectory, disposeTestContexts } from '../support/testContext';
import { createTrackingBodies } from './trackingBodies';

/** How long a loaded document gets to start a request. */
const REQUEST_TIMEOUT_MS = 300;
const POLICY_ELEMENT = /<meta http-equiv="Content-Security-Policy"[^>]*>/;

const test = baseTest.extend({
  /** A loopback server that counts connections, so that a bare preconnect is seen too. */
  listener: async ({ browserName: _browserName }, runTest) => {
    const listener = {
      connectionCount: 0,
      bodies: [],
      disconnect: () => server.closeAllConnections(),
    };
    const server = http.createServer((_request, response) =>
      response.writeHead(404, { Connection: 'close' }).end(),
    );
    server.on('connection', () => listener.connectionCount++);
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    listener.bodies = createTrackingBodies(`http://127.0.0.1:${server.address().port}`);
    await runTest(listener);
    server.closeAllConnections();
    server.close();
    await disposeTestContexts();
  },
});

/** Opens `html` as a local file with scripts on, as a double click on a computer does. */
async function openDocument(context, html) {
  const filePath = path.join(createTemporaryDirectory(), 'document.html');
  fs.writeFileSync(filePath, html);
  const page = await context.newPage();
  await page.goto(pathToFileURL(filePath).href);
  await page.waitForTimeout(REQUEST_TIMEOUT_MS);
  for (const button of await page.getByText('Send').all()) {
    await button.click();
  }
  await page.waitForTimeout(REQUEST_TIMEOUT_MS);
  await page.close();
}

function removePolicy(html) {
  expect(html).toMatch(POLICY_ELEMENT);
  return html.replace(POLICY_ELEMENT, '');
}

/** Opens each body as a mail in the viewer, and returns the documents that it showed. */
async function openMailsInViewer(page, bodies) {
  await openApp(page, { unlocked: true });
  await addArchive(page, { mails: bodies.map(({ name, html }) => ({ subject: name, html })) });
  const documents = [];
  for (const [index, { name }] of bodies.entries()) {
    await page.evaluate((itemId) => devControls.systemSearch.openResult(itemId), index + 1);
    await expect(page.frameLocator('iframe').getByText(`End of ${name}`)).toBeVisible();
    await page.waitForTimeout(REQUEST_TIMEOUT_MS);
    documents.push(await page.locator('iframe').getAttribute('srcdoc'));
  }
  return documents;
}

/** Returns the web page of each body as a mail, and its file for Apple Notes as a note. */
async function exportDocuments(bodies) {
  const records = bodies.map(({ html }) => ({ html }));
  const { listFiles, readText } = await exportFixture({ mails: records, notes: records }, [
    'html',
    'notesHtml',
  ]);
  const paths = listFiles().filter((file) => /^(Notes|Web pages\/Email)\/.*_\d+\.html$/.test(file));
  expect(paths).toHaveLength(bodies.length * 2);
  return paths.map(readText);
}

test('each body contacts the listener when it is not sanitized', async ({ context, listener }) => {
  for (const { name, html } of listener.bodies) {
    listener.disconnect();
    listener.connectionCount = 0;

    await openDocument(context, html);

    expect.soft(listener.connectionCount, name).toBeGreaterThan(0);
  }
});

test('no body causes a request in the viewer', async ({ page, listener }) => {
  await openMailsInViewer(page, listener.bodies);

  expect(listener.connectionCount).toBe(0);
});

test('no viewer document causes a request without its policy and sandbox', async ({
  page,
  context,
  listener,
}) => {
  for (const html of await openMailsInViewer(page, listener.bodies)) {
    await openDocument(context, removePolicy(html));
  }

  expect(listener.connectionCount).toBe(0);
});

test('no exported page causes a request', async ({ context, listener }) => {
  for (const html of await exportDocuments(listener.bodies)) {
    await openDocument(context, html);
  }

  expect(listener.connectionCount).toBe(0);
});

test('no exported page causes a request without its policy', async ({ context, listener }) => {
  for (const html of await exportDocuments(listener.bodies)) {
    await openDocument(context, removePolicy(html));
  }

  expect(listener.connectionCount).toBe(0);
});
