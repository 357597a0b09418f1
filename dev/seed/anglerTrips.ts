import { addDays, countDaysBetween, type IsoDate } from '@saltchuck/domain';
import { range } from 'es-toolkit/math';

import { planKept, planReleased, type DatedTripPlan, type TripPlan } from './buildLogbook';
import { BIG_BANK, DEPARTURE_BAY, FIVE_FINGER, KITTY_COLEMAN } from './locations';

const RECENT_DAYS_AGO = [2, 6];
const TRIP_INTERVAL_DAY_COUNT = 13;

/** Chinook is release-only in April, and lingcod has not opened. */
const APRIL_PLANS: TripPlan[] = [
  {
    ...DEPARTURE_BAY,
    clockTimes: ['10:00', '14:30'],
    anglers: 2,
    catches: [planKept('dungeness-crab', { count: 3 }), planReleased('red-rock-crab')],
  },
  {
    ...KITTY_COLEMAN,
    clockTimes: ['09:10', '12:45'],
    catches: [planReleased('chinook', { lengthCm: 53 })],
  },
  { ...FIVE_FINGER, clockTimes: ['13:00', '15:20'], catches: [] },
];

const WINTER_PLANS: TripPlan[] = [
  {
    ...FIVE_FINGER,
    clockTimes: ['08:40', '13:15'],
    catches: [
      planKept('chinook', {
        lengthCm: 68,
        weightKg: 4.6,
        notes: 'Green glow spoon, just off the bottom.',
      }),
      planReleased('chinook', { count: 2, notes: 'Both undersize.' }),
      planKept('dungeness-crab', { count: 2 }),
    ],
  },
  ...APRIL_PLANS,
];

const SPRING_PLANS: TripPlan[] = [
  {
    ...FIVE_FINGER,
    clockTimes: ['06:15', '11:30'],
    catches: [
      planKept('lingcod', { lengthCm: 76, notes: 'White jig at slack tide.' }),
      planReleased('copper-rockfish', { count: 2, notes: 'Sent down with the descender.' }),
    ],
  },
  {
    ...KITTY_COLEMAN,
    clockTimes: ['05:45', '10:50'],
    anglers: 2,
    catches: [planReleased('chinook', { count: 3 }), planKept('kelp-greenling', { lengthCm: 36 })],
  },
  {
    ...BIG_BANK,
    clockTimes: ['05:30', '15:00'],
    anglers: 3,
    catches: [
      planKept('halibut', { lengthCm: 92, weightKg: 10.2 }),
      planReleased('spiny-dogfish', { count: 4 }),
    ],
  },
];

const SUMMER_PLANS: TripPlan[] = [
  {
    ...KITTY_COLEMAN,
    clockTimes: ['06:00', '12:10'],
    anglers: 2,
    catches: [
      planKept('chinook', { lengthCm: 73, weightKg: 5.9, notes: 'Anchovy at first light.' }),
      planKept('coho', { lengthCm: 54, origin: 'hatchery' }),
      planReleased('coho', { count: 4, origin: 'wild' }),
    ],
  },
  {
    ...FIVE_FINGER,
    clockTimes: ['16:30', '19:45'],
    catches: [
      planKept('pink', { count: 2 }),
      planReleased('coho', { count: 3, origin: 'wild' }),
      planKept('dungeness-crab', { count: 2 }),
    ],
  },
];

function getPlansInSeason(date: IsoDate): TripPlan[] {
  const month = Number(date.slice(5, 7));
  if (month === 4) return APRIL_PLANS;
  if (month < 4 || month > 9) return WINTER_PLANS;
  return month < 8 ? SPRING_PLANS : SUMMER_PLANS;
}

function varyLengths({ catches, ...plan }: TripPlan, extraLengthCm: number): TripPlan {
  return {
    ...plan,
    catches: catches.map((entry) => ({
      ...entry,
      lengthCm: entry.lengthCm && entry.lengthCm + extraLengthCm,
    })),
  };
}

/** Plans trips from `firstDate` to two days ago, newest first, rotating through each season's plans. */
export function planAnglerTrips(firstDate: IsoDate, today: IsoDate): DatedTripPlan[] {
  const earlierDaysAgo = range(
    TRIP_INTERVAL_DAY_COUNT,
    countDaysBetween(firstDate, today),
    TRIP_INTERVAL_DAY_COUNT,
  );
  return [...RECENT_DAYS_AGO, ...earlierDaysAgo].flatMap((daysAgo, index) => {
    const date = addDays(today, -daysAgo);
    const plans = getPlansInSeason(date);
    const plan = plans[index % plans.length];
    return plan ? [{ ...varyLengths(plan, index % 7), date }] : [];
  });
}
