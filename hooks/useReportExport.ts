import type { CatchReport } from '@saltchuck/domain';
import { useTranslation } from 'react-i18next';

import { getReportFileName, renderReportDocument } from '@/services/report/reportDocument';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useToday } from './useClock';
import { useOptionalContent } from './useContent';
import { useHolderName } from './useHolderName';
import { useServices, useUserStore } from './useStores';
import { useUserGroup } from './useUserGroup';

/** In the account's storage scope, so that the PDF is erased with the account. */
const REPORT_DIRECTORY = 'reports';

/** Renders `report` as a PDF, which replaces the previous one, and opens the share sheet. */
export function useReportExport(report: CatchReport): AsyncAction<[]> {
  const { t } = useTranslation();
  const { pdfService } = useServices();
  const { files } = useUserGroup().scope;
  const content = useOptionalContent();
  const email = useUserStore('account', (state) => state.user.email);
  const holderName = useHolderName() ?? email;
  const createdOn = useToday();

  return useAsyncAction(async () => {
    const bytes = await pdfService.renderPdf(
      renderReportDocument(report, { content, holderName, createdOn }),
    );
    await files.deleteDirectory(REPORT_DIRECTORY);
    const fileKey = `${REPORT_DIRECTORY}/${getReportFileName(report.filters)}`;
    await pdfService.sharePdf(await files.writeBytes(fileKey, bytes), t('report.title'));
  });
}
