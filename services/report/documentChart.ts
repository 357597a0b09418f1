import { computeChartColumns, type CatchReport, type ChartColumn } from '@saltchuck/domain';

import { formatCount, formatKeptAndReleased, formatMonth } from '@/locales/formatReport';
import { i18n } from '@/locales/i18n';

import { renderSectionTitle } from './documentHeader';
import { html, type Html } from './html';

const CHART_SIZE = { width: 710, height: 210 };

function renderColumn({ month, segments, centerX, totalLabelY, monthLabelY }: ChartColumn): Html {
  const rects = segments.map(
    ({ type, rect: { x, y, width, height, rx } }) =>
      html`<rect
        class="${type}"
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        rx="${rx}"
      />`,
  );
  const totalLabel = month.total > 0 && formatCount(month.total);
  return html`${rects}
    <text x="${centerX}" y="${totalLabelY}" font-weight="600">${totalLabel}</text>
    <text x="${centerX}" y="${monthLabelY}">${formatMonth(month.id, 'shortMonth')}</text>`;
}

export function renderChart({ months, bestMonth }: CatchReport): Html {
  const detail =
    bestMonth &&
    i18n.t('report.document.bestMonth', {
      month: formatMonth(bestMonth.id),
      totals: formatKeptAndReleased(bestMonth),
    });
  return html`<section>
    ${renderSectionTitle(i18n.t('report.byMonth'), detail)}
    <svg
      viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}"
      fill="currentColor"
      text-anchor="middle"
    >
      ${computeChartColumns(months, CHART_SIZE).map(renderColumn)}
    </svg>
  </section>`;
}
