import { expect } from '@playwright/test';
import { addDays, DAY_MS, getFisheryDate } from '@saltchuck/domain';
import { buildCatch, buildSurveyAssignment, buildTrip, buildUuid } from '@saltchuck/domain/testing';

import { adminFirestore, seedNewAccount, writeUserDocuments } from '@/dev/seed';
import { runScheduledFunction } from '@/dev/stack/scheduler';

import {
  getVisibleText,
  moveAppToForeground,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support/app';

test('acceptance 9: an opening survey sends a reminder and prefills its form', async ({ page }) => {
  const { user } = await seedNewAccount();
  const userId = user.id;
  const periodEnd = addDays(getFisheryDate(new Date()), -2);
  await writeUserDocuments(userId, {
    trips: [
      buildTrip({ userId, date: periodEnd }),
      buildTrip({ userId, id: buildUuid(2), date: addDays(periodEnd, 1) }),
    ],
    catches: [buildCatch({ count: 1 }), buildCatch({ id: buildUuid(1002), count: 5 })],
  });
  await signIn(page, user.email);
  await openTab(page, 'More');
  await pressButton(page, 'Notifications');
  await page.getByRole('switch', { name: 'Survey reminders' }).click();

  const assignment = buildSurveyAssignment({
    userId,
    state: 'reportingActive',
    periodStart: addDays(periodEnd, -6),
    periodEnd,
    openAt: new Date().toISOString(),
    closeAt: new Date(Date.now() + DAY_MS).toISOString(),
  });
  await writeUserDocuments(userId, { surveyAssignments: [assignment] });
  await runScheduledFunction('advanceSurveyStates');
  await moveAppToForeground(page);
  await pressButton(page, /^Notification: Your .* survey is open/);

  await expect(getVisibleText(page, /^Open$/)).toBeVisible();
  await expect(getVisibleText(page, /^6\skept$/)).toBeVisible();

  await pressButton(page, 'Confirm and send');
  await pressButton(page, 'Send survey');

  await expect(getVisibleText(page, 'survey was received')).toBeVisible();
  const answers = await adminFirestore.doc(`users/${userId}/surveyAnswers/${assignment.id}`).get();
  expect(answers.get('trips')).toEqual([
    { date: periodEnd, areaId: '17', catches: [{ speciesId: 'chinook', kept: 6, released: 0 }] },
  ]);
});
