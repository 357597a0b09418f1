import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { StoreContext } from './storeContext';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  hasDismissedWelcome: z.boolean().default(false),
  areRemindersEnabled: z.boolean().default(true),
});
type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState {
  preferences: Preferences;
  load: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function createPreferencesStore({ storage }: StoreContext): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    preferences: preferencesSchema.parse({}),

    async load() {
      const preferences = await storage.readValue(PREFERENCES_KEY, preferencesSchema);
      if (preferences) set({ preferences });
    },

    async updatePreferences(changes) {
      set({ preferences: { ...get().preferences, ...changes } });
      await storage.writeValue(PREFERENCES_KEY, get().preferences);
    },
  }));
}
