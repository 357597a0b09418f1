import { expect } from '@playwright/test';

import { seedGuideAccount } from '@/dev/seed';
import { injectError, listReports, resetFaults } from '@/dev/servers/client';

import { getVisibleText, openTab, pressButton, signIn, test } from '../support/app';

test('acceptance 7: a failed guide submission is retried and then locks the trip', async ({
  page,
}) => {
  const { user, trips } = await seedGuideAccount();
  const [dueTrip] = trips;
  await injectError({ service: 'reporting', match: dueTrip.id });
  await signIn(page, user.email);
  await openTab(page, 'More');
  await pressButton(page, /Guide log.*3 due/);
  // `dueTrip` has the latest due date, so its card is the last.
  await pressButton(page, 'Review');

  await pressButton(page, /^Submit$/);
  await pressButton(page, 'Submit log');

  await expect(getVisibleText(page, 'The reporting service didn’t answer')).toBeVisible();
  await expect(getVisibleText(page, /^Failed$/)).toBeVisible();
  expect(await listReports(dueTrip.id)).toHaveLength(0);

  await resetFaults(dueTrip.id);
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, 'This trip and its catches are read-only.')).toBeVisible();
  await expect(getVisibleText(page, /^Submitted$/)).toBeVisible();
  const buttonsExceptCatchRows = page
    .getByRole('button')
    .filter({ hasNotText: /\d+ (kept|released)/ });
  await expect(buttonsExceptCatchRows).toHaveAccessibleName('Back');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  expect(await listReports(dueTrip.id)).toHaveLength(1);
});
