import { z } from 'zod';

import { locateFix } from '../areas/detection';
import {
  getFisheryDate,
  isoInstantSchema,
  MINUTE_MS,
  positionSchema,
  type IsoDate,
  type PositionFix,
} from '../common';
import type { Content } from '../content';
import type { FishingLocation } from './catches';
import { formLocationSchema } from './formFields';
import { catchSchema } from './schemas';

/** A coarser pin could fall outside a closure that the boat is in, and hide its notice. */
const MAX_PIN_ACCURACY_M = 100;
const MAX_PIN_TIME_DIFFERENCE_MS = 15 * MINUTE_MS;

export const catchPinSchema = catchSchema.pick({
  lat: true,
  lon: true,
  areaId: true,
  subareaId: true,
});
/** Empty for a catch without a pin. */
export type CatchPin = z.infer<typeof catchPinSchema>;

export const recordedFixSchema = positionSchema.extend({
  accuracyM: z.number(),
  readAt: isoInstantSchema,
  /** Where the fix can be, most likely first. Empty outside every area. */
  locations: z.array(formLocationSchema),
});
export type RecordedFix = z.infer<typeof recordedFixSchema>;

function listFixLocations(content: Content, fix: PositionFix): FishingLocation[] {
  const detection = locateFix(content, fix);
  if (detection.type === 'outside') return [];
  return [detection.location, ...(detection.type === 'uncertain' ? detection.alternatives : [])];
}

export function recordFix(content: Content | undefined, fix: PositionFix, now: Date): RecordedFix {
  const locations = content ? listFixLocations(content, fix) : [];
  return { ...fix, readAt: now.toISOString(), locations };
}

export function isFixPrecise({ accuracyM }: PositionFix): boolean {
  return accuracyM <= MAX_PIN_ACCURACY_M;
}

export function getCertainLocation(fix: RecordedFix | null): FishingLocation | undefined {
  return fix?.locations.length === 1 ? fix.locations[0] : undefined;
}

/** Returns true when `fix` was read on `tripDate`, within 15 minutes of `catchTime`. */
export function isFixConcurrent(fix: RecordedFix, tripDate: IsoDate, catchTime: Date): boolean {
  const readAt = new Date(fix.readAt);
  const differenceMs = Math.abs(readAt.getTime() - catchTime.getTime());
  return getFisheryDate(readAt) === tripDate && differenceMs <= MAX_PIN_TIME_DIFFERENCE_MS;
}

/** Returns `fix` as a pin when it is precise and in the trip's area, and otherwise an empty pin. */
export function getAutomaticPin(fix: RecordedFix, trip: FishingLocation): CatchPin {
  const { lat, lon, locations } = fix;
  const [likeliestLocation] = locations;
  if (!isFixPrecise(fix) || likeliestLocation?.areaId !== trip.areaId) return {};
  // On a boundary between subareas, the trip's subarea takes precedence.
  const tripLocation = locations.find(
    ({ areaId, subareaId }) => areaId === trip.areaId && subareaId === trip.subareaId,
  );
  return { lat, lon, ...(tripLocation ?? likeliestLocation) };
}
