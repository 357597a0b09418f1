import { getLimitSubareaIds, type AggregateLimit, type FishingLocation } from '@saltchuck/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { formatSubareaRanges, preventHyphenBreaks } from '@/locales/formatRules';

interface AggregateLimitsProps {
  limits: AggregateLimit[];
  location: FishingLocation;
}

export function AggregateLimits({ limits, location }: AggregateLimitsProps): ReactNode {
  const { t } = useTranslation();
  return limits.map((limit, index) => {
    const text = t(
      `regulations.limits.${limit.speciesIds.length > 1 ? 'combined' : 'singleSpecies'}`,
      {
        label: limit.label,
        limit: t(`rules.periods.${limit.period}`, { limit: limit.maxCount }),
      },
    );
    const subareaIds = location.subareaId ? [] : getLimitSubareaIds(limit, location.areaId);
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
                subareas: preventHyphenBreaks(formatSubareaRanges(subareaIds)),
              })
            : text
        }
      />
    );
  });
}
