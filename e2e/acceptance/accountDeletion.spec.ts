import { expect } from '@playwright/test';
import { COLLECTIONS } from '@saltchuck/domain';

import { adminFirestore, seedAnglerAccount } from '@/dev/seed';

import { getVisibleText, openTab, pressButton, signIn, test } from '../support/app';

/** Reads the default database of idb-keyval, in which the preview keeps its files. */
function listFileKeys(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    return getResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

test('acceptance 11: deletion signs out, empties the local store and records a request', async ({
  page,
}) => {
  const { user } = await seedAnglerAccount();
  await signIn(page, user.email);
  await openTab(page, 'More');
  await pressButton(page, 'Catch report');
  await pressButton(page, 'Export PDF');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  expect(await listFileKeys(page)).toContainEqual(expect.stringMatching(/\.pdf$/));

  await pressButton(page, 'Delete my account and data');
  await expect(getVisibleText(page, 'This can’t be undone')).toBeVisible();
  await pressButton(page, 'Delete my account and data');
  await pressButton(page, 'Delete everything');

  await expect(getVisibleText(page, 'Your account is being deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  const deletionRequest = await adminFirestore
    .doc(`${COLLECTIONS.deletionRequests}/${user.id}`)
    .get();
  expect(deletionRequest.exists).toBe(true);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await listFileKeys(page)).toEqual([]);
});
