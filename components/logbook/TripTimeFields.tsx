import { getFisheryTime, type TripFormValues } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { ValueRow } from '@/components/ui/FormRow';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useNow, useToday } from '@/hooks/useClock';
import { formatClockTime, formatDate } from '@/locales/formatDates';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

interface DateTimeRowProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'> {
  icon: IconName;
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

function DateTimeRow({
  icon,
  label,
  valueText,
  placeholder = '',
  error,
  ...pickerProps
}: DateTimeRowProps): ReactElement {
  return (
    <DateTimeField label={label} valueText={valueText ?? placeholder} {...pickerProps}>
      <ValueRow
        icon={icon}
        label={label}
        value={valueText}
        placeholder={placeholder}
        error={error}
      />
    </DateTimeField>
  );
}

export function TripTimeFields({ control }: { control: Control<TripFormValues> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const date = useController({ control, name: 'date', rules: { deps: ['startTime', 'endTime'] } });
  const start = useController({ control, name: 'startTime', rules: { deps: ['endTime'] } });
  const end = useController({ control, name: 'endTime' });
  const startTime = start.field.value;
  const endTime = end.field.value;
  const isToday = date.field.value === today;
  const dateError = t(`logbook.tripEditor.errors.${isToday ? 'futureCatch' : 'futureDate'}`);
  const endTimeError =
    endTime !== null && endTime < startTime
      ? t('logbook.tripEditor.errors.endBeforeStart')
      : t('logbook.errors.futureTime');

  return (
    <Section title={t('logbook.tripEditor.when')}>
      <RowGroup>
        <DateTimeRow
          mode="date"
          icon="calendar-blank-outline"
          label={t('logbook.fields.date')}
          value={date.field.value}
          valueText={formatDate(date.field.value)}
          maximumDate={today}
          error={date.fieldState.error && dateError}
          onChange={date.field.onChange}
        />
        <DateTimeRow
          mode="time"
          icon="clock-start"
          label={t('logbook.fields.startTime')}
          value={startTime}
          valueText={formatClockTime(startTime)}
          error={start.fieldState.error && t('logbook.errors.futureTime')}
          onChange={start.field.onChange}
        />
        <Row gap="xxs">
          <Column fill>
            <DateTimeRow
              mode="time"
              icon="clock-end"
              label={t('logbook.fields.endTime')}
              value={endTime ?? (isToday ? getFisheryTime(now) : startTime)}
              valueText={endTime === null ? undefined : formatClockTime(endTime)}
              placeholder={t(`logbook.tripEditor.${isToday ? 'stillFishing' : 'notRecorded'}`)}
              error={end.fieldState.error && endTimeError}
              onChange={end.field.onChange}
            />
          </Column>
          {endTime !== null && (
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t('logbook.tripEditor.clearEndTime')}
              onPress={() => end.field.onChange(null)}
            />
          )}
        </Row>
      </RowGroup>
    </Section>
  );
}
