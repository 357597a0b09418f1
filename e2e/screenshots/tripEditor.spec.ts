import { seedGuideAccount, seedNewAccount } from '@/dev/seed';

import { openTab, pickDateTime, pressButton, signIn, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { fillField, seedTripUnderWay } from '../support/logbook';

test('new trip', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await openTab(page, 'Catch Log');
  await pressButton(page, 'Start trip');
  await captureScreen(page, 'trip-editor');
  await pickDateTime(page, 'End time', '00:00');
  await fillField(page, 'Anglers', '0');
  await pressButton(page, 'Save trip');
  await captureScreen(page, 'trip-editor-invalid');
});

test('guided trip', async ({ page }) => {
  const { user } = await seedGuideAccount();
  await seedTripUnderWay(user.id, { guided: true, anglers: 3 }, [{}]);
  await signIn(page, user.email);
  await openTab(page, 'Catch Log');
  await pressButton(page, 'Edit trip');
  await captureScreen(page, 'trip-editor-guided');
  await pressButton(page, 'Delete trip');
  await captureScreen(page, 'trip-delete');
});
