import {
  getCatchLocation,
  type Catch,
  type FishingLocation,
  type TripDocument,
} from '@saltchuck/domain';
import { pick } from 'es-toolkit/object';

const TRIP_FIELDS = [
  'date',
  'areaId',
  'subareaId',
  'startTime',
  'endTime',
  'anglers',
  'clientLicenceNumbers',
] as const;
const CATCH_FIELDS = [
  'speciesId',
  'disposition',
  'count',
  'lengthCm',
  'weightKg',
  'origin',
  'time',
] as const;

/** What the reporting service receives. It has no pin, notes or photo. */
export interface GuideReport extends Pick<TripDocument, (typeof TRIP_FIELDS)[number]> {
  tripId: string;
  guideCertNumber: string;
  catches: (Pick<Catch, (typeof CATCH_FIELDS)[number]> & FishingLocation)[];
}

export function buildGuideReport(
  guideCertNumber: string,
  trip: TripDocument,
  catches: Catch[],
): GuideReport {
  return {
    tripId: trip.id,
    guideCertNumber,
    ...pick(trip, TRIP_FIELDS),
    catches: catches.map((catchRecord) => ({
      ...pick(catchRecord, CATCH_FIELDS),
      ...getCatchLocation(catchRecord, trip),
    })),
  };
}
