import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Catch, type Content, type Trip } from '@saltchuck/domain';
import {
  buildAggregateLimit,
  buildCatch,
  buildClosure,
  buildContent,
  buildRectangle,
  buildRegulation,
  buildTrip,
  buildUser,
  buildUuid,
} from '@saltchuck/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { DeviceEventEmitter, Linking } from 'react-native';

import { colors } from '@/constants/theme';

import type { PhoneOptions } from '../support/launchStores';
import { buildPosition, CATCH_URL, launchApp, readServerLogbook } from '../support/logbookScreens';
import { logbookServer } from '../support/logbookServer';
import {
  imagePickerMock,
  mockPendingPhoto,
  resizeImageMock,
  saveImageMock,
} from '../support/mockPhotoPicker';
import { pickChoice } from '../support/pickChoice';
import { enterText, moveAppToForeground, pressControl } from '../support/renderApp';
import { seedLogbook } from '../support/seedLogbook';

interface EditorOptions extends Pick<PhoneOptions, 'position' | 'user' | 'licences'> {
  rules?: Partial<Content>;
  trip?: Partial<Trip>;
  catches?: Partial<Catch>[];
}

/** Opens a new catch of `speciesId` on a trip under way in Area 17. */
async function openEditor(
  speciesId: string,
  { rules, trip, catches = [], ...options }: EditorOptions = {},
) {
  await seedLogbook(
    [buildTrip(trip)],
    catches.map((overrides, index) => buildCatch({ id: buildUuid(2000 + index), ...overrides })),
  );
  await launchApp('/catch/new', { content: buildContent(rules), ...options });
  await pickChoice('All species', speciesId);
}

describe('logging a catch from Home', () => {
  const position = buildPosition(49.2, -123.9);

  async function logLingcod() {
    await pressControl('Log catch');
    await pressControl('Lingcod', 'radio');
    await pressControl('Save catch');
  }

  it('takes three taps and creates the trip in the detected area while requests stall', async () => {
    await launchApp('/');
    await launchApp('/', { position, network: 'stalled' });

    await logLingcod();

    expect(screen.getByText('Subarea 17-1 · 1 kept')).toBeOnTheScreen();
  });

  it('starts a new trip after midnight', async () => {
    await seedLogbook([buildTrip({ date: '2026-08-15' })]);
    await launchApp('/', { position, now: '2026-08-16T07:05:00.000Z' });

    await logLingcod();

    expect(readServerLogbook().trips.map(({ date }) => date)).toEqual(['2026-08-15', '2026-08-16']);
  });

  it('asks for the area when the position is on a boundary', async () => {
    await launchApp('/', { position: buildPosition(49.0001, -123.9) });

    await logLingcod();
    expect(screen.getByText('You’re close to a boundary.')).toBeOnTheScreen();
    await pressControl('Subarea 18-1', 'radio');
    await pressControl('Save catch');

    expect(readServerLogbook().trips).toMatchObject([{ areaId: '18', subareaId: '18-1' }]);
  });

  it('hides the nearby subareas once another area is chosen', async () => {
    const fix = { lat: 49.3, lon: -123.75, accuracyM: 3000 };
    await launchApp('/catch/new', { position: { status: 'located', fix } });
    expect(screen.getByRole('radio', { name: 'Subarea 17-1' })).toBeOnTheScreen();

    await pickChoice('Area', '18');

    expect(screen.queryByRole('radio', { name: 'Subarea 17-1' })).toBeNull();
  });

  it('asks for the area when location permission is denied', async () => {
    await launchApp('/', { position: { status: 'denied' } });

    await logLingcod();
    expect(screen.getByText('Choose the area you fished.')).toBeOnTheScreen();
    await pickChoice('Area', '18');
    await pressControl('Save catch');

    expect(screen.getByText('Area 18 · 1 kept')).toBeOnTheScreen();
  });

  it('accepts a typed area number before the first content download', async () => {
    await launchApp('/', { network: 'stalled' });

    await logLingcod();
    await enterText('Area', '17');
    await pressControl('Save catch');

    expect(screen.getByText('Area 17 · 1 kept')).toBeOnTheScreen();
  });
});

