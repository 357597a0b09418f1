import type { ReportFilterOptions, ReportFilters } from '@saltchuck/domain';
import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuChip } from '@/components/ui/Chip';
import { ChoicePicker } from '@/components/ui/ChoicePicker';
import { useOptionalContent } from '@/hooks/useContent';
import {
  formatFilterValue,
  formatShortFilterValue,
  REPORT_FILTER_NAMES,
} from '@/locales/formatReport';
import { playHaptic } from '@/services/device/haptics';

const UNFILTERED_VALUE = '';

interface ReportFilterRowProps {
  filters: ReportFilters;
  options: ReportFilterOptions;
  onChange: (filters: ReportFilters) => void;
}

export function ReportFilterRow({
  filters,
  options,
  onChange,
}: ReportFilterRowProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();

  function renderPicker(filterName: keyof ReportFilters): ReactElement {
    const selectedValue = filters[filterName] ?? UNFILTERED_VALUE;
    // A sync can delete the last record that has the selected value.
    const choices = uniq([UNFILTERED_VALUE, ...options[filterName], selectedValue]).map(
      (value) => ({
        value,
        label: formatFilterValue(content, filterName, value),
      }),
    );
    return (
      <View key={filterName} style={styles.filter}>
        <ChoicePicker
          label={t(`report.filters.${filterName}.label`)}
          choices={choices}
          value={selectedValue}
          onChange={(value) => {
            playHaptic('selection');
            onChange({ ...filters, [filterName]: value === UNFILTERED_VALUE ? undefined : value });
          }}
        >
          <MenuChip label={formatShortFilterValue(content, filterName, selectedValue)} />
        </ChoicePicker>
      </View>
    );
  }

  return <View style={styles.row}>{REPORT_FILTER_NAMES.map(renderPicker)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  filter: { flexGrow: 1 },
});
