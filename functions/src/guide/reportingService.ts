import type { IsoInstant } from '@saltchuck/domain';

import { reportingApiKey, reportingUrl } from '../common/parameters';
import { assertSuccessStatus, callUpstream, createApiHeaders } from '../common/upstream';
import type { GuideReport } from './guideReport';

/** The service keeps one report per idempotency key: the one with the latest `preparedAt`. */
export function postGuideReport(report: GuideReport, preparedAt: IsoInstant): Promise<void> {
  return callUpstream('the reporting service', async (signal) => {
    const response = await fetch(`${reportingUrl.value()}/guide-reports`, {
      method: 'POST',
      headers: { ...createApiHeaders(reportingApiKey.value()), 'Idempotency-Key': report.tripId },
      body: JSON.stringify({ ...report, preparedAt }),
      // A redirect to a maintenance or login page would end in a 200 with nothing reported.
      redirect: 'error',
      signal,
    });
    assertSuccessStatus(response);
  });
}
