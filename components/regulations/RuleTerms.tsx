import type { RegulationTerms } from '@saltchuck/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { StatStrip, type Stat } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

function getSizeStat(
  { minSizeCm, maxSizeCm }: RegulationTerms,
  t: TFunction,
): Stat & { label: string } {
  const unit = t('regulations.limits.units.cm');
  if (minSizeCm && maxSizeCm) {
    return { label: t('regulations.limits.size'), value: `${minSizeCm}–${maxSizeCm}`, unit };
  }
  if (minSizeCm) return { label: t('regulations.limits.minSize'), value: String(minSizeCm), unit };
  if (maxSizeCm) return { label: t('regulations.limits.maxSize'), value: String(maxSizeCm), unit };
  return { label: t('regulations.limits.size'), value: t('regulations.limits.anySize') };
}

/** The daily, possession, size and wild limits of an open species. */
export function RuleTerms({
  terms,
  isProminent,
}: {
  terms: RegulationTerms;
  isProminent?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { dailyLimit, possessionLimit, wildDailyLimit, limitUnit } = terms;
  const unit = limitUnit === 'kg' ? t('regulations.limits.units.kg') : undefined;
  const stats = [
    { label: t('regulations.limits.daily'), value: String(dailyLimit), unit },
    { label: t('regulations.limits.possession'), value: String(possessionLimit), unit },
    getSizeStat(terms, t),
  ];

  return (
    <Column gap="xs">
      {isProminent ? (
        <StatStrip stats={stats} />
      ) : (
        <View style={styles.stats}>
          {stats.map((stat) => (
            <View key={stat.label}>
              <Text variant="strong">{stat.unit ? `${stat.value} ${stat.unit}` : stat.value}</Text>
              <Text variant="caption">{stat.label}</Text>
            </View>
          ))}
        </View>
      )}
      {wildDailyLimit !== undefined && (
        <IconLabel
          icon="alert-circle"
          color="warning"
          weight="medium"
          label={
            wildDailyLimit === 0
              ? t('regulations.limits.hatcheryOnly')
              : t('regulations.limits.wildLimit', { limit: wildDailyLimit })
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.row, rowGap: spacing.xs },
});
