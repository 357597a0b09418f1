import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildAggregateLimit,
  buildCatch,
  buildClosure,
  buildRectangle,
  buildRegulation,
  buildTrip,
  buildUser,
} from '@saltchuck/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { DeviceEventEmitter, Linking } from 'react-native';

import { colors } from '@/constants/theme';

import {
  buildPosition,
  CATCH_URL,
  launchApp,
  openCatchEditor,
  readServerLogbook,
  waitForSync,
} from '../support/logbookScreens';
import { logbookServer } from '../support/logbookServer';
import { imagePickerMock, resizeImageMock, saveImageMock } from '../support/mockPhotoPicker';
import { pickChoice } from '../support/pickChoice';
import { enterText, moveAppToForeground, pressControl } from '../support/renderApp';
import { seedLogbook } from '../support/seedLogbook';

describe('catch form', () => {
  it('saves weight "3,5" as 3.5', async () => {
    await openCatchEditor('other-species');

    await enterText('Weight', '3,5');
    await pressControl('Save catch');

    expect((await readServerLogbook()).catches).toMatchObject([
      { speciesId: 'other-species', weightKg: 3.5 },
    ]);
  });

  it('shows field errors for weight "-5" and count "1.5"', async () => {
    await openCatchEditor('lingcod');

    await enterText('Weight', '-5');
    await enterText('Count', '1.5');
    await pressControl('Save catch');

    expect(screen.getByText('Enter more than 0, up to 500 kg.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 99.')).toBeOnTheScreen();
    expect((await readServerLogbook()).catches).toEqual([]);
  });

  it('keeps its values after a failed write and saves them on retry', async () => {
    await openCatchEditor('lingcod');
    await enterText('Length', '80');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressControl('Save catch');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('80');
    await pressControl('Save catch');

    expect((await readServerLogbook()).catches).toMatchObject([{ lengthCm: 80 }]);
  });

  it('saves the enhanced fields of a participant and derives the origin', async () => {
    await openCatchEditor('chinook', { user: buildUser({ enhancedOptIn: true }) });

    await pressControl('Yes', 'radio');
    await enterText('Depth', '38');
    await pickChoice('Gear', 'mooch');
    await pressControl('Save catch');

    expect((await readServerLogbook()).catches).toMatchObject([
      { origin: 'hatchery', enhanced: { adiposeClipped: 'yes', depthM: 38, gear: 'mooch' } },
    ]);
  });

  it('shows when a catch was shared with researchers', async () => {
    const sharedAt = '2026-08-15T16:00:00.000Z';
    const enhanced = {
      adiposeClipped: 'yes',
      gear: 'troll',
      scaleSample: false,
      sharedAt,
    } as const;
    await seedLogbook([buildTrip()], [buildCatch({ enhanced })]);

    await launchApp(CATCH_URL, { user: buildUser({ enhancedOptIn: true }) });

    expect(screen.getByText('Shared today, 9:00 a.m.')).toBeOnTheScreen();
  });

  it('shows the stale-content notice', async () => {
    await launchApp('/');
    await launchApp('/catch/new', { now: '2026-08-25T16:00:00.000Z', network: 'offline' });

    expect(screen.getByText('Regulations may be out of date')).toBeOnTheScreen();
  });
});

describe('catch pin', () => {
  it('pins a position in another area only after the user accepts it', async () => {
    await openCatchEditor('lingcod', { position: buildPosition(48.7, -123.9) });
    expect(screen.getByText('Add a pin')).toBeOnTheScreen();

    await pressControl(/You’re now in Subarea 18-1/);
    await pressControl('Save catch');

    expect(await readServerLogbook()).toMatchObject({
      trips: [{ areaId: '17' }],
      catches: [{ areaId: '18', lat: 48.7 }],
    });
  });

  it('does not pin a coarse fix', async () => {
    const fix = { lat: 49.2, lon: -123.9, accuracyM: 2000 };
    await openCatchEditor('lingcod', { position: { status: 'located', fix } });

    await pressControl(/^Location:/);
    await pressControl('Use my position');

    expect(screen.getByText(/No accurate position yet/)).toBeOnTheScreen();
  });

  it('removes the pin of a saved catch', async () => {
    await seedLogbook([buildTrip()], [buildCatch({ lat: 48.7, lon: -123.9, areaId: '18' })]);
    await launchApp(CATCH_URL);

    await pressControl(/^Location:/);
    await pressControl('Remove pin');
    await pressControl('Save catch');

    expect((await readServerLogbook()).catches[0]).not.toHaveProperty('areaId');
  });
});

