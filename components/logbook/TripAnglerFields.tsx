import { MAX_ANGLER_COUNT, type TripFormValues } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsGuide } from '@/hooks/useIsGuide';

export function TripAnglerFields({ control }: { control: Control<TripFormValues> }): ReactElement {
  const { t } = useTranslation();
  const isGuide = useIsGuide();
  const { field: anglers, fieldState } = useController({ control, name: 'anglers' });
  const { field: guided } = useController({ control, name: 'guided' });

  return (
    <Section title={t('logbook.tripEditor.who')}>
      <RowGroup>
        <Stepper
          icon="account-multiple-outline"
          label={t('logbook.fields.anglers')}
          value={anglers.value}
          min={1}
          max={MAX_ANGLER_COUNT}
          error={fieldState.error && t('logbook.errors.wholeNumber', { max: MAX_ANGLER_COUNT })}
          onChange={anglers.onChange}
        />
        {isGuide && (
          <SwitchRow
            icon="ship-wheel"
            title={t('logbook.fields.guided')}
            subtitle={t('logbook.tripEditor.guidedHint')}
            value={guided.value}
            onChange={guided.onChange}
          />
        )}
      </RowGroup>
      {!guided.value && Number(anglers.value) > 1 && (
        <IconLabel icon="information-outline" label={t('logbook.ownFishHint')} />
      )}
    </Section>
  );
}
