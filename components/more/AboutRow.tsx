import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function AboutRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="information-outline"
      title={t('more.about.title')}
      onPress={() => router.push('/settings/about')}
    />
  );
}
