import { MAX_DEPTH_M, MAX_LENGTH_CM, MAX_WEIGHT_KG, type CatchDraft } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InputRow } from '@/components/ui/FormRow';

const MEASUREMENTS = {
  lengthCm: { icon: 'ruler', max: MAX_LENGTH_CM },
  weightKg: { icon: 'weight-kilogram', max: MAX_WEIGHT_KG },
  depthM: { icon: 'waves', max: MAX_DEPTH_M },
} as const;

interface MeasurementFieldProps {
  control: Control<CatchDraft>;
  name: keyof typeof MEASUREMENTS;
}

export function MeasurementField({ control, name }: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { icon, max } = MEASUREMENTS[name];
  return (
    <InputRow
      icon={icon}
      label={t(`logbook.fields.${name}`)}
      unit={t(`catchEditor.units.${name}`)}
      variant="heading"
      inputMode="decimal"
      enterKeyHint="done"
      placeholder={t('common.missingValue')}
      value={field.value}
      error={fieldState.error && t(`catchEditor.errors.${name}`, { max })}
      onChangeText={field.onChange}
    />
  );
}
