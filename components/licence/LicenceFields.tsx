import type { LicenceDetails } from '@saltchuck/domain';
import { useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { InputRow, ValueRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/locales/formatDates';

const MIN_DATE_OF_BIRTH = '1900-01-01';
/** Where the picker opens: near the middle of the years that anglers were born in. */
const INITIAL_DATE_OF_BIRTH = '1980-01-01';

export function LicenceFields({ control }: { control: Control<LicenceDetails> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const surnameInputRef = useRef<TextInput>(null);
  const number = useController({ control, name: 'number' });
  const surname = useController({ control, name: 'surname' });
  const dateOfBirth = useController({ control, name: 'dateOfBirth' });
  const dateOfBirthText = dateOfBirth.field.value ? formatDate(dateOfBirth.field.value) : undefined;

  return (
    <RowGroup>
      <InputRow
        icon="card-account-details-outline"
        label={t('licence.form.number')}
        placeholder={t('licence.form.numberPlaceholder')}
        error={number.fieldState.error && t('licence.form.numberInvalid')}
        value={number.field.value}
        onChangeText={number.field.onChange}
        onSubmitEditing={() => surnameInputRef.current?.focus()}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <InputRow
        ref={surnameInputRef}
        icon="account-outline"
        label={t('licence.form.surname')}
        placeholder={t('licence.form.surnamePlaceholder')}
        error={surname.fieldState.error && t('licence.form.surnameInvalid')}
        value={surname.field.value}
        onChangeText={surname.field.onChange}
        autoCapitalize="words"
        autoComplete="family-name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DateTimeField
        mode="birthDate"
        label={t('licence.form.dateOfBirth')}
        value={dateOfBirth.field.value || INITIAL_DATE_OF_BIRTH}
        valueText={dateOfBirthText ?? t('licence.form.dateOfBirthPlaceholder')}
        minimumDate={MIN_DATE_OF_BIRTH}
        maximumDate={today}
        onChange={dateOfBirth.field.onChange}
      >
        <ValueRow
          icon="calendar-blank-outline"
          label={t('licence.form.dateOfBirth')}
          value={dateOfBirthText}
          placeholder={t('licence.form.dateOfBirthPlaceholder')}
          error={dateOfBirth.fieldState.error && t('licence.form.dateOfBirthInvalid')}
        />
      </DateTimeField>
    </RowGroup>
  );
}
