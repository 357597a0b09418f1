import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildCatch, buildLicence, buildTrip, buildUser } from '@saltchuck/domain/testing';
import { screen, within, fireEvent } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';
import { seedLogbook } from '@/tests/support/seedLogbook';

const getOptInSwitch = () => screen.getByRole('switch', { name: 'Enhanced catch log' });

describe('More', () => {
  it("shows the licence holder's name", async () => {
    await renderApp('/more', { user: buildUser(), licences: [buildLicence()] });

    expect(screen.getByText('Morgan Reid')).toBeOnTheScreen();
  });

  it.each([
    ['guide', 1],
    ['angler', 0],
  ])('shows the role %s %i guide log rows', async (role, expectedRowCount) => {
    await renderApp('/more', { user: buildUser({ role }) });

    expect(screen.queryAllByText('Guide log')).toHaveLength(expectedRowCount);
  });

  it('offers sign-in instead of account actions while signed out', async () => {
    await renderApp('/more');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText('Delete my account and data')).toBeNull();
  });
});

describe('Enhanced catch log', () => {
  it('shows the disclosure before opting in', async () => {
    const { server } = await renderApp('/more', { user: buildUser() });

    await pressControl('Enhanced catch log', 'switch');

    expect(screen.getByText('Researchers receive')).toBeOnTheScreen();
    expect(server.user.enhancedOptIn).toBe(false);
  });

  it('opts in after consent', async () => {
    const { server } = await renderApp('/more', { user: buildUser() });
    await pressControl('Enhanced catch log', 'switch');

    await pressControl('Agree and turn on');

    expect(getOptInSwitch()).toBeChecked();
    expect(server.user.enhancedOptIn).toBe(true);
  });

  it('withdraws with one press while offline', async () => {
    await renderApp('/more', { user: buildUser({ enhancedOptIn: true }), network: 'offline' });

    await pressControl('Enhanced catch log', 'switch');

    expect(getOptInSwitch()).not.toBeChecked();
  });

  it('stays on and shows an error when the write fails', async () => {
    await renderApp('/more', { user: buildUser({ enhancedOptIn: true }) });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressControl('Enhanced catch log', 'switch');

    expect(getOptInSwitch()).toBeChecked();
    expect(screen.getByText('Couldn’t save that. Try again.')).toBeOnTheScreen();
  });
});

describe('Sign-out', () => {
  it('signs out after confirmation', async () => {
    await renderApp('/more', { user: buildUser() });
    await pressControl('Sign out');

    fireEvent.press(within(screen.getByLabelText('Sign out?')).getByLabelText('Sign out'));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('opens with the unsynced warning when storage cannot be read', async () => {
    await renderApp('/more', { user: buildUser() });
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await pressControl('Sign out');

    expect(screen.getByText('Some changes haven’t synced')).toBeOnTheScreen();
  });

  it.each([
    ['offline', 1],
    ['online', 0],
  ])('after an %s change, shows %i unsynced warnings', async (network, expectedWarningCount) => {
    await renderApp('/more', { user: buildUser({ enhancedOptIn: true }), network });
    await pressControl('Enhanced catch log', 'switch');

    await pressControl('Sign out');

    expect(screen.queryAllByText('Some changes haven’t synced')).toHaveLength(expectedWarningCount);
  });
});

describe('About', () => {
  it('shows the content source and no storage warning', async () => {
    await renderApp('/settings/about');

    expect(screen.getByText('Test source')).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
  });

  it('counts the unreadable values of the device and the account', async () => {
    await AsyncStorage.setItem('device/preferences', '{');
    await AsyncStorage.setItem('users/user-1/account', '{');

    await renderApp('/settings/about', { user: buildUser() });

    expect(screen.getByText('2 saved items couldn’t be read')).toBeOnTheScreen();
  });
});

describe('Account deletion', () => {
  async function openConfirmation() {
    await seedLogbook([buildTrip()], [buildCatch()]);
    const phone = await renderApp('/settings/delete-account', {
      user: buildUser(),
      licences: [buildLicence()],
    });
    await pressControl('Delete my account and data');
    return phone;
  }

  const countDeletionRequests = (server) =>
    server.calls.filter(({ name }) => name === 'requestAccountDeletion').length;

  it('sends no request when cancelled', async () => {
    const { server } = await openConfirmation();

    await pressControl('Keep my account');

    expect(countDeletionRequests(server)).toBe(0);
  });

  it('sends one request, erases every key and shows Welcome', async () => {
    const { server } = await openConfirmation();

    await pressControl('Delete everything');

    expect(countDeletionRequests(server)).toBe(1);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(screen.getByText('Your account is being deleted')).toBeOnTheScreen();
  });

  it('keeps every key and says so when the request fails', async () => {
    const { server } = await openConfirmation();
    const initialKeys = await AsyncStorage.getAllKeys();
    server.network = 'offline';

    await pressControl('Delete everything');

    expect(screen.getByText('Nothing was removed from this phone')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual(initialKeys);
  });

  it('ignores cancellation while the request is pending', async () => {
    const { server } = await openConfirmation();
    server.network = 'stalled';
    await pressControl('Delete everything');

    await pressControl('Keep my account');

    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  });
});
