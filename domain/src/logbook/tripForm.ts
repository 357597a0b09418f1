import { z } from 'zod';

import { getFisheryDate, getFisheryInstant, getFisheryTime, type IsoDate } from '../common';
import type { TripFields } from '../sync';
import { addFieldIssues, formLocationSchema, isAreaIdValid, parseNumberField } from './formFields';
import { tripSchema, type Catch } from './schemas';

const tripFormValuesSchema = z.object({
  date: z.string(),
  tripLocation: formLocationSchema,
  startTime: z.string(),
  endTime: z.string().nullable(),
  anglers: z.string(),
  guided: z.boolean(),
});
/** Times are wall-clock times, so they follow a change of `date`. */
export type TripFormValues = z.infer<typeof tripFormValuesSchema>;

export function getNewTripFormValues(now: Date, guided: boolean): TripFormValues {
  return {
    date: getFisheryDate(now),
    tripLocation: { areaId: '' },
    startTime: getFisheryTime(now),
    endTime: null,
    anglers: '1',
    guided,
  };
}

export function getTripFormValues(trip: TripFields): TripFormValues {
  return {
    date: trip.date,
    tripLocation: { areaId: trip.areaId, subareaId: trip.subareaId },
    startTime: getFisheryTime(new Date(trip.startTime)),
    endTime: trip.endTime ? getFisheryTime(new Date(trip.endTime)) : null,
    anglers: String(trip.anglers),
    guided: trip.guided,
  };
}

/** Returns the catches that are not on `date`, each moved to the same wall-clock time on it. */
export function moveCatchesToDate(catches: readonly Catch[], date: IsoDate): Catch[] {
  return catches
    .filter(({ time }) => getFisheryDate(new Date(time)) !== date)
    .map((catchRecord) => ({
      ...catchRecord,
      time: getFisheryInstant(date, getFisheryTime(new Date(catchRecord.time))).toISOString(),
    }));
}

/** `catches` are those of the trip: a date that would move one of them past `now` is invalid. */
export function createTripFormSchema(
  catches: readonly Catch[],
  now: Date,
): typeof tripFormValuesSchema {
  return tripFormValuesSchema.superRefine((values, refinement) => {
    const { date, tripLocation, startTime, endTime, anglers } = values;
    const today = getFisheryDate(now);
    const latestTime = date === today ? getFisheryTime(now) : '23:59';
    addFieldIssues(refinement, {
      date:
        date <= today &&
        moveCatchesToDate(catches, date).every(({ time }) => new Date(time) <= now),
      tripLocation: isAreaIdValid(tripLocation.areaId),
      startTime: startTime <= latestTime,
      endTime: endTime === null || (startTime <= endTime && endTime <= latestTime),
      anglers: parseNumberField(tripSchema.shape.anglers, anglers).success,
    });
  });
}

/** `values` must have passed `createTripFormSchema`. */
export function buildTripFields(
  { date, tripLocation, startTime, endTime, anglers, guided }: TripFormValues,
  { id, clientLicenceNumbers }: Pick<TripFields, 'id' | 'clientLicenceNumbers'>,
): TripFields {
  return {
    id,
    date,
    ...tripLocation,
    startTime: getFisheryInstant(date, startTime).toISOString(),
    endTime: endTime ? getFisheryInstant(date, endTime).toISOString() : undefined,
    anglers: Number.parseInt(anglers, 10),
    guided,
    clientLicenceNumbers: guided ? clientLicenceNumbers : [],
  };
}
