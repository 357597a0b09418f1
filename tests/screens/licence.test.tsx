import { MINUTE_MS } from '@saltchuck/domain';
import {
  buildAggregateLimit,
  buildCatch,
  buildContent,
  buildImageUrl,
  buildLicence,
  buildTrip,
} from '@saltchuck/domain/testing';
import { act, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { createFailingHandler } from '@/tests/support/createFailingHandler';
import {
  expectFullLicence,
  expectTexts,
  licence,
  readDeviceStorage,
  renderSignedIn,
  submitForm,
} from '@/tests/support/licenceScreens';
import {
  advanceTime,
  moveAppToForeground,
  pressControl,
  renderApp,
} from '@/tests/support/renderApp';
import { seedLogbook } from '@/tests/support/seedLogbook';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');

const nextSeasonLicence = buildLicence({
  id: 'licence-2',
  number: '2750283914',
  validFrom: '2027-04-01',
  validTo: '2028-03-31',
  stampSeason: '2027-28',
});

describe('states', () => {
  it.each([
    [{}, 'Valid until Mar 31, 2027', 'Checked today, 6:12 a.m.'],
    [{ validTo: '2026-08-24' }, 'Ends in 9 days', 'Ends in 9 days'],
    [{ validFrom: '2026-08-16' }, 'Starts Aug 16, 2026', 'Not yet valid'],
    [{ validTo: '2026-08-14' }, 'Expired Aug 14, 2026', 'Expired'],
    [{ stampPurchased: false }, 'No salmon stamp', 'Buy a stamp'],
    [{ stampSeason: '2027-28' }, 'With salmon stamp', 'Its artwork isn’t published yet.'],
  ])(
    'for %j shows "%s" on Home and "%s" on the licence',
    async (overrides, homeText, licenceText) => {
      await renderSignedIn('/', { licences: [{ ...licence, ...overrides }] });
      expectTexts('Good morning, Morgan', homeText);

      await pressControl(/Show licence/);

      expectTexts(licenceText);
    },
  );

  it('offers sign-in while signed out', async () => {
    await renderApp('/licence');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('retries a failed restore on a new phone', async () => {
    const { server } = await renderSignedIn('/licence', { network: 'offline' });
    server.network = 'online';

    await pressControl('Try again');

    expectFullLicence();
  });

  it('changes to expired at midnight in British Columbia without a restart', async () => {
    await renderSignedIn('/licence', { now: '2027-04-01T06:59:00.000Z' });
    expectTexts('Valid', 'Ends today');

    await advanceTime(MINUTE_MS);

    expectTexts('Expired', 'Salmon stamp expired', 'Add this season’s licence');
  });

  it.each([
    ['Enlarge verification code', 'Verification code'],
    ['Enlarge salmon stamp', 'Salmon conservation stamp'],
  ])('"%s" opens a viewer that closes again', async (buttonName, viewerLabel) => {
    await renderSignedIn('/licence');

    await pressControl(buttonName);
    expect(screen.queryAllByLabelText(viewerLabel)).not.toHaveLength(0);
    await pressControl('Close');

    expect(screen.queryAllByLabelText(viewerLabel)).toHaveLength(0);
  });
});

describe('cache and refresh', () => {
  it('shows the licence on a cold start with every request stalled', async () => {
    await renderSignedIn('/');
    await renderSignedIn('/', { network: 'stalled', now: '2026-08-20T16:00:00.000Z' });

    await pressControl(/Show licence/);

    expectFullLicence();
  });

  it('shows the licence, stamp image and code after 30 days offline and a 503', async () => {
    await renderSignedIn('/');
    const { server } = await renderSignedIn('/licence', {
      network: 'offline',
      now: '2026-09-14T16:00:00.000Z',
      handlers: { refreshLicence: createFailingHandler('upstreamUnavailable') },
    });
    server.network = 'online';

    await pressControl('Refresh');

    expectFullLicence();
    expectTexts(/^Couldn’t refresh/, 'Checked Aug 15, 6:12 a.m.');
  });

  it('shows a stamp bought later on foreground after 24 hours', async () => {
    await renderSignedIn('/licence', {
      licences: [{ ...licence, stampPurchased: false }],
      handlers: { refreshLicence: () => ({ ...licence, fetchedAt: new Date().toISOString() }) },
    });
    expectTexts('No salmon stamp');
    jest.setSystemTime(new Date('2026-08-16T16:00:00.000Z'));

    await moveAppToForeground();

    expectTexts('Salmon stamp purchased');
  });

  it('reports a refused licence until the notice is dismissed', async () => {
    await renderSignedIn('/licence', {
      handlers: { refreshLicence: createFailingHandler('licenceNotFound') },
    });

    await pressControl('Refresh');
    expectTexts('Licence details not found', /no longer has licence 2648 1093 57/);
    await pressControl('Dismiss');

    expect(screen.queryByText('Licence details not found')).toBeNull();
    expect(await readDeviceStorage()).not.toContain('2648109357');
  });
});

describe('several licences', () => {
  it("keeps showing the current licence until March 31 after next season's is added", async () => {
    const handlers = { linkLicence: () => nextSeasonLicence };
    await renderSignedIn('/licence', { now: '2027-03-25T16:00:00.000Z', handlers });
    await pressControl('Add another licence');

    await submitForm('2750283914');
    expectFullLicence();
    jest.setSystemTime(new Date('2027-04-01T06:59:00.000Z'));
    await moveAppToForeground();
    expectFullLicence();
    await advanceTime(MINUTE_MS);

    expectTexts('Valid', '2750 2839 14');
  });

  it("shows the selected licence with its own season's stamp", async () => {
    const stamps = [{ season: '2027-28', imageUrl: buildImageUrl('stamp-2027-28') }];
    await renderSignedIn('/licence', {
      licences: [licence, nextSeasonLicence],
      content: buildContent({ stamps }),
    });

    await pressControl('2027–28', 'radio');

    expectTexts('2750 2839 14');
    expect(screen.getByLabelText('2027–28 salmon conservation stamp')).toBeOnTheScreen();
  });

  it('removes a licence after confirmation', async () => {
    await renderSignedIn('/licence', {
      licences: [licence, nextSeasonLicence],
      handlers: { unlinkLicence: () => ({}) },
    });

    await pressControl('Remove this licence');
    await pressControl('Remove licence');

    expectTexts('2750 2839 14');
    expect(await readDeviceStorage()).not.toContain('licence-1');
  });

  it('keeps a licence whose removal fails', async () => {
    await renderSignedIn('/licence', {
      handlers: { unlinkLicence: createFailingHandler('unreachable') },
    });

    await pressControl('Remove this licence');
    await pressControl('Remove licence');

    expectTexts('Couldn’t remove the licence');
    expect(await readDeviceStorage()).toContain('licence-1');
  });
});

describe('catch record', () => {
  it('lists a kept catch with date, area and length, and counts it toward the limit', async () => {
    const limit = buildAggregateLimit({ speciesIds: ['chinook'], period: 'season', maxCount: 2 });
    await seedLogbook(
      [buildTrip({ date: '2026-08-06', subareaId: '17-1' })],
      [buildCatch({ count: 2, lengthCm: 74 })],
    );

    await renderSignedIn('/licence', { content: buildContent({ aggregateLimits: [limit] }) });

    expectTexts('2 of 2', 'At limit', 'Chinook × 2', 'Aug 6', 'Subarea 17\u20111', '74 cm');
  });
});

describe('brightness', () => {
  // Android must return to the system's level, which a fixed value would keep overriding.
  const initialDisplay = { brightness: Platform.OS === 'ios' ? 0.4 : 'system', isAwake: false };
  let display;

  beforeEach(() => {
    display = { ...initialDisplay };
    const updateDisplay = async (changes) => void Object.assign(display, changes);
    jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => display.brightness);
    jest
      .mocked(Brightness.setBrightnessAsync)
      .mockImplementation((brightness) => updateDisplay({ brightness }));
    jest
      .mocked(Brightness.restoreSystemBrightnessAsync)
      .mockImplementation(() => updateDisplay({ brightness: 'system' }));
    jest.mocked(activateKeepAwakeAsync).mockImplementation(() => updateDisplay({ isAwake: true }));
    jest.mocked(deactivateKeepAwake).mockImplementation(() => updateDisplay({ isAwake: false }));
  });

  async function emitAppState(status) {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener(status)));
    await advanceTime();
  }

  it.each([
    ['unmount', () => pressControl('Back')],
    ['blur', () => pressControl('Add another licence')],
    ['inactive', () => emitAppState('inactive')],
    ['background', () => emitAppState('background')],
  ])('is maximized while the licence shows and restored on %s', async (_event, leaveLicence) => {
    await renderSignedIn('/licence');
    expect(display).toEqual({ brightness: 1, isAwake: true });

    await leaveLicence();

    expect(display).toEqual(initialDisplay);
  });

  it('is maximized again on repeated foreground events without losing the original level', async () => {
    await renderSignedIn('/licence');
    for (const status of ['background', 'active', 'active']) await emitAppState(status);
    expect(display).toEqual({ brightness: 1, isAwake: true });

    await pressControl('Back');

    expect(display).toEqual(initialDisplay);
  });
});
