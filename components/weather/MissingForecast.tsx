import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useMissingForecastReason } from '@/hooks/useForecast';
import { useDeviceStore, useServices } from '@/hooks/useStores';

const SKELETON_HEIGHTS = [160, 60, 260, 100];

export function MissingForecast(): ReactElement {
  const { t } = useTranslation();
  const reason = useMissingForecastReason();
  const { openSettings } = useServices();
  const refresh = useDeviceStore('forecast', (state) => state.refresh);
  const requestPosition = useDeviceStore('location', (state) => state.requestPosition);

  if (reason === 'loading') return <Skeleton heights={SKELETON_HEIGHTS} />;
  if (reason === 'failed') {
    return (
      <EmptyState
        picture="cloud-off-outline"
        tone="warning"
        title={t('weather.noCache.title')}
        text={t('weather.noCache.text')}
        action={{ icon: 'refresh', label: t('common.tryAgain'), onPress: refresh }}
      />
    );
  }

  const action: ButtonProps =
    reason === 'denied' || reason === 'disabled'
      ? { icon: 'cog-outline', label: t('common.openSettings'), onPress: openSettings }
      : {
          icon: 'crosshairs-gps',
          label: t('weather.places.useLocation'),
          onPress: requestPosition,
        };
  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          picture="weather-windy"
          tone="info"
          title={t(`weather.noPosition.${reason}.title`)}
          text={t(`weather.noPosition.${reason}.text`)}
          action={action}
        />
      </View>
      <Button
        variant="plain"
        label={t('weather.places.title')}
        onPress={() => router.push('/weather-place')}
        style={styles.secondaryAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  secondaryAction: { alignSelf: 'center', marginTop: -spacing.lg },
});
