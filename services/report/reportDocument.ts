import type { CatchReport, Content, IsoDate, ReportFilters } from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';

import { formatCount, formatFilterValue, REPORT_FILTER_NAMES } from '@/locales/formatReport';
import { i18n } from '@/locales/i18n';

import { renderChart } from './documentChart';
import { renderHeader } from './documentHeader';
import { DOCUMENT_STYLE } from './documentStyle';
import { renderCatchTable, renderRankingTable } from './documentTables';
import { html, type Html } from './html';

interface DocumentContext {
  content: Content | undefined;
  holderName: string;
  createdOn: IsoDate;
}

function renderFilters(content: Content | undefined, filters: ReportFilters): Html {
  const items = REPORT_FILTER_NAMES.map(
    (filterName) =>
      html`<div class="fill">
        <small>${i18n.t(`report.filters.${filterName}.label`)}</small>
        <b>${formatFilterValue(content, filterName, filters[filterName])}</b>
      </div>`,
  );
  return html`<div class="row filters">${items}</div>`;
}

function renderTotals({ totals, tripCount, guidedTotal }: CatchReport): Html {
  return html`<div class="row totals">
      <div class="fill total">
        <b>${formatCount(totals.kept)}</b>
        <span class="swatch kept"></span>${i18n.t('logbook.dispositions.kept')}
      </div>
      <div class="fill total">
        <b>${formatCount(totals.released)}</b>
        <span class="swatch released"></span>${i18n.t('logbook.dispositions.released')}
      </div>
      <div class="fill total">
        <b>${formatCount(tripCount)}</b>
        ${i18n.t('logbook.summary.trips', { count: tripCount })}
      </div>
    </div>
    <small>${guidedTotal > 0 && i18n.t('report.guidedNote', { guidedTotal })}</small>`;
}

/** Returns a self-contained HTML document: it loads no font, image or script. */
export function renderReportDocument(
  report: CatchReport,
  { content, holderName, createdOn }: DocumentContext,
): string {
  const tables = html`<div class="columns">
      ${renderRankingTable(content, 'areaId', report.topAreas)}
      ${renderRankingTable(content, 'speciesId', report.species)}
    </div>
    ${renderCatchTable(content, report.entries)}`;
  const sections = [
    renderHeader(holderName, createdOn),
    html`<h1>${i18n.t('report.title')}</h1>`,
    renderFilters(content, report.filters),
    renderTotals(report),
    renderChart(report),
    report.entries.length > 0 && tables,
    html`<footer>${i18n.t('report.document.footer')}</footer>`,
  ];

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${i18n.t('report.title')}</title>
        ${DOCUMENT_STYLE}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}

/** Returns a name such as `Saltchuck-catch-report-2026-27-Area-17-coho.pdf`. */
export function getReportFileName({ season, areaId, speciesId }: ReportFilters): string {
  const area = areaId && i18n.t('names.area', { areaId });
  const baseName = compact([i18n.t('report.document.fileName'), season, area, speciesId]).join(' ');
  return `${baseName.replace(/\W+/g, '-')}.pdf`;
}
