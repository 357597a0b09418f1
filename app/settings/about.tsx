import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppCard } from '@/components/more/AppCard';
import { ContentSourceSection } from '@/components/more/ContentSourceSection';
import { Credits } from '@/components/more/Credits';
import { UnreadableValuesNotice } from '@/components/more/UnreadableValuesNotice';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function AboutRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('more.about.title')} />}>
      <AppCard />
      <UnreadableValuesNotice />
      <ContentSourceSection />
      <Credits />
    </Screen>
  );
}
