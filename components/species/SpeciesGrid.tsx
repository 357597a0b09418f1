import type { SpeciesSearchResult } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';

import { SpeciesFigure, useFigureColumnCount } from './SpeciesFigure';

const CELL_PADDING = 5;

function SpeciesCard({ species, alias }: SpeciesSearchResult): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/species/${species.id}`)} style={styles.card}>
      <Card style={styles.card}>
        <SpeciesFigure
          speciesId={species.id}
          name={species.commonName}
          text={alias ? t('species.alsoCalled', { names: alias }) : species.keyMarks[0]?.title}
        />
      </Card>
    </Touchable>
  );
}

export function SpeciesGrid({
  title,
  results,
}: {
  title: string;
  results: SpeciesSearchResult[];
}): ReactNode {
  const columnCount = useFigureColumnCount();
  if (results.length === 0) return null;
  return (
    <Section title={title}>
      <View style={styles.grid}>
        {results.map((result) => (
          <View key={result.species.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <SpeciesCard {...result} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  card: { flexGrow: 1 },
});
