import { getFisheryDate } from '../common';
import type { SurveyAssignment, SurveyState } from './schemas';

/** Derives the state at `now` from the assignment's times; only `completed` is taken as stored. */
export function getSurveyState(assignment: SurveyAssignment, now: Date): SurveyState {
  if (assignment.state === 'completed' || assignment.submittedAt) return 'completed';
  if (now.getTime() > Date.parse(assignment.closeAt)) return 'missed';
  if (now.getTime() >= Date.parse(assignment.openAt)) return 'open';
  return getFisheryDate(now) >= assignment.periodStart ? 'reportingActive' : 'upcoming';
}

/** The server and the phone derive the same id, so that each reminder appears once. */
export function getReminderId(assignmentId: string, state: SurveyState): string {
  return `${assignmentId}:${state}`;
}
