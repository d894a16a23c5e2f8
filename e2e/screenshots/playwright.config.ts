import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { PHONE_SIZE } from '../../dev/preview/config';
import baseConfig from '../../playwright.config';

const SMALL_PHONE_SIZE = { width: 320, height: 640 };

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  globalSetup: path.join(__dirname, 'support/globalSetup.ts'),
  timeout: 240_000,
  projects: [PHONE_SIZE, SMALL_PHONE_SIZE].map(viewport => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
