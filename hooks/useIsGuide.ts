import { useUserStore } from './useStores';

export function useIsGuide(): boolean {
  return useUserStore('account', (state) => state.user.role === 'guide');
}
