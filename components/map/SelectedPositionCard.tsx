import { detectArea, findNearbyClosures, type IsoDate, type Position } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openArea } from '@/components/regulations/areaNavigation';
import { ClosureRow } from '@/components/regulations/ClosureRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { formatLocationNumber } from '@/locales/formatNames';
import { formatDistance } from '@/locales/formatRules';

/** A polygon closure can be smaller on screen than a fingertip. */
const TAP_RADIUS_KM = 2;

interface SelectedPositionCardProps {
  position: Position;
  date: IsoDate;
  onClose: () => void;
}

/** Names the subarea and the closures at a tapped position. */
export function SelectedPositionCard({
  position,
  date,
  onClose,
}: SelectedPositionCardProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const location = detectArea(content, position);
  const query = location && { ...location, date };
  const nearbyClosures = findNearbyClosures(content, position, date).filter(
    ({ closure, isInside, distanceKm }) =>
      isInside || (closure.polygon && distanceKm <= TAP_RADIUS_KM),
  );

  return (
    <RowGroup inset={spacing.row}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="headline">
          {location ? formatLocationNumber(location) : t('map.outside')}
        </Text>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('map.showLegend')}
          onPress={onClose}
        />
      </Row>
      {query &&
        nearbyClosures.map(({ closure, isInside, distanceKm }) => (
          <ClosureRow
            key={closure.id}
            closure={closure}
            query={query}
            distanceText={
              isInside ? t('map.atPin') : t('map.fromPin', { distance: formatDistance(distanceKm) })
            }
          />
        ))}
      {query && (
        <ListRow
          title={t('regulations.closures.seeLimits', { location: formatLocationNumber(query) })}
          titleColor="primary"
          subtitle={nearbyClosures.length === 0 && t('map.noClosures')}
          onPress={() => openArea(query)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.row },
});
