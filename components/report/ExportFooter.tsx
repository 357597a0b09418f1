import type { CatchReport } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useReportExport } from '@/hooks/useReportExport';

export function ExportFooter({ report }: { report: CatchReport }): ReactElement {
  const { t } = useTranslation();
  const { run: exportReport, status } = useReportExport(report);
  return (
    <>
      {status === 'failed' && (
        <Notice
          tone="danger"
          title={t('report.exportFailed.title')}
          text={t('report.exportFailed.text')}
        />
      )}
      <Button
        icon="tray-arrow-up"
        label={t('report.export')}
        isLoading={status === 'pending'}
        onPress={exportReport}
      />
    </>
  );
}
