import { groupBy } from 'es-toolkit/array';

import { buildCatch, buildTrip } from '../testing/builders';
import { computeCatchReport } from './catchReport';
import { listReportFilterOptions } from './filterOptions';

function buildLogbook(tripFields, catchFields = []) {
  return {
    trips: tripFields.map((fields) => buildTrip(fields)),
    catchesByTripId: groupBy(
      catchFields.map((fields) => buildCatch(fields)),
      ({ tripId }) => tripId,
    ),
  };
}

describe('computeCatchReport', () => {
  it('sums counts by disposition', () => {
    const logbook = buildLogbook(
      [{}],
      [{ count: 1 }, { count: 5 }, { count: 2, disposition: 'released' }],
    );

    expect(computeCatchReport(logbook, {}).totals).toEqual({ kept: 6, released: 2, total: 8 });
  });

  it('counts a trip without a catch as one trip with a total of 0', () => {
    expect(computeCatchReport(buildLogbook([{}]), {})).toMatchObject({
      tripCount: 1,
      totals: { total: 0 },
      bestMonth: undefined,
      topAreas: [],
    });
  });

  it.each([
    ['2025-26', 2],
    ['2026-27', 3],
    [undefined, 5],
  ])('splits March 31 from April 1: season %s has a total of %i', (season, expectedTotal) => {
    const logbook = buildLogbook(
      [
        { id: 'march', date: '2026-03-31' },
        { id: 'april', date: '2026-04-01' },
      ],
      [
        { tripId: 'march', count: 2 },
        { tripId: 'april', count: 3 },
      ],
    );

    expect(computeCatchReport(logbook, { season }).totals.total).toBe(expectedTotal);
  });

  it("assigns a catch to the month of its trip's date, not of its UTC time", () => {
    const logbook = buildLogbook([{ date: '2026-03-31' }], [{ time: '2026-04-01T06:30:00.000Z' }]);

    const { months } = computeCatchReport(logbook, {});

    expect(months.map(({ total }) => total)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  });

  it('sums a month over all seasons to find bestMonth', () => {
    const logbook = buildLogbook(
      [
        { id: 'a', date: '2026-08-01' },
        { id: 'b', date: '2026-07-01' },
        { id: 'c', date: '2025-07-01' },
      ],
      [
        { tripId: 'a', count: 3 },
        { tripId: 'b', count: 2 },
        { tripId: 'c', count: 2 },
      ],
    );

    expect(computeCatchReport(logbook, {}).bestMonth).toMatchObject({ id: '07', total: 4 });
  });

  it.each([
    ['17', 1, 1],
    ['18', 4, 1],
    ['19', 0, 0],
  ])("filters by the catch's own area: Area %s has a total of %i", (areaId, total, tripCount) => {
    const logbook = buildLogbook([{ areaId: '17' }], [{ count: 1 }, { count: 4, areaId: '18' }]);

    expect(computeCatchReport(logbook, { areaId })).toMatchObject({ totals: { total }, tripCount });
  });

  it('counts only the trips that have the selected species', () => {
    const logbook = buildLogbook(
      [{ id: 'a' }, { id: 'b' }],
      [
        { tripId: 'a', speciesId: 'coho', count: 2 },
        { tripId: 'b', speciesId: 'pink' },
      ],
    );

    expect(computeCatchReport(logbook, { speciesId: 'coho' })).toMatchObject({
      tripCount: 1,
      totals: { total: 2 },
    });
  });

  it('ranks species by summed count, not by number of entries', () => {
    const logbook = buildLogbook(
      [{}],
      [{ speciesId: 'coho' }, { speciesId: 'coho' }, { speciesId: 'pink', count: 3 }],
    );

    expect(computeCatchReport(logbook, {}).species.map(({ id }) => id)).toEqual(['pink', 'coho']);
  });

  it('limits topAreas to the five largest', () => {
    const logbook = buildLogbook(
      [{}],
      [1, 2, 3, 4, 5, 6].map((count) => ({ count, areaId: String(count) })),
    );

    const { topAreas } = computeCatchReport(logbook, {});

    expect(topAreas.map(({ id }) => id)).toEqual(['6', '5', '4', '3', '2']);
  });

  it('includes guided trips and reports their share', () => {
    const logbook = buildLogbook(
      [{ id: 'guided', guided: true }, { id: 'personal' }],
      [{ tripId: 'guided', count: 4 }, { tripId: 'personal' }],
    );

    expect(computeCatchReport(logbook, {})).toMatchObject({ totals: { total: 5 }, guidedTotal: 4 });
  });
});

describe('listReportFilterOptions', () => {
  it('lists the distinct values of trips and catches in display order', () => {
    const logbook = buildLogbook(
      [
        { date: '2025-08-01', areaId: '121' },
        { id: 'later', date: '2026-08-01', areaId: '17' },
      ],
      [{ speciesId: 'pink', areaId: '2' }, { speciesId: 'coho' }, { speciesId: 'coho' }],
    );

    expect(listReportFilterOptions(logbook)).toEqual({
      season: ['2026-27', '2025-26'],
      areaId: ['2', '17', '121'],
      speciesId: ['coho', 'pink'],
    });
  });
});
