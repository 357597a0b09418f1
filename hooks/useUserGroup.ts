import type { StoreGroup } from '@/store/storeGroup';
import type { UserStates } from '@/store/stores';

import { useAppStore } from './useStores';

/** Only for components that are mounted while signed in. */
export function useUserGroup(): StoreGroup<UserStates> {
  const userGroup = useAppStore((state) => state.userGroup);
  if (!userGroup) throw new Error('useUserGroup was called while signed out');
  return userGroup;
}
