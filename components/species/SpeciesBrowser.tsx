import {
  searchSpecies,
  SPECIES_GROUPS,
  type SpeciesGroup,
  type SpeciesSearchResult,
} from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesGroupFilter } from '@/components/content/SpeciesGroupFilter';
import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import { useContent } from '@/hooks/useContent';

import { SpeciesGrid } from './SpeciesGrid';

function GroupedGrids({ results }: { results: SpeciesSearchResult[] }): ReactElement {
  const { t } = useTranslation();
  const [firstGrid, ...otherGrids] = SPECIES_GROUPS.map((group) => (
    <SpeciesGrid
      key={group}
      title={t(`names.speciesGroups.${group}`)}
      results={results.filter(({ species }) => species.group === group)}
    />
  ));
  return (
    <Column gap="md">
      {firstGrid}
      <Deferred>{otherGrids}</Deferred>
    </Column>
  );
}

export function SpeciesBrowser(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<SpeciesGroup>();
  const matches = searchSpecies(useContent().species, query);
  const results = matches.filter(({ species }) => !group || species.group === group);

  function widenSearch(): void {
    setGroup(undefined);
    if (matches.length === 0) setQuery('');
  }

  return (
    <>
      <Column gap="sm">
        <SearchField label={t('species.search')} value={query} onChangeText={setQuery} />
        <SpeciesGroupFilter group={group} onChange={setGroup} />
        {query.trim() === '' ? (
          <GroupedGrids results={results} />
        ) : (
          <SpeciesGrid title={t('species.results', { count: results.length })} results={results} />
        )}
      </Column>
      {results.length === 0 && (
        <EmptyState
          picture="fish"
          title={t('species.noResults.title')}
          text={t('species.noResults.text')}
          action={{
            label: t(`species.noResults.${matches.length > 0 ? 'searchAllGroups' : 'showAll'}`),
            onPress: widenSearch,
          }}
        />
      )}
    </>
  );
}
