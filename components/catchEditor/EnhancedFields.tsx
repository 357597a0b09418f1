import { GEAR_TYPES, MAX_HATCHERY_MARK_LENGTH } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoicePicker } from '@/components/ui/ChoicePicker';
import { InputRow, ValueRow } from '@/components/ui/FormRow';
import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { CatchForm } from '@/hooks/useCatchForm';
import { useToday } from '@/hooks/useClock';
import { formatInstant } from '@/locales/formatDates';

import { MeasurementField } from './MeasurementField';
import { OriginField } from './OriginField';

export function EnhancedFields({ catchForm }: { catchForm: CatchForm }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, wildDailyLimit, sharedAt } = catchForm;
  const { control } = form;
  const { field: hatcheryMark } = useController({ control, name: 'hatcheryMark' });
  const { field: gear } = useController({ control, name: 'gear' });
  const { field: scaleSample } = useController({ control, name: 'scaleSample' });
  const detail = sharedAt
    ? t('catchEditor.enhanced.shared', { instant: formatInstant(sharedAt, today) })
    : t('catchEditor.enhanced.detail');

  return (
    <Section title={t('catchEditor.enhanced.title')} detail={detail}>
      <RowGroup inset={0}>
        <Column gap="sm" style={styles.adiposeField}>
          <Text color="textSecondary">{t('logbook.fields.adiposeClipped')}</Text>
          <OriginField
            control={control}
            question="adiposeClipped"
            wildDailyLimit={wildDailyLimit}
          />
        </Column>
        <InputRow
          icon="tag-outline"
          label={t('logbook.fields.hatcheryMark')}
          placeholder={t('catchEditor.optional')}
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_HATCHERY_MARK_LENGTH}
          value={hatcheryMark.value}
          onChangeText={hatcheryMark.onChange}
        />
        <MeasurementField control={control} name="depthM" />
        <ChoicePicker
          label={t('logbook.fields.gear')}
          choices={GEAR_TYPES.map((value) => ({ value, label: t(`logbook.gearTypes.${value}`) }))}
          value={gear.value}
          onChange={gear.onChange}
        >
          <ValueRow
            icon="hook"
            label={t('logbook.fields.gear')}
            value={t(`logbook.gearTypes.${gear.value}`)}
          />
        </ChoicePicker>
        <SwitchRow
          icon="test-tube"
          title={t('logbook.fields.scaleSample')}
          value={scaleSample.value}
          onChange={scaleSample.onChange}
        />
      </RowGroup>
      <Text variant="footnote">{t('catchEditor.enhanced.statement')}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  adiposeField: { padding: spacing.row },
});
