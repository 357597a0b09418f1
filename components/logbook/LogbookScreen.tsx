import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { useUserStore } from '@/hooks/useStores';

import { LogbookHeader } from './LogbookHeader';
import { LogbookNotices } from './LogbookNotices';
import { NoTrips } from './NoTrips';
import { TripList } from './TripList';

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  const hasTrips = useUserStore('logbook', (state) => state.trips.length > 0);
  const refresh = useUserStore('logbook', (state) => state.refresh);

  if (hasTrips) {
    return (
      <ScreenFrame header={<LogbookHeader />}>
        <TripList />
      </ScreenFrame>
    );
  }

  return (
    <Screen header={<LogbookHeader />} onRefresh={refresh}>
      <LogbookNotices />
      <NoTrips
        picture="sail-boat"
        title={t('logbook.empty.title')}
        text={t('logbook.empty.text')}
        action={{
          icon: 'plus',
          label: t('logbook.empty.action'),
          onPress: () => router.push('/trip/new'),
        }}
      />
    </Screen>
  );
}
