import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { POSITION_OVERRIDE_KEY } from '@/dev/preview/previewPosition';
import { getLatestSignInCode } from '@/dev/servers/client';
import { PORTS } from '@/dev/stackConfig';
import type { PositionResult } from '@/services/device/position';

const BACKEND_URL_PATTERN = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

/** The browser's own report of a failed request, and notices from libraries about the web. */
const EXPECTED_CONSOLE_PATTERN =
  /Failed to load resource|@firebase\/firestore|props\.pointerEvents is deprecated|not yet fully supported on web/;

/** Fails a test when the page throws or logs a warning or an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !EXPECTED_CONSOLE_PATTERN.test(message.text()))
        problems.push(message.text());
    });
    // Keeps Fast Refresh from reloading the page when it comes from the development server.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Inactive tabs stay in the page, so a plain `getByText` can match text that is covered. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, `${label}:`);
  await page.getByRole('dialog').locator('input').fill(value);
  await pressButton(page, 'Done');
}

async function waitForHomeAndContent(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('device/content/release') !== null);
}

export async function browseWithoutAccount(page: Page): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Browse without an account');
  await waitForHomeAndContent(page);
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton(page, 'Send code');
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
}

export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await requestSignInCode(page, email);
  await page.getByLabel('Six-digit code').fill(await getLatestSignInCode(email));
  await waitForHomeAndContent(page);
}

/** Cuts the backend but not the bundle's server, so that a reload acts as an offline cold start. */
export async function disconnectBackend(page: Page): Promise<void> {
  await page.route(BACKEND_URL_PATTERN, (route) => route.abort('internetdisconnected'));
}

/** Leaves every backend request pending. */
export async function stallBackend(page: Page): Promise<void> {
  await page.route(BACKEND_URL_PATTERN, () => undefined);
}

export async function reconnectBackend(page: Page): Promise<void> {
  await page.unroute(BACKEND_URL_PATTERN);
}

export async function moveAppToForeground(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export async function setPosition(page: Page, position: PositionResult): Promise<void> {
  const entry = [POSITION_OVERRIDE_KEY, JSON.stringify(position)] as const;
  await page.evaluate(([key, value]) => sessionStorage.setItem(key, value), entry);
  await moveAppToForeground(page);
}

export async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await getVisibleText(page, text).evaluate((element: HTMLElement) => {
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView();
  });
}
