export {
  findSurveyAnswersError,
  getReportedTrips,
  prefillSurveyAnswers,
  removeSurveyTrip,
  setSurveyTrip,
  sumSurveyCatches,
  surveyDraftSchema,
  type SurveyAnswers,
  type SurveyCatch,
  type SurveyDraft,
} from './answers';
export { isSurveyFinished, listSurveys } from './listSurveys';
export {
  isSurveyCurrent,
  listFutureTransitions,
  planReminders,
  type PlannedReminder,
} from './reminders';
export { createSurveyAssignment, surveyScheduleSchema, type SurveySchedule } from './schedule';
export {
  MAX_SURVEY_FISH_COUNT,
  reminderSchema,
  surveyAssignmentSchema,
  surveyTripSchema,
  type Reminder,
  type SurveyAssignment,
  type SurveyState,
  type SurveyTrip,
} from './schemas';
export { getReminderId, getSurveyState } from './state';
export { convertSurveyTripToForm, surveyTripFormSchema, type SurveyTripForm } from './tripForm';
