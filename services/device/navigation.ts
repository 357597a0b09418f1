import { router } from 'expo-router';

/** Closes the screen. One that was opened by a link has no history, so Home replaces it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openSurvey(assignmentId: string): void {
  router.navigate({ pathname: '/surveys/[assignmentId]', params: { assignmentId } });
}
