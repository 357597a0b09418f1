import { DAY_MS, getFisheryInstant } from '../common';
import type { Reminder, SurveyAssignment, SurveyState } from './schemas';
import { getReminderId, getSurveyState } from './state';

export interface SurveyTransition {
  state: SurveyState;
  time: Date;
}

/** Lists the state changes after `now` that occur unless the survey is submitted. */
export function listFutureTransitions(assignment: SurveyAssignment, now: Date): SurveyTransition[] {
  const transitions: SurveyTransition[] = [
    { state: 'reportingActive', time: getFisheryInstant(assignment.periodStart) },
    { state: 'open', time: new Date(assignment.openAt) },
    { state: 'missed', time: new Date(Date.parse(assignment.closeAt) + 1) },
  ];
  return transitions.filter(
    ({ state, time }) => time > now && getSurveyState(assignment, time) === state,
  );
}

/** Returns true until one day after the survey was submitted or closed. */
export function isSurveyCurrent({ submittedAt, closeAt }: SurveyAssignment, now: Date): boolean {
  return now.getTime() <= Date.parse(submittedAt ?? closeAt) + DAY_MS;
}

export interface PlannedReminder {
  id: string;
  assignment: SurveyAssignment;
  state: SurveyState;
  /** Absent when the reminder is already due. */
  time?: Date;
}

/** Lists each assignment's future reminders, and the server's reminder of its present state. */
export function planReminders(
  assignments: readonly SurveyAssignment[],
  serverReminders: readonly Reminder[],
  now: Date,
): PlannedReminder[] {
  const serverIds = new Set(serverReminders.map(({ id }) => id));
  return assignments
    .filter((assignment) => isSurveyCurrent(assignment, now))
    .flatMap((assignment): PlannedReminder[] =>
      [{ state: getSurveyState(assignment, now) }, ...listFutureTransitions(assignment, now)].map(
        (event) => ({ ...event, assignment, id: getReminderId(assignment.id, event.state) }),
      ),
    )
    .filter(({ id, time }) => time !== undefined || serverIds.has(id));
}
