import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium.mjs';

const port = process.env.E2E_PORT ?? '8099';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  // Recognition uses every core by itself.
  workers: 1,
  timeout: 360_000,
  expect: { timeout: 40_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    permissions: ['camera'],
    // A worker would hide requests from `page.route`. The offline tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'node scripts/start.mjs', env: { PORT: port }, url: baseURL, timeout: 900_000 },
});
