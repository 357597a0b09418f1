import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { colors, spacing } from '@/constants/theme';
import { useMapDownloads } from '@/hooks/useMapDownloads';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MEGABYTES = 0.1;

const STATUS_ICONS = {
  idle: 'tray-arrow-down',
  pending: 'progress-download',
  failed: 'alert',
  complete: 'check-circle',
} as const;

export function SaveMapsCard(): ReactElement {
  const { t } = useTranslation();
  const { status, savedCount, totalCount, remainingByteCount, saveAllMaps } = useMapDownloads();
  const megabytes = Math.max(remainingByteCount / BYTES_PER_MEGABYTE, MIN_MEGABYTES).toFixed(1);
  const progressText = t('map.downloads.progress', { savedCount, totalCount, megabytes });
  const hasFailed = status === 'failed';

  return (
    <Card borderTone={hasFailed ? 'warning' : undefined}>
      <ListRow
        icon={STATUS_ICONS[status]}
        iconColor={hasFailed ? 'warning' : 'primary'}
        title={t(`map.downloads.${status}`)}
        subtitle={status === 'complete' ? t('map.downloads.completeText') : progressText}
        endIcon={hasFailed ? 'refresh' : 'chevron-right'}
        onPress={status === 'idle' || hasFailed ? saveAllMaps : undefined}
      />
      {status === 'pending' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('map.downloads.pending')}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={savedCount}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${(100 * savedCount) / totalCount}%` }]} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surfaceHigh,
  },
  progress: { height: spacing.xs, backgroundColor: colors.primary },
});
