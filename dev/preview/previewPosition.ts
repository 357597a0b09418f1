import type { PositionReader, PositionResult } from '@/services/device/position';

/** A `PositionResult` as JSON under this `sessionStorage` key replaces the preview's position. */
export const POSITION_OVERRIDE_KEY = 'preview.position';

const NANAIMO_FIX = { lat: 49.259, lon: -123.992, accuracyM: 10 };

function readBrowserPosition(): Promise<PositionResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ status: 'located', fix: { lat: latitude, lon: longitude, accuracyM: accuracy } }),
      () => resolve({ status: 'noFix' }),
      { timeout: 10_000 },
    ),
  );
}

/** Follows the browser's location permission once it is set; until then, the water off Nanaimo. */
export const readPreviewPosition: PositionReader = async () => {
  const override = sessionStorage.getItem(POSITION_OVERRIDE_KEY);
  if (override) return JSON.parse(override) as PositionResult;

  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'granted') return readBrowserPosition();
  return state === 'denied' ? { status: 'denied' } : { status: 'located', fix: NANAIMO_FIX };
};
