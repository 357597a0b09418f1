import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, tones } from '@/constants/theme';
import type { SpeciesEntry } from '@/hooks/useSpeciesSummaries';
import { formatStatus } from '@/locales/formatRules';

import { STATUS_STYLES } from './statusStyles';

const IMAGE_WIDTH = 72;

function SpeciesTile({
  species,
  summary,
  onPress,
}: SpeciesEntry & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_STYLES[summary.type];
  return (
    <Card>
      <Touchable onPress={onPress} style={styles.tile}>
        <Row>
          <SpeciesImage speciesId={species.id} width={IMAGE_WIDTH} />
          <View>
            <Text variant="strong">{species.shortName}</Text>
            <IconLabel
              icon={icon}
              color={tones[tone].color}
              weight="semibold"
              label={t(`rules.statuses.${summary.type}`)}
            />
          </View>
        </Row>
        <Text variant="footnote" color="textPrimary">
          {summary.type === 'open' || summary.type === 'closedInParts'
            ? formatStatus(summary.status)
            : t(`regulations.limits.explanations.${summary.type}`)}
        </Text>
      </Touchable>
    </Card>
  );
}

interface LimitsOverviewProps {
  entries: SpeciesEntry[];
  onSelectSpecies: (speciesId: string) => void;
  onShowAll: () => void;
}

/** Omits bivalves, whose status must not show without `ShellfishCheck`. */
export function LimitsOverview({
  entries,
  onSelectSpecies,
  onShowAll,
}: LimitsOverviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Row wrap justify="space-between" style={styles.header}>
        <Text role="heading" variant="label" style={styles.title}>
          {t('regulations.limits.overview')}
        </Text>
        <Button
          isCompact
          variant="plain"
          icon="arrow-down"
          label={t('regulations.limits.jump')}
          onPress={onShowAll}
          style={styles.jumpButton}
        />
      </Row>
      <FlatList
        horizontal
        data={entries.filter(({ species }) => !species.isBivalve)}
        keyExtractor={({ species }) => species.id}
        renderItem={({ item }) => (
          <SpeciesTile {...item} onPress={() => onSelectSpecies(item.species.id)} />
        )}
        initialNumToRender={3}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm, rowGap: 0 },
  title: { marginVertical: spacing.sm },
  jumpButton: { paddingHorizontal: 0, gap: spacing.xs },
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
