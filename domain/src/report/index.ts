export {
  computeCatchReport,
  type CatchReport,
  type ReportEntry,
  type ReportFilters,
  type ReportGroup,
  type ReportTotals,
} from './catchReport';
export { computeChartColumns, type ChartColumn } from './chartLayout';
export { listReportFilterOptions, type ReportFilterOptions } from './filterOptions';
