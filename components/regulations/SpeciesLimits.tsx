import type { LocationQuery, SpeciesGroup } from '@saltchuck/domain';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesGroupFilter } from '@/components/content/SpeciesGroupFilter';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { SpeciesEntry } from '@/hooks/useSpeciesSummaries';

import { SpeciesLimitRow } from './SpeciesLimitRow';

interface SpeciesLimitsProps {
  entries: SpeciesEntry[];
  query: LocationQuery;
  group: SpeciesGroup | undefined;
  expandedSpeciesId: string | undefined;
  /** Rendered at the top of the expanded row. */
  scrollTarget: ReactNode;
  onSelectGroup: (group: SpeciesGroup | undefined) => void;
  onExpandSpecies: (speciesId: string | undefined) => void;
}

export function SpeciesLimits({
  entries,
  query,
  group,
  expandedSpeciesId,
  scrollTarget,
  onSelectGroup,
  onExpandSpecies,
}: SpeciesLimitsProps): ReactElement {
  const { t } = useTranslation();
  const visibleEntries = entries.filter(({ species }) => !group || species.group === group);
  return (
    <Section title={t('regulations.limits.title')} detail={t('regulations.limits.perAngler')}>
      <SpeciesGroupFilter group={group} onChange={onSelectGroup} />
      <RowGroup inset={0}>
        {visibleEntries.map(({ species, summary }) => {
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
            </Fragment>
          );
        })}
      </RowGroup>
    </Section>
  );
}
