import {
  buildClosure,
  buildContent,
  buildRegulation,
  buildSpecies,
} from '@saltchuck/domain/testing';

import {
  formatClosureExtent,
  formatDistance,
  formatSpeciesList,
  formatStatus,
  formatSubareaRanges,
} from './formatRules';

describe('formatSpeciesList', () => {
  const content = buildContent({
    species: [
      ...buildContent().species,
      buildSpecies({ id: 'black-rockfish', shortName: 'Black rockfish' }),
      buildSpecies({ id: 'herring', shortName: 'Herring', group: 'other' }),
      buildSpecies({
        id: 'blue-mussel',
        shortName: 'Blue mussel',
        group: 'shellfish',
        isBivalve: true,
      }),
    ],
  });
  const salmon = ['chinook', 'coho', 'pink'];
  const rockfish = ['copper-rockfish', 'black-rockfish'];
  const groundfish = ['halibut', 'lingcod', ...rockfish];
  const bivalves = ['manila-clam', 'blue-mussel'];

  it.each([
    ['salmon', salmon],
    ['Chinook and coho', ['chinook', 'coho']],
    ['lingcod and rockfish', ['lingcod', ...rockfish]],
    ['salmon and groundfish', [...salmon, ...groundfish]],
    ['all finfish', [...salmon, ...groundfish, 'herring']],
    ['clams, oysters and mussels', bivalves],
    ['Manila clam', ['manila-clam']],
    ['Dungeness crab', ['dungeness-crab']],
    ['all species', [...salmon, ...groundfish, 'herring', ...bivalves, 'dungeness-crab']],
  ])('returns "%s"', (expected, speciesIds) => {
    expect(formatSpeciesList(content, speciesIds)).toBe(expected);
  });
});

describe('formatSubareaRanges', () => {
  it.each([
    [['19-1', '19-2', '19-3', '19-4'], '19-1 to 19-4'],
    [['19-1', '19-2', '19-4'], '19-1, 19-2 and 19-4'],
    [['19-10', '19-2', '19-9', '19-11'], '19-2 and 19-9 to 19-11'],
    [['19-1', '19-2', '20-3'], '19-1, 19-2 and 20-3'],
  ])('formats %j as "%s"', (subareaIds, expected) => {
    expect(formatSubareaRanges(subareaIds)).toBe(expected);
  });
});

describe('formatStatus', () => {
  it.each([
    [{ dailyLimit: 1, minSizeCm: 62, maxSizeCm: 80 }, '1 a day, 62–80 cm'],
    [{ dailyLimit: 2, wildDailyLimit: 0, minSizeCm: 30 }, '2 a day, hatchery only, min 30 cm'],
    [{ dailyLimit: 4, wildDailyLimit: 1 }, '4 a day, at most 1 wild'],
    [{ dailyLimit: 2, maxSizeCm: 112 }, '2 a day, max 112 cm'],
    [{ dailyLimit: 20, limitUnit: 'kg' as const }, '20 kg a day'],
  ])('formats %j as "%s"', (terms, expected) => {
    expect(formatStatus({ type: 'open', terms: buildRegulation(terms) })).toBe(expected);
  });
});

describe('formatClosureExtent', () => {
  it.each([
    ['All of Area 17', {}],
    ['All of Subarea 17-2', { subareaIds: ['17-2'] }],
    [
      'Part of Subarea 17-2',
      { subareaIds: ['17-2'], polygon: { type: 'Polygon' as const, coordinates: [] } },
    ],
  ])('returns "%s"', (expected, overrides) => {
    expect(formatClosureExtent(buildClosure(overrides))).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    [0.459, '450\u00a0m'],
    [2.39, '2.3\u00a0km'],
    [15.9, '15\u00a0km'],
  ])('rounds %d km down to "%s"', (distanceKm, expected) => {
    expect(formatDistance(distanceKm)).toBe(expected);
  });
});
