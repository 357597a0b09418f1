import { summarizeSeason } from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { StatStrip } from '@/components/ui/StatStrip';
import { useToday } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeferredLogbook } from '@/hooks/useDeferredLogbook';
import { useUserStore } from '@/hooks/useStores';

export function SeasonSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const content = useOptionalContent();
  const userId = useUserStore('account', (state) => state.user.id);
  const { trips, catchesByTripId } = useDeferredLogbook();
  const { tripCount, kept, released, limitProgress } = useMemo(() => {
    const aggregateLimits = content?.aggregateLimits ?? [];
    return summarizeSeason({ trips, catchesByTripId, aggregateLimits, userId, today });
  }, [trips, catchesByTripId, content, userId, today]);

  return (
    <Card hero="teal">
      <StatStrip
        stats={compact([
          { value: String(tripCount), label: t('logbook.summary.trips', { count: tripCount }) },
          { value: String(kept), label: t('logbook.dispositions.kept') },
          { value: String(released), label: t('logbook.dispositions.released') },
          limitProgress && {
            value: String(limitProgress.keptCount),
            unit: t('logbook.summary.ofLimit', { limit: limitProgress.limit.maxCount }),
            label: limitProgress.limit.label,
          },
        ])}
      />
    </Card>
  );
}
