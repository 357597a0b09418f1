import { useEffect } from 'react';

import { openSurvey } from '@/services/device/navigation';

import { useAppStore, useServices } from './useStores';

/** Opens the survey of a reminder that the signed-in user taps, also when the tap starts the app. */
export function useReminderTaps(): void {
  const { pushService } = useServices();
  const signedInUserId = useAppStore((state) => state.userGroup?.stores.account.getState().user.id);

  useEffect(
    () =>
      pushService.onTap(({ userId, message }) => {
        if (userId === signedInUserId) openSurvey(message.assignmentId);
      }),
    [pushService, signedInUserId],
  );
}
