import type { User } from '@saltchuck/domain';
import type { StoreApi } from 'zustand';

import { createAccountStore, type AccountState } from './accountStore';
import { createCatchDraftStore, type CatchDraftState } from './catchDraftStore';
import { createClockStore, type ClockState } from './clockStore';
import { createContentStore, type ContentState } from './contentStore';
import { createForecastStore, type ForecastState } from './forecastStore';
import { createImageStore, type ImageState } from './imageStore';
import { createLicenceStore, type LicenceState } from './licenceStore';
import { createLocationStore, type LocationState } from './locationStore';
import { createLogbookStore, type LogbookState } from './logbookStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import type { StoreContext } from './storeContext';
import { createSurveyStore, type SurveyStoreState } from './surveyStore';
import { createToastStore, type ToastState } from './toastStore';

/** The states that exist with or without an account. */
export interface DeviceStates {
  clock: ClockState;
  content: ContentState;
  forecast: ForecastState;
  images: ImageState;
  location: LocationState;
  preferences: PreferencesState;
  toast: ToastState;
}

/** The states that exist from sign-in to sign-out. */
export interface UserStates {
  account: AccountState;
  catchDrafts: CatchDraftState;
  licence: LicenceState;
  logbook: LogbookState;
  reminders: ReminderState;
  survey: SurveyStoreState;
}

export type Stores<States> = { [Name in keyof States]: StoreApi<States[Name]> };

export function createDeviceStores(context: StoreContext): Stores<DeviceStates> {
  const clock = createClockStore();
  const images = createImageStore(context);
  const location = createLocationStore(context);
  return {
    clock,
    content: createContentStore(context, images),
    forecast: createForecastStore(context, clock, location),
    images,
    location,
    preferences: createPreferencesStore(context),
    toast: createToastStore(),
  };
}

export function createUserStores(
  context: StoreContext,
  user: User,
  deviceStores: Stores<DeviceStates>,
): Stores<UserStates> {
  const account = createAccountStore(context, user);
  const survey = createSurveyStore(context, user.id, deviceStores.clock);
  return {
    account,
    catchDrafts: createCatchDraftStore(context),
    licence: createLicenceStore(context, user.id, deviceStores),
    logbook: createLogbookStore(context, account),
    reminders: createReminderStore(context, user.id, survey, deviceStores.preferences),
    survey,
  };
}