describe('catch form', () => {
  it('saves weight "3,5" as 3.5', async () => {
    await openEditor('other-species');

    await enterText('Weight', '3,5');
    await pressControl('Save catch');

    expect(readServerLogbook().catches).toMatchObject([
      { speciesId: 'other-species', weightKg: 3.5 },
    ]);
  });

  it('shows field errors for weight "-5" and count "1.5"', async () => {
    await openEditor('lingcod');

    await enterText('Weight', '-5');
    await enterText('Count', '1.5');
    await pressControl('Save catch');

    expect(screen.getByText('Enter more than 0, up to 500 kg.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 99.')).toBeOnTheScreen();
    expect(readServerLogbook().catches).toEqual([]);
  });

  it('keeps its values after a failed write and saves them on retry', async () => {
    await openEditor('lingcod');
    await enterText('Length', '80');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressControl('Save catch');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('80');
    await pressControl('Save catch');

    expect(readServerLogbook().catches).toMatchObject([{ lengthCm: 80 }]);
  });

  it('pins a position in another area only after the user accepts it', async () => {
    await openEditor('lingcod', { position: buildPosition(48.7, -123.9) });
    expect(screen.getByText('Add a pin')).toBeOnTheScreen();

    await pressControl(/You’re now in Subarea 18-1/);
    await pressControl('Save catch');

    expect(readServerLogbook()).toMatchObject({
      trips: [{ areaId: '17' }],
      catches: [{ areaId: '18', lat: 48.7 }],
    });
  });

  it('does not pin a coarse fix', async () => {
    const fix = { lat: 49.2, lon: -123.9, accuracyM: 2000 };
    await openEditor('lingcod', { position: { status: 'located', fix } });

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

    expect(readServerLogbook().catches[0]).not.toHaveProperty('areaId');
  });

  it('saves the enhanced fields of a participant and derives the origin', async () => {
    await openEditor('chinook', { user: buildUser({ enhancedOptIn: true }) });

    await pressControl('Yes', 'radio');
    await enterText('Depth', '38');
    await pickChoice('Gear', 'mooch');
    await pressControl('Save catch');

    expect(readServerLogbook().catches).toMatchObject([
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

describe('catch notices', () => {
  const polygon = buildRectangle({ west: -123.92, south: 49.18, east: -123.88, north: 49.22 });
  const closureRules = { closures: [buildClosure({ polygon, subareaIds: ['17-1'] })] };
  const sizeRules = {
    regulations: [
      buildRegulation({ subareaIds: ['17-1'], minSizeCm: 45 }),
      buildRegulation({ subareaIds: ['17-2'], minSizeCm: 62 }),
    ],
  };

  it('is red for a pin inside a polygon closure', async () => {
    await openEditor('coho', { rules: closureRules, position: buildPosition(49.2, -123.9) });

    expect(screen.getByText('Closed to coho at this spot')).toHaveStyle({ color: colors.danger });
  });

  it('is absent for a pin outside a polygon closure', async () => {
    await openEditor('coho', { rules: closureRules, position: buildPosition(49.4, -123.9) });

    expect(screen.queryByText(/closed to coho/i)).toBeNull();
  });

  it('is amber for a polygon closure without a pin', async () => {
    await openEditor('coho', { rules: closureRules });

    expect(screen.getByText('Part of this area is closed to coho')).toHaveStyle({
      color: colors.warning,
    });
  });

  it('is amber and names the bivalves for crab in a contamination area', async () => {
    const closures = [buildClosure({ type: 'contamination', speciesIds: ['manila-clam'] })];
    await openEditor('dungeness-crab', { rules: { closures } });

    expect(screen.getByText('Contaminated shellfish area')).toHaveStyle({ color: colors.warning });
    expect(screen.getByText(/Do not harvest or eat .*clam/)).toBeOnTheScreen();
  });

  it('reports the combined limit for a pink after 2 Chinook and 2 coho', async () => {
    await openEditor('pink', {
      rules: { aggregateLimits: [buildAggregateLimit()] },
      catches: [
        { speciesId: 'chinook', count: 2 },
        { speciesId: 'coho', count: 2 },
      ],
    });

    expect(screen.getByText('All salmon: this makes 5 today. The limit is 4.')).toBeOnTheScreen();
  });

  it('reports the daily limit for a crab in Area 18 after 4 in Area 17', async () => {
    const speciesId = 'dungeness-crab';
    await openEditor(speciesId, {
      rules: { regulations: [buildRegulation({ speciesId, areaId: '18', dailyLimit: 4 })] },
      trip: { areaId: '18' },
      catches: [{ speciesId, count: 4, areaId: '17' }],
    });

    expect(
      screen.getByText(
        'With your catch in Area 17, this makes 5 Dungeness crab today. The limit is 4.',
      ),
    ).toBeOnTheScreen();
  });

  it('says that the daily limit is per angler when several are aboard', async () => {
    await openEditor('chinook', {
      rules: sizeRules,
      trip: { anglers: 2 },
      catches: [{ count: 2 }],
    });

    expect(
      screen.getByText('This makes 3 Chinook today. The limit is 2 per angler.'),
    ).toBeOnTheScreen();
  });

  it('reports the wild limit once the origin is wild', async () => {
    await openEditor('coho', {
      rules: { regulations: [buildRegulation({ speciesId: 'coho', wildDailyLimit: 0 })] },
    });

    await pressControl('Wild', 'radio');

    expect(screen.getByText('This makes 1 wild coho today. The limit is 0.')).toBeOnTheScreen();
  });

  it.each([
    ['17-1', undefined],
    ['17-2', 'This one is 55 cm. The minimum is 62 cm.'],
    [undefined, 'This one is 55 cm. The minimum is 62 cm. Applies in Subarea 17-2.'],
  ])('evaluates a 55 cm Chinook by subareaId %s', async (subareaId, expectedText) => {
    await openEditor('chinook', { rules: sizeRules, trip: { subareaId } });

    await enterText('Length', '55');

    expect(screen.queryByText(/The minimum is/)?.props.children).toBe(expectedText);
  });

  it('collapses to one title and a count while the keyboard is visible', async () => {
    await openEditor('coho', { rules: { closures: [buildClosure()] }, licences: [] });
    const keyboardEvent = { endCoordinates: { screenY: 300, height: 268 } };

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
    expect(screen.getByRole('button', { name: /Closed to coho/ })).toHaveTextContent(/\+2/);
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));

    expect(screen.getByText('Stamp required for salmon')).toBeOnTheScreen();
  });
});

describe('catch photo', () => {
  it('is resized to 1280 px, compressed to 250 KB and uploaded', async () => {
    await openEditor('lingcod');

    await pressControl('Add photo');
    await pressControl('Take photo');
    await pressControl('Save catch');

    expect(resizeImageMock).toHaveBeenCalledWith({ height: 1280 });
    expect(saveImageMock.mock.lastCall).toMatchObject([{ format: 'jpeg', compress: 0.45 }]);
    expect(logbookServer.mediaStore.fileByKey.size).toBe(1);
  });

  it('leaves neither the original nor a downsized copy in the cache', async () => {
    await openEditor('lingcod');

    await pressControl('Add photo');
    await pressControl('Take photo');

    expect(screen.getByLabelText('Photo of the catch')).toBeOnTheScreen();
    expect(Paths.cache.list()).toEqual([]);
  });

  it('disables only the denied source and links to settings', async () => {
    imagePickerMock.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openEditor('lingcod');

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
    await openEditor('lingcod');
    await pressControl('Add photo');
    expect(screen.getByRole('button', { name: 'From gallery' })).toBeDisabled();

    await moveAppToForeground();

    expect(screen.getByRole('button', { name: 'From gallery' })).toBeEnabled();
  });
});

describe('catch draft', () => {
  it('is restored with the pending photo after the process ends in the camera', async () => {
    imagePickerMock.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await openEditor('lingcod');
    await enterText('Length', '80');
    await pressControl('Add photo');
    await pressControl('Take photo');

    mockPendingPhoto();
    await launchApp('/');
    await pressControl(/Unsaved catch/);
    await pressControl('Save catch');

    expect(readServerLogbook().catches).toMatchObject([
      { speciesId: 'lingcod', lengthCm: 80, photoKey: expect.any(String) },
    ]);
  });

  it('is saved on a new trip after another phone deletes its trip', async () => {
    await openEditor('lingcod', { trip: { areaId: '18' } });
    const deletedAt = '2026-08-15T16:01:00.000Z';
    logbookServer.remote.writeLogbook('user-1', {
      trips: [{ id: buildTrip().id, userId: 'user-1', updatedAt: deletedAt, deletedAt }],
    });

    await launchApp('/');
    await pressControl(/Unsaved catch/);
    await pressControl('Save catch');

    expect(readServerLogbook()).toMatchObject({
      trips: [{ areaId: '18' }],
      catches: [{ speciesId: 'lingcod' }],
    });
  });

  it('is not created by a position fix alone', async () => {
    await launchApp('/', { position: buildPosition(49.2, -123.9) });
    await pressControl('Log catch');

    await launchApp('/');

    expect(screen.queryByText('Unsaved catch')).toBeNull();
  });

  it('is resumed by "Log catch" after a restart', async () => {
    await openEditor('lingcod');

    await launchApp('/catch/new');

    expect(screen.getByRole('radio', { name: 'Lingcod' })).toBeChecked();
  });

  it.each([[['Save catch']], [['Close', 'Discard']]])(
    'is removed after %j',
    async (buttonNames) => {
      await openEditor('lingcod');

      for (const buttonName of buttonNames) await pressControl(buttonName);
      await launchApp('/');

      expect(screen.queryByText('Unsaved catch')).toBeNull();
    },
  );
});
