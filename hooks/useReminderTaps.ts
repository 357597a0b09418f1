import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppStore, useServices } from './useStores';

/** Opens the survey of a reminder that the signed-in user taps, also when the tap starts the app. */
export function useReminderTaps(): void {
  const { pushService } = useServices();
  const signedInUserId = useAppStore((state) => state.userGroup?.stores.account.getState().user.id);

  useEffect(
    () =>
      pushService.onTap(({ userId, message: { assignmentId } }) => {
        if (userId !== signedInUserId) return;
        router.navigate({ pathname: '/surveys/[assignmentId]', params: { assignmentId } });
      }),
    [pushService, signedInUserId],
  );
}
