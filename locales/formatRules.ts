import {
  collapseSpecies,
  groupConsecutiveSubareas,
  type Closure,
  type Content,
  type IsoDate,
  type RegulationTerms,
  type SpeciesStatus,
} from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';

import { formatDate } from './formatDates';
import {
  formatList,
  formatLocationNumber,
  formatMidSentence,
  formatSpeciesName,
} from './formatNames';
import { i18n } from './i18n';

const BIVALVE_NAMES = ['clams', 'oysters', 'mussels'] as const;

/** Formats species for use inside a sentence: "lingcod and rockfish", "all finfish". */
export function formatSpeciesList(
  content: Content,
  speciesIds: readonly string[],
  conjunction?: 'and' | 'or',
): string {
  const { setNames, remainingIds } = collapseSpecies(content, speciesIds);
  const speciesNames = remainingIds.map((id) => formatMidSentence(formatSpeciesName(content, id)));
  const setLabels = setNames.flatMap((setName) =>
    (setName === 'bivalves' ? BIVALVE_NAMES : [setName]).map((name) =>
      i18n.t(`rules.speciesSets.${name}`),
    ),
  );
  return formatList([...speciesNames, ...setLabels], conjunction);
}

/** Formats subareas as "19-1 to 19-4, 19-6 and 19-7". */
export function formatSubareaRanges(subareaIds: readonly string[]): string {
  return formatList(
    groupConsecutiveSubareas(subareaIds).flatMap((run) =>
      run.length > 2 ? i18n.t('rules.subareaRange', { first: run[0], last: run.at(-1) }) : run,
    ),
  );
}

/** Formats subareas as "Subarea 19-2" or "Subareas 19-1 to 19-4". */
export function formatSubareas(subareaIds: readonly string[]): string {
  return i18n.t('rules.subareas', {
    count: subareaIds.length,
    ranges: formatSubareaRanges(subareaIds),
  });
}

/** Substitutes non-breaking hyphens, so that a line never ends with "19-" of "19-4". */
export function preventHyphenBreaks(text: string): string {
  return text.replaceAll('-', '\u2011');
}

/** Formats a limit as "4" or "20 kg". */
function formatLimit(limit: number, unit: RegulationTerms['limitUnit']): string {
  return i18n.t(`rules.limits.${unit}`, { limit });
}

/** Formats the size limits as "62–80 cm", "min 62 cm" or "max 112 cm"; `undefined` with none. */
function formatSizeLimit({ minSizeCm: min, maxSizeCm: max }: RegulationTerms): string | undefined {
  if (min && max) return i18n.t('rules.sizes.range', { min, max });
  if (min) return i18n.t('rules.sizes.min', { min });
  return max ? i18n.t('rules.sizes.max', { max }) : undefined;
}

function formatWildLimit({ wildDailyLimit }: RegulationTerms): string | undefined {
  if (wildDailyLimit === undefined) return undefined;
  return wildDailyLimit === 0
    ? i18n.t('rules.hatcheryOnly')
    : i18n.t('rules.wildLimit', { limit: wildDailyLimit });
}

/** Formats a status without its conditions: "2 a day" or "Release only". */
export function formatShortStatus(status: SpeciesStatus): string {
  if (status.type === 'varies') return i18n.t('rules.variesBySubarea');
  if (status.type !== 'open') return i18n.t(`rules.statuses.${status.type}`);
  const { dailyLimit, limitUnit } = status.terms;
  return i18n.t('rules.periods.day', { limit: formatLimit(dailyLimit, limitUnit) });
}

/** Formats a status in one line: "2 a day, hatchery only, min 30 cm" or "Release only". */
export function formatStatus(status: SpeciesStatus): string {
  const conditions =
    status.type === 'open' ? [formatWildLimit(status.terms), formatSizeLimit(status.terms)] : [];
  return compact([formatShortStatus(status), ...conditions]).join(', ');
}

/** Formats what a closure covers: "Part of Subarea 17-12" or "All of Area 21". */
export function formatClosureExtent({ areaId, subareaIds, polygon }: Closure): string {
  const location = subareaIds?.length
    ? formatSubareas(subareaIds)
    : formatLocationNumber({ areaId });
  return i18n.t(`regulations.closures.${polygon ? 'partialExtent' : 'wholeExtent'}`, { location });
}

/** Formats the date that rules are shown for: "Today, Aug 15" or "Sep 1, 2026". */
export function formatRuleDate(date: IsoDate, today: IsoDate): string {
  return date === today
    ? i18n.t('regulations.area.today', { date: formatDate(date, 'monthDay') })
    : formatDate(date);
}

/** Rounds down, so that a closure is never nearer than the text says. */
export function formatDistanceParts(distanceKm: number): { value: string; unit: string } {
  const distanceM = Math.round(distanceKm * 1000);
  if (distanceM < 1000) {
    return {
      value: String(Math.floor(distanceM / 10) * 10),
      unit: i18n.t('rules.distanceUnits.m'),
    };
  }
  const value =
    distanceM < 10_000 ? Math.floor(distanceM / 100) / 10 : Math.floor(distanceM / 1000);
  return { value: String(value), unit: i18n.t('rules.distanceUnits.km') };
}

/** Formats a distance as "450 m", "2.3 km" or "15 km". */
export function formatDistance(distanceKm: number): string {
  const { value, unit } = formatDistanceParts(distanceKm);
  return `${value}\u00a0${unit}`;
}
