import { OTHER_SPECIES_ID } from '../logbook';
import { buildContent, buildRectangle } from '../testing/builders';
import { getNotices } from '../testing/getNotices';

const SPECIES_IDS = buildContent().species.map(({ id }) => id);
const POLYGON = buildRectangle({ west: -123.95, south: 49.2, east: -123.9, north: 49.25 });

describe('closure and partialClosure', () => {
  it.each([
    ['inside', { lat: 49.22, lon: -123.92 }, [{ type: 'closure', severity: 'danger' }]],
    ['outside', { lat: 49.3, lon: -123.92 }, []],
    ['absent', {}, [{ type: 'partialClosure', severity: 'warning' }]],
  ])('evaluates a polygon closure with the pin %s', (_pin, candidate, expected) => {
    expect(getNotices({ closures: [{ polygon: POLYGON }], candidate })).toMatchObject(expected);
  });

  it('applies to a released catch', () => {
    const notices = getNotices({ closures: [{}], candidate: { disposition: 'released' } });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('returns one partialClosure for several closures', () => {
    const notices = getNotices({ closures: [{ polygon: POLYGON }, { subareaIds: ['17-2'] }] });

    expect(notices).toMatchObject([
      { type: 'partialClosure', closures: [{ id: 'closure-0' }, { id: 'closure-1' }] },
    ]);
  });

  it('returns closure when separate closures cover every subarea', () => {
    const notices = getNotices({ closures: [{ subareaIds: ['17-1'] }, { subareaIds: ['17-2'] }] });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('resolves an unknown subarea from the pin', () => {
    const notices = getNotices({
      closures: [{ subareaIds: ['17-1'] }],
      candidate: { lat: 49.3, lon: -123.92 },
    });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('applies a polygon of another area that contains the pin', () => {
    const notices = getNotices({
      closures: [{ areaId: '18', polygon: POLYGON }],
      candidate: { lat: 49.22, lon: -123.92 },
    });

    expect(notices).toMatchObject([{ type: 'closure' }]);
  });

  it('applies a closure of every species to OTHER_SPECIES_ID', () => {
    const notices = getNotices({
      closures: [{ speciesIds: SPECIES_IDS }],
      candidate: { speciesId: OTHER_SPECIES_ID },
    });

    expect(notices).toMatchObject([{ type: 'closure' }, { type: 'regulationMissing' }]);
  });
});

describe('contamination', () => {
  const closures = [{ type: 'contamination', speciesIds: ['manila-clam'], subareaIds: ['17-1'] }];

  it.each([
    ['manila-clam', '17-1', 'danger'],
    ['manila-clam', undefined, 'warning'],
    ['dungeness-crab', '17-1', 'warning'],
  ])('for %s in subarea %s has severity %s', (speciesId, subareaId, severity) => {
    expect(getNotices({ closures, trip: { subareaId }, candidate: { speciesId } })).toMatchObject([
      { type: 'contamination', severity, affectedSpeciesIds: ['manila-clam'] },
    ]);
  });

  it.each([
    ['manila-clam', '17-2'],
    ['lingcod', '17-1'],
  ])('is absent for %s in subarea %s', (speciesId, subareaId) => {
    expect(getNotices({ closures, trip: { subareaId }, candidate: { speciesId } })).toEqual([]);
  });
});
