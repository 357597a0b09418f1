import type { SpeciesGroup } from '@saltchuck/domain';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import { Deferred } from '@/components/ui/Deferred';
import { Text } from '@/components/ui/Text';
import { useContent } from '@/hooks/useContent';
import { useSpeciesSummaries } from '@/hooks/useSpeciesSummaries';
import { formatAreaName } from '@/locales/formatNames';

import { AreaHero } from './AreaHero';
import { AreaPickers } from './AreaPickers';
import { AreaScrollView, type AreaScrollHandle } from './AreaScrollView';
import { ClosureSections, InsideClosureNotices } from './ClosureSections';
import { LastUpdated } from './LastUpdated';
import { LimitsOverview } from './LimitsOverview';
import type { AreaScreenProps } from './RequireArea';
import { ScrollTarget } from './ScrollTarget';
import { SpeciesLimits } from './SpeciesLimits';

/** Keeps the section's title and filter in view above the first species. */
const SPECIES_SCROLL_MARGIN = 88;

export function AreaScreen({ area, query, speciesId }: AreaScreenProps): ReactElement {
  const content = useContent();
  const entries = useSpeciesSummaries(query);
  const scrollRef = useRef<AreaScrollHandle>(null);
  const limitsRef = useRef<View>(null);
  const [group, setGroup] = useState<SpeciesGroup>();
  const [expandedSpeciesId, setExpandedSpeciesId] = useState(speciesId);
  // A new key remounts the target, which scrolls to a species that is already expanded.
  const [scrollTargetKey, setScrollTargetKey] = useState(0);

  function showSpecies(selectedId: string): void {
    setGroup(undefined);
    setExpandedSpeciesId(selectedId);
    setScrollTargetKey(scrollTargetKey + 1);
  }

  function selectGroup(selectedGroup: SpeciesGroup | undefined): void {
    setGroup(selectedGroup);
    setExpandedSpeciesId(undefined);
  }

  return (
    <AreaScrollView ref={scrollRef} query={query}>
      <AreaHero area={area} query={query} />
      <Text role="heading" variant="title">
        {formatAreaName(content, area.id)}
      </Text>
      <AreaPickers area={area} query={query} />
      <StaleContentNotice />
      <InsideClosureNotices query={query} />
      <LastUpdated />
      <LimitsOverview
        entries={entries}
        onSelectSpecies={showSpecies}
        onShowAll={() => scrollRef.current?.scrollToView(limitsRef.current)}
      />
      <ClosureSections query={query} />
      <View ref={limitsRef} collapsable={false}>
        <Deferred>
          <SpeciesLimits
            entries={entries}
            query={query}
            group={group}
            expandedSpeciesId={expandedSpeciesId}
            scrollTarget={
              <ScrollTarget
                key={scrollTargetKey}
                onReady={(view) => scrollRef.current?.scrollToView(view, SPECIES_SCROLL_MARGIN)}
              />
            }
            onSelectGroup={selectGroup}
            onExpandSpecies={setExpandedSpeciesId}
          />
        </Deferred>
      </View>
    </AreaScrollView>
  );
}
