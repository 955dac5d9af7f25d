import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Longer than every transition, during which colours are blended and contrast is lower. */
export const TRANSITION_TIMEOUT_MS = 500;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks the current screen against WCAG 2.2 AA, in dark and in light. */
export async function expectAccessible(page, screenName) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    const { violations } = await page.evaluate(
      // An item's frame runs no scripts, and its content is not the app's.
      (runOnly) => window.axe.run({ runOnly, iframes: false }),
      WCAG_TAGS,
    );
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
    expect.soft(descriptions, `axe violations on ${screenName} in ${colorScheme}`).toEqual([]);
  }
}
