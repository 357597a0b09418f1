import { getCertainLocation, type RecordedFix, type TripFormValues } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { useRecordedFix } from '@/hooks/useRecordedFix';

import { AreaField } from './AreaField';

export function TripAreaField({ form }: { form: UseFormReturn<TripFormValues> }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'tripLocation' });
  const [fix, setFix] = useState<RecordedFix | null>(null);

  function applyFix(recordedFix: RecordedFix, shouldDirty: boolean): void {
    setFix(recordedFix);
    const location = getCertainLocation(recordedFix);
    if (location)
      form.setValue('tripLocation', location, { shouldDirty, shouldValidate: fieldState.invalid });
  }

  useRecordedFix(field.value.areaId === '', (recordedFix) => applyFix(recordedFix, false));

  return (
    <AreaField
      value={field.value}
      fix={fix}
      isInvalid={fieldState.invalid}
      onChange={field.onChange}
      onLocate={(recordedFix) => applyFix(recordedFix, true)}
    />
  );
}
