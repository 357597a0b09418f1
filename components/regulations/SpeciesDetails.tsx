import {
  findEffectiveLimits,
  getEffectiveStatus,
  type Closure,
  type RegulationQuery,
  type RuleVariant,
  type SpeciesRule,
} from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { formatSubareas, preventHyphenBreaks } from '@/locales/formatRules';

import { AggregateLimits } from './AggregateLimits';
import { ClosureRow } from './ClosureRow';
import { CollapsibleRows } from './CollapsibleRows';
import { RuleTerms } from './RuleTerms';
import { SeasonDates } from './SeasonDates';
import { SpeciesStatusPill } from './SpeciesStatusPill';

function RuleDetails({
  rule,
  isProminent,
}: {
  rule: SpeciesRule;
  isProminent?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const notes = 'terms' in rule ? rule.terms.notes : '';
  return (
    <>
      {rule.type === 'open' ? (
        <RuleTerms terms={rule.terms} isProminent={isProminent} />
      ) : (
        <Text>{t(`regulations.limits.explanations.${rule.type}`)}</Text>
      )}
      {notes !== '' && (
        <IconLabel
          icon="information-outline"
          iconColor="textSecondary"
          color="textPrimary"
          label={notes}
        />
      )}
    </>
  );
}

function VariantCard({ subareaIds, rule }: RuleVariant): ReactElement {
  return (
    <Card style={styles.variant}>
      <Row wrap justify="space-between">
        <Text variant="strong">{preventHyphenBreaks(formatSubareas(subareaIds))}</Text>
        {/* An open variant has no pill, because a polygon closure can still cover part of it. */}
        {rule.type !== 'open' && <SpeciesStatusPill type={rule.type} />}
      </Row>
      <RuleDetails rule={rule} />
    </Card>
  );
}

export function SpeciesDetails({
  query,
  closures,
}: {
  query: RegulationQuery;
  closures: Closure[];
}): ReactElement {
  const content = useContent();
  const status = getEffectiveStatus(content, query);
  return (
    <Column gap="lg" style={styles.details}>
      <Column gap="sm">
        {status.type === 'varies' ? (
          status.variants.map((variant) => <VariantCard key={variant.subareaIds[0]} {...variant} />)
        ) : (
          <RuleDetails isProminent rule={status} />
        )}
        {(status.type === 'open' || status.type === 'varies') && (
          <AggregateLimits limits={findEffectiveLimits(content, query)} location={query} />
        )}
      </Column>
      <SeasonDates query={query} />
      {closures.length > 0 && (
        <CollapsibleRows
          collapsedRowCount={1}
          rows={closures.map((closure) => (
            <ClosureRow key={closure.id} closure={closure} query={query} />
          ))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.row, paddingTop: 0 },
  variant: { gap: spacing.sm, padding: spacing.row },
});
