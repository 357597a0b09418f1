import { expect } from '@playwright/test';

import { seedAnglerAccount, seedGuideAccount, seedNewAccount } from '@/dev/seed';

import {
  browseWithoutAccount,
  getVisibleText,
  openTab,
  pressButton,
  scrollToText,
  signIn,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openReport(page, expectedText) {
  await openTab(page, 'More');
  await pressButton(page, 'Catch report');
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

async function savePdf(page, name) {
  await pressButton(page, 'Export PDF');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(await page.locator('dialog iframe').getAttribute('srcdoc'));
  await documentPage.pdf({ path: `build/screenshots/${name}.pdf`, preferCSSPageSize: true });
  await documentPage.close();
  await page.screenshot({ path: `build/screenshots/390/${name}-preview.png` });
  await pressButton(page, 'Close');
}

test('report', async ({ page }) => {
  await signIn(page, (await seedAnglerAccount()).user.email);
  await openReport(page, 'Best month');
  await captureScreen(page, 'report');

  await page.getByRole('combobox', { name: 'Season' }).selectOption({ label: 'All seasons' });
  await savePdf(page, 'report');
  await scrollToText(page, 'Top areas');
  await captureScreen(page, 'report-rankings');

  await page.getByRole('combobox', { name: 'Area' }).selectOption('17');
  await page.getByRole('combobox', { name: 'Species' }).selectOption('halibut');
  await expect(getVisibleText(page, 'No catches match')).toBeVisible();
  await captureScreen(page, 'report-no-match');
});

test('report of a guide', async ({ page }) => {
  await signIn(page, (await seedGuideAccount()).user.email);
  await openReport(page, 'caught by clients');
  await captureScreen(page, 'report-guide');
  await savePdf(page, 'report-guide');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage quota is exceeded', 'QuotaExceededError');
    };
  });
  await pressButton(page, 'Export PDF');
  await expect(getVisibleText(page, 'Couldn’t export the PDF')).toBeVisible();
  await captureScreen(page, 'report-export-failed');
});

test('report without trips', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await openReport(page, 'Nothing to report yet');
  await captureScreen(page, 'report-empty');
});

test('report while signed out', async ({ page }) => {
  await browseWithoutAccount(page);
  await openReport(page, /^See your seasons add up/);
  await captureScreen(page, 'report-signed-out');
});
