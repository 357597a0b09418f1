import { DISPOSITIONS, type CatchDraft } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DISPOSITION_STYLES } from '@/components/logbook/CatchRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export function DispositionField({ control }: { control: Control<CatchDraft> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'disposition' });
  return (
    <SegmentedControl
      label={t('logbook.fields.disposition')}
      choices={DISPOSITIONS.map((value) => ({
        value,
        icon: DISPOSITION_STYLES[value].icon,
        label: t(`logbook.dispositions.${value}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
