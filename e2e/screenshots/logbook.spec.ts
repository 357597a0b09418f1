import { expect, type Page } from '@playwright/test';
import { DAY_MS } from '@saltchuck/domain';
import sharp from 'sharp';

import { DENIED_PHOTO_SOURCES_KEY } from '@/dev/preview/previewPhotoPermission';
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
  pickDateTime,
  pressButton,
  reconnectBackend,
  scrollToText,
  setPosition,
  signIn,
  stallBackend,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  fillField,
  pressRadio,
  saveEditor,
  seedTripUnderWay,
  selectChoice,
} from '../support/logbook';

async function addPhoto(page: Page): Promise<void> {
  const buffer = await sharp('content/species/lingcod.webp')
    .flatten({ background: '#8d9ea6' })
    .resize(2400, 1800, { fit: 'contain', background: '#8d9ea6' })
    .withExif({ IFD0: { Make: 'Test camera' } })
    .jpeg()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'From gallery');
  await (await fileChooser).setFiles({ name: 'catch.jpg', mimeType: 'image/jpeg', buffer });

  const storedBytes = await page
    .getByRole('img', { name: 'Photo of the catch' })
    .evaluate(async ({ src }: HTMLImageElement) => [...(await (await fetch(src)).bytes())]);
  const { format, width, exif } = await sharp(Buffer.from(storedBytes)).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 1280, exif: undefined });
}

test('catch log and catch editor', async ({ page }) => {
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
  await pressButton(page, 'Log catch');
  await pressRadio(page, 'Lingcod');
  await fillField(page, 'Length', '72');
  await fillField(page, 'Weight', '3.6');
  await captureScreen(page, 'catch-editor');

  await pressButton(page, 'Location:');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await page.touchscreen.tap(230, 280);
  await expect(getVisibleText(page, 'so its rules apply')).toBeVisible();
  await captureScreen(page, 'catch-pin');
  await pressButton(page, 'Done');

  await addPhoto(page);
  await pressButton(page, 'Add notes');
  await fillField(page, 'Notes', 'White jig on the reef edge at slack.');
  await scrollToText(page, /^Location$/);
  await captureScreen(page, 'catch-photo');

  await disconnectBackend(page);
  await page.goto('/catch-log');
  await expect(getVisibleText(page, 'Can’t sync right now')).toBeVisible();
  await captureScreen(page, 'catch-log-unsaved');
  await pressButton(page, 'Unsaved catch');
  await captureScreen(page, 'catch-restored');
  await saveEditor(page, 'Save catch');
  await captureScreen(page, 'catch-log-offline');
});

test('first trip, notices and the enhanced section', async ({ page }) => {
  const { user } = await seedNewAccount();
  await signIn(page, user.email);
  await openTab(page, 'Catch Log');
  await captureScreen(page, 'catch-log-empty');

  await pressButton(page, 'Start trip');
  await captureScreen(page, 'trip-editor');
  await pickDateTime(page, 'End time', '00:00');
  await fillField(page, 'Anglers', '0');
  await pressButton(page, 'Save trip');
  await captureScreen(page, 'trip-editor-invalid');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Discard');

  await setPosition(page, { status: 'located', fix: { lat: 49.22, lon: -123.9, accuracyM: 3000 } });
  await openTab(page, 'Home');
  await pressButton(page, 'Log catch');
  await captureScreen(page, 'catch-area-uncertain');

  await selectChoice(page, 'Area', '21');
  await pressRadio(page, 'Coho');
  await fillField(page, 'Count', '3');
  await captureScreen(page, 'catch-notices');
  await pressRadio(page, 'Wild');
  await fillField(page, 'Length', '25');
  await fillField(page, 'Weight', '-5');
  await pressButton(page, 'Save catch');
  await scrollToText(page, /^Count$/);
  await captureScreen(page, 'catch-invalid');
  await pressButton(page, 'Closed to coho');
  await captureScreen(page, 'catch-notices-sheet');
  await pressButton(page, 'Done');

  await fillField(page, 'Weight', '');
  await pressRadio(page, 'Released');
  await pressRadio(page, 'Chinook');
  await adminFirestore.doc(`users/${user.id}`).update({ enhancedOptIn: true });
  await moveAppToForeground(page);
  await fillField(page, 'Depth', '38');
  await scrollToText(page, /^Enhanced log$/);
  await captureScreen(page, 'catch-enhanced');
});

test('conflicts and guided trips', async ({ page }) => {
  const { user } = await seedGuideAccount();
  const { trip, catches } = await seedTripUnderWay(user.id, { guided: true, anglers: 3 }, [
    { lengthCm: 74 },
  ]);
  await signIn(page, user.email);
  await openTab(page, 'Catch Log');
  await pressButton(page, 'Edit trip');
  await captureScreen(page, 'trip-editor-guided');
  await pressButton(page, 'Delete trip');
  await captureScreen(page, 'trip-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Close$/);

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

test('loading, stale content and photo denial', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await stallBackend(page);
  await moveAppToForeground(page);
  await openTab(page, 'Catch Log');
  await captureScreen(page, 'catch-log-loading');

  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await page.evaluate(
    (key) => sessionStorage.setItem(key, '["camera","gallery"]'),
    DENIED_PHOTO_SOURCES_KEY,
  );
  await page.goto('/catch/new');
  await expect(getVisibleText(page, 'Regulations may be out of date')).toBeVisible();
  await captureScreen(page, 'catch-stale-content');
  await scrollToText(page, /^Location$/);
  await captureScreen(page, 'catch-photo-denied');
});

test('location denial and a failed write', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await setPosition(page, { status: 'denied' });
  await pressButton(page, 'Log catch');
  await pressButton(page, 'Save catch');
  await captureScreen(page, 'catch-location-denied');

  await selectChoice(page, 'Area', '17');
  await selectChoice(page, 'All species', 'red-rock-crab');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await pressButton(page, 'Save catch');
  await expect(getVisibleText(page, 'Couldn’t save')).toBeVisible();
  await captureScreen(page, 'catch-save-failed');
});

test('catch log while signed out', async ({ page }) => {
  await browseWithoutAccount(page);
  await openTab(page, 'Catch Log');
  await captureScreen(page, 'catch-log-signed-out');
});
