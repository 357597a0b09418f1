import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlateViewer } from '@/components/species/PlateViewer';
import { RequireSpecies } from '@/components/species/RequireSpecies';

export default function SpeciesPlateRoute(): ReactElement {
  const { speciesId, markIndex } = useLocalSearchParams<{
    speciesId: string;
    markIndex?: string;
  }>();
  const initialMarkIndex = markIndex ? Number(markIndex) : undefined;
  return (
    <RequireSpecies speciesId={speciesId}>
      {(species) => <PlateViewer species={species} initialMarkIndex={initialMarkIndex} />}
    </RequireSpecies>
  );
}
