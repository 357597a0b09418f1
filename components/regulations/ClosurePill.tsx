import { isClosureActive, type Closure, type IsoDate } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

import { CLOSURE_STYLES } from './statusStyles';

export function ClosurePill({ closure, date }: { closure: Closure; date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  if (isClosureActive(closure, date)) {
    return (
      <Pill
        {...CLOSURE_STYLES[closure.type]}
        label={t(`regulations.closures.types.${closure.type}`)}
      />
    );
  }
  const label = t(`regulations.closures.${date < closure.start ? 'upcoming' : 'ended'}`);
  return <Pill tone="neutral" icon="calendar-clock" label={label} />;
}
