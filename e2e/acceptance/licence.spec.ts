import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { seedNewAccount } from '@/dev/seed';
import { buyStamp, createLicence, injectError, resetFaults } from '@/dev/servers/client';
import { getSampleLicences, convertToIssuedLicence } from '@/dev/servers/sampleLicences';

import { disconnectBackend, getVisibleText, pressButton, signIn, test } from '../support/app';
import { submitLicenceForm } from '../support/licence';

const samples = getSampleLicences();
const { stampSeason, verificationCode } = convertToIssuedLicence(samples.valid);
const startYear = Number(stampSeason.slice(0, 4));

/** The mean difference of a colour channel, out of 255, that scaling and compression can cause. */
const MAX_MEAN_CHANNEL_DIFFERENCE = 10;

async function addLicence(page: Page, details) {
  const { user } = await seedNewAccount();
  await signIn(page, user.email);
  await pressButton(page, 'Add licence');
  await submitLicenceForm(page, details);
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
}

async function decodeQrCode(page: Page) {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

function readThumbnailPixels(image: Buffer | string) {
  return sharp(image)
    .flatten({ background: 'white' })
    .resize(20, 14, { fit: 'fill' })
    .raw()
    .toBuffer();
}

/** Compares the stamp on screen with the season's artwork file. */
async function measureStampDifference(page: Page) {
  const screenshot = await page.getByRole('button', { name: 'Enlarge salmon stamp' }).screenshot();
  const actual = await readThumbnailPixels(screenshot);
  const expected = await readThumbnailPixels(`content/stamps/${stampSeason}.webp`);
  return (
    actual.reduce((sum, value, index) => sum + Math.abs(value - expected.readUInt8(index)), 0) /
    actual.length
  );
}

async function expectFullLicence(page: Page) {
  await expect(getVisibleText(page, 'Morgan Reid')).toBeVisible();
  await expect(getVisibleText(page, '2648 1093 57')).toBeVisible();
  await expect(
    getVisibleText(page, `Apr 1, ${startYear} – Mar 31, ${startYear + 1}`),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Salmon stamp purchased')).toBeVisible();
  await expect.poll(() => measureStampDifference(page)).toBeLessThan(MAX_MEAN_CHANNEL_DIFFERENCE);
  await expect.poll(() => decodeQrCode(page)).toBe(verificationCode);
}

test('acceptance 1: an added licence shows its validity dates and stamp artwork', async ({
  page,
}) => {
  await addLicence(page, samples.valid);

  await expectFullLicence(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('1984-06-12');

  await pressButton(page, 'Enlarge verification code');
  await expect(page.getByRole('dialog', { name: 'Verification code' })).toBeVisible();
  await expect.poll(() => decodeQrCode(page)).toBe(verificationCode);
});

test('acceptance 2: an offline cold start shows the full licence and fetchedAt', async ({
  page,
}) => {
  await addLicence(page, samples.valid);
  await expectFullLicence(page);
  const fetchedAtText = await getVisibleText(
    page,
    /^Checked \w+, \d+:\d\d\s[ap]\.m\.$/,
  ).innerText();

  await disconnectBackend(page);
  await page.goto('/');
  await pressButton(page, 'Show licence');
  await page.context().setOffline(true);

  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await expectFullLicence(page);
  await expect(getVisibleText(page, fetchedAtText.replace(/^.*, /, ''))).toBeVisible();
});

test('finds licences despite case, accents, curly apostrophes and separators', async ({ page }) => {
  await addLicence(page, { ...samples.noStamp, number: '2603 9182 46', surname: ' o’neil ' });
  await expect(getVisibleText(page, "Casey O'Neil")).toBeVisible();

  await pressButton(page, 'Add another licence');
  await submitLicenceForm(page, {
    ...samples.accentedName,
    number: '2677-4025-18',
    surname: 'COTE',
  });

  await expect(getVisibleText(page, 'Amélie Côté')).toBeInViewport();
});

test('refresh keeps the licence after a 503, then shows a stamp bought later', async ({ page }) => {
  const record = await createLicence({ stampPurchased: false });
  await addLicence(page, record);
  await buyStamp(record.number);

  await injectError({ service: 'licensing', match: record.number, status: 503 });
  await pressButton(page, 'Refresh');
  await expect(getVisibleText(page, 'Couldn’t refresh')).toBeVisible();
  await expect(getVisibleText(page, 'No salmon stamp')).toBeVisible();

  await resetFaults(record.number);
  await pressButton(page, 'Refresh');
  await expect(getVisibleText(page, 'Salmon stamp purchased')).toBeVisible();
});
