/** Names of the top-level Firestore collections that more than one program uses. */
export const COLLECTIONS = {
  users: 'users',
  deletionRequests: 'deletionRequests',
  surveySchedules: 'surveySchedules',
  /** By section hash: `{ json }`. */
  contentSections: 'contentSections',
  /** By image URL: `{ bytes }`. */
  contentImages: 'contentImages',
} as const;

/** Names of the collections under `users/{userId}` that their owner can read. */
export const USER_COLLECTIONS = {
  trips: 'trips',
  catches: 'catches',
  photos: 'photos',
  licences: 'licences',
  surveyAssignments: 'surveyAssignments',
  reminders: 'reminders',
  researchRecords: 'researchRecords',
} as const;

/** Under `users/{userId}`, by assignment id: `{ assignmentId, trips, submittedAt }`. */
export const SURVEY_ANSWERS_COLLECTION = 'surveyAnswers';

export const CONTENT_MANIFEST_PATH = 'contentManifests/current';
