import { MINUTE_MS } from '@saltchuck/domain';
import { buildWeather } from '@saltchuck/domain/testing';
import { delay } from 'es-toolkit/promise';

import { launchStores } from '@/tests/support/launchStores';
import { mockPosition } from '@/tests/support/mockPosition';

import { selectForecast } from './forecastStore';

function createPosition(lat) {
  return { status: 'located', fix: { lat, lon: -123.90123, accuracyM: 10 } };
}

async function launchForecastStore() {
  const getWeather = jest.fn((position) =>
    buildWeather({ ...position, fetchedAt: new Date().toISOString() }),
  );
  const { appStore } = await launchStores({
    position: createPosition(49.22123),
    handlers: { getWeather },
  });
  const { clock, location, forecast } = appStore.getState().deviceGroup.stores;

  async function advanceMinutes(minuteCount) {
    await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
    await Promise.all([clock.getState().refresh(), location.getState().refresh()]);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { appStore, store: forecast, getWeather, advanceMinutes };
}

describe('forecast store', () => {
  it('requests a rounded position once at launch', async () => {
    const { getWeather } = await launchForecastStore();

    expect(getWeather.mock.calls).toEqual([[{ lat: 49.22, lon: -123.9 }]]);
  });

  it.each([
    { lat: 49.24, minuteCount: 14, expectedCount: 1 },
    { lat: 49.24, minuteCount: 15, expectedCount: 2 },
    { lat: 49.3, minuteCount: 1, expectedCount: 2 },
  ])(
    'has sent $expectedCount requests at latitude $lat after $minuteCount minutes',
    async ({ lat, minuteCount, expectedCount }) => {
      const { getWeather, advanceMinutes } = await launchForecastStore();

      mockPosition(createPosition(lat));
      await advanceMinutes(minuteCount);

      expect(getWeather).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('retries 3 minutes after a failure', async () => {
    const { store, getWeather, advanceMinutes } = await launchForecastStore();
    getWeather.mockRejectedValueOnce(new Error('Request timed out'));
    await store.getState().refresh();
    expect(store.getState().refreshStatus).toBe('failed');

    await advanceMinutes(3);

    expect(store.getState().refreshStatus).toBe('idle');
  });

  it('ignores a late response for an earlier position', async () => {
    const { store, getWeather, advanceMinutes } = await launchForecastStore();
    getWeather.mockReturnValueOnce(delay(5000).then(() => buildWeather()));
    void store.getState().refresh();

    mockPosition(createPosition(49.5));
    await advanceMinutes(0);
    await jest.advanceTimersByTimeAsync(5000);

    expect(selectForecast(store.getState()).lat).toBe(49.5);
  });

  it('does not fetch on a position update after an account erasure', async () => {
    const { appStore, getWeather } = await launchForecastStore();
    await appStore.getState().deleteAccount();

    await appStore.getState().deviceGroup.stores.location.getState().refresh();

    expect(getWeather).toHaveBeenCalledTimes(1);
  });
});
