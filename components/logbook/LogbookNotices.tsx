import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInRequiredNotice } from '@/components/account/SignInRequiredNotice';
import { Notice } from '@/components/ui/Notice';
import { useOptionalContent } from '@/hooks/useContent';
import { useUserStore } from '@/hooks/useStores';
import { formatTripName } from '@/locales/formatLogbook';

import { SyncFailureNotice } from './SyncFailureNotice';

export function LogbookNotices(): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const isSignInRequired = useUserStore('account', (state) => state.isSignInRequired);
  const conflictsByTripId = useUserStore('logbook', (state) => state.conflictsByTripId);
  const unreadableTripCount = useUserStore('logbook', (state) => state.unreadableTripCount);

  return (
    <>
      {isSignInRequired ? <SignInRequiredNotice /> : <SyncFailureNotice />}
      {unreadableTripCount > 0 && (
        <Notice
          tone="danger"
          icon="file-alert-outline"
          title={t('logbook.unreadable.title', { count: unreadableTripCount })}
          text={t('logbook.unreadable.text')}
        />
      )}
      {Object.values(conflictsByTripId).map(({ trip }) => (
        <Notice
          key={trip.id}
          tone="warning"
          icon="sync-alert"
          title={t('logbook.conflicts.noticeTitle')}
          text={formatTripName(content, trip)}
          onPress={() => router.push(`/trip/${trip.id}/conflicts`)}
        />
      ))}
    </>
  );
}
