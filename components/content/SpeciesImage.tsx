import { findSpecies } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { useOptionalContent } from '@/hooks/useContent';

import { ContentImage } from './ContentImage';

export const SPECIES_IMAGE_ASPECT_RATIO = 2;

export function SpeciesImage({
  speciesId,
  width,
}: {
  speciesId: string;
  width: DimensionValue;
}): ReactElement {
  const content = useOptionalContent();
  const imageUrl = content && findSpecies(content, speciesId)?.photoUrl;
  return (
    <ContentImage
      imageUrl={imageUrl}
      placeholderIcon="fish"
      style={{ width, aspectRatio: SPECIES_IMAGE_ASPECT_RATIO }}
    />
  );
}
