import type { SpeciesGroup } from '@saltchuck/domain';
import { groupBy } from 'es-toolkit/array';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeciesGroupFilter } from '@/components/content/SpeciesGroupFilter';
import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import { Deferred } from '@/components/ui/Deferred';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useClosures } from '@/hooks/useClosures';
import { useContent } from '@/hooks/useContent';
import { useSpeciesSummaries } from '@/hooks/useSpeciesSummaries';
import { formatAreaName } from '@/locales/formatNames';

import { AreaHero } from './AreaHero';
import { openClosure } from './areaNavigation';
import { AreaPickers } from './AreaPickers';
import { AreaScrollView, type AreaScrollHandle } from './AreaScrollView';
import { ClosureSections } from './ClosureSections';
import { InsideClosureNotices } from './InsideClosureNotices';
import { LastUpdated } from './LastUpdated';
import { LimitsOverview } from './LimitsOverview';
import type { AreaScreenProps } from './RequireArea';
import { ScrollTarget } from './ScrollTarget';
import { SpeciesGroupCard } from './SpeciesGroupCard';

export function AreaScreen({ area, query, speciesId }: AreaScreenProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const activeClosures = useClosures({ ...query, date: useToday() }).current;
  const entries = useSpeciesSummaries(query);
  const scrollRef = useRef<AreaScrollHandle>(null);
  const limitsRef = useRef<View>(null);
  const [group, setGroup] = useState<SpeciesGroup>();
  const [expandedSpeciesId, setExpandedSpeciesId] = useState(speciesId);
  // A new key remounts the target, which scrolls to a species that is already expanded.
  const [scrollTargetKey, setScrollTargetKey] = useState(0);
  const visibleEntries = entries.filter(({ species }) => !group || species.group === group);
  const entriesByGroup = groupBy(visibleEntries, ({ species }) => species.group);

  function showSpecies(selectedId: string): void {
    setGroup(undefined);
    setExpandedSpeciesId(selectedId);
    setScrollTargetKey(scrollTargetKey + 1);
  }

  function selectGroup(selectedGroup: SpeciesGroup | undefined): void {
    setGroup(selectedGroup);
    setExpandedSpeciesId(undefined);
  }

  /** The first species scrolls with the section's title and filter. */
  function scrollToSpecies(view: View | null): void {
    const isFirst = visibleEntries[0]?.species.id === expandedSpeciesId;
    void scrollRef.current?.scrollToView(isFirst ? limitsRef.current : view);
  }

  return (
    <AreaScrollView ref={scrollRef} query={query}>
      <AreaHero area={area} query={query} />
      <Text role="heading" variant="title">
        {formatAreaName(content, area.id)}
      </Text>
      <AreaPickers area={area} query={query} />
      <StaleContentNotice />
      <InsideClosureNotices
        closures={activeClosures.filter(({ type }) => type === 'closure')}
        onPress={openClosure}
      />
      <LastUpdated />
      <LimitsOverview
        entries={entries}
        onSelectSpecies={showSpecies}
        onShowAll={() => scrollRef.current?.scrollToView(limitsRef.current)}
      />
      <ClosureSections query={query} />
      <View ref={limitsRef} collapsable={false}>
        <Deferred>
          <Section title={t('regulations.limits.title')} detail={t('regulations.limits.perAngler')}>
            <SpeciesGroupFilter group={group} onChange={selectGroup} />
            {Object.entries(entriesByGroup).map(([groupName, groupEntries]) => (
              <SpeciesGroupCard
                key={groupName}
                entries={groupEntries}
                query={query}
                expandedSpeciesId={expandedSpeciesId}
                scrollTarget={<ScrollTarget key={scrollTargetKey} onReady={scrollToSpecies} />}
                onExpandSpecies={setExpandedSpeciesId}
              />
            ))}
          </Section>
        </Deferred>
      </View>
    </AreaScrollView>
  );
}
