import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireSpecies } from '@/components/species/RequireSpecies';
import { SpeciesDetail } from '@/components/species/SpeciesDetail';

export default function SpeciesRoute(): ReactElement {
  const { speciesId } = useLocalSearchParams<{ speciesId: string }>();
  return (
    <RequireSpecies speciesId={speciesId}>
      {(species) => <SpeciesDetail species={species} />}
    </RequireSpecies>
  );
}
