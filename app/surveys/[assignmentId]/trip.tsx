import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireOpenSurvey } from '@/components/surveys/RequireOpenSurvey';
import { SurveyTripEditor } from '@/components/surveys/SurveyTripEditor';

export default function SurveyTripRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  return (
    <RequireOpenSurvey>
      {(survey) => <SurveyTripEditor survey={survey} tripId={tripId} />}
    </RequireOpenSurvey>
  );
}
