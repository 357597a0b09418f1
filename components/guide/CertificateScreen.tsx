import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUserStore } from '@/hooks/useStores';

import { CertificateForm } from './CertificateForm';

function CertificateCard({ number }: { number: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card hero="teal" isPadded>
      <Column gap="lg">
        <Row justify="space-between">
          <IconTile icon="certificate-outline" tone="primary" />
          <Pill tone="primary" icon="check-decagram" label={t('guide.certificate.verified')} />
        </Row>
        <Column gap="xs">
          <Text variant="label" color="textSecondary">
            {t('guide.certificate.credential')}
          </Text>
          <Text variant="title">{number}</Text>
          <Text color="textSecondary">{t('guide.certificate.verifiedText')}</Text>
        </Column>
      </Column>
    </Card>
  );
}

export function CertificateScreen(): ReactElement {
  const { t } = useTranslation();
  const number = useUserStore('account', (state) => state.user.guideCertNumber);
  const [isReplacing, setIsReplacing] = useState(false);
  if (!number || isReplacing) return <CertificateForm onVerified={() => setIsReplacing(false)} />;

  return (
    <Screen
      header={<StackHeader title={t('guide.certificate.header')} />}
      footer={<Button label={t('guide.openLog')} onPress={() => router.dismissTo('/guide-log')} />}
    >
      <CertificateCard number={number} />
      <Card>
        <ListRow
          icon="swap-horizontal"
          title={t('guide.certificate.replace')}
          onPress={() => setIsReplacing(true)}
        />
      </Card>
    </Screen>
  );
}
