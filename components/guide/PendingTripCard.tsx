import { findSubmitBlocker, isGuideLogOverdue, type Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { useGuideSubmission } from '@/hooks/useGuideSubmission';
import { formatLocationName } from '@/locales/formatNames';

import { GuideDeadline } from './GuideDeadline';
import { GuideSubmitButton } from './GuideSubmitButton';
import { GuideTripTitle } from './GuideTripTitle';
import { ResolveBlockerButton } from './ResolveBlockerButton';

function LicenceProgress({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const addedCount = trip.clientLicenceNumbers.length;
  const isComplete = addedCount === trip.anglers;
  return (
    <IconLabel
      variant="body"
      icon={isComplete ? 'check-circle' : 'alert'}
      iconColor={isComplete ? 'primary' : 'warning'}
      label={t('guide.licenceProgress', { addedCount, count: trip.anglers })}
    />
  );
}

export function PendingTripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const location = formatLocationName(useOptionalContent(), trip);
  const submission = useGuideSubmission(trip);
  const blocker = findSubmitBlocker(trip, today);
  const isUrgent = trip.guideStatus === 'failed' || isGuideLogOverdue(trip, today);
  const openTrip = (): void => router.push(`/guide-log/${trip.id}`);

  return (
    <Card borderTone={isUrgent ? 'danger' : undefined} style={styles.card}>
      <Touchable onPress={openTrip} style={styles.title}>
        <GuideTripTitle
          trip={trip}
          subtitle={t('guide.tripSubtitle', { location, count: trip.anglers })}
        />
      </Touchable>
      {isUrgent && <GuideDeadline trip={trip} failureText={submission.failureText} />}
      {blocker ? (
        <>
          <IconLabel
            variant="body"
            icon="alert"
            iconColor="warning"
            label={t(`guide.blockers.${blocker}.text`)}
          />
          <ResolveBlockerButton isCompact trip={trip} blocker={blocker} />
        </>
      ) : (
        <>
          {!isUrgent && <LicenceProgress trip={trip} />}
          <Row wrap>
            <Button
              isCompact
              variant="outlined"
              label={t('guide.review')}
              onPress={openTrip}
              style={styles.action}
            />
            <GuideSubmitButton
              isCompact
              trip={trip}
              submission={submission}
              {...(!isUrgent && { variant: 'outlined', color: 'primary' })}
              style={styles.action}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.row },
  title: { justifyContent: 'center', marginVertical: -3 },
  action: { flexGrow: 1, minWidth: '46%' },
});
