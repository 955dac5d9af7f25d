import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/chromium';

const port = Number(process.env.RCT_METRO_PORT ?? 8081);

export default defineConfig({
  testDir: 'tests/flows',
  // Each run has its own directory, so that concurrent runs keep each other's files.
  outputDir: path.join(__dirname, 'test-results', (process.env.TEST_RUN_ID ??= `${process.pid}`)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'tests/browser/fonts.conf') },
    },
  },
  webServer: {
    command: `node dev/scripts/start-dev-server.mjs --localhost --port ${port}`,
    cwd: __dirname,
    port,
    env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: true,
  },
});
