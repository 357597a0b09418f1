import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireContent } from '@/components/content/RequireContent';
import { RegulationsScreen } from '@/components/regulations/RegulationsScreen';
import { TabHeader } from '@/components/ui/Header';

export default function RegulationsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireContent header={<TabHeader title={t('regulations.title')} />}>
      <RegulationsScreen />
    </RequireContent>
  );
}
