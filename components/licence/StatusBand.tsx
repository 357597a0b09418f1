import { getLicenceStatus, type Licence, type LicenceStatus } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, sizes, spacing, type ColorName } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';

const BAND_APPEARANCES: Record<
  LicenceStatus,
  { icon: IconName; fill: ColorName; color: ColorName }
> = {
  valid: { icon: 'check-decagram', fill: 'validFill', color: 'white' },
  expired: { icon: 'close-octagon', fill: 'expiredFill', color: 'white' },
  notYetValid: { icon: 'calendar-clock', fill: 'warning', color: 'background' },
};

export function StatusBand({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const status = getLicenceStatus(licence, useToday());
  const { icon, fill, color } = BAND_APPEARANCES[status];
  return (
    <Row
      wrap
      gap="xs"
      justify="space-between"
      style={[styles.band, { backgroundColor: colors[fill] }]}
    >
      <Row style={styles.status}>
        <Icon name={icon} color={color} />
        <Text variant="heading" color={color} style={styles.statusText}>
          {t(`licence.card.status.${status}`)}
        </Text>
      </Row>
      <Column>
        <Text variant="footnote" weight="semibold" color={color}>
          {t('licence.card.waters')}
        </Text>
        <Text variant="footnote" color={color}>
          {t('licence.card.fishery')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  status: { flexShrink: 1 },
  statusText: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
