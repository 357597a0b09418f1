import { buildCatch, buildTrip } from '../testing/builders';
import type { Catch } from './schemas';
import {
  createTripFormSchema,
  getTripFormValues,
  moveCatchesToDate,
  type TripFormValues,
} from './tripForm';

/** 9:00 a.m. in British Columbia. */
const now = new Date('2026-08-15T16:00:00Z');

function listInvalidFields(overrides: Partial<TripFormValues>, catches: Catch[] = []) {
  const values = { ...getTripFormValues(buildTrip()), ...overrides };
  const { error } = createTripFormSchema(catches, now).safeParse(values);
  return error?.issues.flatMap(({ path }) => path) ?? [];
}

describe('createTripFormSchema', () => {
  it.each([
    [{ date: '2026-08-16' }, 'date'],
    [{ startTime: '09:01' }, 'startTime'],
    [{ endTime: '09:01' }, 'endTime'],
    [{ startTime: '06:00', endTime: '05:59' }, 'endTime'],
    [{ anglers: '0' }, 'anglers'],
    [{ anglers: '1.5' }, 'anglers'],
    [{ tripLocation: { areaId: '' } }, 'tripLocation'],
  ])('rejects %j', (overrides, fieldName) => {
    expect(listInvalidFields(overrides)).toEqual([fieldName]);
  });

  it('accepts an evening endTime on an earlier date', () => {
    expect(listInvalidFields({ date: '2026-08-14', endTime: '23:59' })).toEqual([]);
  });

  it('rejects a date that moves a catch into the future', () => {
    const eveningCatch = buildCatch({ time: '2026-08-14T02:00:00.000Z' });

    expect(listInvalidFields({ date: '2026-08-15' }, [eveningCatch])).toEqual(['date']);
  });
});

describe('moveCatchesToDate', () => {
  it('keeps the wall-clock time across a change of UTC offset', () => {
    const catches = [buildCatch({ time: '2026-08-15T16:00:00.000Z' })];

    expect(moveCatchesToDate(catches, '2026-01-10')[0]?.time).toBe('2026-01-10T17:00:00.000Z');
  });
});
