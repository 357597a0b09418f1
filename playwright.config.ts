import { defineConfig } from '@playwright/test';

import {
  browserLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
  PREVIEW_EXPORT_URL,
} from './e2e/support/browser';

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the export in `build/preview`. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL ?? PREVIEW_EXPORT_URL,
    launchOptions: browserLaunchOptions,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  globalSetup: PREVIEW_URL ? undefined : './e2e/support/servePreviewExport.ts',
});
