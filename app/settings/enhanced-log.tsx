import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';
import { IntroCard } from '@/components/more/IntroCard';
import { OptInButton } from '@/components/more/OptInButton';
import { ResearchDisclosure } from '@/components/more/ResearchDisclosure';
import { StackHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function EnhancedLogRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <StackHeader title={t('more.enhancedLog.title')} />;
  const intro = { title: t('more.enhancedLog.headline'), text: t('more.enhancedLog.intro') };
  return (
    <RequireAccount header={header} picture="flask-outline" {...intro}>
      <Screen header={header} footer={<OptInButton />}>
        <IntroCard picture={<IconTile icon="flask-outline" tone="primary" />} {...intro} />
        <ResearchDisclosure />
        <Text variant="footnote">{t('more.enhancedLog.withdrawal')}</Text>
      </Screen>
    </RequireAccount>
  );
}
