import type { Area, LocationQuery } from '@saltchuck/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPreview } from '@/components/map/MapPreview';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useClosures } from '@/hooks/useClosures';
import { useMapFocus } from '@/hooks/useMapFocus';
import { formatLocationNumber } from '@/locales/formatNames';

import { openMap } from './areaNavigation';

const HERO_HEIGHT = 240;
const FOCUSED_MAP_WIDTH = 660;
const FADE_COLORS = [
  colors.scrim,
  colors.backgroundTransparent,
  colors.backgroundTransparent,
  colors.background,
] as const;

export function AreaHero({ area, query }: { area: Area; query: LocationQuery }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const height = HERO_HEIGHT + useSafeAreaInsets().top;
  const focus = useMapFocus(area, query.subareaId);
  const { current: closures } = useClosures({ areaId: area.id, date: query.date });

  return (
    <Touchable
      aria-label={t('map.label', { area: formatLocationNumber({ areaId: area.id }) })}
      onPress={() => openMap(query)}
      style={styles.hero}
    >
      <MapPreview
        area={area}
        subareaId={query.subareaId}
        closures={closures}
        focus={focus}
        size={{ width, height }}
        mapWidth={focus ? FOCUSED_MAP_WIDTH : width}
      />
      <LinearGradient
        colors={FADE_COLORS}
        locations={[0, 0.25, 0.62, 0.95]}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends to the screen's edges, and under the title that follows.
  hero: { marginHorizontal: -spacing.lg, marginBottom: -(spacing.xxl + spacing.md) },
});
