import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '@/components/ui/Deferred';
import { NoTrips } from '@/components/logbook/NoTrips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCatchReport } from '@/hooks/useCatchReport';
import { useUserStore } from '@/hooks/useStores';

import { ExportFooter } from './ExportFooter';
import { MonthlySection } from './MonthlySection';
import { RankingSection } from './RankingSection';
import { ReportFilterRow } from './ReportFilterRow';
import { TotalsCard } from './TotalsCard';

interface ReportScreenProps {
  header: ReactElement;
}

function FilteredReportScreen({ header }: ReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const refreshLogbook = useUserStore('logbook', (state) => state.refresh);
  const { report, filterOptions, setFilters } = useCatchReport();
  const hasMatch = report.tripCount > 0;

  return (
    <Screen
      header={header}
      footer={hasMatch && <ExportFooter report={report} />}
      onRefresh={refreshLogbook}
    >
      <ReportFilterRow filters={report.filters} options={filterOptions} onChange={setFilters} />
      {hasMatch ? (
        <>
          <TotalsCard report={report} />
          <MonthlySection report={report} />
          <RankingSection groupedBy="areaId" groups={report.topAreas} />
          <Deferred>
            <RankingSection groupedBy="speciesId" groups={report.species} />
          </Deferred>
        </>
      ) : (
        <EmptyState
          picture="filter-off-outline"
          title={t('report.noMatch.title')}
          text={t('report.noMatch.text')}
          action={{ label: t('report.noMatch.action'), onPress: () => setFilters({}) }}
        />
      )}
    </Screen>
  );
}

export function ReportScreen({ header }: ReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasTrips = useUserStore('logbook', (state) => state.trips.length > 0);
  if (hasTrips) return <FilteredReportScreen header={header} />;

  return (
    <Screen header={header}>
      <NoTrips
        picture="chart-bar"
        title={t('report.empty.title')}
        text={t('report.empty.text')}
        action={{
          icon: 'plus',
          label: t('report.empty.action'),
          onPress: () => router.push('/catch/new'),
        }}
      />
    </Screen>
  );
}
