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

/** Starts with the latest season that has a trip. */
export function useCatchReport(): FilteredReport {
  const trips = useUserStore('logbook', (state) => state.trips);
  const catchesByTripId = useUserStore('logbook', (state) => state.catchesByTripId);

  const filterOptions = useMemo(
    () => listReportFilterOptions({ trips, catchesByTripId }),
    [trips, catchesByTripId],
  );
  const [filters, setFilters] = useState<ReportFilters>({ season: filterOptions.season[0] });
  const report = useMemo(
    () => computeCatchReport({ trips, catchesByTripId }, filters),
    [trips, catchesByTripId, filters],
  );
  return { report, filterOptions, setFilters };
}
