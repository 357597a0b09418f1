import {
  findArea,
  isoDateSchema,
  type Area,
  type Closure,
  type LocationQuery,
} from '@saltchuck/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireContent } from '@/components/content/RequireContent';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackHeader } from '@/components/ui/Header';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/hooks/useContent';

export interface AreaScreenProps {
  area: Area;
  /** An unknown subarea in the route selects the whole area, and an invalid date selects today. */
  query: LocationQuery;
  speciesId?: string;
  closure?: Closure;
}

interface RequireAreaProps {
  screen: ComponentType<AreaScreenProps>;
}

type RouteParams = { areaId: string } & Partial<
  Record<'subareaId' | 'date' | 'speciesId' | 'closureId', string>
>;

function ResolvedArea({ screen: AreaScreen }: RequireAreaProps): ReactElement {
  const content = useContent();
  const today = useToday();
  const params = useLocalSearchParams<RouteParams>();
  const area = findArea(content, params.areaId);
  if (!area) return <NotFoundScreen />;

  const query = {
    areaId: area.id,
    subareaId: area.subareas.find(({ id }) => id === params.subareaId)?.id,
    date: isoDateSchema.safeParse(params.date).data ?? today,
  };
  const closure = content.closures.find(
    ({ id, areaId }) => id === params.closureId && areaId === area.id,
  );
  return <AreaScreen area={area} query={query} speciesId={params.speciesId} closure={closure} />;
}

/** Renders `screen` with the route's parameters resolved against the current release. */
export function RequireArea({ screen }: RequireAreaProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RequireContent header={<StackHeader title={t('regulations.title')} />}>
      <ResolvedArea screen={screen} />
    </RequireContent>
  );
}
