import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useGuideLog } from '@/hooks/useGuideLog';

import { GUIDE_STATUS_STYLES } from './GuideStatusPill';

const PENDING_STATUSES = ['failed', 'due'] as const;

/** Only for a signed-in guide. */
export function GuideLogMenuRow(): ReactElement {
  const { t } = useTranslation();
  const { countByStatus } = useGuideLog();
  return (
    <ListRow
      icon="ship-wheel"
      title={t('guide.title')}
      onPress={() => router.push('/guide-log')}
      trailing={
        <Row wrap gap="xs" style={styles.pills}>
          {PENDING_STATUSES.filter((status) => countByStatus[status] > 0).map((status) => (
            <Pill
              key={status}
              {...GUIDE_STATUS_STYLES[status]}
              label={t(`guide.counts.${status}`, { count: countByStatus[status] })}
            />
          ))}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  pills: { maxWidth: '100%' },
});
