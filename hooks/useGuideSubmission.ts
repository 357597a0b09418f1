import type { Trip } from '@saltchuck/domain';
import { useTranslation } from 'react-i18next';

import { matchFailureReason } from '@/services/backend/backendError';

import { useAsyncAction } from './useAsyncAction';
import { useDeviceStore, useUserStore } from './useStores';

const EXPLAINED_REASONS = [
  'upstreamUnavailable',
  'unauthenticated',
  'guideRoleRequired',
  'tripNotSubmittable',
] as const;

export interface GuideSubmission {
  submitLog: () => Promise<void>;
  isSubmitting: boolean;
  /** Present while the trip's `guideStatus` is `failed`. */
  failureText?: string;
}

export function useGuideSubmission(trip: Trip): GuideSubmission {
  const { t } = useTranslation();
  const submitGuideLog = useUserStore('logbook', (state) => state.submitGuideLog);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const { run, status, error } = useAsyncAction(async () => {
    try {
      await submitGuideLog(trip.id);
      showToast(t('guide.submitted'));
    } catch (submitError) {
      showToast(t('guide.notSubmitted'), 'warning');
      throw submitError;
    }
  });

  // The cause is known only to the screen that made the attempt.
  const reason = status === 'failed' ? matchFailureReason(error, EXPLAINED_REASONS) : 'unknown';
  return {
    submitLog: run,
    isSubmitting: status === 'pending',
    failureText: trip.guideStatus === 'failed' ? t(`guide.failures.${reason}`) : undefined,
  };
}
