import {
  listSurveys,
  prefillSurveyAnswers,
  type SurveyAnswers,
  type SurveyAssignment,
} from '@saltchuck/domain';
import { useMemo } from 'react';

import { useNow } from './useClock';
import { useUserStore } from './useStores';

/** Returns the user's assignments, the most urgent first, with `state` derived from the clock. */
export function useSurveys(): SurveyAssignment[] {
  const assignments = useUserStore('survey', (state) => state.assignments);
  const now = useNow();
  return useMemo(() => listSurveys(assignments, now), [assignments, now]);
}

/** Returns the answers from the catch log, overridden by the user's draft. */
export function useSurveyAnswers({ id, periodStart, periodEnd }: SurveyAssignment): SurveyAnswers {
  const draft = useUserStore('survey', (state) => state.draftByAssignmentId[id]);
  const trips = useUserStore('logbook', (state) => state.trips);
  const catchesByTripId = useUserStore('logbook', (state) => state.catchesByTripId);
  return useMemo(
    () => ({
      ...prefillSurveyAnswers({ periodStart, periodEnd }, trips, catchesByTripId),
      ...draft,
    }),
    [draft, periodStart, periodEnd, trips, catchesByTripId],
  );
}
