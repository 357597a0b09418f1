import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationsMenuRow } from '@/components/surveys/NotificationsMenuRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useEnhancedOptIn } from '@/hooks/useEnhancedOptIn';
import { useUserStore } from '@/hooks/useStores';

import { AboutRow } from './AboutRow';

/** Opting in needs consent, which its own screen asks for. Withdrawal is immediate. */
function EnhancedLogRow(): ReactElement {
  const { t } = useTranslation();
  const { isOptedIn, saveOptIn } = useEnhancedOptIn();
  return (
    <SwitchRow
      icon="flask-outline"
      title={t('more.enhancedLog.title')}
      subtitle={t('more.enhancedLog.subtitle')}
      value={isOptedIn}
      onChange={(isEnabled) =>
        isEnabled ? router.push('/settings/enhanced-log') : saveOptIn(false)
      }
    />
  );
}

export function SettingsSection(): ReactElement {
  const { t } = useTranslation();
  const guideCertNumber = useUserStore('account', (state) => state.user.guideCertNumber);
  return (
    <Section title={t('more.settings')}>
      <RowGroup>
        <EnhancedLogRow />
        <ListRow
          icon="certificate-outline"
          title={t('more.guideCertificate')}
          trailing={guideCertNumber ?? t('more.addCertificate')}
          onPress={() => router.push('/settings/guide-certificate')}
        />
        <NotificationsMenuRow />
        <AboutRow />
      </RowGroup>
    </Section>
  );
}
