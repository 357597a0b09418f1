import {
  findOpenRule,
  getEffectiveStatus,
  type RegulationQuery,
  type SpeciesSummary,
} from '@saltchuck/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { useIsNarrowWindow } from '@/hooks/useHasMinWidth';
import type { SpeciesEntry } from '@/hooks/useSpeciesSummaries';
import { formatStatus, formatSubareaRanges, preventHyphenBreaks } from '@/locales/formatRules';

import { RuleTerms } from './RuleTerms';
import { SpeciesDetails } from './SpeciesDetails';
import { SpeciesStatusPill } from './SpeciesStatusPill';

const IMAGE_WIDTH = 68;
const NARROW_IMAGE_WIDTH = 48;

function CollapsedLimits({
  summary,
  query,
}: {
  summary: SpeciesSummary;
  query: RegulationQuery;
}): ReactNode {
  const { t } = useTranslation();
  const content = useContent();
  if (summary.type === 'closed' || summary.type === 'contaminated') {
    const reason = summary.status.type === 'outOfSeason' ? 'outOfSeason' : summary.type;
    return <Text variant="footnote">{t(`regulations.limits.explanations.${reason}`)}</Text>;
  }

  // A list by subarea must not give a limit for one that a closure covers.
  const status = summary.type === 'varies' ? getEffectiveStatus(content, query) : summary.status;
  if (status.type === 'open') return <RuleTerms terms={status.terms} />;
  if (status.type !== 'varies') {
    return <Text variant="footnote">{t(`regulations.limits.explanations.${status.type}`)}</Text>;
  }
  return status.variants.map(({ subareaIds, rule }) => (
    <View key={subareaIds[0]}>
      <Text variant="footnote" weight="semibold" color="textPrimary">
        {formatStatus(rule)}
      </Text>
      <Text variant="caption">{preventHyphenBreaks(formatSubareaRanges(subareaIds))}</Text>
    </View>
  ));
}

interface SpeciesLimitRowProps extends SpeciesEntry {
  query: RegulationQuery;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SpeciesLimitRow({
  species,
  summary,
  query,
  isExpanded,
  onToggle,
}: SpeciesLimitRowProps): ReactElement {
  const { t } = useTranslation();
  const imageWidth = useIsNarrowWindow() ? NARROW_IMAGE_WIDTH : IMAGE_WIDTH;
  const notes = findOpenRule(summary)?.terms.notes;
  const needsClosureLabel =
    summary.closures.length > 0 && ['nonRetention', 'varies', 'noRule'].includes(summary.type);
  return (
    <View style={isExpanded && styles.expanded}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
        <Row gap="xs" align={isExpanded ? 'center' : 'flex-start'}>
          <SpeciesImage speciesId={species.id} width={imageWidth} />
          <Column fill gap="xs" style={styles.texts}>
            <Row wrap gap="xs" justify="space-between">
              <Text variant={isExpanded ? 'heading' : 'headline'}>{species.shortName}</Text>
              <SpeciesStatusPill type={summary.type} />
            </Row>
            {!isExpanded && <CollapsedLimits summary={summary} query={query} />}
            {!isExpanded && needsClosureLabel && (
              <IconLabel
                icon="map-marker-alert"
                color="warning"
                weight="medium"
                label={t('rules.statuses.closedInParts')}
              />
            )}
          </Column>
          <Column justify="center" style={styles.chevron}>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="md" color="textMuted" />
          </Column>
        </Row>
        {/* A note can restrict the limits, as "Males only" does. */}
        {!isExpanded && Boolean(notes) && <Text variant="footnote">{notes}</Text>}
      </Touchable>
      {isExpanded && <SpeciesDetails query={query} closures={summary.closures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  texts: { marginLeft: 6 },
  chevron: { minHeight: sizes.pill, marginRight: -spacing.xs },
  expanded: { backgroundColor: colors.surfaceRaised },
});
