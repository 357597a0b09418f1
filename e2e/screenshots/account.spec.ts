import { expect, test as testWithConsoleErrors } from '@playwright/test';

import { createUniqueEmail } from '@/dev/seed';

import {
  browseWithoutAccount,
  disconnectBackend,
  getVisibleText,
  pressButton,
  requestSignInCode,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('welcome', async ({ page }) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'Saltchuck')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Send code');
  await expect(getVisibleText(page, 'Enter your full e-mail address')).toBeVisible();
  await captureScreen(page, 'welcome-invalid');

  await disconnectBackend(page);
  await page.getByRole('textbox').fill('morgan@example.com');
  await pressButton(page, 'Send code');
  await expect(getVisibleText(page, "Can't sign in, try again")).toBeVisible();
  await captureScreen(page, 'welcome-unreachable');
});

test('code entry', async ({ page }) => {
  await page.goto('/');
  await requestSignInCode(page, createUniqueEmail());
  await page.getByLabel('Six-digit code').fill('481');
  await captureScreen(page, 'code');

  await page.getByLabel('Six-digit code').fill('481000');
  await expect(getVisibleText(page, 'That code isn’t right')).toBeVisible();
  await captureScreen(page, 'code-incorrect');
});

test('unknown route', async ({ page }) => {
  await browseWithoutAccount(page);
  await page.goto('/no-such-route');
  await expect(getVisibleText(page, 'That page isn’t here')).toBeVisible();
  await captureScreen(page, 'not-found');
});

testWithConsoleErrors('failed launch', async ({ page }) => {
  await page.addInitScript(`Object.defineProperty(Storage.prototype, 'length', {
    get() { throw new Error('Injected storage failure'); } })`);
  await page.goto('/');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
