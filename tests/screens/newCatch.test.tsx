import { buildTrip } from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';

import {
  buildPosition,
  launchApp,
  openCatchEditor,
  readServerLogbook,
} from '../support/logbookScreens';
import { logbookServer } from '../support/logbookServer';
import { imagePickerMock, mockPendingPhoto } from '../support/mockPhotoPicker';
import { pickChoice } from '../support/pickChoice';
import { enterText, pressControl } from '../support/renderApp';
import { seedLogbook } from '../support/seedLogbook';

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

    expect((await readServerLogbook()).trips.map(({ date }) => date)).toEqual([
      '2026-08-15',
      '2026-08-16',
    ]);
  });

  it('asks for the area when the position is on a boundary', async () => {
    await launchApp('/', { position: buildPosition(49.0001, -123.9) });

    await logLingcod();
    expect(screen.getByText('You’re close to a boundary.')).toBeOnTheScreen();
    await pressControl('Subarea 18-1', 'radio');
    await pressControl('Save catch');

    expect((await readServerLogbook()).trips).toMatchObject([{ areaId: '18', subareaId: '18-1' }]);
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

describe('catch draft', () => {
  it('is restored with the pending photo after the process ends in the camera', async () => {
    imagePickerMock.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await openCatchEditor('lingcod');
    await enterText('Length', '80');
    await pressControl('Add photo');
    await pressControl('Take photo');

    mockPendingPhoto();
    await launchApp('/');
    await pressControl(/Unsaved catch/);
    await pressControl('Save catch');

    expect((await readServerLogbook()).catches).toMatchObject([
      { speciesId: 'lingcod', lengthCm: 80, photoKey: expect.any(String) },
    ]);
  });

  it('is saved on a new trip after another phone deletes its trip', async () => {
    await openCatchEditor('lingcod', { trip: { areaId: '18' } });
    const deletedAt = '2026-08-15T16:01:00.000Z';
    logbookServer.remote.writeLogbook('user-1', {
      trips: [{ id: buildTrip().id, userId: 'user-1', updatedAt: deletedAt, deletedAt }],
    });

    await launchApp('/');
    await pressControl(/Unsaved catch/);
    await pressControl('Save catch');

    expect(await readServerLogbook()).toMatchObject({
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
    await openCatchEditor('lingcod');

    await launchApp('/catch/new');

    expect(screen.getByRole('radio', { name: 'Lingcod' })).toBeChecked();
  });

  it.each([[['Save catch']], [['Close', 'Discard']]])(
    'is removed after %j',
    async (buttonNames) => {
      await openCatchEditor('lingcod');

      for (const buttonName of buttonNames) await pressControl(buttonName);
      await launchApp('/');

      expect(screen.queryByText('Unsaved catch')).toBeNull();
    },
  );
});
