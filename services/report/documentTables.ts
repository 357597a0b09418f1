import {
  findArea,
  getCatchLocation,
  getCatchOrigin,
  type Content,
  type ReportEntry,
  type ReportGroup,
} from '@saltchuck/domain';

import { formatDate, formatTime } from '@/locales/formatDates';
import { formatLocationNumber } from '@/locales/formatNames';
import { formatCount, formatFilterValue } from '@/locales/formatReport';
import { i18n } from '@/locales/i18n';

import { renderSectionTitle } from './documentHeader';
import { html, type Html } from './html';

const CATCH_COLUMNS = [
  { name: 'date', width: '14%' },
  { name: 'location', width: '19%' },
  { name: 'species', width: '20%' },
  { name: 'count', width: '15%' },
  { name: 'size', width: '10%' },
  { name: 'notes', width: '22%' },
] as const;

export function renderRankingTable(
  content: Content | undefined,
  groupedBy: 'areaId' | 'speciesId',
  groups: ReportGroup[],
): Html {
  const rows = groups.map(
    ({ id, kept, released, total }) =>
      html`<tr>
        <td>${formatFilterValue(content, groupedBy, id)}</td>
        <td class="align-right">${formatCount(kept)}</td>
        <td class="align-right">${formatCount(released)}</td>
        <td class="align-right"><b>${formatCount(total)}</b></td>
      </tr>`,
  );
  return html`<section class="fill">
    ${renderSectionTitle(i18n.t(`report.rankings.${groupedBy}`))}
    <table>
      <thead>
        <tr>
          <th>${i18n.t(`report.filters.${groupedBy}.label`)}</th>
          <th class="align-right">${i18n.t('logbook.dispositions.kept')}</th>
          <th class="align-right">${i18n.t('logbook.dispositions.released')}</th>
          <th class="align-right">${i18n.t('report.document.total')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}

/** Each cell names its unit, because WebKit prints the table's header on its first page only. */
function renderCatchRow(content: Content | undefined, { trip, catchRecord }: ReportEntry): Html {
  const { speciesId, disposition, count, lengthCm, weightKg, time, notes } = catchRecord;
  const location = getCatchLocation(catchRecord, trip);
  const origin = getCatchOrigin(catchRecord);
  const countLabel = i18n.t(`logbook.totals.${disposition}`, { count });
  return html`<tr>
    <td>${formatDate(trip.date)}<small>${formatTime(time)}</small></td>
    <td>
      ${formatLocationNumber(location)}
      <small>${content && findArea(content, location.areaId)?.name}</small>
    </td>
    <td>
      <b>${formatFilterValue(content, 'speciesId', speciesId)}</b>
      <small>${origin && i18n.t(`logbook.origins.${origin}`)}</small>
    </td>
    <td>
      <span class="swatch ${disposition}"></span>${countLabel}
      <small>${trip.guided && i18n.t('report.document.guided')}</small>
    </td>
    <td>
      <div>${lengthCm && i18n.t('logbook.lengthCm', { lengthCm })}</div>
      <div>${weightKg && i18n.t('logbook.weightKg', { weightKg })}</div>
    </td>
    <td><small class="notes">${notes}</small></td>
  </tr>`;
}

export function renderCatchTable(content: Content | undefined, entries: ReportEntry[]): Html {
  const title = i18n.t('report.document.catches');
  const headerCells = CATCH_COLUMNS.map(
    ({ name, width }) =>
      html`<th style="width: ${width}">${i18n.t(`report.document.columns.${name}`)}</th>`,
  );
  return html`<section>
    ${renderSectionTitle(title, i18n.t('report.document.entryCount', { count: entries.length }))}
    <table aria-label="${title}">
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${entries.map((entry) => renderCatchRow(content, entry))}
      </tbody>
    </table>
  </section>`;
}
