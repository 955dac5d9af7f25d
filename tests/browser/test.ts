import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** FlashList's sticky headers always ask for the native animation driver, which only a phone has. */
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Playwright's `test`, which also fails on any console warning, console error or exception. */
export const test = baseTest.extend({
  consoleErrors: [
    async ({ page }, runTest) => {
      const errorMessages = new Set();
      page.on('console', (message) => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !message.text().startsWith(NATIVE_DRIVER_WARNING)
        ) {
          errorMessages.add(message.text());
        }
      });
      page.on('pageerror', (error) => errorMessages.add(error.stack));
      await runTest(errorMessages);
      expect([...errorMessages], 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});
