import { findSubmitBlocker, type Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useClientLicenceForm } from '@/hooks/useClientLicenceForm';
import { useToday } from '@/hooks/useClock';
import { useGuideSubmission, type GuideSubmission } from '@/hooks/useGuideSubmission';
import { useTrip, useTripCatches } from '@/hooks/useTrip';
import { formatInstant } from '@/locales/formatDates';

import { ClientLicences } from './ClientLicences';
import { GuideSubmitButton } from './GuideSubmitButton';
import { GuideTripCatches } from './GuideTripCatches';
import { GuideTripSummary } from './GuideTripSummary';
import { ResolveBlockerButton } from './ResolveBlockerButton';

function SubmitControls(props: { trip: Trip; submission: GuideSubmission }): ReactElement {
  const { t } = useTranslation();
  const blocker = findSubmitBlocker(props.trip, useToday());
  if (!blocker) return <GuideSubmitButton {...props} />;

  return (
    <>
      <Text variant="footnote" align="center">
        {t(`guide.blockers.${blocker}.text`)}
      </Text>
      {blocker === 'clientLicencesMissing' ? (
        <GuideSubmitButton isDisabled {...props} />
      ) : (
        <ResolveBlockerButton trip={props.trip} blocker={blocker} />
      )}
    </>
  );
}

function GuideTripDetail({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const catches = useTripCatches(trip.id);
  const submission = useGuideSubmission(trip);
  const licenceForm = useClientLicenceForm(trip);
  const isEditable = trip.guideStatus !== 'submitted';

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('guide.trip.editTrip')}
      onPress={() => router.push(`/trip/${trip.id}`)}
    />
  );
  // Typed numbers must be added first, so that a log is never locked without them.
  const footer = licenceForm.hasText ? (
    <Button icon="plus" label={t('guide.licences.add')} onPress={licenceForm.addNumbers} />
  ) : (
    <SubmitControls trip={trip} submission={submission} />
  );

  return (
    <Screen
      header={<StackHeader title={t('guide.trip.header')} trailing={isEditable && editButton} />}
      footer={isEditable && footer}
    >
      <GuideTripSummary trip={trip} catches={catches} failureText={submission.failureText} />
      {trip.submittedAt !== undefined && (
        <Notice
          tone="primary"
          icon="lock"
          title={t('guide.trip.lockedTitle', { time: formatInstant(trip.submittedAt, today) })}
          text={t('logbook.submitted.text')}
        />
      )}
      <ClientLicences trip={trip} form={isEditable ? licenceForm : undefined} />
      <GuideTripCatches trip={trip} catches={catches} />
      <DiscardGuard hasUnsavedChanges={isEditable && licenceForm.hasText} isFinished={false} />
    </Screen>
  );
}

export function GuideTripScreen({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const trip = useTrip(tripId);
  if (trip?.guided) return <GuideTripDetail trip={trip} />;

  return (
    <Screen header={<StackHeader title={t('guide.trip.header')} />}>
      <EmptyState
        picture="ship-wheel"
        tone="neutral"
        title={t('guide.trip.notFound.title')}
        text={t('guide.trip.notFound.text')}
        action={{ label: t('guide.openLog'), onPress: () => router.dismissTo('/guide-log') }}
      />
    </Screen>
  );
}
