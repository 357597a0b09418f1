import { detectArea, evaluateCatch, getSpeciesSummary, searchAreas } from '@saltchuck/domain';
import { buildCatch, buildLicence, buildTrip, buildUuid } from '@saltchuck/domain/testing';

import { loadContent } from '../admin/loadContent';
// The coordinates are model-recalled, not surveyed. `id` is the subarea, or the area where that is unknown.
import knownSpots from './knownSpots.json';

let content;

beforeAll(async () => {
  content = await loadContent(['content', 'dev/content']);
});

describe('areas of the sample content', () => {
  it('detects Area 17 at 49.22, -123.80', () => {
    expect(detectArea(content, { lat: 49.22, lon: -123.8 }).areaId).toBe('17');
  });

  it.each(knownSpots)('detects $id at $name', ({ lat, lon, id }) => {
    const { areaId, subareaId } = detectArea(content, { lat, lon });

    expect([areaId, subareaId]).toContain(id);
  });

  it.each([
    ['17-12', '17'],
    ['nanaimo', '17'],
    ['Sooke', '20'],
  ])('for the search "%s" ranks Area %s first', (text, expectedAreaId) => {
    expect(searchAreas(content, text)[0].area.id).toBe(expectedAreaId);
  });
});

describe('closures of the sample content', () => {
  it('leaves Chinook open in all of 17-12, the subarea of the preview', () => {
    const query = { speciesId: 'chinook', areaId: '17', subareaId: '17-12', date: '2026-12-26' };

    expect(getSpeciesSummary(content, query).type).toBe('open');
  });

  it('locates Thormanby Islands in Area 16 only', () => {
    const closures = content.closures.filter(({ name }) => name === 'Thormanby Islands');

    expect(closures.map(({ areaId }) => areaId)).toEqual(['16']);
  });
});

describe('limits of the sample content', () => {
  function getNotices(tripFields, savedCatches, candidateFields) {
    return evaluateCatch({
      content,
      licences: [buildLicence()],
      trips: [buildTrip({ date: '2026-12-26', ...tripFields })],
      catches: savedCatches.map((fields, index) => buildCatch({ id: buildUuid(index), ...fields })),
      candidateCatch: buildCatch(candidateFields),
    });
  }

  it('warns on 1 pink after 2 Chinook and 2 coho', () => {
    const savedCatches = [
      { speciesId: 'chinook', count: 2 },
      { speciesId: 'coho', count: 2 },
    ];

    expect(getNotices({ areaId: '17' }, savedCatches, { speciesId: 'pink' })).toContainEqual(
      expect.objectContaining({ type: 'aggregateLimit', keptCount: 5, limit: 4 }),
    );
  });

  it('warns on 1 crab in Area 18 after 4 in Area 17', () => {
    const speciesId = 'dungeness-crab';
    const savedCatches = [{ speciesId, count: 4, areaId: '17' }];

    expect(getNotices({ areaId: '18' }, savedCatches, { speciesId })).toContainEqual(
      expect.objectContaining({ type: 'crossAreaDailyLimit', keptCount: 5, limit: 4 }),
    );
  });

  it.each([
    ['19-3', []],
    ['19-5', [{ type: 'undersize', minSizeCm: 62 }]],
  ])('evaluates a 55 cm Chinook in %s', (subareaId, expected) => {
    const notices = getNotices({ areaId: '19', subareaId }, [], { lengthCm: 55 });

    // Without a pin, any polygon closure in the subarea adds a notice that is unrelated to limits.
    expect(notices.filter(({ type }) => type !== 'partialClosure')).toMatchObject(expected);
  });
});
