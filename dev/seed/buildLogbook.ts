import { randomUUID } from 'node:crypto';

import {
  getFisheryInstant,
  type Catch,
  type ClockTime,
  type IsoDate,
  type Position,
  type TripDocument,
} from '@saltchuck/domain';

import type { UserDocuments } from './writeAccount';

export type CatchPlan = Pick<Catch, 'speciesId' | 'disposition'> & Partial<Catch>;

export interface TripPlan extends Partial<TripDocument> {
  areaId: string;
  /** The pin of every catch. */
  position: Position;
  clockTimes: [start: ClockTime, end: ClockTime];
  catches: CatchPlan[];
}

export type DatedTripPlan = TripPlan & { date: IsoDate };

export function planKept(speciesId: string, fields: Partial<Catch> = {}): CatchPlan {
  return { speciesId, disposition: 'kept', ...fields };
}

export function planReleased(speciesId: string, fields: Partial<Catch> = {}): CatchPlan {
  return { speciesId, disposition: 'released', ...fields };
}

function buildTripRecords(
  userId: string,
  plan: DatedTripPlan,
): { trip: TripDocument; catches: Catch[] } {
  const { position, clockTimes, catches, ...tripFields } = plan;
  const startMs = getFisheryInstant(plan.date, clockTimes[0]).getTime();
  const endMs = getFisheryInstant(plan.date, clockTimes[1]).getTime();
  const getInstantAt = (fraction: number): string =>
    new Date(startMs + (endMs - startMs) * fraction).toISOString();
  const trip: TripDocument = {
    id: randomUUID(),
    userId,
    startTime: getInstantAt(0),
    endTime: getInstantAt(1),
    anglers: 1,
    guided: false,
    clientLicenceNumbers: [],
    guideStatus: 'draft',
    updatedAt: getInstantAt(1),
    ...tripFields,
  };
  const pin = { ...position, areaId: trip.areaId, subareaId: trip.subareaId };
  return {
    trip,
    catches: catches.map((catchPlan, index) => {
      const time = getInstantAt((index + 0.7) / (catches.length + 0.5));
      return {
        id: randomUUID(),
        tripId: trip.id,
        count: 1,
        notes: '',
        time,
        updatedAt: time,
        ...pin,
        ...catchPlan,
      };
    }),
  };
}

export function buildLogbook(
  userId: string,
  plans: DatedTripPlan[],
): Pick<UserDocuments, 'trips' | 'catches'> {
  const records = plans.map((plan) => buildTripRecords(userId, plan));
  return {
    trips: records.map(({ trip }) => trip),
    catches: records.flatMap(({ catches }) => catches),
  };
}
