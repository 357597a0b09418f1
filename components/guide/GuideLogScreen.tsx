import { GUIDE_LOG_DUE_DAY_COUNT, type GuideLog } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoTrips } from '@/components/logbook/NoTrips';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatStrip } from '@/components/ui/StatStrip';
import { tones } from '@/constants/theme';
import { useGuideLog } from '@/hooks/useGuideLog';
import { useUserStore } from '@/hooks/useStores';

import { GUIDE_STATUS_STYLES } from './GuideStatusPill';
import { PendingTripCard } from './PendingTripCard';
import { SubmittedTrips } from './SubmittedTrips';

const COUNTED_STATUSES = ['failed', 'due', 'submitted'] as const;

function startGuidedTrip(): void {
  router.push('/trip/new?guided=true');
}

function StatusCounts({ countByStatus }: Pick<GuideLog, 'countByStatus'>): ReactElement {
  const { t } = useTranslation();
  const stats = COUNTED_STATUSES.map((status) => {
    const { icon, tone } = GUIDE_STATUS_STYLES[status];
    return {
      value: String(countByStatus[status]),
      label: (
        <IconLabel
          icon={icon}
          iconColor={tones[tone].color}
          label={t(`guide.statuses.${status}`)}
        />
      ),
    };
  });
  return (
    <Card hero="teal">
      <StatStrip stats={stats} />
    </Card>
  );
}

function PendingTrips({ trips }: { trips: GuideLog['pendingTrips'] }): ReactElement {
  const { t } = useTranslation();
  if (trips.length === 0)
    return (
      <Notice tone="primary" title={t('guide.upToDate.title')} text={t('guide.upToDate.text')} />
    );

  return (
    <Section
      title={t('guide.sections.pending')}
      detail={t('guide.sections.pendingDetail', { dayCount: GUIDE_LOG_DUE_DAY_COUNT })}
    >
      <Column gap="md">
        {trips.map((trip) => (
          <PendingTripCard key={trip.id} trip={trip} />
        ))}
      </Column>
    </Section>
  );
}

export function GuideLogScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshLogbook = useUserStore('logbook', (state) => state.refresh);
  const { pendingTrips, submittedTrips, countByStatus } = useGuideLog();
  const hasTrips = pendingTrips.length + submittedTrips.length > 0;
  const startButton = (
    <IconButton icon="plus" label={t('guide.startTrip')} onPress={startGuidedTrip} />
  );

  return (
    <Screen
      header={<StackHeader title={t('guide.title')} trailing={startButton} />}
      onRefresh={refreshLogbook}
    >
      {hasTrips ? (
        <>
          <StatusCounts countByStatus={countByStatus} />
          <PendingTrips trips={pendingTrips} />
          {submittedTrips.length > 0 && <SubmittedTrips trips={submittedTrips} />}
        </>
      ) : (
        <NoTrips
          picture="ship-wheel"
          title={t('guide.empty.title')}
          text={t('guide.empty.text', { dayCount: GUIDE_LOG_DUE_DAY_COUNT })}
          action={{ icon: 'plus', label: t('guide.startTrip'), onPress: startGuidedTrip }}
        />
      )}
    </Screen>
  );
}
