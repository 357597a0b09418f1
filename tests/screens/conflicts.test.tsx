import { buildCatch, buildTrip } from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';

import { CATCH_URL, launchApp, readServerLogbook, TRIP_URL } from '../support/logbookScreens';
import { logbookServer } from '../support/logbookServer';
import { enterText, moveAppToForeground, pressControl } from '../support/renderApp';
import { seedLogbook } from '../support/seedLogbook';

describe('conflict review', () => {
  const updatedAt = '2026-08-15T17:00:00.000Z';

  /** Sets the length to 70 cm offline while another phone writes `remoteChanges`. */
  async function openConflict(
    remoteChanges: Parameters<typeof logbookServer.remote.writeLogbook>[1],
  ) {
    await seedLogbook([buildTrip()], [buildCatch()]);
    await launchApp(CATCH_URL, { network: 'offline' });
    await enterText('Length', '70');
    await pressControl('Save catch');
    logbookServer.remote.writeLogbook('user-1', remoteChanges);
    await launchApp('/catch-log', { now: '2026-08-15T18:00:00.000Z' });
    await pressControl(/Changed on two phones/);
  }

  it.each([
    ['Keep this version', 90],
    ['Use this version', 70],
  ])('resolves "%s" to lengthCm %d', async (buttonName, lengthCm) => {
    await openConflict({ catches: [buildCatch({ lengthCm: 90, updatedAt })] });
    expect(screen.getAllByText(/^(70|90) cm$/)).toHaveLength(2);

    await pressControl(buttonName);

    expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
    expect((await readServerLogbook()).catches).toMatchObject([{ lengthCm }]);
  });

  it('moves an unsynced catch of a deleted trip to a new trip', async () => {
    const deletion = { updatedAt, deletedAt: updatedAt };
    const { id, tripId } = buildCatch();
    await openConflict({
      trips: [{ id: tripId, userId: 'user-1', ...deletion }],
      catches: [{ id, tripId, ...deletion }],
    });

    await pressControl('Move to a new trip');

    expect(await readServerLogbook()).toMatchObject({
      trips: [{ areaId: '17' }],
      catches: [{ lengthCm: 70 }],
    });
  });
});

describe('a version that is pulled while its editor is open', () => {
  const updatedAt = '2026-08-15T16:00:01.000Z';

  async function pullChanges(changes) {
    logbookServer.remote.writeLogbook('user-1', changes);
    await moveAppToForeground();
  }

  beforeEach(() => seedLogbook([buildTrip()], [buildCatch()]));

  it('conflicts with the saved catch', async () => {
    await launchApp(CATCH_URL);
    await pullChanges({ catches: [buildCatch({ lengthCm: 90, updatedAt })] });

    await enterText('Length', '70');
    await pressControl('Save catch');

    await launchApp('/catch-log');
    expect(screen.getByText(/Changed on two phones/)).toBeOnTheScreen();
  });

  it('conflicts with the saved trip', async () => {
    await launchApp(TRIP_URL);
    await pullChanges({ trips: [buildTrip({ anglers: 3, updatedAt })] });

    await pressControl('Save trip');

    await launchApp('/catch-log');
    expect(screen.getByText(/Changed on two phones/)).toBeOnTheScreen();
  });
});
