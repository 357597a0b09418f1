import { addDays, getFisheryInstant, type IsoDate } from '@saltchuck/domain';

import { planKept, planReleased, type DatedTripPlan, type TripPlan } from './buildLogbook';
import { FIVE_FINGER, KITTY_COLEMAN } from './locations';

// Nothing is kept that has a closed season, because these trips follow today's date all year.
const MORNING_CHARTER: TripPlan = {
  ...KITTY_COLEMAN,
  clockTimes: ['08:30', '13:30'],
  guided: true,
  anglers: 3,
  clientLicenceNumbers: ['2671190452', '2671190468', '2638845017'],
  catches: [
    planReleased('chinook', { count: 4 }),
    planKept('dungeness-crab', { count: 4 }),
    planKept('kelp-greenling', { lengthCm: 39 }),
  ],
};

const AFTERNOON_CHARTER: TripPlan = {
  ...FIVE_FINGER,
  clockTimes: ['12:15', '16:30'],
  guided: true,
  anglers: 2,
  clientLicenceNumbers: ['2654028713', '2609471186'],
  catches: [planReleased('chinook', { count: 2 }), planKept('rock-sole', { count: 3 })],
};

function markSubmitted(plan: DatedTripPlan): DatedTripPlan {
  const submittedAt = getFisheryInstant(addDays(plan.date, 1), '18:05').toISOString();
  return { ...plan, guideStatus: 'submitted', submittedAt };
}

/** Returns, in order: due, due without client licences, failed, overdue, and two submitted. */
export function planGuideTrips(today: IsoDate): DatedTripPlan[] {
  return [
    { ...MORNING_CHARTER, date: addDays(today, -1) },
    { ...AFTERNOON_CHARTER, date: addDays(today, -3), clientLicenceNumbers: [], catches: [] },
    { ...AFTERNOON_CHARTER, date: addDays(today, -5), guideStatus: 'failed' },
    { ...MORNING_CHARTER, date: addDays(today, -9) },
    markSubmitted({ ...AFTERNOON_CHARTER, date: addDays(today, -14) }),
    markSubmitted({ ...MORNING_CHARTER, date: addDays(today, -20) }),
  ];
}
