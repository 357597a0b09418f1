import {
  findSurveyAnswersError,
  getReportedTrips,
  sumSurveyCatches,
  type SurveyAssignment,
} from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeviceStore, useUserStore } from '@/hooks/useStores';
import { useSurveyAnswers } from '@/hooks/useSurveys';
import { formatSurveyPeriod } from '@/locales/formatSurveys';
import { matchFailureReason } from '@/services/backend/backendError';

const EXPLAINED_REASONS = ['unauthenticated', 'surveyNotOpen', 'invalidRequest'] as const;

function SubmitFailure({
  survey,
  error,
}: {
  survey: SurveyAssignment;
  error: unknown;
}): ReactElement {
  const { t } = useTranslation();
  const reason = matchFailureReason(error, EXPLAINED_REASONS);
  return (
    <Notice
      tone="danger"
      title={t('surveys.form.failures.title')}
      text={t(`surveys.form.failures.${reason}`, { period: formatSurveyPeriod(survey) })}
    />
  );
}

export function SurveySubmitButton({ survey }: { survey: SurveyAssignment }): ReactElement {
  const { t } = useTranslation();
  const submitSurvey = useUserStore('survey', (state) => state.submitSurvey);
  const showToast = useDeviceStore('toast', (state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);
  const answers = useSurveyAnswers(survey);
  const answersError = findSurveyAnswersError(answers);
  const trips = getReportedTrips(answers);
  const submitAction = useAsyncAction(async () => {
    setIsConfirming(false);
    await submitSurvey(survey.id, answers);
    showToast(t('surveys.form.sent'));
  });

  return (
    <>
      {submitAction.status === 'failed' && (
        <SubmitFailure survey={survey} error={submitAction.error} />
      )}
      {answersError && (
        <Text variant="footnote" align="center">
          {t(`surveys.form.errors.${answersError}`)}
        </Text>
      )}
      <Button
        icon="send"
        label={t('surveys.form.submit')}
        isDisabled={answersError !== undefined}
        isLoading={submitAction.status === 'pending'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('surveys.form.confirm.title')}
          text={t('surveys.form.confirm.text', { count: trips.length, ...sumSurveyCatches(trips) })}
          confirmAction={{ label: t('surveys.form.confirm.action'), onPress: submitAction.run }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
