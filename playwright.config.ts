import { defineConfig } from '@playwright/test';

import {
  browserLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
  PREVIEW_EXPORT_PORT,
} from './e2e/support/browser';

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the export in `build/preview`. */
const { PREVIEW_URL } = process.env;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_EXPORT_PORT}`,
    launchOptions: browserLaunchOptions,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : { command: 'tsx e2e/support/servePreviewExport.ts', port: PREVIEW_EXPORT_PORT },
});
