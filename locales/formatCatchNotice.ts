import {
  OTHER_SPECIES_ID,
  type CatchNotice,
  type Closure,
  type Content,
  type IsoDate,
} from '@saltchuck/domain';
import { uniq } from 'es-toolkit/array';

import { formatDate, formatDateRange, formatSeason } from './formatDates';
import {
  formatList,
  formatLocationNumber,
  formatMidSentence,
  formatSpeciesName,
} from './formatNames';
import { formatSpeciesList, formatSubareas } from './formatRules';
import { i18n } from './i18n';

const MAX_CLOSURE_NAME_COUNT = 2;

interface NoticeContext {
  content: Content;
  speciesId: string;
  tripDate: IsoDate;
  today: IsoDate;
}

interface Message {
  title: string;
  text: string;
}

export type NoticeMessage = Message & Pick<CatchNotice, 'severity'>;

const t = i18n.getFixedT(null, 'translation', 'catchEditor.notices');

function formatClosureNames(closures: Closure[]): string {
  const names = uniq(closures.map(({ name }) => name));
  const otherCount = names.length - MAX_CLOSURE_NAME_COUNT;
  if (otherCount <= 0) return formatList(names);
  return formatList([
    ...names.slice(0, MAX_CLOSURE_NAME_COUNT),
    t('otherClosures', { count: otherCount }),
  ]);
}

function formatClosureDates({ name, start, end }: Closure): string {
  return t('closureWithDates', { name, dates: formatDateRange(start, end) });
}

function formatMessage(notice: CatchNotice, context: NoticeContext): Message {
  const { content, speciesId, tripDate, today } = context;
  // Only a closure of every species names OTHER_SPECIES_ID, which has no rules of its own.
  const species =
    speciesId === OTHER_SPECIES_ID
      ? t('allSpecies')
      : formatMidSentence(formatSpeciesName(content, speciesId));
  const day = t(tripDate === today ? 'today' : 'thatDay');

  switch (notice.type) {
    case 'closure':
      return {
        title: t('closure.title', { species }),
        text: notice.closures.map(formatClosureDates).join(' '),
      };
    case 'partialClosure':
      return {
        title: t('partialClosure.title', { species }),
        text: t('partialClosure.text', { closures: formatClosureNames(notice.closures) }),
      };
    case 'contamination': {
      const coverage = notice.isCovered ? 'covered' : 'undecided';
      return {
        title: t(`contamination.${notice.isSpeciesListed ? coverage : 'otherSpecies'}`),
        text: t('contamination.text', {
          closures: formatClosureNames(notice.closures),
          species: formatSpeciesList(content, notice.affectedSpeciesIds, 'or'),
        }),
      };
    }
    case 'retentionProhibited':
      return {
        title: t(`retentionProhibited.${notice.reason}`, { species }),
        text: t('retentionProhibited.text', { date: formatDate(tripDate, 'monthDay') }),
      };
    case 'dailyLimit': {
      const textKey = notice.hasSeveralAnglers ? 'dailyLimit.perAnglerText' : 'dailyLimit.text';
      const titleKey = notice.isWithinPartyLimit ? 'dailyLimit.partyTitle' : 'dailyLimit.title';
      return { title: t(titleKey), text: t(textKey, { ...notice, species, day }) };
    }
    case 'crossAreaDailyLimit': {
      const areas = formatList(
        notice.otherAreaIds.map((areaId) => formatLocationNumber({ areaId })),
      );
      return {
        title: t('crossAreaDailyLimit.title'),
        text: t('crossAreaDailyLimit.text', { ...notice, areas, species, day }),
      };
    }
    case 'stampRequired':
      return {
        title: t('stampRequired.title'),
        text: t('stampRequired.text', { season: formatSeason(notice.season) }),
      };
    default:
      return {
        title: t(`${notice.type}.title`),
        text: t(`${notice.type}.text`, { ...notice, species, day }),
      };
  }
}

export function formatCatchNotice(notice: CatchNotice, context: NoticeContext): NoticeMessage {
  const { severity } = notice;
  const { title, text } = formatMessage(notice, context);
  if (!('subareaIds' in notice) || notice.subareaIds.length === 0) return { severity, title, text };
  return {
    severity,
    title: t('partialTitle', { title }),
    text: t('partialText', { text, subareas: formatSubareas(notice.subareaIds) }),
  };
}
