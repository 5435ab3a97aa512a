import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'dist/browser-test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // On a machine with no GPU, software compositing avoids the cost of emulating one.
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
