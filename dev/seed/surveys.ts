import {
  addDays,
  getFisheryInstant,
  getReminderId,
  type IsoDate,
  type Reminder,
  type SurveyAssignment,
  type SurveyState,
} from '@saltchuck/domain';

import type { UserDocuments } from './writeAccount';

const WINDOW_DAY_COUNT = 19;
const MIN_REMAINING_DAY_COUNT = 5;

/** Each period is one calendar month, counted from the current one. */
const PERIODS: { monthOffset: number; state: SurveyState }[] = [
  { monthOffset: -1, state: 'open' },
  { monthOffset: 0, state: 'reportingActive' },
  { monthOffset: 2, state: 'upcoming' },
  { monthOffset: -5, state: 'completed' },
  { monthOffset: -8, state: 'missed' },
];

function getMonthStart(today: IsoDate, monthOffset: number): IsoDate {
  const date = new Date(today);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return date.toISOString().slice(0, 10);
}

function buildAssignment(
  userId: string,
  today: IsoDate,
  { monthOffset, state }: (typeof PERIODS)[number],
): SurveyAssignment {
  const periodStart = getMonthStart(today, monthOffset);
  const openDate = getMonthStart(today, monthOffset + 1);
  const usualCloseDate = addDays(openDate, WINDOW_DAY_COUNT);
  // The open survey's window is extended, so that it is open on every day of the month.
  const extendedCloseDate = addDays(today, MIN_REMAINING_DAY_COUNT);
  const closeDate =
    state === 'open' && extendedCloseDate > usualCloseDate ? extendedCloseDate : usualCloseDate;
  return {
    id: `survey-${periodStart}`,
    userId,
    periodStart,
    periodEnd: addDays(openDate, -1),
    openAt: getFisheryInstant(openDate).toISOString(),
    closeAt: new Date(getFisheryInstant(closeDate).getTime() - 1).toISOString(),
    state,
    submittedAt:
      state === 'completed'
        ? getFisheryInstant(addDays(openDate, 2), '19:40').toISOString()
        : undefined,
  };
}

function buildReminder({ id, state }: SurveyAssignment): Reminder {
  return {
    id: getReminderId(id, state),
    assignmentId: id,
    state,
    createdAt: new Date().toISOString(),
  };
}

/** Includes the reminders that `advanceSurveyStates` would write, so that its run changes nothing. */
export function buildSurveys(
  userId: string,
  today: IsoDate,
): Pick<UserDocuments, 'surveyAssignments' | 'reminders'> {
  const surveyAssignments = PERIODS.map((period) => buildAssignment(userId, today, period));
  const reminders = surveyAssignments
    .filter(({ state }) => state !== 'completed' && state !== 'missed')
    .map(buildReminder);
  return { surveyAssignments, reminders };
}
