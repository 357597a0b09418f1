import { buildTrip } from '../testing/builders';
import { buildGuideLog } from './guideLog';
import { findSubmitBlocker } from './status';

const TODAY = '2026-08-15';

function listDates(trips) {
  return trips.map(({ date }) => date);
}

describe('buildGuideLog', () => {
  const guideLog = buildGuideLog(
    [
      buildTrip({ guided: true, date: '2026-08-15' }),
      buildTrip({ guided: true, date: '2026-08-08' }),
      buildTrip({ guided: true, date: '2026-08-07' }),
      buildTrip({ guided: true, date: '2026-08-06', guideStatus: 'failed' }),
      buildTrip({ guided: false, date: '2026-08-05' }),
      buildTrip({ guided: true, date: '2026-07-01', guideStatus: 'submitted' }),
      buildTrip({ guided: true, date: '2026-07-02', guideStatus: 'submitted' }),
    ],
    TODAY,
  );

  it('orders pending guided trips by due date', () => {
    expect(listDates(guideLog.pendingTrips)).toEqual([
      '2026-08-06',
      '2026-08-07',
      '2026-08-08',
      '2026-08-15',
    ]);
  });

  it('lists an unsubmitted trip as overdue from the day after its due date', () => {
    expect(listDates(guideLog.overdueTrips)).toEqual(['2026-08-06', '2026-08-07']);
  });

  it('orders submitted trips newest first', () => {
    expect(listDates(guideLog.submittedTrips)).toEqual(['2026-07-02', '2026-07-01']);
  });

  it('counts trips by derived status', () => {
    expect(guideLog.countByStatus).toEqual({ draft: 1, due: 2, failed: 1, submitted: 2 });
  });
});

describe('findSubmitBlocker', () => {
  it.each([
    [{}, undefined],
    [{ clientLicenceNumbers: [] }, 'clientLicencesMissing'],
    [{ date: TODAY }, 'tripUnderWay'],
    [{ syncState: 'conflict' }, 'tripHasConflict'],
  ])('for a trip with %j returns %s', (overrides, expected) => {
    const trip = buildTrip({
      date: '2026-08-14',
      clientLicenceNumbers: ['2648109357'],
      ...overrides,
    });

    expect(findSubmitBlocker(trip, TODAY)).toBe(expected);
  });
});
