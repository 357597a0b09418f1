import type { CatchDraft } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

interface OriginFieldProps {
  control: Control<CatchDraft>;
  /** Both questions set `adiposeClipped`, from which the catch's `origin` is derived. */
  question: 'origin' | 'adiposeClipped';
  wildDailyLimit: number | undefined;
}

export function OriginField({ control, question, wildDailyLimit }: OriginFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'adiposeClipped' });
  const answersKey = question === 'origin' ? 'catchEditor.origin.answers' : 'logbook.answers';
  return (
    <Column gap="sm">
      <SegmentedControl
        isCompact
        label={t(`logbook.fields.${question}`)}
        choices={(['yes', 'no', 'unknown'] as const).map((value) => ({
          value,
          label: t(`${answersKey}.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {wildDailyLimit !== undefined && (
        <Text variant="footnote">
          {t('catchEditor.origin.hint', {
            limit: t('catchEditor.origin.limit', { count: wildDailyLimit }),
          })}
        </Text>
      )}
    </Column>
  );
}
