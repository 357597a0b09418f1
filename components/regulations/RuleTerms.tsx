import type { RegulationTerms } from '@saltchuck/domain';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatLimit, formatSizeLimit } from '@/locales/formatRules';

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
  const stats = [
    { label: t('regulations.limits.daily'), value: formatLimit(dailyLimit, limitUnit) },
    { label: t('regulations.limits.possession'), value: formatLimit(possessionLimit, limitUnit) },
    {
      label: t('regulations.limits.size'),
      value: upperFirst(formatSizeLimit(terms) ?? t('regulations.limits.anySize')),
    },
  ];

  return (
    <Column gap="xs">
      {isProminent ? (
        <StatStrip stats={stats} />
      ) : (
        <View style={styles.stats}>
          {stats.map(({ label, value }) => (
            <View key={label}>
              <Text variant="strong">{value}</Text>
              <Text variant="caption">{label}</Text>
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
