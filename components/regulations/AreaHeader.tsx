import type { LocationQuery } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { colors, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/hooks/useContent';
import { formatAreaName, formatLocationNumber } from '@/locales/formatNames';
import { formatRuleDate } from '@/locales/formatRules';
import { navigateBack } from '@/services/device/navigation';

import { openMap } from './areaNavigation';

/** Two buttons that float over the map, and a title bar once the map has scrolled away. */
export function AreaHeader({
  query,
  isFloating,
}: {
  query: LocationQuery;
  isFloating: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const date = formatRuleDate(query.date, useToday());
  const top = Math.max(useSafeAreaInsets().top, spacing.md);
  const mapButtonProps = { label: t('map.open'), onPress: () => openMap(query) };

  if (isFloating) {
    return (
      <>
        <IconButton
          variant="floating"
          icon="chevron-left"
          label={t('common.back')}
          onPress={navigateBack}
          style={[styles.backButton, { top }]}
        />
        <IconButton
          variant="floating"
          icon="arrow-expand"
          {...mapButtonProps}
          style={[styles.mapButton, { top }]}
        />
      </>
    );
  }
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <StackHeader
        title={formatAreaName(content, query.areaId)}
        subtitle={
          query.subareaId
            ? t('regulations.area.summary', { location: formatLocationNumber(query), date })
            : date
        }
        trailing={<IconButton icon="map-outline" {...mapButtonProps} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', zIndex: 1, left: spacing.lg },
  mapButton: { position: 'absolute', zIndex: 1, right: spacing.lg },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
});
