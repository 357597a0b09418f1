import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUserStore } from '@/hooks/useStores';

export function ReminderSwitch(): ReactElement {
  const { t } = useTranslation();
  const { status, setRemindersEnabled } = useUserStore('reminders', (state) => state);
  const changeAction = useAsyncAction(setRemindersEnabled);
  return (
    <>
      <Card>
        <SwitchRow
          icon="bell-outline"
          title={t('surveys.notifications.reminders')}
          subtitle={t('surveys.notifications.remindersDetail')}
          value={status === 'granted'}
          onChange={changeAction.run}
        />
      </Card>
      {changeAction.status === 'failed' && (
        <FieldError message={t('surveys.notifications.changeFailed')} />
      )}
    </>
  );
}

/** Offers reminders beside a survey until the user has answered the system's prompt. */
export function ReminderOffer(): ReactNode {
  const isRequestable = useUserStore('reminders', (state) => state.status === 'requestable');
  return isRequestable && <ReminderSwitch />;
}
