import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

export const PREVIEW_EXPORT_PORT = 8090;
export const PREVIEW_EXPORT_URL = `http://127.0.0.1:${PREVIEW_EXPORT_PORT}`;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // Not British Columbia's, so that a date taken from the phone's time zone shows as a failure.
  timezoneId: 'America/Toronto',
};

export const browserLaunchOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-sync'],
};
