import { getSeason } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { formatSeason } from '@/locales/formatDates';
import { preventBreaksAtDashes } from '@/locales/formatLogbook';

export function LogbookHeader(): ReactElement {
  const { t } = useTranslation();
  const season = preventBreaksAtDashes(formatSeason(getSeason(useToday())));
  return (
    <TabHeader
      title={t('logbook.title')}
      subtitle={t('logbook.season', { season })}
      trailing={
        <>
          <IconButton
            variant="raised"
            icon="chart-bar"
            label={t('logbook.openReport')}
            onPress={() => router.push('/report')}
          />
          <Button
            isCompact
            variant="outlined"
            icon="plus"
            label={t('logbook.addTrip')}
            accessibilityLabel={t('logbook.newTrip')}
            onPress={() => router.push('/trip/new')}
            style={styles.tripButton}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tripButton: {
    minWidth: 82,
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderColor: colors.border,
  },
});
