import { expect } from '@playwright/test';

import {
  adminFirestore,
  seedAnglerAccount,
  seedGuideAccount,
  seedNewAccount,
  writeUserDocuments,
} from '@/dev/seed';

import {
  browseWithoutAccount,
  disconnectBackend,
  getVisibleText,
  moveAppToForeground,
  openTab,
  pressButton,
  reconnectBackend,
  signIn,
  stallBackend,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { fillField, saveEditor, seedTripUnderWay } from '../support/logbook';

test('catch log with a trip under way', async ({ page }) => {
  const { user } = await seedAnglerAccount();
  const pin = { lat: 49.22, lon: -123.9 };
  await seedTripUnderWay(user.id, { subareaId: '17-12' }, [
    { ...pin, speciesId: 'coho', disposition: 'released', count: 2, origin: 'wild' },
    { ...pin, speciesId: 'lingcod', lengthCm: 80 },
    { ...pin, speciesId: 'chinook', lengthCm: 74 },
  ]);
  await signIn(page, user.email);
  await openTab(page, 'Catch Log');
  await expect(getVisibleText(page, /^2 released$/)).toBeVisible();
  await captureScreen(page, 'catch-log');

  await pressButton(page, 'Trip under way');
  await captureScreen(page, 'trip-under-way');
});

test('catch log without trips', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await openTab(page, 'Catch Log');
  await captureScreen(page, 'catch-log-empty');
});

test('catch log during the first sync', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await stallBackend(page);
  await moveAppToForeground(page);
  await openTab(page, 'Catch Log');
  await captureScreen(page, 'catch-log-loading');
});

test('catch log while signed out', async ({ page }) => {
  await browseWithoutAccount(page);
  await openTab(page, 'Catch Log');
  await captureScreen(page, 'catch-log-signed-out');
});

test('submitted and unreadable records', async ({ page }) => {
  const { user, trips, catches } = await seedGuideAccount();
  const submittedCatch = catches.find(({ tripId }) =>
    trips.some(({ id, guideStatus }) => id === tripId && guideStatus === 'submitted'),
  );
  await signIn(page, user.email);
  await expect(getVisibleText(page, '1 guide log is overdue')).toBeVisible();
  await openTab(page, 'Catch Log');
  await expect(getVisibleText(page, /\d\skept/)).toBeVisible();

  await page.goto(`/trip/${submittedCatch?.tripId}`);
  await expect(getVisibleText(page, 'Submitted in your guide log')).toBeVisible();
  await captureScreen(page, 'trip-submitted');
  await page.goto(`/catch/${submittedCatch?.id}`);
  await expect(getVisibleText(page, 'Submitted in your guide log')).toBeVisible();
  await captureScreen(page, 'catch-submitted');

  await disconnectBackend(page);
  await page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `users/${user.id}/trips/${trips[0].id}`,
  );
  await page.goto('/catch-log');
  await expect(getVisibleText(page, '1 trip couldn’t be read')).toBeVisible();
  await captureScreen(page, 'catch-log-unreadable');
});

test('conflicts', async ({ page }) => {
  const { user } = await seedGuideAccount();
  const { trip, catches } = await seedTripUnderWay(user.id, { guided: true, anglers: 3 }, [
    { lengthCm: 74 },
  ]);
  await signIn(page, user.email);
  await openTab(page, 'Catch Log');
  await pressButton(page, /^Chinook 74/);
  await disconnectBackend(page);
  await fillField(page, 'Length', '76');
  await saveEditor(page, 'Save catch');
  const updatedAt = new Date().toISOString();
  await writeUserDocuments(user.id, {
    catches: catches.map((catchRecord) => ({ ...catchRecord, weightKg: 5.2, updatedAt })),
  });
  await reconnectBackend(page);
  await moveAppToForeground(page);
  await expect(getVisibleText(page, 'Changed on two phones')).toBeVisible();
  await captureScreen(page, 'catch-log-conflict');
  await pressButton(page, 'Changed on two phones');
  await captureScreen(page, 'conflict-review');

  const tombstone = { id: trip.id, userId: user.id, updatedAt, deletedAt: updatedAt };
  await adminFirestore
    .doc(`users/${user.id}/trips/${trip.id}`)
    .set({ ...tombstone, syncedAt: new Date() });
  await moveAppToForeground(page);
  await expect(getVisibleText(page, '1 catch needs a trip')).toBeVisible();
  await captureScreen(page, 'conflict-orphans');
});
