import { detectArea, findClosuresAtPosition, type IsoDate, type Position } from '@saltchuck/domain';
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
  const closures = query ? findClosuresAtPosition(content, query, position) : [];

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
      {closures.map((closure) => (
        <ClosureRow key={closure.id} closure={closure} date={date} />
      ))}
      {query && (
        <ListRow
          title={t('regulations.closures.seeLimits', { location: formatLocationNumber(query) })}
          titleColor="primary"
          subtitle={closures.length === 0 && t('map.noClosures')}
          onPress={() => openArea(query)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.row },
});
