import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideLogScreen } from '@/components/guide/GuideLogScreen';
import { RequireGuide } from '@/components/guide/RequireGuide';
import { StackHeader } from '@/components/ui/Header';

export default function GuideLogRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireGuide header={<StackHeader title={t('guide.title')} />}>
      <GuideLogScreen />
    </RequireGuide>
  );
}
