import { sortLicences } from '@saltchuck/domain';
import { createStore, useStore } from 'zustand';

import type { LicenceState } from '@/store/licenceStore';

import { useToday } from './useClock';
import { useAppStore } from './useStores';

const signedOutStore = createStore<Pick<LicenceState, 'licences'>>(() => ({ licences: [] }));

/** Returns the full name on the current licence; `undefined` while signed out or without one. */
export function useHolderName(): string | undefined {
  const today = useToday();
  const licenceStore = useAppStore((state) => state.userGroup?.stores.licence);
  return useStore(
    licenceStore ?? signedOutStore,
    ({ licences }) => sortLicences(licences, today)[0]?.holderName,
  );
}
