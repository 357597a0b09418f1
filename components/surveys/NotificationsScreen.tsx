import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useServices, useUserStore } from '@/hooks/useStores';

import { ReminderSwitch } from './ReminderSwitch';
import { SURVEY_STATE_STYLES } from './SurveyStatePill';

const DESCRIBED_STATES = ['upcoming', 'reportingActive', 'open', 'completed'] as const;

function PermissionRefusal(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  return (
    <>
      <Notice
        tone="warning"
        icon="bell-off"
        title={t('surveys.notifications.refused.title')}
        text={t('surveys.notifications.refused.text')}
      />
      <Button
        isCompact
        variant="outlined"
        label={t('common.openSettings')}
        onPress={openSettings}
      />
    </>
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useUserStore('reminders', (state) => state.status);
  const isOn = status === 'granted';
  return (
    <Screen header={<StackHeader title={t('surveys.notifications.title')} />}>
      <ReminderSwitch />
      {status === 'refused' ? (
        <PermissionRefusal />
      ) : (
        <Text variant="footnote">
          {isOn ? t('surveys.notifications.onHint') : t('surveys.notifications.offHint')}
        </Text>
      )}
      <Section title={t('surveys.notifications.schedule.title')}>
        <RowGroup>
          {DESCRIBED_STATES.map((state) => (
            <ListRow
              key={state}
              icon={SURVEY_STATE_STYLES[state].icon}
              iconColor={isOn ? 'info' : 'textMuted'}
              title={t(`surveys.notifications.schedule.${state}.title`)}
              subtitle={t(`surveys.notifications.schedule.${state}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
