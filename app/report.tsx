import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireAccount } from '@/components/account/RequireAccount';
import { ReportScreen } from '@/components/report/ReportScreen';
import { StackHeader } from '@/components/ui/Header';

export default function ReportRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <StackHeader title={t('report.title')} />;
  return (
    <RequireAccount
      header={header}
      picture="chart-bar"
      title={t('report.signedOut.title')}
      text={t('report.signedOut.text')}
    >
      <ReportScreen header={header} />
    </RequireAccount>
  );
}
