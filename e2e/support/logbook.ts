import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import {
  getFisheryDate,
  getFisheryInstant,
  MINUTE_MS,
  tripDocumentSchema,
  type Catch,
  type Trip,
  type TripDocument,
} from '@saltchuck/domain';
import { buildCatch, buildTrip } from '@saltchuck/domain/testing';

import { writeUserDocuments } from '@/dev/seed';

import { pressButton } from './app';

const CATCH_INTERVAL_MINUTES = 47;

/** Returns the instant `minuteCount` minutes ago, but no earlier than midnight. */
function getEarlierInstant(minuteCount: number): string {
  const midnightMs = getFisheryInstant(getFisheryDate(new Date())).getTime();
  return new Date(Math.max(midnightMs, Date.now() - minuteCount * MINUTE_MS)).toISOString();
}

export async function seedTripUnderWay(
  userId: string,
  tripOverrides: Partial<Trip>,
  catchOverrides: Partial<Catch>[],
): Promise<{ trip: TripDocument; catches: Catch[] }> {
  const startTime = getEarlierInstant((catchOverrides.length + 1) * CATCH_INTERVAL_MINUTES);
  const date = getFisheryDate(new Date());
  const trip = tripDocumentSchema.parse(
    buildTrip({
      id: randomUUID(),
      userId,
      date,
      startTime,
      updatedAt: startTime,
      ...tripOverrides,
    }),
  );
  const catches = catchOverrides.map((overrides, index) => {
    const time = getEarlierInstant((index + 1) * CATCH_INTERVAL_MINUTES);
    return buildCatch({ id: randomUUID(), tripId: trip.id, time, updatedAt: time, ...overrides });
  });
  await writeUserDocuments(userId, { trips: [trip], catches });
  return { trip, catches };
}

export async function pressRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectChoice(page: Page, name: string, value: string): Promise<void> {
  await page.getByRole('combobox', { name, exact: true }).selectOption(value);
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses the editor's save button and waits for the editor to close. */
export async function saveEditor(page: Page, name: 'Save catch' | 'Save trip'): Promise<void> {
  await pressButton(page, name);
  await expect(page.getByRole('button', { name })).toHaveCount(0);
}
