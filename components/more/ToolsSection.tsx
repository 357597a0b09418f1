import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideLogMenuRow } from '@/components/guide/GuideLogMenuRow';
import { SurveysMenuRow } from '@/components/surveys/SurveysMenuRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

export function ToolsSection({ isGuide }: { isGuide?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('more.tools')}>
      <RowGroup>
        <ListRow icon="fish" title={t('more.identify')} onPress={() => router.push('/species')} />
        <ListRow
          icon="chart-bar"
          title={t('report.title')}
          onPress={() => router.push('/report')}
        />
        {isGuide && <GuideLogMenuRow />}
        <SurveysMenuRow />
      </RowGroup>
    </Section>
  );
}
