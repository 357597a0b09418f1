import { findArea, type FishingLocation, type Position } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapPreview } from '@/components/map/MapPreview';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useClosures } from '@/hooks/useClosures';
import { useContent } from '@/hooks/useContent';
import { useHasMinWidth } from '@/hooks/useHasMinWidth';
import { formatAreaName } from '@/locales/formatNames';
import { preventHyphenBreaks } from '@/locales/formatRules';

import { openArea } from './areaNavigation';
import { ClosureCounts } from './ClosureCounts';

const PREVIEW_SIZE = { width: 88, height: 88 };
const COMPACT_PREVIEW_SIZE = { width: 48, height: 72 };
/** The narrowest window in which the texts fit beside `PREVIEW_SIZE`. */
const MIN_WIDE_WINDOW_WIDTH = 360;
const PREVIEW_MAP_WIDTH = 420;

export function DetectedLocationCard({
  location,
  position,
}: {
  location: FishingLocation;
  position: Position;
}): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const isWide = useHasMinWidth(MIN_WIDE_WINDOW_WIDTH);
  const { areaId, subareaId } = location;
  const area = findArea(content, areaId);
  const { current: closures } = useClosures({ ...location, date: useToday() });
  const label = subareaId
    ? t('regulations.nearMe.titleWithSubarea', { subareaId })
    : t('regulations.nearMe.title');

  return (
    <Card hero="teal">
      <Touchable onPress={() => openArea(location)} style={styles.row}>
        {area && (
          <View style={styles.preview}>
            <MapPreview
              area={area}
              subareaId={subareaId}
              closures={closures}
              focus={position}
              size={isWide ? PREVIEW_SIZE : COMPACT_PREVIEW_SIZE}
              mapWidth={PREVIEW_MAP_WIDTH}
            />
          </View>
        )}
        <Column fill gap="xxs">
          <IconLabel
            icon="crosshairs-gps"
            variant="label"
            color="primary"
            label={preventHyphenBreaks(label)}
          />
          <Text variant="heading">{formatAreaName(content, areaId)}</Text>
          <ClosureCounts closures={closures} />
        </Column>
        <Icon name="chevron-right" size="md" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.row, paddingRight: 10 },
  preview: {
    marginRight: spacing.row,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
