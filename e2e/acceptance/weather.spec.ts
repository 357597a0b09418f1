import { expect } from '@playwright/test';

import {
  browseWithoutAccount,
  disconnectBackend,
  getVisibleText,
  openTab,
  test,
} from '../support/app';

test('acceptance 8: offline weather shows the cached forecast and synopsis with "as of"', async ({
  page,
}) => {
  const pendingResponse = page.waitForResponse(
    (response) => response.url().endsWith('/getWeather') && response.request().method() === 'POST',
    { timeout: 0 },
  );
  await browseWithoutAccount(page);
  const { synopsis } = (await (await pendingResponse).json()).result;
  await expect(getVisibleText(page, 'Off Nanaimo · updated')).toBeVisible();

  await disconnectBackend(page);
  await page.reload();
  await openTab(page, 'Weather');

  await expect(getVisibleText(page, 'Forecast as of')).toBeVisible();
  await expect(page.getByRole('group', { name: /Now: Wind from \w+ \d+ knots/ })).toBeVisible();
  await expect(getVisibleText(page, synopsis)).toBeVisible();
});
