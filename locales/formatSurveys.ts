import {
  addDays,
  getFisheryDate,
  type IsoDate,
  type IsoInstant,
  type SurveyAssignment,
  type SurveyState,
} from '@saltchuck/domain';

import { formatDate, formatDateRange, formatRelativeDate } from './formatDates';
import { i18n } from './i18n';

function isCalendarMonth({ periodStart, periodEnd }: SurveyAssignment): boolean {
  return periodStart === `${periodEnd.slice(0, 7)}-01` && addDays(periodEnd, 1).endsWith('-01');
}

function formatDayRange(start: string, end: string): string {
  return start === end ? start : i18n.t('dates.range', { start, end });
}

/** Formats the date of `instant` in British Columbia, as "Aug 19". */
export function formatSurveyDay(instant: IsoInstant): string {
  return formatDate(getFisheryDate(new Date(instant)), 'monthDay');
}

/** Formats the reporting period as "Jul 1 – Jul 31". */
export function formatSurveyPeriod({ periodStart, periodEnd }: SurveyAssignment): string {
  return formatDayRange(formatDate(periodStart, 'monthDay'), formatDate(periodEnd, 'monthDay'));
}

/** Formats the days on which the survey can be submitted, as "Aug 1 – Aug 19". */
export function formatSurveyWindow({ openAt, closeAt }: SurveyAssignment): string {
  return formatDayRange(formatSurveyDay(openAt), formatSurveyDay(closeAt));
}

/** Names a survey "July 2026", or "Jul 3 – Jul 7, 2026" when its period is not a calendar month. */
export function formatSurveyTitle(survey: SurveyAssignment): string {
  return isCalendarMonth(survey)
    ? formatDate(survey.periodStart, 'monthYear')
    : formatDateRange(survey.periodStart, survey.periodEnd);
}

/** Formats the date that matters in `survey.state`, such as "Starts Mar 1" or "Due tomorrow". */
export function formatSurveyKeyDate(
  { state, periodStart, openAt, closeAt, submittedAt }: SurveyAssignment,
  today: IsoDate,
): string {
  const instant = state === 'reportingActive' ? openAt : (submittedAt ?? closeAt);
  const date = state === 'upcoming' ? periodStart : getFisheryDate(new Date(instant));
  return i18n.t(`surveys.keyDates.${state}`, { date: formatRelativeDate(date, today) });
}

/** The text has no relative date, because it can be scheduled months before it appears. */
export function formatReminder(
  survey: SurveyAssignment,
  state: SurveyState,
): { title: string; body: string } {
  const period = formatSurveyPeriod(survey);
  const name = isCalendarMonth(survey) ? formatDate(survey.periodStart, 'month') : period;
  const closeDate = formatSurveyDay(survey.closeAt);
  return {
    title: i18n.t(`surveys.reminders.${state}.title`, { name }),
    body: i18n.t(`surveys.reminders.${state}.body`, { period, closeDate }),
  };
}
