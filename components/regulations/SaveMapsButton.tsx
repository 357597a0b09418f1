import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useMapDownloads, type MapDownloads } from '@/hooks/useMapDownloads';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MEGABYTES = 0.1;

const STATUS_APPEARANCES = {
  idle: { icon: 'tray-arrow-down', color: 'textPrimary' },
  pending: { icon: 'progress-download', color: 'primary' },
  failed: { icon: 'tray-alert', color: 'warning' },
  complete: { icon: 'map-check-outline', color: 'primary' },
} as const;

function DownloadProgress({ downloads }: { downloads: MapDownloads }): ReactElement {
  const { t } = useTranslation();
  const { status, savedCount, totalCount, remainingByteCount } = downloads;
  const megabytes = Math.max(remainingByteCount / BYTES_PER_MEGABYTE, MIN_MEGABYTES).toFixed(1);
  return (
    <Column gap="sm">
      <View
        accessible
        role="progressbar"
        aria-label={t('map.downloads.saved')}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={savedCount}
        style={styles.track}
      >
        <View style={[styles.progress, { width: `${(100 * savedCount) / totalCount}%` }]} />
      </View>
      <Text variant="footnote">
        {status === 'complete'
          ? t('map.downloads.complete')
          : t('map.downloads.progress', { savedCount, totalCount, megabytes })}
      </Text>
    </Column>
  );
}

/** Opens a sheet that downloads every map. The download continues after the sheet closes. */
export function SaveMapsButton(): ReactElement {
  const { t } = useTranslation();
  const downloads = useMapDownloads();
  const [isOpen, setIsOpen] = useState(false);
  const { status, saveAllMaps } = downloads;
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        variant="raised"
        {...STATUS_APPEARANCES[status]}
        label={t('map.downloads.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('map.downloads.title')} onClose={closeSheet}>
          <Text color="textSecondary">{t('map.downloads.text')}</Text>
          <DownloadProgress downloads={downloads} />
          {status === 'failed' && (
            <Notice
              tone="warning"
              title={t('map.downloads.failed')}
              text={t('map.downloads.failedText')}
            />
          )}
          {status !== 'complete' && (
            <Button
              icon="tray-arrow-down"
              label={t('map.downloads.action')}
              isLoading={status === 'pending'}
              onPress={saveAllMaps}
            />
          )}
          <Button variant="outlined" label={t('common.close')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.surfaceHigh },
  progress: { height: spacing.sm, backgroundColor: colors.primary },
});
