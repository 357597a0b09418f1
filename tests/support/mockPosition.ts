import * as Location from 'expo-location';

import type { PositionResult } from '@/services/device/position';

/** Makes expo-location behave so that the production position reader returns `result`. */
export function mockPosition(result: PositionResult): void {
  const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;
  const status = {
    notAsked: UNDETERMINED,
    denied: DENIED,
    disabled: GRANTED,
    noFix: GRANTED,
    located: GRANTED,
  }[result.status];
  const permission = { status, granted: status === GRANTED, canAskAgain: true, expires: 0 };

  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(result.status !== 'disabled');
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(async () => {
    if (result.status !== 'located') throw new Error('Current location is unavailable');
    const { lat, lon, accuracyM } = result.fix;
    return {
      coords: { latitude: lat, longitude: lon, accuracy: accuracyM },
    } as Location.LocationObject;
  });
}
