import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

// The tests run against dist/, so build first.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Guards against hangs only: speed is measured in bench/.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // A service worker hides requests from `page.route`; the offline tests allow it.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium() },
  },
});
