import type { Species } from '@saltchuck/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StackHeader } from '@/components/ui/Header';
import { colors } from '@/constants/theme';

interface SpeciesHeaderProps {
  species: Species;
  hasCloseButton?: boolean;
  trailing?: ReactNode;
}

/** Its gradient extends below the header, behind the plate. */
export function SpeciesHeader({ species, ...headerProps }: SpeciesHeaderProps): ReactElement {
  return (
    <>
      <LinearGradient colors={[colors.heroBlue, colors.background]} style={styles.gradient} />
      <StackHeader title={species.shortName} subtitle={species.scientificName} {...headerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
});
