import {
  getClosureLocation,
  getClosurePolygons,
  getMedianVertex,
  isClosureActive,
  type Area,
  type Closure,
  type IsoDate,
} from '@saltchuck/domain';
import { upperFirst } from 'es-toolkit/string';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import { MapPreview } from '@/components/map/MapPreview';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useClosureDistances } from '@/hooks/useClosures';
import { useContent } from '@/hooks/useContent';
import { usePositionFix } from '@/hooks/usePosition';
import { formatDateRange } from '@/locales/formatDates';
import { formatAreaName, formatLocationNumber } from '@/locales/formatNames';
import { formatClosureExtent, formatDistance, formatSpeciesList } from '@/locales/formatRules';

import { openArea, openMap } from './areaNavigation';
import { ClosurePill } from './ClosurePill';
import { InsideClosureNotices } from './InsideClosureNotices';
import { LastUpdated } from './LastUpdated';
import { NewClosurePill } from './NewClosurePill';
import type { AreaScreenProps } from './RequireArea';
import { ShellfishCheck } from './ShellfishCheck';

const PREVIEW_HEIGHT = 190;
const POLYGON_MAP_WIDTH = 800;
const SUBAREA_MAP_WIDTH = 480;

function ClosureDetail({
  area,
  closure,
  date,
}: {
  area: Area;
  closure: Closure;
  date: IsoDate;
}): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const today = useToday();
  const fix = usePositionFix();
  const previewSize = {
    width: useWindowDimensions().width - 2 * spacing.lg,
    height: PREVIEW_HEIGHT,
  };
  const closures = useMemo(() => [closure], [closure]);
  const [proximity] = useClosureDistances(closures);
  const insidePosition = proximity?.isInside ? fix : undefined;
  const location = getClosureLocation(content, closure, insidePosition);
  const species = formatSpeciesList(content, closure.speciesIds);
  const mapDate = isClosureActive(closure, date) ? date : closure.start;

  return (
    <Screen
      header={
        <StackHeader
          title={t(`regulations.closures.categories.${closure.category}`)}
          subtitle={formatAreaName(content, area.id)}
        />
      }
      footer={
        <Button
          label={t('regulations.closures.seeLimits', { location: formatLocationNumber(location) })}
          onPress={() => openArea({ ...location, date })}
        />
      }
    >
      <StaleContentNotice />
      <Card>
        <Touchable
          aria-label={t('map.open')}
          onPress={() => openMap({ areaId: area.id, closureId: closure.id, date: mapDate })}
        >
          <MapPreview
            area={area}
            closures={closures}
            focus={insidePosition ?? getMedianVertex(getClosurePolygons(content, closure))}
            size={previewSize}
            mapWidth={closure.polygon ? POLYGON_MAP_WIDTH : SUBAREA_MAP_WIDTH}
          />
        </Touchable>
      </Card>
      <Row wrap>
        <Text role="heading" variant="heading">
          {closure.name}
        </Text>
        <ClosurePill closure={closure} date={today} />
        <NewClosurePill closures={closures} />
      </Row>
      {closure.description !== '' && <Text>{closure.description}</Text>}
      {isClosureActive(closure, today) && <InsideClosureNotices closures={closures} />}
      <RowGroup>
        <ListRow icon="fish" title={upperFirst(species)} />
        <ListRow
          icon="calendar-blank-outline"
          title={formatDateRange(closure.start, closure.end)}
        />
        <ListRow icon="map-outline" title={formatClosureExtent(closure)} />
        {proximity?.direction && (
          <ListRow
            icon="near-me"
            title={t('regulations.closures.distanceAndDirection', {
              distance: formatDistance(proximity.distanceKm),
              direction: t(`names.directions.${proximity.direction}`).toLowerCase(),
            })}
          />
        )}
      </RowGroup>
      {closure.type === 'contamination' && <ShellfishCheck />}
      <LastUpdated />
    </Screen>
  );
}

export function ClosureScreen({ area, query, closure }: AreaScreenProps): ReactElement {
  return closure ? (
    <ClosureDetail area={area} closure={closure} date={query.date} />
  ) : (
    <NotFoundScreen />
  );
}
