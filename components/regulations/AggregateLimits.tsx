import { findAggregateLimits, getLimitSubareaIds, type RegulationQuery } from '@saltchuck/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { useContent } from '@/hooks/useContent';
import { formatSubareaRanges } from '@/locales/formatRules';

/** The combined daily limits and the season limits that a species counts toward. */
export function AggregateLimits({ query }: { query: RegulationQuery }): ReactNode {
  const { t } = useTranslation();
  return findAggregateLimits(useContent(), query).map((limit, index) => {
    const text = t(
      `regulations.limits.${limit.speciesIds.length > 1 ? 'combined' : 'singleSpecies'}`,
      {
        label: limit.label,
        limit: t(`rules.periods.${limit.period}`, { limit: limit.maxCount }),
      },
    );
    const subareaIds = query.subareaId ? [] : getLimitSubareaIds(limit, query.areaId);
    return (
      <IconLabel
        key={index}
        icon={limit.period === 'day' ? 'plus-box-multiple-outline' : 'calendar-range'}
        iconColor="textSecondary"
        color="textPrimary"
        label={
          subareaIds.length > 0
            ? t('regulations.limits.limitInSubareas', {
                limit: text,
                subareas: formatSubareaRanges(subareaIds),
              })
            : text
        }
      />
    );
  });
}
