import '@/locales/i18n';

import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/useStores';
import type { Services } from '@/services/services';

import { preparePhone, type PhoneOptions, type TestPhone } from './launchStores';

/** Advances the fake clock and runs the promises and renders that are then due. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when the first `act` ends, and can start further promises.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Mounts the root with existing `services`, as Android does when it recreates the activity. */
export async function mountApp(url: string, services: Services): Promise<() => string> {
  await cleanupAsync();
  const { getPathname } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  await advanceTime();
  return getPathname;
}

/** Launches the whole app at `url`. A second call in the same test restarts it. */
export async function renderApp(
  url: string,
  options: PhoneOptions = {},
): Promise<TestPhone & { getPathname: () => string }> {
  await cleanupAsync();
  const phone = await preparePhone(options);
  return { ...phone, getPathname: await mountApp(url, phone.services) };
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function moveAppToForeground(): Promise<void> {
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });
  await advanceTime();
}
