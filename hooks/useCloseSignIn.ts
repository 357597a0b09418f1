import { router, useNavigation } from 'expo-router';

/** Returns a function that closes both sign-in screens and shows the one that opened them. */
export function useCloseSignIn(): () => void {
  const rootNavigation = useNavigation('/');
  return () => {
    if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace('/');
  };
}
