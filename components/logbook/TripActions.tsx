import type { Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';

export function TripActions({
  trip,
  onNavigate,
}: {
  trip: Trip;
  onNavigate?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isSubmitted = trip.guideStatus === 'submitted';

  function openRoute(href: string): void {
    onNavigate?.();
    router.push(href);
  }

  return (
    <Row wrap gap="xxs">
      {!isSubmitted && (
        <Button
          isCompact
          variant="plain"
          icon="plus"
          label={t('logbook.logCatch')}
          onPress={() => openRoute(`/catch/new?tripId=${trip.id}`)}
          style={styles.button}
        />
      )}
      <Button
        isCompact
        variant="plain"
        color="textSecondary"
        icon={isSubmitted ? 'lock-outline' : 'pencil-outline'}
        label={t(isSubmitted ? 'logbook.tripDetails' : 'logbook.editTrip')}
        onPress={() => openRoute(`/trip/${trip.id}`)}
        style={styles.button}
      />
      {trip.guided && (
        <Button
          isCompact
          variant="plain"
          color="textSecondary"
          icon="ship-wheel"
          label={t('guide.title')}
          onPress={() => openRoute(`/guide-log/${trip.id}`)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
