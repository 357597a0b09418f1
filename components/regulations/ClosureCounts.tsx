import type { Closure } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';

import { CLOSURE_STYLES } from './statusStyles';

const CLOSURE_TYPES = ['closure', 'contamination'] as const;

/** Renders one label for each type among `closures`, for the parent to lay out. */
export function ClosureCounts({ closures }: { closures: Closure[] }): ReactElement {
  const { t } = useTranslation();
  if (closures.length === 0) {
    return <IconLabel icon="minus-circle-outline" label={t('regulations.closures.none')} />;
  }
  return (
    <>
      {CLOSURE_TYPES.map((type) => {
        const count = closures.filter((closure) => closure.type === type).length;
        const { icon, tone } = CLOSURE_STYLES[type];
        return (
          count > 0 && (
            <IconLabel
              key={type}
              icon={icon}
              color={tone}
              weight="medium"
              label={t(`regulations.closures.counts.${type}`, { count })}
            />
          )
        );
      })}
    </>
  );
}
