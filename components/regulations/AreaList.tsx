import { searchAreas, type AreaSearchResult } from '@saltchuck/domain';
import { groupBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useContent } from '@/hooks/useContent';

import { AREA_ROW_TEXT_INSET, AreaRow } from './AreaRow';

function AreaSection({
  title,
  results,
}: {
  title: string;
  results: AreaSearchResult[];
}): ReactElement {
  return (
    <Section title={title}>
      <RowGroup inset={AREA_ROW_TEXT_INSET}>
        {results.map((result) => (
          <AreaRow key={result.area.id} {...result} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function AreasByRegion(): ReactNode {
  const areasByRegion = groupBy(useContent().areas, ({ region }) => region);
  const [firstSection, ...otherSections] = Object.entries(areasByRegion).map(([region, areas]) => (
    <AreaSection key={region} title={region} results={areas.map((area) => ({ area }))} />
  ));
  return (
    <>
      {firstSection}
      <Deferred>{otherSections}</Deferred>
    </>
  );
}

export function AreaSearchResults({
  searchText,
  onClear,
}: {
  searchText: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const results = searchAreas(useContent(), searchText);
  if (results.length > 0) {
    return (
      <AreaSection
        title={t('regulations.search.results', { count: results.length })}
        results={results}
      />
    );
  }
  return (
    <EmptyState
      picture="map-search-outline"
      tone="info"
      title={t('regulations.search.emptyTitle')}
      text={t('regulations.search.emptyText')}
      action={{ variant: 'outlined', label: t('regulations.search.emptyAction'), onPress: onClear }}
    />
  );
}
