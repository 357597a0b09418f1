import { expect, type Page } from '@playwright/test';

import {
  browseWithoutAccount,
  getVisibleText,
  pressButton,
  scrollToText,
  setPosition,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

const NECK_POINT_FIX = { lat: 49.2423, lon: -123.9679, accuracyM: 10 };

async function openSpecies(page: Page, name: string) {
  await page.getByRole('textbox').fill(name);
  await pressButton(page, name);
  await expect(page.getByRole('img', { name: `Drawing of ${name}` })).toBeVisible();
}

test('species grid and detail', async ({ page }) => {
  await browseWithoutAccount(page);
  await pressButton(page, 'Identify');
  await expect(page.getByRole('button', { name: 'Lingcod' }).locator('img')).toBeVisible();
  await captureScreen(page, 'species');

  await page.getByRole('textbox').fill('cod');
  await captureScreen(page, 'species-search');

  await page.getByRole('textbox').fill('marlin');
  await captureScreen(page, 'species-no-results');

  await openSpecies(page, 'Chinook salmon');
  await captureScreen(page, 'species-detail');

  await scrollToText(page, /^Limits/);
  await captureScreen(page, 'species-detail-similar');

  await pressButton(page, 'Zoom in on the picture');
  await captureScreen(page, 'species-plate');

  await pressButton(page, 'Black gums');
  await captureScreen(page, 'species-plate-mark');

  await pressButton(page, 'Close');
  await pressButton(page, /^Back$/);
  await openSpecies(page, 'Dungeness crab');
  await captureScreen(page, 'species-detail-crab');

  await setPosition(page, { status: 'located', fix: NECK_POINT_FIX });
  await scrollToText(page, 'You’re inside a closure');
  await captureScreen(page, 'species-detail-inside-closure');
  await setPosition(page, { status: 'denied' });
  await scrollToText(page, 'Key marks');
  await captureScreen(page, 'species-detail-area-picker');
});

test('species without pictures', async ({ page }) => {
  await page.route(/getContentImage/, (route) => route.abort());
  await browseWithoutAccount(page);
  await pressButton(page, 'Identify');
  await pressButton(page, 'Pacific oyster');
  await expect(getVisibleText(page, 'Picture not saved yet')).toBeVisible();
  await captureScreen(page, 'species-detail-missing-image');

  await pressButton(page, /^Limits/);
  await expect(page).toHaveURL('/area/17?subareaId=17-12&speciesId=pacific-oyster');
  await expect(getVisibleText(page, 'No change on file')).toBeInViewport();
  await captureScreen(page, 'species-limits');
});
