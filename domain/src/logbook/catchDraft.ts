import { z } from 'zod';

import { getFisheryDate, getFisheryTime, isoDateSchema } from '../common';
import { catchPinSchema, recordedFixSchema } from './catchPin';
import { formLocationSchema } from './formFields';
import { catchSchema, enhancedDataSchema, type Catch, type TripDocument } from './schemas';
import { isTripUnderWay } from './trips';

const ADIPOSE_CLIPPED_BY_ORIGIN = { hatchery: 'yes', wild: 'no' } as const;

/** The catch form's values as typed. `createCatchFormSchema` validates them. */
export const catchDraftSchema = z.object({
  ...catchSchema.pick({ id: true, tripId: true, disposition: true }).shape,
  ...enhancedDataSchema.pick({ adiposeClipped: true, gear: true, scaleSample: true }).shape,
  /** The `updatedAt` of the saved catch that the draft edits. */
  baseUpdatedAt: catchSchema.shape.updatedAt.optional(),
  /** False when `tripId` was a saved trip at the draft's creation. */
  isNewTrip: z.boolean(),
  /** These three describe the trip to create when `tripId` is not an editable trip. */
  tripDate: isoDateSchema,
  tripLocation: formLocationSchema.nullable(),
  isTripGuided: z.boolean(),
  speciesId: z.string(),
  count: z.string(),
  lengthCm: z.string(),
  weightKg: z.string(),
  time: z.iso.time(),
  fix: recordedFixSchema.nullable(),
  /** `null` until the user sets or removes the pin; it is then derived from `fix`. */
  pin: catchPinSchema.nullable(),
  photoKey: z.string().nullable(),
  notes: z.string(),
  hatcheryMark: z.string(),
  depthM: z.string(),
});
export type CatchDraft = z.infer<typeof catchDraftSchema>;

interface NewCatchOptions extends Partial<Pick<CatchDraft, 'speciesId' | 'gear' | 'fix'>> {
  /** Absent when the catch starts a trip. */
  trip: TripDocument | undefined;
  now: Date;
  createId: () => string;
}

export function createCatchDraft({
  trip,
  now,
  createId,
  speciesId = '',
  gear = 'other',
  fix = null,
}: NewCatchOptions): CatchDraft {
  const today = getFisheryDate(now);
  const hasTripEnded = trip && !isTripUnderWay(trip, today);
  return {
    id: createId(),
    tripId: trip?.id ?? createId(),
    isNewTrip: !trip,
    tripDate: trip?.date ?? today,
    tripLocation: trip ? formLocationSchema.parse(trip) : null,
    isTripGuided: trip?.guided ?? false,
    speciesId,
    disposition: 'kept',
    count: '1',
    lengthCm: '',
    weightKg: '',
    time: getFisheryTime(hasTripEnded ? new Date(trip.endTime ?? trip.startTime) : now),
    fix,
    pin: null,
    photoKey: null,
    notes: '',
    adiposeClipped: 'unknown',
    hatcheryMark: '',
    depthM: '',
    gear,
    scaleSample: false,
  };
}

export function convertCatchToDraft(catchRecord: Catch, trip: TripDocument): CatchDraft {
  const { id, tripId, speciesId, disposition, notes, origin, enhanced } = catchRecord;
  return {
    id,
    tripId,
    baseUpdatedAt: catchRecord.updatedAt,
    isNewTrip: false,
    tripDate: trip.date,
    tripLocation: formLocationSchema.parse(trip),
    isTripGuided: trip.guided,
    speciesId,
    disposition,
    count: String(catchRecord.count),
    lengthCm: String(catchRecord.lengthCm ?? ''),
    weightKg: String(catchRecord.weightKg ?? ''),
    time: getFisheryTime(new Date(catchRecord.time)),
    fix: null,
    pin: catchPinSchema.parse(catchRecord),
    photoKey: catchRecord.photoKey ?? null,
    notes,
    adiposeClipped: origin
      ? ADIPOSE_CLIPPED_BY_ORIGIN[origin]
      : (enhanced?.adiposeClipped ?? 'unknown'),
    hatcheryMark: enhanced?.hatcheryMark ?? '',
    depthM: String(enhanced?.depthM ?? ''),
    gear: enhanced?.gear ?? 'other',
    scaleSample: enhanced?.scaleSample ?? false,
  };
}

/** Returns the draft of an unsaved catch that has the trip, and any species, of `newDraft`. */
export function findResumableDraft(
  drafts: readonly CatchDraft[],
  newDraft: CatchDraft,
  savedCatches: readonly Catch[],
): CatchDraft | undefined {
  return drafts.find(
    (draft) =>
      draft.tripDate === newDraft.tripDate &&
      (newDraft.isNewTrip ? draft.isNewTrip : draft.tripId === newDraft.tripId) &&
      (newDraft.speciesId === '' || draft.speciesId === newDraft.speciesId) &&
      savedCatches.every(({ id }) => id !== draft.id),
  );
}
