import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { PHONE_SIZE } from './dev/preview/config';
import { findChromium } from './e2e/support/chromium';
import { TIME_ZONE } from './e2e/support/organisation';

// Workers load this file again and inherit the id, so concurrent runs keep separate output.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: path.join(__dirname, 'test-results', process.env.E2E_RUN_ID),
  globalSetup: path.join(__dirname, 'e2e/support/globalSetup.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_SIZE,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
