import { captureScreen } from './capture';

const LAYOUT_DELAY_MS = 100;

/** Captures with `locator` in view. A tall variant resets the scroll offset, so each scrolls again. */
export async function captureScrolledScreen(page, screenName, locator) {
  const intervalId = await locator.evaluate(
    (element, delayMs) => setInterval(() => element.scrollIntoView({ block: 'nearest' }), delayMs),
    LAYOUT_DELAY_MS,
  );
  await captureScreen(page, screenName);
  await page.evaluate((id) => clearInterval(id), intervalId);
}
