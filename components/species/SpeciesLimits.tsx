import {
  findEffectiveLimits,
  findOpenRule,
  getSpeciesSummary,
  type AreaDetection,
  type FishingLocation,
} from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationPicker } from '@/components/content/LocationPicker';
import { AggregateLimits } from '@/components/regulations/AggregateLimits';
import { openArea, openClosure } from '@/components/regulations/areaNavigation';
import { InsideClosureNotices } from '@/components/regulations/InsideClosureNotices';
import { SpeciesStatusPill } from '@/components/regulations/SpeciesStatusPill';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useClosures } from '@/hooks/useClosures';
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
  const content = useContent();
  const query = { ...location, speciesId, date: useToday() };
  const summary = getSpeciesSummary(content, query);
  const rule = findOpenRule(summary);
  const locationName = location.subareaId ?? formatLocationNumber(location);
  return (
    <Touchable onPress={() => openArea({ ...location, speciesId })} style={styles.row}>
      <Column fill gap="xxs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong">{t(`species.limits.${source}`, { location: locationName })}</Text>
          <SpeciesStatusPill type={summary.type} />
        </Row>
        {rule && <Text>{formatStatus(rule)}</Text>}
        {rule && rule.terms.notes !== '' && <Text variant="footnote">{rule.terms.notes}</Text>}
        {rule && (
          <AggregateLimits limits={findEffectiveLimits(content, query)} location={location} />
        )}
      </Column>
      <Icon name="chevron-right" size="md" />
    </Touchable>
  );
}

interface DetectedLimitsProps {
  speciesId: string;
  detection: Exclude<AreaDetection, { type: 'outside' }>;
  onChangeArea: () => void;
}

function DetectedLimits({ speciesId, detection, onChangeArea }: DetectedLimitsProps): ReactElement {
  const { t } = useTranslation();
  const closures = useClosures({ ...detection.location, date: useToday() }).current;
  return (
    <>
      <InsideClosureNotices
        closures={closures.filter(({ speciesIds }) => speciesIds.includes(speciesId))}
        onPress={openClosure}
      />
      <RowGroup inset={0}>
        <LimitsRow speciesId={speciesId} location={detection.location} source={detection.type} />
        <ListRow
          title={t('species.limits.changeArea')}
          titleColor="primary"
          endIcon="chevron-down"
          onPress={onChangeArea}
        />
      </RowGroup>
      {detection.type === 'uncertain' && (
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

/** Today's status in the detected location, or in one that the user picks. */
export function SpeciesLimits({ speciesId }: { speciesId: string }): ReactElement {
  const { t } = useTranslation();
  const detection = useAreaDetection();
  const isDetected = detection !== undefined && detection.type !== 'outside';
  const [chosenLocation, setChosenLocation] = useState<FishingLocation>();

  if (isDetected && !chosenLocation) {
    return (
      <DetectedLimits
        speciesId={speciesId}
        detection={detection}
        onChangeArea={() => setChosenLocation(detection.location)}
      />
    );
  }
  return (
    <Section title={t('species.limits.title')}>
      <LocationPicker value={chosenLocation} onChange={setChosenLocation} />
      {chosenLocation && (
        <RowGroup>
          <LimitsRow speciesId={speciesId} location={chosenLocation} source="chosen" />
        </RowGroup>
      )}
      {isDetected && (
        <Button
          isCompact
          variant="plain"
          icon="crosshairs-gps"
          label={t('species.limits.useLocation')}
          onPress={() => setChosenLocation(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
});
