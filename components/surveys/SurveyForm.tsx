import type { SurveyAnswers, SurveyAssignment } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useSurveyDraft } from '@/hooks/useSurveyDraft';
import { useSurveyAnswers } from '@/hooks/useSurveys';
import { formatSurveyKeyDate } from '@/locales/formatSurveys';

import { ResetDraftButton } from './ResetDraftButton';
import { SurveyCard } from './SurveyCard';
import { SurveySubmitButton } from './SurveySubmitButton';
import { SurveyTripCard } from './SurveyTripCard';

function SurveyTrips({
  assignmentId,
  trips,
}: {
  assignmentId: string;
  trips: SurveyAnswers['trips'];
}): ReactElement {
  const { t } = useTranslation();
  const openEditor = (tripId?: string): void =>
    router.push({ pathname: '/surveys/[assignmentId]/trip', params: { assignmentId, tripId } });

  return (
    <Section title={t('surveys.form.trips')} detail={t('surveys.form.tripsDetail')}>
      <Column gap="md">
        {trips.length === 0 && <Text color="textSecondary">{t('surveys.form.noTrips')}</Text>}
        {trips.map((trip) => (
          <SurveyTripCard key={trip.id} trip={trip} onEdit={() => openEditor(trip.id)} />
        ))}
        <Button
          isCompact
          variant="outlined"
          icon="plus"
          label={t('surveys.form.addTrip')}
          onPress={openEditor}
        />
        <Text variant="footnote" color="textMuted" align="center">
          {t('surveys.form.hint')}
        </Text>
      </Column>
    </Section>
  );
}

function DidNotFishNotice({ omittedTripCount }: { omittedTripCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone={omittedTripCount > 0 ? 'warning' : 'info'}
      title={t('surveys.form.didNotFishNotice.title', { count: omittedTripCount })}
      text={t('surveys.form.didNotFishNotice.text', { count: omittedTripCount })}
    />
  );
}

export function SurveyForm({ survey }: { survey: SurveyAssignment }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { hasFished, trips } = useSurveyAnswers(survey);
  const { saveAnswers } = useSurveyDraft(survey.id);

  return (
    <Screen
      header={
        <StackHeader title={t('surveys.header')} subtitle={formatSurveyKeyDate(survey, today)} />
      }
      footer={<SurveySubmitButton survey={survey} />}
    >
      <SurveyCard survey={survey}>
        <Text>{t('surveys.form.question')}</Text>
        <SegmentedControl
          isCompact
          label={t('surveys.form.question')}
          choices={[
            { value: 'true', label: t('surveys.form.fished') },
            { value: 'false', label: t('surveys.form.didNotFish') },
          ]}
          value={hasFished?.toString()}
          onChange={(value) => saveAnswers({ hasFished: value === 'true' })}
        />
      </SurveyCard>
      {hasFished === false ? (
        <DidNotFishNotice omittedTripCount={trips.length} />
      ) : (
        <SurveyTrips assignmentId={survey.id} trips={trips} />
      )}
      <ResetDraftButton assignmentId={survey.id} />
    </Screen>
  );
}
