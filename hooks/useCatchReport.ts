import {
  computeCatchReport,
  listReportFilterOptions,
  type CatchReport,
  type ReportFilterOptions,
  type ReportFilters,
} from '@saltchuck/domain';
import { useMemo, useState } from 'react';

import { useUserStore } from './useStores';

interface FilteredReport {
  report: CatchReport;
  filterOptions: ReportFilterOptions;
  setFilters: (filters: ReportFilters) => void;
}

/** Until a filter is chosen, follows the latest season, which a restore delivers last. */
export function useCatchReport(): FilteredReport {
  const trips = useUserStore('logbook', (state) => state.trips);
  const catchesByTripId = useUserStore('logbook', (state) => state.catchesByTripId);

  const filterOptions = useMemo(
    () => listReportFilterOptions({ trips, catchesByTripId }),
    [trips, catchesByTripId],
  );
  const [filters, setFilters] = useState<ReportFilters>();
  const [latestSeason] = filterOptions.season;
  const report = useMemo(
    () => computeCatchReport({ trips, catchesByTripId }, filters ?? { season: latestSeason }),
    [trips, catchesByTripId, filters, latestSeason],
  );
  return { report, filterOptions, setFilters };
}
