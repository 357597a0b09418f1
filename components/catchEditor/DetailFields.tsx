import { MAX_CATCH_COUNT, type CatchDraft } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import type { CatchForm } from '@/hooks/useCatchForm';
import { formatClockTime } from '@/locales/formatDates';

import { AttachmentFields } from './AttachmentFields';
import { FieldPair } from './FieldPair';
import { InlineValueRow } from './InlineValueRow';
import { MeasurementField } from './MeasurementField';
import { PinField } from './PinField';

function CountField({ control }: { control: Control<CatchDraft> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'count' });
  return (
    <Stepper
      icon="tally-mark-5"
      label={t('logbook.fields.count')}
      value={field.value}
      min={1}
      max={MAX_CATCH_COUNT}
      error={fieldState.error && t('logbook.errors.wholeNumber', { max: MAX_CATCH_COUNT })}
      onChange={field.onChange}
    />
  );
}

function TimeField({ control }: { control: Control<CatchDraft> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'time' });
  const label = t('logbook.fields.time');
  const valueText = formatClockTime(field.value);
  return (
    <DateTimeField
      mode="time"
      label={label}
      value={field.value}
      valueText={valueText}
      onChange={field.onChange}
    >
      <InlineValueRow icon="clock-outline" label={label} value={valueText}>
        <FieldError message={fieldState.error && t('logbook.errors.futureTime')} />
      </InlineValueRow>
    </DateTimeField>
  );
}

export function DetailFields({ catchForm }: { catchForm: CatchForm }): ReactElement {
  const { form, pin, trip } = catchForm;
  return (
    <RowGroup inset={0}>
      <CountField control={form.control} />
      <FieldPair>
        <MeasurementField control={form.control} name="lengthCm" />
        <MeasurementField control={form.control} name="weightKg" />
      </FieldPair>
      <TimeField control={form.control} />
      <PinField
        pin={pin}
        trip={trip}
        onChange={(selectedPin) => form.setValue('pin', selectedPin)}
      />
      <AttachmentFields catchForm={catchForm} />
    </RowGroup>
  );
}
