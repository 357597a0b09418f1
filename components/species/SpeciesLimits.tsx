import { getSpeciesSummary, type FishingLocation } from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '@/components/content/LocationPicker';
import { openArea } from '@/components/regulations/areaNavigation';
import { SpeciesStatusPill } from '@/components/regulations/SpeciesStatusPill';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/hooks/useContent';
import { useAreaDetection } from '@/hooks/usePosition';
import { formatList, formatLocationNumber } from '@/locales/formatNames';
import { formatStatus } from '@/locales/formatRules';

interface LimitsRowProps {
  speciesId: string;
  location: FishingLocation;
  source: 'certain' | 'uncertain' | 'chosen';
}

function LimitsRow({ speciesId, location, source }: LimitsRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, status } = getSpeciesSummary(useContent(), {
    ...location,
    speciesId,
    date: useToday(),
  });
  const hasLimits = status.type === 'open' && (type === 'open' || type === 'closedInParts');
  return (
    <ListRow
      title={t(`species.limits.${source}`, {
        location: location.subareaId ?? formatLocationNumber(location),
      })}
      subtitle={hasLimits && compact([formatStatus(status), status.terms.notes]).join('\n')}
      trailing={<SpeciesStatusPill type={type} />}
      onPress={() => openArea({ ...location, speciesId })}
    />
  );
}

/** Today's status in the detected location, or in one that the user picks. */
export function SpeciesLimits({ speciesId }: { speciesId: string }): ReactElement {
  const { t } = useTranslation();
  const areaDetection = useAreaDetection();
  const detection = areaDetection?.type === 'outside' ? undefined : areaDetection;
  const [choice, setChoice] = useState<{ location?: FishingLocation }>();

  if (choice) {
    return (
      <>
        <LocationPicker value={choice.location} onChange={(location) => setChoice({ location })} />
        {choice.location && (
          <RowGroup>
            <LimitsRow speciesId={speciesId} location={choice.location} source="chosen" />
          </RowGroup>
        )}
        {detection && (
          <Button
            isCompact
            variant="plain"
            icon="crosshairs-gps"
            label={t('species.limits.useLocation')}
            onPress={() => setChoice(undefined)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <RowGroup inset={0}>
        {detection && (
          <LimitsRow speciesId={speciesId} location={detection.location} source={detection.type} />
        )}
        <ListRow
          title={t(detection ? 'species.limits.changeArea' : 'species.limits.chooseArea')}
          titleColor="primary"
          endIcon="chevron-down"
          onPress={() => setChoice({ location: detection?.location })}
        />
      </RowGroup>
      {detection?.type === 'uncertain' && (
        <Notice
          tone="warning"
          title={t('species.limits.alternatives', {
            locations: formatList(detection.alternatives.map(formatLocationNumber), 'or'),
          })}
          text={t('species.limits.alternativesText')}
        />
      )}
    </>
  );
}
