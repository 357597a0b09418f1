import {
  findArea,
  findSpecies,
  OTHER_SPECIES_ID,
  type Content,
  type FishingLocation,
} from '@saltchuck/domain';
import { lowerFirst, upperFirst } from 'es-toolkit/string';

import { i18n } from './i18n';

const PROPER_NOUN_PATTERN = /^(Chinook|Dungeness|Manila|Pacific)\b/;

/** Formats an area as "Area 17, Nanaimo", or as "Area 17" when `content` does not name it. */
export function formatAreaName(content: Content | undefined, areaId: string): string {
  const name = content && findArea(content, areaId)?.name;
  return name ? i18n.t('names.namedArea', { areaId, name }) : i18n.t('names.area', { areaId });
}

/** Formats a location as "Subarea 17-12", or as "Area 17" when its subarea is unknown. */
export function formatLocationNumber({ areaId, subareaId }: FishingLocation): string {
  return subareaId ? i18n.t('names.subarea', { subareaId }) : i18n.t('names.area', { areaId });
}

/** Formats a location as "Nanaimo, 17-12", or as "Area 17, Nanaimo" when its subarea is unknown. */
export function formatLocationName(
  content: Content | undefined,
  location: FishingLocation,
): string {
  const { areaId, subareaId } = location;
  if (!subareaId) return formatAreaName(content, areaId);
  const name = content && findArea(content, areaId)?.name;
  return name ? i18n.t('names.namedSubarea', { name, subareaId }) : formatLocationNumber(location);
}

/** A logged species that `content` does not have is named after its id: "Copper rockfish". */
export function formatSpeciesName(content: Content | undefined, speciesId: string): string {
  if (speciesId === OTHER_SPECIES_ID) return i18n.t('names.otherSpecies');
  const species = content && findSpecies(content, speciesId);
  return species?.shortName ?? upperFirst(speciesId.replaceAll('-', ' '));
}

/** Formats a species name for use inside a sentence: "coho", "butter clam", but "Chinook". */
export function formatMidSentence(name: string): string {
  return PROPER_NOUN_PATTERN.test(name) ? name : lowerFirst(name);
}

/** Joins `items` as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length <= 1) return items.join('');
  return i18n.t(`names.list.${conjunction}`, {
    others: items.slice(0, -1).join(', '),
    last: items.at(-1),
  });
}
