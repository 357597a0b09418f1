import { expect } from '@playwright/test';
import { getFisheryDate } from '@saltchuck/domain';

import { FAKE_PUSH_KEY } from '@/dev/fakes/fakePushStorage';
import { seedAnglerAccount, seedNewAccount, writeUserDocuments } from '@/dev/seed';
import { buildSurveys } from '@/dev/seed/surveys';

import {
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

test('open survey', async ({ page }) => {
  const { user } = await seedAnglerAccount();
  await signIn(page, user.email);
  await getVisibleText(page, 'already filled in').scrollIntoViewIfNeeded();
  await captureScreen(page, 'surveys-home');

  await pressButton(page, 'survey is open');
  await captureScreen(page, 'surveys');
  await getVisibleText(page, 'Missed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'surveys-list');

  for (const state of ['Under way', 'Upcoming', 'Missed']) {
    await pressButton(page, state);
    await captureScreen(page, `survey-${state.toLowerCase().replace(' ', '-')}`);
    await pressButton(page, 'See your surveys');
  }
});

test('survey form', async ({ page }) => {
  const { user } = await seedAnglerAccount();
  await signIn(page, user.email);
  await pressButton(page, 'already filled in');
  await pressButton(page, 'Complete survey');
  await captureScreen(page, 'survey-form');

  await pressButton(page, /^Edit /);
  await captureScreen(page, 'survey-trip');
  await pressButton(page, 'Save to survey');

  await page.getByRole('radio', { name: 'I didn’t fish' }).click();
  await captureScreen(page, 'survey-form-did-not-fish');

  await page.getByRole('radio', { name: 'I fished' }).click();
  await pressButton(page, 'Confirm and send');
  await captureScreen(page, 'survey-form-confirm');

  await disconnectBackend(page);
  await pressButton(page, 'Send survey');
  await expect(getVisibleText(page, 'Couldn’t send your survey')).toBeVisible();
  await captureScreen(page, 'survey-form-failed');

  await reconnectBackend(page);
  await pressButton(page, 'Confirm and send');
  await pressButton(page, 'Send survey');
  await expect(getVisibleText(page, 'survey was received')).toBeVisible();
  await captureScreen(page, 'survey-completed');
});

test('first survey and its reminders', async ({ page }) => {
  const { user } = await seedNewAccount();
  await page.goto('/surveys');
  await expect(getVisibleText(page, 'Sign in for your surveys')).toBeVisible();
  await captureScreen(page, 'surveys-signed-out');

  await signIn(page, user.email);
  await openTab(page, 'More');
  await pressButton(page, 'Surveys');
  await expect(getVisibleText(page, 'No survey right now')).toBeVisible();
  await captureScreen(page, 'surveys-empty');

  await writeUserDocuments(user.id, buildSurveys(user.id, getFisheryDate(new Date())));
  await moveAppToForeground(page);
  await pressButton(page, 'Complete survey');
  await captureScreen(page, 'survey-form-empty');

  await pressButton(page, 'Add a trip');
  await pressButton(page, 'Save to survey');
  await captureScreen(page, 'survey-trip-invalid');

  await page.goto('/settings/notifications');
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'notifications-off');

  await page.getByRole('switch').click();
  await expect(page.getByRole('button', { name: 'Notification:' })).toBeVisible();
  await captureScreen(page, 'notifications-on');

  await page.evaluate(
    (key) => localStorage.setItem(key, '{"permission":"refused"}'),
    FAKE_PUSH_KEY,
  );
  await page.reload();
  await expect(getVisibleText(page, 'Notifications are blocked')).toBeVisible();
  await captureScreen(page, 'notifications-refused');

  await disconnectBackend(page);
  await page.evaluate((key) => localStorage.removeItem(key), `users/${user.id}/surveys`);
  await page.goto('/surveys');
  await expect(getVisibleText(page, 'Can’t check your surveys')).toBeVisible();
  await captureScreen(page, 'surveys-unavailable');

  await stallBackend(page);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'surveys-loading');
});
