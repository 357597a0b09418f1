import { expect, type Page } from '@playwright/test';
import { DAY_MS } from '@saltchuck/domain';

import {
  browseWithoutAccount,
  disconnectBackend,
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
  setPosition,
  stallBackend,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function searchAreas(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Search area or place' }).fill(text);
}

async function openMap(page: Page) {
  await pressButton(page, 'Open map');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
}

test('from Home to the limits and the map', async ({ page }) => {
  await browseWithoutAccount(page);
  await pressButton(page, /Show all/);
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'home-closures');
  await pressButton(page, /Five Finger Island/);
  await expect(page.locator('[aria-label="Your position"]')).toBeAttached();
  await captureScreen(page, 'closure');
  await pressButton(page, 'Back');

  await openTab(page, 'Regulations');
  await captureScreen(page, 'regulations');
  await pressButton(page, 'Offline maps');
  await captureScreen(page, 'offline-maps');
  await pressButton(page, /^Close$/);

  await pressButton(page, /Near me/);
  await captureScreen(page, 'area');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 430);
  await captureScreen(page, 'area-closures');
  await page
    .getByRole('button', { name: /^Chinook/ })
    .first()
    .click();
  await expect(getVisibleText(page, /Next change/)).toBeInViewport();
  await captureScreen(page, 'area-limits');
  await page.getByRole('radio', { name: 'Shellfish' }).click();
  await captureScreen(page, 'area-shellfish');

  await openMap(page);
  await captureScreen(page, 'map');
  await page.mouse.click(273, 357);
  await expect(getVisibleText(page, /See limits in/)).toBeVisible();
  await captureScreen(page, 'map-selection');
});

test('search, subarea variants and another date', async ({ page }) => {
  await browseWithoutAccount(page);
  await openTab(page, 'Regulations');
  await searchAreas(page, 'atlantis');
  await captureScreen(page, 'regulations-no-match');
  await searchAreas(page, 'port');
  await expect(page.getByRole('button', { name: /^Area 4 / }).locator('img')).toBeAttached();
  await captureScreen(page, 'regulations-search');

  await searchAreas(page, 'victoria');
  await pressButton(page, /^Area 19/);
  await pickDateTime(page, 'Date', '2027-08-15');
  await openMap(page);
  await captureScreen(page, 'map-whole-area');
  await pressButton(page, /^Close$/);
  await captureScreen(page, 'area-other-date');
  await pressButton(page, 'All limits');
  await expect(page.getByRole('button', { name: /^Coho/ }).last()).toBeInViewport();
  await captureScreen(page, 'area-variants');
  await pressButton(page, /^Chinook/);
  await captureScreen(page, 'area-variants-expanded');
  await pressButton(page, /^Butter clam (Closed|Contaminated)/);
  await captureScreen(page, 'area-bivalve');

  await pressButton(page, /^Back$/);
  await searchAreas(page, '28-8');
  await pressButton(page, /^Subarea 28-8/);
  await openMap(page);
  await captureScreen(page, 'map-closed-subarea');
});

test('area detection and offline states', async ({ page }) => {
  await browseWithoutAccount(page);
  await openTab(page, 'Regulations');
  for (const status of ['notAsked', 'denied', 'disabled', 'noFix'] as const) {
    await setPosition(page, { status });
    await captureScreen(page, `regulations-${status}`);
  }
  await setPosition(page, { status: 'located', fix: { lat: 51.05, lon: -114.07, accuracyM: 10 } });
  await captureScreen(page, 'regulations-outside');
  await setPosition(page, { status: 'located', fix: { lat: 49.22, lon: -123.9, accuracyM: 2200 } });
  await disconnectBackend(page);
  await pressButton(page, 'Offline maps');
  await pressButton(page, 'Save all maps');
  await expect(getVisibleText(page, /Some maps didn’t save/)).toBeVisible();
  await captureScreen(page, 'offline-maps-failed');
  await pressButton(page, /^Close$/);
  await captureScreen(page, 'regulations-uncertain');

  await pressButton(page, /^Area 18/);
  await captureScreen(page, 'area-offline');
  await pressButton(page, 'Open map');
  await expect(getVisibleText(page, 'This map isn’t saved yet')).toBeVisible();
  await captureScreen(page, 'map-offline');
});

test('first download, pending and failed', async ({ page }) => {
  await stallBackend(page);
  await page.goto('/');
  await pressButton(page, 'Browse without an account');
  await openTab(page, 'Regulations');
  await captureScreen(page, 'regulations-loading');

  await disconnectBackend(page);
  await page.reload();
  await expect(getVisibleText(page, 'Connect once to get the rules')).toBeVisible();
  await captureScreen(page, 'regulations-first-download');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'Closures can’t be checked yet')).toBeVisible();
  await captureScreen(page, 'home-first-download');
});

test('stale content', async ({ page }) => {
  await browseWithoutAccount(page);
  await disconnectBackend(page);
  await page.clock.setSystemTime(Date.now() + 9 * DAY_MS);
  await page.goto('/area/17?subareaId=17-12');
  await expect(getVisibleText(page, 'Regulations may be out of date')).toBeVisible();
  await captureScreen(page, 'area-stale');
});
