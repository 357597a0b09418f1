import { buildCatch, buildTrip } from '../testing/builders';
import { prefillSurveyAnswers } from './answers';

const JULY = { periodStart: '2026-07-01', periodEnd: '2026-07-31' };

describe('prefillSurveyAnswers', () => {
  it('includes the trips of the first and last day, also without catches', () => {
    const dates = ['2026-08-01', '2026-07-31', '2026-07-01', '2026-06-30'];

    const { trips } = prefillSurveyAnswers(
      JULY,
      dates.map((date) => buildTrip({ date })),
      {},
    );

    expect(trips).toMatchObject([
      { date: '2026-07-01', catches: [] },
      { date: '2026-07-31', catches: [] },
    ]);
  });

  it('sums counts by species and disposition', () => {
    const trip = buildTrip({ date: '2026-07-04' });
    const catches = [
      buildCatch({ speciesId: 'coho', count: 1 }),
      buildCatch({ speciesId: 'chinook', count: 2, disposition: 'released' }),
      buildCatch({ speciesId: 'coho', count: 5 }),
    ];

    expect(prefillSurveyAnswers(JULY, [trip], { [trip.id]: catches }).trips[0].catches).toEqual([
      { speciesId: 'chinook', kept: 0, released: 2 },
      { speciesId: 'coho', kept: 6, released: 0 },
    ]);
  });

  it('reports a catch under the area of its pin', () => {
    const trip = buildTrip({ date: '2026-07-04', areaId: '17' });

    const { trips } = prefillSurveyAnswers(JULY, [trip], {
      [trip.id]: [buildCatch({ areaId: '18' })],
    });

    expect(trips).toMatchObject([
      { areaId: '17', catches: [] },
      { areaId: '18', catches: [{ speciesId: 'chinook', kept: 1 }] },
    ]);
  });

  it('leaves hasFished unanswered when the only trip is guided', () => {
    const trip = buildTrip({ date: '2026-07-04', guided: true });

    expect(prefillSurveyAnswers(JULY, [trip], {})).toEqual({ hasFished: undefined, trips: [] });
  });
});
