import { sortBy } from 'es-toolkit/array';

import type { SurveyAssignment, SurveyState } from './schemas';
import { getSurveyState } from './state';

const STATE_RANKS: Record<SurveyState, number> = {
  open: 0,
  reportingActive: 1,
  upcoming: 2,
  completed: 3,
  missed: 3,
};

export function isSurveyFinished({ state }: SurveyAssignment): boolean {
  return state === 'completed' || state === 'missed';
}

/**
 * Returns the assignments with their `state` derived at `now`: the most urgent first, then the
 * finished ones from newest to oldest.
 */
export function listSurveys(
  assignments: readonly SurveyAssignment[],
  now: Date,
): SurveyAssignment[] {
  return sortBy(
    assignments.map((assignment) => ({ ...assignment, state: getSurveyState(assignment, now) })),
    [
      ({ state }) => STATE_RANKS[state],
      (survey) => Date.parse(survey.closeAt) * (isSurveyFinished(survey) ? -1 : 1),
    ],
  );
}
