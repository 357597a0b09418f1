import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogbookScreen } from '@/components/logbook/LogbookScreen';
import { RequireLogbook } from '@/components/logbook/RequireLogbook';
import { TabHeader } from '@/components/ui/Header';

export default function CatchLogRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireLogbook header={<TabHeader title={t('logbook.title')} />}>
      <LogbookScreen />
    </RequireLogbook>
  );
}
