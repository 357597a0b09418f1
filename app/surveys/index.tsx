import type { ReactElement } from 'react';

import { RequireSurveyAccount } from '@/components/surveys/RequireSurveyAccount';
import { SurveysScreen } from '@/components/surveys/SurveysScreen';

export default function SurveysRoute(): ReactElement {
  return (
    <RequireSurveyAccount>
      <SurveysScreen />
    </RequireSurveyAccount>
  );
}
