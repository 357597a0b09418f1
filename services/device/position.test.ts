import * as Location from 'expo-location';

import { mockPosition } from '@/tests/support/mockPosition';

import { readDevicePosition } from './position';

const fix = { lat: 49.22, lon: -123.9, accuracyM: 10 };

beforeEach(() => mockPosition({ status: 'located', fix }));

it('returns the coordinates and their accuracy', async () => {
  expect(await readDevicePosition({ canPrompt: false })).toEqual({ status: 'located', fix });
});

it.each([
  [true, 1],
  [false, 0],
])('with canPrompt %s requests permission %i time(s)', async (canPrompt, expectedCount) => {
  await readDevicePosition({ canPrompt });

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

it('returns disabled, not denied, while location services are off', async () => {
  mockPosition({ status: 'denied' });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await readDevicePosition({ canPrompt: true })).toEqual({ status: 'disabled' });
});

it('substitutes 1000 m for a null accuracy', async () => {
  mockPosition({ status: 'located', fix: { ...fix, accuracyM: null } });

  expect((await readDevicePosition({ canPrompt: false })).fix.accuracyM).toBe(1000);
});

it.each([
  'requestForegroundPermissionsAsync',
  'hasServicesEnabledAsync',
  'getCurrentPositionAsync',
])('returns noFix when %s rejects', async (functionName) => {
  Location[functionName].mockRejectedValueOnce(new Error('Native call failed'));

  expect(await readDevicePosition({ canPrompt: true })).toEqual({ status: 'noFix' });
});

it('returns noFix after the 30 s timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));

  const result = readDevicePosition({ canPrompt: false });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: 'noFix' });
});
