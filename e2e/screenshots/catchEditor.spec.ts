import { expect, type Page } from '@playwright/test';
import { DAY_MS } from '@saltchuck/domain';
import sharp from 'sharp';

import { DENIED_PHOTO_SOURCES_KEY } from '@/dev/preview/previewPhotoPermission';
import { adminFirestore, seedAnglerAccount, seedNewAccount } from '@/dev/seed';

import {
  disconnectBackend,
  getVisibleText,
  moveAppToForeground,
  pressButton,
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

test('pin, photo and restored draft', async ({ page }) => {
  const { user } = await seedAnglerAccount();
  await seedTripUnderWay(user.id, { subareaId: '17-12' }, [
    { speciesId: 'lingcod', disposition: 'released', lat: 49.22, lon: -123.9 },
  ]);
  await signIn(page, user.email);
  await pressButton(page, 'Trip under way');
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

test('notices and the enhanced section', async ({ page }) => {
  const { user } = await seedNewAccount();
  await signIn(page, user.email);
  await setPosition(page, { status: 'located', fix: { lat: 49.22, lon: -123.9, accuracyM: 3000 } });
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

test('stale content and photo denial', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await stallBackend(page);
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
