import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Longer than every transition, during which colours are blended and contrast is lower. */
export const TRANSITION_TIMEOUT_MS = 500;

/** Runs in the page and returns one line for each violation of WCAG 2.2 AA. */
async function listViolations() {
  const { violations } = await window.axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    // An item's frame runs no scripts, and its content is not the app's.
    iframes: false,
    elementRef: true,
  });
  // axe takes all the text of a row, initials included, for its label, and expects it in the same
  // order in the name. A row's name is ordered for speech, so it has to contain one whole line.
  const isLabelledRow = (element) => {
    const lines = element.innerText.split('\n').filter((line) => /\p{L}{2}/u.test(line));
    return lines.length > 1 && lines.some((line) => element.ariaLabel.includes(line));
  };
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ element }) => id !== 'label-content-name-mismatch' || !isLabelledRow(element))
      .map(({ html, element }) => `${id}: "${element.innerText?.slice(0, 60)}" in ${html}`),
  );
}

/** Checks the current screen in dark and in light. */
export async function expectAccessible(page, screenName) {
  await page.evaluate(axe.source);
  const violations = new Set();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    (await page.evaluate(listViolations)).forEach((violation) => violations.add(violation));
  }
  expect.soft([...violations], `axe violations on ${screenName}`).toEqual([]);
}
