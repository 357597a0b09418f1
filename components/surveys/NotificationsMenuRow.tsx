import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useUserStore } from '@/hooks/useStores';

/** Only while signed in. */
export function NotificationsMenuRow(): ReactElement {
  const { t } = useTranslation();
  const isOn = useUserStore('reminders', (state) => state.status === 'granted');
  return (
    <ListRow
      icon="bell-outline"
      title={t('surveys.notifications.title')}
      trailing={isOn ? t('surveys.notifications.on') : t('surveys.notifications.off')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
