import { getCertainLocation, type RecordedFix } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AreaField } from '@/components/logbook/AreaField';
import type { CatchForm } from '@/hooks/useCatchForm';

export function NewTripAreaField({ catchForm }: { catchForm: CatchForm }): ReactElement {
  const { form, draft, trip } = catchForm;
  const { field, fieldState } = useController({ control: form.control, name: 'tripLocation' });

  function applyFix(fix: RecordedFix): void {
    form.setValue('fix', fix);
    field.onChange(getCertainLocation(fix) ?? draft.tripLocation);
  }

  return (
    <AreaField
      value={trip}
      fix={draft.fix}
      isInvalid={fieldState.invalid}
      onChange={field.onChange}
      onLocate={applyFix}
    />
  );
}
