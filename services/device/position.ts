import type { PositionFix } from '@saltchuck/domain';
import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';

/** A cold GPS start with no mobile signal takes up to about 30 seconds. */
const FIX_TIMEOUT_MS = 30_000;
const UNKNOWN_ACCURACY_M = 1000;

export type PositionResult =
  | { status: 'located'; fix: PositionFix }
  | { status: 'notAsked' | 'denied' | 'disabled' | 'noFix' };

/** Shows the system's permission prompt only when `canPrompt` is true. Never rejects. */
export type PositionReader = (options: { canPrompt: boolean }) => Promise<PositionResult>;

async function readPosition(canPrompt: boolean): Promise<PositionResult> {
  const permission = canPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return { status: 'notAsked' };
  // Checked before the denial, because iOS reports "denied" while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
  if (!permission.granted) return { status: 'denied' };

  // Android's dialog enables network location, and declining it rejects without trying GPS.
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  const { coords } = await withTimeout(
    () => Location.getCurrentPositionAsync(options),
    FIX_TIMEOUT_MS,
  );
  const accuracyM = coords.accuracy ?? UNKNOWN_ACCURACY_M;
  return { status: 'located', fix: { lat: coords.latitude, lon: coords.longitude, accuracyM } };
}

export const readDevicePosition: PositionReader = ({ canPrompt }) =>
  readPosition(canPrompt).catch(() => ({ status: 'noFix' }));
