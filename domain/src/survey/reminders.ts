import { addDays, DAY_MS, getFisheryDate, getFisheryInstant, getFisheryTime } from '../common';
import type { Reminder, SurveyAssignment, SurveyState } from './schemas';
import { getReminderId, getSurveyState } from './state';

const EARLIEST_REMINDER_TIME = '08:00';
const LATEST_REMINDER_TIME = '21:00';

export interface SurveyTransition {
  state: SurveyState;
  time: Date;
}

/** Lists the state changes that occur unless the survey is submitted. */
function listTransitions(assignment: SurveyAssignment): SurveyTransition[] {
  const transitions: SurveyTransition[] = [
    { state: 'reportingActive', time: getFisheryInstant(assignment.periodStart) },
    { state: 'open', time: new Date(assignment.openAt) },
    { state: 'missed', time: new Date(Date.parse(assignment.closeAt) + 1) },
  ];
  return transitions.filter(({ state, time }) => getSurveyState(assignment, time) === state);
}

export function listFutureTransitions(assignment: SurveyAssignment, now: Date): SurveyTransition[] {
  return listTransitions(assignment).filter(({ time }) => time > now);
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

/** Defers a transition at night, which is when most occur, to the next morning. */
function getReminderTime(transitionTime: Date): Date {
  const clockTime = getFisheryTime(transitionTime);
  const date = getFisheryDate(transitionTime);
  if (clockTime < EARLIEST_REMINDER_TIME) return getFisheryInstant(date, EARLIEST_REMINDER_TIME);
  if (clockTime <= LATEST_REMINDER_TIME) return transitionTime;
  return getFisheryInstant(addDays(date, 1), EARLIEST_REMINDER_TIME);
}

function planSurveyReminders(
  assignment: SurveyAssignment,
  serverReminders: readonly Reminder[],
  now: Date,
): PlannedReminder[] {
  function createReminder(state: SurveyState, time?: Date): PlannedReminder {
    return { id: getReminderId(assignment.id, state), assignment, state, time };
  }

  const currentReminder = createReminder(getSurveyState(assignment, now));
  const pendingReminders = listTransitions(assignment)
    .map(({ state, time }) => createReminder(state, getReminderTime(time)))
    .filter(({ time }) => time && time > now);
  const laterReminders = pendingReminders.filter(({ id }) => id !== currentReminder.id);
  // A deferred reminder is due at once, because planning runs only while the app is in use.
  const isDue = [...serverReminders, ...pendingReminders].some(
    ({ id }) => id === currentReminder.id,
  );
  return isDue ? [currentReminder, ...laterReminders] : laterReminders;
}

/** Lists each assignment's future reminders, and the reminder of its present state. */
export function planReminders(
  assignments: readonly SurveyAssignment[],
  serverReminders: readonly Reminder[],
  now: Date,
): PlannedReminder[] {
  return assignments
    .filter((assignment) => isSurveyCurrent(assignment, now))
    .flatMap((assignment) => planSurveyReminders(assignment, serverReminders, now));
}
