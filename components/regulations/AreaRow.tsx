import type { AreaSearchResult } from '@saltchuck/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AreaThumbnail } from '@/components/content/AreaThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useClosures } from '@/hooks/useClosures';
import { formatLocationNumber } from '@/locales/formatNames';

import { openArea } from './areaNavigation';
import { ClosureCounts } from './ClosureCounts';
import { NewClosurePill } from './NewClosurePill';

const THUMBNAIL_SIZE = 60;
const ROW_PADDING = 10;
export const AREA_ROW_TEXT_INSET = ROW_PADDING + THUMBNAIL_SIZE + spacing.md;

export const AreaRow = memo(function AreaRow({
  area,
  subareaId,
  alias,
}: AreaSearchResult): ReactElement {
  const { t } = useTranslation();
  const location = { areaId: area.id, subareaId };
  const { current, upcoming } = useClosures({ ...location, date: useToday() });
  return (
    <Touchable onPress={() => openArea(location)} style={styles.row}>
      <AreaThumbnail areaId={area.id} size={THUMBNAIL_SIZE} />
      <Column fill gap="xxs">
        <Row>
          <Column fill>
            <Row wrap>
              <Text variant="headline">{formatLocationNumber(location)}</Text>
              <NewClosurePill closures={[...current, ...upcoming]} />
            </Row>
            <Text variant="footnote" color="textPrimary">
              {alias ? t('regulations.search.aliasMatch', { name: area.name, alias }) : area.name}
            </Text>
          </Column>
          <Icon name="chevron-right" size="md" />
        </Row>
        <View style={styles.counts}>
          <ClosureCounts closures={current} />
        </View>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: ROW_PADDING },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
