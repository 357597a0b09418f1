import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireContent } from '@/components/content/RequireContent';
import { SpeciesBrowser } from '@/components/species/SpeciesBrowser';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function SpeciesListRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <StackHeader title={t('species.title')} />;
  return (
    <RequireContent header={header}>
      <Screen header={header}>
        <SpeciesBrowser />
      </Screen>
    </RequireContent>
  );
}
