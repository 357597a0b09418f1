import { planReminders } from '@saltchuck/domain';
import { createStore, type StoreApi } from 'zustand';

import type { PushPermission } from '@/services/device/pushService';
import { createReminderScheduler } from '@/services/sync/reminderScheduler';

import type { PreferencesState } from './preferencesStore';
import type { StoreContext } from './storeContext';
import type { SurveyStoreState } from './surveyStore';

export interface ReminderState {
  /** `off` when turned off in the app, otherwise the system's permission. Absent until read. */
  status?: PushPermission | 'off';
  load: () => Promise<void>;
  refresh: () => Promise<void>;
  dispose: () => Promise<void>;
  /** Enabling can show the system's permission prompt. */
  setRemindersEnabled: (areRemindersEnabled: boolean) => Promise<void>;
}

export function createReminderStore(
  { services: { pushService }, storage, signal }: StoreContext,
  userId: string,
  surveyStore: StoreApi<SurveyStoreState>,
  preferencesStore: StoreApi<PreferencesState>,
): StoreApi<ReminderState> {
  return createStore<ReminderState>((set, get) => {
    const scheduler = createReminderScheduler({
      userId,
      pushService,
      storage,
      signal,
      getPlan(now) {
        const { assignments, reminders } = surveyStore.getState();
        return get().status === 'granted' ? planReminders(assignments, reminders, now) : [];
      },
    });

    function applyPermission(permission: PushPermission): Promise<void> {
      const { areRemindersEnabled } = preferencesStore.getState().preferences;
      set({ status: areRemindersEnabled ? permission : 'off' });
      return scheduler.applyPlan();
    }

    return {
      async load() {
        await scheduler.loadDeliveries();
        surveyStore.subscribe(({ assignments, reminders }, previous) => {
          const hasChanged =
            assignments !== previous.assignments || reminders !== previous.reminders;
          if (hasChanged && get().status) void scheduler.applyPlan();
        });
      },

      async refresh() {
        const permission = await pushService.getPermission();
        const needsRegistration = permission === 'granted' && get().status !== 'granted';
        await applyPermission(needsRegistration ? await pushService.register() : permission);
      },

      dispose: scheduler.cancelReminders,

      async setRemindersEnabled(areRemindersEnabled) {
        await Promise.all([
          preferencesStore.getState().updatePreferences({ areRemindersEnabled }),
          areRemindersEnabled ? pushService.register().then(applyPermission) : get().refresh(),
        ]);
      },
    };
  });
}
