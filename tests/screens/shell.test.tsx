import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  buildLicence,
  buildSurveyAssignment,
  buildTrip,
  buildUser,
} from '@saltchuck/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { loadAsync as loadFonts } from 'expo-font';
import { router } from 'expo-router';

import { useHolderName } from '@/hooks/useHolderName';
import { mockPosition } from '@/tests/support/mockPosition';
import {
  advanceTime,
  mountApp,
  moveAppToForeground,
  pressControl,
  renderApp,
} from '@/tests/support/renderApp';
import { seedLogbook } from '@/tests/support/seedLogbook';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: jest.fn(async () => undefined),
}));
jest.mock('@/hooks/useHolderName');

const user = buildUser();

describe('error boundary', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => {
    consoleError.mockRestore();
    useHolderName.mockReset();
  });

  async function renderFailingHome() {
    useHolderName.mockImplementation(() => {
      throw new Error('Render failed');
    });
    await renderApp('/', { user });
  }

  it('replaces a screen that throws', async () => {
    await renderFailingHome();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the screen on retry', async () => {
    await renderFailingHome();
    useHolderName.mockReset();

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Log catch' })).toBeOnTheScreen();
  });

  it('retries a launch whose storage read failed', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderApp('/', { user });

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Log catch' })).toBeOnTheScreen();
  });
});

describe('launch', () => {
  it('renders Home when a font fails to load', async () => {
    loadFonts.mockRejectedValueOnce(new Error('ENOSPC'));

    await renderApp('/', { user });

    expect(screen.getByRole('button', { name: 'Log catch' })).toBeOnTheScreen();
  });

  it('refuses a write from the stores of a previous mount', async () => {
    const licence = buildLicence({ fetchedAt: '2026-08-01T16:00:00.000Z' });
    const lateResponse = {
      ...licence,
      holderName: 'Late Response',
      fetchedAt: '2026-08-15T16:00:00.000Z',
    };
    const refreshLicence = jest
      .fn(() => licence)
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 1000, lateResponse)),
      );
    const { services } = await renderApp('/', {
      user,
      licences: [licence],
      handlers: { refreshLicence },
    });
    expect(refreshLicence).toHaveBeenCalledTimes(1);

    await mountApp('/', services);
    await advanceTime(1000);

    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedItems.join()).not.toContain('Late Response');
  });
});

describe('launch with a slow read of the catch log', () => {
  const READ_DURATION_MS = 1000;
  const multiGet = AsyncStorage.multiGet.getMockImplementation();
  afterEach(() => AsyncStorage.multiGet.mockImplementation(multiGet));

  async function restartApp(url) {
    const options = {
      user: buildUser({ role: 'guide' }),
      licences: [buildLicence()],
      surveyAssignments: [buildSurveyAssignment()],
    };
    await seedLogbook([buildTrip({ date: '2026-07-04', guided: true })]);
    await renderApp('/', options);
    AsyncStorage.multiGet.mockImplementation(async (keys) => {
      if (keys[0].includes('/trips/')) await delay(READ_DURATION_MS);
      return multiGet(keys);
    });
    await renderApp(url, options);
  }

  it('opens the licence from Home before the read ends', async () => {
    await restartApp('/');

    await pressControl(/^Show licence/);

    expect(screen.getByText('Licence period')).toBeOnTheScreen();
  });

  it('shows a skeleton instead of an empty log', async () => {
    await restartApp('/catch-log');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('No trips yet')).toBeNull();
  });

  it('shows the overdue guide log on Home after the read', async () => {
    await restartApp('/');

    await advanceTime(READ_DURATION_MS);

    expect(screen.getByText(/overdue/)).toBeOnTheScreen();
  });
});

describe('useRefreshTriggers', () => {
  async function emitNetworkStates(states) {
    const listeners = NetInfo.addEventListener.mock.calls.map(([listener]) => listener);
    for (const state of states) act(() => listeners.forEach((listener) => listener(state)));
    await advanceTime();
  }

  async function renderAfterOutage() {
    const { server } = await renderApp('/species', { network: 'offline' });
    server.network = 'online';
  }

  it.each(['isConnected', 'isInternetReachable'])(
    'refreshes when %s becomes true',
    async (field) => {
      await renderAfterOutage();

      await emitNetworkStates([{ [field]: false }, { [field]: true }]);

      expect(screen.getByText('Chinook')).toBeOnTheScreen();
    },
  );

  it('ignores a network event that is not a reconnection', async () => {
    await renderAfterOutage();

    await emitNetworkStates([{ isConnected: true }, { isConnected: true }]);

    expect(screen.queryByText('Chinook')).toBeNull();
  });

  it('refreshes on foreground', async () => {
    await renderAfterOutage();

    await moveAppToForeground();

    expect(screen.getByText('Chinook')).toBeOnTheScreen();
  });

  it('reads the position each minute', async () => {
    await renderApp('/', { user, position: { status: 'noFix' } });
    mockPosition({ status: 'located', fix: { lat: 49.22, lon: -123.9, accuracyM: 10 } });

    await advanceTime(60_000);

    expect(screen.getByText(/17-1.*Nanaimo/)).toBeOnTheScreen();
  });
});

describe('RootStack', () => {
  it.each([
    ['/catch/new', 'slide_from_bottom'],
    ['/trip/unknown', 'slide_from_bottom'],
    ['/area/17/map', 'slide_from_bottom'],
    ['/area/17', undefined],
  ])('opens %s with animation %s', async (url, expectedAnimation) => {
    await renderApp('/', { user });

    act(() => router.push(url));
    await advanceTime();

    const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    expect(topScreen.props.stackAnimation).toBe(expectedAnimation);
  });
});
