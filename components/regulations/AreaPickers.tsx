import type { Area, LocationQuery } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuChip } from '@/components/ui/Chip';
import { ChoicePicker } from '@/components/ui/ChoicePicker';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useIsNarrowWindow } from '@/hooks/useHasMinWidth';
import { useAreaDetection } from '@/hooks/usePosition';
import { formatRuleDate } from '@/locales/formatRules';

const ALL_SUBAREAS = 'all';

function SubareaPicker({ area, subareaId }: { area: Area; subareaId?: string }): ReactElement {
  const { t } = useTranslation();
  const detection = useAreaDetection();
  const isNarrow = useIsNarrowWindow();
  const value = subareaId ?? ALL_SUBAREAS;
  const isDetected = detection?.type === 'certain' && detection.location.subareaId === value;
  const icon = isDetected ? 'crosshairs-gps' : 'map-marker-outline';
  const formatChoice = (id: string): string =>
    id === ALL_SUBAREAS ? t('regulations.area.allSubareas') : t('names.subarea', { subareaId: id });
  const values = [ALL_SUBAREAS, ...area.subareas.map(({ id }) => id)];

  return (
    <ChoicePicker
      label={t('regulations.area.subarea')}
      choices={values.map((id) => ({ value: id, label: formatChoice(id) }))}
      value={value}
      onChange={(id) => router.setParams({ subareaId: id })}
    >
      <MenuChip icon={isNarrow ? undefined : icon} label={formatChoice(value)} />
    </ChoicePicker>
  );
}

/** Chooses the subarea and the date, which are the route's parameters. */
export function AreaPickers({ area, query }: { area: Area; query: LocationQuery }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const dateText = formatRuleDate(query.date, today);
  // Without the parameter, the screen follows the clock past midnight.
  const selectDate = (date: string): void => router.setParams({ date: date === today ? '' : date });

  return (
    <>
      <View style={styles.pickers}>
        {area.subareas.length > 0 && <SubareaPicker area={area} subareaId={query.subareaId} />}
        <DateTimeField
          mode="date"
          label={t('regulations.area.date')}
          value={query.date}
          valueText={dateText}
          onChange={selectDate}
        >
          <MenuChip icon={isNarrow ? undefined : 'calendar-blank-outline'} label={dateText} />
        </DateTimeField>
      </View>
      {query.date !== today && (
        <Notice
          tone="info"
          icon="calendar-alert"
          title={t('regulations.area.otherDate', { date: dateText })}
          text={t('regulations.area.backToToday')}
          onPress={() => selectDate(today)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
