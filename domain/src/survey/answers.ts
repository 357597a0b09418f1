import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { z } from 'zod';

import {
  getCatchLocation,
  sumCatches,
  type Catch,
  type CatchTotals,
  type TripDocument,
} from '../logbook';
import { surveyTripSchema, type SurveyAssignment, type SurveyTrip } from './schemas';

const surveyAnswersSchema = z.object({
  /** Absent until answered: an empty catch log does not show that the user did not fish. */
  hasFished: z.boolean().optional(),
  /** Retained while `hasFished` is false, so that changing that answer back loses nothing. */
  trips: z.array(surveyTripSchema.extend({ id: z.string() })),
});
export type SurveyAnswers = z.infer<typeof surveyAnswersSchema>;
export type SurveyTripAnswer = SurveyAnswers['trips'][number];
export type SurveyCatch = SurveyTrip['catches'][number];

/** The answers that the user has changed. An absent one follows the catch log. */
export const surveyDraftSchema = surveyAnswersSchema.partial();
export type SurveyDraft = z.infer<typeof surveyDraftSchema>;

function sumCatchesBySpecies(catches: readonly Catch[]): SurveyCatch[] {
  const groups = Object.entries(groupBy(catches, ({ speciesId }) => speciesId));
  const totals = groups.map(([speciesId, group]) => ({ speciesId, ...sumCatches(group) }));
  return sortBy(totals, ['speciesId']);
}

/** A survey trip has one area, so catches pinned in another area get an entry of their own. */
function splitTripByArea(trip: TripDocument, catches: readonly Catch[]): SurveyTripAnswer[] {
  const catchesByAreaId = groupBy(catches, (record) => getCatchLocation(record, trip).areaId);
  return uniq([trip.areaId, ...Object.keys(catchesByAreaId)]).map((areaId) => ({
    id: `${trip.id}-${areaId}`,
    date: trip.date,
    areaId,
    subareaId: areaId === trip.areaId ? trip.subareaId : undefined,
    catches: sumCatchesBySpecies(catchesByAreaId[areaId] ?? []),
  }));
}

/** Builds answers from the period's personal trips. A guided trip holds clients' fish. */
export function prefillSurveyAnswers(
  { periodStart, periodEnd }: Pick<SurveyAssignment, 'periodStart' | 'periodEnd'>,
  loggedTrips: readonly TripDocument[],
  catchesByTripId: Readonly<Record<string, readonly Catch[]>>,
): SurveyAnswers {
  const periodTrips = loggedTrips.filter(
    ({ guided, date }) => !guided && periodStart <= date && date <= periodEnd,
  );
  const trips = sortBy(periodTrips, ['date', 'startTime']).flatMap((trip) =>
    splitTripByArea(trip, catchesByTripId[trip.id] ?? []),
  );
  return { hasFished: trips.length > 0 ? true : undefined, trips };
}

export function removeSurveyTrip(answers: SurveyAnswers, tripId: string): SurveyAnswers {
  return { ...answers, trips: answers.trips.filter(({ id }) => id !== tripId) };
}

/** Adds `trip`, or replaces the one with its id. */
export function setSurveyTrip({ trips }: SurveyAnswers, trip: SurveyTripAnswer): SurveyAnswers {
  const tripById = new Map([...trips, trip].map((entry) => [entry.id, entry]));
  return { hasFished: true, trips: sortBy([...tripById.values()], ['date']) };
}

export function findSurveyAnswersError({
  hasFished,
  trips,
}: SurveyAnswers): 'unanswered' | 'tripsMissing' | undefined {
  if (hasFished === undefined) return 'unanswered';
  return hasFished && trips.length === 0 ? 'tripsMissing' : undefined;
}

/** Returns the `trips` of a `submitSurvey` request. */
export function getReportedTrips({ hasFished, trips }: SurveyAnswers): SurveyTrip[] {
  return hasFished ? trips.map(({ id, ...trip }) => trip) : [];
}

export function sumSurveyCatches(trips: readonly SurveyTrip[]): CatchTotals {
  const totals = { kept: 0, released: 0 };
  for (const { kept, released } of trips.flatMap(({ catches }) => catches)) {
    totals.kept += kept;
    totals.released += released;
  }
  return totals;
}
