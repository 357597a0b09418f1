import type { ReactElement } from 'react';

import { RequireOpenSurvey } from '@/components/surveys/RequireOpenSurvey';
import { SurveyForm } from '@/components/surveys/SurveyForm';

export default function SurveyRoute(): ReactElement {
  return (
    <RequireOpenSurvey>
      {(survey) => <SurveyForm key={survey.id} survey={survey} />}
    </RequireOpenSurvey>
  );
}
