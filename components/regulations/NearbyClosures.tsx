import {
  findNearbyClosures,
  isFixPrecise,
  NEARBY_CLOSURE_RADIUS_KM,
  type PositionFix,
} from '@saltchuck/domain';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useContent, useOptionalContent } from '@/hooks/useContent';
import { useDetectedMapDownload } from '@/hooks/useDetectedMapDownload';
import { useDetectedLocation } from '@/hooks/usePosition';
import { useDeviceStore } from '@/hooks/useStores';
import { formatDistance } from '@/locales/formatRules';

import { CollapsibleRows } from './CollapsibleRows';
import { MissingContentNotice } from './MissingContentNotice';
import { NearbyClosureRow } from './NearbyClosureRow';
import { POSITION_STYLES, type UndetectedStatus } from './statusStyles';

const MIN_ROW_COUNT = 2;

function openRegulations(): void {
  router.navigate('/regulations');
}

function MissingPositionCard({ status }: { status: UndetectedStatus }): ReactElement {
  const { t } = useTranslation();
  const requestPosition = useDeviceStore('location', (state) => state.requestPosition);
  const canPrompt = status === 'notAsked';
  return (
    <Card>
      <ListRow
        leading={<IconTile {...POSITION_STYLES[status]} />}
        title={t(`regulations.nearMe.${status}.title`)}
        subtitle={t(canPrompt ? 'regulations.nearMe.notAsked.text' : 'regulations.nearby.pickArea')}
        onPress={canPrompt ? requestPosition : openRegulations}
      />
    </Card>
  );
}

function NearbyClosureList({ fix }: { fix: PositionFix }): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const today = useToday();
  const location = useDetectedLocation();
  useDetectedMapDownload();
  const nearbyClosures = useMemo(
    () => findNearbyClosures(content, fix, today),
    [content, fix, today],
  );
  const isEmpty = nearbyClosures.length === 0;
  if (isEmpty && !location) return <MissingPositionCard status="outside" />;

  const insideCount = nearbyClosures.filter(({ isInside }) => isInside).length;
  return (
    <>
      <CollapsibleRows
        collapsedRowCount={Math.max(MIN_ROW_COUNT, insideCount + 1)}
        inset={spacing.row + sizes.tile + spacing.md}
        rows={nearbyClosures.map((nearby) => (
          <NearbyClosureRow key={nearby.closure.id} {...nearby} />
        ))}
        footer={
          isEmpty && (
            <ListRow
              leading={<IconTile icon="map-marker-radius" tone="neutral" />}
              title={t('regulations.nearby.none')}
              subtitle={t('regulations.nearby.noneText')}
              onPress={openRegulations}
            />
          )
        }
      />
      {!isFixPrecise(fix) && (
        <IconLabel
          icon="crosshairs-question"
          iconColor="warning"
          label={t('regulations.nearMe.coarseFix', {
            distance: formatDistance(fix.accuracyM / 1000),
          })}
        />
      )}
    </>
  );
}

export function NearbyClosures(): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const position = useDeviceStore('location', (state) => state.position);
  if (!content) return <MissingContentNotice />;

  return (
    <Section
      title={t('regulations.nearby.title')}
      detail={t('regulations.nearby.radius', { radiusKm: NEARBY_CLOSURE_RADIUS_KM })}
    >
      {position.status === 'located' ? (
        <NearbyClosureList fix={position.fix} />
      ) : (
        <MissingPositionCard status={position.status} />
      )}
    </Section>
  );
}
