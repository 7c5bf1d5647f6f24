import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.mjs';

// The limits are generous because they only decide how long a real failure takes to show.
export default defineConfig({
  testMatch: '**/*.spec.mjs',
  outputDir: 'test-results',
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 45_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    // Caching the whole app would slow every test. Those about starting offline allow it.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'app', testDir: 'app', use: { viewport: { width: 360, height: 740 } } },
    { name: 'console', testDir: 'console', use: { viewport: { width: 1280, height: 800 } } },
  ],
});
