import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildLicence, buildUser } from '@saltchuck/domain/testing';
import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import type { PhoneOptions } from './launchStores';
import { pickDateTime } from './pickDateTime';
import { enterText, pressControl, renderApp } from './renderApp';

export const licence = buildLicence({ fetchedAt: '2026-08-15T13:12:00.000Z' });

export function renderSignedIn(url: string, options: PhoneOptions = {}) {
  return renderApp(url, { user: buildUser(), licences: [licence], ...options });
}

export async function submitForm(number = '2648109357', surname = 'Reid') {
  await enterText('Licence number', number);
  await enterText('Surname', surname);
  await pickDateTime('Date of birth', '1984-06-12');
  await pressControl('Add licence');
}

export async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectFullLicence() {
  expectTexts('Valid', 'Morgan Reid', '2648 1093 57', 'Apr 1, 2026 – Mar 31, 2027');
  expect(screen.getByLabelText('2026–27 salmon conservation stamp')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('VERIFY-2648109357');
}
