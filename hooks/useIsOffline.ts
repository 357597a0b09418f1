import { useNetInfo } from '@react-native-community/netinfo';

/** For labels only. It can be wrong in both directions, so it must never gate a request. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
