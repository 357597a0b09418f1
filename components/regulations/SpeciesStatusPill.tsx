import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

import { STATUS_STYLES, type StatusType } from './statusStyles';

/** Pass the `type` of `getSpeciesSummary`, which accounts for closures. */
export function SpeciesStatusPill({ type }: { type: StatusType }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...STATUS_STYLES[type]} label={t(`rules.statuses.${type}`)} />;
}
