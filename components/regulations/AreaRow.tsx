import type { AreaSearchResult, Closure } from '@saltchuck/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AreaThumbnail } from '@/components/content/AreaThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useClosures } from '@/hooks/useClosures';
import { formatLocationNumber } from '@/locales/formatNames';

import { openArea } from './areaNavigation';
import { NewClosurePill } from './NewClosurePill';
import { CLOSURE_STYLES } from './statusStyles';

const THUMBNAIL_SIZE = 52;
const ROW_PADDING = 10;
export const AREA_ROW_TEXT_INSET = ROW_PADDING + THUMBNAIL_SIZE + spacing.md;

/** Counts contamination areas too. The icon is red when any of `closures` prohibits fishing. */
function ClosureTotal({ closures }: { closures: Closure[] }): ReactElement {
  const { t } = useTranslation();
  const hasFishingClosure = closures.some(({ type }) => type === 'closure');
  const { icon, tone } = CLOSURE_STYLES[hasFishingClosure ? 'closure' : 'contamination'];
  const label = t('regulations.closures.counts.closure', { count: closures.length });
  return <IconLabel icon={icon} iconColor={tone} label={label} />;
}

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
      <Row fill wrap gap="xs" style={styles.body}>
        <Column gap="xxs" style={styles.names}>
          <Text variant="headline">{formatLocationNumber(location)}</Text>
          <Text variant="footnote">{area.name}</Text>
          {alias !== undefined && (
            <Text variant="footnote" color="textPrimary">
              {t('regulations.search.aliasMatch', { alias })}
            </Text>
          )}
        </Column>
        <Column align="flex-end" gap="xs">
          <NewClosurePill closures={[...current, ...upcoming]} />
          {current.length > 0 && <ClosureTotal closures={current} />}
        </Column>
      </Row>
      <Icon name="chevron-right" size="md" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: ROW_PADDING },
  body: { marginLeft: spacing.sm },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
