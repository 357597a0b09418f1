import { zodResolver } from '@hookform/resolvers/zod';
import {
  removeSurveyTrip,
  setSurveyTrip,
  surveyTripFormSchema,
  convertSurveyTripToForm,
  type SurveyAnswers,
  type SurveyAssignment,
} from '@saltchuck/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '@/components/content/LocationPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ValueRow } from '@/components/ui/FormRow';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSurveyDraft } from '@/hooks/useSurveyDraft';
import { useSurveyAnswers } from '@/hooks/useSurveys';
import { formatDate } from '@/locales/formatDates';
import { formatSurveyTitle } from '@/locales/formatSurveys';
import { playHaptic } from '@/services/device/haptics';

import { SurveyCatchFields } from './SurveyCatchFields';

function TripDateField({ survey }: { survey: SurveyAssignment }): ReactElement {
  const { t } = useTranslation();
  const label = t('surveys.trip.date');
  return (
    <Controller
      name="date"
      render={({ field }) => {
        const valueText = formatDate(field.value, 'weekdayMonthDay');
        return (
          <Card>
            <DateTimeField
              mode="date"
              label={label}
              value={field.value}
              valueText={valueText}
              minimumDate={survey.periodStart}
              maximumDate={survey.periodEnd}
              onChange={field.onChange}
            >
              <ValueRow icon="calendar-outline" label={label} value={valueText} />
            </DateTimeField>
          </Card>
        );
      }}
    />
  );
}

interface SurveyTripEditorProps {
  survey: SurveyAssignment;
  /** Absent for a new trip. */
  tripId?: string;
}

/** Edits one trip of the survey's answers. The catch log is not changed. */
export function SurveyTripEditor({ survey, tripId }: SurveyTripEditorProps): ReactElement {
  const { t } = useTranslation();
  const answers = useSurveyAnswers(survey);
  const { saveAnswers } = useSurveyDraft(survey.id);
  const [savedTrip] = useState(() => answers.trips.find(({ id }) => id === tripId));
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    resolver: zodResolver(surveyTripFormSchema),
    defaultValues: convertSurveyTripToForm(
      savedTrip ?? { id: randomUUID(), date: survey.periodStart, areaId: '', catches: [] },
    ),
  });

  function finishEditing(newAnswers: SurveyAnswers): void {
    saveAnswers(newAnswers);
    playHaptic('success');
    setIsFinished(true);
  }
  const saveTrip = form.handleSubmit(
    (trip) => finishEditing(setSurveyTrip(answers, trip)),
    () => playHaptic('warning'),
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <StackHeader
            hasCloseButton
            title={savedTrip ? t('surveys.trip.editTitle') : t('surveys.form.addTrip')}
            subtitle={t('surveys.trip.subtitle', { title: formatSurveyTitle(survey) })}
          />
        }
        footer={<Button label={t('surveys.trip.save')} onPress={saveTrip} />}
      >
        <TripDateField survey={survey} />
        <Controller
          control={form.control}
          name="location"
          render={({ field, fieldState }) => (
            <LocationPicker
              value={field.value}
              error={fieldState.error && t('surveys.trip.areaMissing')}
              onChange={field.onChange}
            />
          )}
        />
        <Section title={t('surveys.trip.catches')} detail={t('surveys.trip.catchesDetail')}>
          <SurveyCatchFields />
        </Section>
        {savedTrip && (
          <Button
            isCompact
            variant="plain"
            color="danger"
            icon="trash-can-outline"
            label={t('surveys.trip.remove')}
            onPress={() => finishEditing(removeSurveyTrip(answers, savedTrip.id))}
          />
        )}
        <DiscardGuard hasUnsavedChanges={form.formState.isDirty} isFinished={isFinished} />
      </Screen>
    </FormProvider>
  );
}
