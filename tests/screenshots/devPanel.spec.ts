import { test } from '@playwright/test';
import { getButton, openApp, setDevState } from '../browser/app';
import { captureScreen } from './capture';

test('developer panel', async ({ page }) => {
  await openApp(page);
  await setDevState(page, { isPanelEnabled: true });
  await captureScreen(page, 'dev-panel-closed');
  await getButton(page, 'Open developer panel').click();
  await captureScreen(page, 'dev-panel-open');
});
