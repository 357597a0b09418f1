import { findArea, type FishingLocation } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useClosures } from '@/hooks/useClosures';
import { useContent } from '@/hooks/useContent';
import { useIsNarrowWindow } from '@/hooks/useHasMinWidth';
import { formatAreaName } from '@/locales/formatNames';
import { preventHyphenBreaks } from '@/locales/formatRules';

import { openArea } from './areaNavigation';
import { ClosureCounts } from './ClosureCounts';
import { PositionThumbnail } from './PositionThumbnail';

const THUMBNAIL_SIZE = 88;
const NARROW_THUMBNAIL_SIZE = 48;

export function DetectedLocationCard({ location }: { location: FishingLocation }): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const thumbnailSize = useIsNarrowWindow() ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const { areaId, subareaId } = location;
  const area = findArea(content, areaId);
  const { current: closures } = useClosures({ ...location, date: useToday() });
  const label = subareaId
    ? t('regulations.nearMe.titleWithSubarea', { subareaId })
    : t('regulations.nearMe.title');

  return (
    <Card hero="teal">
      <Touchable onPress={() => openArea(location)} style={styles.row}>
        {area && <PositionThumbnail area={area} size={thumbnailSize} />}
        <Column fill gap="xxs" style={styles.texts}>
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
  texts: { marginLeft: spacing.row },
});
