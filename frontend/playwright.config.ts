import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

const PORT = process.env.E2E_PORT ?? '8791';
const OWN_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  // A test that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // APP_URL names an app that is already running, such as a dev server.
    baseURL: process.env.APP_URL ?? OWN_URL,
    // Kilometres and the 24-hour clock.
    locale: 'en-IE',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: `node --import tsx cli/src/main.ts serve --stand-in --port ${PORT}`,
        cwd: '..',
        url: `${OWN_URL}/status`,
        timeout: 120_000,
      },
});
