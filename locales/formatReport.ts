import { findSpecies, type CatchTotals, type Content, type ReportFilters } from '@saltchuck/domain';

import { formatDate, formatSeason } from './formatDates';
import { formatAreaName, formatLocationNumber, formatSpeciesName } from './formatNames';
import { i18n } from './i18n';

export const REPORT_FILTER_NAMES = ['season', 'areaId', 'speciesId'] as const;

/** Formats the `value` of a filter as "Area 17, Nanaimo", or as "All areas" when it is absent. */
export function formatFilterValue(
  content: Content | undefined,
  filterName: keyof ReportFilters,
  value: string | undefined,
): string {
  if (!value) return i18n.t(`report.filters.${filterName}.all`);
  switch (filterName) {
    case 'season':
      return formatSeason(value);
    case 'areaId':
      return formatAreaName(content, value);
    case 'speciesId':
      return (
        (content && findSpecies(content, value)?.commonName) ?? formatSpeciesName(content, value)
      );
  }
}

/** Like `formatFilterValue`, but as "Area 17" or "Halibut". */
export function formatShortFilterValue(
  content: Content | undefined,
  filterName: keyof ReportFilters,
  value: string | undefined,
): string {
  if (value && filterName === 'areaId') return formatLocationNumber({ areaId: value });
  if (value && filterName === 'speciesId') return formatSpeciesName(content, value);
  return formatFilterValue(content, filterName, value);
}

/** Formats `month`, given as `MM`, as "August" or "Aug". */
export function formatMonth(month: string, pattern: 'month' | 'shortMonth' = 'month'): string {
  return formatDate(`2000-${month}-01`, pattern);
}

export function formatCount(value: number): string {
  return i18n.t('report.count', { value });
}

export function formatKeptAndReleased({ kept, released }: CatchTotals): string {
  return i18n.t('report.keptAndReleased', {
    kept: formatCount(kept),
    released: formatCount(released),
  });
}
