import {
  findEffectiveLimits,
  type AggregateLimit,
  type Content,
  type LocationQuery,
} from '@saltchuck/domain';
import { difference, uniq } from 'es-toolkit/array';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import type { SpeciesEntry } from '@/hooks/useSpeciesSummaries';

import { AggregateLimits } from './AggregateLimits';
import { ShellfishCheck } from './ShellfishCheck';
import { SpeciesLimitRow } from './SpeciesLimitRow';

function findCombinedLimits(
  content: Content,
  entries: SpeciesEntry[],
  query: LocationQuery,
): AggregateLimit[] {
  const limits = entries
    .filter(({ summary }) => ['open', 'closedInParts', 'varies'].includes(summary.type))
    .flatMap(({ species }) => findEffectiveLimits(content, { ...query, speciesId: species.id }));
  return uniq(limits).filter(({ speciesIds }) => speciesIds.length > 1);
}

interface SpeciesGroupCardProps {
  entries: SpeciesEntry[];
  query: LocationQuery;
  expandedSpeciesId: string | undefined;
  /** Rendered at the top of the expanded row. */
  scrollTarget: ReactNode;
  onExpandSpecies: (speciesId: string | undefined) => void;
}

/** The limits of one species group, below the combined limits that cap their sum. */
export function SpeciesGroupCard({
  entries,
  query,
  expandedSpeciesId,
  scrollTarget,
  onExpandSpecies,
}: SpeciesGroupCardProps): ReactElement {
  const content = useContent();
  const expandedEntries = entries.filter(({ species }) => species.id === expandedSpeciesId);
  // The expanded row lists its own combined limits.
  const combinedLimits = difference(
    findCombinedLimits(content, entries, query),
    findCombinedLimits(content, expandedEntries, query),
  );
  const bivalveIds = entries.flatMap(({ species }) => (species.isBivalve ? species.id : []));
  const shellfishCheckSpeciesId =
    bivalveIds.find((id) => id === expandedSpeciesId) ?? bivalveIds.at(-1);

  return (
    <RowGroup inset={0}>
      {combinedLimits.length > 0 && (
        <Column gap="xs" style={styles.combinedLimits}>
          <AggregateLimits limits={combinedLimits} location={query} />
        </Column>
      )}
      {entries.map(({ species, summary }) => {
        const isExpanded = species.id === expandedSpeciesId;
        return (
          <Fragment key={species.id}>
            {isExpanded && scrollTarget}
            <SpeciesLimitRow
              species={species}
              summary={summary}
              query={{ ...query, speciesId: species.id }}
              isExpanded={isExpanded}
              onToggle={() => onExpandSpecies(isExpanded ? undefined : species.id)}
            />
            {species.id === shellfishCheckSpeciesId && (
              <Column style={styles.shellfishCheck}>
                <ShellfishCheck />
              </Column>
            )}
          </Fragment>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  combinedLimits: { paddingHorizontal: spacing.row, paddingVertical: 10 },
  shellfishCheck: { paddingHorizontal: spacing.row, paddingTop: spacing.md },
});
