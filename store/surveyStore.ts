import {
  DAY_MS,
  getReportedTrips,
  getSurveyState,
  listFutureTransitions,
  reminderSchema,
  surveyAssignmentSchema,
  surveyDraftSchema,
  type SurveyAnswers,
  type SurveyDraft,
} from '@saltchuck/domain';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ClockState } from './clockStore';
import type { RefreshStatus, StoreContext } from './storeContext';

const SURVEYS_KEY = 'surveys';
const DRAFT_KEY_PREFIX = 'surveyDrafts/';
/** `setTimeout` fires immediately when its delay exceeds 2^31 - 1 ms, about 24.8 days. */
const MAX_TIMER_DELAY_MS = 24 * DAY_MS;

const serverSurveysSchema = z.object({
  assignments: z.array(surveyAssignmentSchema),
  reminders: z.array(reminderSchema),
});
type ServerSurveys = z.infer<typeof serverSurveysSchema>;

export interface SurveyStoreState extends ServerSurveys {
  /** False until this phone has fetched the assignments once. */
  hasFetched: boolean;
  refreshStatus: RefreshStatus;
  draftByAssignmentId: Record<string, SurveyDraft>;
  load: () => Promise<void>;
  refresh: () => Promise<void>;
  hasUnsyncedChanges: () => boolean;
  /** Merges `changes` into the draft at once, and rejects when it could not be stored. */
  saveDraft: (assignmentId: string, changes: SurveyDraft) => Promise<void>;
  discardDraft: (assignmentId: string) => Promise<void>;
  submitSurvey: (assignmentId: string, answers: SurveyAnswers) => Promise<void>;
}

export function createSurveyStore(
  { services: { backend }, storage, signal }: StoreContext,
  userId: string,
  clockStore: StoreApi<ClockState>,
): StoreApi<SurveyStoreState> {
  return createStore<SurveyStoreState>((set, get) => {
    let transitionTimer: ReturnType<typeof setTimeout> | undefined;
    /** Identifies the latest refresh, so that an older response cannot undo a submission. */
    let refreshCount = 0;
    let storedSurveys: ServerSurveys | undefined;

    /** The clock store advances once a minute, but a state must change exactly at its transition. */
    function scheduleTransitionRefresh(): void {
      clearTimeout(transitionTimer);
      const { assignments, refresh } = get();
      if (signal.aborted || assignments.length === 0) return;

      void clockStore.getState().refresh();
      const { now } = clockStore.getState();
      const delaysMs = assignments
        .flatMap((assignment) => listFutureTransitions(assignment, now))
        .map(({ time }) => time.getTime() - now.getTime());
      transitionTimer = setTimeout(refresh, Math.min(...delaysMs, MAX_TIMER_DELAY_MS));
    }

    async function saveSurveys(surveys: ServerSurveys): Promise<void> {
      set({ ...surveys, hasFetched: true, refreshStatus: 'idle' });
      scheduleTransitionRefresh();
      if (isEqual(surveys, storedSurveys)) return;
      await storage.writeValue(SURVEYS_KEY, surveys);
      storedSurveys = surveys;
    }

    return {
      assignments: [],
      reminders: [],
      hasFetched: false,
      refreshStatus: 'idle',
      draftByAssignmentId: {},

      async load() {
        storedSurveys = await storage.readValue(SURVEYS_KEY, serverSurveysSchema);
        const drafts = await storage.readValues(DRAFT_KEY_PREFIX, surveyDraftSchema);
        if (storedSurveys) set({ ...storedSurveys, hasFetched: true });
        set({ draftByAssignmentId: Object.fromEntries(drafts) });
        signal.addEventListener('abort', () => clearTimeout(transitionTimer));
      },

      async refresh() {
        refreshCount += 1;
        const refreshNumber = refreshCount;
        set({ refreshStatus: 'refreshing' });
        scheduleTransitionRefresh();
        try {
          const [assignments, reminders] = await Promise.all([
            backend.listSurveyAssignments(userId),
            backend.listReminders(userId),
          ]);
          if (refreshNumber === refreshCount) await saveSurveys({ assignments, reminders });
        } catch {
          if (refreshNumber === refreshCount) set({ refreshStatus: 'failed' });
        }
      },

      hasUnsyncedChanges() {
        const { assignments, draftByAssignmentId } = get();
        return assignments.some(
          (assignment) =>
            assignment.id in draftByAssignmentId &&
            getSurveyState(assignment, new Date()) === 'open',
        );
      },

      async saveDraft(assignmentId, changes) {
        const { draftByAssignmentId } = get();
        const draft = { ...draftByAssignmentId[assignmentId], ...changes };
        set({ draftByAssignmentId: { ...draftByAssignmentId, [assignmentId]: draft } });
        await storage.writeValue(DRAFT_KEY_PREFIX + assignmentId, draft);
      },

      async discardDraft(assignmentId) {
        set({ draftByAssignmentId: omit(get().draftByAssignmentId, [assignmentId]) });
        await storage.removeValues([DRAFT_KEY_PREFIX + assignmentId]);
      },

      async submitSurvey(assignmentId, answers) {
        try {
          const request = { assignmentId, trips: getReportedTrips(answers) };
          const completedAssignment = await backend.callFunction('submitSurvey', request);
          const { assignments, reminders, discardDraft } = get();
          const otherAssignments = assignments.filter(({ id }) => id !== assignmentId);
          // The server has the answers, so a storage error does not make the submission fail.
          await Promise.allSettled([
            saveSurveys({ assignments: [...otherAssignments, completedAssignment], reminders }),
            discardDraft(assignmentId),
          ]);
        } finally {
          // After a lost response or a refusal, the server's assignment differs from the phone's.
          void get().refresh();
        }
      },
    };
  });
}
