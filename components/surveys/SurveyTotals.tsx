import { getReportedTrips, sumSurveyCatches, type SurveyAssignment } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { StatStrip } from '@/components/ui/StatStrip';
import { useSurveyAnswers } from '@/hooks/useSurveys';

/** The footer of a survey's hero card: what the survey would report now. */
export function SurveyTotals({ survey }: { survey: SurveyAssignment }): ReactElement {
  const { t } = useTranslation();
  const trips = getReportedTrips(useSurveyAnswers(survey));
  const { kept, released } = sumSurveyCatches(trips);
  return (
    <>
      <Divider />
      <StatStrip
        stats={[
          {
            value: String(trips.length),
            label: t('surveys.totals.trips', { count: trips.length }),
          },
          { value: String(kept), label: t('logbook.dispositions.kept') },
          { value: String(released), label: t('logbook.dispositions.released') },
        ]}
      />
    </>
  );
}
