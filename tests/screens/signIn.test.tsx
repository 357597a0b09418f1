import { buildUser } from '@saltchuck/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFailingHandler } from '@/tests/support/createFailingHandler';
import { advanceTime, enterText, pressControl, renderApp } from '@/tests/support/renderApp';

async function requestCode(email = 'morgan@example.com') {
  await enterText('E-mail address', email);
  await pressControl('Send code');
}

describe('Welcome', () => {
  it('opens on the first launch', async () => {
    const { getPathname } = await renderApp('/');

    expect(getPathname()).toBe('/welcome');
  });

  it('does not open again after browsing without an account', async () => {
    await renderApp('/');
    await pressControl('Browse without an account');

    const { getPathname } = await renderApp('/');

    expect(getPathname()).toBe('/');
  });

  it('sends the address trimmed and in lower case', async () => {
    const { server } = await renderApp('/');

    await requestCode(' Morgan@Example.com ');

    expect(server.calls).toContainEqual({
      name: 'requestSignInCode',
      request: { email: 'morgan@example.com' },
    });
  });

  it('shows a field error for an incomplete address', async () => {
    await renderApp('/');

    await requestCode('morgan');

    expect(
      screen.getByText('Enter your full e-mail address, like name@example.com.'),
    ).toBeOnTheScreen();
  });

  it('reports an unreachable service', async () => {
    await renderApp('/', { network: 'offline' });

    await requestCode();

    expect(screen.getByText("Can't sign in, try again")).toBeOnTheScreen();
  });

  it('names the wait after a rate limit', async () => {
    const requestSignInCode = createFailingHandler('rateLimited', 250);
    await renderApp('/', { handlers: { requestSignInCode } });

    await requestCode();

    expect(screen.getByText('Try again in 5 minutes.')).toBeOnTheScreen();
  });
});

describe('Code entry', () => {
  it('signs in with a pasted code that has a space', async () => {
    const { server, getPathname } = await renderApp('/');
    server.user = buildUser();
    await requestCode();

    await enterText('Six-digit code', '123 456');

    expect(getPathname()).toBe('/');
  });

  it('returns to the screen that asked for the sign-in', async () => {
    const { server, getPathname } = await renderApp('/species');
    server.user = buildUser();
    act(() => router.push('/welcome'));
    await requestCode();

    await enterText('Six-digit code', '123456');

    expect(getPathname()).toBe('/species');
  });

  it.each([
    ['codeIncorrect', 'That code isn’t right'],
    ['codeExpired', 'That code has expired'],
    ['tooManyAttempts', 'Too many tries'],
  ])('explains the reason %s', async (reason, expected) => {
    await renderApp('/', { handlers: { verifySignInCode: createFailingHandler(reason) } });
    await requestCode();

    await enterText('Six-digit code', '123456');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('ignores another code while one is being verified', async () => {
    const { server } = await renderApp('/');
    await requestCode();
    server.network = 'stalled';
    await enterText('Six-digit code', '111111');

    await enterText('Six-digit code', '222222');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('111111');
  });

  it('sends a new code after 30 seconds', async () => {
    const { server } = await renderApp('/');
    await requestCode();
    await advanceTime(30_000);

    await pressControl('Send a new code');

    expect(server.calls.filter(({ name }) => name === 'requestSignInCode')).toHaveLength(2);
  });
});

describe('Session', () => {
  it('asks for a new sign-in when Firebase has no user', async () => {
    await renderApp('/', { user: buildUser() });

    await renderApp('/', { network: 'offline' });

    expect(screen.getByText('Sign in again to sync')).toBeOnTheScreen();
  });
});
