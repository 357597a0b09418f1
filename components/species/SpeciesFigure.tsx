import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useHasMinWidth } from '@/hooks/useHasMinWidth';

/** At font scale 1, the narrowest window in which two columns each fit the longest word. */
const MIN_TWO_COLUMN_WIDTH = 250;

export function useFigureColumnCount(): number {
  return useHasMinWidth(MIN_TWO_COLUMN_WIDTH) ? 2 : 1;
}

interface SpeciesFigureProps {
  speciesId: string;
  name: string;
  text: string | undefined;
}

export function SpeciesFigure({ speciesId, name, text }: SpeciesFigureProps): ReactElement {
  return (
    <>
      <LinearGradient colors={[colors.surfaceHigh, colors.surface]} style={styles.picture}>
        <SpeciesImage speciesId={speciesId} width="100%" />
      </LinearGradient>
      <Column gap="xxs" style={styles.caption}>
        <Text variant="strong">{name}</Text>
        <Text variant="footnote">{text}</Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.md },
  caption: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: spacing.md },
});
