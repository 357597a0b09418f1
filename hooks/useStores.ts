import { createContext, use, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import type { AppState } from '@/store/appStore';
import type { DeviceStates, UserStates } from '@/store/stores';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const AppStoreContext = createContext<StoreApi<AppState> | undefined>(undefined);

export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  const store = use(AppStoreContext);
  if (!store) throw new Error('useAppStore was called outside AppStoreContext');
  return useStore(store, selector);
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useIsSignedIn(): boolean {
  return useAppStore((state) => state.userGroup !== undefined);
}

export function useDeviceStore<Name extends keyof DeviceStates, Selection>(
  name: Name,
  selector: (state: DeviceStates[Name]) => Selection,
): Selection {
  const stores = useAppStore((state) => state.deviceGroup.stores);
  return useStore<StoreApi<DeviceStates[Name]>, Selection>(stores[name], selector);
}

function useUserStoreApi<Name extends keyof UserStates>(name: Name): StoreApi<UserStates[Name]> {
  const stores = useAppStore((state) => state.userGroup?.stores);
  const isLoading = useAppStore((state) => name === 'logbook' && state.isLogbookLoading);
  if (!stores) throw new Error(`The user store "${name}" was read while signed out`);
  // An empty log would hide limit warnings.
  if (isLoading) throw new Error('The user store "logbook" was read outside AfterLogbookLoad');
  return stores[name];
}

/** Only for components that are mounted while signed in, such as those inside `RequireAccount`. */
export function useUserStore<Name extends keyof UserStates, Selection>(
  name: Name,
  selector: (state: UserStates[Name]) => Selection,
): Selection {
  return useStore(useUserStoreApi(name), selector);
}

/** Returns a user store's state at the component's mount, without subscribing to changes. */
export function useInitialUserState<Name extends keyof UserStates>(name: Name): UserStates[Name] {
  const [state] = useState(useUserStoreApi(name).getState);
  return state;
}
