import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { buildCatch, buildTrip } from '@saltchuck/domain/testing';

import { seedNewAccount, writeUserDocuments } from '@/dev/seed';

import { openTab, pressButton, signIn, test } from '../support/app';

const MARKUP_NOTES = '</table><script>document.body.remove()</script><b>Spoon</b> & "flasher"';

test('acceptance 10: the totals and the PDF count only the selected season', async ({ page }) => {
  const { user } = await seedNewAccount();
  const trips = ['2025-08-10', '2026-03-31', '2026-04-01'].map((date) =>
    buildTrip({ id: randomUUID(), userId: user.id, date }),
  );
  const catches = [
    { tripId: trips[0].id, count: 1, notes: MARKUP_NOTES },
    { tripId: trips[1].id, count: 5 },
    { tripId: trips[1].id, count: 3, disposition: 'released' },
    { tripId: trips[2].id, count: 9 },
  ].map((fields) => buildCatch({ id: randomUUID(), ...fields }));
  await writeUserDocuments(user.id, { trips, catches });
  await signIn(page, user.email);
  await openTab(page, 'More');
  await pressButton(page, 'Catch report');

  await page.getByRole('combobox', { name: 'Season' }).selectOption('2025-26');
  await pressButton(page, 'Export PDF');

  const expectedTotals = /^\s*6\s*Kept\s*3\s*Released\s*2\s*Trips\s*$/;
  const reportDocument = page.frameLocator('dialog iframe');
  const catchTable = reportDocument.getByRole('table', { name: 'Catches' });
  await expect(page.getByTestId('report-totals')).toHaveText(expectedTotals);
  await expect(reportDocument.locator('.totals')).toHaveText(expectedTotals);
  await expect(catchTable.getByText(/\d+ (kept|released)/)).toHaveCount(3);
  await expect(catchTable.getByText(MARKUP_NOTES)).toBeVisible();
});
