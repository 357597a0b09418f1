import { expect } from '@playwright/test';
import { HOUR_MS, type HourlyConditions } from '@saltchuck/domain';

import {
  browseWithoutAccount,
  disconnectBackend,
  getVisibleText,
  moveAppToForeground,
  openTab,
  pressButton,
  scrollToText,
  setPosition,
  stallBackend,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('weather online and cached', async ({ page }) => {
  await browseWithoutAccount(page);
  await scrollToText(page, 'Off Nanaimo · updated');
  await captureScreen(page, 'weather-home');

  await openTab(page, 'Weather');
  await captureScreen(page, 'weather');

  await page.getByRole('img', { name: 'Wind chart' }).click();
  await scrollToText(page, /^Next \d+ hours/);
  await captureScreen(page, 'weather-bulletins');

  await disconnectBackend(page);
  await page.clock.setSystemTime(Date.now() + 20 * HOUR_MS);
  await moveAppToForeground(page);
  await scrollToText(page, 'Couldn’t update');
  await captureScreen(page, 'weather-cached');

  await openTab(page, 'Home');
  await scrollToText(page, 'Off Nanaimo · as of');
  await captureScreen(page, 'weather-home-cached');

  await openTab(page, 'Weather');
  await page.clock.setSystemTime(Date.now() + 49 * HOUR_MS);
  await moveAppToForeground(page);
  await expect(getVisibleText(page, 'The saved forecast has run out')).toBeVisible();
  await captureScreen(page, 'weather-expired');
});

test('weather for a chosen place', async ({ page }) => {
  await page.route(/getWeather/, (route) => route.abort());
  await browseWithoutAccount(page);
  await openTab(page, 'Weather');
  await expect(getVisibleText(page, 'No forecast saved yet')).toBeVisible();
  await captureScreen(page, 'weather-no-cache');

  await setPosition(page, { status: 'notAsked' });
  await captureScreen(page, 'weather-not-asked');

  await setPosition(page, { status: 'denied' });
  await captureScreen(page, 'weather-denied');

  await page.unroute(/getWeather/);
  await pressButton(page, 'Choose a place');
  await pressButton(page, 'Tofino');
  await expect(getVisibleText(page, 'Tofino · updated')).toBeVisible();
  await captureScreen(page, 'weather-place');

  await pressButton(page, 'Choose a place');
  await captureScreen(page, 'weather-places');

  await page.getByRole('textbox').fill('Halifax');
  await captureScreen(page, 'weather-places-no-results');

  await stallBackend(page);
  await page.getByRole('textbox').fill('sid');
  await pressButton(page, 'Sidney');
  await captureScreen(page, 'weather-loading');
});

test('weather with a partial response', async ({ page }) => {
  await page.route(/getWeather/, async (route) => {
    const response = await route.fetch();
    const { lat, lon, fetchedAt, hourly } = (await response.json()).result;
    const partialHours = hourly.map(({ waveHeightM, ...hour }: HourlyConditions, index: number) =>
      index > 15 && index < 22 ? { time: hour.time } : hour,
    );
    await route.fulfill({
      response,
      json: { result: { lat, lon, fetchedAt, hourly: partialHours } },
    });
  });
  await browseWithoutAccount(page);
  await openTab(page, 'Weather');
  await expect(getVisibleText(page, 'Couldn’t check for new warnings')).toBeVisible();
  await captureScreen(page, 'weather-partial');
});
