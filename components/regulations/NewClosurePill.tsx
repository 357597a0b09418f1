import type { Closure } from '@saltchuck/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useNewClosureCount } from '@/hooks/useClosures';

/** Renders nothing unless one of `closures` arrived with the last update. */
export function NewClosurePill({ closures }: { closures: Closure[] }): ReactNode {
  const { t } = useTranslation();
  const newCount = useNewClosureCount(closures);
  return (
    newCount > 0 && <Pill tone="info" icon="bell-ring" label={t('regulations.closures.new')} />
  );
}
