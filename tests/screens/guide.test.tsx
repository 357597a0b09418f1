import {
  buildCatch,
  buildClosure,
  buildContent,
  buildTrip,
  buildUser,
  buildUuid,
} from '@saltchuck/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { BackendError } from '@/services/backend/backendError';
import { readServerLogbook } from '@/tests/support/logbookScreens';
import { enterText, pressControl, renderApp } from '@/tests/support/renderApp';
import { seedLogbook } from '@/tests/support/seedLogbook';

const GUIDE = buildUser({ role: 'guide', guideCertNumber: 'CTAG2001' });
const TRIP_URL = `/guide-log/${buildUuid(1)}`;

function buildGuidedTrip(overrides = {}) {
  return buildTrip({
    guided: true,
    date: '2026-08-09',
    clientLicenceNumbers: ['2648109357'],
    ...overrides,
  });
}

function acceptSubmission() {
  return { submittedAt: new Date().toISOString() };
}

describe('certificate', () => {
  async function verifyCertificate(verifyGuideCertificate) {
    await renderApp('/guide-log', { user: buildUser(), handlers: { verifyGuideCertificate } });
    await pressControl('Add certificate');
    await enterText('Certificate number', 'ctag-2001');
    await enterText('Surname', 'Tanaka');
    await pressControl('Verify certificate');
  }

  it('opens the guide log to an angler once the server verifies the certificate', async () => {
    await verifyCertificate(() => GUIDE);

    await pressControl('Open guide log');

    expect(screen.getByText('No guided trips yet')).toBeOnTheScreen();
  });

  it('shows a refusal and keeps the input', async () => {
    await verifyCertificate(() =>
      Promise.reject(new BackendError('test', { reason: 'certificateInUse' })),
    );

    expect(screen.getByText('That certificate is on another account')).toBeOnTheScreen();
    expect(screen.getByLabelText('Certificate number')).toHaveDisplayValue('ctag-2001');
  });
});

describe('guide log', () => {
  it('reports a failed submission on Home', async () => {
    await seedLogbook([buildGuidedTrip({ guideStatus: 'failed' })]);

    await renderApp('/', { user: GUIDE });

    expect(screen.getByText('1 guide log wasn’t sent')).toBeOnTheScreen();
  });

  it('shows the notices of a catch before submission', async () => {
    const content = buildContent({ closures: [buildClosure({ speciesIds: ['coho'] })] });
    await seedLogbook([buildGuidedTrip()], [buildCatch({ speciesId: 'coho' })]);

    await renderApp(TRIP_URL, { user: GUIDE, content });

    expect(screen.getByText('Closed to coho at this spot')).toBeOnTheScreen();
  });

  it('flags an overdue trip on Home and lists it first', async () => {
    await seedLogbook([
      buildGuidedTrip(),
      buildGuidedTrip({ id: buildUuid(2), date: '2026-08-06' }),
    ]);
    await renderApp('/', { user: GUIDE });

    await pressControl(/1 guide log is overdue/);

    const [firstCard] = screen.getAllByRole('button', { name: /1 client/ });
    expect(firstCard).toHaveTextContent(/Thursday, Aug 6.*Overdue/);
  });

  it.each([
    [{ clientLicenceNumbers: [] }, 'Add a client licence number to submit'],
    [{ date: '2026-08-15' }, 'End the trip to submit its log'],
  ])('explains why a trip with %j cannot be submitted', async (overrides, expectedText) => {
    await seedLogbook([buildGuidedTrip(overrides)]);

    await renderApp('/guide-log', { user: GUIDE });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  it('submits once when Retry is double-tapped after a failure', async () => {
    await seedLogbook([buildGuidedTrip()]);
    const submitGuideLog = jest.fn(acceptSubmission);
    const { server } = await renderApp('/guide-log', {
      user: GUIDE,
      network: 'offline',
      handlers: { submitGuideLog },
    });
    await pressControl('Submit');
    await pressControl('Submit log');
    expect(screen.getByText(/^Due tomorrow, Aug 16\. It didn’t go through/)).toBeOnTheScreen();
    server.network = 'online';

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await pressControl('Retry');

    expect(submitGuideLog).toHaveBeenCalledTimes(1);
    expect(screen.getByText('You’re up to date')).toBeOnTheScreen();
  });
});

describe('guided trip', () => {
  it('opens from the catch log', async () => {
    await seedLogbook([buildGuidedTrip({ date: '2026-08-15' })]);
    const { getPathname } = await renderApp('/catch-log', { user: GUIDE });

    await pressControl('Guide log');

    expect(getPathname()).toBe(TRIP_URL);
  });

  it('can be submitted after "End trip"', async () => {
    await seedLogbook([buildGuidedTrip({ date: '2026-08-15' })]);
    await renderApp(TRIP_URL, { user: GUIDE });

    await pressControl('End trip');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });

  it('saves a pasted list without its duplicates, and a removal', async () => {
    await seedLogbook([buildGuidedTrip()]);
    await renderApp(TRIP_URL, { user: GUIDE });

    await enterText('Add licence numbers', '• 2648 1093 57\n• 2671-1904-52\n• 2638845017');
    await pressControl('Add to trip');
    expect(screen.getByText('2 numbers added, 1 repeat skipped')).toBeOnTheScreen();
    await pressControl('Remove 2638845017');

    expect((await readServerLogbook()).trips).toMatchObject([
      { clientLicenceNumbers: ['2648109357', '2671190452'] },
    ]);
  });

  it('names the invalid entry of a list and keeps the text', async () => {
    await seedLogbook([buildGuidedTrip()]);
    await renderApp(TRIP_URL, { user: GUIDE });

    await enterText('Add licence numbers', 'Sam 2671190452');
    await pressControl('Add to trip');

    expect(screen.getByText(/^“Sam” isn’t a licence number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add licence numbers')).toHaveDisplayValue('Sam 2671190452');
  });

  it('has no editing control after submission', async () => {
    await seedLogbook([buildGuidedTrip()], [buildCatch()]);
    await renderApp(TRIP_URL, { user: GUIDE, handlers: { submitGuideLog: acceptSubmission } });

    await pressControl('Submit');
    await pressControl('Submit log');

    expect(screen.getByText('Submitted today, 9:00 a.m.')).toBeOnTheScreen();
    const [backButton, catchRow, ...otherButtons] = screen.getAllByRole('button');
    expect(backButton).toHaveAccessibleName('Back');
    expect(catchRow).toHaveTextContent(/1 kept/);
    expect(otherButtons).toHaveLength(0);
    expect(screen.queryByLabelText('Add licence numbers')).toBeNull();
  });
});
