import { addDays, type IsoDate } from '../common';
import { isTripUnderWay, type Trip, type TripDocument } from '../logbook';

export const GUIDE_LOG_DUE_DAY_COUNT = 7;

export type GuideStatus = TripDocument['guideStatus'];

export function getGuideDueDate(tripDate: IsoDate): IsoDate {
  return addDays(tripDate, GUIDE_LOG_DUE_DAY_COUNT);
}

/** Returns the status to show: a stored `draft` is `due` once the trip is no longer under way. */
export function getGuideStatus(trip: TripDocument, today: IsoDate): GuideStatus {
  if (trip.guideStatus === 'submitted' || trip.guideStatus === 'failed') return trip.guideStatus;
  return isTripUnderWay(trip, today) ? 'draft' : 'due';
}

export function isGuideLogOverdue(trip: TripDocument, today: IsoDate): boolean {
  return trip.guideStatus !== 'submitted' && today > getGuideDueDate(trip.date);
}

export type SubmitBlocker = 'tripHasConflict' | 'clientLicencesMissing' | 'tripUnderWay';

/** Returns the first thing that the guide must resolve before `trip` can be submitted. */
export function findSubmitBlocker(trip: Trip, today: IsoDate): SubmitBlocker | undefined {
  if (trip.syncState === 'conflict') return 'tripHasConflict';
  if (trip.clientLicenceNumbers.length === 0) return 'clientLicencesMissing';
  return isTripUnderWay(trip, today) ? 'tripUnderWay' : undefined;
}
