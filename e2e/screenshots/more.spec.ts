import { expect } from '@playwright/test';

import { seedGuideAccount, seedNewAccount } from '@/dev/seed';

import {
  disconnectBackend,
  getVisibleText,
  openTab,
  pressButton,
  reconnectBackend,
  signIn,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('More and account deletion', async ({ page }) => {
  await signIn(page, (await seedGuideAccount()).user.email);
  await openTab(page, 'More');
  await expect(getVisibleText(page, '1 failed')).toBeVisible();
  await captureScreen(page, 'more');

  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'delete-account-confirm');

  await disconnectBackend(page);
  await pressButton(page, 'Delete everything');
  await expect(getVisibleText(page, 'Nothing was removed from this phone')).toBeVisible();
  await captureScreen(page, 'delete-account-failed');

  await reconnectBackend(page);
  await pressButton(page, 'Delete everything');
  await expect(getVisibleText(page, 'Your account is being deleted')).toBeVisible();
  await captureScreen(page, 'delete-account-done');
});

test('enhanced log, sign-out and About', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await openTab(page, 'More');
  await captureScreen(page, 'more-new-account');

  await disconnectBackend(page);
  await page.getByRole('switch', { name: 'Enhanced catch log' }).click();
  await captureScreen(page, 'enhanced-log');
  await pressButton(page, 'Agree and turn on');

  await pressButton(page, 'Sign out');
  await expect(getVisibleText(page, 'haven’t synced')).toBeVisible();
  await captureScreen(page, 'sign-out-unsynced');
  await pressButton(page, 'Sign out');
  await expect(getVisibleText(page, 'Bring your licence aboard')).toBeVisible();
  await captureScreen(page, 'more-signed-out');

  await pressButton(page, 'About and data sources');
  await captureScreen(page, 'about');
  await getVisibleText(page, 'By Pictogrammers').scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-credits');

  await page.evaluate(() => localStorage.setItem('device/content/release', '{'));
  await page.reload();
  await expect(getVisibleText(page, '1 saved item couldn’t be read')).toBeVisible();
  await captureScreen(page, 'about-unreadable');
});
