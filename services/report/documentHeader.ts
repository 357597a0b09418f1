import type { IsoDate } from '@saltchuck/domain';

import { colors } from '@/constants/theme';
import { formatDate } from '@/locales/formatDates';
import { i18n } from '@/locales/i18n';

import { html, type Html } from './html';

/** Inline, because the print view on iOS cannot load a bundled asset. */
const LOGO = html`<svg width="44" height="44" viewBox="0 0 1024 1024" aria-hidden="true">
  <rect width="1024" height="1024" rx="230" fill="${colors.background}" />
  <g fill="${colors.primary}" transform="translate(-8 44)">
    <path
      d="M882 276C836 216 736 186 636 196C456 214 326 350 276 520C256 588 208 634 146 660C230 662 312 690 376 750C350 686 344 620 376 578C424 516 512 496 616 470C722 444 816 396 870 330L770 314Q820 295 870 298Q896 298 882 276Z"
    />
    <path
      d="M566 222Q490 182 400 192Q398 256 366 310L400 350ZM494 490Q504 560 474 612Q434 578 366 576L400 500ZM636 450Q628 524 578 556Q572 514 548 470Z"
      opacity="0.75"
    />
    <circle cx="790" cy="262" r="18" fill="${colors.background}" />
  </g>
</svg>`;

export function renderHeader(holderName: string, createdOn: IsoDate): Html {
  return html`<header class="row">
    ${LOGO}
    <div class="fill">
      <h2>${i18n.t('common.appName')}</h2>
      <small>${i18n.t('report.document.tagline')}</small>
    </div>
    <div class="fill align-right">
      <h2>${holderName}</h2>
      <small>${i18n.t('report.document.createdOn', { date: formatDate(createdOn) })}</small>
    </div>
  </header>`;
}

export function renderSectionTitle(title: string, detail?: string): Html {
  return html`<div class="row section-title">
    <h2 class="fill">${title}</h2>
    <small>${detail}</small>
  </div>`;
}
