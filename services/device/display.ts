import { limitAsync } from 'es-toolkit/promise';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'fullBrightness';
const MAX_BRIGHTNESS = 1;

/** iOS has one system-wide level, which outlasts the app. Android overrides it per window. */
let originalIosBrightness: number | undefined;

async function maximizeBrightness(): Promise<void> {
  if (Platform.OS === 'ios') originalIosBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
}

async function restoreBrightness(): Promise<void> {
  if (Platform.OS === 'android') {
    await Brightness.restoreSystemBrightnessAsync();
  } else if (originalIosBrightness !== undefined) {
    await Brightness.setBrightnessAsync(originalIosBrightness);
    originalIosBrightness = undefined;
  }
}

/**
 * Keeps the screen awake at full brightness, or restores both. Calls run in order, and never
 * reject: the screen is still usable without either effect.
 */
export const setFullBrightness = limitAsync(async (isEnabled: boolean): Promise<void> => {
  await Promise.allSettled(
    isEnabled
      ? [maximizeBrightness(), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]
      : [restoreBrightness(), deactivateKeepAwake(KEEP_AWAKE_TAG)],
  );
}, 1);
