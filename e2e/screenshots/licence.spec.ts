import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';

import { adminFirestore, seedAnglerAccount, seedNewAccount, writeUserDocuments } from '@/dev/seed';
import { createLicence, injectError, resetFaults, revokeLicence } from '@/dev/servers/client';
import {
  getSampleLicences,
  convertToIssuedLicence,
  type LicenceRecord,
} from '@/dev/servers/sampleLicences';
import { PORTS } from '@/dev/stackConfig';

import {
  browseWithoutAccount,
  getVisibleText,
  moveAppToForeground,
  pressButton,
  signIn,
  stallBackend,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { submitLicenceForm } from '../support/licence';

const samples = getSampleLicences();

/** Also requires a text contrast of 7:1. */
async function captureLicence(page: Page, name: string) {
  await captureScreen(page, `licence-${name}`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ['color-contrast-enhanced'], resultTypes: ['violations'] })`,
  );
  const failures = violations.flatMap(({ nodes }) => nodes.map((node) => node.failureSummary));
  expect.soft(failures, `enhanced contrast of licence-${name}`).toEqual([]);
}

async function captureHomeAndLicence(page: Page, name: string) {
  await captureScreen(page, `home-licence-${name}`);
  await pressButton(page, 'Tidal licence');
  await captureLicence(page, name);
  await pressButton(page, 'Back');
}

/** Replaces the account's licences on the server, and waits until the phone has the same ones. */
async function replaceLicences(page: Page, userId: string, records: LicenceRecord[]) {
  const fetchedAt = new Date().toISOString();
  const licences = records.map((record) => ({
    ...convertToIssuedLicence(record),
    userId,
    fetchedAt,
  }));
  const path = `users/${userId}/licences`;
  await adminFirestore.recursiveDelete(adminFirestore.collection(path));
  await writeUserDocuments(userId, { licences });
  await moveAppToForeground(page);

  const listStoredKeys = async () =>
    (await page.evaluate(() => Object.keys(localStorage)))
      .filter((key) => key.startsWith(path))
      .sort();
  await expect.poll(listStoredKeys).toEqual(licences.map(({ id }) => `${path}/${id}`).sort());
}

test('valid licence', async ({ page }) => {
  const { user } = await seedAnglerAccount();
  await signIn(page, user.email);
  await expect(page.getByAltText('salmon conservation stamp')).toBeVisible();
  await captureHomeAndLicence(page, 'valid');

  await pressButton(page, 'Show licence');
  for (const part of ['verification code', 'salmon stamp']) {
    await pressButton(page, `Enlarge ${part}`);
    await captureLicence(page, part.replace(' ', '-'));
    await pressButton(page, /^Close$/);
  }
  await getVisibleText(page, 'Catch record').evaluate((heading) => heading.scrollIntoView());
  await captureLicence(page, 'catch-record');
  await pressButton(page, 'Remove this licence');
  await captureScreen(page, 'licence-remove');
});

test('refreshing, refresh failed and offline', async ({ page }) => {
  const { user } = await seedAnglerAccount();
  await signIn(page, user.email);
  await expect(page.getByAltText('salmon conservation stamp')).toBeVisible();
  await stallBackend(page);
  await pressButton(page, 'Show licence');
  await pressButton(page, 'Refresh');
  await pressButton(page, 'Back');
  await captureHomeAndLicence(page, 'refreshing');

  await expect(getVisibleText(page, 'Not refreshed')).toBeVisible();
  await captureHomeAndLicence(page, 'refresh-failed');

  await page.context().setOffline(true);
  await captureHomeAndLicence(page, 'offline');
  await pressButton(page, 'Show licence');
  await page.getByRole('radio').last().click();
  await captureLicence(page, 'last-season');
});

const RECORDS_BY_STATE_GROUP = {
  validity: {
    expired: [samples.lastSeason],
    'ending-soon': [samples.endingSoon],
    'not-yet-valid': [samples.nextSeason],
    'long-name': [{ ...samples.twoSeasonsAgo, holderName: 'Alexandria Vandenberghe-MacDonald' }],
  },
  stamp: {
    'no-stamp': [samples.noStamp],
    'no-artwork': [samples.noArtwork],
    'short-term': [samples.oneDay, samples.threeDay, { ...samples.fiveDay, stampPurchased: false }],
  },
};

for (const [group, recordsByState] of Object.entries(RECORDS_BY_STATE_GROUP)) {
  test(`${group} states`, async ({ page }) => {
    const { user } = await seedNewAccount();
    await signIn(page, user.email);
    for (const [state, records] of Object.entries(recordsByState)) {
      await replaceLicences(page, user.id, records);
      await captureHomeAndLicence(page, state);
    }
  });
}

test('add form', async ({ page }) => {
  const { user } = await seedNewAccount();
  const record = await createLicence();
  await signIn(page, user.email);
  await expect(getVisibleText(page, 'No licence yet')).toBeVisible();
  await captureScreen(page, 'home-licence-none');
  await pressButton(page, 'Tidal licence');
  await captureScreen(page, 'licence-add');

  await pressButton(page, /^Add licence$/);
  await captureScreen(page, 'licence-add-invalid');

  await submitLicenceForm(page, { ...record, dateOfBirth: '1984-05-09' });
  await expect(getVisibleText(page, 'Licence details not found')).toBeVisible();
  await captureScreen(page, 'licence-add-not-found');

  await injectError({ service: 'licensing', match: record.number, status: 503 });
  await submitLicenceForm(page, record);
  await expect(getVisibleText(page, 'The licensing service isn’t answering')).toBeVisible();
  await captureScreen(page, 'licence-add-outage');

  await resetFaults(record.number);
  await pressButton(page, 'Add licence');
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
  await revokeLicence(record.number);
  await pressButton(page, 'Refresh');
  await expect(getVisibleText(page, 'no longer has licence')).toBeVisible();
  await captureScreen(page, 'licence-revoked');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-licence-revoked');
});

test('restore on a new phone', async ({ page }) => {
  const { user } = await seedNewAccount();
  await page.route(new RegExp(`:${PORTS.firestore}/`), () => undefined);
  await signIn(page, user.email);
  await captureScreen(page, 'home-licence-restoring');

  await expect(getVisibleText(page, 'Get your licence')).toBeVisible();
  await captureHomeAndLicence(page, 'restore-failed');
});

test('signed out', async ({ page }) => {
  await browseWithoutAccount(page);
  await captureScreen(page, 'home-licence-signed-out');

  await page.goto('/licence');
  await expect(getVisibleText(page, 'Keep your licence on board')).toBeVisible();
  await captureLicence(page, 'signed-out');
});
