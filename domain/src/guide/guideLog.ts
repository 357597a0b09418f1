import { orderBy, partition } from 'es-toolkit/array';

import type { IsoDate } from '../common';
import type { Trip } from '../logbook';
import { getGuideStatus, isGuideLogOverdue, type GuideStatus } from './status';

export interface GuideLog {
  /** Ordered by due date, which puts overdue trips first. */
  pendingTrips: Trip[];
  overdueTrips: Trip[];
  /** Newest first. */
  submittedTrips: Trip[];
  countByStatus: Record<GuideStatus, number>;
}

export function buildGuideLog(trips: readonly Trip[], today: IsoDate): GuideLog {
  const guidedTrips = orderBy(
    trips.filter((trip) => trip.guided),
    ['date', 'startTime'],
    ['asc'],
  );
  const [submittedTrips, pendingTrips] = partition(
    guidedTrips,
    (trip) => trip.guideStatus === 'submitted',
  );
  const countByStatus = { draft: 0, due: 0, failed: 0, submitted: 0 };
  for (const trip of guidedTrips) countByStatus[getGuideStatus(trip, today)] += 1;

  return {
    pendingTrips,
    overdueTrips: pendingTrips.filter((trip) => isGuideLogOverdue(trip, today)),
    submittedTrips: submittedTrips.reverse(),
    countByStatus,
  };
}
