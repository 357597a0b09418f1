import type { Closure, LocationQuery, NearbyClosure } from '@saltchuck/domain';
import { compact, partition, sortBy, uniq } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useClosureDistances, useClosures, useNewClosureCount } from '@/hooks/useClosures';
import { useContent } from '@/hooks/useContent';
import { formatDistance, formatSpeciesList } from '@/locales/formatRules';

import { ClosureRow } from './ClosureRow';
import { CollapsibleRows } from './CollapsibleRows';
import { ShellfishCheck } from './ShellfishCheck';

const COLLAPSED_ROW_COUNTS = { closure: 3, contamination: 2, upcoming: 1 };

interface ClosureSectionProps {
  section: keyof typeof COLLAPSED_ROW_COUNTS;
  closures: Closure[];
  query: LocationQuery;
  distances?: NearbyClosure[];
  children?: ReactNode;
}

function ClosureSection({
  section,
  closures,
  query,
  distances,
  children,
}: ClosureSectionProps): ReactElement {
  const { t } = useTranslation();
  const newCount = useNewClosureCount(closures);
  const entries = sortBy(
    closures.map((closure) => ({
      closure,
      proximity: distances?.find((nearby) => nearby.closure === closure),
    })),
    [({ proximity }) => proximity?.distanceKm ?? Infinity],
  );
  const isSortedByDistance = entries.length > 1 && entries.some(({ proximity }) => proximity);
  const formatProximity = ({ isInside, distanceKm }: NearbyClosure): string =>
    isInside ? t('regulations.closures.inside') : formatDistance(distanceKm);
  const details = compact([
    newCount > 0 && t('regulations.closures.newCount', { total: newCount }),
    isSortedByDistance && t('regulations.closures.nearestFirst'),
  ]);

  return (
    <Section title={t(`regulations.closures.sections.${section}`)} detail={details.join(' · ')}>
      <CollapsibleRows
        collapsedRowCount={COLLAPSED_ROW_COUNTS[section]}
        rows={entries.map(({ closure, proximity }) => (
          <ClosureRow
            key={closure.id}
            closure={closure}
            query={query}
            distanceText={proximity && formatProximity(proximity)}
          />
        ))}
        footer={children}
      />
    </Section>
  );
}

function ShellfishWarning({ closures }: { closures: Closure[] }): ReactElement {
  const { t } = useTranslation();
  const speciesIds = uniq(closures.flatMap((closure) => closure.speciesIds));
  const species = formatSpeciesList(useContent(), speciesIds, 'or');
  return (
    <Column gap="xxs" style={styles.warning}>
      <Text variant="footnote" weight="semibold" color="warning">
        {t('regulations.shellfish.warning', { species })}
      </Text>
      <Text variant="footnote" color="textPrimary">
        {t('regulations.shellfish.risk')}
      </Text>
      <ShellfishCheck />
    </Column>
  );
}

export function ClosureSections({ query }: { query: LocationQuery }): ReactElement {
  const { t } = useTranslation();
  const { current, upcoming } = useClosures(query);
  const distances = useClosureDistances(current);
  const [closures, contaminationAreas] = partition(current, ({ type }) => type === 'closure');

  return (
    <>
      <ClosureSection section="closure" closures={closures} query={query} distances={distances}>
        {closures.length === 0 && (
          <ListRow
            title={t('regulations.closures.noFishingClosures')}
            subtitle={t('regulations.nearby.noneText')}
          />
        )}
      </ClosureSection>
      {contaminationAreas.length > 0 && (
        <ClosureSection
          section="contamination"
          closures={contaminationAreas}
          query={query}
          distances={distances}
        >
          <ShellfishWarning closures={contaminationAreas} />
        </ClosureSection>
      )}
      {upcoming.length > 0 && (
        <ClosureSection section="upcoming" closures={upcoming} query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.row, paddingTop: spacing.md },
});