describe('catch notices', () => {
  it('is red for a pin inside a polygon closure', async () => {
    const polygon = buildRectangle({ west: -123.92, south: 49.18, east: -123.88, north: 49.22 });
    const rules = { closures: [buildClosure({ polygon, subareaIds: ['17-1'] })] };

    await openCatchEditor('coho', { rules, position: buildPosition(49.2, -123.9) });

    expect(screen.getByText('Closed to coho at this spot')).toHaveStyle({ color: colors.danger });
  });

  it('reports the combined limit for a pink after 2 Chinook and 2 coho', async () => {
    await openCatchEditor('pink', {
      rules: { aggregateLimits: [buildAggregateLimit()] },
      catches: [
        { speciesId: 'chinook', count: 2 },
        { speciesId: 'coho', count: 2 },
      ],
    });

    expect(screen.getByText('All salmon: this makes 5 today. The limit is 4.')).toBeOnTheScreen();
  });

  it('reports the wild limit once the origin is wild', async () => {
    await openCatchEditor('coho', {
      rules: { regulations: [buildRegulation({ speciesId: 'coho', wildDailyLimit: 0 })] },
    });

    await pressControl('Wild', 'radio');

    expect(screen.getByText('This makes 1 wild coho today. The limit is 0.')).toBeOnTheScreen();
  });

  it('collapses to one title and a count while the keyboard is visible', async () => {
    await openCatchEditor('coho', { rules: { closures: [buildClosure()] }, licences: [] });
    const keyboardEvent = { endCoordinates: { screenY: 300, height: 268 } };

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
    expect(screen.getByRole('button', { name: /Closed to coho/ })).toHaveTextContent(/\+2/);
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));

    expect(screen.getByText('Stamp required for salmon')).toBeOnTheScreen();
  });
});

describe('catch photo', () => {
  it('is resized to 1280 px, compressed to 250 KB and uploaded', async () => {
    await openCatchEditor('lingcod');

    await pressControl('Add photo');
    await pressControl('Take photo');
    await pressControl('Save catch');
    await waitForSync();

    expect(resizeImageMock).toHaveBeenCalledWith({ height: 1280 });
    expect(saveImageMock.mock.lastCall).toMatchObject([{ format: 'jpeg', compress: 0.45 }]);
    expect(logbookServer.mediaStore.fileByKey.size).toBe(1);
  });

  it('leaves neither the original nor a downsized copy in the cache', async () => {
    await openCatchEditor('lingcod');

    await pressControl('Add photo');
    await pressControl('Take photo');

    expect(screen.getByLabelText('Photo of the catch')).toBeOnTheScreen();
    expect(Paths.cache.list()).toEqual([]);
  });

  it('disables only the denied source and links to settings', async () => {
    imagePickerMock.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openCatchEditor('lingcod');

    await pressControl('Add photo');
    await pressControl('Take photo');
    await pressControl('Open settings');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'From gallery' })).toBeEnabled();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('enables a source on foreground after it is granted in settings', async () => {
    imagePickerMock.getMediaLibraryPermissionsAsync.mockResolvedValueOnce({
      granted: false,
      canAskAgain: false,
    });
    await openCatchEditor('lingcod');
    await pressControl('Add photo');
    expect(screen.getByRole('button', { name: 'From gallery' })).toBeDisabled();

    await moveAppToForeground();

    expect(screen.getByRole('button', { name: 'From gallery' })).toBeEnabled();
  });
});
