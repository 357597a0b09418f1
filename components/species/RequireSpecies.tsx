import { findSpecies, type Species } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireContent } from '@/components/content/RequireContent';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackHeader } from '@/components/ui/Header';
import { useOptionalContent } from '@/hooks/useContent';

interface RequireSpeciesProps {
  speciesId: string;
  children: (species: Species) => ReactElement;
}

export function RequireSpecies({ speciesId, children }: RequireSpeciesProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const species = content && findSpecies(content, speciesId);
  return (
    <RequireContent header={<StackHeader title={t('species.title')} />}>
      {species ? children(species) : <NotFoundScreen />}
    </RequireContent>
  );
}
