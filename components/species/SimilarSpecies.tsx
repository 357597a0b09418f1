import { findSpecies, type Species } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useContent } from '@/hooks/useContent';
import { formatMidSentence } from '@/locales/formatNames';

import { SpeciesFigure, useFigureColumnCount } from './SpeciesFigure';

function ComparisonCard({ species, other }: { species: Species; other: Species }): ReactElement {
  const { t } = useTranslation();
  const isSideBySide = useFigureColumnCount() > 1;
  const comparison = species.comparisons[other.id];
  return (
    <Card>
      <View style={isSideBySide && styles.row}>
        <View style={isSideBySide && styles.column}>
          <SpeciesFigure
            speciesId={species.id}
            name={species.shortName}
            text={comparison?.thisMarks}
          />
        </View>
        <Divider isVertical={isSideBySide} />
        <View style={isSideBySide && styles.column}>
          <SpeciesFigure
            speciesId={other.id}
            name={other.shortName}
            text={comparison?.otherMarks}
          />
        </View>
      </View>
      <Divider />
      <ListRow
        title={t('species.similar.open', { name: formatMidSentence(other.commonName) })}
        titleColor="primary"
        onPress={() => router.push(`/species/${other.id}`)}
      />
    </Card>
  );
}

export function SimilarSpecies({ species }: { species: Species }): ReactNode {
  const { t } = useTranslation();
  const content = useContent();
  const others = species.similarSpeciesIds.flatMap((id) => findSpecies(content, id) ?? []);
  if (others.length === 0) return null;
  return (
    <Section title={t('species.similar.title')}>
      {others.map((other) => (
        <ComparisonCard key={other.id} species={species} other={other} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
