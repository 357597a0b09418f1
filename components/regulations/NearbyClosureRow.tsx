import type { NearbyClosure } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { formatDistanceParts, formatSpeciesList } from '@/locales/formatRules';

import { openClosure } from './areaNavigation';
import { NewClosurePill } from './NewClosurePill';
import { CLOSURE_STYLES } from './statusStyles';

export function NearbyClosureRow({
  closure,
  isInside,
  distanceKm,
  direction,
}: NearbyClosure): ReactElement {
  const { t } = useTranslation();
  const species = formatSpeciesList(useContent(), closure.speciesIds);
  const { icon, tone } = CLOSURE_STYLES[closure.type];
  const { value, unit } = formatDistanceParts(distanceKm);
  const status = t(
    isInside ? 'regulations.closures.insideClosure' : `regulations.closures.types.${closure.type}`,
  );

  return (
    <Touchable onPress={() => openClosure(closure)} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Row fill wrap gap="xs" style={styles.body}>
        <Column align="flex-start" style={styles.texts}>
          <Text variant="strong">{closure.name}</Text>
          <Text variant="footnote">
            <Text variant="footnote" weight="semibold" color={tone}>
              {status}
            </Text>
            {!isInside && t('regulations.nearby.speciesSuffix', { species })}
          </Text>
          {isInside && (
            <Text variant="footnote">{t('regulations.closures.appliesTo', { species })}</Text>
          )}
          <NewClosurePill closures={[closure]} />
        </Column>
        {direction && (
          <Column align="flex-end">
            <Text variant="headline" weight="bold">
              {value} <Text variant="footnote">{unit}</Text>
            </Text>
            <Text variant="caption">{t(`names.directions.${direction}`)}</Text>
          </Column>
        )}
      </Row>
      <Icon name="chevron-right" size="md" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.row,
    paddingRight: 10,
    paddingVertical: spacing.md,
  },
  body: { marginLeft: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '62%' },
});
