import type { AreaDetection, PositionFix } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatList, formatLocationNumber } from '@/locales/formatNames';
import { formatDistance, preventHyphenBreaks } from '@/locales/formatRules';

import { openArea } from './areaNavigation';

const MAX_TITLE_CANDIDATES = 3;

interface UncertainLocationCardProps {
  detection: Extract<AreaDetection, { type: 'uncertain' }>;
  fix: PositionFix;
}

/** Offers every candidate with equal weight, since the fix cannot decide between them. */
export function UncertainLocationCard({
  detection,
  fix,
}: UncertainLocationCardProps): ReactElement {
  const { t } = useTranslation();
  const candidates = [detection.location, ...detection.alternatives];
  const names = candidates.map((location) => location.subareaId ?? formatLocationNumber(location));
  const title =
    candidates.length > MAX_TITLE_CANDIDATES
      ? t('regulations.nearMe.manyCandidates', { total: candidates.length })
      : t('regulations.nearMe.candidates', { locations: formatList(names, 'or') });

  return (
    <Card isPadded borderTone="warning" style={styles.card}>
      <IconLabel
        icon="crosshairs-question"
        variant="label"
        color="warning"
        label={t('regulations.nearMe.title')}
      />
      <Text variant="headline">{preventHyphenBreaks(title)}</Text>
      <Text color="textSecondary">
        {t(`regulations.nearMe.${detection.cause}`, {
          distance: formatDistance(fix.accuracyM / 1000),
        })}
      </Text>
      <Row wrap style={styles.candidates}>
        {candidates.map((location) => (
          <Button
            key={location.subareaId ?? location.areaId}
            isCompact
            variant="outlined"
            label={formatLocationNumber(location)}
            onPress={() => openArea(location)}
            style={styles.candidate}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  candidates: { marginTop: spacing.sm },
  candidate: { flexGrow: 1 },
});
