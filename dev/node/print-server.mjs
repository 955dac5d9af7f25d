// Prints HTML to PDF for chromiumPrinter.ts. Playwright needs WebAssembly and Node's own globals,
// which `node --jitless` and the test environment lack, so it runs in this separate process.
import { chromium } from '@playwright/test';

const pagePromise = chromium
  .launch({ executablePath: process.argv[2] })
  .then((browser) => browser.newPage({ offline: true }));

process.on('message', async ({ html, path }) => {
  try {
    const page = await pagePromise;
    await page.setContent(html);
    await page.pdf({ path, printBackground: true, preferCSSPageSize: true });
    process.send({});
  } catch (error) {
    process.send({ errorMessage: error.message });
  }
});
// Playwright closes the browser when this process exits.
process.on('disconnect', () => process.exit());
