import { expect } from '@playwright/test';

import { adminFirestore, seedNewAccount } from '@/dev/seed';

import { getVisibleText, openTab, pressButton, signIn, stallBackend, test } from '../support/app';
import {
  fillField,
  pressRadio,
  saveEditor,
  seedTripUnderWay,
  selectChoice,
} from '../support/logbook';

test('acceptance 3: a trip with a kept 80 cm lingcod appears with 1 catch', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await openTab(page, 'Catch Log');
  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();

  await pressButton(page, 'Start trip');
  await expect(getVisibleText(page, 'Detected from your position')).toBeVisible();
  await saveEditor(page, 'Save trip');
  await pressButton(page, 'Log catch');
  await pressRadio(page, 'Lingcod');
  await fillField(page, 'Length', '80');
  await saveEditor(page, 'Save catch');

  await expect(getVisibleText(page, /^1 catch$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Lingcod 80\scm.* 1 kept/ })).toBeVisible();
  await expect(getVisibleText(page, /^Synced$/)).toBeVisible();
});

test('acceptance 4: a third kept Chinook exceeds a daily limit of 2 and saves', async ({
  page,
}) => {
  const { user } = await seedNewAccount();
  await seedTripUnderWay(user.id, { areaId: '19', subareaId: '19-3' }, [
    { speciesId: 'chinook', count: 2 },
  ]);
  await signIn(page, user.email);
  await expect(getVisibleText(page, 'Subarea 19-3 · 2 kept')).toBeVisible();

  await pressButton(page, 'Log catch');
  await pressRadio(page, 'Chinook');
  await expect(getVisibleText(page, 'This makes 3 Chinook today. The limit is 2.')).toBeVisible();
  await saveEditor(page, 'Save catch');

  await openTab(page, 'Catch Log');
  await expect(getVisibleText(page, /^3 catches$/)).toBeVisible();
  await expect(getVisibleText(page, 'Over the daily limit')).toBeVisible();
});

test('acceptance 5: the enhanced fields show for Chinook and not for rockfish', async ({
  page,
}) => {
  const { user } = await seedNewAccount();
  await adminFirestore.doc(`users/${user.id}`).update({ enhancedOptIn: true });
  await signIn(page, user.email);
  const labels = ['Adipose fin clipped', 'Hatchery mark', 'Depth', 'Gear', 'Scale sample taken'];

  await pressButton(page, 'Log catch');
  await pressRadio(page, 'Chinook');
  for (const label of labels) await expect(page.getByText(label, { exact: true })).toBeVisible();

  await selectChoice(page, 'All species', 'copper-rockfish');
  for (const label of labels) await expect(page.getByText(label, { exact: true })).toHaveCount(0);
});

test('acceptance 6: a kept coho in a closed area shows a red closure notice', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);

  await pressButton(page, 'Log catch');
  await selectChoice(page, 'Area', '21');
  await pressRadio(page, 'Coho');
  const noticeTitle = getVisibleText(page, 'Closed to coho at this spot');
  await expect(noticeTitle).toHaveCSS('color', 'rgb(255, 128, 128)');

  await saveEditor(page, 'Save catch');
  await openTab(page, 'Catch Log');
  await expect(noticeTitle).toHaveCSS('color', 'rgb(255, 128, 128)');
});

test('three taps save a catch after a cold start with every request stalled', async ({ page }) => {
  await signIn(page, (await seedNewAccount()).user.email);
  await stallBackend(page);
  await page.reload();

  await pressButton(page, 'Log catch');
  await pressRadio(page, 'Coho');
  await saveEditor(page, 'Save catch');

  await expect(getVisibleText(page, /Subarea 17-\d+ · 1\skept/)).toBeVisible();
});
