import { OTHER_SPECIES_ID } from '@saltchuck/domain';
import { buildClosure, buildContent } from '@saltchuck/domain/testing';

import { formatCatchNotice } from './formatCatchNotice';

const context = {
  content: buildContent(),
  speciesId: 'coho',
  tripDate: '2026-08-15',
  today: '2026-08-15',
};
const counts = { keptCount: 5, limit: 4, subareaIds: [] };

it.each([
  [
    { type: 'dailyLimit', hasSeveralAnglers: true },
    'This makes 5 coho today. The limit is 4 per angler.',
  ],
  [
    { type: 'crossAreaDailyLimit', otherAreaIds: ['17'] },
    'With your catch in Area 17, this makes 5 coho today. The limit is 4.',
  ],
  [{ type: 'aggregateLimit', label: 'Salmon' }, 'Salmon: this makes 5 today. The limit is 4.'],
  [{ type: 'wildLimit' }, 'This makes 5 wild coho today. The limit is 4.'],
])('states the count and the limit of %j', (notice, expectedText) => {
  expect(formatCatchNotice({ ...counts, ...notice }, context).text).toBe(expectedText);
});

it('names the subareas of a notice that applies to part of an area', () => {
  const notice = { type: 'undersize', lengthCm: 55, minSizeCm: 62, subareaIds: ['17-2'] };

  expect(formatCatchNotice(notice, context)).toMatchObject({
    title: 'Under the minimum size in part of this area',
    text: 'This one is 55 cm. The minimum is 62 cm. Applies in Subarea 17-2.',
  });
});

it('names the affected species of a contamination area, not the species caught', () => {
  const notice = {
    type: 'contamination',
    closures: [buildClosure()],
    affectedSpeciesIds: ['manila-clam'],
  };

  const { text } = formatCatchNotice(notice, { ...context, speciesId: 'dungeness-crab' });

  expect(text).toMatch(/Do not harvest or eat .*clam/);
});

it('titles a closure of OTHER_SPECIES_ID as a closure of all species', () => {
  const notice = { type: 'closure', closures: [buildClosure()] };

  const { title } = formatCatchNotice(notice, { ...context, speciesId: OTHER_SPECIES_ID });

  expect(title).toBe('Closed to all species at this spot');
});

it.each([
  [{ type: 'dailyLimit', ...counts, isWithinPartyLimit: true }, 'Check each angler’s daily limit'],
  [
    { type: 'contamination', closures: [], affectedSpeciesIds: [], isSpeciesListed: false },
    'Contamination closure for other shellfish',
  ],
])('does not title %j as a violation', (notice, expectedTitle) => {
  expect(formatCatchNotice(notice, context).title).toBe(expectedTitle);
});
