import { expect } from '@playwright/test';
import { getFisheryDate, isGuideLogOverdue } from '@saltchuck/domain';
import { buildTrip } from '@saltchuck/domain/testing';

import {
  createUniqueCertificateNumber,
  seedGuideAccount,
  seedNewAccount,
  writeUserDocuments,
} from '@/dev/seed';
import { injectError, resetFaults } from '@/dev/servers/client';

import { getVisibleText, moveAppToForeground, pressButton, signIn, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('guide log', async ({ page }) => {
  const { user, trips } = await seedGuideAccount();
  await signIn(page, user.email);
  await expect(getVisibleText(page, '1 guide log is overdue')).toBeVisible();
  await captureScreen(page, 'guide-home');

  await pressButton(page, '1 guide log is overdue');
  await captureScreen(page, 'guide-log');
  await page.getByRole('button', { name: 'Submitted' }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-log-submitted');

  await pressButton(page, 'Add licence numbers');
  await captureScreen(page, 'guide-trip-empty');

  await page.getByRole('textbox').fill('2648 1093 57 2671 1904 52');
  await pressButton(page, 'Add to trip');
  await captureScreen(page, 'guide-trip-invalid');

  await page.getByRole('textbox').fill('2648 1093 57');
  await pressButton(page, 'Add to trip');
  await pressButton(page, /^Submit$/);
  await captureScreen(page, 'guide-trip-confirm');

  await injectError({ service: 'reporting', match: trips[1].id });
  await pressButton(page, 'Submit log');
  await expect(getVisibleText(page, 'The reporting service didn’t answer')).toBeVisible();
  await captureScreen(page, 'guide-trip-failed');

  await resetFaults(trips[1].id);
  await pressButton(page, 'Back');
  await pressButton(page, 'Submitted');
  await captureScreen(page, 'guide-trip-locked');
});

test('failed submission on Home', async ({ page }) => {
  const { user, trips } = await seedGuideAccount();
  const date = getFisheryDate(new Date());
  const overdueTrip = trips.find((trip) => isGuideLogOverdue(trip, date));
  await writeUserDocuments(user.id, { trips: [{ ...overdueTrip, date }] });
  await signIn(page, user.email);
  await expect(getVisibleText(page, '1 guide log wasn’t sent')).toBeVisible();
  await captureScreen(page, 'guide-home-failed');
});

test('guide certificate', async ({ page }) => {
  const { user } = await seedNewAccount();
  await signIn(page, user.email);
  await page.goto('/guide-log');
  await expect(getVisibleText(page, 'For certified guides')).toBeVisible();
  await captureScreen(page, 'guide-log-not-guide');

  await pressButton(page, 'Add certificate');
  await pressButton(page, 'Verify certificate');
  await captureScreen(page, 'guide-certificate-invalid');

  await page.getByLabel('Certificate number').fill(createUniqueCertificateNumber());
  await page.getByLabel('Surname').fill('Reid');
  await pressButton(page, 'Verify certificate');
  await expect(getVisibleText(page, 'Certificate not found')).toBeVisible();
  await captureScreen(page, 'guide-certificate-not-found');

  await page.getByLabel('Surname').fill('Tanaka');
  await pressButton(page, 'Verify certificate');
  await expect(getVisibleText(page, 'Use a different certificate')).toBeVisible();
  await captureScreen(page, 'guide-certificate');

  await pressButton(page, 'Open guide log');
  await expect(getVisibleText(page, 'No guided trips yet')).toBeVisible();
  await captureScreen(page, 'guide-log-empty');

  const date = getFisheryDate(new Date());
  const trip = buildTrip({
    userId: user.id,
    date,
    guided: true,
    clientLicenceNumbers: ['2648109357'],
  });
  await writeUserDocuments(user.id, { trips: [trip] });
  await moveAppToForeground(page);
  await expect(getVisibleText(page, 'End the trip to submit its log')).toBeVisible();
  await captureScreen(page, 'guide-log-draft');

  await page.goto('/guide-log/unknown');
  await expect(getVisibleText(page, 'That trip isn’t here')).toBeVisible();
  await captureScreen(page, 'guide-trip-not-found');
});
