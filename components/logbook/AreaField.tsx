import { isFixPrecise, type FishingLocation, type RecordedFix } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '@/components/content/LocationPicker';
import { ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useOptionalContent } from '@/hooks/useContent';
import { useDeviceStore } from '@/hooks/useStores';
import { formatLocationNumber } from '@/locales/formatNames';

import { PositionButton } from './PositionButton';

interface AreaFieldProps {
  value: FishingLocation;
  /** The fix that detection used; `null` while there is none. */
  fix: RecordedFix | null;
  isInvalid: boolean;
  onChange: (location: FishingLocation) => void;
  onLocate: (fix: RecordedFix) => void;
}

function getLocationId({ areaId, subareaId }: FishingLocation): string {
  return subareaId ?? areaId;
}

function getUncertaintyCause(
  fix: RecordedFix | null,
): 'locating' | 'outside' | 'nearBoundary' | 'coarseFix' {
  if (!fix) return 'locating';
  if (!isFixPrecise(fix)) return 'coarseFix';
  return fix.locations.length === 0 ? 'outside' : 'nearBoundary';
}

/** A trip's area: detected, or asked for with the reason that detection gave no answer. */
export function AreaField({
  value,
  fix,
  isInvalid,
  onChange,
  onLocate,
}: AreaFieldProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const status = useDeviceStore('location', (state) => state.position.status);
  const reason = fix || status === 'located' ? getUncertaintyCause(fix) : status;
  const candidateById = new Map(
    fix?.locations.map((location) => [getLocationId(location), location]),
  );
  const isAtPosition = candidateById.has(getLocationId(value));
  const isInCandidateArea = fix?.locations.some(({ areaId }) => areaId === value.areaId);

  return (
    <Section
      title={t('logbook.tripEditor.where')}
      detail={isAtPosition && candidateById.size === 1 ? t('logbook.location.detected') : undefined}
    >
      {value.areaId === '' && (
        <Notice
          tone="info"
          icon="map-marker-question-outline"
          title={t('logbook.location.question')}
          text={t(`logbook.location.reasons.${content ? reason : 'noContent'}`)}
        />
      )}
      {candidateById.size > 1 && (value.areaId === '' || isInCandidateArea) && (
        <ChipGroup
          label={t('logbook.location.candidates')}
          choices={[...candidateById].map(([id, location]) => ({
            value: id,
            label: formatLocationNumber(location),
          }))}
          value={getLocationId(value)}
          onChange={(id) => onChange(candidateById.get(id) ?? value)}
        />
      )}
      <LocationPicker
        value={value}
        error={isInvalid ? t('logbook.errors.areaRequired') : undefined}
        onChange={onChange}
      />
      {content && !isAtPosition && <PositionButton onLocate={onLocate} />}
    </Section>
  );
}
